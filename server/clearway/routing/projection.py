"""Projection of a position onto the edges around it.

The phone must get the same integers, so this module uses only the floating-point operations that
IEEE 754 defines exactly: the four arithmetic ones, the square root and the floor.
"""

import math
from collections.abc import Iterator, Sequence
from itertools import islice
from typing import NamedTuple

import numpy as np

from clearway.routing.errors import OutsideCoverageError
from clearway.routing.geometry import locate_offset, orient_offset, to_microdegrees
from clearway.routing.graph import Graph
from clearway.routing.graph_format import (
    DM_PER_M,
    DM_PER_MICRODEGREE,
    EDGES_PER_BLOCK,
    EDGES_PER_PAGE,
    EdgeFlag,
    GraphArrays,
)
from clearway.routing.kernels import PlainTuple, inline_kernel, kernel
from clearway.schemas import Position

COVERAGE_RADIUS_DM = 20_000
SEARCH_RADII_DM = (600, 1200, 3000, COVERAGE_RADIUS_DM)
SAME_POINT_TOLERANCE_DM = 10
BLOCKS_PER_PAGE = EDGES_PER_PAGE // EDGES_PER_BLOCK
RADIANS_PER_MICRODEGREE = math.pi / 180_000_000
UNIT_VECTOR_LENGTH = 1000


class Snap(NamedTuple):
    """The point of an edge that is closest to a position. Snaps sort by distance, then edge."""

    distance_dm: int
    edge: int
    offset_dm: int
    east_dm: int
    north_dm: int
    """With `east_dm`, the vector from the position to the point."""
    direction_east: int
    direction_north: int
    """With `direction_east`, the direction of travel there, of length UNIT_VECTOR_LENGTH."""
    length_dm: int
    rule: int
    flags: int
    road_class: int
    name: int
    number: int


@kernel
def get_longitude_scale(lat: int) -> float:
    """Return the decimetres per microdegree of longitude, from a Taylor series of the cosine."""
    radians = lat * RADIANS_PER_MICRODEGREE
    square = radians * radians
    cosine = 1 - square / 2 * (1 - square / 12 * (1 - square / 30 * (1 - square / 56)))
    return cosine * DM_PER_MICRODEGREE


@inline_kernel
def project_onto_edge(graph: GraphArrays, edge: int, lat: int, lon: int) -> Snap:
    record, detail = graph.edges[edge], graph.edge_details[edge]
    scale = get_longitude_scale(lat)
    min_square = math.inf
    closest = (0.0, 0.0, 0.0, 0.0, 0.0)
    for point in range(detail["first_point"], detail["first_point"] + detail["point_count"] - 1):
        start, end = graph.points[point], graph.points[point + 1]
        x, y = (start["lon"] - lon) * scale, (start["lat"] - lat) * DM_PER_MICRODEGREE
        dx = (end["lon"] - start["lon"]) * scale
        dy = (end["lat"] - start["lat"]) * DM_PER_MICRODEGREE
        fraction = min(max(-(x * dx + y * dy) / max(dx * dx + dy * dy, 1.0), 0.0), 1.0)
        east, north = x + fraction * dx, y + fraction * dy
        if east * east + north * north < min_square:
            min_square = east * east + north * north
            offset = start["offset_dm"] + fraction * (end["offset_dm"] - start["offset_dm"])
            closest = (offset, east, north, dx, dy)

    offset, east, north, dx, dy = closest
    sign = -1 if record["flags"] & EdgeFlag.REVERSED else 1
    normaliser = sign * UNIT_VECTOR_LENGTH / max(math.sqrt(dx * dx + dy * dy), 1.0)
    return Snap(
        distance_dm=math.floor(math.sqrt(min_square) + 0.5),
        edge=edge,
        offset_dm=orient_offset(graph.edges[edge], math.floor(offset + 0.5)),
        east_dm=math.floor(east + 0.5),
        north_dm=math.floor(north + 0.5),
        direction_east=math.floor(dx * normaliser + 0.5),
        direction_north=math.floor(dy * normaliser + 0.5),
        length_dm=record["length_dm"],
        rule=record["rule"],
        flags=record["flags"],
        road_class=detail["road_class"],
        name=detail["name"],
        number=detail["number"],
    )


@kernel
def is_box_within(bounds: np.void, lat: int, lon: int, radius_dm: int) -> bool:
    north = max(bounds["min_lat"] - lat, lat - bounds["max_lat"]) * DM_PER_MICRODEGREE
    east = max(bounds["min_lon"] - lon, lon - bounds["max_lon"]) * get_longitude_scale(lat)
    return bool(max(north, east) <= radius_dm + 1)


@kernel
def find_snaps(graph: GraphArrays, lat: int, lon: int, radius_dm: int) -> Sequence[PlainTuple]:
    snaps = []
    for page in range(len(graph.page_bounds)):
        if not is_box_within(graph.page_bounds[page], lat, lon, radius_dm):
            continue
        end_block = min((page + 1) * BLOCKS_PER_PAGE, len(graph.block_bounds))
        for block in range(page * BLOCKS_PER_PAGE, end_block):
            if not is_box_within(graph.block_bounds[block], lat, lon, radius_dm):
                continue
            end_edge = min((block + 1) * EDGES_PER_BLOCK, len(graph.edges))
            for edge in range(block * EDGES_PER_BLOCK, end_edge):
                snap = project_onto_edge(graph, edge, lat, lon)
                if snap.distance_dm <= radius_dm:
                    snaps.append(snap[:])
    return snaps


def list_snaps(graph: Graph, position: Position, radius_dm: int) -> Iterator[Snap]:
    """Yield a snap for each edge within `radius_dm`, closest first."""
    lat, lon = to_microdegrees(position.lat), to_microdegrees(position.lon)
    return map(Snap._make, sorted(find_snaps(graph.arrays, lat, lon, radius_dm)))


def iterate_snaps(graph: Graph, position: Position, field_name: str) -> Iterator[Snap]:
    """Yield the snaps of `position` from the closest outwards, searching only as far as needed."""
    yielded_count = 0
    for radius_dm in SEARCH_RADII_DM:
        for snap in islice(list_snaps(graph, position, radius_dm), yielded_count, None):
            yielded_count += 1
            yield snap
    if yielded_count == 0:
        raise OutsideCoverageError(
            f"{field_name} is more than {COVERAGE_RADIUS_DM // DM_PER_M} m from any drivable road"
        )


def move_snap(graph: Graph, snap: Snap, offset_dm: int) -> Snap:
    """Return the snap of the same position at another offset of the same edge."""
    old_lat, old_lon = locate_offset(graph.arrays, snap.edge, snap.offset_dm)
    lat, lon = locate_offset(graph.arrays, snap.edge, offset_dm)
    east_dm = snap.east_dm + math.floor((lon - old_lon) * get_longitude_scale(lat) + 0.5)
    north_dm = snap.north_dm + math.floor((lat - old_lat) * DM_PER_MICRODEGREE + 0.5)
    distance_dm = max(math.isqrt(east_dm * east_dm + north_dm * north_dm), snap.distance_dm)
    return snap._replace(
        distance_dm=distance_dm, offset_dm=offset_dm, east_dm=east_dm, north_dm=north_dm
    )


def is_same_point(first: Snap, second: Snap) -> bool:
    """Return whether two snaps of one position coincide, as those at a junction do."""
    separation_dm = max(abs(first.east_dm - second.east_dm), abs(first.north_dm - second.north_dm))
    return separation_dm <= SAME_POINT_TOLERANCE_DM
