"""The styles' icons, drawn into a sprite sheet at the pixel ratio that a map asks for."""

from dataclasses import dataclass
from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw

# Pillow does not anti-alias shapes, so icons are drawn this much larger and then reduced.
SUPERSAMPLING_FACTOR = 8
ICON_GAP_PX = 2
CORNER_RADIUS_PX = 4
WHITE = "#FFFFFF"


@dataclass(frozen=True)
class Icon:
    size_px: tuple[int, int]
    plate_color: str | None = None
    border_color: str = WHITE
    symbol_points: str = ""
    """A polygon in the notation of SVG's `points` attribute."""
    symbol_color: str = WHITE


ICONS = {
    "one-way": Icon(
        (18, 10), symbol_points="0,4 10,4 10,0 18,5 10,10 10,6 0,6", symbol_color="#98A4C6"
    ),
    "shield-motorway": Icon((38, 19), "#0B63B6"),
    "shield-trunk": Icon((38, 19), "#00703C", border_color="#58A77F"),
    "shield-local": Icon((38, 19), "#3A466C", border_color="#8E9AC0"),
    "hospital": Icon(
        (22, 22),
        "#D93A32",
        symbol_points="6,5 9,5 9,9.7 13,9.7 13,5 16,5 16,17 13,17 13,12.3 9,12.3 9,17 6,17",
    ),
    "police": Icon(
        (22, 22),
        "#2F62D6",
        symbol_points="11,4 16.5,6.2 16.5,11 15.5,14 13.6,16.4 11,18 8.4,16.4 6.5,14 "
        "5.5,11 5.5,6.2",
    ),
    "fire-station": Icon(
        (22, 22),
        "#D2571E",
        symbol_points="11.5,3.5 12.6,7 15.4,10 16.2,13.4 14.6,16.7 11,18 7.4,16.7 5.8,13.4 "
        "7.3,8.6 9,10.8 9.4,6.6",
    ),
}


@dataclass(frozen=True)
class Sprite:
    png: bytes
    index: dict[str, dict[str, int]]


def draw_icon(icon: Icon, pixel_ratio: int) -> Image.Image:
    scale = pixel_ratio * SUPERSAMPLING_FACTOR
    width_px, height_px = icon.size_px
    image = Image.new("RGBA", (width_px * scale, height_px * scale))
    canvas = ImageDraw.Draw(image)
    if icon.plate_color:
        bounds = (0, 0, image.width - 1, image.height - 1)
        radius = CORNER_RADIUS_PX * scale
        canvas.rounded_rectangle(bounds, radius, icon.plate_color, icon.border_color, width=scale)
    if icon.symbol_points:
        coordinates = icon.symbol_points.replace(",", " ").split()
        canvas.polygon([float(value) * scale for value in coordinates], icon.symbol_color)
    return image.reduce(SUPERSAMPLING_FACTOR)


@cache
def create_sprite(pixel_ratio: int) -> Sprite:
    images = {name: draw_icon(icon, pixel_ratio) for name, icon in ICONS.items()}
    sheet_width = sum(image.width + ICON_GAP_PX for image in images.values())
    sheet = Image.new("RGBA", (sheet_width, max(image.height for image in images.values())))
    index = {}
    x = 0
    for name, image in images.items():
        sheet.paste(image, (x, 0))
        size = {"width": image.width, "height": image.height}
        index[name] = {"x": x, "y": 0, **size, "pixelRatio": pixel_ratio}
        x += image.width + ICON_GAP_PX
    png = BytesIO()
    sheet.save(png, "PNG")
    return Sprite(png.getvalue(), index)
