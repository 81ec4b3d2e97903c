from django.urls import include, path
from rest_framework.routers import SimpleRouter

from profiles.sharing_views import (
    AccountCaregiversView,
    CaregiverView,
    InvitationCreationView,
    InvitationRedemptionView,
    InvitationView,
    SharingView,
)
from profiles.views import ProfileViewSet

router = SimpleRouter(trailing_slash=False)
router.register("profiles", ProfileViewSet)

sharing_patterns = [
    path("sharing", SharingView.as_view()),
    path("caregivers/<uuid:user_id>", CaregiverView.as_view()),
    path("invitations", InvitationCreationView.as_view()),
    path("invitations/<uuid:invitation_id>", InvitationView.as_view()),
]

urlpatterns = [
    *router.urls,
    path("profiles/<uuid:profile_id>/", include(sharing_patterns)),
    path("me/caregivers", AccountCaregiversView.as_view()),
    path("invitations/redeem", InvitationRedemptionView.as_view()),
]
