from rest_framework.exceptions import PermissionDenied

from accounts.models import User


def lock_customer(user: User) -> None:
    """Serialises one account's writes, so that concurrent requests cannot exceed its limits."""
    if not User.objects.select_for_update(no_key=True).filter(id=user.id, is_active=True).first():
        raise PermissionDenied(f"user {user.id} is inactive")
