import json
import subprocess
import sys
from io import StringIO

import pytest
from django.core.management import CommandError, call_command
from PIL import Image

from recognition.management.commands import evaluate_recognizer
from recognition.recognizer import Recognition, RecognizedItem


class RiceRecognizer:
    """Sees 100 g of rice, which has 28 g of carbohydrate, in any photo that is not black."""

    def recognize_meal(self, image):
        if image.getbbox() is None:
            return Recognition(items=[], carbs_range_g=None, main_food_ids=[], embedding=[1])
        return Recognition(
            items=[RecognizedItem("white-rice-cooked", 100, [])],
            carbs_range_g=(15, 45),
            main_food_ids=["white-rice-cooked", "banana"],
            embedding=[1],
        )


@pytest.fixture
def evaluate_set(tmp_path, monkeypatch):
    monkeypatch.setattr(evaluate_recognizer, "OnnxCarbRecognizer", RiceRecognizer)
    for name, color in [("a.jpg", "white"), ("b.webp", "white"), ("black.png", "black")]:
        Image.new("RGB", (8, 8), color).save(tmp_path / name)

    def run_command(*rows, header="file,labels,carbs_g"):
        (tmp_path / "labels.csv").write_text("\n".join([header, *rows]))
        output = StringIO()
        call_command("evaluate_recognizer", tmp_path, stdout=output)
        return json.loads(output.getvalue())

    return run_command


def test_mae_is_that_of_the_items_sum(evaluate_set):
    figures = evaluate_set("a.jpg,rice,20", "b.webp,rice,50")

    assert figures["carbsMaeG"] == pytest.approx((8 + 22) / 2, abs=0.1)


def test_rejected_meal_counts_as_zero_grams_and_a_miss(evaluate_set):
    figures = evaluate_set("black.png,rice,20")

    assert figures["carbsMaeG"] == 20
    assert figures["mainFoodTop5Percent"] == figures["rangeCoveragePercent"] == 0


def test_coverage_is_the_share_of_labels_inside_the_range(evaluate_set):
    figures = evaluate_set("a.jpg,rice,45", "b.webp,rice,46")

    assert figures["rangeCoveragePercent"] == 50


def test_main_food_is_the_ingredient_with_most_carbohydrate(evaluate_set, tmp_path):
    (tmp_path / "ingredients.csv").write_text(
        "file,label,grams,carbs_g\na.jpg,bagel,10,5\na.jpg,tea,300,1\na.jpg,banana,100,23"
    )

    figures = evaluate_set("a.jpg,tea;bagel;banana,29")

    assert figures["mainFoodTop5Percent"] == 100


def test_main_food_without_a_class_is_a_miss(evaluate_set):
    figures = evaluate_set("a.jpg,chicken;rice,20", "b.webp,durian,20")

    assert figures["mainFoodTop5Percent"] == 50


def test_package_fronts_and_flagged_rows_are_skipped(evaluate_set):
    figures = evaluate_set(
        "a.jpg,rice,20,before,",
        "b.webp,rice,20,front,",
        "black.png,rice,20,before,grams_over_1500",
        header="file,labels,carbs_g,photo_type,quality_flags",
    )

    assert figures["photoCount"] == 1


def test_amount_figures_are_null_without_carbohydrate_labels(evaluate_set):
    figures = evaluate_set("a.jpg,rice,")

    assert (figures["carbsMaeG"], figures["rangeCoveragePercent"]) == (None, None)


def test_missing_column_is_named(evaluate_set):
    with pytest.raises(CommandError, match="carbs_g"):
        evaluate_set("a.jpg,rice", header="file,labels")


def test_missing_photo_is_named(evaluate_set):
    with pytest.raises(CommandError, match=r"absent\.jpg"):
        evaluate_set("absent.jpg,rice,20")


def test_command_runs_without_environment_variables(tmp_path, settings):
    Image.new("RGB", (8, 8)).save(tmp_path / "a.png")
    (tmp_path / "labels.csv").write_text("file,labels,carbs_g\na.png,rice,20")

    output = subprocess.check_output(
        [sys.executable, settings.BASE_DIR / "manage.py", "evaluate_recognizer", tmp_path], env={}
    )

    assert list(json.loads(output.splitlines()[-1])) == [
        "photoCount",
        "carbsMaeG",
        "mainFoodTop5Percent",
        "rangeCoveragePercent",
        "p95LatencyMs",
    ]
