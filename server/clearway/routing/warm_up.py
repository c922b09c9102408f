"""Compilation of the kernels ahead of the first request."""

from functools import cache
from zoneinfo import ZoneInfo

import numpy as np

from clearway.routing import graph_format
from clearway.routing.driving_times import STANDARD_AMBULANCE
from clearway.routing.graph import Graph
from clearway.routing.graph_format import GraphArrays, GraphTables
from clearway.routing.projection import iterate_snaps, move_snap
from clearway.routing.schemas import RouteRequest
from clearway.routing.service import compare_routes
from clearway.routing.traffic_overrides import create_traffic, resolve_traffic


def create_loop_graph() -> Graph:
    """Return the smallest graph on which a request runs every kernel: an edge that joins itself."""
    arrays = GraphArrays(
        edges=np.zeros(1, graph_format.EDGE),
        edge_details=np.zeros(1, graph_format.EDGE_DETAIL),
        turns=np.zeros(1, graph_format.TURN),
        entries=np.zeros(1, graph_format.ENTRY),
        points=np.array([(0, 0, 0), (1, 0, 1)], graph_format.POINT),
        hump_offsets_dm=np.zeros(0, np.int32),
        landmarks=np.zeros((1, 2 * graph_format.LANDMARK_COUNT), np.uint16),
        page_bounds=np.zeros(1, graph_format.BOUNDS),
        block_bounds=np.zeros(1, graph_format.BOUNDS),
        text_bytes=np.zeros(0, np.uint8),
        text_offsets=np.zeros(2, np.int32),
        node_ids=np.arange(2),
        node_order=np.arange(2),
    )
    arrays.edges[["duration_ds", "length_dm", "turn_count", "entry_count"]] = 1
    arrays.edge_details["point_count"] = 2
    # Numba compiles separately for read-only arrays, which those of a mapped file are.
    for array in arrays:
        array.flags.writeable = False
    return Graph(arrays, GraphTables(graph_format.FORMAT_VERSION, 1, (), ((),), ((),)))


@cache
def compile_kernels() -> None:
    """Load every kernel from the cache on disk, compiling any that is not there."""
    graph = create_loop_graph()
    position = {"lat": 0, "lon": 0}
    request = RouteRequest.model_validate(
        {"origin": position, "destination": position, "profile": STANDARD_AMBULANCE}
    )
    move_snap(graph, next(iterate_snaps(graph, request.origin, "origin")), 0)
    compare_routes(graph, create_traffic(resolve_traffic(graph, [])), request, ZoneInfo("UTC"))
