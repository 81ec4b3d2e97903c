import pytest

from nutrition_labels.tests.helpers import parse_rows

MILK_ROWS = ["|per 100ml", "Energy|272 kJ", "Fat|3.6g", "Protein|3.4g"]


@pytest.mark.parametrize(
    "rows",
    [
        ["|每100克|NRV%", "碳水化合物|4.8克|2%"],
        [*MILK_ROWS, "Carbohydrate|4.8g"],
        ["|per 100ml|portion (250ml)", "Salt|0.1g|0.2g", "Carbohydrate|4.8g|12g"],
    ],
    ids=["percentage", "energy", "serving column"],
)
class TestCrossChecks:
    def test_confirms_correct_figure(self, rows):
        reading = parse_rows(*rows)

        assert (reading.carbs_g, reading.uncertainty) == (4.8, None)

    def test_withholds_figure_with_lost_decimal_point(self, rows):
        reading = parse_rows(*(row.replace("4.8", "48") for row in rows))

        assert (reading.carbs_g, reading.uncertainty) == (None, "inconsistent")


@pytest.mark.parametrize(
    "rows",
    [
        pytest.param(["Carbohydrate", "of which sugars|9.5g"], id="sugars row"),
        pytest.param(["Carbohydrate of which sugars|9.5g"], id="sugars on the same line"),
        pytest.param(["碳水化合物|糖|9.5克"], id="sugars in the next cell"),
        pytest.param(["Carbohydrate|9.5g", "of which sugars"], id="sugars figure shifted up"),
        pytest.param(["碳水化合物||21%"], id="percentage"),
        pytest.param(["碳水化合物||21"], id="percentage without its sign"),
        pytest.param(["Total Carbohydrate 59"], id="g read as 9"),
        pytest.param(["Carbohydrate|05g"], id="leading zero"),
        pytest.param(["Carbohydrate|12 5g"], id="decimal point read as a space"),
        pytest.param(["Carbohydrate|335g"], id="over 100 g"),
        pytest.param(["Carbohydrate|2.5g", "of which sugars|9.5g"], id="less than sugars"),
    ],
)
def test_withholds_unsafe_figure(rows):
    assert parse_rows("per 100g", *rows).carbs_g is None


def test_withholds_daily_value_of_footnote():
    assert parse_rows("% Daily Value", "Total Carbohydrate|300g|375g").carbs_g is None


def test_withholds_figure_above_serving_weight():
    rows = ["Serving size 30g", "Amount per serving", "Total Carbohydrate 45g"]

    assert parse_rows(*rows).carbs_g is None


def test_flags_figure_without_cross_check():
    reading = parse_rows("|per 100g", "Carbohydrate|48g")

    assert (reading.carbs_g, reading.uncertainty) == (48, "unverified")


def test_flags_upper_bound():
    rows = ["Amount per serving", "Total Carb. less than 1g|0%"]

    assert parse_rows(*rows).uncertainty == "unverified"


def test_flags_low_ocr_confidence():
    assert parse_rows(*MILK_ROWS, "Carbohydrate|4.8g", confidence=0.7).uncertainty == "unverified"


def test_withholds_figure_when_one_of_two_checks_fails():
    assert parse_rows(*MILK_ROWS, "Carbohydrate|4.8g|20%").carbs_g is None


def test_does_not_take_sugars_from_curved_rows():
    rows = ["|per serve|%DI|per 100g", "Carbohydrate|21.9g|7%|14.6g", "Sugars|21.3g|24%|14.2g"]

    assert parse_rows(*rows, column_offsets=(0, 2, -8, -19)).carbs_g == 14.6


@pytest.mark.parametrize(
    "rows",
    [["碳水化合物|62.5克|21%"], ["|per 100g|per 100ml", "Carbohydrate|57g|7.4g"]],
    ids=["no heading", "as sold and as prepared"],
)
def test_flags_ambiguous_basis(rows):
    assert parse_rows(*rows).uncertainty == "ambiguousBasis"
