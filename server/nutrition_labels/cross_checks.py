"""Derives the carbohydrate from the label's other figures, to detect a misread one."""

from dataclasses import dataclass

from nutrition_labels import vocabulary
from nutrition_labels.columns import Column, has_single_column
from nutrition_labels.reading import Basis, Serving
from nutrition_labels.table import Amount, Cell, Row, find_row, parse_amounts

# Daily reference intakes run from 260 g (EU) through 275 g (US) and 300 g (China) to 310 g (AU).
MIN_REFERENCE_INTAKE_G = 260
MAX_REFERENCE_INTAKE_G = 310
PERCENTAGE_TOLERANCE = 0.75
KCAL_PER_UNIT = {"kcal": 1, "kj": 1 / 4.184}
MAX_COLUMN_OFFSET = 1.5


@dataclass(frozen=True)
class Interval:
    low: float
    high: float

    def __contains__(self, value: float) -> bool:
        return self.low <= value <= self.high


@dataclass(frozen=True)
class CrossChecks:
    """The figures around `column`, which is one of the `columns` of `carbs_row`."""

    column: Column
    columns: list[Column]
    carbs_row: Row
    cells: list[Cell]
    serving: Serving | None

    def compute_intervals(self) -> list[Interval]:
        intervals = [self.check_percentage(), self.check_energy(), self.check_serving_column()]
        return [interval for interval in intervals if interval]

    def compute_max_carbs(self) -> float:
        if self.column.is_per_100:
            return 100
        if self.column.basis and self.serving and self.serving.unit == "g":
            return self.serving.size + 1
        # Excludes the daily values in the footnote of a US label.
        return MIN_REFERENCE_INTAKE_G - 1

    def check_percentage(self) -> Interval | None:
        percentages = self.carbs_row.filter_amounts("%")
        # Beside two columns, the percentage normally refers to the serving.
        if not percentages or (len(self.columns) > 1 and self.column.basis != Basis.PER_SERVING):
            return None
        return Interval(
            (percentages[0].value - PERCENTAGE_TOLERANCE) * MIN_REFERENCE_INTAKE_G / 100,
            (percentages[0].value + PERCENTAGE_TOLERANCE) * MAX_REFERENCE_INTAKE_G / 100,
        )

    def check_energy(self) -> Interval | None:
        # "Calories from Fat" is not the fat row.
        cells = [cell for cell in self.cells if "cal" not in cell.text]
        fat = self.find_mass(find_row(vocabulary.FAT, cells))
        protein = self.find_mass(find_row(vocabulary.PROTEIN, cells))
        energy_kcal = self.find_energy_kcal()
        if energy_kcal is None or not fat or not protein:
            return None
        carbs_g = (energy_kcal - 9 * fat.value - 4 * protein.value) / 4
        # Allows for rounding and for the energy of fibre.
        tolerance_g = 2 + 0.02 * energy_kcal
        return Interval(carbs_g - tolerance_g, carbs_g + tolerance_g)

    def check_serving_column(self) -> Interval | None:
        others = [column.carbs for column in self.columns if not column.is_per_100]
        if not (self.serving and self.column.is_per_100 and others):
            return None
        scale = 100 / self.serving.size
        carbs_g = others[0].value * scale
        # Both figures and the serving size are rounded.
        tolerance_g = (
            others[0].rounding_error * scale
            + self.column.carbs.rounding_error
            + carbs_g * 0.5 / self.serving.size
        )
        return Interval(carbs_g - tolerance_g, carbs_g + tolerance_g)

    def find_sugars(self) -> Amount | None:
        cells = [cell for cell in self.cells if cell.y >= self.carbs_row.name_cell.y]
        return self.find_mass(find_row(vocabulary.SUGARS, cells))

    def find_energy_kcal(self) -> float | None:
        amounts = [amount for cell in self.cells for amount in parse_amounts(cell)]
        for amount in amounts:
            is_above = amount.cell.y < self.column.carbs.cell.y and self.is_in_column(amount)
            if amount.unit in KCAL_PER_UNIT and is_above:
                return amount.value * KCAL_PER_UNIT[amount.unit]
        row = find_row(vocabulary.ENERGY, self.cells)
        energy = self.select_amount(row.filter_amounts("kcal", "kj", None)) if row else None
        if not row or not energy:
            return None
        unit = energy.unit or ("kj" if "kj" in row.name_cell.text else "kcal")
        return energy.value * KCAL_PER_UNIT[unit]

    def find_mass(self, row: Row | None) -> Amount | None:
        return self.select_amount(row.masses) if row else None

    def select_amount(self, amounts: list[Amount]) -> Amount | None:
        if has_single_column(self.carbs_row, self.cells):
            return next(iter(amounts), None)
        return next(filter(self.is_in_column, amounts), None)

    def is_in_column(self, amount: Amount) -> bool:
        carbs = self.column.carbs
        return abs(amount.x - carbs.x) <= MAX_COLUMN_OFFSET * carbs.cell.height
