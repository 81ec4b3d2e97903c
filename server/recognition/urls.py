from django.urls import path

from recognition.views import ConfirmationView, MealImageView, PhotoCarbsView

urlpatterns = [
    path("photo-carbs", PhotoCarbsView.as_view()),
    path("photo-carbs/<uuid:id>/confirm", ConfirmationView.as_view()),
    path("photo-carbs/<uuid:id>/image", MealImageView.as_view(), name="meal-image"),
]
