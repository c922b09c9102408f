"""Physical obstacles, which no exemption opens unless they are built to admit a crew."""

from collections.abc import Iterator
from enum import IntEnum

from clearway.road_rules.access import (
    MOTOR_ACCESS_KEYS,
    Access,
    admits_buses,
    admits_emergency_vehicles,
    get_public_value,
    parse_access,
)
from clearway.road_rules.conditions import Clause, parse_clauses, resolve_clauses
from clearway.road_rules.restrictions import Effect, Restriction
from clearway.road_rules.roads import (
    FALSE_VALUES,
    Direction,
    Tags,
    get_value,
    is_affirmed,
    parse_types,
)


class Barrier(IntEnum):
    """In ascending order of severity."""

    NONE = 0
    PUBLIC_GATE = 1
    GATE = 2
    EMERGENCY_FILTER = 3
    OBSTACLE = 4


OPEN_TYPES = frozenset({"cattle_grid", "toll_booth", "entrance", "height_restrictor", "no", "none"})
GATE_TYPES = frozenset(
    {"gate", "lift_gate", "swing_gate", "sliding_gate", "bump_gate", "hampshire_gate"}
    | {"yes", "kerb"}
)
OBSTACLE_TYPES = frozenset(
    {"bollard", "block", "planter", "bus_trap", "sump_buster", "jersey_barrier", "cycle_barrier"}
    | {"kissing_gate", "stile", "chain", "rising_bollard", "post", "wall", "turnstile"}
    | {"motorcycle_barrier", "horse_stile", "full-height_turnstile", "wicket_gate", "tank_trap"}
)
# Walls and kerbs are usually drawn straight across their own openings.
LINE_TYPES = (OBSTACLE_TYPES | GATE_TYPES | {"height_restrictor"}) - {"wall", "kerb", "yes"}
YIELDING_BOLLARDS = frozenset({"rising", "flexible"})
LEVEL_KERBS = frozenset({"lowered", "flush", "no"})
UNLOCKED_VALUES = FALSE_VALUES | {"open"}

EFFECT_BY_BARRIER = {
    Barrier.GATE: Effect.ACCESS_ONLY,
    Barrier.EMERGENCY_FILTER: Effect.LTN_FILTER,
    Barrier.OBSTACLE: Effect.CLOSED,
}
DELAY_S_BY_BARRIER = {Barrier.PUBLIC_GATE: 10, Barrier.GATE: 20, Barrier.EMERGENCY_FILTER: 15}


def classify_barrier(tags: Tags, direction: Direction) -> Barrier:
    if is_affirmed(tags, "impassable") or get_value(tags, "smoothness") == "impassable":
        return Barrier.OBSTACLE
    barriers = (
        classify_barrier_type(barrier_type, tags, direction)
        for barrier_type in parse_types(get_value(tags, "barrier"))
    )
    return max(barriers, default=Barrier.NONE)


def classify_barrier_type(barrier_type: str, tags: Tags, direction: Direction) -> Barrier:
    if barrier_type in OPEN_TYPES:
        return Barrier.NONE
    if barrier_type == "kerb" and get_value(tags, "kerb") in LEVEL_KERBS:
        return Barrier.NONE
    if barrier_type in OBSTACLE_TYPES:
        is_filter = is_emergency_filter(barrier_type, tags)
        return Barrier.EMERGENCY_FILTER if is_filter else Barrier.OBSTACLE

    public_value = get_public_value(tags, direction)
    if parse_access(public_value) is Access.OPEN:
        return Barrier.PUBLIC_GATE
    # A plain access=private on a fence says who owns it, not that it opens.
    if parse_access(get_value(tags, *reversed(MOTOR_ACCESS_KEYS))) is Access.ACCESS_ONLY:
        return Barrier.GATE
    is_ever_opened = (
        public_value not in {"no", "prohibited"}
        or admits_buses(tags, direction)
        or admits_emergency_vehicles(tags, direction)
    )
    return Barrier.GATE if barrier_type in GATE_TYPES and is_ever_opened else Barrier.OBSTACLE


def is_emergency_filter(barrier_type: str, tags: Tags) -> bool:
    is_passable = barrier_type in {"planter", "rising_bollard"} or (
        barrier_type == "bollard" and get_value(tags, "bollard") in YIELDING_BOLLARDS
    )
    return is_passable and get_value(tags, "emergency") in {"yes", "designated"}


def is_barrier_line(way_tags: Tags) -> bool:
    """Return whether a way, such as a row of bollards, is a barrier to the roads that cross it."""
    return not LINE_TYPES.isdisjoint(parse_types(get_value(way_tags, "barrier")))


def get_lock_restrictions(tags: Tags) -> Iterator[Restriction]:
    clauses = [Clause(get_value(tags, "locked") or "no")]
    clauses += parse_clauses(get_value(tags, "locked:conditional"))
    return resolve_clauses(
        [(clause, None if clause.value in UNLOCKED_VALUES else Effect.CLOSED) for clause in clauses]
    )
