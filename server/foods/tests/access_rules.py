from core.tests.helpers import AccessRule
from foods.tests.factories import FoodFactory
from foods.tests.helpers import build_custom_food_body

ACCESS_RULES = {
    "GET /custom-foods": AccessRule(other_user=200),
    "POST /custom-foods": AccessRule(
        other_user=200, create_request=lambda: {"body": build_custom_food_body()}
    ),
    "GET /food-changes": AccessRule(other_user=200),
    "PUT /foods/{id}": AccessRule(other_user=403, create_request=lambda: {"id": FoodFactory().id}),
}
