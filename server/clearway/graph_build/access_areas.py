"""The turns at which a route enters an access-only area, and pays a penalty that deters short cuts.

A search charges every turn from a public edge onto an access-only one, and every turn whose own
rule is access-only. This module settles the rules of turns between two access-only edges.
"""

import numpy as np

from clearway.graph_build.tables import RuleTable
from clearway.road_rules.restrictions import ALWAYS_ACCESS_ONLY, Dimension, Effect, Restriction
from clearway.road_rules.roads import RoadClass
from clearway.routing.graph_format import Records

Rule = tuple[Restriction, ...]


def separate_access_areas(edges: Records, turns: Records, rules: RuleTable) -> None:
    is_access_only = rules.find_rules(Effect.ACCESS_ONLY)[edges["rule"]]
    is_public_street = (edges["rule"] == 0) & (edges["road_class"] > RoadClass.SERVICE)
    turn_indexes = np.flatnonzero(is_access_only[turns["from_edge"]])
    sources, targets = (edges[turns[field][turn_indexes]] for field in ("from_edge", "to_edge"))
    meets_street = np.isin(sources["end_vertex"], edges["start_vertex"][is_public_street])

    columns = (turns["rule"][turn_indexes], sources["rule"], targets["rule"], meets_street)
    cases, case_indexes = np.unique(np.column_stack(columns), axis=0, return_inverse=True)
    case_rules = [
        rules.intern(
            get_turn_rule(rules.values[turn], rules.values[source], rules.values[target], meets)
        )
        for turn, source, target, meets in cases.tolist()
    ]
    turns["rule"][turn_indexes] = np.array(case_rules, np.uint16)[case_indexes]


def get_turn_rule(node_rule: Rule, from_rule: Rule, to_rule: Rule, meets_street: bool) -> Rule:
    """Return the rule of a turn from an edge that is access-only for some profile.

    An area ends where it meets a public street, so the drive at the origin does not open the
    private road opposite. Inside an area a gate is free, but a road that is too narrow is not.
    """
    entered = [item for item in to_rule if Effect.ACCESS_ONLY in item.effect]
    if meets_street:
        return (*node_rule, *entered)
    if ALWAYS_ACCESS_ONLY in from_rule:
        node_rule = tuple(item for item in node_rule if item != ALWAYS_ACCESS_ONLY)
    narrowings = (item for item in entered if item.dimension is Dimension.WIDTH_CM)
    return (*node_rule, *(item for item in narrowings if item not in from_rule))
