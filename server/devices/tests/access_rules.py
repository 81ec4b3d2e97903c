from core.tests.helpers import AccessRule
from devices.tests.factories import DeviceFactory


def create_device_request():
    device = DeviceFactory()
    return {"profileId": device.profile_id, "deviceId": device.id}


DEVICE_RULE = AccessRule(other_user=404, create_request=create_device_request)

ACCESS_RULES = {
    "GET /profiles/{profileId}/devices": DEVICE_RULE,
    "PUT /profiles/{profileId}/devices/{deviceId}": DEVICE_RULE,
    "PATCH /profiles/{profileId}/devices/{deviceId}": DEVICE_RULE,
    "DELETE /profiles/{profileId}/devices/{deviceId}": DEVICE_RULE,
}
