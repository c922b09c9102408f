"""The box of a region, and the margins that a pack adds to it."""

import math
from typing import NamedTuple

from clearway.places.candidates import METRES_PER_DEGREE

# A route between two points of a region may leave its box.
ROAD_MARGIN_M = 2_000
# The phone counts a position this close to a region as inside it.
REGION_MARGIN_M = 250


class Box(NamedTuple):
    west: float
    south: float
    east: float
    north: float


def expand_box(box: Box, margin_m: float) -> Box:
    lat_margin = margin_m / METRES_PER_DEGREE
    lon_margin = lat_margin / math.cos(math.radians(max(abs(box.south), abs(box.north))))
    return Box(
        west=max(box.west - lon_margin, -180),
        south=max(box.south - lat_margin, -90),
        east=min(box.east + lon_margin, 180),
        north=min(box.north + lat_margin, 90),
    )
