"""The routing graph's format, which the import writes and both routers read.

A graph is a directory with one `.npy` file for each field of `GraphArrays`, and `graph.json`
(`GraphTables`). Records are little-endian and every field is aligned to its own size.

Units are integers: microdegrees, decimetres (`_dm`) and tenths of a second (`_ds`).

An *edge* is one direction of a road between two vertices. A vertex is a junction, the end of an OSM
way, or a node that has a rule, such as a gate. A *turn* joins two edges, and carries the rule of
its node and of any turn restriction. Directions and turns that no profile may use are absent. A
restriction on a sequence of three or more edges diverts that sequence onto duplicates of its edges,
so a search needs no memory beyond its current edge. A U-turn is kept only where it can help.

Edges are sorted along a Hilbert curve, and those that share a geometry are adjacent. Page `p` is
edges `p * EDGES_PER_PAGE` up to the next multiple. Indexes are global, and a page's share of every
array is one slice:

- `edges`, `edge_details`, `landmarks`, `block_bounds` and `page_bounds` by position;
- `turns` and `entries` from the `first_*` of its first edge to the end of its last edge's range;
- `points` and `hump_offsets_dm` likewise; neighbouring pages may share one geometry.

Texts are shared between pages, so a page needs those that its `edge_details` name. `node_ids` and
`node_order` serve only to resolve traffic on the server.
"""

from dataclasses import dataclass
from enum import IntEnum
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from clearway.road_rules.lanes import MarkedLane
from clearway.road_rules.restrictions import Restriction

FORMAT_VERSION = 1
EDGES_PER_PAGE = 1024
EDGES_PER_BLOCK = 16
LANDMARK_COUNT = 16
MAX_LANDMARK_DISTANCE = 0xFFFF
MICRODEGREES_PER_DEGREE = 1_000_000
DM_PER_MICRODEGREE = 1.11195
DM_PER_M = 10
DS_PER_S = 10
KPH_PER_MPS = 3.6
U_TURN_DURATION_DS = 600

Records = NDArray[np.void]


class EdgeFlag(IntEnum):
    REVERSED = 1
    """The edge runs from the last of its points to the first."""
    DUPLICATE = 2
    """A copy that is reached only along a restricted sequence, so no route starts on it."""
    MAIN_NETWORK = 4
    """One of a large set of edges that every profile can drive between."""
    DETACHED = 8
    """Part of a fragment that no road joins to the rest of the map."""
    TUNNEL = 16
    ROUNDABOUT = 32
    SLIP_ROAD = 64
    ALLEY = 128
    NARROW = 256
    ONE_WAY = 512
    NO_ENTRY = 1024
    """The edge runs against a one-way street that has no contraflow lane."""
    PRIVATE = 2048
    """A drive, car park or the like, which a driver does not count as a road."""


class TurnManeuver(IntEnum):
    NONE = 0
    TURN = 1
    KEEP_LEFT = 2
    KEEP_RIGHT = 3
    KEEP_AHEAD = 4
    U_TURN = 5
    ENTER_ROUNDABOUT = 6
    EXIT_ROUNDABOUT = 7
    CROSS_ROUNDABOUT = 8
    """Entry and exit at one node, as at a mini-roundabout."""


def define_record(**field_types: str) -> np.dtype[np.void]:
    return np.dtype(list(field_types.items()), align=True)


# What a search reads.
EDGE = define_record(
    first_turn="<i4",
    first_entry="<i4",
    duration_ds="<i4",
    length_dm="<i4",
    rule="<u2",
    flags="<u2",
    hump_count="<u2",
    turn_count="u1",
    entry_count="u1",
)
# What only snapping and guidance read.
EDGE_DETAIL = define_record(
    first_point="<i4",
    first_hump="<i4",
    opposite_edge="<i4",  # -1 if there is none
    name="<i4",  # This and the next two index the texts. Text 0 is empty.
    number="<i4",
    signpost="<i4",
    point_count="<u2",
    start_bearing_deg="<i2",
    end_bearing_deg="<i2",
    lane_layout="<u2",
    speed_limit_kph="u1",  # 0 if unknown
    road_class="u1",
)
TURN = define_record(
    to_edge="<i4",
    duration_ds="<u2",  # At least 1
    rule="<u2",
    maneuver="u1",
    exit_count="u1",  # The roundabout exits that the turn passes or takes
    hump_count="u1",
)
# A turn, listed under the edge that it leads onto.
ENTRY = define_record(from_edge="<i4", rule="<u2")
# Offsets of points and humps are measured from the first point, whichever way an edge runs.
POINT = define_record(lat="<i4", lon="<i4", offset_dm="<i4")
BOUNDS = define_record(min_lat="<i4", min_lon="<i4", max_lat="<i4", max_lon="<i4")


class GraphArrays(NamedTuple):
    edges: Records
    edge_details: Records
    turns: Records
    entries: Records
    points: Records
    hump_offsets_dm: NDArray[np.int32]
    landmarks: NDArray[np.uint16]
    """A row per edge, measured at its start in `landmark_unit_ds`, rounded down and saturating.

    The first `LANDMARK_COUNT` columns hold the time to each landmark, and the others hold
    `MAX_LANDMARK_DISTANCE` minus the time from it. In every column, therefore, the time from edge a
    to edge b is more than `landmarks[a] - landmarks[b] - 1`.
    """
    page_bounds: Records
    block_bounds: Records
    """With `page_bounds`, the spatial index: a box around every `EDGES_PER_BLOCK` edges."""
    text_bytes: NDArray[np.uint8]
    text_offsets: NDArray[np.int32]
    """Text `i` is the UTF-8 in `text_bytes[text_offsets[i]:text_offsets[i + 1]]`."""
    node_ids: NDArray[np.int64]
    """The OSM node id of each point."""
    node_order: NDArray[np.int64]
    """The point indexes that sort `node_ids`."""


@dataclass(frozen=True, eq=False)
class GraphTables:
    format_version: int
    landmark_unit_ds: int
    restrictions: tuple[Restriction, ...]
    rules: tuple[tuple[int, ...], ...]
    """Each rule lists indexes of `restrictions`. Rule 0 is empty."""
    lane_layouts: tuple[tuple[MarkedLane, ...], ...]
    """Layout 0 is empty."""
