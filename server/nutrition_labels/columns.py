"""Determines what each column's figures refer to, and the serving size."""

from dataclasses import dataclass

from nutrition_labels import vocabulary
from nutrition_labels.reading import Basis
from nutrition_labels.table import Amount, Cell, Row, find_row, parse_amounts

PER_100_BASES = {"g": Basis.PER_100_G, "ml": Basis.PER_100_ML}
MAX_SERVING_SIZE = 2000


@dataclass(frozen=True)
class Heading:
    basis: Basis
    cell: Cell
    span: tuple[int, int]
    # A bare "100 g" may be the package's weight, so it applies only to the figures below it.
    can_be_title: bool = True

    def measure_offset(self, amount: Amount) -> float:
        """Returns how far `amount` is to the right (positive) or left (negative) of the heading."""
        left, right = map(self.cell.estimate_x, self.span)
        return amount.x - min(max(amount.x, left), right)

    def is_above(self, amount: Amount) -> bool:
        return abs(self.measure_offset(amount)) <= self.cell.height


@dataclass(frozen=True)
class Column:
    carbs: Amount
    heading: Heading | None

    @property
    def basis(self) -> Basis | None:
        return self.heading.basis if self.heading else None

    @property
    def is_per_100(self) -> bool:
        return self.basis in PER_100_BASES.values()


def find_headings(carbs_row: Row, cells: list[Cell]) -> list[Heading]:
    headings = []
    for cell in cells:
        if cell.y > carbs_row.name_cell.y or vocabulary.PACKAGE_SIZE.search(cell.text):
            continue
        per_100_matches = list(vocabulary.PER_100_HEADING.finditer(cell.text))
        for match in per_100_matches:
            basis = PER_100_BASES[match["unit"]]
            headings.append(Heading(basis, cell, match.span(), bool(match["prefix"])))
        for match in vocabulary.SERVING_HEADING.finditer(cell.text):
            span = match.span() if per_100_matches else (0, len(cell.text))
            headings.append(Heading(Basis.PER_SERVING, cell, span))
    return headings


def has_single_column(carbs_row: Row, cells: list[Cell]) -> bool:
    """Also counts the figures of other rows, because glare can hide one of `carbs_row`."""
    rows = [carbs_row, find_row(vocabulary.PROTEIN, cells), find_row(vocabulary.SUGARS, cells)]
    return all(len(row.masses) <= 1 for row in rows if row)


def find_columns(carbs_row: Row, cells: list[Cell]) -> list[Column]:
    headings = find_headings(carbs_row, cells)
    if has_single_column(carbs_row, cells):
        return [Column(mass, find_title(mass, headings, cells)) for mass in carbs_row.masses]
    return [Column(mass, find_column_heading(mass, headings)) for mass in carbs_row.masses]


def find_column_heading(amount: Amount, headings: list[Heading]) -> Heading | None:
    return min(
        (heading for heading in headings if heading.is_above(amount)),
        key=lambda heading: abs(heading.measure_offset(amount)) + amount.cell.y - heading.cell.y,
        default=None,
    )


def find_title(amount: Amount, headings: list[Heading], cells: list[Cell]) -> Heading | None:
    """Returns the basis of a one-column table, which may be stated to the left of its figures."""
    titles = [
        heading
        for heading in headings
        if heading.is_above(amount) or (heading.can_be_title and heading.measure_offset(amount) > 0)
    ]
    if titles:
        lowest = max(titles, key=lambda heading: heading.cell.y)
        # Of adjacent headings, the one to the left belongs to a column that OCR missed.
        adjacent = [
            title for title in titles if title.cell.y > lowest.cell.y - 2 * lowest.cell.height
        ]
        return find_column_heading(amount, adjacent) or lowest
    for cell in cells:
        if match := vocabulary.US_HEADING.search(cell.text):
            return Heading(Basis.PER_SERVING, cell, match.span())
    return None


def find_serving_size(carbs_row: Row, cells: list[Cell]) -> Amount | None:
    size_row = find_row(vocabulary.SERVING_SIZE, cells)
    amounts = list(size_row.amounts) if size_row else []
    heading_cells = [cell for cell in cells if vocabulary.SERVING_SIZE.search(cell.text)]
    headings = find_headings(carbs_row, cells)
    heading_cells += [heading.cell for heading in headings if heading.basis == Basis.PER_SERVING]
    for cell in heading_cells:
        amounts += read_heading_amounts(cell, cells)
    sizes = (amount for amount in amounts if amount.unit in PER_100_BASES)
    return next((size for size in sizes if 0 < size.value <= MAX_SERVING_SIZE), None)


def read_heading_amounts(heading_cell: Cell, cells: list[Cell]) -> list[Amount]:
    """Reads a heading and its second line, without the 100 of an adjacent heading."""
    return [
        amount
        for cell in cells
        if cell.shares_column(heading_cell)
        and 0 <= cell.y - heading_cell.y <= 1.2 * heading_cell.height
        and not is_in_nutrient_row(cell, cells)
        for amount in parse_amounts(cell)
        if amount.value != 100
    ]


def is_in_nutrient_row(cell: Cell, cells: list[Cell]) -> bool:
    row_text = " ".join(
        other.text
        for other in cells
        if other.x <= cell.x and cell.measure_row_offset(other) < cell.height / 2
    )
    return bool(
        vocabulary.OTHER_NUTRIENT.search(row_text) or vocabulary.search_carbohydrate(row_text)
    )
