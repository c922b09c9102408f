"""Speed limits, and the speed that a vehicle really holds between junctions."""

import re
from typing import NamedTuple

from clearway.road_rules.roads import (
    Direction,
    RoadClass,
    Tags,
    get_value,
    is_roundabout,
    is_slip_road,
)

KPH_PER_MPH = 1.609344
MAX_SPEED_LIMIT_KPH = 200
NO_ENTRY_SPEED_KPH = 10
MAX_ROUNDABOUT_SPEED_KPH = 35
MAX_SLIP_ROAD_SPEED_KPH = 65


class ClassSpeeds(NamedTuple):
    default_kph: int
    """The speed where no limit is mapped."""
    max_kph: int


SPEEDS_BY_CLASS = {
    RoadClass.MOTORWAY: ClassSpeeds(108, 108),
    RoadClass.TRUNK: ClassSpeeds(64, 100),
    RoadClass.PRIMARY: ClassSpeeds(48, 85),
    RoadClass.SECONDARY: ClassSpeeds(45, 72),
    RoadClass.TERTIARY: ClassSpeeds(40, 62),
    RoadClass.BUSWAY: ClassSpeeds(36, 50),
    RoadClass.UNCLASSIFIED: ClassSpeeds(32, 48),
    RoadClass.RESIDENTIAL: ClassSpeeds(28, 28),
    RoadClass.LIVING_STREET: ClassSpeeds(14, 14),
    RoadClass.SERVICE: ClassSpeeds(16, 20),
    RoadClass.TRACK: ClassSpeeds(14, 14),
    RoadClass.PEDESTRIAN: ClassSpeeds(8, 8),
}
MAX_SPEED_KPH_BY_SURFACE = {
    **dict.fromkeys(("compacted", "fine_gravel", "concrete:lanes", "paving_stones"), 35),
    **dict.fromkeys(("sett", "setts", "cobblestone", "cobblestone:flattened"), 22),
    **dict.fromkeys(("unpaved", "gravel", "pebblestone", "unhewn_cobblestone"), 20),
    **dict.fromkeys(("dirt", "earth", "ground", "grass", "mud", "sand", "woodchips"), 10),
}
LIMIT_BY_ZONE = {
    "nsl_single": "60 mph",
    "nsl_dual": "70 mph",
    "motorway": "70 mph",
    "nsl_restricted": "30 mph",
    "urban": "30 mph",
    "zone20": "20 mph",
    "walk": "4 mph",
}
UNSTATED_LIMITS = frozenset({"", "none", "signals", "variable", "national"})


def parse_speed_limit_kph(value: str) -> int | None:
    """Return the limit that `value` states, or None if it states no usable figure."""
    text = value.strip().lower()
    text = LIMIT_BY_ZONE.get(text.removeprefix("gb:").removeprefix("uk:"), text)
    match = re.fullmatch(r"(\d+(?:\.\d+)?) *(mph|km/?h|kph)?", text.split(";")[0])
    if match is None:
        return None
    limit_kph = round(float(match[1]) * (KPH_PER_MPH if match[2] == "mph" else 1))
    return limit_kph if 0 < limit_kph <= MAX_SPEED_LIMIT_KPH else None


def get_speed_limit_kph(tags: Tags, direction: Direction) -> int | None:
    keys = (f"maxspeed:{direction}", "maxspeed", "maxspeed:type")
    return next(filter(None, (parse_speed_limit_kph(get_value(tags, key)) for key in keys)), None)


def get_travel_speed_kph(tags: Tags, road_class: RoadClass, direction: Direction) -> int:
    class_speeds = SPEEDS_BY_CLASS[road_class]
    speeds_kph = [
        get_speed_limit_kph(tags, direction) or class_speeds.default_kph,
        MAX_SPEED_KPH_BY_SURFACE.get(get_value(tags, "surface"), class_speeds.max_kph),
        class_speeds.max_kph,
    ]
    if is_roundabout(tags):
        speeds_kph.append(MAX_ROUNDABOUT_SPEED_KPH)
    if is_slip_road(tags):
        speeds_kph.append(MAX_SLIP_ROAD_SPEED_KPH)
    return min(speeds_kph)
