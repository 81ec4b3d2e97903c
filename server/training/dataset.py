import math
import random
from pathlib import Path

import torch

from recognition.labelled_photos import Ingredient, LabelledPhoto, read_photo_set

# The set that resembles users' photos. It calibrates the likely range.
PHONE_SET_NAME = "snapme"
RIG_SET_NAME = "nutrition5k"
VALIDATION_FRACTIONS = {PHONE_SET_NAME: 0.25, RIG_SET_NAME: 0.2, "nonfood": 0.3}
DEFAULT_VALIDATION_FRACTION = 0.1
# Smaller amounts are mostly seasonings and garnishes.
MIN_VISIBLE_GRAMS = 8


def read_photos(photos_directory: Path) -> list[LabelledPhoto]:
    label_paths = sorted(photos_directory.glob("*/labels.csv"))
    return [photo for path in label_paths for photo in read_photo_set(path.parent)]


def build_carb_targets_g(photos: list[LabelledPhoto]) -> torch.Tensor:
    """Returns each photo's total, or NaN where it is unknown or the photo does not show it."""
    return torch.tensor(
        [
            math.nan if photo.carbs_g is None or photo.is_package_front else photo.carbs_g
            for photo in photos
        ]
    )


def is_visible(ingredient: Ingredient) -> bool:
    return ingredient.grams is None or ingredient.grams >= MIN_VISIBLE_GRAMS


def build_validation_mask(photos: list[LabelledPhoto], seed: int) -> list[bool]:
    """Holds out whole groups of each set, so that no participant or plate is on both sides."""
    generator = random.Random(seed)
    validation_groups = {}
    for set_name in sorted({photo.set_name for photo in photos}):
        groups = sorted({photo.group for photo in photos if photo.set_name == set_name})
        fraction = VALIDATION_FRACTIONS.get(set_name, DEFAULT_VALIDATION_FRACTION)
        validation_groups[set_name] = generator.sample(groups, round(len(groups) * fraction))
    return [photo.group in validation_groups[photo.set_name] for photo in photos]
