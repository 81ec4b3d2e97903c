from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView

from core.requests import get_user, validate_body
from profiles.access import AccessLevel, get_accessible_profile, get_care_team
from profiles.caregivers import (
    change_caregiver_role,
    get_account_caregiver_grants,
    get_caregiver_grants,
    revoke_caregiver,
)
from profiles.invitations import (
    create_invitation,
    get_open_invitations,
    redeem_invitation,
    withdraw_invitation,
)
from profiles.serializers import ProfileSerializer
from profiles.sharing_serializers import (
    AccountCaregiverSerializer,
    CaregiverRoleSerializer,
    CreatedInvitationSerializer,
    InvitationCodeSerializer,
    SharingSerializer,
)


class SharingView(APIView):
    @extend_schema(responses=SharingSerializer)
    def get(self, request: Request, profile_id: UUID) -> Response:
        """Lists the profile's caregivers, care team and open invitations."""
        user = get_user(request)
        profile = get_accessible_profile(user, AccessLevel.MEMBER, profile_id)
        is_owner = profile.owner_user_id == user.id
        grants = get_caregiver_grants(profile).select_related("user").order_by("created_at")
        invitations = get_open_invitations(profile).order_by("expires_at")
        is_care_team_listed = is_owner or profile.share_log_with_care_team
        sharing = {
            "caregivers": grants,
            "invitations": invitations if is_owner else [],
            "care_team": get_care_team(profile).order_by("display_name")
            if is_care_team_listed
            else [],
        }
        return Response(SharingSerializer(sharing, context={"is_owner": is_owner}).data)


class AccountCaregiversView(APIView):
    @extend_schema(responses=AccountCaregiverSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Lists the caregivers of every profile that the user owns."""
        grants = (
            get_account_caregiver_grants(get_user(request))
            .select_related("user", "profile")
            .order_by("created_at")
        )
        serializer = AccountCaregiverSerializer(grants, many=True, context={"is_owner": True})
        return Response(serializer.data)


class CaregiverView(APIView):
    @extend_schema(request=CaregiverRoleSerializer, responses={204: None})
    def put(self, request: Request, profile_id: UUID, user_id: UUID) -> Response:
        """Changes a caregiver's role."""
        profile = get_accessible_profile(get_user(request), AccessLevel.OWNER, profile_id)
        body = validate_body(request, CaregiverRoleSerializer)
        change_caregiver_role(profile=profile, user_id=user_id, **body)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, profile_id: UUID, user_id: UUID) -> Response:
        """Ends a caregiver's access: the owner revokes it, or the caregiver leaves."""
        user = get_user(request)
        level = AccessLevel.MEMBER if user_id == user.id else AccessLevel.OWNER
        revoke_caregiver(profile=get_accessible_profile(user, level, profile_id), user_id=user_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class InvitationCreationView(APIView):
    @extend_schema(request=CaregiverRoleSerializer, responses={201: CreatedInvitationSerializer})
    def post(self, request: Request, profile_id: UUID) -> Response:
        """Creates an expiring single-use code."""
        profile = get_accessible_profile(get_user(request), AccessLevel.OWNER, profile_id)
        body = validate_body(request, CaregiverRoleSerializer)
        invitation, code = create_invitation(profile=profile, **body)
        serializer = CreatedInvitationSerializer({"invitation": invitation, "code": code})
        return Response(serializer.data, status=status.HTTP_201_CREATED)


class InvitationView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, profile_id: UUID, invitation_id: UUID) -> Response:
        """Withdraws an open invitation."""
        profile = get_accessible_profile(get_user(request), AccessLevel.OWNER, profile_id)
        withdraw_invitation(profile=profile, invitation_id=invitation_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class InvitationRedemptionView(APIView):
    throttle_classes = [ScopedRateThrottle]
    throttle_scope = "invitation_redemption"

    @extend_schema(request=InvitationCodeSerializer, responses=ProfileSerializer)
    def post(self, request: Request) -> Response:
        """Exchanges an invitation code for access to its profile."""
        body = validate_body(request, InvitationCodeSerializer)
        profile = redeem_invitation(user=get_user(request), **body)
        return Response(ProfileSerializer(profile, context={"request": request}).data)
