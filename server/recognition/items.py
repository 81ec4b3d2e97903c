"""Gives recognized items their names and carbohydrate from the food library."""

from dataclasses import dataclass
from typing import Any

from accounts.models import User
from foods.models import Food
from recognition.recognizer import RecognizedItem


@dataclass(frozen=True)
class FoodCandidate:
    food_id: str
    name: str
    carbs_per_100g: float


@dataclass(frozen=True)
class EstimatedItem(FoodCandidate):
    grams: int
    alternatives: list[FoodCandidate]

    @property
    def carbs_g(self) -> float:
        return round(self.grams * self.carbs_per_100g / 100, 1)

    def to_meal_item(self) -> dict[str, Any]:
        return {
            "food_id": self.food_id,
            "name": self.name,
            "grams": self.grams,
            "carbs_g": self.carbs_g,
        }


def build_estimated_items(
    recognized_items: list[RecognizedItem], *, language: str
) -> list[EstimatedItem]:
    """A food that an admin has retired is replaced by its most likely alternative."""
    food_ids = {food_id for item in recognized_items for food_id in list_food_ids(item)}
    foods_by_id = Food.objects.filter(retired=False).in_bulk(food_ids)
    items = []
    for item in recognized_items:
        candidates = [
            build_candidate(foods_by_id[food_id], language)
            for food_id in list_food_ids(item)
            if food_id in foods_by_id
        ]
        if candidates:
            grams = max(1, round(item.grams))
            items.append(
                EstimatedItem(**vars(candidates[0]), grams=grams, alternatives=candidates[1:])
            )
    return items


def list_food_ids(item: RecognizedItem) -> list[str]:
    return [item.food_id, *item.alternative_food_ids]


def build_candidate(food: Food, language: str) -> FoodCandidate:
    name = food.name_zh if language == User.Language.CHINESE and food.name_zh else food.name
    return FoodCandidate(food_id=food.id, name=name, carbs_per_100g=float(food.carbs_per_100g))
