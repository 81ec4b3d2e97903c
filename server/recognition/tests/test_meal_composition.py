import numpy as np
import pytest

from recognition.meal_composition import ModelMetadata, Prediction, compose_meal

RICE = "white-rice-cooked"  # 28 g of carbohydrate per 100 g
NOODLES = "noodles-cooked"
BANANA = "banana"
PORK = "pork-cooked"
METADATA = ModelMetadata(
    food_ids=[RICE, NOODLES, BANANA, PORK],
    typical_grams=[150, 200, 100, 120],
    range_offsets=(-2, 3),
)


def compose_test_meal(*, carb_shares, presence_scores=None, total_carbs_g=42, food_score=1):
    def build_array(scores):
        return np.array([scores.get(food_id, 0) for food_id in METADATA.food_ids])

    prediction = Prediction(
        embedding=np.array([0.6, 0.8]),
        food_score=food_score,
        presence_scores=build_array(presence_scores or {}),
        carb_shares=build_array(carb_shares),
        total_carbs_g=total_carbs_g,
    )
    return compose_meal(prediction, METADATA)


def get_grams_by_food(recognition):
    return {item.food_id: item.grams for item in recognition.items}


def test_low_food_score_gives_no_items_and_no_range():
    recognition = compose_test_meal(carb_shares={RICE: 1}, food_score=0.1)

    assert (recognition.items, recognition.carbs_range_g) == ([], None)


def test_grams_are_scaled_to_the_predicted_total():
    recognition = compose_test_meal(carb_shares={RICE: 1}, total_carbs_g=56)

    assert get_grams_by_food(recognition) == {RICE: 200}


def test_food_without_carbohydrate_keeps_its_typical_amount():
    recognition = compose_test_meal(
        carb_shares={RICE: 1}, presence_scores={PORK: 1}, total_carbs_g=84
    )

    assert get_grams_by_food(recognition) == {RICE: 300, PORK: 120}


def test_likeliest_food_is_listed_when_none_is_confident():
    recognition = compose_test_meal(carb_shares={RICE: 0.04, NOODLES: 0.05})

    assert list(get_grams_by_food(recognition)) == [NOODLES]


def test_carbohydrate_food_is_added_when_confident_foods_cannot_supply_the_total():
    recognition = compose_test_meal(carb_shares={PORK: 0.2, RICE: 0.12}, total_carbs_g=42)

    assert get_grams_by_food(recognition) == {RICE: 150, PORK: 120}


def test_unlikely_food_is_not_added_to_supply_the_total():
    recognition = compose_test_meal(carb_shares={PORK: 0.2, RICE: 0.05}, total_carbs_g=42)

    assert get_grams_by_food(recognition) == {PORK: 120}


def test_zero_total_leaves_a_positive_amount():
    recognition = compose_test_meal(carb_shares={RICE: 1}, total_carbs_g=0)

    assert recognition.items[0].grams > 0


def test_items_are_ordered_by_carbohydrate():
    recognition = compose_test_meal(carb_shares={PORK: 0.6, RICE: 0.4})

    assert list(get_grams_by_food(recognition)) == [RICE, PORK]


def test_main_foods_are_ordered_by_carbohydrate_share():
    recognition = compose_test_meal(carb_shares={BANANA: 0.5, RICE: 0.1, NOODLES: 0.3})

    assert recognition.main_food_ids == [BANANA, NOODLES, RICE, PORK]


def test_alternatives_are_variants_then_foods_of_the_same_category():
    recognition = compose_test_meal(carb_shares={RICE: 0.8, BANANA: 0.06, NOODLES: 0.04})

    assert recognition.items[0].alternative_food_ids[:4] == [
        "short-grain-rice-cooked",
        "sticky-rice-cooked",
        NOODLES,
        BANANA,
    ]


def test_alternatives_exclude_listed_foods():
    recognition = compose_test_meal(carb_shares={RICE: 0.7, BANANA: 0.3})

    assert {RICE, BANANA}.isdisjoint(recognition.items[0].alternative_food_ids)


@pytest.mark.parametrize(
    ("food_id", "total_carbs_g", "expected_range"), [(RICE, 49, (24, 100)), (PORK, 0, (0, 9))]
)
def test_range_offsets_apply_to_the_square_root(food_id, total_carbs_g, expected_range):
    recognition = compose_test_meal(carb_shares={food_id: 1}, total_carbs_g=total_carbs_g)

    assert recognition.carbs_range_g == expected_range
