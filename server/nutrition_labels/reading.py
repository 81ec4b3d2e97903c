import math
from dataclasses import dataclass
from enum import StrEnum

Point = tuple[float, float]


@dataclass(frozen=True)
class TextBox:
    """A line of OCR output. `corners` run clockwise from the top left."""

    text: str
    confidence: float
    corners: list[Point]

    @property
    def width(self) -> float:
        return math.dist(self.corners[0], self.corners[1])

    @property
    def height(self) -> float:
        return math.dist(self.corners[0], self.corners[3])

    @property
    def angle(self) -> float:
        (left_x, left_y), (right_x, right_y) = self.corners[:2]
        return math.atan2(right_y - left_y, right_x - left_x)


class Basis(StrEnum):
    PER_100_G = "per100g"
    PER_100_ML = "per100ml"
    PER_SERVING = "perServing"


class Uncertainty(StrEnum):
    ILLEGIBLE = "illegible"
    INCONSISTENT = "inconsistent"
    AMBIGUOUS_BASIS = "ambiguousBasis"
    UNVERIFIED = "unverified"


@dataclass(frozen=True)
class Serving:
    size: float
    unit: str


@dataclass(frozen=True)
class Region:
    """Table rows as (top, bottom) pairs, in image coordinates rotated by `angle` radians."""

    angle: float
    left: float
    right: float
    row_spans: list[tuple[float, float]]


@dataclass(frozen=True)
class LabelReading:
    """`carbs_g` is None when the row was found but its figure is illegible or contradicted."""

    carbs_g: float | None
    basis: Basis | None
    serving: Serving | None
    uncertainty: Uncertainty | None
    region: Region
