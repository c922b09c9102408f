"""A path's manoeuvres. The import classified each turn; this joins those that belong together."""

from collections.abc import Iterator, Sequence
from typing import NamedTuple

from clearway.routing.geometry import locate_offset, to_degrees, to_metres
from clearway.routing.graph import Graph
from clearway.routing.graph_format import EdgeFlag, TurnManeuver
from clearway.routing.lane_hints import create_lane_hint
from clearway.routing.planner import Plan
from clearway.routing.projection import UNIT_VECTOR_LENGTH, Snap
from clearway.routing.schemas import Maneuver, ManeuverType, Side, TurnSharpness
from clearway.routing.steps import Step

MAX_ANGLE_DEG_BY_SHARPNESS = {
    TurnSharpness.STRAIGHT: 20,
    TurnSharpness.SLIGHT: 50,
    TurnSharpness.NORMAL: 125,
}
MAX_STRAIGHT_OVER_DEG = 40
MIN_U_TURN_DEG = 150
MAX_CENTRAL_RESERVATION_DM = 300
MAX_CONNECTOR_LENGTH_DM = 600
MIN_FILTER_LANE_TURN_DEG = 60
MIN_SIDE_OFFSET_DM = 20

SIDE_BY_KEEP_MANEUVER: dict[int, Side | None] = {
    TurnManeuver.KEEP_LEFT: Side.LEFT,
    TurnManeuver.KEEP_RIGHT: Side.RIGHT,
    TurnManeuver.KEEP_AHEAD: None,
}


class Instruction(NamedTuple):
    """A manoeuvre made of the turns onto steps `first` to `last`."""

    first: int
    last: int
    type: ManeuverType
    side: Side | None
    angle_deg: int
    exit_number: int | None = None


def list_maneuvers(graph: Graph, plan: Plan, may_use_bus_lanes: bool) -> list[Maneuver]:
    steps = plan.path.steps
    maneuvers: list[Maneuver] = []
    for first, last, maneuver_type, side, angle_deg, exit_number in list_instructions(steps):
        step, road = steps[first], find_onward_road(steps, last)
        lanes = graph.tables.lane_layouts[steps[first - 1].lane_layout]
        exit_distance_m = to_metres(steps[last].start_distance_dm) if exit_number else None
        maneuvers.append(
            Maneuver(
                index=len(maneuvers),
                type=maneuver_type,
                road_name=graph.get_text(road.name),
                road_number=graph.get_text(road.number),
                distance_from_start_m=to_metres(step.start_distance_dm),
                lat=to_degrees(step.lat),
                lon=to_degrees(step.lon),
                side=side,
                angle_deg=angle_deg,
                sharpness=get_sharpness(angle_deg),
                exit_number=exit_number,
                exit_distance_from_start_m=exit_distance_m,
                lanes=create_lane_hint(lanes, side, angle_deg, may_use_bus_lanes) if lanes else [],
                signposted_destination=graph.get_text(steps[last].signpost),
            )
        )
    return [*maneuvers, create_arrival(graph, plan, len(maneuvers))]


def list_instructions(steps: Sequence[Step]) -> Iterator[Instruction]:
    last = 0
    for index, step in enumerate(steps):
        if step.maneuver and index > last:
            instruction = create_instruction(steps, index)
            last = instruction.last
            yield instruction


def create_instruction(steps: Sequence[Step], index: int) -> Instruction:
    maneuver = steps[index].maneuver
    angle_deg = measure_angle_deg(steps[index - 1], steps[index])
    if maneuver == TurnManeuver.TURN:
        return create_turn(steps, index, angle_deg)
    if maneuver in SIDE_BY_KEEP_MANEUVER:
        side = SIDE_BY_KEEP_MANEUVER[maneuver]
        keep = Instruction(index, index, ManeuverType.KEEP, side, angle_deg)
        return find_filter_lane_turn(steps, keep) or keep
    if maneuver == TurnManeuver.U_TURN:
        return Instruction(index, index, ManeuverType.U_TURN, Side.RIGHT, 180)
    return create_roundabout_instruction(steps, index)


def create_turn(steps: Sequence[Step], index: int, angle_deg: int) -> Instruction:
    turn_type = ManeuverType.TURN_LEFT if angle_deg < 0 else ManeuverType.TURN_RIGHT
    turn = Instruction(index, index, turn_type, get_side(angle_deg), angle_deg)
    return find_carriageway_u_turn(steps, turn) or turn


def find_filter_lane_turn(steps: Sequence[Step], keep: Instruction) -> Instruction | None:
    """Return a turn if `keep` leads onto a short lane that curves into another road."""
    index = keep.first
    if index + 1 == len(steps) or steps[index + 1].maneuver or not is_short(steps[index]):
        return None
    angle_deg = measure_angle_deg(steps[index - 1], steps[index + 1])
    is_turn = abs(angle_deg) >= MIN_FILTER_LANE_TURN_DEG and get_side(angle_deg) is keep.side
    return create_turn(steps, index, angle_deg) if is_turn else None


def find_carriageway_u_turn(steps: Sequence[Step], turn: Instruction) -> Instruction | None:
    """Return one U-turn if `turn` crosses a central reservation and comes back along its road."""
    approach, gap = steps[turn.first - 1], steps[turn.first]
    if not approach.flags & EdgeFlag.ONE_WAY or not (approach.name or approach.number):
        return None
    for index in range(turn.first + 1, len(steps)):
        step = steps[index]
        if step.start_distance_dm - gap.start_distance_dm > MAX_CENTRAL_RESERVATION_DM:
            break
        if step.maneuver not in (TurnManeuver.NONE, TurnManeuver.TURN):
            break
        is_same_road = (step.name, step.number) == (approach.name, approach.number)
        if is_same_road and abs(measure_angle_deg(approach, step)) >= MIN_U_TURN_DEG:
            angle_deg = -180 if turn.side is Side.LEFT else 180
            return turn._replace(last=index, type=ManeuverType.U_TURN, angle_deg=angle_deg)
    return None


def create_roundabout_instruction(steps: Sequence[Step], first: int) -> Instruction:
    last = first
    while steps[last].flags & EdgeFlag.ROUNDABOUT:
        if last == len(steps) - 1:
            return Instruction(first, last, ManeuverType.ROUNDABOUT, None, 0)
        last += 1
    starts_on_roundabout = steps[first].maneuver == TurnManeuver.EXIT_ROUNDABOUT
    counted_steps = steps[0 if starts_on_roundabout else first : last + 1]
    exit_number = sum(step.exit_count for step in counted_steps)

    # An arm flares to the left at both entry and exit, so its direction is taken further out.
    entry_index, exit_index = first - 1, last
    if entry_index > 0 and is_flare(steps[entry_index]) and not steps[entry_index].maneuver:
        entry_index -= 1
    if last + 1 < len(steps) and is_flare(steps[last]) and not steps[last + 1].maneuver:
        exit_index += 1
    angle_deg = measure_angle_deg(steps[entry_index], steps[exit_index])
    if angle_deg < -MIN_U_TURN_DEG and exit_number > 1:
        angle_deg = 180
    side = get_side(angle_deg) if abs(angle_deg) > MAX_STRAIGHT_OVER_DEG else None
    return Instruction(first, last, ManeuverType.ROUNDABOUT, side, angle_deg, exit_number)


def is_flare(step: Step) -> bool:
    return (
        is_short(step) and step.flags & (EdgeFlag.ONE_WAY | EdgeFlag.ROUNDABOUT) == EdgeFlag.ONE_WAY
    )


def is_short(step: Step) -> bool:
    return step.end_distance_dm - step.start_distance_dm <= MAX_CONNECTOR_LENGTH_DM


def find_onward_road(steps: Sequence[Step], index: int) -> Step:
    """Return the step that names a manoeuvre, looking past unnamed slip roads and connectors."""
    while index + 1 < len(steps) and not (steps[index].name or steps[index].number):
        is_connector = steps[index].flags & EdgeFlag.SLIP_ROAD or is_short(steps[index])
        if steps[index + 1].maneuver or not is_connector:
            break
        index += 1
    return steps[index]


def measure_angle_deg(before: Step, after: Step) -> int:
    return (after.start_bearing_deg - before.end_bearing_deg + 540) % 360 - 180


def get_side(angle_deg: int) -> Side:
    return Side.LEFT if angle_deg < 0 else Side.RIGHT


def get_sharpness(angle_deg: int) -> TurnSharpness:
    for sharpness, max_angle_deg in MAX_ANGLE_DEG_BY_SHARPNESS.items():
        if abs(angle_deg) <= max_angle_deg:
            return sharpness
    return TurnSharpness.SHARP


def create_arrival(graph: Graph, plan: Plan, index: int) -> Maneuver:
    edge, _, end_dm = plan.path.spans[-1].tolist()
    snap = next(snap for snap in plan.destination.snaps if snap.edge == edge)
    lat, lon = locate_offset(graph.arrays, edge, end_dm)
    return Maneuver(
        index=index,
        type=ManeuverType.ARRIVE,
        road_name=graph.get_text(snap.name),
        road_number=graph.get_text(snap.number),
        distance_from_start_m=to_metres(plan.path.distance_dm),
        lat=to_degrees(lat),
        lon=to_degrees(lon),
        side=get_side_of_street(snap),
        angle_deg=0,
        sharpness=TurnSharpness.STRAIGHT,
        exit_number=None,
        exit_distance_from_start_m=None,
        lanes=[],
        signposted_destination="",
    )


def get_side_of_street(snap: Snap) -> Side | None:
    """Return None if the destination is on the road, or more ahead of its end than beside it."""
    rightward = snap.direction_east * snap.north_dm - snap.direction_north * snap.east_dm
    if abs(rightward) < max(MIN_SIDE_OFFSET_DM, snap.distance_dm // 2) * UNIT_VECTOR_LENGTH:
        return None
    return Side.RIGHT if rightward > 0 else Side.LEFT
