"""A staff member's patients: the profiles of their assigned consultations and active plans."""

from datetime import date

from django.db.models import Case, Exists, OuterRef, QuerySet, Subquery, Value, When
from django.db.models.functions import Coalesce

from accounts.models import User
from care.models import CarePlan, FollowUp
from care.services import get_active_plans
from logbook.models import LogEntry
from profiles.access import AccessLevel, build_grant_condition, get_accessible_profiles
from profiles.models import PatientProfile, ProfileAccessGrant


def get_patients(user: User) -> QuerySet[PatientProfile]:
    if not user.is_verified_staff:
        return PatientProfile.objects.none()
    has_grant = build_grant_condition(user, [ProfileAccessGrant.Role.CARE_TEAM])
    return PatientProfile.objects.filter(has_grant, owner_user__is_active=True)


def get_editable_plans(user: User) -> QuerySet[CarePlan]:
    return get_active_plans().filter(staff_user=user, profile__in=get_patients(user))


def get_patient_summaries(user: User) -> QuerySet[PatientProfile]:
    """Adds the list's columns. `priority_date` sorts missed, due, upcoming, then no plan."""
    plans = get_active_plans().filter(staff_user=user, profile=OuterRef("id"))
    readable_profiles = get_accessible_profiles(user, AccessLevel.READ).filter(id=OuterRef("id"))
    readings = LogEntry.objects.filter(
        profile=OuterRef("id"), type=LogEntry.Type.GLUCOSE, deleted=False
    )
    return get_patients(user).annotate(
        is_log_shared=Exists(readable_profiles),
        last_reading_at=Case(
            When(is_log_shared=True, then=Subquery(readings.order_by("-time").values("time")[:1]))
        ),
        plan_phase=Subquery(plans.values("phase")),
        next_follow_up=Subquery(plans.values("next_follow_up")),
        missed_follow_up=Subquery(plans.values(missed_date=build_missed_date_subquery())),
        priority_date=Coalesce("missed_follow_up", "next_follow_up", Value(date.max)),
    )


def build_missed_date_subquery() -> Subquery:
    """Selects the due date of the outer plan's latest past follow-up, if that one was missed."""
    past_follow_ups = FollowUp.objects.filter(care_plan=OuterRef("id")).exclude(
        status=FollowUp.Status.SCHEDULED
    )
    missed_date = Case(When(status=FollowUp.Status.MISSED, then="due_date"))
    return Subquery(past_follow_ups.order_by("-created_at").values(missed_date=missed_date)[:1])
