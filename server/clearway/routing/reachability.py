"""Short traversals that spare a search from flooding the graph for a goal it cannot reach."""

from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from clearway.routing.costs import (
    IMPASSABLE,
    Costing,
    enters_access_only_area,
    get_traffic_delay_ds,
)
from clearway.routing.graph_format import EdgeFlag, GraphArrays, Records, define_record
from clearway.routing.kernels import kernel

# More than one, because closures can cut off a part of the main network.
PROBE_MAIN_EDGE_COUNT = 100

# An edge on which a route may start or end, with the cost of the part that it drives there.
TERMINAL = define_record(edge="i8", cost="i8")


class Traversal(NamedTuple):
    graph: GraphArrays
    costing: Costing
    starts: Records
    ends: Records
    labels: Records
    generation: int


class Approach(NamedTuple):
    """What a probe backwards from the destination found."""

    is_open: bool
    """False proves that no start leads to the destination, nor to any of `edges`."""
    edges: NDArray[np.int64]
    """The edges that lead to the destination, by ascending number of access penalties."""
    layer_ends: NDArray[np.int64]
    """From any edge but `edges[:layer_ends[n]]`, a route pays more than `n` access penalties."""


@kernel
def is_closed(overrides: Records, edge: int, length_dm: int) -> bool:
    return len(overrides) > 0 and get_traffic_delay_ds(overrides, edge, 0, length_dm) == IMPASSABLE


@kernel
def has_edge(terminals: Records, edge: int) -> bool:
    match_count = 0
    for index in range(len(terminals)):
        match_count += terminals[index]["edge"] == edge
    return match_count > 0


@kernel
def probe_approach(traversal: Traversal) -> Approach:
    """Walk backwards from the ends until the main network is reached or nothing is left."""
    graph, costing, starts, ends, labels, generation = traversal
    edges, entries, rule_effects = graph.edges, graph.entries, costing.rule_effects
    # `[0][:0]` is an empty list whose item type Numba can infer.
    visited, layer_ends = [0][:0], [0][:0]
    queue, next_layer = [end["edge"] for end in ends], [0][:0]
    position = main_edge_count = 0
    reaches_start = False

    while main_edge_count < PROBE_MAIN_EDGE_COUNT and (position < len(queue) or next_layer):
        if position == len(queue):
            layer_ends.append(len(visited))
            queue.extend(next_layer)
            next_layer.clear()
        edge = queue[position]
        position += 1
        if labels[edge]["generation"] == generation:
            continue
        labels[edge]["generation"] = generation
        visited.append(edge)
        record = edges[edge]
        main_edge_count += record["flags"] & EdgeFlag.MAIN_NETWORK != 0

        edge_effects = rule_effects[record["rule"]]
        for entry in range(record["first_entry"], record["first_entry"] + record["entry_count"]):
            turn_effects = rule_effects[entries[entry]["rule"]]
            source = entries[entry]["from_edge"]
            source_effects = rule_effects[edges[source]["rule"]]
            if (source_effects | turn_effects | edge_effects) & costing.forbidden_effects:
                continue
            reaches_start |= has_edge(starts, source)
            if is_closed(costing.overrides, source, edges[source]["length_dm"]):
                continue
            if enters_access_only_area(source_effects, turn_effects, edge_effects):
                next_layer.append(source)
            else:
                queue.append(source)

    is_open = reaches_start or main_edge_count == PROBE_MAIN_EDGE_COUNT
    return Approach(is_open, np.array(visited), np.array(layer_ends))


@kernel
def list_reachable_edges(traversal: Traversal, stop_flags: int) -> NDArray[np.int64]:
    """Return the starts' edges and those they lead to, up to the first that has `stop_flags`."""
    graph, costing, starts, _, labels, generation = traversal
    edges, turns, rule_effects = graph.edges, graph.turns, costing.rule_effects
    queue = [start["edge"] for start in starts]
    position = 0
    while position < len(queue):
        edge = queue[position]
        position += 1
        record = edges[edge]
        if record["flags"] & stop_flags:
            break
        if position > len(starts) and is_closed(costing.overrides, edge, record["length_dm"]):
            continue
        for turn in range(record["first_turn"], record["first_turn"] + record["turn_count"]):
            target = turns[turn]["to_edge"]
            effects = rule_effects[turns[turn]["rule"]] | rule_effects[edges[target]["rule"]]
            is_new = labels[target]["generation"] != generation
            if is_new and not effects & costing.forbidden_effects:
                labels[target]["generation"] = generation
                queue.append(target)
    return np.array(queue)[:position]
