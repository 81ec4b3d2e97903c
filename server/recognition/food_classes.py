"""The foods that the model can name, and the data set labels that belong to each."""

import csv
import json
import re
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Any

CLASSES_PATH = Path(__file__).with_name("food_classes.csv")
CATALOG_PATH = Path(__file__).parent.parent / "foods" / "seed" / "foods.json"
# USDA descriptions end in clauses that name other foods: "Rice, white, cooked, made with butter".
LABEL_SUFFIX_PATTERN = re.compile(
    r",? \(?(made with|ns as to|without|including|excluding|fat (not )?added)\b.*"
)


@dataclass(frozen=True)
class FoodClass:
    food_id: str
    # Catalog foods that a photo cannot tell from this one, such as diet cola from cola.
    variant_food_ids: list[str]
    label_pattern: str
    category: str
    carb_fraction: float
    portion_grams: list[float]


@cache
def load_food_classes() -> dict[str, FoodClass]:
    """Returns the classes by food id, in the order of the file."""
    catalog = {food["id"]: food for food in json.loads(CATALOG_PATH.read_bytes())}
    with CLASSES_PATH.open(encoding="utf-8", newline="") as file:
        return {
            row["food_id"]: build_food_class(row, catalog[row["food_id"]])
            for row in csv.DictReader(file)
        }


def build_food_class(row: dict[str, str], catalog_food: dict[str, Any]) -> FoodClass:
    return FoodClass(
        food_id=row["food_id"],
        variant_food_ids=row["variant_food_ids"].split(),
        label_pattern=row["label_pattern"],
        category=catalog_food["category"],
        carb_fraction=catalog_food["carbsPer100g"] / 100,
        portion_grams=[portion["grams"] for portion in catalog_food["portions"]],
    )


@cache
def find_food_class(label: str) -> FoodClass | None:
    """Returns the first class that matches `label`. Dishes are listed before their ingredients."""
    food_name = LABEL_SUFFIX_PATTERN.sub("", label.strip().lower())
    for food_class in load_food_classes().values():
        if re.search(food_class.label_pattern, food_name):
            return food_class
    return None
