import logging

from celery import shared_task
from django.core.management import call_command
from django.utils import timezone

from accounts.deletion import delete_account
from accounts.models import PhoneVerification, User

logger = logging.getLogger(__name__)


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    PhoneVerification.objects.exclude(expires_at__gt=now).exclude(locked_until__gt=now).delete()
    call_command("flushexpiredtokens")


@shared_task
def delete_requested_accounts() -> None:
    for user in User.objects.exclude(deletion_requested_at=None):
        try:
            delete_account(user=user)
        except Exception:
            # The next run retries this account; it must not hold back the others.
            logger.exception("Deleting user %s failed", user.id)
