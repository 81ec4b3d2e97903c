from django.urls import include, path

from dev.views import LatestSmsView, SessionView

urlpatterns = [
    path("", include("config.urls")),
    path("dev/sms", LatestSmsView.as_view()),
    path("dev/sessions", SessionView.as_view()),
]
