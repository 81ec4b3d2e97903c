from django.urls import include, path

from consultations.staff_views import AcceptanceView, AssignedListView, DutyStatusView, QueueView
from consultations.views import (
    AttachmentView,
    ClosingView,
    ConsultationListView,
    ConsultationView,
    MessageListView,
    RatingView,
    ReadPositionView,
)

consultation_patterns = [
    path("attachment", AttachmentView.as_view()),
    path("messages", MessageListView.as_view()),
    path("read-position", ReadPositionView.as_view()),
    path("accept", AcceptanceView.as_view()),
    path("close", ClosingView.as_view()),
    path("rating", RatingView.as_view()),
]

urlpatterns = [
    path("consultations", ConsultationListView.as_view()),
    path("consultations/queue", QueueView.as_view()),
    path("consultations/assigned", AssignedListView.as_view()),
    path("consultations/duty-status", DutyStatusView.as_view()),
    path("consultations/<uuid:consultation_id>", ConsultationView.as_view()),
    path("consultations/<uuid:consultation_id>/", include(consultation_patterns)),
]
