from itertools import cycle
from random import Random
from typing import Any

from dev.demo.glucose_simulation import Meal
from foods.models import Food

# For each of DAILY_MEALS, its menus: (id of the staple, grams of each side by id).
MENUS: list[list[tuple[str, dict[str, int]]]] = [
    [
        ("steamed-bun-mantou", {"egg-boiled": 50, "milk-whole": 200}),
        ("toast-whole-wheat", {"scrambled-eggs": 60, "milk-whole": 200}),
        ("oatmeal-made-with-milk", {"banana": 60}),
    ],
    [
        ("white-rice-cooked", {"chicken-breast-cooked": 80, "broccoli-cooked": 80}),
        ("egg-fried-rice", {"cherry-tomatoes": 80}),
    ],
    [("apple", {}), ("banana", {}), ("yogurt-sweetened", {})],
    [
        ("white-rice-cooked", {"beef-and-broccoli": 150}),
        ("dumplings-boiled", {"strawberries": 100}),
        ("spaghetti-bolognese", {"broccoli-cooked": 60}),
    ],
]


def build_meal_items(meals: list[Meal]) -> list[list[dict[str, Any]]]:
    """Returns each meal's items. The staple is sized to bring the total near the meal's carbs."""
    random = Random(3)
    foods = Food.objects.in_bulk(
        [
            food_id
            for menus in MENUS
            for staple_id, sides in menus
            for food_id in (staple_id, *sides)
        ]
    )
    item_lists = []
    for meal, menus in zip(meals, cycle(MENUS)):
        staple_id, sides = random.choice(menus)
        side_items = [build_item(foods[food_id], grams) for food_id, grams in sides.items()]
        staple = foods[staple_id]
        staple_carbs_g = meal.carbs_g - sum(item["carbs_g"] for item in side_items)
        staple_grams = round(staple_carbs_g * 10 / staple.carbs_per_100g) * 10
        item_lists.append([build_item(staple, staple_grams), *side_items])
    return item_lists


def build_item(food: Food, grams: int) -> dict[str, Any]:
    carbs_g = round(food.carbs_per_100g * grams / 100)
    return {"food_id": food.id, "name": food.name, "grams": grams, "carbs_g": carbs_g}
