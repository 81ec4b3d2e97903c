from celery import shared_task
from django.core.management import call_command
from django.utils import timezone

from accounts.models import PhoneVerification


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    PhoneVerification.objects.exclude(expires_at__gt=now).exclude(locked_until__gt=now).delete()
    call_command("flushexpiredtokens")
