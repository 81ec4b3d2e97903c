"""Rebuilds table rows from OCR boxes. Distances are in multiples of the text height."""

import math
import re
from dataclasses import dataclass
from statistics import fmean

from nutrition_labels.reading import TextBox
from nutrition_labels.vocabulary import OTHER_NUTRIENT, normalize_text

MAX_ANGLE_DIFFERENCE = math.radians(8)
ANGLE_SAMPLE_DISTANCE = 3
MAX_ROW_OFFSET = 0.6
WORD = re.compile(r"[a-z]{3,}|[\u4e00-\u9fff]")
AMOUNT = re.compile(r"(?P<number>\d*\.?\d+) ?(?P<unit>%|kcal|kj|mg|ml|g)?")


@dataclass(frozen=True)
class Cell:
    """A text box in coordinates where the table's rows are horizontal."""

    text: str
    confidence: float
    left: float
    right: float
    y: float
    height: float

    @property
    def x(self) -> float:
        return (self.left + self.right) / 2

    def measure_row_offset(self, other: "Cell") -> float:
        return abs(other.y - self.y)

    def estimate_x(self, character_index: float) -> float:
        return self.left + (self.right - self.left) * character_index / len(self.text)

    def shares_column(self, other: "Cell") -> bool:
        return self.left < other.right and other.left < self.right


@dataclass(frozen=True)
class Amount:
    text: str
    unit: str | None
    x: float
    cell: Cell

    @property
    def value(self) -> float:
        return float(self.text)

    @property
    def rounding_error(self) -> float:
        return 0.5 if self.value.is_integer() else 0.1


@dataclass(frozen=True)
class Row:
    cells: list[Cell]
    amounts: list[Amount]

    @property
    def name_cell(self) -> Cell:
        return self.cells[0]

    @property
    def masses(self) -> list[Amount]:
        """The amounts in grams, or the bare numbers of a row that has none."""
        return self.filter_amounts("g") or self.filter_amounts(None)

    def filter_amounts(self, *units: str | None) -> list[Amount]:
        return [amount for amount in self.amounts if amount.unit in units]


def build_cell(box: TextBox, angle: float) -> Cell:
    center_x, center_y = map(fmean, zip(*box.corners, strict=True))
    x = center_x * math.cos(angle) + center_y * math.sin(angle)
    y = center_y * math.cos(angle) - center_x * math.sin(angle)
    left, right = x - box.width / 2, x + box.width / 2
    return Cell(normalize_text(box.text), box.confidence, left, right, y, box.height)


def estimate_row_angle(name_box: TextBox, boxes: list[TextBox]) -> float:
    """Averages the lines near `name_box` only, because perspective tilts each row differently."""
    row_y = build_cell(name_box, name_box.angle).y
    max_distance = ANGLE_SAMPLE_DISTANCE * name_box.height
    neighbors = [
        box
        for box in boxes
        if abs(box.angle - name_box.angle) <= MAX_ANGLE_DIFFERENCE
        and abs(build_cell(box, name_box.angle).y - row_y) <= max_distance
    ]
    return fmean([box.angle for box in neighbors], [box.width**2 for box in neighbors])


def parse_amounts(cell: Cell, start_index: int = 0) -> list[Amount]:
    return [
        Amount(match["number"], match["unit"], cell.estimate_x(fmean(match.span())), cell)
        for match in AMOUNT.finditer(cell.text, start_index)
    ]


def read_row(name_cell: Cell, start_index: int, cells: list[Cell]) -> Row:
    """Collects the amounts after `start_index` of `name_cell`, up to another nutrient's name."""
    row_cells = find_row_cells(name_cell, cells)
    amounts: list[Amount] = []
    for cell in row_cells:
        index = start_index if cell is name_cell else 0
        is_adjacent_paragraph = amounts and WORD.search(AMOUNT.sub("", cell.text))
        if is_adjacent_paragraph:
            break
        amounts += parse_amounts(cell, index)
        if next_name := OTHER_NUTRIENT.search(cell.text, index):
            end_x = cell.estimate_x(next_name.start())
            return Row(row_cells, [amount for amount in amounts if amount.x < end_x])
    return Row(row_cells, amounts)


def find_row_cells(name_cell: Cell, cells: list[Cell]) -> list[Cell]:
    """Follows a row from cell to cell, because it bends on a round container."""
    row_cells = [name_cell]
    while True:
        previous = row_cells[-1]
        candidates = [cell for cell in cells if continues_row(cell, previous, name_cell, cells)]
        if not candidates:
            return row_cells
        leftmost = min(candidates, key=lambda cell: cell.x)
        column = [cell for cell in candidates if cell.x <= leftmost.right]
        row_cells.append(min(column, key=previous.measure_row_offset))


def continues_row(cell: Cell, previous: Cell, name_cell: Cell, cells: list[Cell]) -> bool:
    """True if `cell` is level with `previous`, to its right, and nearer to no other row."""
    offset = previous.measure_row_offset(cell)
    is_to_the_right = cell.x > previous.right and cell.left > previous.right - previous.height
    if not is_to_the_right or offset > MAX_ROW_OFFSET * name_cell.height:
        return False
    drift = previous.y - name_cell.y
    return not any(
        abs(cell.y - drift - other.y) < offset
        for other in cells
        if other not in (cell, name_cell)
        and other.shares_column(name_cell)
        and OTHER_NUTRIENT.search(other.text)
    )


def find_row(name_pattern: re.Pattern[str], cells: list[Cell]) -> Row | None:
    """Returns the first row with amounts whose name matches `name_pattern`."""
    for cell in cells:
        for match in name_pattern.finditer(cell.text):
            row = read_row(cell, match.end(), cells)
            if row.amounts:
                return row
    return None
