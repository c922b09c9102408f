"""The current traffic as a phone needs it, to draw it and to apply it to offline routes."""

import math
from collections.abc import Iterable
from functools import lru_cache
from pathlib import Path
from uuid import UUID

import numpy as np
from sqlalchemy.orm import Session, defer

from clearway.map_import.versions import get_active_map_version, get_map_directory
from clearway.routing.active_map import load_traffic
from clearway.routing.geometry import encode_span_polyline, to_microdegrees
from clearway.routing.graph import Graph, Span, load_graph
from clearway.routing.graph_format import Records
from clearway.routing.traffic_overrides import TrafficOverride, resolve_traffic
from clearway.schemas import Position
from clearway.settings import StorageSettings
from clearway.traffic.models import TrafficEntry
from clearway.traffic.schemas import TrafficCondition, TrafficConditions, TrafficStretch
from clearway.traffic.service import select_current_entries, select_traffic_revision

# An imported file can cover a whole country. This many stretches are about 200 kB of JSON.
MAX_IMPORTED_STRETCH_COUNT = 2_000
CACHED_STRETCH_COUNT = 50_000
SEGMENT_COLUMNS = (TrafficEntry.from_node_ids, TrafficEntry.to_node_ids, TrafficEntry.speeds_kph)


@lru_cache(CACHED_STRETCH_COUNT)
def create_stretch(map_directory: Path, override: TrafficOverride) -> TrafficStretch:
    """Cached, because after a change every crew in an area fetches the same stretches."""
    edge, start_dm, end_dm, delay_ds = override
    polyline = encode_span_polyline(load_graph(map_directory), Span(edge, start_dm, end_dm))
    return TrafficStretch(edge, start_dm, end_dm, polyline, delay_ds)


def create_condition(
    map_directory: Path, entry: TrafficEntry, overrides: Iterable[TrafficOverride]
) -> TrafficCondition:
    return TrafficCondition(
        id=entry.id,
        kind=entry.kind,
        road_name=entry.road_name,
        note=entry.note,
        ends_at=entry.ends_at,
        stretches=[create_stretch(map_directory, override) for override in overrides],
    )


def select_nearest_overrides(
    graph: Graph, overrides: Records, position: Position
) -> list[TrafficOverride]:
    points = graph.arrays.points[graph.arrays.edge_details["first_point"][overrides["edge"]]]
    distances = np.hypot(
        points["lat"] - to_microdegrees(position.lat),
        (points["lon"] - to_microdegrees(position.lon)) * math.cos(math.radians(position.lat)),
    )
    nearest_indexes = np.sort(np.argsort(distances)[:MAX_IMPORTED_STRETCH_COUNT])
    return [TrafficOverride(*record) for record in overrides[nearest_indexes].tolist()]


def list_imported_conditions(
    session: Session, map_directory: Path, crew_position: Position
) -> list[TrafficCondition]:
    """Use the router's resolved copy of the imported speeds, and leave their arrays unread."""
    entry = session.scalar(select_current_entries(None).options(*map(defer, SEGMENT_COLUMNS)))
    if entry is None:
        return []
    revision = session.scalars(select_traffic_revision(None)).one()
    graph = load_graph(map_directory)
    congestion = load_traffic(session, graph, None, revision).congestion
    overrides = select_nearest_overrides(graph, congestion, crew_position)
    return [create_condition(map_directory, entry, overrides)]


def load_conditions(
    session: Session,
    settings: StorageSettings,
    organisation_id: UUID | None,
    crew_position: Position | None,
) -> TrafficConditions:
    map_version = get_active_map_version(session)
    map_directory = get_map_directory(settings, map_version)
    graph = load_graph(map_directory)
    own_entries = session.scalars(
        select_current_entries(organisation_id).where(TrafficEntry.organisation_id.is_not(None))
    )
    conditions = [
        create_condition(map_directory, entry, resolve_traffic(graph, entry.segment_speeds))
        for entry in own_entries
    ]
    if crew_position:
        conditions += list_imported_conditions(session, map_directory, crew_position)
    return TrafficConditions(data_version=map_version.data_version, conditions=conditions)
