"""The turns at which a route enters an access-only area, and pays a penalty that deters short cuts.

A search charges every turn from a public edge onto an access-only one, and every turn whose own
rule is access-only. This module settles the rules of turns between two access-only edges.
"""

import numpy as np

from clearway.graph_build.tables import Mask, RuleTable
from clearway.road_rules.restrictions import ALWAYS_ACCESS_ONLY, Dimension, Effect, Restriction
from clearway.road_rules.roads import RoadClass
from clearway.routing.graph_format import Records

Rule = tuple[Restriction, ...]


def separate_access_areas(edges: Records, turns: Records, rules: RuleTable) -> None:
    is_access_only = rules.find_rules(Effect.ACCESS_ONLY)[edges["rule"]]
    turn_indexes = np.flatnonzero(is_access_only[turns["from_edge"]])
    sources, targets = (edges[turns[field][turn_indexes]] for field in ("from_edge", "to_edge"))
    is_boundary = find_area_boundaries(edges, sources, targets)

    columns = (is_boundary, turns["rule"][turn_indexes], sources["rule"], targets["rule"])
    cases, case_indexes = np.unique(np.column_stack(columns), axis=0, return_inverse=True)
    case_rules = [
        rules.intern(
            get_turn_rule(is_case_boundary, *(rules.values[rule] for rule in rule_indexes))
        )
        for is_case_boundary, *rule_indexes in cases.tolist()
    ]
    turns["rule"][turn_indexes] = np.array(case_rules, np.uint16)[case_indexes]


def find_area_boundaries(edges: Records, sources: Records, targets: Records) -> Mask:
    """Mark the turns that change road at a public street, as from a drive to the one opposite."""
    is_public_street = (edges["rule"] == 0) & (edges["road_class"] > RoadClass.SERVICE)
    meets_street = np.isin(sources["end_vertex"], edges["start_vertex"][is_public_street])
    has_same_name = (sources["name"] == targets["name"]) & (sources["name"] != 0)
    is_boundary: Mask = meets_street & ~has_same_name & (sources["way"] != targets["way"])
    return is_boundary


def get_turn_rule(is_boundary: bool, node_rule: Rule, from_rule: Rule, to_rule: Rule) -> Rule:
    """Return the rule of a turn from an edge that is access-only for some profile.

    Inside an area a gate is free, but a road that is too narrow is not.
    """
    if is_boundary and ALWAYS_ACCESS_ONLY in to_rule:
        return (*node_rule, ALWAYS_ACCESS_ONLY)
    if not is_boundary and ALWAYS_ACCESS_ONLY in from_rule:
        node_rule = tuple(item for item in node_rule if item != ALWAYS_ACCESS_ONLY)
    width_limits = (item for item in to_rule if item.dimension is Dimension.WIDTH_CM)
    return (*node_rule, *(item for item in width_limits if item not in from_rule))
