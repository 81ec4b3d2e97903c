from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet, Value
from django.db.models.functions import Greatest
from django.utils import timezone

from accounts.locking import lock_user
from accounts.models import User
from core.errors import ConflictError
from devices.models import MAX_NAME_LENGTH, Device
from profiles.access import AccessLevel, get_accessible_profiles
from profiles.models import PatientProfile

MAX_PAIRED_DEVICE_COUNT = 50


def find_conflicting_devices(*, device: Device, user: User) -> QuerySet[Device]:
    """Returns the pairings that may have left another family member's readings on `device`."""
    is_in_family = Q(profile__owner_user=device.profile.owner_user_id) | Q(
        profile__in=get_accessible_profiles(user, AccessLevel.MEMBER)
    )
    devices = Device.objects.filter(
        is_in_family, model__iexact=device.model, serial__iexact=device.serial
    ).exclude(profile=device.profile)
    if device.pk is None:
        return devices
    return devices.filter(Q(is_paired=True) | Q(paired_at__gt=device.paired_at))


def unpair_conflicting_devices(*, devices: QuerySet[Device], user: User) -> None:
    writable_profiles = get_accessible_profiles(user, AccessLevel.WRITE)
    if devices.filter(is_paired=True).exclude(profile__in=writable_profiles).exists():
        message = "The device is paired to a profile that the user may not write"
        raise ConflictError("device_reassignment_denied", message)
    devices.update(is_paired=False)


@transaction.atomic
def pair_device(
    *,
    user: User,
    profile: PatientProfile,
    device_id: UUID,
    kind: str,
    model: str,
    serial: str,
    should_reassign: bool,
) -> Device:
    # Serialises pairings across all of the owner's profiles.
    lock_user(profile.owner_user)
    device = profile.devices.filter(id=device_id).first()
    if device and device.is_paired:
        return device
    if profile.devices.filter(is_paired=True).count() >= MAX_PAIRED_DEVICE_COUNT:
        message = f"A profile has at most {MAX_PAIRED_DEVICE_COUNT} paired devices"
        raise ConflictError("device_limit_reached", message)

    if device is None:
        name = model[:MAX_NAME_LENGTH]
        device = Device(
            id=device_id, profile=profile, kind=kind, model=model, serial=serial, name=name
        )
    conflicting_devices = find_conflicting_devices(device=device, user=user)
    if conflicting_devices.exists():
        if not should_reassign:
            message = "Another profile has used the device; should_reassign must be true"
            raise ConflictError("device_used_by_other_profile", message)
        unpair_conflicting_devices(devices=conflicting_devices, user=user)
        device.reassigned_at = timezone.now()
    device.is_paired = True
    device.paired_at = timezone.now()
    device.save()
    return device


def update_device(
    *, device: Device, name: str | None = None, last_sync_at: datetime | None = None
) -> Device:
    rows = Device.objects.filter(pk=device.pk)
    if name:
        rows.update(name=name)
    if last_sync_at:
        # A phone that was offline reports late, and its clock can be ahead.
        sync_time = Value(min(last_sync_at, timezone.now()))
        rows.update(last_sync_at=Greatest("last_sync_at", sync_time))
    return rows.get()


def unpair_device(*, device: Device) -> None:
    device.is_paired = False
    device.save(update_fields=["is_paired"])
