"""Turns the network's outputs into foods, amounts and a likely range."""

import math
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np

from recognition.food_classes import FoodClass, load_food_classes
from recognition.recognizer import Recognition, RecognizedItem

MIN_FOOD_SCORE = 0.45
MIN_PRESENCE_SCORE = 0.3
MIN_CARB_SHARE = 0.15
MIN_FALLBACK_CARB_SHARE = 0.1
MAX_CONFIDENT_ITEM_COUNT = 4
MAX_ITEM_COUNT = 6
ALTERNATIVE_COUNT = 6
MAIN_FOOD_COUNT = 5
SAME_CATEGORY_WEIGHT = 3
# Bounds on an item's grams, as multiples of its typical amount.
MIN_PORTION_SCALE = 0.2
MAX_PORTION_SCALE = 2.5
# The total says nothing about the amount of a food with less than this in a typical portion.
MIN_SCALABLE_CARBS_G = 1
MIN_SIGNIFICANT_CARBS_G = 5


class Prediction(NamedTuple):
    """The network's outputs for one photo. Per-class arrays follow `ModelMetadata.food_ids`."""

    embedding: np.ndarray
    # Near 1 for food and near 0 for anything else.
    food_score: float
    # Near 1 for each class that is in the meal.
    presence_scores: np.ndarray
    # Each class's expected fraction of the meal's carbohydrate.
    carb_shares: np.ndarray
    total_carbs_g: float


@dataclass(frozen=True)
class ModelMetadata:
    food_ids: list[str]
    typical_grams: list[float]
    # Added to the square root of the total to give the square roots of the range's bounds.
    range_offsets: tuple[float, float]


@dataclass(frozen=True)
class Candidate:
    food: FoodClass
    typical_grams: float
    presence_score: float
    carb_share: float

    @property
    def typical_carbs_g(self) -> float:
        return self.typical_grams * self.food.carb_fraction


def compose_meal(prediction: Prediction, metadata: ModelMetadata) -> Recognition:
    embedding = prediction.embedding.tolist()
    if prediction.food_score < MIN_FOOD_SCORE:
        return Recognition(items=[], carbs_range_g=None, main_food_ids=[], embedding=embedding)
    candidates = rank_candidates(prediction, metadata)
    selected = select_candidates(candidates, prediction.total_carbs_g)
    unselected = [candidate for candidate in candidates if candidate not in selected]
    scale = compute_portion_scale(selected, prediction.total_carbs_g)
    items = [build_item(candidate, scale, unselected) for candidate in selected]
    return Recognition(
        items=sorted(items, key=compute_item_carbs_g, reverse=True),
        carbs_range_g=compute_range(sum_carbs_g(items), metadata.range_offsets),
        main_food_ids=[candidate.food.food_id for candidate in candidates[:MAIN_FOOD_COUNT]],
        embedding=embedding,
    )


def rank_candidates(prediction: Prediction, metadata: ModelMetadata) -> list[Candidate]:
    candidates = [
        Candidate(
            food=load_food_classes()[food_id],
            typical_grams=metadata.typical_grams[index],
            presence_score=float(prediction.presence_scores[index]),
            carb_share=float(prediction.carb_shares[index]),
        )
        for index, food_id in enumerate(metadata.food_ids)
    ]
    return sorted(candidates, key=lambda candidate: candidate.carb_share, reverse=True)


def select_candidates(candidates: list[Candidate], total_carbs_g: float) -> list[Candidate]:
    """Returns the confident candidates, and further ones if those cannot supply the total."""
    confident = [
        candidate
        for candidate in candidates
        if candidate.presence_score >= MIN_PRESENCE_SCORE or candidate.carb_share >= MIN_CARB_SHARE
    ]
    selected = confident[:MAX_CONFIDENT_ITEM_COUNT] or candidates[:1]
    fallbacks = [
        candidate
        for candidate in candidates
        if candidate not in selected
        and candidate.carb_share >= MIN_FALLBACK_CARB_SHARE
        and candidate.typical_carbs_g >= MIN_SIGNIFICANT_CARBS_G
    ]
    for candidate in fallbacks:
        missing_carbs_g = total_carbs_g - MAX_PORTION_SCALE * sum_typical_carbs_g(selected)
        if missing_carbs_g < MIN_SIGNIFICANT_CARBS_G or len(selected) == MAX_ITEM_COUNT:
            break
        selected.append(candidate)
    return selected


def sum_typical_carbs_g(candidates: list[Candidate]) -> float:
    return sum(candidate.typical_carbs_g for candidate in candidates)


def compute_portion_scale(selected: list[Candidate], total_carbs_g: float) -> float:
    scale = total_carbs_g / max(sum_typical_carbs_g(selected), MIN_SCALABLE_CARBS_G)
    return float(np.clip(scale, MIN_PORTION_SCALE, MAX_PORTION_SCALE))


def build_item(candidate: Candidate, scale: float, unselected: list[Candidate]) -> RecognizedItem:
    is_scalable = candidate.typical_carbs_g >= MIN_SCALABLE_CARBS_G
    return RecognizedItem(
        food_id=candidate.food.food_id,
        grams=round(candidate.typical_grams * (scale if is_scalable else 1)),
        alternative_food_ids=list_alternatives(candidate.food, unselected),
    )


def list_alternatives(food: FoodClass, unselected: list[Candidate]) -> list[str]:
    """Returns the food's variants, then the photo's likeliest other foods."""

    def compute_score(candidate: Candidate) -> float:
        weight = SAME_CATEGORY_WEIGHT if candidate.food.category == food.category else 1
        return weight * (candidate.presence_score + candidate.carb_share)

    ranked = sorted(unselected, key=compute_score, reverse=True)
    food_ids = food.variant_food_ids + [candidate.food.food_id for candidate in ranked]
    return food_ids[:ALTERNATIVE_COUNT]


def compute_item_carbs_g(item: RecognizedItem) -> float:
    return item.grams * load_food_classes()[item.food_id].carb_fraction


def sum_carbs_g(items: list[RecognizedItem]) -> float:
    return sum(compute_item_carbs_g(item) for item in items)


def compute_range(total_carbs_g: float, offsets: tuple[float, float]) -> tuple[float, float]:
    low, high = (max(0, math.sqrt(total_carbs_g) + offset) ** 2 for offset in offsets)
    return math.floor(low), math.ceil(high)
