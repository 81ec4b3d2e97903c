import pytest

from accounts.tests.factories import AdminFactory, StaffFactory, UserFactory
from core.tests.helpers import create_client
from shop.summary import count_membership_requests
from shop.tests.factories import MembershipFactory


def post_activation(user, membership):
    return create_client(user).post(f"/memberships/{membership.user_id}/activate")


def test_repeated_request_waits_once():
    client = create_client(UserFactory())

    client.post("/membership")
    client.post("/membership")

    assert count_membership_requests() == 1


def test_request_leaves_an_active_membership_active():
    member = MembershipFactory(status="active").user

    assert create_client(member).post("/membership").json()["status"] == "active"


def test_activation_starts_on_the_clinic_date(time_machine):
    time_machine.move_to("2026-03-01T17:00:00Z")

    membership = post_activation(AdminFactory(), MembershipFactory()).json()

    assert (membership["status"], membership["since"]) == ("active", "2026-03-02")


def test_activation_notifies_the_member(django_capture_on_commit_callbacks):
    membership = MembershipFactory()

    with django_capture_on_commit_callbacks(execute=True):
        post_activation(AdminFactory(), membership)

    assert membership.user.notifications.get().kind == "membershipActivated"


def test_staff_cannot_activate():
    assert post_activation(StaffFactory(), MembershipFactory()).status_code == 403


@pytest.mark.parametrize(("status", "expected_status_code"), [("requested", 204), ("active", 409)])
def test_only_a_request_can_be_withdrawn(status, expected_status_code):
    user = MembershipFactory(status=status).user

    assert create_client(user).delete("/membership").status_code == expected_status_code
