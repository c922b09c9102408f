"""Classification of each turn as the instruction that a driver needs there, if any."""

import numpy as np

from clearway.graph_build.tables import Mask
from clearway.road_rules.roads import RoadClass
from clearway.routing.graph_format import EdgeFlag, Records, TurnManeuver
from clearway.routing.kernels import kernel

Record = np.void

MAX_STRAIGHT_DEG = 20
MAX_NEW_ROAD_AHEAD_DEG = 30
MAX_AHEAD_DEG = 50
MIN_CORNER_DEG = 60
MAX_BEND_DEG = 100
MAX_FORK_SPREAD_DEG = 65
# A branch looks like the way ahead if it is straighter than the other by this much.
CLEAR_MARGIN_DEG = 20
# An exit further back than this, at the node of entry, is the other half of the same arm.
MAX_FIRST_EXIT_DEG = 135


@kernel
def classify_turns(edges: Records, turns: Records, is_banned_rule: Mask) -> None:
    """Fill in `maneuver` and `exit_count` of `turns`."""
    for turn in turns:
        source, target = edges[turn["from_edge"]], edges[turn["to_edge"]]
        choices = turns[source["first_turn"] : source["first_turn"] + source["turn_count"]]
        is_on_roundabout = source["flags"] & EdgeFlag.ROUNDABOUT
        if target["flags"] & EdgeFlag.ROUNDABOUT:
            maneuver = TurnManeuver.NONE if is_on_roundabout else TurnManeuver.ENTER_ROUNDABOUT
            turn["exit_count"] = count_exits_left_of(edges, choices, 180)
        elif is_on_roundabout or turn["is_mini_roundabout"] or meets_roundabout(edges, choices):
            maneuver = (
                TurnManeuver.EXIT_ROUNDABOUT if is_on_roundabout else TurnManeuver.CROSS_ROUNDABOUT
            )
            turn["exit_count"] = count_exits_left_of(edges, choices, turn["angle_deg"]) + 1
        elif target["link"] == source["link"]:
            maneuver = TurnManeuver.U_TURN
        elif turn["arm_count"] == 2:
            maneuver = classify_bend(source, target, turn["angle_deg"])
        else:
            maneuver = classify_junction(edges, turn, choices, is_banned_rule)
        turn["maneuver"] = maneuver.value


@kernel
def meets_roundabout(edges: Records, choices: Records) -> bool:
    flags = 0
    for choice in choices:
        flags |= edges[choice["to_edge"]]["flags"]
    return flags & EdgeFlag.ROUNDABOUT != 0


@kernel
def count_exits_left_of(edges: Records, choices: Records, angle_deg: int) -> int:
    exit_count = 0
    for choice in choices:
        source, target = edges[choice["from_edge"]], edges[choice["to_edge"]]
        if target["flags"] & (EdgeFlag.ROUNDABOUT | EdgeFlag.NO_ENTRY | EdgeFlag.PRIVATE):
            continue
        is_entering = not (source["flags"] & EdgeFlag.ROUNDABOUT or choice["is_mini_roundabout"])
        is_own_arm = is_entering and abs(choice["angle_deg"]) > MAX_FIRST_EXIT_DEG
        if choice["angle_deg"] < angle_deg and not is_own_arm:
            exit_count += 1
    return exit_count


@kernel
def is_same_road(source: Record, target: Record) -> bool:
    if (source["flags"] ^ target["flags"]) & EdgeFlag.SLIP_ROAD:
        return False
    if source["way"] == target["way"]:
        return True
    if source["number"] and target["number"]:
        return bool(source["number"] == target["number"])
    is_same_class = source["road_class"] == target["road_class"]
    return bool(source["name"] == target["name"] and (source["name"] or is_same_class))


@kernel
def classify_bend(source: Record, target: Record, angle_deg: int) -> TurnManeuver:
    """With no side road, only a corner from one named street into another is worth announcing."""
    is_new_street = source["name"] and target["name"] and not is_same_road(source, target)
    is_corner = is_new_street and abs(angle_deg) >= MIN_CORNER_DEG
    return TurnManeuver.TURN if is_corner else TurnManeuver.NONE


@kernel
def get_priority(edge: Record) -> int:
    """Rank roads by importance. A slip road ranks just below its own class."""
    return int(2 * edge["road_class"] - (edge["flags"] & EdgeFlag.SLIP_ROAD != 0))


@kernel
def is_plausible_alternative(source: Record, target: Record, other: Record) -> bool:
    """Return whether a driver bound from `source` for `target` would consider taking `other`."""
    if other["link"] == source["link"] or other["flags"] & EdgeFlag.NO_ENTRY:
        return False
    if other["road_class"] <= RoadClass.SERVICE < target["road_class"]:
        return False
    return not other["flags"] & ~target["flags"] & EdgeFlag.PRIVATE


@kernel
def is_obviously_preferred(edges: Records, turn: Record, alternative: Record) -> bool:
    """Return whether a driver with no instruction would take `turn` rather than `alternative`."""
    source, target = edges[turn["from_edge"]], edges[turn["to_edge"]]
    other = edges[alternative["to_edge"]]
    straighter_by_deg = abs(alternative["angle_deg"]) - abs(turn["angle_deg"])
    priority_lead = get_priority(target) - get_priority(other)
    stays_on_road, other_stays_on_road = is_same_road(source, target), is_same_road(source, other)
    # At a skewed T-junction, being the straighter of two equal roads is not enough.
    max_angle_deg = MAX_AHEAD_DEG if stays_on_road else MAX_NEW_ROAD_AHEAD_DEG
    is_merge = source["flags"] & EdgeFlag.ONE_WAY and abs(alternative["angle_deg"]) > MAX_BEND_DEG
    if priority_lead <= 0 and abs(turn["angle_deg"]) > max_angle_deg and not is_merge:
        return False
    if other_stays_on_road and priority_lead < 0:
        return bool(abs(alternative["angle_deg"]) > MAX_BEND_DEG)
    if priority_lead > 0 and (stays_on_road or get_priority(target) == get_priority(source)):
        return bool(abs(turn["angle_deg"]) <= MAX_AHEAD_DEG or straighter_by_deg > 0)
    if stays_on_road and not other_stays_on_road and priority_lead == 0:
        return bool(straighter_by_deg >= CLEAR_MARGIN_DEG // 2)
    return bool(straighter_by_deg >= CLEAR_MARGIN_DEG)


@kernel
def classify_junction(
    edges: Records, turn: Record, choices: Records, is_banned_rule: Mask
) -> TurnManeuver:
    source, target = edges[turn["from_edge"]], edges[turn["to_edge"]]
    angle_deg = turn["angle_deg"]

    # The angle from this turn to the closest alternative that a driver could take by mistake.
    has_alternative, spread_deg = False, 360
    for choice in choices:
        if (
            choice["to_edge"] != turn["to_edge"]
            and not is_banned_rule[choice["rule"]]
            and is_plausible_alternative(source, target, edges[choice["to_edge"]])
            and not is_obviously_preferred(edges, turn, choice)
            and abs(choice["angle_deg"] - angle_deg) < abs(spread_deg)
        ):
            has_alternative, spread_deg = True, choice["angle_deg"] - angle_deg

    if abs(angle_deg) > MAX_AHEAD_DEG:
        is_bend = is_same_road(source, target) and abs(angle_deg) <= MAX_BEND_DEG
        is_expected = not (has_alternative or is_banned_rule[turn["rule"]])
        is_straight_on = is_expected and not target["flags"] & EdgeFlag.NO_ENTRY
        return TurnManeuver.NONE if is_bend and is_straight_on else TurnManeuver.TURN
    if not has_alternative:
        return TurnManeuver.NONE
    if abs(spread_deg) <= MAX_FORK_SPREAD_DEG or abs(angle_deg + spread_deg) <= MAX_AHEAD_DEG:
        return TurnManeuver.KEEP_LEFT if spread_deg > 0 else TurnManeuver.KEEP_RIGHT
    return TurnManeuver.KEEP_AHEAD if abs(angle_deg) <= MAX_STRAIGHT_DEG else TurnManeuver.TURN
