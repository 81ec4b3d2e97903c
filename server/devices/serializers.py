from datetime import UTC, datetime

from django.core.validators import MinValueValidator
from rest_framework import serializers

from devices.models import Device

UNIX_EPOCH = datetime.fromtimestamp(0, UTC)


class DeviceSerializer(serializers.ModelSerializer):
    class Meta:
        model = Device
        fields = [
            "id",
            "profile_id",
            "kind",
            "model",
            "serial",
            "name",
            "last_sync_at",
            "reassigned_at",
        ]
        read_only_fields = fields


class DevicePairingSerializer(serializers.ModelSerializer):
    should_reassign = serializers.BooleanField(
        default=False, help_text="Confirms taking the device over from another profile."
    )

    class Meta:
        model = Device
        fields = ["kind", "model", "serial", "should_reassign"]
        extra_kwargs = {"serial": {"required": True}}


class DeviceChangeSerializer(serializers.ModelSerializer):
    class Meta:
        model = Device
        fields = ["name", "last_sync_at"]
        extra_kwargs = {
            "last_sync_at": {"allow_null": False, "validators": [MinValueValidator(UNIX_EPOCH)]}
        }
