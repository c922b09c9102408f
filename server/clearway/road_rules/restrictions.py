"""Restrictions: the plain data that tags are reduced to, and that both routers evaluate."""

from dataclasses import dataclass
from enum import IntFlag, StrEnum
from typing import NamedTuple

from clearway.vehicles.schemas import ExemptionKind, VehicleClass


class Effect(IntFlag):
    """What a restriction demands of the vehicles that it applies to."""

    RESTRICTED_TURN = 1
    BUS_GATE = 2
    LTN_FILTER = 4
    BUS_LANE = 8
    NO_ENTRY = 16
    EMERGENCY_ACCESS = 32
    ACCESS_ONLY = 64
    """Usable to leave the origin or reach the destination, but not as a short cut."""
    CLOSED = 128


EXEMPTION_KIND_BY_EFFECT = {
    Effect.RESTRICTED_TURN: ExemptionKind.RESTRICTED_TURN,
    Effect.BUS_GATE: ExemptionKind.BUS_GATE,
    Effect.LTN_FILTER: ExemptionKind.LTN_FILTER,
    Effect.BUS_LANE: ExemptionKind.BUS_LANE,
    Effect.NO_ENTRY: ExemptionKind.NO_ENTRY,
    Effect.EMERGENCY_ACCESS: ExemptionKind.LTN_FILTER,
}


class Dimension(StrEnum):
    WIDTH_CM = "widthCm"
    HEIGHT_CM = "heightCm"
    LENGTH_CM = "lengthCm"
    WEIGHT_KG = "weightKg"


class Period(NamedTuple):
    """A daily interval of local time, on some weekdays of an inclusive range of dates.

    Dates are YYYYMMDD, or MMDD for a range that recurs and may wrap around the new year. Bit 0 of
    `weekday_mask` is Monday. An `end_minute` above 1440 continues into the following day.
    """

    first_date: int
    last_date: int
    weekday_mask: int
    start_minute: int
    end_minute: int


@dataclass(frozen=True)
class Restriction:
    """An effect, and the conditions that must all hold for it to apply."""

    effect: Effect
    """One bit, or ACCESS_ONLY with the exemption that replaces it for a profile that has it."""
    vehicle_classes: tuple[VehicleClass, ...] = tuple(VehicleClass)
    dimension: Dimension | None = None
    limit: int = 0
    """With a `dimension`, the restriction applies only to vehicles that exceed this."""
    during: tuple[Period, ...] = ()
    """Empty means at all times."""
    except_during: tuple[Period, ...] = ()


ALWAYS_CLOSED = Restriction(Effect.CLOSED)
ALWAYS_ACCESS_ONLY = Restriction(Effect.ACCESS_ONLY)
