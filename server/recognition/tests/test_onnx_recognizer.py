import math

import pytest
from PIL import Image

from recognition import meal_composition
from recognition.food_classes import load_food_classes
from recognition.onnx_recognizer import MODEL_DIRECTORY, OnnxCarbRecognizer


@pytest.fixture(scope="module")
def recognizer():
    return OnnxCarbRecognizer()


def test_model_is_at_most_30_mb():
    assert sum(path.stat().st_size for path in MODEL_DIRECTORY.iterdir()) <= 30_000_000


def test_model_was_trained_on_the_current_classes(recognizer):
    assert recognizer.metadata.food_ids == list(load_food_classes())


@pytest.mark.parametrize(
    ("mode", "size"), [("RGB", (1, 1)), ("L", (2000, 30)), ("RGBA", (90, 600))]
)
def test_embedding_is_a_unit_vector_for_any_image(recognizer, mode, size):
    recognition = recognizer.recognize_meal(Image.new(mode, size))

    assert math.hypot(*recognition.embedding) == pytest.approx(1, abs=1e-4)


def test_range_contains_the_total_of_the_items(recognizer, monkeypatch):
    monkeypatch.setattr(meal_composition, "MIN_FOOD_SCORE", -1)

    recognition = recognizer.recognize_meal(Image.new("RGB", (640, 480), "orange"))

    low_g, high_g = recognition.carbs_range_g
    assert low_g <= meal_composition.sum_carbs_g(recognition.items) < high_g


@pytest.mark.parametrize("color", ["black", "white", "gray", "saddlebrown"])
def test_blank_photo_has_no_items(recognizer, color):
    recognition = recognizer.recognize_meal(Image.new("RGB", (640, 480), color))

    assert recognition.items == []
