import uuid
from datetime import date
from functools import partial

import pytest

from care.models import FollowUp
from care.tests.factories import CarePlanFactory, FollowUpFactory
from core.tests.helpers import create_client, run_concurrently


def post_completion(follow_up):
    client = create_client(follow_up.care_plan.staff_user)
    return client.post(f"/follow-ups/{follow_up.id}/complete", {"notes": "Fewer lows"})


def post_check_in(plan, follow_up_id):
    body = {"id": follow_up_id, "notes": "First week"}
    return create_client(plan.staff_user).post(f"/care-plans/{plan.id}/check-ins", body)


def test_completion_stores_the_notes():
    body = post_completion(FollowUpFactory()).json()

    assert (body["status"], body["notes"]) == ("done", "Fewer lows")


def test_completion_schedules_the_next_follow_up_from_today(set_clinic_date):
    set_clinic_date("2026-04-05")
    follow_up = FollowUpFactory(due_date=date(2026, 3, 31), care_plan__interval_months=3)

    post_completion(follow_up)

    scheduled = FollowUp.objects.get(status="scheduled")
    assert scheduled.due_date == scheduled.care_plan.next_follow_up == date(2026, 7, 5)


@pytest.mark.django_db(transaction=True)
def test_simultaneous_completions_schedule_one_follow_up():
    run_concurrently([partial(post_completion, FollowUpFactory())] * 2)

    assert [follow_up.status for follow_up in FollowUp.objects.all()] == ["scheduled", "done"]


def test_missed_follow_up_cannot_be_completed():
    assert post_completion(FollowUpFactory(status="missed")).json()["code"] == "care_plan_changed"


def test_notes_can_be_corrected():
    follow_up = FollowUpFactory(status="done", notes="Fewer highs")
    client = create_client(follow_up.care_plan.staff_user)

    client.put(f"/follow-ups/{follow_up.id}", {"notes": "Fewer lows"})

    assert FollowUp.objects.get().notes == "Fewer lows"


@pytest.mark.parametrize("notes", [" ", "a" * 2001, "a\x00"], ids=["blank", "long", "null byte"])
def test_invalid_notes_are_refused(notes):
    follow_up = FollowUpFactory()
    client = create_client(follow_up.care_plan.staff_user)

    assert client.put(f"/follow-ups/{follow_up.id}", {"notes": notes}).status_code == 400


def test_check_in_keeps_the_phase_and_the_next_date():
    plan = CarePlanFactory(next_follow_up=date(2026, 3, 31))

    post_check_in(plan, uuid.uuid4())

    plan.refresh_from_db()
    assert (plan.phase, plan.next_follow_up) == ("intensive", date(2026, 3, 31))


def test_repeated_check_in_is_stored_once():
    plan = CarePlanFactory()
    follow_up_id = post_check_in(plan, uuid.uuid4()).json()["id"]

    post_check_in(plan, follow_up_id)

    assert list(FollowUp.objects.values_list("status", "notes")) == [("done", "First week")]


def test_check_in_cannot_take_the_id_of_another_plans_follow_up():
    assert post_check_in(CarePlanFactory(), FollowUpFactory().id).json()["code"] == "id_in_use"
