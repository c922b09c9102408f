"""Detection of the tag values that the rules had to treat as unknown."""

from clearway.road_rules.access import PUBLIC_ACCESS_KEYS, Access, parse_access
from clearway.road_rules.barriers import GATE_TYPES, OBSTACLE_TYPES, OPEN_TYPES
from clearway.road_rules.conditions import parse_clauses
from clearway.road_rules.dimensions import get_limit_dimension
from clearway.road_rules.humps import HUMP_PATTERN, LEVEL_TYPES
from clearway.road_rules.measures import parse_limit
from clearway.road_rules.one_way import ONE_WAY_KEYS, PERMITTED_DIRECTIONS_BY_VALUE
from clearway.road_rules.restrictions import Dimension
from clearway.road_rules.roads import Direction, Tags, get_value, parse_types
from clearway.road_rules.speeds import UNSTATED_LIMITS, parse_speed_limit_kph
from clearway.road_rules.turn_restrictions import (
    RESTRICTION_KEYS,
    UNRESTRICTED_VALUES,
    VALUE_PATTERN,
)

QUALIFIERS = frozenset({"conditional", *Direction})
ACCESS_KEYS = frozenset({*PUBLIC_ACCESS_KEYS, "hgv"})
CONDITIONAL_KEYS = ACCESS_KEYS | {*ONE_WAY_KEYS, *RESTRICTION_KEYS, "locked"}
BARRIER_TYPES = OPEN_TYPES | GATE_TYPES | OBSTACLE_TYPES


def find_unparsed_tags(tags: Tags) -> list[str]:
    """Return "key=value" for each tag that the rules read but do not understand."""
    return [f"{key}={tags[key]}" for key in tags if not is_tag_known(key, get_value(tags, key))]


def is_tag_known(key: str, value: str) -> bool:
    base_key = ":".join(part for part in key.split(":") if part not in QUALIFIERS)
    if not key.endswith(":conditional") and "@" not in value:
        return is_value_known(base_key, value)
    if base_key not in CONDITIONAL_KEYS and get_limit_dimension(base_key) is None:
        return True
    clauses = parse_clauses(value)
    return all(clause.is_parsed and is_value_known(base_key, clause.value) for clause in clauses)


def is_value_known(key: str, value: str) -> bool:
    if key in ACCESS_KEYS:
        return parse_access(value) is not Access.UNKNOWN
    if key in ONE_WAY_KEYS:
        return value in PERMITTED_DIRECTIONS_BY_VALUE
    if key in RESTRICTION_KEYS:
        return value in UNRESTRICTED_VALUES or VALUE_PATTERN.fullmatch(value) is not None
    if key == "barrier":
        return parse_types(value) <= BARRIER_TYPES
    if key == "traffic_calming":
        return all(map(HUMP_PATTERN.search, parse_types(value) - LEVEL_TYPES))
    if key == "maxspeed":
        return value in UNSTATED_LIMITS or parse_speed_limit_kph(value) is not None
    dimension = Dimension.WIDTH_CM if key == "width" else get_limit_dimension(key)
    return dimension is None or value == "below_default" or is_limit_known(value, dimension)


def is_limit_known(value: str, dimension: Dimension) -> bool:
    try:
        parse_limit(value, dimension)
    except ValueError:
        return False
    return True
