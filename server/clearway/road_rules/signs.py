"""The texts that a driver reads: a road's name, its number and its direction sign."""

from clearway.road_rules.one_way import get_one_way_value, permits_direction
from clearway.road_rules.roads import Direction, Tags


def get_road_name(tags: Tags) -> str:
    return (tags.get("name") or tags.get("name:en", "")).strip()


def get_road_number(tags: Tags) -> str:
    """Return the first number of a road that several routes share."""
    return tags.get("ref", "").partition(";")[0].strip()


def get_signpost(tags: Tags, direction: Direction) -> str:
    """Return the road numbers and places on the sign, such as "M4, London, Swindon"."""
    items = []
    for key in ("destination:ref", "destination"):
        if f"{key}:{direction}" in tags:
            items += tags[f"{key}:{direction}"].split(";")
        elif key in tags and direction is get_main_direction(tags):
            items += tags[key].split(";")
    return ", ".join(item.strip() for item in items)


def get_main_direction(tags: Tags) -> Direction:
    is_forward = permits_direction(get_one_way_value(tags), Direction.FORWARD)
    return Direction.FORWARD if is_forward else Direction.BACKWARD
