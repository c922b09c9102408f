"""Traffic calming that a patient feels."""

from clearway.road_rules.roads import Tags, get_value, parse_types

HUMP_SPACING_M = 80
HUMP_TYPES = frozenset(
    {"hump", "bump", "cushion", "table", "choked_table", "mini_bump", "dip", "double_dip", "yes"}
    | {"dynamic_bump", "raised_table", "ramp"}
)
LEVEL_TYPES = frozenset(
    {"choker", "chicane", "island", "painted_island", "choked_island", "rumble_strip", "no", "none"}
)


def is_hump(tags: Tags) -> bool:
    return not HUMP_TYPES.isdisjoint(parse_types(get_value(tags, "traffic_calming")))
