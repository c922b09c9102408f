"""A supersampled drawing surface, in metres right of the centre and above the ground."""

from functools import cache
from pathlib import Path
from typing import NamedTuple

from PIL import Image, ImageDraw, ImageFont, ImageOps

FONT_PATH = Path(__file__).resolve().parents[3] / "assets" / "fonts" / "Barlow-Bold.ttf"

SUPERSAMPLING_FACTOR = 2
PIXELS_PER_METRE = 64 * SUPERSAMPLING_FACTOR
SHADOW_COLOUR = "#10182838"


class Box(NamedTuple):
    left: float
    bottom: float
    right: float
    top: float

    def add_margin(self, margin_m: float) -> "Box":
        left, bottom, right, top = self
        return Box(left - margin_m, bottom - margin_m, right + margin_m, top + margin_m)


VIEW = Box(left=-8, bottom=-2.5, right=8, top=9.5)


def create_box(centre_x: float, bottom: float, width_m: float, height_m: float) -> Box:
    return Box(centre_x - width_m / 2, bottom, centre_x + width_m / 2, bottom + height_m)


def project_point(x: float, y: float) -> tuple[int, int]:
    return round((x - VIEW.left) * PIXELS_PER_METRE), round((VIEW.top - y) * PIXELS_PER_METRE)


def project_box(box: Box) -> tuple[int, int, int, int]:
    return (*project_point(box.left, box.top), *project_point(box.right, box.bottom))


@cache
def load_font(size_m: float) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(FONT_PATH, size_m * PIXELS_PER_METRE)


def measure_text_m(text: str, size_m: float) -> float:
    return load_font(size_m).getlength(text) / PIXELS_PER_METRE


class Canvas:
    def __init__(self) -> None:
        self._image = Image.new("RGB", project_point(VIEW.right, VIEW.bottom))
        self._draw = ImageDraw.Draw(self._image, "RGBA")

    def fill_box(self, box: Box, colour: str) -> None:
        self._draw.rectangle(project_box(box), colour)

    def fill_rounded_box(self, box: Box, colour: str, radius_m: float) -> None:
        self._draw.rounded_rectangle(project_box(box), round(radius_m * PIXELS_PER_METRE), colour)

    def fill_ellipse(self, box: Box, colour: str) -> None:
        self._draw.ellipse(project_box(box), colour)

    def fill_polygon(self, points: list[tuple[float, float]], colour: str) -> None:
        self._draw.polygon([project_point(*point) for point in points], colour)

    def fill_gradient(self, box: Box, top_colour: str, bottom_colour: str) -> None:
        left, top, right, bottom = project_box(box)
        ramp = Image.linear_gradient("L").resize((1, bottom - top))
        column = ImageOps.colorize(ramp, top_colour, bottom_colour)
        size = (right - left, bottom - top)
        self._image.paste(column.resize(size, Image.Resampling.NEAREST), (left, top))

    def draw_text(self, text: str, box: Box, size_m: float, colour: str) -> None:
        centre = project_point((box.left + box.right) / 2, (box.bottom + box.top) / 2)
        self._draw.text(centre, text, colour, load_font(size_m), anchor="mm")

    def to_image(self) -> Image.Image:
        return self._image.reduce(SUPERSAMPLING_FACTOR)
