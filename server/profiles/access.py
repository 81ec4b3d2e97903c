"""The one place that decides which profiles a user may read or write."""

from enum import Enum, auto
from uuid import UUID

from django.db.models import Q, QuerySet
from rest_framework import status

from accounts.models import User
from accounts.queries import get_verified_staff
from core.errors import ApiError
from profiles.models import PatientProfile, ProfileAccessGrant

Role = ProfileAccessGrant.Role
CAREGIVER_ROLES = [Role.EDITOR, Role.VIEWER]


class ProfileNotFoundError(ApiError):
    def __init__(self, profile_id: UUID) -> None:
        message = f"No accessible profile has id {profile_id}"
        super().__init__("profile_not_found", message, status.HTTP_404_NOT_FOUND)


class AccessLevel(Enum):
    OWNER = auto()
    WRITE = auto()  # The owner and editors.
    MEMBER = auto()  # The owner, editors and viewers.
    READ = auto()  # Members, and the care team while the owner shares the log.


def get_accessible_profiles(user: User, level: AccessLevel) -> QuerySet[PatientProfile]:
    condition = Q(owner_user=user)
    if level == AccessLevel.WRITE:
        condition |= build_grant_condition(user, [Role.EDITOR])
    if level in (AccessLevel.MEMBER, AccessLevel.READ):
        condition |= build_grant_condition(user, CAREGIVER_ROLES)
    if level == AccessLevel.READ and user.is_verified_staff:
        is_shared = Q(share_log_with_care_team=True)
        condition |= is_shared & build_grant_condition(user, [Role.CARE_TEAM])
    return PatientProfile.objects.filter(condition, owner_user__is_active=True)


def get_accessible_profile(user: User, level: AccessLevel, profile_id: UUID) -> PatientProfile:
    profile = get_accessible_profiles(user, level).filter(id=profile_id).first()
    if profile is None:
        raise ProfileNotFoundError(profile_id)
    return profile


def get_care_team(profile: PatientProfile) -> QuerySet[User]:
    """Returns the staff who may read the profile's log while the owner shares it."""
    grants = profile.grants.filter(role=Role.CARE_TEAM, revoked_at=None)
    return get_verified_staff().filter(id__in=grants.values("user_id"))


def build_grant_condition(user: User, roles: list[ProfileAccessGrant.Role]) -> Q:
    grants = ProfileAccessGrant.objects.filter(user=user, role__in=roles, revoked_at=None)
    return Q(id__in=grants.values("profile_id"))
