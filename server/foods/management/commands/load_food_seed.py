from typing import Any

from django.core.management import BaseCommand

from foods.seeding import load_food_seed


class Command(BaseCommand):
    help = "Loads or updates the bundled foods. Foods that an admin changed are left as they are."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"Loaded {load_food_seed()} foods.")
