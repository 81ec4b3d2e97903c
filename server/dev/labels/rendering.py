"""Draws a label and degrades it as a phone photo does. Needs the Noto CJK fonts."""

from random import Random

import numpy as np
from PIL import Image, ImageDraw, ImageFilter, ImageFont

from dev.labels.layouts import Label

FONT_FILES = ["NotoSansCJK-Regular.ttc", "NotoSansCJK-Bold.ttc", "NotoSerifCJK-Regular.ttc"]
FONT_SIZE = 30
MARGIN = 70
TEXT_AND_BACKGROUND_COLORS = [
    ("#111111", "#f4f4f0"),
    ("#3a2414", "#e6cf9f"),
    ("#14306b", "#dfe9f2"),
    ("#222222", "#f0c93c"),
    ("#ffffff", "#a8231f"),
    ("#f2ecd8", "#1f4a2e"),
]


def render_photo(label: Label, random: Random) -> Image.Image:
    text_color, background_color = random.choice(TEXT_AND_BACKGROUND_COLORS)
    image = draw_table(label, random, text_color, background_color)
    image = apply_perspective(image, random, background_color)
    angle = random.uniform(-15, 15) + random.choices([0, 90, 180, 270], [17, 1, 1, 1])[0]
    image = image.rotate(angle, Image.Resampling.BICUBIC, expand=True, fillcolor="#6f5b48")
    image = image.filter(ImageFilter.GaussianBlur(random.uniform(0.6, 2.2)))
    return add_glare_and_noise(image, random)


def draw_table(label: Label, random: Random, color: str, background_color: str) -> Image.Image:
    font = ImageFont.truetype(random.choice(FONT_FILES), FONT_SIZE)
    row_height = round(FONT_SIZE * random.uniform(1.3, 1.8))
    column_gap = random.randint(25, 80)
    column_widths = [
        round(max(map(font.getlength, column))) + column_gap
        for column in zip(*label.rows, strict=True)
    ]
    right = MARGIN + sum(column_widths)
    bottom = MARGIN + row_height * (len(label.rows) + 1)
    image = Image.new("RGB", (right + MARGIN, bottom + MARGIN), background_color)
    draw = ImageDraw.Draw(image)
    draw.rectangle((MARGIN - 12, MARGIN - 6, right + 12, bottom + 6), outline=color, width=2)
    draw.text((image.width / 2, MARGIN + row_height / 2), label.title, color, font, "mm")
    has_row_borders = random.random() < 0.6
    for row_number, (name, *cells) in enumerate(label.rows, start=1):
        top = MARGIN + row_height * row_number
        middle = top + row_height / 2
        if has_row_borders:
            draw.line((MARGIN, top, right, top), color)
        draw.text((MARGIN, middle), name, color, font, "lm")
        for column_count, cell in enumerate(cells, start=2):
            draw.text((MARGIN + sum(column_widths[:column_count]), middle), cell, color, font, "rm")
    return image.resize((round(image.width * random.uniform(0.75, 1)), image.height))


def apply_perspective(image: Image.Image, random: Random, fill_color: str) -> Image.Image:
    corners = (0, 0, 0, image.height, image.width, image.height, image.width, 0)
    quad = [coordinate + random.uniform(-25, 25) for coordinate in corners]
    return image.transform(
        image.size, Image.Transform.QUAD, quad, Image.Resampling.BICUBIC, fillcolor=fill_color
    )


def add_glare_and_noise(image: Image.Image, random: Random) -> Image.Image:
    rows, columns = np.ogrid[: image.height, : image.width]
    offset_x = (columns / image.width - random.uniform(0.2, 0.8)) / random.uniform(0.08, 0.3)
    offset_y = (rows / image.height - random.uniform(0.2, 0.8)) / random.uniform(0.08, 0.4)
    opacity = random.uniform(0.4, 0.95) * np.exp(-(offset_x**2 + offset_y**2))[..., np.newaxis]
    pixels = np.asarray(image) * (1 - opacity) + 255 * opacity
    pixels += np.random.default_rng(random.getrandbits(32)).normal(0, 4, pixels.shape)
    return Image.fromarray(pixels.clip(0, 255).astype(np.uint8))
