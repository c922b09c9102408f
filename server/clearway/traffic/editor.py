"""The form that adds a closure or congestion. Moving its map submits it without saving."""

import math
from collections import defaultdict
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from itertools import pairwise
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import BaseModel, Field, Json
from shapely import LineString

from clearway.routing.graph import Graph
from clearway.routing.road_stretches import RoadStretch, list_road_stretches
from clearway.routing.segment_speeds import SegmentSpeed
from clearway.schemas import UserText
from clearway.traffic.models import TrafficEntry
from clearway.traffic.road_map import VIEW_BOX, MapView, lay_out_labels
from clearway.traffic.schemas import TrafficKind
from clearway.traffic.stretches import (
    UNNAMED_ROAD,
    DirectedStretch,
    StretchKey,
    StretchOption,
    create_options,
    describe_extent,
    join_distinct,
    list_directions,
)

CLOSED_SPEED_KPH = 0
CONDITION_LABELS_BY_SPEED_KPH = {
    CLOSED_SPEED_KPH: "Closed",
    3: "Standstill, 2 mph",
    8: "Queuing, 5 mph",
    16: "Slow, 10 mph",
    32: "Slow, 20 mph",
    64: "Slow, 40 mph",
}
MAX_DURATION = timedelta(days=366)
MAX_NOTE_LENGTH = 120
MAX_SELECTION_COUNT = 400
KEY_SEARCH_RADIUS_M = 5


class EntryForm(BaseModel):
    view: Json[MapView]
    stretch_keys: Annotated[list[Json[StretchKey]], Field(max_length=MAX_SELECTION_COUNT)] = []
    speed_kph: int = CLOSED_SPEED_KPH
    ends_at: str = ""
    note: Annotated[UserText, Field(max_length=MAX_NOTE_LENGTH)] = ""


@dataclass(frozen=True)
class RoadGroup:
    name: str
    is_named: bool
    options: list[StretchOption]


def find_selected_stretches(graph: Graph, form: EntryForm) -> list[RoadStretch]:
    return [
        stretch
        for key in form.stretch_keys
        for stretch in list_road_stretches(graph, key, KEY_SEARCH_RADIUS_M)
        if any(direction.key == key for direction in list_directions(stretch))
    ]


def resolve_selection(graph: Graph, form: EntryForm) -> list[DirectedStretch]:
    """Return the selected directions, without any that a new map import has removed."""
    directions_by_key = {
        direction.key: direction
        for stretch in find_selected_stretches(graph, form)
        for direction in list_directions(stretch)
    }
    return [direction for key, direction in directions_by_key.items() if key in form.stretch_keys]


def list_editor_stretches(graph: Graph, form: EntryForm) -> list[RoadStretch]:
    """Return the stretches that are in view or selected, nearest to the view's centre first."""
    view = form.view
    half_diagonal_m = view.width_m / math.sqrt(2)
    visible = [
        stretch
        for stretch in list_road_stretches(graph, view, half_diagonal_m)
        if view.project_line(stretch.positions).intersects(VIEW_BOX)
    ]
    distinct = {
        tuple(stretch.node_ids): stretch
        for stretch in visible + find_selected_stretches(graph, form)
    }
    centre = VIEW_BOX.centroid
    return sorted(
        distinct.values(), key=lambda stretch: view.project_line(stretch.positions).distance(centre)
    )


def list_road_groups(graph: Graph, form: EntryForm) -> list[RoadGroup]:
    options_by_name: dict[str, list[StretchOption]] = defaultdict(list)
    for option in create_options(graph, list_editor_stretches(graph, form)):
        options_by_name[option.directions[0].road_name].append(option)
    names = sorted(options_by_name, key=lambda name: name == UNNAMED_ROAD)
    return [RoadGroup(name, name != UNNAMED_ROAD, options_by_name[name]) for name in names]


def lay_out_road_names(roads: list[RoadGroup], view: MapView) -> dict[str, LineString]:
    lines_by_road_name = {
        road.name: [view.project_line(option.positions) for option in road.options]
        for road in roads
        if road.is_named
    }
    return lay_out_labels(lines_by_road_name)


def parse_end_time(text: str, time_zone: ZoneInfo) -> datetime | None:
    """A time that occurs twice, when the clocks go back, means its second occurrence."""
    try:
        return datetime.strptime(text, "%Y-%m-%dT%H:%M").replace(tzinfo=time_zone, fold=1)
    except ValueError:
        return None


def find_form_errors(
    form: EntryForm, selection: list[DirectedStretch], time_zone: ZoneInfo
) -> dict[str, str]:
    errors = {}
    if len(selection) < len(set(form.stretch_keys)):
        errors["stretch_keys"] = "The map has just been updated. Check the selected stretches."
    elif not selection:
        errors["stretch_keys"] = "Select at least one stretch of road."
    if form.speed_kph not in CONDITION_LABELS_BY_SPEED_KPH:
        errors["speed_kph"] = "Choose a condition from the list."
    now = datetime.now(UTC)
    ends_at = parse_end_time(form.ends_at, time_zone)
    if ends_at is None or not now < ends_at <= now + MAX_DURATION:
        errors["ends_at"] = "Enter a time in the future, within a year."
    return errors


def create_entry(
    form: EntryForm, selection: list[DirectedStretch], time_zone: ZoneInfo
) -> TrafficEntry:
    return TrafficEntry(
        kind=TrafficKind.CLOSURE if form.speed_kph == CLOSED_SPEED_KPH else TrafficKind.CONGESTION,
        road_name=join_distinct(stretch.road_name for stretch in selection),
        extent_label=describe_extent(selection),
        note=form.note or None,
        ends_at=parse_end_time(form.ends_at, time_zone),
        segment_speeds=[
            SegmentSpeed(from_node_id, to_node_id, form.speed_kph)
            for stretch in selection
            for from_node_id, to_node_id in pairwise(stretch.node_ids)
        ],
    )
