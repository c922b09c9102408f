"""Layout of the streets. Streets that meet share a vertex with identical coordinates."""

import math
from dataclasses import dataclass
from functools import cached_property

import shapely
from shapely import LineString, Point

from dev.osm_document import Offset
from dev.sample_town.geometry import create_curve, find_nearest, list_corners
from dev.sample_town.plan import Roundabout, StreetPlan, TownPlan

SNAP_DISTANCE_M = 25
JUNCTION_MERGE_DISTANCE_M = 12
ROUNDABOUT_VERTEX_COUNT = 48


@dataclass(frozen=True)
class Street:
    plan: StreetPlan
    vertices: list[Offset]

    @cached_property
    def line(self) -> LineString:
        return LineString(self.vertices)


class StreetNetwork:
    def __init__(self, plan: TownPlan) -> None:
        self.streets = [create_roundabout(roundabout) for roundabout in plan.roundabouts]
        self.junctions: list[Offset] = []
        for street_plan in plan.streets:
            self._add_street(street_plan)

    def _add_street(self, plan: StreetPlan) -> None:
        control_points = [self._snap(plan.path[0]), *plan.path[1:-1], self._snap(plan.path[-1])]
        if not plan.is_grade_separated:
            control_points = self._insert_crossroads(control_points)
        self.streets.append(Street(plan, create_curve(control_points)))

    def _snap(self, point: Offset) -> Offset:
        """Return the junction for `point` on an existing street, or `point` if none is near."""
        for junction in self.junctions:
            if math.dist(junction, point) < JUNCTION_MERGE_DISTANCE_M:
                return junction
        vertex = find_nearest((v for street in self.streets for v in street.vertices), point)
        if math.dist(vertex, point) > SNAP_DISTANCE_M:
            return point
        self.junctions.append(vertex)
        return vertex

    def _insert_crossroads(self, control_points: list[Offset]) -> list[Offset]:
        line = LineString(create_curve(control_points))
        others = [street.line for street in self.streets if not street.plan.is_grade_separated]
        ends = [control_points[0], control_points[-1]]
        crossings = shapely.get_coordinates(shapely.intersection(line, others)).tolist()
        crossroads = [self._snap((x, y)) for x, y in crossings if is_clear_of((x, y), ends)]
        bends = [point for point in control_points[1:-1] if is_clear_of(point, crossroads)]
        return sorted([*ends, *crossroads, *bends], key=lambda point: line.project(Point(point)))


def is_clear_of(point: Offset, others: list[Offset]) -> bool:
    return all(math.dist(point, other) > SNAP_DISTANCE_M for other in others)


def create_roundabout(roundabout: Roundabout) -> Street:
    circle = Point(roundabout.centre).buffer(
        roundabout.radius_m, quad_segs=ROUNDABOUT_VERTEX_COUNT // 4
    )
    corners = list_corners(shapely.orient_polygons(circle, exterior_cw=True))
    tags = {"highway": roundabout.highway, "junction": "roundabout", "maxspeed": "30 mph"}
    plan = StreetPlan.model_construct(name=roundabout.name, path=[], tags=tags)
    return Street(plan, [*corners, corners[0]])
