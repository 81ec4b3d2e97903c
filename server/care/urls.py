from django.urls import path

from care import views

urlpatterns = [
    path("patients", views.PatientListView.as_view()),
    path("patients/<uuid:patient_id>", views.PatientView.as_view()),
    path("patients/<uuid:patient_id>/care-plans", views.CarePlanCreationView.as_view()),
    path("profiles/<uuid:profile_id>/care-plans", views.CarePlanListView.as_view()),
    path("care-plans/<uuid:plan_id>", views.CarePlanView.as_view()),
    path("care-plans/<uuid:plan_id>/end", views.CarePlanEndView.as_view()),
    path("care-plans/<uuid:plan_id>/check-ins", views.CheckInView.as_view()),
    path("follow-ups/<uuid:follow_up_id>", views.FollowUpView.as_view()),
    path("follow-ups/<uuid:follow_up_id>/complete", views.FollowUpCompletionView.as_view()),
]
