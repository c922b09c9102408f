"""Legal access: how the rights of the public, buses and emergency vehicles differ."""

from collections.abc import Iterator
from enum import IntEnum

from clearway.road_rules.conditions import PURPOSES, Clause, parse_clauses, resolve_clauses
from clearway.road_rules.restrictions import ALWAYS_CLOSED, Effect, Restriction
from clearway.road_rules.roads import Direction, RoadClass, Tags, get_value, is_alley, split_values


class Access(IntEnum):
    """In ascending order of strictness."""

    OPEN = 0
    ACCESS_ONLY = 1
    BANNED = 2
    UNKNOWN = 3


MOTOR_ACCESS_KEYS = (
    "access:vehicle",
    "vehicle",
    "access:motor_vehicle",
    "motor_vehicle",
    "access:motorcar",
    "motorcar",
)
# From the least to the most specific.
PUBLIC_ACCESS_KEYS = ("access", *MOTOR_ACCESS_KEYS)

PERMITTED_VALUES = frozenset({"yes", "designated", "permissive", "official", "public"})
BUS_VALUES = frozenset({"bus", "psv"})
BUS_PERMITTED_VALUES = PERMITTED_VALUES | BUS_VALUES | {"only", "local"}
ACCESS_BY_VALUE = {
    **dict.fromkeys(PERMITTED_VALUES, Access.OPEN),
    **dict.fromkeys(PURPOSES | {"discouraged", "unsuitable", "restricted"}, Access.ACCESS_ONLY),
    **dict.fromkeys(BUS_VALUES | {"no", "prohibited", "permit", "emergency"}, Access.BANNED),
}
BUS_SERVICES = BUS_VALUES | {"busway", "bus_station", "bus_stop"}
THROUGH_SERVICES = BUS_SERVICES | {"", "yes", "link", "emergency_access"}


def parse_access(value: str) -> Access:
    """Return the access of `value`. Of a list, the strictest item counts."""
    levels = (ACCESS_BY_VALUE.get(item, Access.UNKNOWN) for item in split_values(value))
    return max(levels, default=Access.BANNED)


def list_public_clauses(tags: Tags, direction: Direction) -> list[Clause]:
    """Return the clauses for a private car, in ascending order of precedence."""
    clauses: list[Clause] = []
    for mode in PUBLIC_ACCESS_KEYS:
        for key in (mode, f"{mode}:{direction}"):
            if value := get_value(tags, key):
                clauses += parse_clauses(value) if "@" in value else [Clause(value)]
            clauses += parse_clauses(get_value(tags, f"{key}:conditional"))
    return clauses


def get_public_value(tags: Tags, direction: Direction) -> str:
    """Return the most specific plain access value, or an empty string."""
    modes = reversed(PUBLIC_ACCESS_KEYS)
    return get_value(tags, *(key for mode in modes for key in (f"{mode}:{direction}", mode)))


def is_bus_road(tags: Tags) -> bool:
    return get_value(tags, "highway") == "busway" or get_value(tags, "service") in BUS_SERVICES


def admits_buses(tags: Tags, direction: Direction) -> bool:
    if value := get_value(tags, f"bus:{direction}", "bus", f"psv:{direction}", "psv"):
        return not BUS_PERMITTED_VALUES.isdisjoint(split_values(value))
    public_values = split_values(get_public_value(tags, direction))
    return is_bus_road(tags) or not BUS_VALUES.isdisjoint(public_values)


def admits_emergency_vehicles(tags: Tags, direction: Direction) -> bool:
    return (
        get_value(tags, f"emergency:{direction}", "emergency") in PERMITTED_VALUES
        or get_value(tags, "service") == "emergency_access"
        or "emergency" in split_values(get_public_value(tags, direction))
    )


def is_banned_by_default(tags: Tags, direction: Direction) -> bool:
    return (
        is_bus_road(tags)
        or get_value(tags, "service") == "emergency_access"
        or get_value(tags, "bus", "psv") == "only"
        or (get_value(tags, "highway") == "pedestrian" and admits_buses(tags, direction))
    )


def get_tagged_exemption(tags: Tags, direction: Direction) -> Effect:
    """Return the exemption that a bus or emergency tag grants, or no bit if neither does."""
    if admits_buses(tags, direction):
        return Effect.BUS_GATE
    return Effect.EMERGENCY_ACCESS if admits_emergency_vehicles(tags, direction) else Effect(0)


def classify_ban(tags: Tags, direction: Direction, clause: Clause) -> Effect:
    """Return what a crew needs to pass where `clause` bans the public."""
    if exemption := get_tagged_exemption(tags, direction):
        return exemption
    if get_value(tags, "highway").startswith("motorway"):
        return Effect.CLOSED
    # A traffic filter bans motor vehicles or some hours. A plain access=no may be a locked site.
    is_closed = get_value(tags, f"access:{direction}", "access") in {"no", "prohibited"}
    return Effect.CLOSED if is_closed and clause.value != "permit" else Effect.LTN_FILTER


def classify_clause(tags: Tags, direction: Direction, clause: Clause) -> Effect | None:
    match parse_access(clause.value):
        case Access.OPEN if not clause.needs_purpose:
            return None
        case Access.OPEN | Access.ACCESS_ONLY:
            return Effect.ACCESS_ONLY | get_tagged_exemption(tags, direction)
        case Access.BANNED:
            return classify_ban(tags, direction, clause)
        case Access.UNKNOWN:
            return Effect.CLOSED


def get_access_restrictions(tags: Tags, direction: Direction) -> Iterator[Restriction]:
    """Yield the restrictions that the access tags of a way or a node impose."""
    if get_value(tags, f"emergency:{direction}", "emergency") == "no":
        yield ALWAYS_CLOSED
    clauses = [Clause("no")] if is_banned_by_default(tags, direction) else []
    clauses += list_public_clauses(tags, direction)
    yield from resolve_clauses(
        [(clause, classify_clause(tags, direction, clause)) for clause in clauses]
    )


def is_through_road(tags: Tags, road_class: RoadClass, direction: Direction) -> bool:
    """Return False for tracks, pedestrian streets, drives and car parks, whatever their access."""
    if road_class is RoadClass.TRACK:
        return False
    if road_class > RoadClass.SERVICE or admits_buses(tags, direction):
        return True
    # A service road with a ban is a park road or the like, not a filtered street.
    is_banned = parse_access(get_public_value(tags, direction) or "yes") is Access.BANNED
    if road_class is RoadClass.PEDESTRIAN or (
        is_banned and not admits_emergency_vehicles(tags, direction)
    ):
        return False
    return get_value(tags, "service") in THROUGH_SERVICES or is_alley(tags)
