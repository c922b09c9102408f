"""Edge-based A* with landmarks.

An edge's label holds the cost of reaching its start. On a tie the lowest predecessor wins, and the
search continues until every cheapest path is labelled, so the result does not depend on the
heuristic or on the order of the heap.
"""

from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from clearway.routing.costs import (
    ACCESS_PENALTY_DS,
    IMPASSABLE,
    enters_access_only_area,
    get_span_cost,
    get_traffic_delay_ds,
    get_turn_duration_ds,
)
from clearway.routing.geometry import SpanTable
from clearway.routing.graph import Span
from clearway.routing.graph_format import LANDMARK_COUNT, Records
from clearway.routing.heap import Heap, pop_entry, push_entry
from clearway.routing.kernels import inline_kernel, kernel
from clearway.routing.labels import HEAP_RESERVE
from clearway.routing.reachability import Approach, Traversal, has_edge

UNREACHED_COST = 2**31 - 1
MAX_COST = UNREACHED_COST - 1
NOT_FOUND = -1
SPAN_FIELD_COUNT = len(Span._fields)


class SearchResult(NamedTuple):
    cost: int
    """NOT_FOUND if no path costs `max_cost` or less."""
    start_index: int
    end_index: int
    inner_spans: SpanTable
    """The whole edges between the start's and the end's."""


@kernel
def combine_end_landmarks(
    landmarks: NDArray[np.uint16], ends: Records, unit_ds: int
) -> NDArray[np.int32]:
    """Return one row of landmark distances that gives a lower bound for all `ends` at once."""
    goal = np.full(2 * LANDMARK_COUNT, -MAX_COST, np.int32)
    for end in ends:
        for column in range(2 * LANDMARK_COUNT):
            distance = landmarks[end["edge"], column] + 1 - end["cost"] // unit_ds
            goal[column] = max(goal[column], distance)
    return goal


@inline_kernel
def estimate_distance(landmarks: NDArray[np.uint16], goal: NDArray[np.int32], edge: int) -> int:
    # Numba would widen to 64 bits, which halves the columns that one instruction compares.
    bound = np.int32(0)
    for column in range(2 * LANDMARK_COUNT):
        bound = max(bound, np.int32(landmarks[edge, column] - goal[column]))
    return int(bound)


@kernel
def reset_label(label: np.void, generation: int, estimate: int) -> None:
    label["generation"], label["cost"], label["estimate"] = generation, UNREACHED_COST, estimate


@kernel
def search_path(
    traversal: Traversal, approach: Approach, heap: Heap, landmark_unit_ds: int, max_cost: int
) -> SearchResult:
    """Return the cheapest path that leaves a start's edge and enters an end's edge."""
    graph, costing, starts, ends, labels, generation = traversal
    edges, turns, landmarks = graph.edges, graph.turns, graph.landmarks
    rule_effects, forbidden_effects, overrides, hump_penalty_ds = costing
    goal = combine_end_landmarks(landmarks, ends, landmark_unit_ds)
    outer_penalty_ds = len(approach.layer_ends) * ACCESS_PENALTY_DS
    # An entry is the estimated total cost in its upper 32 bits, and the edge in the lower.
    heap[0] = 0

    def relax_turns(edge: int, cost_at_end: int, predecessor: int) -> None:
        record = edges[edge]
        for index in range(record["first_turn"], record["first_turn"] + record["turn_count"]):
            turn = turns[index]
            target = turn["to_edge"]
            if edges[target]["turn_count"] == 0 and not has_edge(ends, target):
                continue
            turn_effects = rule_effects[turn["rule"]]
            target_effects = rule_effects[edges[target]["rule"]]
            if (turn_effects | target_effects) & forbidden_effects:
                continue
            cost = cost_at_end + get_turn_duration_ds(turn, turn_effects)
            cost += turn["hump_count"] * hump_penalty_ds
            if enters_access_only_area(rule_effects[record["rule"]], turn_effects, target_effects):
                cost += ACCESS_PENALTY_DS

            label = labels[target]
            if label["generation"] != generation:
                driving_ds = estimate_distance(landmarks, goal, target) * landmark_unit_ds
                reset_label(label, generation, driving_ds + outer_penalty_ds)
            if cost < label["cost"]:
                label["cost"], label["predecessor"] = cost, predecessor
                push_entry(heap, (cost + label["estimate"]) << 32 | target)
            elif cost == label["cost"]:
                label["predecessor"] = min(label["predecessor"], predecessor)

    layer_start = 0
    for layer, layer_end in enumerate(approach.layer_ends):
        for edge in approach.edges[layer_start:layer_end]:
            driving_ds = estimate_distance(landmarks, goal, edge) * landmark_unit_ds
            reset_label(labels[edge], generation, driving_ds + layer * ACCESS_PENALTY_DS)
        layer_start = layer_end

    for index, start in enumerate(starts):
        relax_turns(start["edge"], start["cost"], index - len(starts))

    best = (max_cost, len(ends))
    while 0 < heap[0] < len(heap) - HEAP_RESERVE and heap[1] >> 32 <= best[0]:
        entry = pop_entry(heap)
        edge = entry & 0xFFFFFFFF
        cost = labels[edge]["cost"]
        if entry >> 32 > cost + labels[edge]["estimate"]:
            continue
        for index in range(len(ends)):
            if ends[index]["edge"] == edge and (cost + ends[index]["cost"], index) < best:
                best = (cost + ends[index]["cost"], index)
        edge_cost, length_dm = edges[edge]["duration_ds"], edges[edge]["length_dm"]
        has_traffic = len(overrides) and get_traffic_delay_ds(overrides, edge, 0, length_dm)
        if has_traffic or (hump_penalty_ds and edges[edge]["hump_count"]):
            edge_cost = get_span_cost(graph, costing, edge, 0, length_dm)
        if edge_cost != IMPASSABLE:
            relax_turns(edge, cost + edge_cost, edge)
    if heap[0] >= len(heap) - HEAP_RESERVE:
        raise OverflowError("heap is full")
    return trace_predecessors(traversal, best[0], best[1])


@kernel
def trace_predecessors(traversal: Traversal, cost: int, end_index: int) -> SearchResult:
    """Follow the labels back to a negative predecessor, which counts from the end of `starts`."""
    if end_index == len(traversal.ends):
        return SearchResult(NOT_FOUND, 0, 0, np.zeros((0, SPAN_FIELD_COUNT), np.int64))
    inner_edges = []
    predecessor = traversal.labels[traversal.ends[end_index]["edge"]]["predecessor"]
    while predecessor >= 0:
        inner_edges.append(predecessor)
        predecessor = traversal.labels[predecessor]["predecessor"]

    spans = np.zeros((len(inner_edges), SPAN_FIELD_COUNT), np.int64)
    for index in range(len(spans)):
        edge = inner_edges.pop()
        spans[index, 0], spans[index, 2] = edge, traversal.graph.edges[edge]["length_dm"]
    return SearchResult(cost, len(traversal.starts) + predecessor, end_index, spans)
