from rest_framework.exceptions import PermissionDenied

from accounts.locking import lock_user
from accounts.models import User


def lock_customer(user: User) -> None:
    """Serialises one account's writes, so that concurrent requests cannot exceed its limits."""
    lock_user(user)
    if not user.is_active:
        raise PermissionDenied(f"user {user.id} is inactive")
