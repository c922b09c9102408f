"""Evaluation of a graph's rule table for one vehicle at one local time."""

import math
from collections.abc import Iterable
from datetime import date, datetime, timedelta
from functools import lru_cache
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from clearway.road_rules.hours import MINUTES_PER_DAY
from clearway.road_rules.restrictions import (
    EXEMPTION_KIND_BY_EFFECT,
    Dimension,
    Effect,
    Period,
    Restriction,
)
from clearway.routing.graph_format import GraphTables
from clearway.vehicles.schemas import VehicleClass, VehicleSpecification

WIDTH_MARGIN_CM = 20
DATE_YEAR_FACTOR = 10_000
ALL_EXEMPTIONS = sum(EXEMPTION_KIND_BY_EFFECT)
CACHED_VEHICLE_COUNT = 256


class Vehicle(NamedTuple):
    vehicle_class: VehicleClass
    width_cm: int
    """Includes the margin."""
    height_cm: int
    length_cm: int
    weight_kg: int
    allowed_exemptions: int


def get_allowed_exemptions(profile: VehicleSpecification) -> int:
    """Return the `Effect` bits that `profile` may pass by exemption."""
    kinds = profile.exemption_kinds if profile.use_exemptions else []
    return sum(effect for effect, kind in EXEMPTION_KIND_BY_EFFECT.items() if kind in kinds)


def get_rule_effects(
    tables: GraphTables, profile: VehicleSpecification, local_time: datetime
) -> NDArray[np.uint8]:
    """Return the `Effect` bits that each rule of `tables` has on `profile` at `local_time`."""
    vehicle = Vehicle(
        profile.vehicle_class,
        width_cm=math.floor(profile.width_m * 100 + 0.5) + WIDTH_MARGIN_CM,
        height_cm=math.floor(profile.height_m * 100 + 0.5),
        length_cm=math.floor(profile.length_m * 100 + 0.5),
        weight_kg=math.floor(profile.weight_t * 1000 + 0.5),
        allowed_exemptions=get_allowed_exemptions(profile),
    )
    minute = local_time.hour * 60 + local_time.minute
    return evaluate_rules(tables, vehicle, local_time.date(), minute)


@lru_cache(maxsize=CACHED_VEHICLE_COUNT)
def evaluate_rules(
    tables: GraphTables, vehicle: Vehicle, day: date, minute: int
) -> NDArray[np.uint8]:
    size_by_dimension = {
        Dimension.WIDTH_CM: vehicle.width_cm,
        Dimension.HEIGHT_CM: vehicle.height_cm,
        Dimension.LENGTH_CM: vehicle.length_cm,
        Dimension.WEIGHT_KG: vehicle.weight_kg,
    }

    def is_in_force(restriction: Restriction) -> bool:
        if restriction.dimension and size_by_dimension[restriction.dimension] <= restriction.limit:
            return False
        return (
            vehicle.vehicle_class in restriction.vehicle_classes
            and (not restriction.during or is_within(restriction.during, day, minute))
            and not is_within(restriction.except_during, day, minute)
        )

    effects = [
        select_effect(item.effect, vehicle.allowed_exemptions) if is_in_force(item) else 0
        for item in tables.restrictions
    ]
    rule_effects = bytearray(len(tables.rules))
    for rule, restrictions in enumerate(tables.rules):
        for restriction in restrictions:
            rule_effects[rule] |= effects[restriction]
    return np.frombuffer(rule_effects, np.uint8)


def select_effect(effect: Effect, allowed_exemptions: int) -> int:
    """Choose between ACCESS_ONLY and the exemption that `effect` may offer in its place."""
    if Effect.ACCESS_ONLY not in effect:
        return int(effect)
    return int(effect) & allowed_exemptions or int(Effect.ACCESS_ONLY)


def is_within(periods: Iterable[Period], day: date, minute: int) -> bool:
    for period in periods:
        if period.start_minute <= minute < period.end_minute and starts_on(period, day):
            return True
        runs_past_midnight = minute + MINUTES_PER_DAY < period.end_minute
        if runs_past_midnight and starts_on(period, day - timedelta(days=1)):
            return True
    return False


def starts_on(period: Period, day: date) -> bool:
    if not period.weekday_mask >> day.weekday() & 1:
        return False
    date_number = day.month * 100 + day.day
    if period.first_date > DATE_YEAR_FACTOR:
        date_number += day.year * DATE_YEAR_FACTOR
    if period.first_date <= period.last_date:
        return period.first_date <= date_number <= period.last_date
    return date_number >= period.first_date or date_number <= period.last_date
