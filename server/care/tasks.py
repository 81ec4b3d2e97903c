from celery import shared_task

from care.jobs import expire_overdue_follow_ups, start_follow_up_phases
from care.models import CarePlan
from core.dates import get_clinic_today


@shared_task
def advance_care_plans() -> None:
    start_follow_up_phases(plans=CarePlan.objects.all(), today=get_clinic_today())


@shared_task
def mark_missed_follow_ups() -> None:
    expire_overdue_follow_ups(plans=CarePlan.objects.all(), today=get_clinic_today())
