"""Restrictions on sequences of edges, expressed as rules on single turns.

To restrict a-b-c but not d-b-c, the turn a-b is diverted onto a duplicate of b, and only that
duplicate's turn onto c is restricted. Each duplicate stands for a *history*: the beginning of a
restricted sequence that the vehicle has just driven.
"""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from typing import NamedTuple

import numpy as np

from clearway.graph_build.tables import RuleTable, expand_ranges
from clearway.graph_build.turns import get_turn_range, index_turns
from clearway.road_rules.restrictions import Restriction
from clearway.routing.graph_format import EdgeFlag, Records

EdgeSequence = tuple[int, ...]


class RestrictedSequence(NamedTuple):
    edges: EdgeSequence
    restrictions: tuple[Restriction, ...]


def list_suffixes(sequence: EdgeSequence) -> Iterator[EdgeSequence]:
    """Yield the suffixes of `sequence`, longest first."""
    return (sequence[start:] for start in range(len(sequence)))


def restrict_sequences(
    edges: Records, turns: Records, sequences: Iterable[RestrictedSequence], rules: RuleTable
) -> tuple[Records, Records]:
    """Return new edge and turn tables in which the last turn of each sequence carries its rule."""
    restrictions_by_sequence: dict[EdgeSequence, list[Restriction]] = defaultdict(list)
    for sequence in sequences:
        restrictions_by_sequence[sequence.edges] += sequence.restrictions
    histories = sorted(
        {path[:length] for path in restrictions_by_sequence for length in range(2, len(path))}
    )
    edge_by_history = {path[:1]: path[0] for path in restrictions_by_sequence}
    edge_by_history |= {history: len(edges) + index for index, history in enumerate(histories)}
    edges, turns = append_duplicates(edges, turns, [history[-1] for history in histories])

    to_edges, turn_rules = turns["to_edge"], turns["rule"]
    for history, edge in edge_by_history.items():
        for turn in get_turn_range(edges, edge):
            suffixes = list(list_suffixes((*history, to_edges.item(turn))))
            for suffix in filter(restrictions_by_sequence.__contains__, suffixes):
                restrictions = restrictions_by_sequence[suffix]
                turn_rules[turn] = rules.extend_rule(turn_rules[turn], restrictions)
            diversions = (edge_by_history[item] for item in suffixes if item in edge_by_history)
            to_edges[turn] = next(diversions, to_edges[turn])
    return sort_edges_by_link(edges, turns)


def append_duplicates(
    edges: Records, turns: Records, originals: list[int]
) -> tuple[Records, Records]:
    new_edges = edges[originals]
    new_edges["flags"] |= EdgeFlag.DUPLICATE.value
    new_turns = turns[expand_ranges(new_edges["first_turn"], new_edges["turn_count"])]
    new_indexes = len(edges) + np.arange(len(new_edges))
    new_turns["from_edge"] = np.repeat(new_indexes, new_edges["turn_count"])
    edges, turns = np.concatenate([edges, new_edges]), np.concatenate([turns, new_turns])
    index_turns(edges, turns)
    return edges, turns


def sort_edges_by_link(edges: Records, turns: Records) -> tuple[Records, Records]:
    """Move each duplicate beside its original, which restores the Hilbert order."""
    order = np.argsort(edges["link"], kind="stable")
    new_indexes = np.argsort(order).astype(np.int32)
    edges = edges[order]
    has_opposite = edges["opposite_edge"] >= 0
    edges["opposite_edge"][has_opposite] = new_indexes[edges["opposite_edge"][has_opposite]]
    for field in ("from_edge", "to_edge"):
        turns[field] = new_indexes[turns[field]]
    turns = turns[np.argsort(turns["from_edge"], kind="stable")]
    index_turns(edges, turns)
    return edges, turns
