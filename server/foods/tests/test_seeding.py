import json

import pytest
from django.core.management import call_command

from foods.models import Food
from foods.seeding import load_food_seed
from foods.serializers import FoodSerializer
from foods.tests.helpers import put_food

SEED_FOOD = {
    "id": "rice",
    "name": "Rice",
    "carbsPer100g": 28,
    "category": "grains",
    "state": "cooked",
    "source": "usda",
    "fibreConvention": "included",
    "portions": [],
}


@pytest.fixture
def load_rice(tmp_path):
    def load_seed(**overrides):
        path = tmp_path / "foods.json"
        path.write_text(json.dumps([{**SEED_FOOD, **overrides}]))
        load_food_seed(path)

    load_seed()
    return load_seed


def test_reload_updates_an_unchanged_food(load_rice):
    load_rice(carbsPer100g=29)

    assert Food.objects.get().carbs_per_100g == 29


def test_reload_keeps_an_admin_edit(load_rice):
    put_food("rice", carbsPer100g=33)

    load_rice(carbsPer100g=29)

    assert Food.objects.get().carbs_per_100g == 33


def test_reload_keeps_a_food_retired(load_rice):
    put_food("rice", retired=True)

    load_rice()

    assert Food.objects.get().retired


def test_every_bundled_food_can_be_saved_unchanged_by_an_admin():
    call_command("load_food_seed")
    bodies = FoodSerializer(Food.objects.all(), many=True).data

    serializer = FoodSerializer(data=bodies, many=True)

    assert len(bodies) > 9000
    assert serializer.is_valid()
