from django.urls import include, path

from dev.views import get_latest_sms

urlpatterns = [
    path("", include("config.urls")),
    path("dev/sms", get_latest_sms),
]
