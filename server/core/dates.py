from datetime import date
from zoneinfo import ZoneInfo

from django.conf import settings
from django.utils import timezone


def get_clinic_today() -> date:
    return timezone.localdate(timezone=ZoneInfo(settings.CLINIC_TIME_ZONE))
