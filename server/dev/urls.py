from django.urls import include, path

from config.urls import handler400, handler404, handler500  # noqa: F401
from dev.fake_recognizers import FailingRecognizer
from dev.views import CarePlanJobsView, FakePhotoCarbsView, LatestSmsView, SessionView

urlpatterns = [
    path("", include("config.urls")),
    path("", include("dev.video_urls")),
    path("dev/sms", LatestSmsView.as_view()),
    path("dev/sessions", SessionView.as_view()),
    path("dev/care-plans/<uuid:plan_id>/run-jobs", CarePlanJobsView.as_view()),
    path("dev/photo-carbs/fixed", FakePhotoCarbsView.as_view()),
    path("dev/photo-carbs/failing", FakePhotoCarbsView.as_view(recognizer=FailingRecognizer())),
]
