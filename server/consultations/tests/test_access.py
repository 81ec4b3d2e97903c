import pytest

from consultations.models import Consultation
from consultations.tests.factories import AssignedConsultationFactory, ConsultationFactory
from consultations.tests.helpers import (
    UNAUTHORIZED_STAFF,
    UNAUTHORIZED_USERS,
    post_action,
    post_message,
    request_deletion,
    revoke_assigned_staff,
)
from core.tests.helpers import create_client
from logbook.tests.helpers import post_sync
from profiles.access import AccessLevel, get_accessible_profiles

READ_PATH_SUFFIXES = ["", "/messages", "/attachment"]


def can_read_log(user, profile):
    return get_accessible_profiles(user, AccessLevel.READ).contains(profile)


@pytest.mark.parametrize("suffix", READ_PATH_SUFFIXES)
@pytest.mark.parametrize("participant", ["owner", "staff_user"])
def test_participant_reads_consultation(request, consultation, participant, suffix):
    client = create_client(request.getfixturevalue(participant))

    assert client.get(f"/consultations/{consultation.id}{suffix}").status_code == 200


@pytest.mark.parametrize("suffix", READ_PATH_SUFFIXES)
@pytest.mark.parametrize("user_kind", UNAUTHORIZED_USERS)
def test_unauthorized_user_cannot_read_consultation(consultation, user_kind, suffix):
    client = create_client(UNAUTHORIZED_USERS[user_kind](consultation))

    assert client.get(f"/consultations/{consultation.id}{suffix}").status_code == 404


@pytest.mark.parametrize("user_kind", UNAUTHORIZED_USERS)
def test_unauthorized_user_cannot_send_message(consultation, user_kind):
    user = UNAUTHORIZED_USERS[user_kind](consultation)

    assert post_message(consultation, user).status_code == 404


@pytest.mark.parametrize("user_kind", UNAUTHORIZED_STAFF)
def test_unauthorized_staff_cannot_sync_log(consultation, user_kind):
    user = UNAUTHORIZED_STAFF[user_kind](consultation)

    assert post_sync(consultation.profile, user=user)["code"] == "profile_not_found"


@pytest.mark.parametrize("is_shared", [True, False])
def test_accepting_grants_log_access_only_if_shared(staff_user, is_shared):
    waiting = ConsultationFactory(profile__share_log_with_care_team=is_shared)

    post_action(waiting, staff_user, "accept")

    assert can_read_log(staff_user, waiting.profile) == is_shared


def test_closing_ends_log_access(consultation, owner, staff_user):
    post_action(consultation, owner, "close")

    assert not can_read_log(staff_user, consultation.profile)


def test_closing_keeps_log_access_of_another_consultation(consultation, owner, staff_user):
    AssignedConsultationFactory(profile=consultation.profile, staff_user=staff_user)

    post_action(consultation, owner, "close")

    assert can_read_log(staff_user, consultation.profile)


def test_revocation_returns_consultation_to_queue(consultation):
    revoke_assigned_staff(consultation)

    consultation.refresh_from_db()
    assert (consultation.status, consultation.staff_user) == (Consultation.Status.OPEN, None)


def test_verification_after_revocation_restores_no_log_access(consultation):
    staff_user = revoke_assigned_staff(consultation)

    staff_user.verified = True

    assert not can_read_log(staff_user, consultation.profile)


def test_deletion_request_of_owner_closes_consultation(consultation, owner):
    request_deletion(owner)

    consultation.refresh_from_db()
    assert consultation.status == Consultation.Status.CLOSED


def test_deletion_request_of_staff_requeues_consultation(consultation, staff_user):
    request_deletion(staff_user)

    consultation.refresh_from_db()
    assert consultation.status == Consultation.Status.OPEN


def test_deleting_owner_deletes_consultation(consultation, owner):
    post_message(consultation, owner)

    owner.delete()

    assert not Consultation.objects.exists()


def test_advice_survives_deletion_of_its_sender(consultation, owner, staff_user):
    post_message(consultation, staff_user, text="Check again at noon")

    staff_user.delete()

    page = create_client(owner).get(f"/consultations/{consultation.id}/messages").json()
    assert [(message["text"], message["sender"]) for message in page["messages"]] == [
        ("Check again at noon", None)
    ]
