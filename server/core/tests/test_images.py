from io import BytesIO

import pytest
from django.core.files.base import ContentFile
from PIL import ExifTags, Image

from core.errors import ApiError
from core.images import decode_image, encode_jpeg
from core.tests.helpers import build_image_file


def build_rotated_photo():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Model] = "Phone"
    return build_image_file(size=(80, 40), exif=exif)


def get_refusal_code(file):
    with pytest.raises(ApiError) as error:
        decode_image(file, max_side=100)
    return error.value.get_codes()


def test_orientation_is_applied():
    assert decode_image(build_rotated_photo(), max_side=100).size == (40, 80)


def test_exif_is_stripped():
    stored_file = encode_jpeg(decode_image(build_rotated_photo(), max_side=100), name="photo.jpg")

    assert dict(Image.open(stored_file).getexif()) == {}


def test_large_image_is_scaled_down():
    assert decode_image(build_image_file(size=(400, 200)), max_side=100).size == (100, 50)


def test_file_that_is_not_an_image_is_refused():
    assert get_refusal_code(ContentFile(b"%PDF-1.7")) == "invalid_image"


def test_file_over_10_megabytes_is_refused():
    assert get_refusal_code(ContentFile(bytes(10 * 1024 * 1024 + 1))) == "image_too_large"


def test_image_over_50_megapixels_is_refused():
    assert get_refusal_code(build_image_file(size=(8000, 6300))) == "image_too_large"


def test_photo_with_a_malformed_exif_tag_is_accepted():
    model_tag, x_resolution_tag = b"\x01\x10\x00\x02", b"\x01\x1a\x00\x02"
    content = build_rotated_photo().read().replace(model_tag, x_resolution_tag)

    assert decode_image(ContentFile(content), max_side=100).size == (40, 80)


def test_avif_with_damaged_pixels_is_refused():
    buffer = BytesIO()
    Image.new("RGB", (40, 40)).save(buffer, "AVIF")
    header, marker, pixels = buffer.getvalue().partition(b"mdat")

    assert get_refusal_code(ContentFile(header + marker + bytes(len(pixels)))) == "invalid_image"
