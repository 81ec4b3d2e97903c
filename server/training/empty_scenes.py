"""Draws what the data sets lack as examples of no food: bare surfaces and empty plates."""

import random
from pathlib import Path

import numpy as np
from PIL import Image, ImageDraw, ImageFilter

from recognition.labelled_photos import LabelledPhoto

SET_NAME = "empty_scenes"
SCENE_COUNT = 120
SCENE_SIZE = 320
PLATE_PROBABILITY = 0.5


def generate_empty_scenes(output_directory: Path, seed: int) -> list[LabelledPhoto]:
    generator = random.Random(seed)
    output_directory.mkdir(parents=True, exist_ok=True)
    paths = [output_directory / f"{index}.jpg" for index in range(SCENE_COUNT)]
    for path in paths:
        draw_scene(generator).save(path)
    return [
        LabelledPhoto(
            path=path,
            set_name=SET_NAME,
            group=path.name,
            ingredients=[],
            carbs_g=None,
            has_food=False,
            is_package_front=False,
        )
        for path in paths
    ]


def draw_scene(generator: random.Random) -> Image.Image:
    surface_color = (generator.randrange(256), generator.randrange(160), generator.randrange(256))
    scene = Image.new("HSV", (SCENE_SIZE, SCENE_SIZE), surface_color).convert("RGB")
    if generator.random() < PLATE_PROBABILITY:
        draw_plate(ImageDraw.Draw(scene), generator)
    blurred = scene.filter(ImageFilter.GaussianBlur(generator.uniform(0.5, 3)))
    lighting = np.linspace(generator.uniform(0.7, 1), 1, SCENE_SIZE)[:, np.newaxis]
    pixels = np.random.default_rng(generator.getrandbits(32)).normal(
        np.asarray(blurred) * lighting, scale=generator.uniform(0, 8)
    )
    return Image.fromarray(pixels.clip(0, 255).astype(np.uint8))


def draw_plate(canvas: ImageDraw.ImageDraw, generator: random.Random) -> None:
    center = [SCENE_SIZE * generator.uniform(0.4, 0.6) for _ in range(2)]
    radius = SCENE_SIZE * generator.uniform(0.3, 0.55)
    brightness = generator.randrange(190, 256)
    for circle_radius in (radius, radius * generator.uniform(0.55, 0.85)):
        canvas.circle(
            center, circle_radius, fill=(brightness,) * 3, outline=(brightness - 35,) * 3, width=3
        )
