from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils import timezone
from rest_framework.exceptions import NotFound

from accounts.models import User
from profiles.access import CAREGIVER_ROLES
from profiles.models import PatientProfile, ProfileAccessGrant

IS_CURRENT_CAREGIVER = Q(role__in=CAREGIVER_ROLES, revoked_at=None, user__is_active=True)


def get_caregiver_grants(profile: PatientProfile) -> QuerySet[ProfileAccessGrant]:
    return profile.grants.filter(IS_CURRENT_CAREGIVER)


def get_account_caregiver_grants(owner_user: User) -> QuerySet[ProfileAccessGrant]:
    return ProfileAccessGrant.objects.filter(IS_CURRENT_CAREGIVER, profile__owner_user=owner_user)


def change_caregiver_role(*, profile: PatientProfile, user_id: UUID, role: str) -> None:
    updated_count = get_caregiver_grants(profile).filter(user_id=user_id).update(role=role)
    if updated_count == 0:
        raise NotFound(f"user_id {user_id} is not a caregiver of profile {profile.id}")


def revoke_caregiver(*, profile: PatientProfile, user_id: UUID) -> None:
    """Ends the access. The grant's row stays, so that past entries keep their author's name."""
    get_caregiver_grants(profile).filter(user_id=user_id).update(revoked_at=timezone.now())
