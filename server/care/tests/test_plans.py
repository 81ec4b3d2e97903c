import uuid
from datetime import date
from functools import partial

import pytest

from care.models import CarePlan
from care.tests.factories import CarePlanFactory, FollowUpFactory
from consultations.tests.factories import AssignedConsultationFactory
from core.tests.helpers import create_client, run_concurrently
from notifications.models import Notification


def post_plan(consultation, **overrides):
    body = {"id": uuid.uuid4(), "intervalMonths": 2, **overrides}
    client = create_client(consultation.staff_user)
    return client.post(f"/patients/{consultation.profile_id}/care-plans", body)


def put_plan(plan, **overrides):
    body = {"intervalMonths": plan.interval_months, **overrides}
    return create_client(plan.staff_user).put(f"/care-plans/{plan.id}", body)


def list_notifications():
    return list(Notification.objects.values_list("user", "kind"))


def test_plan_starts_in_the_intensive_phase_with_a_provisional_date(set_clinic_date):
    set_clinic_date("2026-01-10")

    plan = post_plan(AssignedConsultationFactory()).json()

    assert plan["phase"] == "intensive"
    assert (plan["intensiveStart"], plan["nextFollowUp"]) == ("2026-01-10", "2026-04-09")


def test_starting_notifies_the_owner(django_capture_on_commit_callbacks):
    consultation = AssignedConsultationFactory()

    with django_capture_on_commit_callbacks(execute=True):
        post_plan(consultation)

    assert list_notifications() == [(consultation.profile.owner_user_id, "carePlanStarted")]


def test_plan_keeps_the_patient_after_the_consultation_grant_is_gone():
    consultation = AssignedConsultationFactory()
    post_plan(consultation)

    consultation.grant.delete()

    client = create_client(consultation.staff_user)
    assert client.get(f"/patients/{consultation.profile_id}").status_code == 200


def test_plan_cannot_start_after_the_consultation_has_closed():
    response = post_plan(AssignedConsultationFactory(status="closed"))

    assert response.json()["code"] == "care_plan_needs_consultation"


@pytest.mark.parametrize("interval_months", [0, 4, 1.5, None])
def test_invalid_interval_is_refused(interval_months):
    response = post_plan(AssignedConsultationFactory(), intervalMonths=interval_months)

    assert list(response.json()["fieldErrors"]) == ["intervalMonths"]


def test_repeated_start_updates_the_same_plan():
    consultation = AssignedConsultationFactory()
    plan_id = post_plan(consultation).json()["id"]

    post_plan(consultation, id=plan_id, intervalMonths=3)

    assert CarePlan.objects.get().interval_months == 3


def test_id_of_another_plan_is_refused():
    response = post_plan(AssignedConsultationFactory(), id=CarePlanFactory().id)

    assert response.json()["code"] == "id_in_use"


@pytest.mark.django_db(transaction=True)
def test_one_of_two_simultaneous_starts_wins():
    first = AssignedConsultationFactory()
    second = AssignedConsultationFactory(profile=first.profile)

    responses = run_concurrently([partial(post_plan, first), partial(post_plan, second)])

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_new_interval_moves_the_provisional_date():
    plan = CarePlanFactory(intensive_start=date(2026, 1, 10))

    assert put_plan(plan, intervalMonths=1).json()["nextFollowUp"] == "2026-03-09"


def test_new_interval_keeps_a_scheduled_date():
    plan = FollowUpFactory(due_date=date(2026, 3, 31)).care_plan

    assert put_plan(plan, intervalMonths=1).json()["nextFollowUp"] == "2026-03-31"


def test_new_date_moves_the_scheduled_follow_up(set_clinic_date):
    set_clinic_date("2026-03-01")

    plan = put_plan(FollowUpFactory().care_plan, nextFollowUp="2026-03-20").json()

    assert [follow_up["dueDate"] for follow_up in plan["followUps"]] == ["2026-03-20"]


@pytest.mark.parametrize("day", ["2026-02-28", "2026-08-29", "9999-12-31"])
def test_past_or_distant_date_is_refused(set_clinic_date, day):
    set_clinic_date("2026-03-01")

    response = put_plan(FollowUpFactory().care_plan, nextFollowUp=day)

    assert response.json()["fieldErrors"] == {"nextFollowUp": ["out_of_range"]}


def test_date_cannot_be_set_in_the_intensive_phase(set_clinic_date):
    set_clinic_date("2026-01-10")

    assert put_plan(CarePlanFactory(), nextFollowUp="2026-01-20").status_code == 409


def test_ending_cancels_the_scheduled_follow_up():
    plan = FollowUpFactory().care_plan
    client = create_client(plan.profile.owner_user)

    client.post(f"/care-plans/{plan.id}/end")

    [body] = client.get(f"/profiles/{plan.profile_id}/care-plans").json()
    assert (body["phase"], body["nextFollowUp"], body["followUps"]) == ("ended", None, [])


def test_ending_by_the_owner_notifies_the_staff_member(django_capture_on_commit_callbacks):
    plan = CarePlanFactory()

    with django_capture_on_commit_callbacks(execute=True):
        create_client(plan.profile.owner_user).post(f"/care-plans/{plan.id}/end")

    assert list_notifications() == [(plan.staff_user_id, "carePlanEnded")]


def test_repeated_end_succeeds():
    plan = CarePlanFactory()
    client = create_client(plan.staff_user)
    client.post(f"/care-plans/{plan.id}/end")

    assert client.post(f"/care-plans/{plan.id}/end").status_code == 204
