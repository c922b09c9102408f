"""The entry points: everything that a way or a node demands of a passing vehicle."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass, replace
from typing import NamedTuple

from clearway.road_rules.access import get_access_restrictions, is_through_road
from clearway.road_rules.barriers import (
    DELAY_S_BY_BARRIER,
    EFFECT_BY_BARRIER,
    Barrier,
    classify_barrier,
    get_lock_restrictions,
)
from clearway.road_rules.dimensions import DIMENSION_BY_KEY, get_dimension_restrictions
from clearway.road_rules.one_way import get_one_way_restrictions
from clearway.road_rules.restrictions import (
    ALWAYS_ACCESS_ONLY,
    ALWAYS_CLOSED,
    EXEMPTION_KIND_BY_EFFECT,
    Dimension,
    Effect,
    Restriction,
)
from clearway.road_rules.roads import Direction, Tags, get_road_class, get_value, is_affirmed
from clearway.vehicles.schemas import ExemptionKind

# The first component of every key that this package reads. The import drops all other tags.
RULE_KEY_PREFIXES = frozenset(
    {"highway", "area", "service", "junction", "tunnel", "dual_carriageway", "type", "oneway"}
    | {"access", "vehicle", "motor_vehicle", "motorcar", "bus", "psv", "busway", "emergency", "hgv"}
    | {"barrier", "bollard", "kerb", "locked", "impassable", "smoothness", "traffic_calming"}
    | {"width", "narrow", "lanes", "turn", "maxspeed", "surface", "cycleway", "bicycle"}
    | set(DIMENSION_BY_KEY)
)
# On a node of one of these, FEATURE_KEYS describe that feature rather than the road through it.
ROADSIDE_FEATURES = frozenset({"crossing", "bus_stop", "mini_roundabout", "asl"})
FEATURE_KEYS = frozenset({"access", "width"})


class Limits(NamedTuple):
    width_cm: int | None
    height_cm: int | None
    length_cm: int | None
    weight_kg: int | None


@dataclass(frozen=True)
class Passage:
    restrictions: tuple[Restriction, ...]
    delay_s: int

    @property
    def exemptions(self) -> set[ExemptionKind]:
        """The exemptions that are needed at some hour."""
        effects = {restriction.effect for restriction in self.restrictions}
        return {kind for effect, kind in EXEMPTION_KIND_BY_EFFECT.items() if effect in effects}

    @property
    def limits(self) -> Limits:
        """The lowest signed limit of each dimension. A carriageway's own width is not one."""
        return Limits(*(self.find_signed_limit(dimension) for dimension in Dimension))

    def find_signed_limit(self, dimension: Dimension) -> int | None:
        limits = (
            restriction.limit
            for restriction in self.restrictions
            if restriction.dimension is dimension
            and (restriction.effect is Effect.CLOSED or dimension is not Dimension.WIDTH_CM)
        )
        return min(limits, default=None)


def get_way_passage(tags: Tags, direction: Direction) -> Passage | None:
    """Return the terms of driving along a way, or None if no profile ever may."""
    road_class = get_road_class(tags)
    if road_class is None:
        return None
    restrictions = list(get_one_way_restrictions(tags, direction))
    if not is_through_road(tags, road_class, direction):
        restrictions.append(ALWAYS_ACCESS_ONLY)
    return create_passage(tags, direction, restrictions)


def get_node_passage(tags: Tags, direction: Direction = Direction.FORWARD) -> Passage | None:
    """Return the terms of driving through a node, or None if no profile ever may."""
    if is_affirmed(tags, "bollard"):
        tags = {"barrier": "bollard", **tags}
    features = (get_value(tags, "highway"), get_value(tags, "cycleway"))
    if "barrier" not in tags and not ROADSIDE_FEATURES.isdisjoint(features):
        tags = {key: value for key, value in tags.items() if key not in FEATURE_KEYS}
    return create_passage(tags, direction, [])


def create_passage(
    tags: Tags, direction: Direction, way_restrictions: Iterable[Restriction]
) -> Passage | None:
    barrier = classify_barrier(tags, direction)
    restrictions = [
        *way_restrictions,
        *get_barrier_and_access_restrictions(tags, direction, barrier),
        *get_lock_restrictions(tags),
        *get_dimension_restrictions(tags, direction),
    ]
    if ALWAYS_CLOSED in restrictions:
        return None
    if ALWAYS_ACCESS_ONLY in restrictions:
        # No exemption makes a through road of a drive or a gate, so none is declared there.
        restrictions = [item for item in restrictions if item.effect.bit_count() == 1]
    return Passage(tuple(dict.fromkeys(restrictions)), DELAY_S_BY_BARRIER.get(barrier, 0))


def get_barrier_and_access_restrictions(
    tags: Tags, direction: Direction, barrier: Barrier
) -> Iterator[Restriction]:
    if barrier in EFFECT_BY_BARRIER:
        yield Restriction(EFFECT_BY_BARRIER[barrier])
    if barrier is Barrier.EMERGENCY_FILTER:
        # Its access tags only say whom it keeps out.
        return
    for restriction in get_access_restrictions(tags, direction):
        # A gate enforces its ban physically, where a traffic filter has only a sign.
        is_closed = barrier is not Barrier.NONE and restriction.effect is Effect.LTN_FILTER
        yield replace(restriction, effect=Effect.CLOSED) if is_closed else restriction
