import csv
import json
import time
from collections import Counter
from pathlib import Path
from typing import Any

import numpy as np
from django.core.files import File
from django.core.management import BaseCommand, CommandParser

from core.images import decode_image
from nutrition_labels.ocr import MAX_IMAGE_SIDE
from nutrition_labels.reading import LabelReading
from nutrition_labels.services import read_label

OUTCOMES = ["exact", "noServingSize", "correctUnsure", "noFigure", "wrongUnsure", "wrong"]


class Command(BaseCommand):
    help = "Reads the photos listed in DIRECTORY/labels.csv and prints the accuracy as JSON."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("directory", type=Path)

    def handle(self, *, directory: Path, **options: Any) -> None:
        with (directory / "labels.csv").open(newline="", encoding="utf-8-sig") as file:
            expected_rows = list(csv.DictReader(file))
        counts: Counter[str] = Counter()
        latencies_ms = []
        for expected in expected_rows:
            start_time = time.perf_counter()
            with (directory / expected["file"]).open("rb") as photo:
                reading = read_label(decode_image(File(photo), max_side=MAX_IMAGE_SIDE)).reading
            latencies_ms.append((time.perf_counter() - start_time) * 1000)
            outcome = classify_reading(reading, expected)
            counts[outcome] += 1
            if outcome != "exact":
                self.stdout.write(f"{outcome}: expected {expected}, got {reading}")
        summary = {
            "labelCount": len(expected_rows),
            **{f"{outcome}Count": counts[outcome] for outcome in OUTCOMES},
            "p95LatencyMs": round(np.percentile(latencies_ms, 95)),
        }
        self.stdout.write(json.dumps(summary))


def classify_reading(reading: LabelReading | None, expected: dict[str, str]) -> str:
    """Returns one of OUTCOMES. An empty `carbs_g` denotes a photo without a carbohydrate row."""
    if reading is None or reading.carbs_g is None:
        return "noFigure" if expected["carbs_g"] else "exact"
    actual_values = [reading.carbs_g, reading.basis, reading.serving and reading.serving.size]
    expected_values = [
        float(expected["carbs_g"]) if expected["carbs_g"] else None,
        expected["basis"] or None,
        float(expected["serving_size"]) if expected["serving_size"] else None,
    ]
    pairs = zip(actual_values, expected_values, strict=True)
    if any(actual not in (None, expected_value) for actual, expected_value in pairs):
        return "wrongUnsure" if reading.uncertainty else "wrong"
    if reading.uncertainty:
        return "correctUnsure"
    return "exact" if actual_values == expected_values else "noServingSize"
