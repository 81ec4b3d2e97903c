"""Typical portions, and the conformal calibration of the likely range."""

import math
from statistics import fmean, median

import numpy as np

from recognition.food_classes import load_food_classes
from recognition.labelled_photos import LabelledPhoto
from recognition.meal_composition import ModelMetadata, sum_carbs_g
from recognition.metrics import PhotoResult
from training.dataset import RIG_SET_NAME, is_visible

# Slightly above the 80% that users are promised, because few participants calibrate it.
RANGE_COVERAGE = 0.82


def build_uncalibrated_metadata(photos: list[LabelledPhoto]) -> ModelMetadata:
    """Takes typical amounts from the catalog and from real meals; the rig's are mere samples."""
    amounts_by_food = {
        food_id: [fmean(food_class.portion_grams)]
        for food_id, food_class in load_food_classes().items()
    }
    for photo in photos:
        if photo.set_name == RIG_SET_NAME:
            continue
        for ingredient in photo.ingredients:
            if ingredient.food_id and ingredient.grams and is_visible(ingredient):
                amounts_by_food[ingredient.food_id].append(ingredient.grams)
    return ModelMetadata(
        food_ids=list(amounts_by_food),
        typical_grams=[round(median(amounts)) for amounts in amounts_by_food.values()],
        range_offsets=(0, 0),
    )


def calibrate_range_offsets(results: list[PhotoResult]) -> tuple[float, float]:
    """Returns split-conformal quantiles of the error in the square root of the total."""
    residuals = [
        math.sqrt(result.photo.carbs_g) - math.sqrt(sum_carbs_g(result.recognition.items))
        for result in results
        if result.photo.carbs_g is not None
    ]
    tail = (1 - RANGE_COVERAGE) / 2
    # Weibull's plotting position, rank / (n + 1), is the conformal finite-sample correction.
    low, high = np.quantile(residuals, [tail, 1 - tail], method="weibull")
    return round(float(low), 3), round(float(high), 3)
