"""Reads a few days of a log for a viewer who keeps no copy of it."""

from datetime import UTC, date, datetime, time, timedelta
from typing import Any

from django.db.models import (
    DateTimeField,
    ExpressionWrapper,
    F,
    FloatField,
    Func,
    QuerySet,
    TextField,
    Value,
)
from django.db.models.functions import Cast, TruncDate
from djangorestframework_camel_case.util import camelize
from rest_framework import serializers

from logbook.models import LogEntry
from logbook.serializers import EARLIEST_ENTRY_TIME, LogEntrySerializer
from profiles.models import PatientProfile

MAX_DAY_COUNT = 31
EARLIEST_DAY = EARLIEST_ENTRY_TIME.date() - timedelta(days=1)
LATEST_DAY = date.max - timedelta(days=2)
SYNC_ONLY_FIELDS = ["author_id", "device_id", "updated_at", "deleted"]
# Django's database connection is in UTC.
ISO_INSTANT_PATTERN = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'
FORMATTED_COLUMNS = {
    "id": Cast("id", TextField()),
    "time": Func("time", Value(ISO_INSTANT_PATTERN), function="to_char", output_field=TextField()),
    "glucose_mmol": Cast("glucose_mmol", FloatField()),
    "insulin_units": Cast("insulin_units", FloatField()),
    "carbs_g": Cast("carbs_g", FloatField()),
    "ketones_mmol": Cast("ketones_mmol", FloatField()),
}


class DayRangeSerializer(serializers.Serializer):
    first_day = serializers.DateField()
    last_day = serializers.DateField(help_text=f"Inclusive; at most {MAX_DAY_COUNT} days in all.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        day_count = (attrs["last_day"] - attrs["first_day"]).days + 1
        if not 1 <= day_count <= MAX_DAY_COUNT:
            raise serializers.ValidationError(
                {"last_day": f"The range must have 1-{MAX_DAY_COUNT} days, got {day_count}"},
                code="invalid_day_count",
            )
        if attrs["first_day"] < EARLIEST_DAY or attrs["last_day"] > LATEST_DAY:
            raise serializers.ValidationError(
                f"The range must be within {EARLIEST_DAY} to {LATEST_DAY}", code="out_of_range"
            )
        return attrs


class ReadOnlyEntrySerializer(LogEntrySerializer):
    class Meta(LogEntrySerializer.Meta):
        fields = [name for name in LogEntrySerializer.Meta.fields if name not in SYNC_ONLY_FIELDS]


def get_entries_by_local_day(
    *, profile: PatientProfile, first_day: date, last_day: date
) -> QuerySet[LogEntry]:
    """Returns the undeleted entries whose own local day is in the range, by day and then time."""
    clock_time = F("time") + F("utc_offset_minutes") * timedelta(minutes=1)
    # The bounds on `time` let the query use the index. A UTC offset is less than a day.
    earliest_time = datetime.combine(first_day - timedelta(days=1), time.min, UTC)
    latest_time = datetime.combine(last_day + timedelta(days=1), time.max, UTC)
    return (
        profile.entries.filter(time__range=(earliest_time, latest_time), deleted=False)
        .alias(local_day=TruncDate(ExpressionWrapper(clock_time, DateTimeField()), tzinfo=UTC))
        .filter(local_day__range=(first_day, last_day))
        .order_by("local_day", "time", "id")
    )


def serialize_entries(entries: QuerySet[LogEntry]) -> list[dict[str, Any]]:
    """Returns ReadOnlyEntrySerializer's format, with camelCase keys.

    A month has 9,000 sensor readings, so PostgreSQL formats the values and no model is built.
    """
    field_names = ReadOnlyEntrySerializer.Meta.fields
    columns = camelize({name: FORMATTED_COLUMNS.get(name, name) for name in field_names})
    rows = [
        {key: value for key, value in zip(columns, values, strict=True) if value not in (None, "")}
        for values in entries.values_list(*columns.values())
    ]
    return [camelize(row) if "mealItems" in row else row for row in rows]
