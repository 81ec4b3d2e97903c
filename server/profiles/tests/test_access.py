import pytest
from django.utils import timezone

from accounts.tests.factories import AdminFactory, StaffFactory
from profiles.access import AccessLevel, get_accessible_profiles
from profiles.tests.factories import GrantFactory, ProfileFactory


def get_level_names(user, profile):
    return {level.name for level in AccessLevel if profile in get_accessible_profiles(user, level)}


def test_owner_has_every_level():
    profile = ProfileFactory()

    assert get_level_names(profile.owner_user, profile) == {"OWNER", "WRITE", "MEMBER", "READ"}


@pytest.mark.parametrize(
    ("role", "expected_levels"),
    [("editor", {"WRITE", "MEMBER", "READ"}), ("viewer", {"MEMBER", "READ"})],
)
def test_caregiver_levels_follow_the_role(role, expected_levels):
    grant = GrantFactory(role=role)

    assert get_level_names(grant.user, grant.profile) == expected_levels


def test_revoked_caregiver_has_no_access():
    grant = GrantFactory(revoked_at=timezone.now())

    assert get_level_names(grant.user, grant.profile) == set()


@pytest.mark.parametrize(
    ("is_verified", "is_shared", "expected_levels"),
    [(True, True, {"READ"}), (True, False, set()), (False, True, set())],
)
def test_care_team_reads_only_if_verified_and_shared(is_verified, is_shared, expected_levels):
    grant = GrantFactory(
        role="careTeam",
        user=StaffFactory(verified=is_verified),
        profile__share_log_with_care_team=is_shared,
    )

    assert get_level_names(grant.user, grant.profile) == expected_levels


@pytest.mark.parametrize("user_factory", [AdminFactory, StaffFactory])
def test_role_without_a_grant_gives_no_access(user_factory):
    profile = ProfileFactory(share_log_with_care_team=True)

    assert get_level_names(user_factory(), profile) == set()
