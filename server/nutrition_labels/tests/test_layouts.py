import pytest

from nutrition_labels.reading import Serving
from nutrition_labels.tests.helpers import parse_rows

US_ROWS = [
    "8 servings per container",
    "Serving size|2/3 cup (55g)",
    "Amount per serving",
    "Total Carbohydrate 37g|13%",
    "Total Sugars 12g",
]


@pytest.mark.parametrize(
    ("rows", "expected_carbs_g", "expected_basis"),
    [
        (["项目|每100克|NRV%", "碳水化合物|62.5克|21%"], 62.5, "per100g"),
        (["项目|每100毫升(mL)|NRV%", "碳水化合物|10.6克(g)|4%"], 10.6, "per100ml"),
        (["项目|每份（30g）|NRV%", "碳水化合物|18.0g|6%"], 18, "perServing"),
        (["|每份|每100公克", "碳水化合物|18.0公克|60.0公克"], 60, "per100g"),
        (US_ROWS, 37, "perServing"),
        (["|pro 100 g|Portion (30 g)", "Kohlenhydrate|66,4 g|19,9 g"], 66.4, "per100g"),
        (["|per portion|per 100ml", "Carbohydrate|12g|4.8g"], 4.8, "per100ml"),
        (["Valeurs pour 100 g", "Glucides (g)|18"], 18, "per100g"),
        (["Per 100g: fat 3g, carbohydrate 45g, of which sugars 9g"], 45, "per100g"),
        (["Per 1 cup (250 mL)", "Carbohydrate / Glucides 12 g"], 12, "perServing"),
    ],
)
def test_reads_figure_and_basis(rows, expected_carbs_g, expected_basis):
    reading = parse_rows(*rows)

    assert (reading.carbs_g, reading.basis) == (expected_carbs_g, expected_basis)


@pytest.mark.parametrize(
    "name", ["Hidratos de carbono", "Carboidrati", "Koolhydraten", "Węglowodany", "Cartohydrate"]
)
def test_recognizes_row_name(name):
    assert parse_rows("|100 g", f"{name}|23,2 g").carbs_g == 23.2


@pytest.mark.parametrize(
    ("rows", "expected_serving"),
    [
        (US_ROWS, Serving(55, "g")),
        (["|每份（250毫升）", "碳水化合物|12.0克"], Serving(250, "ml")),
        (["每一份量 30公克", "|每份|每100公克", "碳水化合物|18公克|60公克"], Serving(30, "g")),
        (["|per 100g|per portion", "||(45g)", "Carbohydrate|60g|27g"], Serving(45, "g")),
        (["|per portion|100g", "Carbohydrate|27g|60g"], None),
    ],
)
def test_reads_serving_size(rows, expected_serving):
    assert parse_rows(*rows).serving == expected_serving


@pytest.mark.parametrize("angle_degrees", [-20, -6, 6, 20])
def test_follows_rotated_row(angle_degrees):
    rows = ["|per 100g", "Fat|3.1g", "Carbohydrate|45.2g", "of which sugars|9.5g"]

    assert parse_rows(*rows, angle_degrees=angle_degrees).carbs_g == 45.2


def test_reads_letter_o_as_zero():
    assert parse_rows("Amount per serving", "Total Carb. Og|0%").carbs_g == 0


def test_ignores_package_weight_of_100_g():
    assert parse_rows("Net weight 100g", "Carbohydrate 37g").basis is None


@pytest.mark.parametrize("protein_row", ["Protein|10g|3g", "Protein||3g"])
def test_uses_serving_column_when_per_100_figure_is_missing(protein_row):
    reading = parse_rows("|per 100g|per portion", "Carbohydrate||18g", protein_row)

    assert (reading.carbs_g, reading.basis) == (18, "perServing")


@pytest.mark.parametrize("text", ["Carbonated water 90g", "sodium bicarbonate 2g", "Net carbs 3g"])
def test_returns_none_without_total_carbohydrate(text):
    assert parse_rows("per 100g", text) is None
