from io import BytesIO
from typing import Any

from django.core.files.base import ContentFile, File
from PIL import Image, ImageOps
from rest_framework import serializers, status

from core.errors import ApiError

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
ACCEPTED_FORMATS = ["AVIF", "BMP", "GIF", "JPEG", "PNG", "TIFF", "WEBP"]
JPEG_QUALITY = 85


def decode_image(file: File, *, max_side: int) -> Image.Image:
    """Returns `file` as upright RGB without metadata, at most `max_side` pixels on each side."""
    if file.size > MAX_FILE_BYTES:
        raise build_size_error(f"image must be at most {MAX_FILE_BYTES} bytes, got {file.size}")
    try:
        source = Image.open(file, formats=ACCEPTED_FORMATS)
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError(
                f"image must have at most {MAX_PIXEL_COUNT} pixels, got size {source.size}"
            )
        source.thumbnail((max_side, max_side))
        # getexif caches the tags. Without the raw block, exif_transpose does not rewrite them,
        # which fails if any tag is malformed.
        source.getexif()
        source.info.pop("exif", None)
        upright = ImageOps.exif_transpose(source).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise build_size_error(str(error)) from error
    except Exception as error:
        # For a damaged file, Pillow's plugins raise anything from IndexError to RuntimeError.
        raise ApiError("invalid_image", f"image must be one of {ACCEPTED_FORMATS}") from error
    image = Image.new("RGB", upright.size, "white")
    image.paste(upright, mask=upright)
    return image


def encode_jpeg(image: Image.Image, *, name: str) -> ContentFile:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return ContentFile(buffer.getvalue(), name=name)


def build_size_error(message: str) -> ApiError:
    return ApiError("image_too_large", message, status.HTTP_413_REQUEST_ENTITY_TOO_LARGE)


class DecodedImageField(serializers.FileField):
    """An uploaded file whose validated value is the result of `decode_image`."""

    def __init__(self, *, max_side: int, **kwargs: Any) -> None:
        super().__init__(write_only=True, **kwargs)
        self.max_side = max_side

    def to_internal_value(self, data: Any) -> Any:
        return decode_image(super().to_internal_value(data), max_side=self.max_side)
