import pytest
from django.utils import timezone

from accounts.tests.factories import StaffFactory
from core.tests.helpers import create_client
from profiles.tests.factories import GrantFactory, ProfileFactory


def list_care_team_names(user, profile):
    sharing = create_client(user).get(f"/profiles/{profile.id}/sharing").json()
    return [member["displayName"] for member in sharing["careTeam"]]


def test_staff_member_with_two_grants_is_listed_once():
    profile = ProfileFactory()
    doctor = StaffFactory(display_name="Dr Kim")
    GrantFactory.create_batch(2, profile=profile, user=doctor, role="careTeam")

    assert list_care_team_names(profile.owner_user, profile) == ["Dr Kim"]


def test_past_and_unverified_staff_are_not_listed():
    profile = ProfileFactory()
    GrantFactory(profile=profile, user=StaffFactory(), role="careTeam", revoked_at=timezone.now())
    GrantFactory(profile=profile, user=StaffFactory(verified=False), role="careTeam")

    assert list_care_team_names(profile.owner_user, profile) == []


@pytest.mark.parametrize(("is_shared", "expected_names"), [(True, ["Dr Kim"]), (False, [])])
def test_caregiver_sees_the_care_team_only_of_a_shared_log(is_shared, expected_names):
    grant = GrantFactory(profile__share_log_with_care_team=is_shared)
    GrantFactory(profile=grant.profile, user=StaffFactory(display_name="Dr Kim"), role="careTeam")

    assert list_care_team_names(grant.user, grant.profile) == expected_names


def test_account_caregivers_are_those_of_owned_profiles():
    owner_user = GrantFactory(user__display_name="Dad").profile.owner_user
    GrantFactory(profile=GrantFactory().profile, user=owner_user)

    caregivers = create_client(owner_user).get("/me/caregivers").json()

    assert [caregiver["displayName"] for caregiver in caregivers] == ["Dad"]
