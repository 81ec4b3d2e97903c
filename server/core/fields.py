from decimal import Decimal
from typing import Any

from rest_framework import serializers


class MeasurementField(serializers.DecimalField):
    """A decimal within inclusive limits that is a number, not a string, in JSON."""

    def __init__(self, minimum: str, maximum: str, *, decimal_places: int, **kwargs: Any) -> None:
        super().__init__(
            max_digits=12,
            decimal_places=decimal_places,
            min_value=Decimal(minimum),
            max_value=Decimal(maximum),
            coerce_to_string=False,
            **kwargs,
        )
