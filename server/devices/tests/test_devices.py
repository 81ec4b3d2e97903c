from datetime import UTC, datetime
from uuid import uuid4

import pytest
from django.utils import timezone

from core.tests.helpers import create_client, run_concurrently
from devices.services import MAX_PAIRED_DEVICE_COUNT
from devices.tests.factories import DeviceFactory
from profiles.tests.factories import GrantFactory, ProfileFactory


def request_pairing(profile, *, user=None, device_id=None, **overrides):
    body = {"kind": "meter", "model": "Acme One", "serial": "A100", **overrides}
    path = f"/profiles/{profile.id}/devices/{device_id or uuid4()}"
    return create_client(user or profile.owner_user).put(path, body, format="json")


def request_change(device, body, user=None):
    path = f"/profiles/{device.profile_id}/devices/{device.id}"
    return create_client(user or device.profile.owner_user).patch(path, body, format="json")


def list_device_names(profile, user=None):
    response = create_client(user or profile.owner_user).get(f"/profiles/{profile.id}/devices")
    return [device["name"] for device in response.json()]


def create_sibling(device):
    return ProfileFactory(owner_user=device.profile.owner_user)


def test_new_device_is_named_after_its_model():
    profile = ProfileFactory()

    request_pairing(profile)

    assert list_device_names(profile) == ["Acme One"]


@pytest.mark.parametrize("is_paired", [True, False])
def test_pairing_again_keeps_one_device_and_its_name(is_paired):
    device = DeviceFactory(is_paired=is_paired)

    request_pairing(device.profile, device_id=device.id)

    assert list_device_names(device.profile) == ["School meter"]


def test_viewer_lists_devices():
    device = DeviceFactory()
    grant = GrantFactory(profile=device.profile, role="viewer")

    assert list_device_names(device.profile, grant.user) == ["School meter"]


@pytest.mark.parametrize(("role", "expected_name"), [("editor", "Bag"), ("viewer", "School meter")])
def test_renaming_needs_write_access(role, expected_name):
    device = DeviceFactory()
    grant = GrantFactory(profile=device.profile, role=role)

    request_change(device, {"name": "Bag"}, grant.user)

    assert list_device_names(device.profile) == [expected_name]


def test_unpaired_device_is_not_listed():
    device = DeviceFactory()
    profile = device.profile

    create_client(profile.owner_user).delete(f"/profiles/{profile.id}/devices/{device.id}")

    assert list_device_names(profile) == []


def test_last_sync_time_never_decreases():
    device = DeviceFactory(last_sync_at=datetime(2026, 3, 2, tzinfo=UTC))

    request_change(device, {"lastSyncAt": "2026-03-01T00:00:00Z"})

    device.refresh_from_db()
    assert device.last_sync_at == datetime(2026, 3, 2, tzinfo=UTC)


def test_future_sync_time_is_clamped():
    device = DeviceFactory()

    request_change(device, {"lastSyncAt": "2999-01-01T00:00:00Z"})

    device.refresh_from_db()
    assert device.last_sync_at <= timezone.now()


@pytest.mark.parametrize(
    "body",
    [{"name": " "}, {"name": "x" * 41}, {"name": "\0"}, {"lastSyncAt": "0001-01-01T00:00:00Z"}, []],
)
def test_invalid_change_is_refused(body):
    assert request_change(DeviceFactory(), body).status_code == 400


def test_device_count_is_limited():
    profile = ProfileFactory()
    DeviceFactory.create_batch(MAX_PAIRED_DEVICE_COUNT, profile=profile)

    assert request_pairing(profile).json()["code"] == "device_limit_reached"


@pytest.mark.parametrize("is_paired", [True, False])
def test_meter_of_a_sibling_needs_confirmation(is_paired):
    sibling = create_sibling(DeviceFactory(is_paired=is_paired))

    assert request_pairing(sibling).json()["code"] == "device_used_by_other_profile"


def test_meter_of_a_profile_shared_with_the_user_needs_confirmation():
    profile = ProfileFactory()
    GrantFactory(profile=DeviceFactory().profile, user=profile.owner_user)

    assert request_pairing(profile).json()["code"] == "device_used_by_other_profile"


def test_pairing_does_not_reveal_the_serial_of_an_unrelated_account():
    DeviceFactory()

    assert request_pairing(ProfileFactory()).json()["reassignedAt"] is None


def test_reassignment_unpairs_the_sibling():
    device = DeviceFactory()

    request_pairing(create_sibling(device), shouldReassign=True)

    assert list_device_names(device.profile) == []


def test_reassignment_time_survives_pairing_again():
    sibling = create_sibling(DeviceFactory())
    device = request_pairing(sibling, shouldReassign=True).json()
    sibling.devices.update(is_paired=False)

    response = request_pairing(sibling, device_id=device["id"])

    assert device["reassignedAt"] is not None
    assert response.json()["reassignedAt"] == device["reassignedAt"]


def test_returning_a_reassigned_meter_needs_confirmation():
    device = DeviceFactory()
    request_pairing(create_sibling(device), shouldReassign=True)

    response = request_pairing(device.profile, device_id=device.id)

    assert response.json()["code"] == "device_used_by_other_profile"


def test_reassignment_needs_write_access_to_both_profiles():
    grant = GrantFactory(profile=create_sibling(DeviceFactory()))

    response = request_pairing(grant.profile, user=grant.user, shouldReassign=True)

    assert response.json()["code"] == "device_reassignment_denied"


@pytest.mark.django_db(transaction=True)
def test_concurrent_pairings_give_a_meter_to_one_sibling():
    first = ProfileFactory()
    second = ProfileFactory(owner_user=first.owner_user)

    responses = run_concurrently([lambda: request_pairing(first), lambda: request_pairing(second)])

    assert sorted(response.status_code for response in responses) == [200, 409]
