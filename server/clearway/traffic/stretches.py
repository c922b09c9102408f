"""Stretches of road between two junctions, named as an administrator knows them."""

import math
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import pairwise, starmap

from pydantic import ConfigDict

from clearway.places.candidates import estimate_distance_m
from clearway.routing.graph import Graph
from clearway.routing.road_stretches import RoadStretch
from clearway.routing.segment_speeds import SegmentSpeed
from clearway.routing.traffic_overrides import find_matches
from clearway.schemas import Position

UNNAMED_ROAD = "Unnamed road"
DIRECTION_LABELS = ("Northbound", "Eastbound", "Southbound", "Westbound")


class StretchKey(Position):
    """Identifies one direction of a stretch in a form, by its start and its first segment."""

    model_config = ConfigDict(frozen=True)

    from_node_id: int
    to_node_id: int


@dataclass(frozen=True)
class DirectedStretch:
    road_name: str
    node_ids: Sequence[int]
    positions: Sequence[Position]

    @property
    def key(self) -> StretchKey:
        start = self.positions[0]
        return StretchKey(
            lat=start.lat, lon=start.lon, from_node_id=self.node_ids[0], to_node_id=self.node_ids[1]
        )

    @property
    def length_m(self) -> float:
        return sum(starmap(estimate_distance_m, pairwise(self.positions)))

    @property
    def direction_label(self) -> str:
        start = self.positions[0]
        # A loop ends where it starts, so its first segment gives its direction.
        end = self.positions[1] if self.positions[-1] == start else self.positions[-1]
        east_deg = (end.lon - start.lon) * math.cos(math.radians(start.lat))
        bearing_deg = math.degrees(math.atan2(east_deg, end.lat - start.lat))
        return DIRECTION_LABELS[round(bearing_deg / 90) % len(DIRECTION_LABELS)]


@dataclass(frozen=True)
class StretchOption:
    """One row of the editor's list, and one line on its map."""

    index: int
    description: str
    positions: Sequence[Position]
    directions: list[DirectedStretch]


def get_road_name(stretch: RoadStretch) -> str:
    return stretch.road_name or stretch.road_number or UNNAMED_ROAD


def list_directions(stretch: RoadStretch) -> list[DirectedStretch]:
    directions = [
        DirectedStretch(get_road_name(stretch), stretch.node_ids[::step], stretch.positions[::step])
        for step in (1, -1)
    ]
    return sorted(directions, key=lambda direction: direction.direction_label)


def describe_stretch(stretch: RoadStretch, road_names_by_node: dict[int, set[str]]) -> str:
    ignored_names = {get_road_name(stretch), UNNAMED_ROAD}
    first_name, last_name = (
        min(road_names_by_node[stretch.node_ids[end]] - ignored_names, default=None)
        for end in (0, -1)
    )
    if first_name and last_name and first_name != last_name:
        return f"{first_name} to {last_name}"
    if first_name or last_name:
        return f"At {first_name or last_name}"
    return "No named junction"


def find_routable_keys(graph: Graph, stretches: Sequence[RoadStretch]) -> set[StretchKey]:
    """Omit directions that no route can take, such as the wrong way along a carriageway."""
    keys = [direction.key for stretch in stretches for direction in list_directions(stretch)]
    first_segments = [SegmentSpeed(key.from_node_id, key.to_node_id, speed_kph=0) for key in keys]
    return {keys[match.segment_index] for match in find_matches(graph, first_segments)}


def create_options(graph: Graph, stretches: Sequence[RoadStretch]) -> list[StretchOption]:
    road_names_by_node: dict[int, set[str]] = defaultdict(set)
    for stretch in stretches:
        for end in (0, -1):
            road_names_by_node[stretch.node_ids[end]].add(get_road_name(stretch))
    routable_keys = find_routable_keys(graph, stretches)
    options = [
        StretchOption(
            index,
            describe_stretch(stretch, road_names_by_node),
            stretch.positions,
            [direction for direction in list_directions(stretch) if direction.key in routable_keys],
        )
        for index, stretch in enumerate(stretches)
    ]
    return [option for option in options if option.directions]


def join_distinct(labels: Iterable[str]) -> str:
    return ", ".join(dict.fromkeys(labels))


def describe_extent(selection: Sequence[DirectedStretch]) -> str:
    """Return the length and direction of `selection`, e.g. "240 m, both directions"."""
    lengths_m = {frozenset(stretch.node_ids): stretch.length_m for stretch in selection}
    if len(selection) == 2 * len(lengths_m):
        directions = "both directions"
    else:
        directions = join_distinct(stretch.direction_label.lower() for stretch in selection)
    return f"{sum(lengths_m.values()):,.0f} m, {directions}"
