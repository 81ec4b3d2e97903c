import pytest
from django.utils import timezone

from accounts.tests.factories import UserFactory
from core.tests.helpers import create_client
from logbook.tests.helpers import build_entry_body, post_sync
from profiles.tests.factories import GrantFactory, InvitationFactory


@pytest.fixture
def grant():
    return GrantFactory(role="editor", user__display_name="Dad", user__phone="+8613800138000")


@pytest.fixture
def owner_client(grant):
    return create_client(grant.profile.owner_user)


def build_caregiver_path(grant):
    return f"/profiles/{grant.profile_id}/caregivers/{grant.user_id}"


def get_sharing(client, profile):
    return client.get(f"/profiles/{profile.id}/sharing").json()


def test_owner_sees_caregiver_phone_numbers(grant, owner_client):
    assert get_sharing(owner_client, grant.profile)["caregivers"][0]["phone"] == "+8613800138000"


def test_caregiver_sees_no_phone_number(grant):
    client = create_client(GrantFactory(profile=grant.profile).user)

    caregivers = get_sharing(client, grant.profile)["caregivers"]

    assert [caregiver["phone"] for caregiver in caregivers] == [None, None]


def test_caregiver_sees_no_invitation(grant):
    InvitationFactory(profile=grant.profile)

    assert get_sharing(create_client(grant.user), grant.profile)["invitations"] == []


def test_only_open_invitations_are_listed(grant, owner_client):
    open_invitation = InvitationFactory(profile=grant.profile)
    InvitationFactory(profile=grant.profile, expires_at=timezone.now())
    InvitationFactory(profile=grant.profile, redeemed_by=UserFactory())

    invitations = get_sharing(owner_client, grant.profile)["invitations"]

    assert [invitation["id"] for invitation in invitations] == [str(open_invitation.id)]


def test_only_current_caregivers_are_listed(grant, owner_client):
    GrantFactory(profile=grant.profile, revoked_at=timezone.now())
    GrantFactory(profile=grant.profile, role="careTeam")

    caregivers = get_sharing(owner_client, grant.profile)["caregivers"]

    assert [caregiver["displayName"] for caregiver in caregivers] == ["Dad"]


def test_editor_changed_to_viewer_cannot_write(grant, owner_client):
    owner_client.put(build_caregiver_path(grant), {"role": "viewer"})

    response = post_sync(grant.profile, [build_entry_body()], user=grant.user)

    assert response["results"][0]["code"] == "read_only_access"


def test_viewer_cannot_change_their_own_role():
    grant = GrantFactory(role="viewer")

    response = create_client(grant.user).put(build_caregiver_path(grant), {"role": "editor"})

    assert response.status_code == 404


def test_role_of_a_revoked_caregiver_cannot_be_changed(grant, owner_client):
    owner_client.delete(build_caregiver_path(grant))

    assert owner_client.put(build_caregiver_path(grant), {"role": "viewer"}).status_code == 404


def test_revoked_caregiver_cannot_sync(grant, owner_client):
    owner_client.delete(build_caregiver_path(grant))

    assert post_sync(grant.profile, user=grant.user)["code"] == "profile_not_found"


def test_revoked_caregiver_remains_an_author(grant, owner_client):
    owner_client.delete(build_caregiver_path(grant))

    authors = owner_client.get(f"/profiles/{grant.profile_id}").json()["authors"]

    assert {"id": str(grant.user_id), "displayName": "Dad"} in authors


def test_caregiver_can_leave(grant):
    client = create_client(grant.user)

    client.delete(build_caregiver_path(grant))

    assert client.get("/profiles").json() == []


def test_editor_cannot_revoke_another_caregiver(grant):
    client = create_client(GrantFactory(profile=grant.profile).user)

    assert client.delete(build_caregiver_path(grant)).status_code == 404
