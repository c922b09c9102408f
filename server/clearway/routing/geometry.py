"""Positions along edges, and their encoding as polylines."""

import math

import numpy as np
from numpy.typing import NDArray

from clearway.routing.graph import Graph, Span
from clearway.routing.graph_format import DM_PER_M, MICRODEGREES_PER_DEGREE, EdgeFlag, GraphArrays
from clearway.routing.kernels import kernel

# One row per `Span`.
SpanTable = NDArray[np.int64]

POLYLINE_CHUNK_BITS = 5
POLYLINE_CONTINUATION_BIT = 1 << POLYLINE_CHUNK_BITS
POLYLINE_CHARACTER_OFFSET = 63
MAX_POLYLINE_CHARACTERS_PER_VALUE = 6


def to_microdegrees(degrees: float) -> int:
    return math.floor(degrees * MICRODEGREES_PER_DEGREE + 0.5)


def to_degrees(microdegrees: int) -> float:
    return microdegrees / MICRODEGREES_PER_DEGREE


def to_metres(distance_dm: int) -> int:
    return (distance_dm + DM_PER_M // 2) // DM_PER_M


@kernel
def orient_offset(edge_record: np.void, offset_dm: int) -> int:
    """Convert an offset along an edge to one along its points, or back."""
    is_reversed = edge_record["flags"] & EdgeFlag.REVERSED
    return edge_record["length_dm"] - offset_dm if is_reversed else offset_dm


@kernel
def locate_offset(graph: GraphArrays, edge: int, offset_dm: int) -> tuple[int, int]:
    """Return the latitude and longitude at `offset_dm` along `edge`."""
    point_offset_dm = orient_offset(graph.edges[edge], offset_dm)
    point = graph.edge_details[edge]["first_point"] + 1
    while graph.points[point]["offset_dm"] < point_offset_dm:
        point += 1
    before, after = graph.points[point - 1], graph.points[point]
    fraction = (point_offset_dm - before["offset_dm"]) / (after["offset_dm"] - before["offset_dm"])
    return (
        before["lat"] + math.floor((after["lat"] - before["lat"]) * fraction + 0.5),
        before["lon"] + math.floor((after["lon"] - before["lon"]) * fraction + 0.5),
    )


@kernel
def list_positions(graph: GraphArrays, spans: SpanTable) -> list[tuple[int, int]]:
    """Return the line along the consecutive `spans`. It has at least two positions."""
    positions = [locate_offset(graph, spans[0, 0], spans[0, 1])]
    for edge, start_dm, end_dm in spans:
        detail = graph.edge_details[edge]
        points = graph.points[detail["first_point"] : detail["first_point"] + detail["point_count"]]
        for point in points[:: -1 if graph.edges[edge]["flags"] & EdgeFlag.REVERSED else 1]:
            if start_dm < orient_offset(graph.edges[edge], point["offset_dm"]) < end_dm:
                positions.append((point["lat"], point["lon"]))
        if end_dm > start_dm:
            positions.append(locate_offset(graph, edge, end_dm))
    if len(positions) == 1:
        positions.append(positions[0])
    return positions


@kernel
def encode_positions(graph: GraphArrays, spans: SpanTable) -> NDArray[np.uint8]:
    positions = list_positions(graph, spans)
    characters = np.empty(2 * len(positions) * MAX_POLYLINE_CHARACTERS_PER_VALUE, np.uint8)
    length = 0
    previous = (0, 0)
    for position in positions:
        for delta in (position[0] - previous[0], position[1] - previous[1]):
            value = ~(delta << 1) if delta < 0 else delta << 1
            while value >= POLYLINE_CONTINUATION_BIT:
                chunk = value % POLYLINE_CONTINUATION_BIT | POLYLINE_CONTINUATION_BIT
                characters[length] = chunk + POLYLINE_CHARACTER_OFFSET
                length += 1
                value >>= POLYLINE_CHUNK_BITS
            characters[length] = value + POLYLINE_CHARACTER_OFFSET
            length += 1
        previous = position
    return characters[:length]


def encode_polyline(graph: Graph, spans: SpanTable) -> str:
    """Return the consecutive `spans` in Google's polyline format, at precision 6."""
    return encode_positions(graph.arrays, spans).tobytes().decode("ascii")


def encode_span_polyline(graph: Graph, span: Span) -> str:
    return encode_polyline(graph, np.array([span], np.int64))
