from datetime import date

import pytest

from accounts.tests.factories import StaffFactory
from care.tests.factories import CarePlanFactory, FollowUpFactory
from consultations.tests.factories import AssignedConsultationFactory
from core.tests.helpers import create_client
from logbook.tests.helpers import build_entry_body, post_sync


@pytest.fixture
def staff_user():
    return StaffFactory()


def get_patient_page(staff_user, **params):
    return create_client(staff_user).get("/patients", params).json()


def list_patient_values(staff_user, key, **params):
    return [patient[key] for patient in get_patient_page(staff_user, **params)["results"]]


def test_order_is_missed_then_due_then_upcoming_then_no_plan(staff_user):
    AssignedConsultationFactory(staff_user=staff_user, profile__name="No plan")
    for name, month in [("Upcoming", 4), ("Due", 3), ("Missed", 5)]:
        plan = CarePlanFactory(
            staff_user=staff_user, profile__name=name, next_follow_up=date(2026, month, 1)
        )
    FollowUpFactory(care_plan=plan, status="missed", due_date=date(2026, 2, 1))

    assert list_patient_values(staff_user, "name") == ["Missed", "Due", "Upcoming", "No plan"]


def test_later_done_follow_up_clears_the_miss(staff_user):
    plan = CarePlanFactory(staff_user=staff_user)
    FollowUpFactory(care_plan=plan, status="missed")
    FollowUpFactory(care_plan=plan, status="done")

    assert list_patient_values(staff_user, "missedFollowUp") == [None]


def test_list_omits_the_patients_of_colleagues(staff_user):
    CarePlanFactory()

    assert list_patient_values(staff_user, "name") == []


def test_patient_with_a_plan_and_a_consultation_is_listed_once(staff_user):
    plan = CarePlanFactory(staff_user=staff_user, profile__name="Mia")
    AssignedConsultationFactory(staff_user=staff_user, profile=plan.profile)

    assert list_patient_values(staff_user, "name") == ["Mia"]


@pytest.mark.parametrize(
    ("search", "expected"),
    [
        (" mIA ", ["Mia Chen"]),
        ("chen　mia", ["Mia Chen"]),
        ("ｍｉａ", ["Mia Chen"]),
        ("小雨", ["王小雨"]),
        ("%", []),
    ],
)
def test_search_matches_part_of_the_name(staff_user, search, expected):
    CarePlanFactory(staff_user=staff_user, profile__name="Mia Chen")
    CarePlanFactory(staff_user=staff_user, profile__name="王小雨")

    assert list_patient_values(staff_user, "name", search=search) == expected


def test_last_reading_ignores_deleted_readings_and_other_entries(staff_user):
    entries = [
        build_entry_body(time="2026-01-05T07:00:00.000Z"),
        build_entry_body(time="2026-01-05T08:00:00.000Z"),
        build_entry_body(time="2026-01-05T09:00:00.000Z", deleted=True),
        build_entry_body(time="2026-01-05T10:00:00.000Z", type="note", note="Swimming"),
    ]
    post_sync(CarePlanFactory(staff_user=staff_user).profile, entries)

    assert list_patient_values(staff_user, "lastReadingAt") == ["2026-01-05T08:00:00Z"]


def test_last_reading_is_hidden_unless_the_log_is_shared(staff_user):
    plan = CarePlanFactory(staff_user=staff_user, profile__share_log_with_care_team=False)
    post_sync(plan.profile, [build_entry_body()])

    assert list_patient_values(staff_user, "lastReadingAt") == [None]


def test_pages_list_each_patient_once(staff_user):
    for index in range(35):
        CarePlanFactory(staff_user=staff_user, next_follow_up=date(2026, 3, 1 + index % 3))

    first_page = get_patient_page(staff_user)
    second_page = get_patient_page(staff_user, cursor=first_page["nextCursor"])

    patient_ids = [patient["id"] for patient in first_page["results"] + second_page["results"]]
    assert len(patient_ids) == len(set(patient_ids)) == 35


def test_list_takes_one_query_after_authentication(staff_user, django_assert_num_queries):
    CarePlanFactory.create_batch(3, staff_user=staff_user)

    with django_assert_num_queries(2):
        get_patient_page(staff_user)
