from datetime import UTC, datetime, timedelta
from typing import Any

from django.db.models import TextChoices
from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.fields import MeasurementField
from logbook.models import LogEntry

MAX_BATCH_SIZE = 1000
MAX_MEAL_ITEM_COUNT = 50
MAX_FUTURE_OFFSET = timedelta(minutes=5)
EARLIEST_ENTRY_TIME = datetime(1970, 1, 2, tzinfo=UTC)

REQUIRED_FIELDS_BY_TYPE = {
    LogEntry.Type.GLUCOSE: ["glucose_mmol", "reading_kind"],
    LogEntry.Type.INSULIN: ["insulin_units", "insulin_kind"],
    LogEntry.Type.CARBS: ["carbs_g"],
    LogEntry.Type.EXERCISE: ["exercise_min"],
    LogEntry.Type.NOTE: ["note"],
    LogEntry.Type.KETONES: ["ketones_mmol"],
}


class InstantField(serializers.DateTimeField):
    """Renders as JavaScript's toISOString does, so that the app can compare instants as text."""

    def to_representation(self, value: datetime) -> str:
        return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


class MealItemSerializer(serializers.Serializer):
    """A food as it was when the meal was logged."""

    food_id = serializers.CharField(max_length=80, required=False)
    name = serializers.CharField(max_length=200)
    grams = serializers.FloatField(min_value=0, max_value=5000, required=False)
    carbs_g = serializers.FloatField(min_value=0, max_value=500)


class LogEntrySerializer(serializers.ModelSerializer):
    """A field without a value is omitted."""

    id = serializers.UUIDField()
    author_id = serializers.UUIDField(read_only=True)
    time = InstantField()
    utc_offset_minutes = serializers.IntegerField(min_value=-12 * 60, max_value=14 * 60)
    # The upper limit is 600 mg/dL.
    glucose_mmol = MeasurementField("1.1", "33.3333", decimal_places=4, required=False)
    insulin_units = MeasurementField("0", "100", decimal_places=3, required=False)
    carbs_g = MeasurementField("0", "500", decimal_places=2, required=False)
    meal_items = serializers.ListField(
        child=MealItemSerializer(), max_length=MAX_MEAL_ITEM_COUNT, required=False
    )
    exercise_min = serializers.IntegerField(min_value=1, max_value=1440, required=False)
    ketones_mmol = MeasurementField("0", "10", decimal_places=2, required=False)
    note = serializers.CharField(max_length=2000, allow_blank=True, required=False)
    updated_at = InstantField()

    class Meta:
        model = LogEntry
        fields = [
            "id",
            "author_id",
            "type",
            "time",
            "utc_offset_minutes",
            "glucose_mmol",
            "reading_kind",
            "device_limit_exceeded",
            "insulin_units",
            "insulin_kind",
            "carbs_g",
            "meal_items",
            "exercise_min",
            "ketones_mmol",
            "meal_tag",
            "note",
            "source",
            "device_id",
            "updated_at",
            "deleted",
        ]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["time"] < EARLIEST_ENTRY_TIME:
            raise serializers.ValidationError({"time": f"time is before {EARLIEST_ENTRY_TIME}"})
        if attrs.get("deleted"):
            return attrs
        if attrs["time"] > timezone.now() + MAX_FUTURE_OFFSET:
            raise serializers.ValidationError(
                {"time": f"time is over {MAX_FUTURE_OFFSET} in the future"}, code="future_time"
            )
        for name in REQUIRED_FIELDS_BY_TYPE[attrs["type"]]:
            if attrs.get(name, "") == "":
                raise serializers.ValidationError(
                    {name: f"{name} is required for type {attrs['type']}"}, code="required"
                )
        return attrs

    def to_representation(self, instance: LogEntry) -> dict[str, Any]:
        return {
            name: field.to_representation(value)
            for name, field in self.fields.items()
            if (value := getattr(instance, name)) is not None and value != ""
        }


@extend_schema_field(LogEntrySerializer)
class UnvalidatedEntryField(serializers.DictField):
    """Left for logbook.sync to validate, so that an invalid entry does not fail its batch."""

    def run_child_validation(self, data: Any) -> Any:
        return data


class SyncSerializer(serializers.Serializer):
    profile_id = serializers.UUIDField()
    cursor = serializers.IntegerField(min_value=0, max_value=2**53)
    entries = serializers.ListField(child=UnvalidatedEntryField(), max_length=MAX_BATCH_SIZE)


class SyncOutcome(TextChoices):
    ACCEPTED = "accepted"
    SUPERSEDED = "superseded"
    REJECTED = "rejected"


class EntryResultSerializer(serializers.Serializer):
    id = serializers.UUIDField(allow_null=True, help_text="Null if the entry's id is invalid.")
    status = serializers.ChoiceField(SyncOutcome.choices)
    entry = LogEntrySerializer(required=False, help_text="The server's version, if superseded.")
    code = serializers.CharField(required=False, help_text="The reason, if rejected.")


class SyncResponseSerializer(serializers.Serializer):
    results = EntryResultSerializer(many=True, help_text="One per request entry, in order.")
    changes = LogEntrySerializer(many=True)
    cursor = serializers.IntegerField()
    has_more = serializers.BooleanField()
    server_time = InstantField()
