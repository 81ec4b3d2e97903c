import math

from nutrition_labels.parser import parse_label
from nutrition_labels.reading import TextBox

COLUMN_WIDTH = 300
ROW_HEIGHT = 30
CHARACTER_WIDTH = 9
TEXT_HEIGHT = 26


def build_boxes(*rows, angle_degrees=0, confidence=0.99, column_offsets=(0, 0, 0, 0)):
    """Lays out `rows`, whose cells are separated by "|", as OCR output."""
    cosine, sine = math.cos(math.radians(angle_degrees)), math.sin(math.radians(angle_degrees))
    boxes = []
    for row_index, row in enumerate(rows):
        for column_index, text in enumerate(row.split("|")):
            left = column_index * COLUMN_WIDTH
            top = row_index * ROW_HEIGHT + column_offsets[column_index]
            right, bottom = left + len(text) * CHARACTER_WIDTH, top + TEXT_HEIGHT
            corners = [(left, top), (right, top), (right, bottom), (left, bottom)]
            rotated_corners = [(x * cosine - y * sine, x * sine + y * cosine) for x, y in corners]
            if text:
                boxes.append(TextBox(text, confidence, rotated_corners))
    return boxes


def parse_rows(*rows, **options):
    return parse_label(build_boxes(*rows, **options))
