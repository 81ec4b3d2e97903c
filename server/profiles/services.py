from typing import Any
from uuid import UUID

from django.db import transaction
from rest_framework.exceptions import NotFound

from accounts.models import User
from core.errors import ConflictError, IdInUseError
from profiles.models import PatientProfile

MAX_OWNED_PROFILE_COUNT = 20


def create_profile(*, owner_user: User, fields: dict[str, Any]) -> PatientProfile:
    """Creates the profile. A repeated request with the same id updates it instead."""
    if owner_user.profiles.exclude(id=fields["id"]).count() >= MAX_OWNED_PROFILE_COUNT:
        raise ConflictError(
            "too_many_profiles", f"A user can own at most {MAX_OWNED_PROFILE_COUNT} profiles"
        )
    profile, is_created = PatientProfile.objects.get_or_create(
        id=fields["id"], defaults={**fields, "owner_user": owner_user}
    )
    if profile.owner_user_id != owner_user.id:
        raise IdInUseError(fields["id"])
    return profile if is_created else update_profile(profile=profile, fields=fields)


@transaction.atomic
def update_profile(*, profile: PatientProfile, fields: dict[str, Any]) -> PatientProfile:
    """Writes only `fields`: saving the whole row could rewind a concurrent sync's log_revision."""
    lock_profile(profile.id)
    changes = {name: value for name, value in fields.items() if name != "id"}
    for name, value in changes.items():
        setattr(profile, name, value)
    profile.save(update_fields=changes)
    return profile


def lock_profile(profile_id: UUID) -> None:
    """Locks the profile's row until the transaction ends."""
    if not PatientProfile.objects.select_for_update().filter(id=profile_id).exists():
        raise NotFound(f"Profile {profile_id} has been deleted")


@transaction.atomic
def delete_profile(*, profile: PatientProfile) -> None:
    # Without the lock, a concurrent sync could add an entry after the cascade has run.
    lock_profile(profile.id)
    profile.delete()
