import math
from dataclasses import dataclass
from statistics import fmean

from PIL import Image, ImageOps

from nutrition_labels.ocr import recognize_text
from nutrition_labels.parser import parse_label
from nutrition_labels.reading import LabelReading, Region, TextBox

# Upright text averages above 0.9 and upside-down text below 0.8.
MIN_UPRIGHT_CONFIDENCE = 0.85
MAGNIFIED_SIZE = (1280, 1280)
CROP_GAP_PIXELS = 4


@dataclass(frozen=True)
class LabelResult:
    reading: LabelReading | None = None
    crop: Image.Image | None = None


def read_label(image: Image.Image) -> LabelResult:
    boxes = recognize_text(image)
    if rotation_degrees := detect_rotation(boxes):
        image = image.rotate(rotation_degrees, expand=True)
        boxes = recognize_text(image)
    reading = parse_label(boxes)
    if reading is None:
        return LabelResult()
    if reading.uncertainty:
        table_image = magnify_table(image, reading.region)
        table_reading = parse_label(recognize_text(table_image))
        if table_reading and not table_reading.uncertainty:
            image, reading = table_image, table_reading
    return LabelResult(reading, crop_region(image, reading.region))


def magnify_table(image: Image.Image, region: Region) -> Image.Image:
    """Straightens and enlarges the area around `region`, which separates closely spaced rows."""
    top, bottom = region.row_spans[-1]
    margin = bottom - top
    table_span = (top - 4 * margin, bottom + 2 * margin)
    table = Region(region.angle, region.left - margin, region.right + margin, [table_span])
    return ImageOps.contain(crop_region(image, table), MAGNIFIED_SIZE)


def detect_rotation(boxes: list[TextBox]) -> int:
    """Returns the counterclockwise rotation in degrees that makes the text upright."""
    if not boxes:
        return 0
    text_lengths = [len(box.text) for box in boxes]
    # The engine turns a tall box counterclockwise before reading it.
    is_vertical = fmean([box.height > box.width for box in boxes], text_lengths) > 0.5
    is_inverted = fmean([box.confidence for box in boxes], text_lengths) < MIN_UPRIGHT_CONFIDENCE
    return (90 if is_vertical else 0) + (180 if is_inverted else 0)


def crop_region(image: Image.Image, region: Region) -> Image.Image:
    """Returns the rows of `region`, straightened and stacked."""
    width = math.ceil(region.right - region.left)
    heights = [math.ceil(bottom - top) for top, bottom in region.row_spans]
    crop = Image.new("RGB", (width, sum(heights) + CROP_GAP_PIXELS * (len(heights) - 1)), "white")
    offset = 0
    for (top, _), height in zip(region.row_spans, heights, strict=True):
        cosine, sine = math.cos(region.angle), math.sin(region.angle)
        origin_x, origin_y = region.left * cosine - top * sine, region.left * sine + top * cosine
        matrix = (cosine, -sine, origin_x, sine, cosine, origin_y)
        row = image.transform(
            (width, height),
            Image.Transform.AFFINE,
            matrix,
            Image.Resampling.BICUBIC,
            fillcolor="white",
        )
        crop.paste(row, (0, offset))
        offset += height + CROP_GAP_PIXELS
    return crop
