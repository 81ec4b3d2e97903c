import csv
from pathlib import Path
from random import Random
from typing import Any

from django.core.management import BaseCommand, CommandParser

from dev.labels.layouts import build_label
from dev.labels.rendering import render_photo


class Command(BaseCommand):
    help = "Writes seeded nutrition label photos and their labels.csv for evaluate_labels."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("directory", type=Path)
        parser.add_argument("--seed", type=int, required=True)
        parser.add_argument("--count", type=int, default=100)

    def handle(self, *, directory: Path, seed: int, count: int, **options: Any) -> None:
        random = Random(seed)
        directory.mkdir(parents=True, exist_ok=True)
        with (directory / "labels.csv").open("w", newline="") as file:
            writer = csv.writer(file)
            writer.writerow(["file", "carbs_g", "basis", "serving_size"])
            for index in range(count):
                label = build_label(random)
                file_name = f"{index:03}.jpg"
                render_photo(label, random).save(directory / file_name, quality=70)
                writer.writerow([file_name, label.carbs_g, label.basis, label.serving_size])
