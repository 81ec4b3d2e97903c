import json

import pytest

from recognition.food_classes import CATALOG_PATH, find_food_class, load_food_classes


def test_every_class_and_variant_is_a_catalog_food():
    catalog_ids = {food["id"] for food in json.loads(CATALOG_PATH.read_bytes())}

    food_ids = {
        food_id
        for food_class in load_food_classes().values()
        for food_id in [food_class.food_id, *food_class.variant_food_ids]
    }

    assert food_ids - catalog_ids == set()


def test_no_variant_is_also_a_class():
    food_classes = load_food_classes()

    variant_ids = {food_id for food in food_classes.values() for food_id in food.variant_food_ids}

    assert variant_ids.isdisjoint(food_classes)


@pytest.mark.parametrize(
    ("label", "expected_food_id"),
    [
        ("Rice, white, cooked, fat not added in cooking", "white-rice-cooked"),
        ("米饭", "white-rice-cooked"),
        ("Rice, fried, meatless", "egg-fried-rice"),
        ("rice noodles", "rice-noodles-cooked"),
        ("Potato chips, ruffled, plain", "potato-chips"),
        ("sweet potato", "sweet-potato-baked"),
        ("chicken apple sausage", "sausage-pork"),
        ("asparagus", "asparagus-cooked"),
        (" Pineapple ", "pineapple"),
        ("Egg omelet or scrambled egg, made with rice oil", "scrambled-eggs"),
    ],
)
def test_label_maps_to_its_most_specific_class(label, expected_food_id):
    assert find_food_class(label).food_id == expected_food_id


def test_seasoning_has_no_class():
    assert find_food_class("olive oil") is None
