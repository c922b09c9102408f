"""Travel against a one-way street."""

from collections.abc import Iterator

from clearway.road_rules.access import PERMITTED_VALUES
from clearway.road_rules.conditions import Clause, parse_clauses, resolve_clauses
from clearway.road_rules.restrictions import Effect, Restriction
from clearway.road_rules.roads import (
    FALSE_VALUES,
    TRUE_VALUES,
    Direction,
    RoadClass,
    Tags,
    get_road_class,
    get_value,
    is_affirmed,
    is_roundabout,
    is_slip_road,
)

ONE_WAY_KEYS = ("oneway:motorcar", "oneway:motor_vehicle", "oneway:vehicle", "oneway")
# Any other value permits neither direction.
PERMITTED_DIRECTIONS_BY_VALUE: dict[str, tuple[Direction, ...]] = {
    **dict.fromkeys(TRUE_VALUES, (Direction.FORWARD,)),
    **dict.fromkeys(("-1", "reverse"), (Direction.BACKWARD,)),
    **dict.fromkeys(FALSE_VALUES | {"alternating"}, tuple(Direction)),
    "reversible": (),
}
CONTRAFLOW_LANE_KEYS = ("busway", "busway:left", "busway:right", "busway:both", "psv", "bus")
NO_ENTRY_CLASSES = frozenset(
    {RoadClass.RESIDENTIAL, RoadClass.UNCLASSIFIED, RoadClass.LIVING_STREET, RoadClass.SERVICE}
)


def get_one_way_value(tags: Tags) -> str:
    is_implied = is_roundabout(tags) or get_road_class(tags) is RoadClass.MOTORWAY
    return get_value(tags, *ONE_WAY_KEYS) or ("yes" if is_implied else "no")


def permits_direction(one_way_value: str, direction: Direction) -> bool:
    return direction in PERMITTED_DIRECTIONS_BY_VALUE.get(one_way_value, ())


def is_one_way(tags: Tags) -> bool:
    return not all(permits_direction(get_one_way_value(tags), direction) for direction in Direction)


def has_contraflow_bus_lane(tags: Tags, direction: Direction) -> bool:
    return (
        permits_direction(get_value(tags, "oneway:bus", "oneway:psv"), direction)
        or any(get_value(tags, key).startswith("opposite") for key in CONTRAFLOW_LANE_KEYS)
        or get_value(tags, f"bus:{direction}", f"psv:{direction}") in PERMITTED_VALUES
        or get_value(tags, f"lanes:bus:{direction}", f"lanes:psv:{direction}") not in {"", "0"}
    )


def allows_no_entry_exemption(tags: Tags) -> bool:
    """Judge by tags alone. The import also limits the length and finds untagged carriageways."""
    return get_road_class(tags) in NO_ENTRY_CLASSES and not (
        is_roundabout(tags)
        or is_slip_road(tags)
        or is_affirmed(tags, "tunnel")
        or is_affirmed(tags, "dual_carriageway")
        or get_value(tags, "type") == "dual_carriageway"
    )


def get_one_way_restrictions(tags: Tags, direction: Direction) -> Iterator[Restriction]:
    value = get_one_way_value(tags)
    timed_clauses = parse_clauses(get_value(tags, *(f"{key}:conditional" for key in ONE_WAY_KEYS)))
    # An edge has one duration, so the no-entry speed cannot apply at some hours only.
    is_permanent = bool(PERMITTED_DIRECTIONS_BY_VALUE.get(value)) and not timed_clauses
    if has_contraflow_bus_lane(tags, direction):
        effect = Effect.BUS_LANE
    elif permits_direction(get_value(tags, "oneway:emergency"), direction):
        effect = Effect.EMERGENCY_ACCESS
    elif is_permanent and allows_no_entry_exemption(tags):
        effect = Effect.NO_ENTRY
    else:
        effect = Effect.CLOSED
    return resolve_clauses(
        [
            (clause, None if permits_direction(clause.value, direction) else effect)
            for clause in (Clause(value), *timed_clauses)
            if not clause.needs_purpose
        ]
    )
