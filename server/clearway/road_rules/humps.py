"""Traffic calming that a patient feels."""

import re

from clearway.road_rules.roads import Tags, get_value

HUMP_SPACING_M = 80
# Matches compounds too, such as "choked_table" and "mini_bumps".
HUMP_PATTERN = re.compile(r"hump|bump|cushion|table|dip|ramp|raised|yes")
LEVEL_TYPES = frozenset(
    {"choker", "chicane", "island", "painted_island", "choked_island", "rumble_strip", "no", "none"}
)


def is_hump(tags: Tags) -> bool:
    return HUMP_PATTERN.search(get_value(tags, "traffic_calming")) is not None
