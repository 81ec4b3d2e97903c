"""Generates plausible meals and a glucose trace. It is not a physiological model."""

import math
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from random import Random

SENSOR_INTERVAL = timedelta(minutes=5)
MEAL_PEAK_HOURS = 1.1
MEAL_EFFECT_HOURS = 6
# (hour of day, mean carbs in g, mean glucose rise in mmol/L)
DAILY_MEALS = [(7.4, 42, 4.6), (12.1, 55, 3.0), (15.7, 16, 1.0), (18.4, 60, 3.2)]


@dataclass(frozen=True)
class Meal:
    time: datetime
    carbs_g: int
    glucose_rise_mmol: float


def generate_meals(*, start: datetime, day_count: int, random: Random) -> list[Meal]:
    return [
        Meal(
            time=start + timedelta(days=day_index, minutes=round(random.gauss(hour * 60, 15))),
            carbs_g=round(carbs_g * random.uniform(0.75, 1.25)),
            glucose_rise_mmol=random.gauss(rise_mmol, rise_mmol * 0.6),
        )
        for day_index in range(day_count)
        for hour, carbs_g, rise_mmol in DAILY_MEALS
    ]


def generate_trace(
    *, start: datetime, end: datetime, meals: list[Meal], random: Random
) -> Iterator[tuple[datetime, float]]:
    """Yields (time, mmol/L): a drifting baseline plus the response to each recent meal."""
    drift = drift_rate = 0.0
    time = start
    while time <= end:
        drift_rate = 0.9 * drift_rate + random.gauss(0, 0.0042) - 0.0016 * drift
        drift += drift_rate
        baseline_mmol = (6.5 - 0.5 * math.cos((time.hour - 3) * math.pi / 12)) * math.exp(drift)
        first_index = max(0, (time - start).days - 1) * len(DAILY_MEALS)
        recent_meals = meals[first_index : first_index + 2 * len(DAILY_MEALS)]
        rise_mmol = sum(compute_meal_response(meal, time) for meal in recent_meals)
        yield time, round(min(22.2, max(2.6, baseline_mmol + rise_mmol)), 1)
        time += SENSOR_INTERVAL


def compute_meal_response(meal: Meal, time: datetime) -> float:
    elapsed_hours = (time - meal.time) / timedelta(hours=1)
    if not 0 < elapsed_hours < MEAL_EFFECT_HOURS:
        return 0
    phase = elapsed_hours / MEAL_PEAK_HOURS
    return meal.glucose_rise_mmol * (phase * math.exp(1 - phase)) ** 2
