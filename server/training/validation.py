"""Measures the model on held-out photos."""

from dataclasses import replace
from itertools import compress
from statistics import fmean

import numpy as np

from recognition import metrics
from recognition.labelled_photos import LabelledPhoto
from recognition.meal_composition import ModelMetadata, Prediction, compose_meal
from recognition.metrics import PhotoResult, compute_mean, compute_percent
from recognition.onnx_recognizer import OnnxCarbRecognizer
from training.calibration import calibrate_range_offsets
from training.dataset import PHONE_SET_NAME

LARGE_MEAL_CARBS_G = 60
LARGE_ERROR_G = 20

Figures = dict[str, float | None]


def recognize_validation_photos(
    photos: list[LabelledPhoto], predictions: list[Prediction], metadata: ModelMetadata
) -> list[PhotoResult]:
    """Calibrates each photo's range on the other participants, so its coverage is held out too."""
    phone_results = [
        PhotoResult(photo, compose_meal(prediction, metadata))
        for photo, prediction in zip(photos, predictions, strict=True)
        if photo.set_name == PHONE_SET_NAME
    ]
    results = []
    for photo, prediction in zip(photos, predictions, strict=True):
        others = [result for result in phone_results if result.photo.group != photo.group]
        calibrated = replace(metadata, range_offsets=calibrate_range_offsets(others))
        results.append(PhotoResult(photo, compose_meal(prediction, calibrated)))
    return results


def select_set(results: list[PhotoResult], set_name: str) -> list[PhotoResult]:
    return [result for result in results if result.photo.set_name == set_name]


def build_report(
    results: list[PhotoResult], training_photos: list[LabelledPhoto]
) -> dict[str, Figures]:
    report = {}
    for set_name in sorted({result.photo.set_name for result in results}):
        set_results = select_set(results, set_name)
        report[set_name] = measure_naming(set_results)
        training_carbs_g = [
            photo.carbs_g
            for photo in training_photos
            if photo.set_name == set_name
            and photo.carbs_g is not None
            and not photo.is_package_front
        ]
        if training_carbs_g:
            report[set_name] |= measure_amounts(set_results, fmean(training_carbs_g))
    report[PHONE_SET_NAME] |= measure_repeat_meals(select_set(results, PHONE_SET_NAME))
    return report


def measure_naming(results: list[PhotoResult]) -> Figures:
    item_outcomes = [
        item.food_id in result.photo.sum_carbs_by_food()
        for result in results
        for item in result.recognition.items
    ]
    return {
        "photoCount": len(results),
        "groupCount": len({result.photo.group for result in results}),
        "noItemsPercent": compute_percent([not result.recognition.items for result in results]),
        "mainFoodTop1Percent": metrics.compute_main_food_percent(results, candidate_count=1),
        "mainFoodTop5Percent": metrics.compute_main_food_percent(results, candidate_count=5),
        "itemPrecisionPercent": compute_percent(item_outcomes),
        "meanItemCount": compute_mean([len(result.recognition.items) for result in results]),
    }


def measure_amounts(results: list[PhotoResult], training_mean_g: float) -> Figures:
    labels_g = [result.photo.carbs_g for result in results if result.photo.carbs_g is not None]
    ranges = filter(None, [result.recognition.carbs_range_g for result in results])
    errors_g = metrics.compute_carb_errors_g(results)
    large_meals = [
        result for result in results if (result.photo.carbs_g or 0) >= LARGE_MEAL_CARBS_G
    ]
    return {
        "carbsMaeG": metrics.compute_carbs_mae_g(results),
        "baselineMaeG": compute_mean([abs(carbs_g - training_mean_g) for carbs_g in labels_g]),
        "rangeCoveragePercent": metrics.compute_range_coverage_percent(results),
        "meanRangeWidthG": compute_mean([high - low for low, high in ranges]),
        "largeOverestimatePercent": compute_percent([error > LARGE_ERROR_G for error in errors_g]),
        "largeUnderestimatePercent": compute_percent(
            [error < -LARGE_ERROR_G for error in errors_g]
        ),
        "largeMealBiasG": compute_mean(metrics.compute_carb_errors_g(large_meals)),
    }


def measure_repeat_meals(results: list[PhotoResult]) -> Figures:
    """Compares the model with reusing the label of the participant's most similar other photo."""
    embeddings = np.array([result.recognition.embedding for result in results])
    groups = np.array([result.photo.group for result in results])
    labels_g = np.array([result.photo.carbs_g for result in results])
    similarities = np.where(groups[:, np.newaxis] == groups, embeddings @ embeddings.T, 0)
    np.fill_diagonal(similarities, 0)
    is_matched = similarities.max(axis=1) >= OnnxCarbRecognizer.repeat_meal_similarity
    reuse_errors_g = np.abs(labels_g[similarities.argmax(axis=1)] - labels_g)
    return {
        "repeatMealPercent": compute_percent(is_matched.tolist()),
        "repeatMealReuseMaeG": compute_mean(reuse_errors_g[is_matched].tolist()),
        "repeatMealModelMaeG": metrics.compute_carbs_mae_g(list(compress(results, is_matched))),
    }
