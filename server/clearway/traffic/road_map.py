"""The geometry of the editor's SVG map, in the units of its view box."""

import math
from collections.abc import Iterable, Sequence
from typing import Annotated, NamedTuple

import shapely
from pydantic import Field
from shapely import LineString, MultiLineString

from clearway.places.candidates import METRES_PER_DEGREE
from clearway.schemas import Position

VIEW_BOX_SIDE = 640
VIEW_BOX = shapely.box(0, 0, VIEW_BOX_SIDE, VIEW_BOX_SIDE)
MIN_WIDTH_M = 200
DEFAULT_WIDTH_M = 400
MAX_WIDTH_M = 1600
PAN_FRACTION = 0.4
LABEL_CHARACTER_WIDTH = 7.5
LABEL_SMOOTHING = 3
# Past the middle, so that the arrows of the two directions point away from each other.
ARROW_FRACTION = 0.7


class MapView(Position):
    """A square of the map, centred on this position."""

    width_m: Annotated[int, Field(ge=MIN_WIDTH_M, le=MAX_WIDTH_M)] = DEFAULT_WIDTH_M

    @property
    def height_deg(self) -> float:
        return self.width_m / METRES_PER_DEGREE

    @property
    def width_deg(self) -> float:
        return self.height_deg / math.cos(math.radians(self.lat))

    def project_line(self, positions: Iterable[Position]) -> LineString:
        return LineString(
            [
                (
                    (0.5 + (position.lon - self.lon) / self.width_deg) * VIEW_BOX_SIDE,
                    (0.5 - (position.lat - self.lat) / self.height_deg) * VIEW_BOX_SIDE,
                )
                for position in positions
            ]
        )


class MapControl(NamedTuple):
    name: str
    label: str
    view: MapView


def list_map_controls(view: MapView) -> list[MapControl]:
    controls = [
        ("north", "Move north", {"lat": view.lat + view.height_deg * PAN_FRACTION}),
        ("east", "Move east", {"lon": view.lon + view.width_deg * PAN_FRACTION}),
        ("south", "Move south", {"lat": view.lat - view.height_deg * PAN_FRACTION}),
        ("west", "Move west", {"lon": view.lon - view.width_deg * PAN_FRACTION}),
        ("zoom-in", "Zoom in", {"width_m": max(view.width_m // 2, MIN_WIDTH_M)}),
        ("zoom-out", "Zoom out", {"width_m": min(view.width_m * 2, MAX_WIDTH_M)}),
    ]
    return [
        MapControl(name, label, view.model_copy(update=update)) for name, label, update in controls
    ]


def format_path(line: LineString) -> str:
    return "M" + "L".join(f"{x:.1f} {y:.1f}" for x, y in line.coords)


def format_arrow_transform(line: LineString) -> str:
    tail = line.interpolate(ARROW_FRACTION - 0.01, normalized=True)
    tip = line.interpolate(ARROW_FRACTION, normalized=True)
    angle_deg = math.degrees(math.atan2(tip.y - tail.y, tip.x - tail.x))
    return f"translate({tip.x:.1f} {tip.y:.1f}) rotate({angle_deg:.0f})"


def find_label_path(road_name: str, lines: Sequence[LineString]) -> str | None:
    """Return the road's longest visible run, left to right, or None if its name would not fit."""
    visible = shapely.line_merge(MultiLineString(lines)).intersection(VIEW_BOX)
    longest = max(shapely.get_parts(visible), key=shapely.length)
    if longest.length < len(road_name) * LABEL_CHARACTER_WIDTH:
        return None
    is_left_to_right = longest.coords[0] < longest.coords[-1]
    baseline = longest if is_left_to_right else longest.reverse()
    return format_path(baseline.simplify(LABEL_SMOOTHING))
