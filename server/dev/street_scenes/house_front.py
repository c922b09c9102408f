"""Draws the front elevation of one building. Unnamed numbers are its dimensions in metres."""

from dataclasses import dataclass
from random import Random

import numpy as np

from dev.street_scenes.canvas import SHADOW_COLOUR, Box, Canvas, create_box, measure_text_m

BRICK_COLOURS = ["#A9553C", "#B8694A", "#94493A", "#C9A877"]
RENDER_COLOURS = ["#EFE6D2", "#BCD5E0", "#EBC9C0", "#C9DABF", "#F0DC9C"]
DOOR_COLOURS = ["#B3262D", "#1D4E89", "#1F6650", "#E0A526", "#23293A", "#1E8691"]
ROOF_COLOURS = ["#4B5465", "#5A6070", "#7E4B3C"]
CURTAIN_COLOURS = ["#F3ECDCD0", "#E2C9A5D0", "#CBD8E2D0"]
TRIM_COLOUR = "#FAF8F2"
STONE_COLOUR = "#DDD5C3"
IRON_COLOUR = "#252A36"

EAVES_HEIGHT_M = 5.9
RIDGE_HEIGHT_M = 7.6
BAY_WIDTH_M = 2.5


@dataclass(frozen=True)
class HouseFront:
    left: float
    right: float
    address: str
    door_label: str
    business_name: str | None


def draw_masonry(canvas: Canvas, box: Box, unit_m: tuple[float, float], generator: Random) -> None:
    """Shade staggered bricks or tiles of the size `unit_m` over a filled `box`."""
    width_m, height_m = unit_m
    for row_index, y in enumerate(np.arange(box.bottom, box.top, height_m).tolist()):
        for x in np.arange(box.left - row_index % 2 * width_m / 2, box.right, width_m).tolist():
            unit = Box(max(x, box.left), y, min(x + width_m, box.right), min(y + height_m, box.top))
            canvas.fill_box(unit, generator.choice(["#00000014", "#00000006", "#FFFFFF10"]))
        canvas.fill_box(Box(box.left, y, box.right, y + 0.01), "#FFFFFF24")


def draw_roof(canvas: Canvas, wall: Box, generator: Random) -> None:
    chimney = create_box(wall.left + 0.8, RIDGE_HEIGHT_M, 1, 0.65)
    for x in (chimney.left + 0.25, chimney.right - 0.25):
        canvas.fill_rounded_box(create_box(x, chimney.top, 0.22, 0.45), "#C9774D", 0.03)
    canvas.fill_box(chimney, BRICK_COLOURS[0])
    draw_masonry(canvas, chimney, (0.34, 0.13), generator)
    canvas.fill_box(chimney._replace(bottom=chimney.top).add_margin(0.06), STONE_COLOUR)
    roof = Box(wall.left - 0.1, wall.top, wall.right + 0.1, RIDGE_HEIGHT_M)
    canvas.fill_box(roof, generator.choice(ROOF_COLOURS))
    draw_masonry(canvas, roof, (0.32, 0.21), generator)
    canvas.fill_box(wall._replace(bottom=wall.top - 0.42), SHADOW_COLOUR)
    canvas.fill_box(Box(roof.left, wall.top - 0.2, roof.right, wall.top), TRIM_COLOUR)
    canvas.fill_box(Box(roof.left, wall.top - 0.05, roof.right, wall.top + 0.05), IRON_COLOUR)
    canvas.fill_box(create_box(wall.right - 0.1, 0, 0.08, wall.top), IRON_COLOUR)


def draw_glass(canvas: Canvas, glass: Box) -> None:
    left, bottom, right, top = glass
    canvas.fill_box(glass.add_margin(0.11), SHADOW_COLOUR)
    canvas.fill_box(glass.add_margin(0.08), TRIM_COLOUR)
    canvas.fill_gradient(glass, "#7FA6C4", "#27394F")
    canvas.fill_polygon([(left, top), (right, top), (left, (bottom + top) / 2)], "#FFFFFF24")


def draw_window(canvas: Canvas, centre_x: float, bottom: float, curtain_colour: str) -> None:
    glass = create_box(centre_x, bottom, 1.05, 1.45)
    canvas.fill_box(create_box(centre_x, glass.top, 1.45, 0.32), STONE_COLOUR)
    draw_glass(canvas, glass)
    for x, sign in ((glass.left, 1), (glass.right, -1)):
        inner_edge = [(x + sign * 0.34, glass.top), (x + sign * 0.12, bottom + 0.5)]
        hem = [(x + sign * 0.16, bottom), (x, bottom)]
        canvas.fill_polygon([(x, glass.top), *inner_edge, *hem], curtain_colour)
    canvas.fill_box(create_box(centre_x, bottom, 0.04, 1.45), TRIM_COLOUR)
    canvas.fill_box(create_box(centre_x, bottom + 0.7, 1.05, 0.06), TRIM_COLOUR)
    canvas.fill_box(create_box(centre_x + 0.04, bottom - 0.3, 1.4, 0.12), SHADOW_COLOUR)
    canvas.fill_box(create_box(centre_x, bottom - 0.2, 1.45, 0.12), STONE_COLOUR)


def draw_door(canvas: Canvas, centre_x: float, colour: str) -> None:
    canvas.fill_box(create_box(centre_x + 0.05, 0, 1.5, 2.45), SHADOW_COLOUR)
    canvas.fill_box(create_box(centre_x, 0, 1.44, 2.5), TRIM_COLOUR)
    canvas.fill_box(create_box(centre_x, 0.15, 1.06, 2.15), colour)
    for x in (centre_x - 0.23, centre_x + 0.23):
        canvas.fill_gradient(create_box(x, 1.35, 0.3, 0.75), "#C4DCEB", "#5F819E")
        canvas.fill_box(create_box(x, 0.35, 0.3, 0.6), SHADOW_COLOUR)
        canvas.fill_box(create_box(x, 0.39, 0.22, 0.52), colour)
    canvas.fill_rounded_box(create_box(centre_x, 1.09, 0.32, 0.09), "#E7C873", 0.02)
    canvas.fill_ellipse(create_box(centre_x + 0.42, 1.1, 0.09, 0.09), "#E7C873")
    canvas.fill_box(create_box(centre_x, 0, 1.7, 0.15), STONE_COLOUR)


def draw_plate(canvas: Canvas, text: str, centre_x: float, bottom: float) -> None:
    size_m = 0.62 if text.isdigit() else 0.36
    plate = create_box(centre_x, bottom, measure_text_m(text, size_m) + 0.4, size_m + 0.08)
    canvas.fill_rounded_box(plate.add_margin(0.05), TRIM_COLOUR, 0.14)
    canvas.fill_rounded_box(plate, "#16305C", 0.1)
    canvas.draw_text(text, plate._replace(top=plate.top + 0.06), size_m, TRIM_COLOUR)


def draw_shopfront(canvas: Canvas, wall: Box, name: str, colour: str) -> None:
    centre_x = (wall.left + wall.right) / 2
    fascia = Box(wall.left + 0.3, 2.6, wall.right - 0.3, 3.4)
    canvas.fill_box(fascia._replace(bottom=0), colour)
    canvas.fill_box(fascia, SHADOW_COLOUR)
    canvas.draw_text(name, fascia, 0.55, TRIM_COLOUR)
    draw_glass(canvas, Box(fascia.left + 0.4, 0.7, centre_x - 1.1, 2.35))
    draw_glass(canvas, Box(centre_x + 1.1, 0.7, fascia.right - 0.4, 2.35))


def draw_front_garden(canvas: Canvas, left: float, right: float, generator: Random) -> None:
    flower_colour = generator.choice(["#F4B6CB", "#FFF3C4", "#C5B3F0", "#6FA35B"])
    for colour, bottom in (("#3F7443", 0.05), ("#548C4E", -0.15)):
        for x in np.arange(left + 0.35, right - 0.25, 0.3).tolist():
            canvas.fill_ellipse(create_box(x, bottom + generator.random() * 0.2, 0.65, 0.6), colour)
    for x in np.arange(left + 0.3, right - 0.3, 0.14).tolist():
        canvas.fill_ellipse(create_box(x, generator.uniform(0.2, 0.6), 0.07, 0.07), flower_colour)
    garden_wall = Box(left, -0.4, right, 0.12)
    canvas.fill_box(garden_wall, BRICK_COLOURS[2])
    draw_masonry(canvas, garden_wall, (0.34, 0.13), generator)
    canvas.fill_box(garden_wall._replace(bottom=garden_wall.top).add_margin(0.04), STONE_COLOUR)


def draw_house_front(canvas: Canvas, house: HouseFront) -> None:
    """Seeded by the address, so a house looks the same in its neighbour's scene."""
    generator = Random(house.address)
    wall_colour = generator.choice(BRICK_COLOURS + RENDER_COLOURS)
    door_colour = generator.choice(DOOR_COLOURS)
    curtain_colour = generator.choice(CURTAIN_COLOURS)
    wall = Box(house.left, 0, house.right, EAVES_HEIGHT_M)
    door_x = (house.left + house.right) / 2

    canvas.fill_box(wall, wall_colour)
    if wall_colour in BRICK_COLOURS:
        draw_masonry(canvas, wall, (0.34, 0.13), generator)
    draw_roof(canvas, wall, Random(house.address))
    side_bay_count = max(1, int((house.right - door_x) / BAY_WIDTH_M))
    bay_width_m = (house.right - house.left) / (2 * side_bay_count + 1)
    for bay_index in range(-side_bay_count, side_bay_count + 1):
        draw_window(canvas, door_x + bay_index * bay_width_m, 3.75, curtain_colour)
        if bay_index != 0:
            draw_window(canvas, door_x + bay_index * bay_width_m, 1, curtain_colour)

    if house.business_name:
        draw_shopfront(canvas, wall, house.business_name, door_colour)
        draw_door(canvas, door_x, door_colour)
        draw_plate(canvas, house.door_label, door_x, 1.5)
    else:
        draw_door(canvas, door_x, door_colour)
        draw_plate(canvas, house.door_label, door_x, 2.62)
        draw_front_garden(canvas, house.left, door_x - 0.9, generator)
        draw_front_garden(canvas, door_x + 0.9, house.right, generator)
