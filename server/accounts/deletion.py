from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.token_blacklist.models import OutstandingToken

from accounts.locking import lock_user
from accounts.models import PhoneVerification, User
from accounts.signals import account_deletion_requested


@transaction.atomic
def request_account_deletion(*, user: User) -> None:
    """Deactivates `user`, which invalidates every token. A daily job then deletes the account."""
    lock_user(user)
    if user.deletion_requested_at:
        return
    user.is_active = False
    user.deletion_requested_at = timezone.now()
    user.save(update_fields=["is_active", "deletion_requested_at"])
    account_deletion_requested.send(sender=User, user=user)


@transaction.atomic
def delete_account(*, user: User) -> None:
    # The cascade reaches neither: tokens are SET_NULL, and a verification has only the number.
    OutstandingToken.objects.filter(user=user).delete()
    PhoneVerification.objects.filter(phone=user.phone).delete()
    user.delete()
