"""The tags of turn restriction relations."""

import re
from collections.abc import Iterator
from dataclasses import replace
from typing import NamedTuple

from clearway.road_rules.conditions import Clause, parse_clause, parse_clauses, resolve_clauses
from clearway.road_rules.dimensions import HEAVY_GOODS_WEIGHT_KG
from clearway.road_rules.restrictions import Dimension, Effect, Restriction
from clearway.road_rules.roads import Tags, get_value
from clearway.vehicles.schemas import VehicleClass

HEAVY_GOODS_KEY = "restriction:hgv"
RESTRICTION_KEYS = (
    "restriction",
    "restriction:vehicle",
    "restriction:motor_vehicle",
    "restriction:motorcar",
    HEAVY_GOODS_KEY,
)
VALUE_PATTERN = re.compile(r"(?:no|only)_(?:(?:left|right|u)_turn|straight_on|entry|exit)")
UNRESTRICTED_VALUES = frozenset({"none", "no", "give_way", "stop"})


class TurnRule(NamedTuple):
    is_mandatory: bool
    """True for `only_*`, which restricts every turn but the relation's own."""
    movement: str
    """What follows the prefix, such as "left_turn" or "straight_on"."""
    restrictions: tuple[Restriction, ...]


def get_turn_rules(tags: Tags) -> Iterator[TurnRule]:
    relation_type = get_value(tags, "type").removesuffix(":conditional") or "restriction"
    exceptions = re.split(r"[;,\s]+", get_value(tags, "except"))
    if relation_type not in RESTRICTION_KEYS or "emergency" in exceptions:
        return
    for key in RESTRICTION_KEYS:
        clauses = list_clauses(tags, key)
        for value in sorted({clause.value for clause in clauses} - UNRESTRICTED_VALUES):
            restrictions = resolve_clauses(
                [
                    (clause, Effect.RESTRICTED_TURN if clause.value == value else None)
                    for clause in clauses
                ]
            )
            if HEAVY_GOODS_KEY in (key, relation_type):
                restrictions = limit_to_heavy_goods(restrictions)
            prefix, _, movement = value.partition("_")
            yield TurnRule(prefix == "only", movement, tuple(restrictions))


def list_clauses(tags: Tags, key: str) -> list[Clause]:
    clauses = parse_clauses(get_value(tags, f"{key}:conditional"))
    if value := get_value(tags, key):
        hours = format_legacy_hours(tags)
        clauses.insert(0, parse_clause(value, hours) if hours else Clause(value))
    return [clause for clause in clauses if not clause.needs_purpose]


def format_legacy_hours(tags: Tags) -> str:
    """Return `day_on`, `day_off`, `hour_on` and `hour_off` in opening-hours syntax."""
    return " ".join(
        f"{tags[f'{unit}_on']}-{tags.get(f'{unit}_off', '')}"
        for unit in ("day", "hour")
        if f"{unit}_on" in tags
    )


def limit_to_heavy_goods(restrictions: Iterator[Restriction]) -> Iterator[Restriction]:
    """Such a ban usually marks a corner that a lorry cannot take, so it binds a fire appliance."""
    for restriction in restrictions:
        yield replace(restriction, dimension=Dimension.WEIGHT_KG, limit=HEAVY_GOODS_WEIGHT_KG)
        yield replace(
            restriction, effect=Effect.CLOSED, vehicle_classes=(VehicleClass.FIRE_APPLIANCE,)
        )
