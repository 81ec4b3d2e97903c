import uuid

from accounts.tests.factories import AdminFactory
from core.tests.helpers import create_client


def put_food(food_id, **overrides):
    """Saves a library food as an admin. Without `overrides` it has FoodFactory's figures."""
    body = {
        "name": "White rice, cooked",
        "carbsPer100g": 28,
        "category": "grains",
        "state": "cooked",
        "fibreConvention": "included",
        "portions": [],
        **overrides,
    }
    return create_client(AdminFactory()).put(f"/foods/{food_id}", body)


def build_custom_food_body(**overrides):
    return {
        "id": str(uuid.uuid4()),
        "name": "Grandma's bun",
        "basis": "per100g",
        "carbsG": 45,
        "updatedAt": "2026-01-05T08:00:00.000Z",
        "deleted": False,
        **overrides,
    }
