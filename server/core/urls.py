from django.urls import path

from core.views import AppConfigView, HealthView

urlpatterns = [
    path("config", AppConfigView.as_view()),
    path("health", HealthView.as_view()),
]
