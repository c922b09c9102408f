"""Interpretation of each distinct tag set, as tables indexed by [tag set, is reversed]."""

from collections import Counter
from collections.abc import Sequence

import numpy as np

from clearway.graph_build.osm_reader import TagSet
from clearway.graph_build.tables import Integers, InternTable, RuleTable
from clearway.road_rules import roads
from clearway.road_rules.access import get_public_value
from clearway.road_rules.dimensions import is_narrow
from clearway.road_rules.humps import is_hump
from clearway.road_rules.lanes import MarkedLane, get_lanes
from clearway.road_rules.one_way import is_one_way
from clearway.road_rules.passage import Passage, get_node_passage, get_way_passage
from clearway.road_rules.restrictions import Effect, Restriction
from clearway.road_rules.roads import Direction, Tags
from clearway.road_rules.speeds import NO_ENTRY_SPEED_KPH, get_speed_limit_kph, get_travel_speed_kph
from clearway.road_rules.unparsed import find_unparsed_tags
from clearway.routing.graph_format import DS_PER_S, EdgeFlag, Records, define_record

TRAFFIC_SIGNAL_DELAY_S = 5

WAY_ATTRIBUTES = define_record(
    is_passable="?",
    has_humps="?",
    rule="u2",
    flags="u2",
    delay_ds="u2",
    lane_layout="u2",
    speed_kph="u1",
    speed_limit_kph="u1",
    road_class="u1",
)
NODE_ATTRIBUTES = define_record(
    is_passable="?",
    is_vertex="?",
    is_hump="?",
    is_narrow="?",
    is_mini_roundabout="?",
    rule="u2",
    delay_ds="u2",
)
NON_PUBLIC_RESTRICTIONS = frozenset(
    map(Restriction, (Effect.ACCESS_ONLY, Effect.EMERGENCY_ACCESS, Effect.LTN_FILTER))
)


def interpret_ways(
    tag_sets: Sequence[TagSet], rules: RuleTable, lane_layouts: InternTable[tuple[MarkedLane, ...]]
) -> Records:
    table = np.zeros((len(tag_sets), len(Direction)), WAY_ATTRIBUTES)
    for rows, tag_set in zip(table, tag_sets, strict=True):
        tags = dict(tag_set)
        road_class = roads.get_road_class(tags)
        for row, direction in zip(rows, Direction, strict=True):
            passage = get_way_passage(tags, direction)
            if road_class is None or passage is None:
                continue
            flags = get_edge_flags(tags, direction, passage)
            speed_kph = get_travel_speed_kph(tags, road_class, direction)
            if flags & EdgeFlag.NO_ENTRY:
                speed_kph = min(speed_kph, NO_ENTRY_SPEED_KPH)
            row["is_passable"] = True
            row["has_humps"] = is_hump(tags)
            row["rule"] = rules.intern(passage.restrictions)
            row["flags"] = flags
            row["delay_ds"] = passage.delay_s * DS_PER_S
            row["lane_layout"] = lane_layouts.intern(get_lanes(tags, direction))
            row["speed_kph"] = speed_kph
            row["speed_limit_kph"] = get_speed_limit_kph(tags, direction) or 0
            row["road_class"] = road_class
    return table


def get_edge_flags(tags: Tags, direction: Direction, passage: Passage) -> int:
    is_minor = roads.get_road_class(tags) in roads.MINOR_ROAD_CLASSES
    is_public = NON_PUBLIC_RESTRICTIONS.isdisjoint(passage.restrictions)
    is_private = get_public_value(tags, direction) == "private"
    conditions = {
        EdgeFlag.REVERSED: direction is Direction.BACKWARD,
        EdgeFlag.TUNNEL: roads.is_tunnel(tags),
        EdgeFlag.ROUNDABOUT: roads.is_roundabout(tags),
        EdgeFlag.SLIP_ROAD: roads.is_slip_road(tags),
        EdgeFlag.ALLEY: roads.is_alley(tags),
        EdgeFlag.NARROW: is_narrow(tags),
        EdgeFlag.ONE_WAY: is_one_way(tags),
        EdgeFlag.NO_ENTRY: Restriction(Effect.NO_ENTRY) in passage.restrictions,
        EdgeFlag.PRIVATE: is_private or (is_minor and not is_public),
    }
    return sum(flag for flag, condition in conditions.items() if condition)


def interpret_nodes(tag_sets: Sequence[TagSet], rules: RuleTable) -> Records:
    table = np.zeros((len(tag_sets), len(Direction)), NODE_ATTRIBUTES)
    for rows, tag_set in zip(table, tag_sets, strict=True):
        tags = dict(tag_set)
        signal_delay_s = TRAFFIC_SIGNAL_DELAY_S if tags.get("highway") == "traffic_signals" else 0
        for row, direction in zip(rows, Direction, strict=True):
            if passage := get_node_passage(tags, direction):
                row["is_passable"] = True
                row["rule"] = rules.intern(passage.restrictions)
                row["delay_ds"] = (passage.delay_s + signal_delay_s) * DS_PER_S
        rows["is_hump"] = is_hump(tags)
        rows["is_narrow"] = is_narrow(tags)
        rows["is_mini_roundabout"] = roads.is_mini_roundabout(tags)
        has_rule = rows["rule"].any() or not rows["is_passable"].all()
        rows["is_vertex"] = has_rule | rows["is_narrow"] | rows["is_mini_roundabout"]
    return table


def count_unparsed_tags(tag_sets: Sequence[TagSet], used_tag_sets: Integers) -> Counter[str]:
    counts: Counter[str] = Counter()
    for tag_set, count in zip(*np.unique(used_tag_sets, return_counts=True), strict=True):
        counts.update(dict.fromkeys(find_unparsed_tags(dict(tag_sets[tag_set])), int(count)))
    return counts
