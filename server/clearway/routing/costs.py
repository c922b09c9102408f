"""What edges and turns cost one request.

A cost is a duration plus penalties. Penalties choose the route, and never enter its duration.
"""

from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from clearway.road_rules.restrictions import Effect
from clearway.routing.geometry import orient_offset
from clearway.routing.graph_format import GraphArrays, Records, define_record
from clearway.routing.kernels import kernel

IMPASSABLE = -1
# Ten hours: more than any detour, so a route enters as few access-only areas as it can.
ACCESS_PENALTY_DS = 360_000
# A crew slows down to make a turn that other road users do not expect.
RESTRICTED_TURN_DELAY_DS = 40

# Numba cannot compile an IntFlag.
ACCESS_ONLY = Effect.ACCESS_ONLY.value
RESTRICTED_TURN = Effect.RESTRICTED_TURN.value

OVERRIDE = define_record(edge="i8", start_dm="i8", end_dm="i8", delay_ds="i8")


class Costing(NamedTuple):
    rule_effects: NDArray[np.uint8]
    forbidden_effects: int
    overrides: Records
    """`TrafficOverride` records, sorted by edge."""
    hump_penalty_ds: int


@kernel
def get_traffic_delay_ds(overrides: Records, edge: int, start_dm: int, end_dm: int) -> int:
    """Return the delay on a span, or IMPASSABLE if it enters a closure. It may leave one."""
    delay_ds = 0
    if len(overrides) == 0:
        return delay_ds
    index = np.searchsorted(overrides["edge"], edge)
    while index < len(overrides) and overrides[index]["edge"] == edge:
        override = overrides[index]
        if override["delay_ds"] != IMPASSABLE:
            overlap_dm = min(end_dm, override["end_dm"]) - max(start_dm, override["start_dm"])
            length_dm = override["end_dm"] - override["start_dm"]
            delay_ds += override["delay_ds"] * max(overlap_dm, 0) // length_dm
        elif start_dm <= override["start_dm"] < end_dm:
            return IMPASSABLE
        index += 1
    return delay_ds


@kernel
def count_humps(graph: GraphArrays, edge: int, start_dm: int, end_dm: int) -> int:
    hump_count = 0
    first_hump = graph.edge_details[edge]["first_hump"]
    for hump in range(first_hump, first_hump + graph.edges[edge]["hump_count"]):
        if start_dm <= orient_offset(graph.edges[edge], graph.hump_offsets_dm[hump]) <= end_dm:
            hump_count += 1
    return hump_count


@kernel
def get_free_flow_duration_ds(edge_record: np.void, start_dm: int, end_dm: int) -> int:
    duration_ds, length_dm = edge_record["duration_ds"], edge_record["length_dm"]
    return int(duration_ds * end_dm // length_dm - duration_ds * start_dm // length_dm)


@kernel
def get_span_cost(
    graph: GraphArrays, costing: Costing, edge: int, start_dm: int, end_dm: int
) -> int:
    """Return the cost of a span of an edge whose rule admits the vehicle, or IMPASSABLE."""
    delay_ds = get_traffic_delay_ds(costing.overrides, edge, start_dm, end_dm)
    if delay_ds == IMPASSABLE:
        return IMPASSABLE
    penalty_ds = costing.hump_penalty_ds * count_humps(graph, edge, start_dm, end_dm)
    return get_free_flow_duration_ds(graph.edges[edge], start_dm, end_dm) + delay_ds + penalty_ds


@kernel
def get_turn_duration_ds(turn: np.void, turn_effects: int) -> int:
    delay_ds = RESTRICTED_TURN_DELAY_DS if turn_effects & RESTRICTED_TURN else 0
    return int(turn["duration_ds"] + delay_ds)


@kernel
def enters_access_only_area(from_effects: int, turn_effects: int, to_effects: int) -> bool:
    """The parameters are the effects of a turn and of the edges that it joins."""
    return (turn_effects | (to_effects & ~from_effects)) & ACCESS_ONLY != 0
