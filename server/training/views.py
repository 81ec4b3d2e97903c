"""Precomputes what is constant during distillation: teacher tokens and stem activations."""

import math
import random
from pathlib import Path
from typing import TypedDict

import numpy as np
import torch
from PIL import Image, ImageEnhance
from torch.nn import functional

from recognition.labelled_photos import LabelledPhoto
from recognition.preprocessing import convert_to_model_input
from training import teacher
from training.dataset import RIG_SET_NAME
from training.onnx_export import create_session
from training.student import Student

VIEWS_PER_PHOTO = 5
# The rig set is half of the data and has several photos of each plate.
VIEWS_PER_RIG_PHOTO = 2
TEACHER_BATCH_SIZE = 4
MIN_CROP_SCALE = 0.7
MAX_ROTATION_RADIANS = 0.25
MAX_COLOR_CHANGE = 0.25


class Views(TypedDict):
    """One row for each augmented view of a photo."""

    photo_indices: torch.Tensor
    transforms: torch.Tensor
    stem_activations: torch.Tensor


def compute_teacher_tokens(photos: list[LabelledPhoto], weights_path: Path) -> torch.Tensor:
    network = teacher.Teacher(weights_path)
    size = (teacher.INPUT_SIZE, teacher.INPUT_SIZE)
    batches = []
    for start in range(0, len(photos), TEACHER_BATCH_SIZE):
        images = [
            np.asarray(Image.open(photo.path).convert("RGB").resize(size, Image.Resampling.BICUBIC))
            for photo in photos[start : start + TEACHER_BATCH_SIZE]
        ]
        batches.append(network.compute_tokens(torch.from_numpy(np.stack(images))).half())
    return torch.cat(batches)


def compute_views(photos: list[LabelledPhoto], seed: int) -> Views:
    generator = random.Random(seed)
    stem = create_session(Student().stem)
    photo_indices, transforms, activations = [], [], []
    for photo_index, photo in enumerate(photos):
        image = Image.open(photo.path).convert("RGB")
        for _ in range(VIEWS_PER_RIG_PHOTO if photo.set_name == RIG_SET_NAME else VIEWS_PER_PHOTO):
            transform = sample_transform(generator)
            pixels = torch.from_numpy(convert_to_model_input(jitter_colors(image, generator)))
            (output,) = stem.run(None, {"pixels": apply_transforms(pixels, transform).numpy()})
            photo_indices.append(photo_index)
            transforms.append(transform)
            activations.append(torch.from_numpy(output).half())
    return Views(
        photo_indices=torch.tensor(photo_indices),
        transforms=torch.cat(transforms),
        stem_activations=torch.cat(activations),
    )


def jitter_colors(image: Image.Image, generator: random.Random) -> Image.Image:
    for enhancer in (ImageEnhance.Brightness, ImageEnhance.Contrast, ImageEnhance.Color):
        image = enhancer(image).enhance(1 + generator.uniform(-1, 1) * MAX_COLOR_CHANGE)
    return image


def sample_transform(generator: random.Random) -> torch.Tensor:
    """Returns a (1, 2, 3) affine matrix that crops, rotates and possibly mirrors."""
    width, height = (generator.uniform(MIN_CROP_SCALE, 1) for _ in range(2))
    offset_x, offset_y = (generator.uniform(-1, 1) * (1 - side) for side in (width, height))
    width *= generator.choice([-1, 1])
    angle = generator.uniform(-1, 1) * MAX_ROTATION_RADIANS
    matrix = [
        [width * math.cos(angle), -height * math.sin(angle), offset_x],
        [width * math.sin(angle), height * math.cos(angle), offset_y],
    ]
    return torch.tensor([matrix])


def apply_transforms(maps: torch.Tensor, transforms: torch.Tensor) -> torch.Tensor:
    """Warps pixels or token grids alike, so one teacher pass serves every view of a photo."""
    grid = functional.affine_grid(transforms, list(maps.shape), align_corners=False)
    return functional.grid_sample(maps, grid, padding_mode="reflection", align_corners=False)
