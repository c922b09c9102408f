"""Lane markings on the approach to a junction."""

from dataclasses import dataclass
from enum import StrEnum

from clearway.road_rules.one_way import get_one_way_value, is_one_way, permits_direction
from clearway.road_rules.roads import Direction, Tags, get_value, split_values


class LaneDirection(StrEnum):
    SHARP_LEFT = "sharpLeft"
    LEFT = "left"
    SLIGHT_LEFT = "slightLeft"
    STRAIGHT = "straight"
    SLIGHT_RIGHT = "slightRight"
    RIGHT = "right"
    SHARP_RIGHT = "sharpRight"
    U_TURN = "uTurn"


# Any other marking (through, none, merge_to_left) leads straight on.
DIRECTION_BY_MARKING = {
    **{direction.name.lower(): direction for direction in LaneDirection},
    "reverse": LaneDirection.U_TURN,
}


@dataclass(frozen=True)
class MarkedLane:
    directions: tuple[LaneDirection, ...]
    is_bus_lane: bool


def get_lane_value(tags: Tags, direction: Direction, *keys: str) -> str:
    """Return the value for `direction`. A key with no suffix describes only a one-way road."""
    value = get_value(tags, *(f"{key}:{direction}" for key in keys))
    if not value and is_one_way(tags) and permits_direction(get_one_way_value(tags), direction):
        return get_value(tags, *keys)
    return value


def find_designated_lanes(lane_access: str) -> set[int]:
    return {index for index, value in enumerate(lane_access.split("|")) if value == "designated"}


def find_bus_lanes(tags: Tags, direction: Direction) -> set[int]:
    """Return the indexes of the with-flow bus lanes, counted from the left."""
    if lane_access := get_lane_value(tags, direction, "bus:lanes", "psv:lanes"):
        return find_designated_lanes(lane_access)
    nearside = "left" if direction is Direction.FORWARD else "right"
    bus_lane_count = get_lane_value(tags, direction, "lanes:bus", "lanes:psv")
    has_busway = get_value(tags, f"busway:{nearside}", "busway:both", "busway") == "lane"
    return {0} if has_busway or bus_lane_count not in {"", "0"} else set()


def get_lanes(tags: Tags, direction: Direction) -> tuple[MarkedLane, ...]:
    """Return the motor lanes from left to right, or none if their arrows are not mapped."""
    turn_lanes = get_lane_value(tags, direction, "turn:lanes")
    if not turn_lanes:
        return ()
    bus_lanes = find_bus_lanes(tags, direction)
    cycle_lanes = find_designated_lanes(get_lane_value(tags, direction, "bicycle:lanes"))
    return tuple(
        MarkedLane(parse_lane_directions(markings), index in bus_lanes)
        for index, markings in enumerate(turn_lanes.split("|"))
        if index in bus_lanes or index not in cycle_lanes
    )


def parse_lane_directions(markings: str) -> tuple[LaneDirection, ...]:
    directions = {
        DIRECTION_BY_MARKING.get(marking, LaneDirection.STRAIGHT)
        for marking in split_values(markings.strip()) or ["none"]
    }
    return tuple(direction for direction in LaneDirection if direction in directions)
