from datetime import timedelta
from uuid import UUID, uuid5

from django.utils import timezone

from dev.demo.accounts import DemoAccounts
from devices.models import Device

# These match mobile/domain/import/importIds.js and the meter of mobile/dev/standIns/bluetooth.js.
DEVICE_NAMESPACE = UUID("6f0b7c1e-52d4-4a39-9c57-3e8a41d2b6f5")
METER_MODEL = "Demo Meter M1"
METER_SERIAL = "DM4820173"


def create_demo_devices(accounts: DemoAccounts) -> None:
    profile = accounts.meter_profile
    Device.objects.create(
        id=uuid5(DEVICE_NAMESPACE, f"{profile.id}:serial:{METER_SERIAL}".lower()),
        profile=profile,
        kind=Device.Kind.METER,
        model=METER_MODEL,
        serial=METER_SERIAL,
        name="Spare meter",
        last_sync_at=timezone.now() - timedelta(days=12),
    )
