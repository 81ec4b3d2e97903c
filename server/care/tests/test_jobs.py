from datetime import UTC, date, datetime

import pytest

from care.dates import add_months
from care.models import CarePlan, FollowUp
from care.tasks import advance_care_plans, mark_missed_follow_ups
from care.tests.factories import CarePlanFactory, FollowUpFactory
from core.tests.helpers import run_concurrently
from notifications.models import Notification


def list_follow_ups():
    follow_ups = FollowUp.objects.order_by("-due_date")
    return [(follow_up.status, str(follow_up.due_date)) for follow_up in follow_ups]


@pytest.mark.parametrize(
    ("day", "month_count", "expected"),
    [
        ("2026-01-31", 1, "2026-02-28"),
        ("2027-11-30", 3, "2028-02-29"),
        ("2026-10-31", 2, "2026-12-31"),
        ("2026-12-15", 1, "2027-01-15"),
    ],
)
def test_add_months_clamps_to_the_end_of_the_month(day, month_count, expected):
    assert str(add_months(date.fromisoformat(day), month_count)) == expected


@pytest.mark.parametrize(
    ("today", "expected_phase"), [("2026-01-30", "intensive"), ("2026-01-31", "followUp")]
)
def test_phase_advances_after_30_days(set_clinic_date, today, expected_phase):
    CarePlanFactory(intensive_start=date(2026, 1, 1))
    set_clinic_date(today)

    advance_care_plans()

    assert CarePlan.objects.get().phase == expected_phase


def test_date_changes_at_midnight_in_the_clinic_time_zone(time_machine):
    CarePlanFactory(intensive_start=date(2026, 1, 1))
    time_machine.move_to(datetime(2026, 1, 30, 16, 5, tzinfo=UTC))

    advance_care_plans()

    assert CarePlan.objects.get().phase == "followUp"


def test_late_advance_schedules_an_interval_from_today(set_clinic_date):
    CarePlanFactory(intensive_start=date(2026, 1, 1), interval_months=2)
    set_clinic_date("2026-02-20")

    advance_care_plans()

    assert list_follow_ups() == [("scheduled", "2026-04-20")]


def test_repeated_advance_changes_nothing(set_clinic_date):
    CarePlanFactory(intensive_start=date(2026, 1, 1), interval_months=2)
    set_clinic_date("2026-02-01")
    advance_care_plans()
    set_clinic_date("2026-02-02")

    advance_care_plans()

    assert list_follow_ups() == [("scheduled", "2026-04-01")]


def test_ended_plan_does_not_advance(set_clinic_date):
    CarePlanFactory(intensive_start=date(2026, 1, 1), phase="ended")
    set_clinic_date("2026-02-01")

    advance_care_plans()

    assert CarePlan.objects.get().phase == "ended"


def test_follow_up_is_not_missed_after_13_days(set_clinic_date):
    FollowUpFactory(due_date=date(2026, 3, 1))
    set_clinic_date("2026-03-14")

    mark_missed_follow_ups()

    assert list_follow_ups() == [("scheduled", "2026-03-01")]


def test_miss_after_14_days_schedules_an_interval_from_the_due_date(set_clinic_date):
    FollowUpFactory(due_date=date(2026, 3, 1), care_plan__interval_months=2)
    set_clinic_date("2026-03-15")

    mark_missed_follow_ups()

    assert list_follow_ups() == [("scheduled", "2026-05-01"), ("missed", "2026-03-01")]


def test_long_downtime_causes_one_miss_and_a_future_date(set_clinic_date):
    FollowUpFactory(due_date=date(2026, 1, 31), care_plan__interval_months=1)
    set_clinic_date("2026-05-20")

    mark_missed_follow_ups()

    assert list_follow_ups() == [("scheduled", "2026-05-31"), ("missed", "2026-01-31")]


@pytest.mark.django_db(transaction=True)
def test_simultaneous_runs_cause_one_miss(set_clinic_date):
    FollowUpFactory(due_date=date(2026, 3, 1), care_plan__interval_months=2)
    set_clinic_date("2026-03-15")

    run_concurrently([mark_missed_follow_ups] * 2)

    assert list_follow_ups() == [("scheduled", "2026-05-01"), ("missed", "2026-03-01")]


def test_miss_notifies_both_sides(set_clinic_date, django_capture_on_commit_callbacks):
    plan = FollowUpFactory(due_date=date(2026, 3, 1)).care_plan
    set_clinic_date("2026-03-15")

    with django_capture_on_commit_callbacks(execute=True):
        mark_missed_follow_ups()

    recipients = {item.user for item in Notification.objects.filter(kind="followUpMissed")}
    assert recipients == {plan.staff_user, plan.profile.owner_user}
