"""Closures and congestion as a sparse list of spans, which a search consults beside the graph."""

import heapq
from bisect import bisect_left
from collections.abc import Iterable, Iterator, Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from clearway.routing.costs import IMPASSABLE, OVERRIDE, get_free_flow_duration_ds
from clearway.routing.geometry import orient_offset
from clearway.routing.graph import Graph
from clearway.routing.graph_format import KPH_PER_MPS, EdgeFlag, GraphArrays, Records
from clearway.routing.kernels import kernel
from clearway.routing.projection import Snap, is_same_point, list_snaps, move_snap
from clearway.routing.segment_speeds import SegmentSpeed
from clearway.schemas import Position

MAX_BLOCKED_POSITION_DISTANCE_DM = 500
NO_OVERRIDES = np.zeros(0, OVERRIDE)


class TrafficOverride(NamedTuple):
    edge: int
    start_dm: int
    end_dm: int
    delay_ds: int
    """The time added to the whole span, or IMPASSABLE for a closure."""


class SegmentMatch(NamedTuple):
    override: TrafficOverride
    segment_index: int


class Traffic(NamedTuple):
    """Sorted `OVERRIDE` records."""

    closures: Records = NO_OVERRIDES
    congestion: Records = NO_OVERRIDES
    closures_and_congestion: Records = NO_OVERRIDES


NO_TRAFFIC = Traffic()


@kernel
def create_override(
    graph: GraphArrays, edge: int, points: tuple[int, int], speed_kph: int
) -> TrafficOverride:
    start_dm = orient_offset(graph.edges[edge], graph.points[points[0]]["offset_dm"])
    end_dm = orient_offset(graph.edges[edge], graph.points[points[1]]["offset_dm"])
    if speed_kph == 0:
        return TrafficOverride(edge, start_dm, end_dm, IMPASSABLE)
    free_flow_ds = get_free_flow_duration_ds(graph.edges[edge], start_dm, end_dm)
    congested_ds = int((end_dm - start_dm) * KPH_PER_MPS / speed_kph)
    return TrafficOverride(edge, start_dm, end_dm, max(congested_ds - free_flow_ds, 0))


@kernel
def match_segments(
    graph: GraphArrays, segments: NDArray[np.int64], first_ranks: NDArray[np.int64]
) -> list[SegmentMatch]:
    """`first_ranks` holds the position in `node_order` of each segment's first node."""
    matches = []
    first_points = graph.edge_details["first_point"]
    for index, (from_node_id, to_node_id, speed_kph) in enumerate(segments):
        for point in graph.node_order[first_ranks[index] :]:
            if graph.node_ids[point] != from_node_id:
                break
            # The edges that share a geometry are adjacent, and this is the last of them.
            for edge in range(np.searchsorted(first_points, point + 1) - 1, -1, -1):
                end_point = first_points[edge] + graph.edge_details[edge]["point_count"]
                if end_point <= point:
                    break
                to_point = (
                    point - 1 if graph.edges[edge]["flags"] & EdgeFlag.REVERSED else point + 1
                )
                is_on_edge = first_points[edge] <= to_point < end_point
                if is_on_edge and graph.node_ids[to_point] == to_node_id:
                    override = create_override(graph, edge, (point, to_point), speed_kph)
                    matches.append(SegmentMatch(override, index))
    return matches


def find_matches(graph: Graph, segment_speeds: Sequence[SegmentSpeed]) -> list[SegmentMatch]:
    segments = np.array(segment_speeds, np.int64).reshape(-1, len(SegmentSpeed._fields))
    arrays = graph.arrays
    first_ranks = np.searchsorted(arrays.node_ids, segments[:, 0], sorter=arrays.node_order)
    return match_segments(arrays, segments, first_ranks)


def count_matched_segments(graph: Graph, segment_speeds: Sequence[SegmentSpeed]) -> int:
    return len({match.segment_index for match in find_matches(graph, segment_speeds)})


def resolve_traffic(graph: Graph, segment_speeds: Sequence[SegmentSpeed]) -> list[TrafficOverride]:
    """Return sorted overrides. Of two speeds for one segment the lower counts."""
    overrides: list[TrafficOverride] = []
    for override, _ in sorted(find_matches(graph, segment_speeds)):
        if merged := overrides and merge_overrides(overrides[-1], override):
            overrides[-1] = merged
        elif override.delay_ds != 0:
            overrides.append(override)
    return overrides


def merge_overrides(first: TrafficOverride, second: TrafficOverride) -> TrafficOverride | None:
    """Return one override for two in sorted order, or None if both are needed."""
    if first.edge != second.edge or first.end_dm < second.start_dm:
        return None
    if first.delay_ds == second.delay_ds == IMPASSABLE:
        # A vehicle inside one closure may drive out of it, but not on into an adjoining one.
        return first._replace(end_dm=second.end_dm)
    if first.end_dm == second.end_dm:
        return first if first.delay_ds == IMPASSABLE else second
    return None


def create_traffic(overrides: Sequence[TrafficOverride]) -> Traffic:
    records = np.array(overrides, OVERRIDE)
    is_closure = records["delay_ds"] == IMPASSABLE
    return Traffic(records[is_closure], records[~is_closure], records)


def add_blocked_positions(
    graph: Graph, overrides: Records, positions: Iterable[Position]
) -> Records:
    """Return `overrides` with a closure of no length on the road closest to each position."""
    closures = []
    for position in positions:
        snaps = list(list_snaps(graph, position, MAX_BLOCKED_POSITION_DISTANCE_DM))
        closures += [
            TrafficOverride(snap.edge, snap.offset_dm, snap.offset_dm, IMPASSABLE)
            for snap in snaps
            if is_same_point(snaps[0], snap)
        ]
    if not closures:
        return overrides
    records = np.array(sorted(closures), OVERRIDE)
    return np.insert(overrides, np.searchsorted(overrides["edge"], records["edge"]), records)


def add_closure_snaps(graph: Graph, snaps: Iterable[Snap], overrides: Records) -> Iterator[Snap]:
    """Merge into `snaps`, by distance, the points where a closure stops a vehicle short of one."""
    pending: list[Snap] = []
    for snap in snaps:
        while pending and pending[0] < snap:
            yield heapq.heappop(pending)
        yield snap
        first = bisect_left(overrides["edge"], snap.edge)
        on_edge = overrides[first : bisect_left(overrides["edge"], snap.edge + 1, first)]
        for _, start_dm, _, delay_ds in on_edge.tolist():
            if delay_ds == IMPASSABLE and 0 < start_dm < snap.offset_dm:
                heapq.heappush(pending, move_snap(graph, snap, start_dm))
    yield from sorted(pending)
