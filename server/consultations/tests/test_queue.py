from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from accounts.tests.factories import AdminFactory, StaffFactory
from consultations.tasks import escalate_waiting_consultations
from consultations.tests.factories import AssignedConsultationFactory, ConsultationFactory
from consultations.tests.helpers import post_action, post_message
from core.tests.helpers import create_client, run_concurrently
from notifications.models import Notification


def create_waiting_consultation(**wait):
    return ConsultationFactory(opened_at=timezone.now() - timedelta(**wait))


def create_staff_with_duty(is_on_duty):
    staff_user = StaffFactory()
    create_client(staff_user).put("/consultations/duty-status", {"isOnDuty": is_on_duty})
    return staff_user


def list_queue(staff_user=None):
    return create_client(staff_user or StaffFactory()).get("/consultations/queue").json()["results"]


def list_notified_users():
    return [notification.user for notification in Notification.objects.all()]


@pytest.fixture
def run_escalation(django_capture_on_commit_callbacks):
    def run_job():
        with django_capture_on_commit_callbacks(execute=True):
            escalate_waiting_consultations()

    return run_job


def test_queue_lists_longest_wait_first():
    newer = create_waiting_consultation(hours=1)
    older = create_waiting_consultation(hours=5)

    assert [item["id"] for item in list_queue()] == [str(older.id), str(newer.id)]


def test_queue_shows_only_subject_and_wait():
    ConsultationFactory()

    assert set(list_queue()[0]) == {"id", "subject", "openedAt", "escalatedAt"}


def test_queue_omits_assigned_consultation(consultation):
    assert list_queue() == []


def test_staff_cannot_accept_own_question():
    waiting = ConsultationFactory(profile__owner_user=StaffFactory())

    assert post_action(waiting, waiting.profile.owner_user, "accept").status_code == 404


@pytest.mark.django_db(transaction=True)
def test_exactly_one_concurrent_acceptance_wins():
    waiting = ConsultationFactory()
    requests = [partial(post_action, waiting, StaffFactory(), "accept") for _ in range(4)]

    responses = run_concurrently(requests)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_repeated_acceptance_succeeds(consultation, staff_user):
    assert post_action(consultation, staff_user, "accept").status_code == 200


def test_acceptance_notifies_owner(django_capture_on_commit_callbacks):
    waiting = ConsultationFactory()

    with django_capture_on_commit_callbacks(execute=True):
        post_action(waiting, StaffFactory(), "accept")

    assert list_notified_users() == [waiting.profile.owner_user]


def test_duty_status_counts_workload(consultation, owner, staff_user):
    ConsultationFactory.create_batch(3)
    AssignedConsultationFactory(staff_user=staff_user)
    post_message(consultation, owner)

    body = create_client(staff_user).get("/consultations/duty-status").json()

    assert body == {"isOnDuty": False, "waitingCount": 3, "assignedCount": 2, "unreadCount": 1}


@pytest.mark.parametrize(("wait_hours", "is_escalated"), [(23.9, False), (24.1, True), (240, True)])
def test_escalation_starts_after_24_hours(run_escalation, wait_hours, is_escalated):
    create_waiting_consultation(hours=wait_hours)

    run_escalation()

    assert bool(list_queue()[0]["escalatedAt"]) == is_escalated


def test_escalation_notifies_only_staff_on_duty(run_escalation):
    create_waiting_consultation(hours=25)
    on_duty_staff = create_staff_with_duty(True)
    create_staff_with_duty(False)
    AdminFactory()

    run_escalation()

    assert list_notified_users() == [on_duty_staff]


def test_escalation_notifies_admins_if_nobody_is_on_duty(run_escalation):
    create_waiting_consultation(hours=25)
    create_staff_with_duty(False)
    admin = AdminFactory()

    run_escalation()

    assert list_notified_users() == [admin]


def test_repeated_escalation_mails_operator_once(run_escalation, mailoutbox):
    create_waiting_consultation(hours=25)

    run_escalation()
    run_escalation()

    assert len(mailoutbox) == 1


def test_assigned_consultation_is_not_escalated(run_escalation, mailoutbox):
    AssignedConsultationFactory(opened_at=timezone.now() - timedelta(days=2))

    run_escalation()

    assert mailoutbox == []
