"""A consultation and a care plan each hold a grant of their own, so either can end alone."""

from django.utils import timezone

from accounts.models import User
from profiles.models import PatientProfile, ProfileAccessGrant


def create_care_team_grant(*, profile: PatientProfile, staff_user: User) -> ProfileAccessGrant:
    return profile.grants.create(user=staff_user, role=ProfileAccessGrant.Role.CARE_TEAM)


def revoke_care_team_grant(grant: ProfileAccessGrant | None) -> None:
    if grant:
        grant.revoked_at = timezone.now()
        grant.save(update_fields=["revoked_at"])
