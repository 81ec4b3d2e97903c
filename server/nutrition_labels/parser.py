"""Turns OCR output into a reading. Pure: it uses no image, model or database."""

import re

from nutrition_labels.columns import find_columns, find_serving_size
from nutrition_labels.cross_checks import CrossChecks
from nutrition_labels.reading import LabelReading, Region, Serving, TextBox, Uncertainty
from nutrition_labels.table import Amount, Cell, Row, build_cell, estimate_row_angle, read_row
from nutrition_labels.vocabulary import LESS_THAN, SUGARS, normalize_text, search_carbohydrate

MIN_CONFIDENCE = 0.85
MAX_TABLE_WIDTH = 15


def parse_label(boxes: list[TextBox]) -> LabelReading | None:
    """Returns the most certain reading of a carbohydrate row, or None if there is no such row."""
    readings = [
        parse_row(box, match.end(), boxes)
        for box in boxes
        if (match := search_carbohydrate(normalize_text(box.text)))
    ]
    return max(readings, key=rank_reading, default=None)


def rank_reading(reading: LabelReading) -> tuple[bool, bool]:
    return reading.uncertainty is None, reading.carbs_g is not None


def parse_row(name_box: TextBox, start_index: int, boxes: list[TextBox]) -> LabelReading:
    angle = estimate_row_angle(name_box, boxes)
    cells = [build_cell(box, angle) for box in boxes]
    name_cell = cells[boxes.index(name_box)]
    cells.sort(key=lambda cell: cell.y)
    row = read_row(name_cell, start_index, cells)
    size = find_serving_size(row, cells)
    serving = Serving(size.value, size.unit) if size and size.unit else None
    columns = find_columns(row, cells)
    if not columns:
        max_left = name_cell.right + MAX_TABLE_WIDTH * name_cell.height
        table_cells = [cell for cell in cells if name_cell.left <= cell.left <= max_left]
        region = build_region(angle, name_cell, header_cells=[], width_cells=table_cells)
        return LabelReading(None, None, None, Uncertainty.ILLEGIBLE, region)

    column = next((column for column in columns if column.is_per_100), None)
    column = column or next((column for column in columns if column.basis), columns[0])
    carbs_g, uncertainty = verify_figure(CrossChecks(column, columns, row, cells, serving))
    header_cells = [source.cell for source in (size, column.heading) if source]
    width_cells = [name_cell, *header_cells, *(amount.cell for amount in row.amounts)]
    region = build_region(angle, name_cell, header_cells=header_cells, width_cells=width_cells)
    if carbs_g is None:
        # A misread heading may be the cause, so the user chooses the basis as well.
        return LabelReading(None, None, None, uncertainty, region)
    return LabelReading(carbs_g, column.basis, serving, uncertainty, region)


def verify_figure(checks: CrossChecks) -> tuple[float | None, Uncertainty | None]:
    """Returns the figure, or None where it is likely wrong, and the reason to doubt it."""
    carbs = checks.column.carbs
    intervals = checks.compute_intervals()
    max_carbs_g = checks.compute_max_carbs()
    sugars = checks.find_sugars()
    is_below_sugars = sugars and carbs.value < sugars.value <= max_carbs_g
    is_contradicted = any(carbs.value not in interval for interval in intervals)
    if carbs.value > max_carbs_g or is_below_sugars or is_contradicted:
        return None, Uncertainty.INCONSISTENT

    may_be_sugars = not sugars and not intervals and has_sugars_row(checks)
    if may_be_sugars or is_malformed(carbs, checks.carbs_row):
        return None, Uncertainty.ILLEGIBLE
    if not checks.column.basis or sum(column.is_per_100 for column in checks.columns) > 1:
        return carbs.value, Uncertainty.AMBIGUOUS_BASIS

    may_lack_decimal_point = "." not in carbs.text and carbs.value >= 10
    is_verified = any(
        not (may_lack_decimal_point and carbs.value / 10 in interval) for interval in intervals
    )
    is_upper_bound = LESS_THAN.search(carbs.cell.text)
    if not is_verified or is_upper_bound or carbs.cell.confidence < MIN_CONFIDENCE:
        return carbs.value, Uncertainty.UNVERIFIED
    return carbs.value, None


def has_sugars_row(checks: CrossChecks) -> bool:
    name_cell = checks.carbs_row.name_cell
    return any(
        SUGARS.search(cell.text) and 0 < cell.y - name_cell.y < 2 * name_cell.height
        for cell in checks.cells
    )


def is_malformed(amount: Amount, row: Row) -> bool:
    """True for a lost decimal point as in "05" or "12 5", or a "g" that may have become a digit."""
    has_unit = amount.unit or any(re.search(r"\bg\b", cell.text) for cell in row.cells)
    is_fragment = re.search(rf"\d {re.escape(amount.text)} ?g", amount.cell.text)
    return not has_unit or bool(is_fragment or re.match(r"0\d|\.", amount.text))


def build_region(
    angle: float, name_cell: Cell, *, header_cells: list[Cell], width_cells: list[Cell]
) -> Region:
    """Covers `header_cells` and the row of `name_cell` with its neighbors."""
    spans = [(cell.y - 0.6 * cell.height, cell.y + 0.6 * cell.height) for cell in header_cells]
    spans.append((name_cell.y - 1.7 * name_cell.height, name_cell.y + 1.7 * name_cell.height))
    merged_spans: list[tuple[float, float]] = []
    for top, bottom in sorted(spans):
        if merged_spans and top <= merged_spans[-1][1]:
            top, previous_bottom = merged_spans.pop()
            bottom = max(bottom, previous_bottom)
        merged_spans.append((top, bottom))
    margin = name_cell.height / 2
    left = min(cell.left for cell in width_cells) - margin
    right = max(cell.right for cell in width_cells) + margin
    return Region(angle, left, right, merged_spans)
