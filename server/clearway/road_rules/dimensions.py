"""Limits on a vehicle's width, height, length and weight, and narrow roads."""

from collections.abc import Iterator
from dataclasses import replace

from clearway.road_rules.access import Access, parse_access
from clearway.road_rules.conditions import Clause, parse_clauses, resolve_clauses
from clearway.road_rules.measures import NO_LIMIT_VALUES, parse_limit
from clearway.road_rules.one_way import is_one_way
from clearway.road_rules.restrictions import Dimension, Effect, Restriction
from clearway.road_rules.roads import Direction, Tags, get_value, is_affirmed, is_alley
from clearway.vehicles.schemas import VehicleClass

UNSIGNED_HEIGHT_RESTRICTOR_CM = 200
HEAVY_GOODS_WEIGHT_KG = 7500
NARROW_ROAD_WIDTH_CM = 400
AXLE_COUNT = 2

DIMENSION_BY_KEY = {
    **dict.fromkeys(("maxwidth", "max_width"), Dimension.WIDTH_CM),
    **dict.fromkeys(("maxheight", "max_height"), Dimension.HEIGHT_CM),
    **dict.fromkeys(("maxlength", "max_length"), Dimension.LENGTH_CM),
    **dict.fromkeys(("maxweight", "max_weight", "maxweightrating"), Dimension.WEIGHT_KG),
    **dict.fromkeys(("maxgcweight", "maxgcweightrating", "maxaxleload"), Dimension.WEIGHT_KG),
}
# Any other suffix holds a remark (`:signed`, `:note`) or a limit for other traffic (`:bus`).
LIMIT_KEY_SUFFIXES = frozenset(
    {"physical", "legal", "imperial", "metric", "lanes", "hgv", "goods", "vehicle", "motor_vehicle"}
    | {"motorcar", "emergency", "inch", "ft", "feet", "left", "right", "both", "centre", "min"}
    | {"conditional", *Direction}
)
LARGER_THAN_CAR = (VehicleClass.VAN, VehicleClass.AMBULANCE, VehicleClass.FIRE_APPLIANCE)
SHARP_NARROW_TURN = Restriction(
    Effect.CLOSED, vehicle_classes=(VehicleClass.AMBULANCE, VehicleClass.FIRE_APPLIANCE)
)


def get_limit_dimension(key: str) -> Dimension | None:
    """Return the dimension that `key` limits, or None if it is not a limit that binds a crew."""
    prefix, *suffixes = key.split(":")
    return DIMENSION_BY_KEY.get(prefix) if LIMIT_KEY_SUFFIXES.issuperset(suffixes) else None


def get_dimension_restrictions(tags: Tags, direction: Direction) -> list[Restriction]:
    opposite = Direction.BACKWARD if direction is Direction.FORWARD else Direction.FORWARD
    restrictions = list(get_heavy_goods_restrictions(tags, direction))
    for key in sorted({key.removesuffix(":conditional") for key in tags if opposite not in key}):
        if dimension := get_limit_dimension(key):
            factor = AXLE_COUNT if key.startswith("maxaxleload") else 1
            restrictions += [
                replace(restriction, limit=restriction.limit * factor)
                for restriction in get_limit_restrictions(tags, key, dimension)
            ]
    # A narrow carriageway has verges, but the opening of a barrier has none.
    width_effect = Effect.CLOSED if is_affirmed(tags, "barrier") else Effect.ACCESS_ONLY
    restrictions += create_limit(get_width_value(tags), Dimension.WIDTH_CM, width_effect)

    has_height = any(restriction.dimension is Dimension.HEIGHT_CM for restriction in restrictions)
    if "height_restrictor" in get_value(tags, "barrier") and not has_height:
        restrictions.append(
            Restriction(
                Effect.CLOSED, dimension=Dimension.HEIGHT_CM, limit=UNSIGNED_HEIGHT_RESTRICTOR_CM
            )
        )
    return restrictions


def get_width_value(tags: Tags) -> str:
    return get_value(tags, "width:carriageway", "width")


def create_limit(value: str, dimension: Dimension, effect: Effect) -> list[Restriction]:
    """Return the one restriction that `value` states, or none if it states no limit."""
    try:
        limit = parse_limit(value, dimension)
    except ValueError:
        return [Restriction(effect, vehicle_classes=LARGER_THAN_CAR)]
    return [] if limit is None else [Restriction(effect, dimension=dimension, limit=limit)]


def get_limit_restrictions(tags: Tags, key: str, dimension: Dimension) -> Iterator[Restriction]:
    clauses = parse_clauses(get_value(tags, f"{key}:conditional"))
    # Any limit but a weight may be physical, whatever its sign excepts.
    waivers = [
        clause
        for clause in clauses
        if dimension is Dimension.WEIGHT_KG and clause.is_parsed and clause.value in NO_LIMIT_VALUES
    ]
    is_waived_for_access = any(waiver.needs_purpose and not waiver.periods for waiver in waivers)
    waived_periods = tuple(
        period for waiver in waivers if not waiver.needs_purpose for period in waiver.periods
    )
    effect = Effect.ACCESS_ONLY if is_waived_for_access else Effect.CLOSED
    for restriction in create_limit(get_value(tags, key), dimension, effect):
        yield replace(restriction, except_during=waived_periods)
    for clause in clauses:
        for restriction in create_limit(clause.value or "unknown", dimension, Effect.CLOSED):
            yield replace(restriction, during=clause.periods)


def get_heavy_goods_restrictions(tags: Tags, direction: Direction) -> Iterator[Restriction]:
    """Yield `hgv=*` as the weight limit that the UK's goods vehicle sign stands for."""
    clauses = [Clause(get_value(tags, f"hgv:{direction}", "hgv", "access:hgv") or "yes")]
    clauses += parse_clauses(get_value(tags, f"hgv:{direction}:conditional", "hgv:conditional"))
    effect_by_access = {Access.OPEN: None, Access.ACCESS_ONLY: Effect.ACCESS_ONLY}
    effects = [effect_by_access.get(parse_access(item.value), Effect.CLOSED) for item in clauses]
    for restriction in resolve_clauses(list(zip(clauses, effects, strict=True))):
        if restriction.dimension is None:
            yield replace(restriction, dimension=Dimension.WEIGHT_KG, limit=HEAVY_GOODS_WEIGHT_KG)
        else:
            yield restriction


def is_narrow(tags: Tags) -> bool:
    """Return whether a way or a node leaves a large vehicle no room for a sharp turn."""
    widths = create_limit(get_width_value(tags), Dimension.WIDTH_CM, Effect.ACCESS_ONLY)
    return (
        is_affirmed(tags, "narrow")
        or any(width.limit < NARROW_ROAD_WIDTH_CM for width in widths)
        or (get_value(tags, "lanes") == "1" and not is_one_way(tags))
        or get_value(tags, "highway") == "track"
        or is_alley(tags)
    )
