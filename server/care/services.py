"""Every change to a plan or its follow-ups is made while the plan's row is locked."""

from datetime import date
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import User
from care.dates import add_months, compute_first_due_date
from care.models import CarePlan, FollowUp
from care.notifications import notify_owner, notify_staff_user
from consultations.access import get_assigned_consultations
from consultations.models import Consultation
from core.dates import get_clinic_today
from core.errors import ConflictError, IdInUseError
from profiles.care_team import create_care_team_grant, revoke_care_team_grant
from profiles.models import PatientProfile
from profiles.services import lock_profile


def get_active_plans() -> QuerySet[CarePlan]:
    return CarePlan.objects.exclude(phase=CarePlan.Phase.ENDED)


def lock_active_plan(plan_id: UUID) -> CarePlan:
    plan = get_active_plans().select_for_update().filter(id=plan_id).first()
    if plan is None:
        raise ConflictError("care_plan_ended", f"Care plan {plan_id} has ended")
    return plan


@transaction.atomic
def start_care_plan(
    *, profile: PatientProfile, staff_user: User, fields: dict[str, Any]
) -> CarePlan:
    """Starts the intensive phase today. A repeated request with the same id updates the plan."""
    lock_profile(profile.id)
    active_plan = get_active_plans().filter(profile=profile).first()
    if active_plan and (active_plan.id, active_plan.staff_user) == (fields["id"], staff_user):
        return update_care_plan(plan_id=active_plan.id, fields=fields)
    if active_plan:
        raise ConflictError("care_plan_exists", f"Profile {profile.id} has an active care plan")
    if CarePlan.objects.filter(id=fields["id"]).exists():
        raise IdInUseError(fields["id"])
    consultations = get_assigned_consultations(staff_user).select_for_update(of=["self"])
    if not consultations.filter(profile=profile, status=Consultation.Status.ASSIGNED):
        raise ConflictError(
            "care_plan_needs_consultation",
            f"Profile {profile.id} has no consultation assigned to user {staff_user.id}",
        )

    today = get_clinic_today()
    plan = profile.care_plans.create(
        staff_user=staff_user,
        grant=create_care_team_grant(profile=profile, staff_user=staff_user),
        intensive_start=today,
        next_follow_up=compute_first_due_date(today, fields["interval_months"]),
        **fields,
    )
    notify_owner(plan, "carePlanStarted")
    return plan


@transaction.atomic
def update_care_plan(*, plan_id: UUID, fields: dict[str, Any]) -> CarePlan:
    """A new interval does not move a follow-up that is scheduled; `next_follow_up` does."""
    plan = lock_active_plan(plan_id)
    is_intensive = plan.phase == CarePlan.Phase.INTENSIVE
    if is_intensive and "next_follow_up" in fields:
        raise ConflictError(
            "care_plan_changed", "next_follow_up cannot be set in phase 'intensive'"
        )

    plan.notes = fields.get("notes", plan.notes)
    plan.interval_months = fields.get("interval_months", plan.interval_months)
    if is_intensive:
        plan.next_follow_up = compute_first_due_date(plan.intensive_start, plan.interval_months)
    plan.save()
    if fields.get("next_follow_up", plan.next_follow_up) != plan.next_follow_up:
        schedule_follow_up(plan=plan, due_date=fields["next_follow_up"])
    return plan


def schedule_follow_up(*, plan: CarePlan, due_date: date) -> None:
    """Creates or moves the scheduled follow-up of the locked `plan`."""
    plan.follow_ups.update_or_create(
        status=FollowUp.Status.SCHEDULED, defaults={"due_date": due_date}
    )
    plan.phase = CarePlan.Phase.FOLLOW_UP
    plan.next_follow_up = due_date
    plan.save()
    notify_owner(plan, "followUpScheduled")


@transaction.atomic
def complete_follow_up(*, follow_up: FollowUp, notes: str) -> None:
    """Schedules the next follow-up an interval from today. A repeated request updates `notes`."""
    plan = lock_active_plan(follow_up.care_plan_id)
    follow_up.refresh_from_db()
    if follow_up.status == FollowUp.Status.MISSED:
        raise ConflictError("care_plan_changed", f"Follow-up {follow_up.id} has status 'missed'")
    update_follow_up_notes(follow_up=follow_up, notes=notes)
    if follow_up.status == FollowUp.Status.SCHEDULED:
        follow_up.status = FollowUp.Status.DONE
        follow_up.done_at = timezone.now()
        follow_up.save()
        schedule_follow_up(plan=plan, due_date=add_months(get_clinic_today(), plan.interval_months))


@transaction.atomic
def update_follow_up_notes(*, follow_up: FollowUp, notes: str) -> None:
    lock_active_plan(follow_up.care_plan_id)
    follow_up.notes = notes
    follow_up.save(update_fields=["notes"])


@transaction.atomic
def record_check_in(*, plan_id: UUID, follow_up_id: UUID, notes: str) -> FollowUp:
    """Stores an unscheduled contact as a done follow-up. A repeated request updates `notes`."""
    plan = lock_active_plan(plan_id)
    follow_up, _ = FollowUp.objects.get_or_create(
        id=follow_up_id,
        defaults={
            "care_plan": plan,
            "due_date": get_clinic_today(),
            "done_at": timezone.now(),
            "status": FollowUp.Status.DONE,
        },
    )
    if follow_up.care_plan_id != plan.id:
        raise IdInUseError(follow_up_id)
    update_follow_up_notes(follow_up=follow_up, notes=notes)
    return follow_up


@transaction.atomic
def end_care_plans(*, plans: QuerySet[CarePlan], ended_by: User) -> None:
    """Ends those of `plans` that are active, and notifies the party that is not `ended_by`."""
    for plan in get_active_plans().filter(id__in=plans).select_for_update():
        plan.follow_ups.filter(status=FollowUp.Status.SCHEDULED).delete()
        plan.phase = CarePlan.Phase.ENDED
        plan.next_follow_up = None
        plan.end_date = get_clinic_today()
        plan.save()
        revoke_care_team_grant(plan.grant)
        if ended_by == plan.staff_user:
            notify_owner(plan, "carePlanEnded")
        else:
            notify_staff_user(plan, "carePlanEnded")
