import uuid
from datetime import datetime, timedelta
from random import Random
from typing import Any
from zoneinfo import ZoneInfo

from django.conf import settings
from django.utils import timezone

from accounts.models import User
from dev.demo.accounts import DemoAccounts
from dev.demo.glucose_simulation import Meal, generate_meals, generate_trace
from dev.demo.meal_items import build_meal_items
from logbook.services import EntryFields, upsert_entries
from profiles.models import PatientProfile

SENSOR_DAY_COUNT = 90
METER_DAY_COUNT = 10
METER_TAGS_BY_HOUR = {
    3: "night",
    7: "fasting",
    9: "afterMeal",
    12: "beforeMeal",
    18: "beforeMeal",
    21: "bedtime",
}


def create_demo_logs(accounts: DemoAccounts) -> None:
    create_sensor_log(accounts)
    create_meter_log(accounts)


def create_sensor_log(accounts: DemoAccounts) -> None:
    random = Random(1)
    start = get_period_start(SENSOR_DAY_COUNT)
    meals = generate_meals(start=start, day_count=SENSOR_DAY_COUNT, random=random)
    trace = list(generate_trace(start=start, end=timezone.now(), meals=meals, random=random))
    sensor_readings = [
        build_entry("glucose", time, glucose_mmol=value, reading_kind="sensor", source="device")
        for time, value in trace
    ]
    meter_readings = [entry for entry in build_meter_readings(trace) if random.random() < 0.3]
    exercise_entries = [
        build_entry(
            "exercise", start + timedelta(days=index, hours=16.5), exercise_min=45, note="Swimming"
        )
        for index in range(1, SENSOR_DAY_COUNT, 3)
    ]
    entries = [*sensor_readings, *meter_readings, *exercise_entries, *build_meal_entries(meals, 14)]
    basal_entries = build_basal_entries(start, SENSOR_DAY_COUNT, insulin_units=9)
    save_past_entries(accounts.sensor_profile, accounts.second_parent, basal_entries)
    save_past_entries(accounts.sensor_profile, accounts.guardian, entries)


def create_meter_log(accounts: DemoAccounts) -> None:
    random = Random(2)
    start = get_period_start(METER_DAY_COUNT)
    meals = generate_meals(start=start, day_count=METER_DAY_COUNT, random=random)
    trace = list(generate_trace(start=start, end=timezone.now(), meals=meals, random=random))
    entries = [
        *build_meter_readings(trace),
        *build_meal_entries(meals, 25),
        *build_basal_entries(start, METER_DAY_COUNT, insulin_units=4),
        build_entry("note", start + timedelta(hours=10), note="First day home from hospital."),
    ]
    save_past_entries(accounts.meter_profile, accounts.guardian, entries)


def get_period_start(day_count: int) -> datetime:
    """Returns the developer's local midnight that starts `day_count` days ending today."""
    now = datetime.now(ZoneInfo(settings.DEMO_TIME_ZONE))
    return now.replace(hour=0, minute=0, second=0, microsecond=0) - timedelta(days=day_count - 1)


def build_entry(entry_type: str, time: datetime, **fields: Any) -> EntryFields:
    return {
        "id": uuid.uuid4(),
        "type": entry_type,
        "time": time,
        "utc_offset_minutes": (time.utcoffset() or timedelta()) // timedelta(minutes=1),
        "updated_at": time,
        **fields,
    }


def build_meter_readings(trace: list[tuple[datetime, float]]) -> list[EntryFields]:
    return [
        build_entry(
            "glucose",
            time + timedelta(minutes=2),
            glucose_mmol=value,
            reading_kind="meter",
            meal_tag=METER_TAGS_BY_HOUR[time.hour],
        )
        for time, value in trace
        if time.minute == 0 and time.hour in METER_TAGS_BY_HOUR
    ]


def build_meal_entries(meals: list[Meal], carbs_per_unit_g: int) -> list[EntryFields]:
    entries = []
    for meal, meal_items in zip(meals, build_meal_items(meals), strict=True):
        carbs_g = sum(item["carbs_g"] for item in meal_items)
        entries.append(build_entry("carbs", meal.time, carbs_g=carbs_g, meal_items=meal_items))
        entries.append(
            build_entry(
                "insulin",
                meal.time - timedelta(minutes=12),
                insulin_units=round(carbs_g / carbs_per_unit_g * 2) / 2,
                insulin_kind="rapid",
                meal_tag="beforeMeal",
            )
        )
    return entries


def build_basal_entries(start: datetime, day_count: int, insulin_units: int) -> list[EntryFields]:
    return [
        build_entry(
            "insulin",
            start + timedelta(days=index, hours=20.5),
            insulin_units=insulin_units,
            insulin_kind="basal",
            meal_tag="bedtime",
        )
        for index in range(day_count)
    ]


def save_past_entries(profile: PatientProfile, author: User, entries: list[EntryFields]) -> None:
    now = timezone.now()
    past_entries = [entry for entry in entries if entry["time"] <= now]
    past_entries.sort(key=lambda entry: entry["time"])
    upsert_entries(profile_id=profile.id, author=author, entries=past_entries)
