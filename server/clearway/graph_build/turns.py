"""The turns between edges, with their durations and the rules of the nodes they pass."""

import numpy as np

from clearway.graph_build.links import Network
from clearway.graph_build.tables import (
    Integers,
    RuleTable,
    expand_ranges,
    get_range_starts,
    has_flag,
)
from clearway.road_rules.dimensions import SHARP_NARROW_TURN
from clearway.routing.graph_format import TURN, U_TURN_DURATION_DS, EdgeFlag, Records

MAX_NARROW_TURN_DEG = 120
GIVE_WAY_DURATION_DS = 30
MINI_ROUNDABOUT_DURATION_DS = 30
# Interpolated by angle. A right turn (positive) crosses oncoming traffic.
DURATION_DS_BY_ANGLE = {-180: 150, -120: 70, -90: 40, -20: 0, 20: 0, 90: 60, 120: 90, 180: 180}

BUILD_TURN = np.dtype(
    [("from_edge", "i4"), ("angle_deg", "i2"), ("arm_count", "u1"), ("is_mini_roundabout", "?")]
    + [(name, TURN[name].str) for name in TURN.names or ()],
    align=True,
)


def create_turns(edges: Records, network: Network, rules: RuleTable) -> Records:
    """Return every turn that some profile may make, sorted by `from_edge`."""
    turns = join_edges(edges, network.links)
    tag_sets = network.points["tag_set"][edges["end_point"]]
    directions = has_flag(edges, EdgeFlag.REVERSED).astype(np.int8)
    nodes = network.node_attributes[tag_sets, directions].take(turns["from_edge"])
    turns["rule"] = nodes["rule"]
    turns["hump_count"] = nodes["is_hump"]
    turns["is_mini_roundabout"] = nodes["is_mini_roundabout"]

    is_u_turn = edges["opposite_edge"][turns["from_edge"]] == turns["to_edge"]
    turns["angle_deg"][is_u_turn] = 180
    turns["duration_ds"] = np.maximum(compute_durations_ds(edges, turns) + nodes["delay_ds"], 1)
    turns["duration_ds"][is_u_turn & ~nodes["is_mini_roundabout"]] = U_TURN_DURATION_DS

    is_narrow = has_flag(edges, EdgeFlag.NARROW)
    is_tight = (np.abs(turns["angle_deg"]) > MAX_NARROW_TURN_DEG) & (
        nodes["is_narrow"] | is_narrow[turns["from_edge"]] | is_narrow[turns["to_edge"]]
    )
    node_rules, rule_indexes = np.unique(turns["rule"][is_tight], return_inverse=True)
    tight_rules = [rules.extend_rule(rule, [SHARP_NARROW_TURN]) for rule in node_rules]
    turns["rule"][is_tight] = np.array(tight_rules, np.uint16)[rule_indexes]

    # A vehicle turns round only at a junction or a dead end of a two-way road.
    has_turning_space = ((turns["arm_count"] != 2) | nodes["is_mini_roundabout"]) & (
        (nodes["rule"] == 0) & ~has_flag(edges, EdgeFlag.ONE_WAY)[turns["from_edge"]]
    )
    return turns.compress(nodes["is_passable"] & (has_turning_space | ~is_u_turn))


def join_edges(edges: Records, links: Records) -> Records:
    """Return a turn from each edge onto each edge that starts where it ends."""
    arm_counts = np.bincount(np.concatenate([links["start_vertex"], links["end_vertex"]]))
    exit_counts = np.bincount(edges["start_vertex"], minlength=len(arm_counts))
    edges_by_start = np.argsort(edges["start_vertex"], kind="stable")
    first_exits = get_range_starts(exit_counts)[edges["end_vertex"]]
    turn_counts = exit_counts[edges["end_vertex"]]

    turns = np.zeros(turn_counts.sum(), BUILD_TURN)
    turns["from_edge"] = np.repeat(np.arange(len(edges)), turn_counts)
    turns["to_edge"] = edges_by_start[expand_ranges(first_exits, turn_counts)]
    turns["arm_count"] = np.repeat(arm_counts[edges["end_vertex"]], turn_counts)
    from_bearings = edges["end_bearing_deg"][turns["from_edge"]]
    to_bearings = edges["start_bearing_deg"][turns["to_edge"]]
    turns["angle_deg"] = (to_bearings - from_bearings + 180) % 360 - 180
    return turns


def compute_durations_ds(edges: Records, turns: Records) -> Integers:
    from_edges, to_edges = turns["from_edge"], turns["to_edge"]
    steering_ds = np.interp(
        turns["angle_deg"], list(DURATION_DS_BY_ANGLE), list(DURATION_DS_BY_ANGLE.values())
    ).astype(np.int32)
    is_roundabout = has_flag(edges, EdgeFlag.ROUNDABOUT)
    joins_major_road = edges["road_class"][to_edges] > edges["road_class"][from_edges]
    gives_way = joins_major_road | is_roundabout[to_edges]
    is_junction = (turns["arm_count"] > 2) & ~is_roundabout[from_edges]
    durations_ds: Integers = (
        is_junction * (steering_ds + gives_way * GIVE_WAY_DURATION_DS)
        + turns["is_mini_roundabout"] * MINI_ROUNDABOUT_DURATION_DS
    )
    return durations_ds


def drop_redundant_u_turns(edges: Records, turns: Records) -> Records:
    """Drop the U-turns that no cheapest route makes, which spares a search a label for each.

    Driving along an edge and back gains something only if some turn at its start is restricted, or
    if a vehicle cannot turn round there.
    """
    from_edges, to_edges = turns["from_edge"], turns["to_edge"]
    is_u_turn = edges["link"][from_edges] == edges["link"][to_edges]
    is_duplicate = has_flag(edges, EdgeFlag.DUPLICATE)
    is_constrained = (turns["rule"] != 0) | (turns["arm_count"] == 2)
    is_constrained |= is_duplicate[from_edges] | is_duplicate[to_edges]
    is_start_constrained = np.isin(
        edges["start_vertex"], edges["end_vertex"][from_edges[is_constrained]]
    )
    return turns.compress(
        ~is_u_turn | is_start_constrained[from_edges] | turns["is_mini_roundabout"]
    )


def index_turns(edges: Records, turns: Records) -> None:
    """Point `edges` at their ranges of `turns`, and of the same turns sorted by `to_edge`."""
    for kind, field in (("turn", "from_edge"), ("entry", "to_edge")):
        counts = np.bincount(turns[field], minlength=len(edges))
        edges[f"first_{kind}"] = get_range_starts(counts)
        edges[f"{kind}_count"] = counts


def get_turn_range(edges: Records, edge: int) -> range:
    first_turn = edges["first_turn"].item(edge)
    return range(first_turn, first_turn + edges["turn_count"].item(edge))
