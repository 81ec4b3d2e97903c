import json
import time
from pathlib import Path
from typing import Any

import numpy as np
from django.core.management.base import BaseCommand, CommandError, CommandParser
from PIL import Image, ImageOps

from recognition import metrics
from recognition.labelled_photos import read_photo_set
from recognition.onnx_recognizer import OnnxCarbRecognizer


class Command(BaseCommand):
    help = "Runs a labelled photo set through the recognizer and prints its figures as JSON."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("directory", type=Path, help="the directory that holds labels.csv")

    def handle(self, *args: Any, directory: Path, **options: Any) -> None:
        try:
            figures = evaluate_photo_set(directory)
        except (OSError, ValueError) as error:
            raise CommandError(error) from error
        self.stdout.write(json.dumps(figures, separators=(",", ":")))


def evaluate_photo_set(directory: Path) -> dict[str, float | None]:
    photos = [photo for photo in read_photo_set(directory) if not photo.is_package_front]
    if not photos:
        raise ValueError(f"{directory} must list a photo that is not flagged or a package front")
    recognizer = OnnxCarbRecognizer()
    results, latencies_ms = [], []
    for photo in photos:
        start_time = time.perf_counter()
        with Image.open(photo.path) as image:
            recognition = recognizer.recognize_meal(ImageOps.exif_transpose(image))
        latencies_ms.append((time.perf_counter() - start_time) * 1000)
        results.append(metrics.PhotoResult(photo, recognition))
    return {
        "photoCount": len(results),
        "carbsMaeG": metrics.compute_carbs_mae_g(results),
        "mainFoodTop5Percent": metrics.compute_main_food_percent(results, candidate_count=5),
        "rangeCoveragePercent": metrics.compute_range_coverage_percent(results),
        "p95LatencyMs": round(float(np.percentile(latencies_ms, 95)), 1),
    }
