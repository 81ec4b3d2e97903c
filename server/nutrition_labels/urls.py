from django.urls import path

from nutrition_labels.views import NutritionLabelView

urlpatterns = [path("nutrition-labels", NutritionLabelView.as_view())]
