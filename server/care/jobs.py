"""Each job selects by state and date, so it is idempotent and catches up after downtime.

A plan is selected again under its lock, because a request or a second run may have changed it.
"""

from datetime import date

from django.db import transaction
from django.db.models import QuerySet

from care.dates import (
    FOLLOW_UP_GRACE_PERIOD,
    INTENSIVE_DURATION,
    add_months,
    compute_due_date_after_miss,
)
from care.models import CarePlan, FollowUp
from care.notifications import notify_owner, notify_staff_user
from care.services import schedule_follow_up


def start_follow_up_phases(*, plans: QuerySet[CarePlan], today: date) -> None:
    due_plans = plans.filter(
        phase=CarePlan.Phase.INTENSIVE, intensive_start__lte=today - INTENSIVE_DURATION
    )
    for plan_id in due_plans.values_list("id", flat=True):
        with transaction.atomic():
            if plan := due_plans.select_for_update().filter(id=plan_id).first():
                schedule_follow_up(plan=plan, due_date=add_months(today, plan.interval_months))


def expire_overdue_follow_ups(*, plans: QuerySet[CarePlan], today: date) -> None:
    overdue_plans = plans.filter(
        phase=CarePlan.Phase.FOLLOW_UP, next_follow_up__lte=today - FOLLOW_UP_GRACE_PERIOD
    )
    for plan_id in overdue_plans.values_list("id", flat=True):
        with transaction.atomic():
            if plan := overdue_plans.select_for_update().filter(id=plan_id).first():
                expire_follow_up(plan, today)


def expire_follow_up(plan: CarePlan, today: date) -> None:
    follow_up = plan.follow_ups.get(status=FollowUp.Status.SCHEDULED)
    follow_up.status = FollowUp.Status.MISSED
    follow_up.save()
    notify_owner(plan, "followUpMissed")
    notify_staff_user(plan, "followUpMissed")
    due_date = compute_due_date_after_miss(follow_up.due_date, plan.interval_months, today)
    schedule_follow_up(plan=plan, due_date=due_date)
