from dataclasses import dataclass
from typing import Protocol

from PIL import Image


@dataclass(frozen=True)
class RecognizedItem:
    food_id: str
    grams: float
    # Other catalog foods that this item could be, most likely first.
    alternative_food_ids: list[str]


@dataclass(frozen=True)
class Recognition:
    # Largest carbohydrate amount first. Empty if the photo shows no food.
    items: list[RecognizedItem]
    # The likely (low, high) total carbohydrate. None if `items` is empty.
    carbs_range_g: tuple[float, float] | None
    # Candidates for the meal's main carbohydrate food, most likely first.
    main_food_ids: list[str]
    # A unit vector; the dot product of two is their photos' similarity.
    embedding: list[float]


class CarbRecognizer(Protocol):
    # Embeddings of different versions cannot be compared.
    model_version: str
    # Two photos with at least this similarity probably show the same meal.
    repeat_meal_similarity: float

    def recognize_meal(self, image: Image.Image) -> Recognition: ...
