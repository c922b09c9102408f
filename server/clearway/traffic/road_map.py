"""The geometry of the editor's SVG map, in the units of its view box."""

import math
from collections.abc import Iterable, Mapping, Sequence
from itertools import pairwise
from typing import Annotated, NamedTuple

import shapely
from pydantic import Field
from shapely import LineString, MultiLineString
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from clearway.map_features.models import WGS84_SRID, MapBuilding
from clearway.map_import.versions import get_active_map_version
from clearway.places.candidates import METRES_PER_DEGREE
from clearway.schemas import Position

VIEW_BOX_SIDE = 640
VIEW_BOX = shapely.box(0, 0, VIEW_BOX_SIDE, VIEW_BOX_SIDE)
MIN_WIDTH_M = 200
DEFAULT_WIDTH_M = 400
MAX_WIDTH_M = 1600
PAN_FRACTION = 0.4
MAX_WIDTH_WITH_BUILDINGS_M = 800
BUILDING_PRECISION = 0.25
# Sized for the larger labels that editor.css sets on a phone.
LABEL_CHARACTER_WIDTH = 13
LABEL_GAP = 28
# Clear of the edges, and of the scale bar and the attribution along the bottom.
LABEL_AREA = shapely.box(LABEL_GAP, LABEL_GAP, VIEW_BOX_SIDE - LABEL_GAP, VIEW_BOX_SIDE - 56)
STRAIGHT_TOLERANCE = 6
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
    controls: list[tuple[str, str, dict[str, float]]] = [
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


def find_label_baseline(road_name: str, lines: Sequence[LineString]) -> LineString | None:
    """Return the middle of the road's longest visible straight, or None if the name is longer."""
    visible = shapely.line_merge(MultiLineString(lines)).intersection(LABEL_AREA)
    straights = [
        # Sorting the ends makes the text run from left to right.
        LineString(sorted(ends))
        for part in shapely.get_parts(visible.simplify(STRAIGHT_TOLERANCE))
        for ends in pairwise(part.coords)
    ]
    longest = max(straights, key=lambda straight: straight.length, default=LineString())
    margin = (longest.length - len(road_name) * LABEL_CHARACTER_WIDTH) / 2
    if margin <= 0:
        return None
    return LineString([longest.interpolate(margin), longest.interpolate(-margin)])


def lay_out_labels(lines_by_road_name: Mapping[str, Sequence[LineString]]) -> dict[str, LineString]:
    """Return a baseline for each name that fits without touching an earlier one."""
    baselines: dict[str, LineString] = {}
    for road_name, lines in lines_by_road_name.items():
        baseline = find_label_baseline(road_name, lines)
        if baseline and all(baseline.distance(other) > LABEL_GAP for other in baselines.values()):
            baselines[road_name] = baseline
    return baselines


def load_building_paths(session: Session, view: MapView) -> Sequence[str]:
    if view.width_m > MAX_WIDTH_WITH_BUILDINGS_M:
        return []
    west, north = view.lon - view.width_deg / 2, view.lat + view.height_deg / 2
    east, south = west + view.width_deg, north - view.height_deg
    scales = (VIEW_BOX_SIDE / view.width_deg, VIEW_BOX_SIDE / view.height_deg)
    # ST_AsSVG negates y, which completes the projection of `MapView.project_line`.
    outline = func.ST_TransScale(MapBuilding.geometry, -west, -north, *scales)
    return session.scalars(
        select(func.ST_AsSVG(func.ST_SnapToGrid(outline, BUILDING_PRECISION))).where(
            MapBuilding.map_version_id == get_active_map_version(session).id,
            MapBuilding.geometry.intersects(
                func.ST_MakeEnvelope(west, south, east, north, WGS84_SRID)
            ),
        )
    ).all()
