"""Traffic calming that a patient feels."""

from clearway.road_rules.roads import Tags, get_value, split_values

HUMP_SPACING_M = 80
HUMP_TYPES = frozenset(
    {"hump", "bump", "cushion", "table", "choked_table", "mini_bump", "dip", "double_dip", "yes"}
    | {"dynamic_bump", "raised_table", "ramp"}
)
LEVEL_TYPES = frozenset(
    {"choker", "chicane", "island", "painted_island", "choked_island", "rumble_strip", "no", "none"}
)


def parse_calming_types(value: str) -> set[str]:
    """Return the items of `value` in their standard spelling: "speed_humps" gives "hump"."""
    items = (item.replace(" ", "_") for item in split_values(value))
    return {item.removeprefix("speed_").removesuffix("s") for item in items}


def is_hump(tags: Tags) -> bool:
    return not HUMP_TYPES.isdisjoint(parse_calming_types(get_value(tags, "traffic_calming")))
