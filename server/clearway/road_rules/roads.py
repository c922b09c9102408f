"""Road classes, and the tag vocabulary that the other rules share."""

import re
from collections.abc import Mapping
from enum import IntEnum, StrEnum

Tags = Mapping[str, str]

TRUE_VALUES = frozenset({"yes", "true", "1"})
FALSE_VALUES = frozenset({"no", "false", "0"})
ROUNDABOUT_JUNCTIONS = frozenset({"roundabout", "circular", "traffic_circle"})
SHORT_PASSAGES = frozenset({"building_passage", "passage"})


class Direction(StrEnum):
    """Travel with or against the order of a way's nodes."""

    FORWARD = "forward"
    BACKWARD = "backward"


class RoadClass(IntEnum):
    """In ascending order of importance."""

    PEDESTRIAN = 1
    TRACK = 2
    SERVICE = 3
    LIVING_STREET = 4
    RESIDENTIAL = 5
    UNCLASSIFIED = 6
    BUSWAY = 7
    TERTIARY = 8
    SECONDARY = 9
    PRIMARY = 10
    TRUNK = 11
    MOTORWAY = 12


MINOR_ROAD_CLASSES = frozenset({RoadClass.PEDESTRIAN, RoadClass.TRACK, RoadClass.SERVICE})
ROAD_CLASS_BY_HIGHWAY = {
    **{road_class.name.lower(): road_class for road_class in RoadClass},
    **{f"{road_class.name.lower()}_link": road_class for road_class in RoadClass},
    "road": RoadClass.UNCLASSIFIED,
}


def get_value(tags: Tags, *keys: str) -> str:
    """Return the lower-case value of the first of `keys` that is present, or an empty string."""
    for key in keys:
        if key in tags:
            return tags[key].strip().lower()
    return ""


def split_values(value: str) -> list[str]:
    return [item for item in re.split(r"\s*[;,]\s*", value) if item]


def parse_types(value: str) -> set[str]:
    """Return the items of `value` in their standard spelling: "lift gates" is "lift_gate"."""
    items = (item.replace(" ", "_") for item in split_values(value))
    return {item if item == "yes" else item.removesuffix("s") for item in items}


def is_affirmed(tags: Tags, key: str) -> bool:
    """Return whether `key` has any value other than a form of "no"."""
    return key in tags and get_value(tags, key) not in FALSE_VALUES


def get_road_class(tags: Tags) -> RoadClass | None:
    """Return the class of a way, or None if it is not a road for motor vehicles."""
    if get_value(tags, "area") in TRUE_VALUES:
        return None
    return ROAD_CLASS_BY_HIGHWAY.get(get_value(tags, "highway"))


def is_slip_road(tags: Tags) -> bool:
    return get_value(tags, "highway").endswith("_link")


def is_roundabout(tags: Tags) -> bool:
    return get_value(tags, "junction") in ROUNDABOUT_JUNCTIONS


def is_mini_roundabout(node_tags: Tags) -> bool:
    kinds = (get_value(node_tags, "highway"), get_value(node_tags, "junction"))
    return "mini_roundabout" in kinds or is_roundabout(node_tags)


def is_tunnel(tags: Tags) -> bool:
    return is_affirmed(tags, "tunnel") and get_value(tags, "tunnel") not in SHORT_PASSAGES


def is_alley(tags: Tags) -> bool:
    return get_value(tags, "service") in {"alley", "alleyway"}
