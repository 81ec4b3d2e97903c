import pytest

from accounts.tests.factories import AdminFactory, StaffFactory, UserFactory
from core.tests.helpers import create_client
from staff.tests.factories import StaffApplicationFactory

PATH = "/me/staff-application"
APPLICATION_BODY = {
    "staffKind": "nurse",
    "fullName": "Kim Zhao",
    "workplace": "Sample Hospital",
    "licenceNumber": "N-1234",
}


def test_applicant_stays_a_patient():
    client = create_client(UserFactory())

    client.post(PATH, APPLICATION_BODY)

    assert client.get("/me").json()["role"] == "patient"


def test_applicant_cannot_set_the_status():
    response = create_client(UserFactory()).post(PATH, {**APPLICATION_BODY, "status": "approved"})

    assert response.json()["status"] == "pending"


def test_repeated_application_mails_the_operator_once(
    django_capture_on_commit_callbacks, mailoutbox
):
    client = create_client(UserFactory())

    with django_capture_on_commit_callbacks(execute=True):
        client.post(PATH, APPLICATION_BODY)
        client.post(PATH, APPLICATION_BODY)

    assert [mail.subject for mail in mailoutbox] == ["[Isletta] New staff application"]


def test_application_that_was_changed_after_the_admin_read_it_is_not_approved():
    application = StaffApplicationFactory()
    create_client(application.user).post(PATH, {**APPLICATION_BODY, "staffKind": "doctor"})

    response = create_client(AdminFactory()).post(
        f"/admin/staff-applications/{application.id}/approve"
    )

    assert response.status_code == 404


@pytest.mark.parametrize(
    "changes",
    [{"staffKind": "admin"}, {"fullName": "  "}, {"workplace": "x" * 101}, {"licenceNumber": "\0"}],
)
def test_invalid_application_is_refused(changes):
    response = create_client(UserFactory()).post(PATH, APPLICATION_BODY | changes)

    assert list(response.json()["fieldErrors"]) == list(changes)


@pytest.mark.parametrize("user_factory", [StaffFactory, AdminFactory])
@pytest.mark.parametrize("method", ["post", "delete"])
def test_staff_and_admins_can_neither_apply_nor_withdraw(user_factory, method):
    response = getattr(create_client(user_factory()), method)(PATH, APPLICATION_BODY)

    assert response.json()["code"] == "already_staff"


def test_sixth_application_in_a_day_is_throttled():
    client = create_client(UserFactory())

    statuses = [client.post(PATH, APPLICATION_BODY).status_code for _ in range(6)]

    assert statuses == [201] * 5 + [429]


def test_withdrawal_deletes_the_pending_application():
    client = create_client(StaffApplicationFactory().user)

    client.delete(PATH)

    assert client.get(PATH).json() == {"application": None}


def test_revoked_staff_can_return_to_the_patient_role():
    client = create_client(StaffFactory(verified=False))

    client.delete(PATH)

    assert client.get("/me").json()["role"] == "patient"
