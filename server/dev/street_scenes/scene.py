"""Draws a row of house fronts with its sky, trees and road. Unnamed numbers are in metres."""

from collections.abc import Sequence
from random import Random

import numpy as np
from PIL.Image import Image

from dev.street_scenes.canvas import SHADOW_COLOUR, VIEW, Box, Canvas, create_box
from dev.street_scenes.house_front import IRON_COLOUR, HouseFront, draw_house_front, draw_masonry

SKY_GRADIENTS = [("#5FA8E6", "#E3F1FA"), ("#7FB2DD", "#FBEBD3"), ("#93B4D1", "#EEF2F4")]
FOLIAGE_COLOURS = ["#3E6F48", "#4B8050", "#5C9159"]
KERB_Y = -1.15


def draw_background(canvas: Canvas, generator: Random) -> None:
    canvas.fill_gradient(VIEW._replace(bottom=0), *generator.choice(SKY_GRADIENTS))
    for cloud_x in (generator.uniform(-7, -2), generator.uniform(1, 7)):
        bottom = generator.uniform(7.9, 8.4)
        canvas.fill_rounded_box(create_box(cloud_x, bottom, 2.8, 0.44), "#F6FAFD", 0.21)
        canvas.fill_ellipse(create_box(cloud_x - 0.35, bottom, 1.2, 0.95), "#F6FAFD")
        canvas.fill_ellipse(create_box(cloud_x + 0.45, bottom, 1, 0.7), "#F6FAFD")
    for layer_index, colour in enumerate(FOLIAGE_COLOURS):
        for x in np.arange(VIEW.left, VIEW.right + 1, 0.7).tolist():
            height_m = generator.uniform(4, 6) - 1.3 * layer_index
            canvas.fill_rounded_box(create_box(x, -1, 1.8, height_m + 1), colour, 0.88)
    fence = VIEW._replace(bottom=0, top=1.7)
    canvas.fill_box(fence, "#A17E5A")
    draw_masonry(canvas, fence, (0.16, 1.7), generator)


def draw_street(canvas: Canvas, generator: Random) -> None:
    pavement = VIEW._replace(bottom=KERB_Y, top=0)
    canvas.fill_gradient(pavement, "#AFADA8", "#CBC8C1")
    draw_masonry(canvas, pavement, (0.9, 0.29), generator)
    canvas.fill_gradient(VIEW._replace(top=KERB_Y), "#464B56", "#5A606C")
    canvas.fill_box(VIEW._replace(bottom=KERB_Y - 0.15, top=KERB_Y), "#93928F")
    for y in (KERB_Y - 0.34, KERB_Y - 0.46):
        canvas.fill_box(VIEW._replace(bottom=y, top=y + 0.05), "#E6C34A")


def draw_lamp_post(canvas: Canvas, x: float) -> None:
    canvas.fill_ellipse(create_box(x + 0.15, -1.02, 0.7, 0.14), SHADOW_COLOUR)
    canvas.fill_rounded_box(create_box(x, -0.95, 0.2, 1.1), IRON_COLOUR, 0.05)
    canvas.fill_box(create_box(x, 0, 0.09, 3.7), IRON_COLOUR)
    lantern = [(x - 0.15, 3.65), (x - 0.3, 4.25), (x, 4.5), (x + 0.3, 4.25), (x + 0.15, 3.65)]
    canvas.fill_polygon(lantern, IRON_COLOUR)
    pane = [(x - 0.11, 3.72), (x - 0.22, 4.2), (x + 0.22, 4.2), (x + 0.11, 3.72)]
    canvas.fill_polygon(pane, "#FCF1C9")


def draw_sample_mark(canvas: Canvas) -> None:
    """Centred, so that a square thumbnail keeps it."""
    label = Box(-2.1, -2.2, 2.1, -1.45)
    canvas.fill_rounded_box(label, "#0B1224", 0.36)
    canvas.draw_text("Sample illustration", label._replace(top=label.top + 0.05), 0.42, "#FFFFFF")


def draw_scene(subject: HouseFront, neighbours: Sequence[HouseFront]) -> Image:
    generator = Random(subject.address)
    canvas = Canvas()
    draw_background(canvas, generator)
    draw_street(canvas, generator)
    for house in (*neighbours, subject):
        draw_house_front(canvas, house)
    draw_lamp_post(canvas, generator.choice([subject.left - 0.2, subject.right + 0.2]))
    draw_sample_mark(canvas)
    return canvas.to_image()
