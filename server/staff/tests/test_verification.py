from unittest.mock import Mock

import pytest
from django.core.management import CommandError, call_command

from accounts.models import User
from accounts.serializers import UserSerializer
from accounts.signals import staff_verification_revoked
from accounts.tests.factories import AdminFactory, StaffFactory
from core.errors import ConflictError
from core.tests.helpers import create_client
from staff.services import approve_application
from staff.tests.factories import StaffApplicationFactory


@pytest.fixture
def send_revocation_signal(monkeypatch):
    send = Mock()
    monkeypatch.setattr(staff_verification_revoked, "send", send)
    return send


def post_decision(application, decision, reason="Licence not found"):
    path = f"/admin/staff-applications/{application.id}/{decision}"
    return create_client(AdminFactory()).post(path, {"reason": reason})


def post_revocation(user):
    path = f"/admin/staff/{user.id}/revoke"
    return create_client(AdminFactory()).post(path, {"reason": "Left the clinic"})


def get_own_application(user):
    return create_client(user).get("/me/staff-application").json()["application"]


def list_pending_applications():
    return create_client(AdminFactory()).get("/admin/staff-applications").json()["results"]


def test_approval_makes_the_applicant_verified_staff():
    application = StaffApplicationFactory(staff_kind="nurse")

    post_decision(application, "approve")

    user = User.objects.get(id=application.user_id)
    assert (user.is_verified_staff, user.staff_kind) == (True, "nurse")


@pytest.mark.parametrize(("display_name", "expected_name"), [("", "Kim Zhao"), ("Kim", "Kim")])
def test_approval_fills_only_an_empty_display_name(display_name, expected_name):
    application = StaffApplicationFactory(user__display_name=display_name, full_name="Kim Zhao")

    post_decision(application, "approve")

    assert User.objects.get(id=application.user_id).display_name == expected_name


def test_rejected_applicant_sees_the_reason():
    application = StaffApplicationFactory()

    post_decision(application, "reject")

    own_application = get_own_application(application.user)
    assert (own_application["status"], own_application["reason"]) == (
        "rejected",
        "Licence not found",
    )


def test_rejection_needs_a_reason():
    assert post_decision(StaffApplicationFactory(), "reject", reason=" ").status_code == 400


def test_application_is_decided_once():
    application = StaffApplicationFactory()
    post_decision(application, "reject")

    with pytest.raises(ConflictError):
        approve_application(application=application, admin_user=AdminFactory())


@pytest.mark.parametrize(
    ("decision", "expected_kind"), [("approve", "staffVerified"), ("reject", "staffRejected")]
)
def test_decision_notifies_the_applicant(
    decision, expected_kind, django_capture_on_commit_callbacks
):
    application = StaffApplicationFactory()

    with django_capture_on_commit_callbacks(execute=True):
        post_decision(application, decision)

    assert application.user.notifications.get().kind == expected_kind


def test_verified_staff_cannot_approve():
    path = f"/admin/staff-applications/{StaffApplicationFactory().id}/approve"

    assert create_client(StaffFactory()).post(path).status_code == 403


def test_revoked_staff_stay_signed_in_as_unverified_staff():
    user = StaffFactory()

    post_revocation(user)

    body = create_client(user).get("/me").json()
    assert (body["role"], body["verified"]) == ("staff", False)


def test_revocation_sends_the_signal(send_revocation_signal):
    user = StaffFactory()

    post_revocation(user)

    send_revocation_signal.assert_called_once_with(sender=User, user=user)


def test_concurrent_name_change_does_not_undo_a_revocation():
    stale_user = StaffFactory()
    post_revocation(stale_user)

    UserSerializer().update(stale_user, {"display_name": "Dr Kim"})

    assert not User.objects.get(id=stale_user.id).verified


def test_admin_sees_an_earlier_revocation_beside_a_new_application():
    user = StaffApplicationFactory(user=StaffFactory(), status="approved").user
    post_revocation(user)
    StaffApplicationFactory(user=user)

    [application] = list_pending_applications()

    assert application["user"]["decidedApplication"]["reason"] == "Left the clinic"


def test_queue_holds_pending_applications_of_active_users_oldest_first():
    applications = StaffApplicationFactory.create_batch(2)
    StaffApplicationFactory(status="rejected")
    StaffApplicationFactory(user__is_active=False)

    listed_ids = [application["id"] for application in list_pending_applications()]

    assert listed_ids == [str(application.id) for application in applications]


@pytest.mark.parametrize("path", ["/admin/staff-applications", "/admin/staff"])
def test_list_has_a_constant_query_count(path, django_assert_max_num_queries):
    StaffApplicationFactory.create_batch(6)
    StaffFactory.create_batch(6)
    client = create_client(AdminFactory())

    with django_assert_max_num_queries(4):
        client.get(path)


def test_summary_counts_pending_applications():
    StaffApplicationFactory.create_batch(2)

    assert create_client(AdminFactory()).get("/admin/summary").json() == {
        "staffApplicationCount": 2,
        "postCount": 0,
        "orderCount": 0,
        "membershipRequestCount": 0,
    }


def test_command_creates_an_admin():
    call_command("create_admin", "138 0013 8000")

    assert User.objects.get(phone="+8613800138000").is_admin


def test_command_ends_the_staff_access_of_a_promoted_user(send_revocation_signal):
    user = StaffFactory()

    call_command("create_admin", user.phone)

    send_revocation_signal.assert_called_once_with(sender=User, user=user)


def test_command_refuses_an_invalid_number():
    with pytest.raises(CommandError, match="not a valid number"):
        call_command("create_admin", "12345")
