"""Accuracy figures, shared by training and by the evaluate_recognizer command."""

from dataclasses import dataclass
from statistics import fmean

from recognition.labelled_photos import LabelledPhoto
from recognition.meal_composition import sum_carbs_g
from recognition.recognizer import Recognition


@dataclass(frozen=True)
class PhotoResult:
    photo: LabelledPhoto
    recognition: Recognition


def compute_carb_errors_g(results: list[PhotoResult]) -> list[float]:
    """Returns estimate minus label for each photo with known carbohydrate. No items count as 0."""
    return [
        sum_carbs_g(result.recognition.items) - result.photo.carbs_g
        for result in results
        if result.photo.carbs_g is not None
    ]


def compute_carbs_mae_g(results: list[PhotoResult]) -> float | None:
    return compute_mean([abs(error) for error in compute_carb_errors_g(results)])


def compute_main_food_percent(results: list[PhotoResult], candidate_count: int) -> float | None:
    """A rejected photo, and a main food that has no class, count as misses."""
    return compute_percent(
        [
            result.photo.find_main_food() in result.recognition.main_food_ids[:candidate_count]
            for result in results
            if result.photo.ingredients
        ]
    )


def compute_range_coverage_percent(results: list[PhotoResult]) -> float | None:
    return compute_percent(
        [
            is_in_range(result.photo.carbs_g, result.recognition.carbs_range_g)
            for result in results
            if result.photo.carbs_g is not None
        ]
    )


def is_in_range(carbs_g: float, carbs_range_g: tuple[float, float] | None) -> bool:
    return carbs_range_g is not None and carbs_range_g[0] <= carbs_g <= carbs_range_g[1]


def compute_mean(values: list[float]) -> float | None:
    return round(fmean(values), 2) if values else None


def compute_percent(outcomes: list[bool]) -> float | None:
    return round(100 * fmean(outcomes), 1) if outcomes else None
