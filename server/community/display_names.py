import re

from accounts.models import User
from community.contact_details import find_contact_kind
from core.errors import ApiError
from profiles.access import AccessLevel, get_accessible_profiles


def has_patient_name(user: User) -> bool:
    """Checks the display name against the patients in `user`'s care. Their own name is allowed."""
    profiles = get_accessible_profiles(user, AccessLevel.MEMBER)
    names = profiles.exclude(owner_user=user, is_guardian=False).values_list("name", flat=True)
    return any(
        re.search(rf"(?<![a-z]){re.escape(name)}(?![a-z])", user.display_name, re.IGNORECASE)
        for name in names
    )


def validate_display_name(user: User) -> None:
    if not user.display_name:
        raise ApiError("display_name_required", "displayName must be set to post or comment")
    if find_contact_kind(user.display_name):
        raise ApiError("display_name_has_contact", "displayName has a phone number or a link")
    if has_patient_name(user):
        raise ApiError("display_name_has_patient_name", "displayName contains a profile's name")
