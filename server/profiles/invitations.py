from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from rest_framework import status

from accounts.models import User
from core.errors import ApiError, ConflictError
from profiles.access import AccessLevel, get_accessible_profiles
from profiles.caregivers import get_caregiver_grants
from profiles.invitation_codes import generate_code, hash_code
from profiles.models import PatientProfile, ProfileInvitation
from profiles.services import lock_profile

INVITATION_LIFETIME = timedelta(hours=72)
MAX_CAREGIVER_COUNT = 20


def get_open_invitations(profile: PatientProfile) -> QuerySet[ProfileInvitation]:
    return profile.invitations.filter(redeemed_by=None, expires_at__gt=timezone.now())


@transaction.atomic
def create_invitation(*, profile: PatientProfile, role: str) -> tuple[ProfileInvitation, str]:
    """Returns the invitation and its code. Only the code's hash is stored."""
    lock_profile(profile.id)
    reserved_count = get_caregiver_grants(profile).count() + get_open_invitations(profile).count()
    if reserved_count >= MAX_CAREGIVER_COUNT:
        raise ConflictError(
            "too_many_caregivers",
            f"A profile can have at most {MAX_CAREGIVER_COUNT} caregivers and open invitations",
        )
    profile.invitations.filter(expires_at__lte=timezone.now()).delete()
    code = generate_code()
    invitation = profile.invitations.create(
        role=role, code_hash=hash_code(code), expires_at=timezone.now() + INVITATION_LIFETIME
    )
    return invitation, code


@transaction.atomic
def withdraw_invitation(*, profile: PatientProfile, invitation_id: UUID) -> None:
    """Refuses a redeemed invitation, so that the owner does not assume that nobody has joined."""
    invitation = lock_invitation(profile.invitations.filter(id=invitation_id))
    if invitation:
        require_unredeemed(invitation)
        invitation.delete()


@transaction.atomic
def redeem_invitation(*, user: User, code: str) -> PatientProfile:
    """Grants `user` the invitation's role. A repeated request by that caregiver changes nothing."""
    invitation = lock_invitation(
        ProfileInvitation.objects.filter(
            code_hash=hash_code(code), profile__owner_user__is_active=True
        )
    )
    if invitation is None:
        raise ApiError(
            "invitation_not_found", "code matches no invitation", status.HTTP_404_NOT_FOUND
        )
    profile = invitation.profile
    if get_accessible_profiles(user, AccessLevel.MEMBER).contains(profile):
        if invitation.redeemed_by_id == user.id:
            return profile
        raise ConflictError("already_member", f"user is already a member of profile {profile.id}")
    require_unredeemed(invitation)
    if invitation.expires_at <= timezone.now():
        raise ConflictError("invitation_expired", f"Invitation {invitation.id} has expired")
    invitation.redeemed_by = user
    invitation.save(update_fields=["redeemed_by"])
    profile.grants.create(user=user, role=invitation.role)
    return profile


def lock_invitation(invitations: QuerySet[ProfileInvitation]) -> ProfileInvitation | None:
    """Returns the first of `invitations`, reread while its profile's row is locked."""
    invitation = invitations.first()
    if invitation is None:
        return None
    lock_profile(invitation.profile_id)
    return invitations.first()


def require_unredeemed(invitation: ProfileInvitation) -> None:
    if invitation.redeemed_by_id:
        raise ConflictError("invitation_used", f"Invitation {invitation.id} has been redeemed")
