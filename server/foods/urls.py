from django.urls import path, re_path

from foods.views import CustomFoodsView, FoodChangesView, FoodView

urlpatterns = [
    path("custom-foods", CustomFoodsView.as_view()),
    path("food-changes", FoodChangesView.as_view()),
    re_path(r"^foods/(?P<id>[a-z0-9-]{1,80})$", FoodView.as_view()),
]
