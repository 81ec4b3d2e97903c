"""Reads a photo set: a directory with labels.csv and, optionally, ingredients.csv."""

import csv
from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path

from recognition.food_classes import find_food_class, load_food_classes

NO_FOOD_LABEL = "no_food"
# Ingredients without a weight count as equal amounts.
DEFAULT_INGREDIENT_GRAMS = 100


@dataclass(frozen=True)
class Ingredient:
    label: str
    grams: float | None = None
    carbs_g: float | None = None

    @property
    def food_id(self) -> str | None:
        food_class = find_food_class(self.label)
        return food_class.food_id if food_class else None

    def estimate_carbs_g(self) -> float:
        if self.carbs_g is not None:
            return self.carbs_g
        if self.food_id is None:
            return 0
        grams = self.grams or DEFAULT_INGREDIENT_GRAMS
        return grams * load_food_classes()[self.food_id].carb_fraction


@dataclass(frozen=True)
class LabelledPhoto:
    path: Path
    set_name: str
    # Photos of one participant or capture date are correlated, so they share a group.
    group: str
    ingredients: list[Ingredient]
    carbs_g: float | None
    has_food: bool
    is_package_front: bool

    def sum_carbs_by_food(self) -> dict[str, float]:
        """Returns carbohydrate grams by food id, or by label for a food that has no class."""
        carbs_by_food: dict[str, float] = defaultdict(float)
        for ingredient in self.ingredients:
            carbs_by_food[ingredient.food_id or ingredient.label] += ingredient.estimate_carbs_g()
        return dict(carbs_by_food)

    def find_main_food(self) -> str | None:
        """Returns the key of `sum_carbs_by_food` that has the most carbohydrate."""
        carbs_by_food = self.sum_carbs_by_food()
        return max(carbs_by_food, key=lambda food: carbs_by_food[food], default=None)


def read_photo_set(directory: Path) -> list[LabelledPhoto]:
    """Returns the photos of `directory`, except those with `quality_flags`."""
    ingredients_by_file = read_ingredients(directory / "ingredients.csv")
    return [
        LabelledPhoto(
            path=directory / row["file"],
            set_name=directory.name,
            group=row.get("subject_id") or row.get("capture_date") or row["file"],
            ingredients=ingredients_by_file.get(row["file"]) or parse_labels(row["labels"]),
            carbs_g=parse_amount(row["carbs_g"]),
            has_food=row["labels"] != NO_FOOD_LABEL,
            is_package_front=row.get("photo_type") == "front",
        )
        for row in read_rows(directory / "labels.csv", {"file", "labels", "carbs_g"})
        if not row.get("quality_flags")
    ]


def read_ingredients(path: Path) -> dict[str, list[Ingredient]]:
    if not path.exists():
        return {}
    ingredients_by_file = defaultdict(list)
    for row in read_rows(path, {"file", "label", "grams", "carbs_g"}):
        ingredients_by_file[row["file"]].append(
            Ingredient(row["label"], parse_amount(row["grams"]), parse_amount(row["carbs_g"]))
        )
    return ingredients_by_file


def read_rows(path: Path, required_columns: set[str]) -> list[dict[str, str]]:
    with path.open(encoding="utf-8-sig", newline="") as file:
        reader = csv.DictReader(file, restval="")
        missing_columns = required_columns.difference(reader.fieldnames or [])
        if missing_columns:
            raise ValueError(f"{path} must have the columns {sorted(missing_columns)}")
        return list(reader)


def parse_labels(labels: str) -> list[Ingredient]:
    return [Ingredient(label) for label in labels.split(";") if label not in ("", NO_FOOD_LABEL)]


def parse_amount(text: str) -> float | None:
    return float(text) if text.strip() else None
