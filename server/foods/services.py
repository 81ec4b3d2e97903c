from dataclasses import dataclass
from typing import Any

from django.db import transaction
from django.db.models import Max, QuerySet

from accounts.locking import lock_user
from accounts.models import User
from foods.models import CustomFood, Food, FoodRevisionCounter

CHANGE_PAGE_SIZE = 200
NUTRIENT_FIELDS = ["carbs_per_100g", "fibre_per_100g", "protein_per_100g", "fat_per_100g"]


@dataclass(frozen=True)
class ChangePage:
    changes: list[Any]
    cursor: int
    has_more: bool


def list_changes(*, foods: QuerySet[Any], cursor: int) -> ChangePage:
    rows = list(foods.filter(revision__gt=cursor).order_by("revision")[: CHANGE_PAGE_SIZE + 1])
    changes = rows[:CHANGE_PAGE_SIZE]
    return ChangePage(
        changes=changes,
        cursor=changes[-1].revision if changes else cursor,
        has_more=len(rows) > len(changes),
    )


@transaction.atomic
def save_library_food(*, food_id: str, fields: dict[str, Any]) -> Food:
    """Creates or replaces a food. It keeps its source only while its nutrients are unchanged."""
    counter, _ = FoodRevisionCounter.objects.select_for_update().get_or_create(id=1)
    counter.value += 1
    counter.save()

    food = Food(id=food_id, source=Food.Source.ADMIN, revision=counter.value, **fields)
    stored_food = Food.objects.filter(id=food_id).first()
    if stored_food and all(
        getattr(stored_food, name) == getattr(food, name) for name in NUTRIENT_FIELDS
    ):
        food.source, food.recipe = stored_food.source, stored_food.recipe
    food.save()
    return food


@transaction.atomic
def save_custom_food(*, owner_user: User, fields: dict[str, Any]) -> CustomFood:
    """Stores the food if it is newer than the stored version of its id; returns the newer one.

    The owner's row lock makes revisions commit in order, so a cursor never skips one.
    """
    lock_user(owner_user)
    owned_foods = CustomFood.objects.filter(owner_user=owner_user)
    stored_food = owned_foods.filter(id=fields["id"]).first()
    if stored_food and stored_food.updated_at >= fields["updated_at"]:
        return stored_food
    latest_revision = owned_foods.aggregate(latest=Max("revision", default=0))["latest"]
    food = CustomFood(owner_user=owner_user, revision=latest_revision + 1, **fields)
    food.save()
    return food
