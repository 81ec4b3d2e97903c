"""Runs the real OCR models."""

from base64 import b64decode
from io import BytesIO
from unittest.mock import patch

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image, ImageDraw
from rest_framework.throttling import ScopedRateThrottle

from accounts.tests.factories import UserFactory
from core.images import encode_jpeg
from core.tests.helpers import build_image_file, create_client
from nutrition_labels.ocr import load_engine, recognize_text

LABEL_ROWS = [
    ("Serving size", "1 cup (55g)"),
    ("Amount per serving", ""),
    ("Sodium 160mg", "7%"),
    ("Total Carbohydrate 37g", "13%"),
    ("Total Sugars 12g", ""),
]


def build_label_file(*, rotation_degrees=0):
    image = Image.new("RGB", (600, 400), "white")
    draw = ImageDraw.Draw(image)
    for index, (name, value) in enumerate(LABEL_ROWS):
        draw.text((40, 70 + 50 * index), name, "black", font_size=30)
        draw.text((560, 70 + 50 * index), value, "black", font_size=30, anchor="ra")
    photo = image.rotate(rotation_degrees, Image.Resampling.BICUBIC, expand=True, fillcolor="white")
    return encode_jpeg(photo, name="label.jpg")


def post_label(file, *, user=None):
    client = create_client(user or UserFactory())
    return client.post("/nutrition-labels", {"image": file}, format="multipart")


@pytest.mark.parametrize("rotation_degrees", [10, 90, 180, 270])
def test_reads_label_in_any_orientation(rotation_degrees):
    response = post_label(build_label_file(rotation_degrees=rotation_degrees))

    assert response.json()["reading"] == {
        "carbsG": 37,
        "basis": "perServing",
        "serving": {"size": 55, "sizeUnit": "g"},
        "uncertainty": None,
    }


def test_crop_contains_carbohydrate_figure():
    crop_uri = post_label(build_label_file(rotation_degrees=-12)).json()["cropUri"]

    crop = Image.open(BytesIO(b64decode(crop_uri.removeprefix("data:image/jpeg;base64,"))))
    assert "37g" in " ".join(box.text for box in recognize_text(crop))


def test_photo_without_label_has_no_reading():
    assert post_label(build_image_file()).json() == {"reading": None, "cropUri": None}


@pytest.mark.parametrize("size", [(1, 1), (1600, 1), (2, 1600)])
def test_extreme_image_shape_has_no_reading(size):
    assert post_label(build_image_file(size=size)).json()["reading"] is None


def test_engine_downloads_nothing():
    load_engine.cache_clear()

    with patch("socket.getaddrinfo", side_effect=OSError) as resolve_host:
        post_label(build_label_file())

    resolve_host.assert_not_called()


def test_stores_no_file(settings):
    post_label(build_label_file())

    assert not settings.MEDIA_ROOT.exists()


def test_refuses_file_that_is_not_an_image():
    response = post_label(SimpleUploadedFile("label.jpg", b"plain text"))

    assert (response.status_code, response.json()["code"]) == (400, "invalid_image")


def test_throttles_requests(monkeypatch):
    monkeypatch.setitem(ScopedRateThrottle.THROTTLE_RATES, "photo_recognition", "1/hour")
    user = UserFactory()
    post_label(build_image_file(), user=user)

    assert post_label(build_image_file(), user=user).status_code == 429
