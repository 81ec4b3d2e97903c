"""Flat illustrations for the demo posts, drawn on a grid of 400 by 300 units."""

import math
from collections.abc import Iterator

from PIL import Image, ImageDraw

SCALE = 4


class Canvas:
    def __init__(self, background: str) -> None:
        self.image = Image.new("RGB", (400 * SCALE, 300 * SCALE), background)
        self.draw = ImageDraw.Draw(self.image)

    def draw_ellipse(
        self, color: str, x: float, y: float, radius_x: float, radius_y: float
    ) -> None:
        box = (x - radius_x, y - radius_y, x + radius_x, y + radius_y)
        self.draw.ellipse([value * SCALE for value in box], color)

    def draw_circle(self, color: str, x: float, y: float, radius: float) -> None:
        self.draw_ellipse(color, x, y, radius, radius)

    def draw_rectangle(self, color: str, box: tuple[float, ...], radius: int = 0) -> None:
        self.draw.rounded_rectangle([value * SCALE for value in box], radius * SCALE, color)

    def draw_polygon(self, color: str, *points: tuple[float, float]) -> None:
        self.draw.polygon([(x * SCALE, y * SCALE) for x, y in points], color)

    def render_image(self) -> Image.Image:
        # Pillow draws without antialiasing; halving the size smooths the edges.
        return self.image.reduce(2)


def generate_spiral_points(
    x: int, y: int, radius: int, count: int
) -> Iterator[tuple[float, float]]:
    """Yields `count` points that evenly fill the circle around (`x`, `y`)."""
    for index in range(count):
        distance, angle = radius * math.sqrt(index / count), index * 2.4
        yield x + distance * math.cos(angle), y + distance * math.sin(angle)


def create_bowl_canvas(*, table: str, shadow: str, contents: str) -> Canvas:
    canvas = Canvas(table)
    canvas.draw_circle(shadow, 205, 157, 114)
    canvas.draw_circle("#FFFDF7", 200, 150, 114)
    canvas.draw_circle(contents, 200, 150, 96)
    for x in (332, 346):
        canvas.draw_polygon("#8A5A3B", (x, 40), (x + 7, 40), (x + 2, 262), (x - 1, 262))
    return canvas


def draw_rice_bowl() -> Image.Image:
    canvas = create_bowl_canvas(table="#BFE0DD", shadow="#A5CDCA", contents="#EFE7D3")
    for x, y in generate_spiral_points(170, 132, 52, 130):
        canvas.draw_ellipse("#FFFFFF", x, y, 5, 2.4)
    for x, y in generate_spiral_points(205, 207, 30, 6):
        canvas.draw_circle("#3F7F43", x, y, 15)
        canvas.draw_circle("#5FA35A", x - 3, y - 3, 9)
    for y in (108, 129, 150):
        canvas.draw_rectangle("#EE8E62", (228, y, 282, y + 17), 8)
    return canvas.render_image()


def draw_noodle_bowl() -> Image.Image:
    canvas = create_bowl_canvas(table="#F4C9B4", shadow="#E6B299", contents="#D9923F")
    for radius in range(66, 6, -10):
        canvas.draw_circle("#F8DF9B", 186, 146, radius)
        canvas.draw_circle("#E3AE57", 186, 146, radius - 7)
    for egg_x, egg_y in ((250, 128), (244, 178)):
        canvas.draw_ellipse("#FFFFFF", egg_x, egg_y, 27, 21)
        canvas.draw_circle("#F5A524", egg_x, egg_y, 12)
    for x, y in generate_spiral_points(165, 190, 32, 12):
        canvas.draw_circle("#4E9A51", x, y, 4.5)
    return canvas.render_image()


def draw_dumplings() -> Image.Image:
    canvas = create_bowl_canvas(table="#F6E3A8", shadow="#E6CE88", contents="#2F7480")
    for x, y in ((200, 92), (155, 128), (245, 128), (155, 180), (245, 180), (200, 215)):
        for offset in (-18, -6, 6, 18):
            canvas.draw_circle("#EBDDBE", x + offset, y - 15 + abs(offset) / 4, 8)
        canvas.draw_ellipse("#FBF2DD", x, y, 32, 16)
    canvas.draw_circle("#FFFDF7", 200, 153, 17)
    canvas.draw_circle("#5B3420", 200, 153, 13)
    return canvas.render_image()


def draw_school_kit() -> Image.Image:
    canvas = Canvas("#E4DDF7")
    canvas.draw_rectangle("#CFC4EE", (0, 228, 400, 300))
    canvas.draw_rectangle("#0A5560", (102, 46, 158, 100), 20)
    canvas.draw_rectangle("#E4DDF7", (111, 55, 149, 100), 13)
    canvas.draw_rectangle("#1B8793", (58, 70, 202, 244), 40)
    canvas.draw_rectangle("#F2C14E", (80, 158, 180, 226), 16)
    canvas.draw_rectangle("#C9952B", (90, 176, 170, 181), 2)
    canvas.draw_rectangle("#FFFFFF", (260, 118, 266, 160), 3)
    canvas.draw_rectangle("#F79A4B", (222, 150, 280, 244), 6)
    canvas.draw_circle("#FFE7C2", 251, 197, 17)
    canvas.draw_circle("#DB4F4A", 324, 214, 30)
    canvas.draw_ellipse("#4E9A51", 335, 181, 12, 6)
    return canvas.render_image()


def create_landscape_canvas(*, sky: str, sun: str, mountains: str, ground: str) -> Canvas:
    canvas = Canvas(sky)
    canvas.draw_circle(sun, 262, 92, 38)
    canvas.draw_polygon(mountains, (-40, 230), (100, 84), (196, 178), (300, 116), (450, 230))
    canvas.draw_polygon("#F7F5EE", (100, 84), (128, 111), (110, 107), (98, 118), (75, 110))
    canvas.draw_ellipse(ground, 200, 300, 380, 104)
    return canvas


def draw_trail() -> Image.Image:
    canvas = create_landscape_canvas(
        sky="#FDE3C0", sun="#F8A65A", mountains="#86AEB4", ground="#6FB07C"
    )
    canvas.draw_polygon("#F3E2B8", (194, 196), (206, 196), (270, 300), (130, 300))
    for x, y in ((56, 250), (96, 226), (312, 232), (352, 262)):
        canvas.draw_rectangle("#6B4A32", (x - 3, y, x + 3, y + 12))
        canvas.draw_polygon("#276652", (x - 22, y), (x, y - 66), (x + 22, y))
    return canvas.render_image()


def draw_campsite() -> Image.Image:
    canvas = create_landscape_canvas(
        sky="#1D3557", sun="#F7EBC4", mountains="#3C5F85", ground="#1F5158"
    )
    for index in range(16):
        canvas.draw_circle("#F7EBC4", 12 + index * 25, 12 + index * 37 % 52, 1.4)
    canvas.draw_polygon("#F29E4C", (120, 268), (200, 164), (280, 268))
    canvas.draw_polygon("#FFE3A3", (172, 268), (200, 196), (228, 268))
    return canvas.render_image()


def draw_medal() -> Image.Image:
    canvas = Canvas("#D6E8FA")
    for index, (x, y) in enumerate(generate_spiral_points(200, 150, 250, 70)):
        canvas.draw_circle(("#F59BCB", "#F2C14E", "#5CC8D0")[index % 3], x, y, 4)
    canvas.draw_polygon("#6445C0", (120, 0), (168, 0), (218, 140), (184, 140))
    canvas.draw_polygon("#8468D8", (232, 0), (280, 0), (216, 140), (182, 140))
    canvas.draw_circle("#DFA52E", 200, 188, 66)
    canvas.draw_circle("#F6CC5F", 200, 188, 54)
    canvas.draw_polygon("#FFF6DA", (200, 150), (221, 186), (179, 186))
    canvas.draw_circle("#FFF6DA", 200, 198, 24)
    return canvas.render_image()
