"""Conversion of the sample town to OpenStreetMap data."""

import math
from collections.abc import Callable
from functools import partial
from itertools import pairwise
from pathlib import Path

from shapely import LineString, MultiLineString, Point, Polygon, prepare

from clearway.road_rules.roads import Tags
from dev.osm_document import Offset, OsmDocument, OsmReference
from dev.sample_town.geometry import (
    VERTEX_SPACING_M,
    create_curve,
    find_nearest,
    get_midpoint,
    list_corners,
)
from dev.sample_town.plan import StreetPlan, TurnRestriction
from dev.sample_town.town import Town

RIVER_HALF_WIDTH_M = 15
RIVER_BRIDGE_HALF_LENGTH_M = 26
RAILWAY_BRIDGE_HALF_LENGTH_M = 16
GROUND_CORNER_RADIUS_M = 14
HYDRANT_SPACING_M = 180
HYDRANT_OFFSET_M = 5.5
BRIDGE_TAGS = {"bridge": "yes", "layer": "1"}


def write_town(town: Town, output_path: Path) -> Path:
    return TownExporter(town).create_document().write(output_path)


def get_node_tags(town: Town) -> dict[Offset, Tags]:
    node_tags: dict[Offset, Tags] = {}
    for street in town.network.streets:
        for bollard in street.plan.bollards:
            node_tags[find_nearest(street.vertices, bollard)] = {"barrier": "bollard"}
        if street.plan.hump_spacing_m:
            step = round(street.plan.hump_spacing_m / VERTEX_SPACING_M)
            humps = set(street.vertices[step // 2 :: step]) - set(town.network.junctions)
            node_tags |= {hump: {"traffic_calming": "hump"} for hump in humps}
    return node_tags


class TownExporter:
    def __init__(self, town: Town) -> None:
        self._town = town
        self._document = OsmDocument()
        self._node_tags = get_node_tags(town)
        self._nodes: dict[Offset, OsmReference] = {}
        self._ways_by_vertex: dict[Offset, OsmReference] = {}
        self._river = LineString(create_curve(town.plan.river))
        self._roads = MultiLineString([street.line for street in town.network.streets])
        prepare([self._river, self._roads])
        # The ways of a turn restriction must end at its junction.
        self._way_ends = {self._find_junction(turn) for turn in town.plan.turn_restrictions}

    def create_document(self) -> OsmDocument:
        plan = self._town.plan
        for street in self._town.network.streets:
            self._add_line(street.vertices, partial(self._get_street_tags, street.plan))
        for restriction in plan.turn_restrictions:
            self._add_turn_restriction(restriction)
        self._add_line(create_curve(plan.railway), self._get_railway_tags)
        self._add_river()
        self._add_grounds()
        self._add_hydrants()
        for place in [*plan.places, *plan.farms]:
            self._document.add_node(place.centre, {"place": place.type, "name": place.name})
        for building in self._town.buildings:
            self._document.add_area(list_corners(building.outline), building.tags)
        for field in self._town.fields:
            self._document.add_area(list_corners(field.outline), {"landuse": field.land_use})
        return self._document

    def _add_way(self, vertices: list[Offset], tags: Tags) -> None:
        for vertex in vertices:
            if vertex not in self._nodes:
                self._nodes[vertex] = self._document.add_node(vertex, self._node_tags.get(vertex))
        way = self._document.add_way([self._nodes[vertex] for vertex in vertices], tags)
        self._ways_by_vertex |= dict.fromkeys(vertices, way)

    def _add_line(self, vertices: list[Offset], get_tags: Callable[[Offset], Tags]) -> None:
        """Add one way for each run of segments to whose midpoints `get_tags` gives equal tags."""
        segment_tags = [get_tags(get_midpoint(*segment)) for segment in pairwise(vertices)]
        start = 0
        for end in range(1, len(vertices)):
            if (
                end == len(segment_tags)
                or segment_tags[end] != segment_tags[start]
                or vertices[end] in self._way_ends
            ):
                self._add_way(vertices[start : end + 1], segment_tags[start])
                start = end

    def _get_street_tags(self, street: StreetPlan, point: Offset) -> Tags:
        tags = street.tags | ({"name": street.name} if street.name else {})
        for section in street.sections:
            if math.dist(section.centre, point) <= section.length_m / 2:
                tags |= section.tags
        if self._river.dwithin(Point(point), RIVER_BRIDGE_HALF_LENGTH_M):
            tags |= BRIDGE_TAGS
        return tags

    def _get_railway_tags(self, point: Offset) -> Tags:
        is_bridge = self._roads.dwithin(Point(point), RAILWAY_BRIDGE_HALF_LENGTH_M)
        return {"railway": "rail"} | (BRIDGE_TAGS if is_bridge else {})

    def _find_junction(self, restriction: TurnRestriction) -> Offset:
        return find_nearest(self._town.network.junctions, restriction.junction)

    def _find_way(self, point: Offset) -> OsmReference:
        return self._ways_by_vertex[find_nearest(self._ways_by_vertex, point)]

    def _add_turn_restriction(self, restriction: TurnRestriction) -> None:
        members = [
            ("from", self._find_way(restriction.approach)),
            ("via", self._nodes[self._find_junction(restriction)]),
            ("to", self._find_way(restriction.exit)),
        ]
        tags = {"type": "restriction", "restriction": restriction.restriction}
        self._document.add_relation(members, tags)

    def _add_river(self) -> None:
        plan = self._town.plan
        self._add_way(create_curve(plan.river), {"waterway": "river", "name": plan.river_name})
        banks = self._river.buffer(RIVER_HALF_WIDTH_M)
        self._document.add_area(list_corners(banks), {"natural": "water", "water": "river"})

    def _add_grounds(self) -> None:
        for ground in self._town.plan.grounds:
            core = Polygon(ground.outline).buffer(-GROUND_CORNER_RADIUS_M)
            self._document.add_area(list_corners(core.buffer(GROUND_CORNER_RADIUS_M)), ground.tags)
            for footpath in ground.footpaths:
                self._add_way(create_curve(footpath), {"highway": "footway"})

    def _add_hydrants(self) -> None:
        built_up_area = Polygon(self._town.plan.built_up_boundary)
        for street in self._town.network.streets:
            kerb = street.line.offset_curve(HYDRANT_OFFSET_M)
            for distance_m in range(HYDRANT_SPACING_M // 3, int(kerb.length), HYDRANT_SPACING_M):
                point = kerb.interpolate(distance_m)
                if built_up_area.contains(point):
                    self._document.add_node((point.x, point.y), {"emergency": "fire_hydrant"})
