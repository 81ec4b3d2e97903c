from core.tests.helpers import AccessRule
from foods.tests.factories import FoodFactory
from foods.tests.helpers import build_custom_food_body

ADMIN_ONLY_RULE = AccessRule(other_user=403, create_request=lambda: {"id": FoodFactory().id})

ACCESS_RULES = {
    "GET /custom-foods": AccessRule(other_user=200),
    "POST /custom-foods": AccessRule(
        other_user=200, create_request=lambda: {"body": build_custom_food_body()}
    ),
    "GET /food-changes": AccessRule(other_user=200),
    "GET /foods/{id}": ADMIN_ONLY_RULE,
    "PUT /foods/{id}": ADMIN_ONLY_RULE,
}
