"""Steps: the stretches of a path over which nothing that its description mentions changes."""

from typing import Final, NamedTuple

from clearway.routing.costs import (
    Costing,
    count_humps,
    get_free_flow_duration_ds,
    get_traffic_delay_ds,
    get_turn_duration_ds,
)
from clearway.routing.geometry import SpanTable, locate_offset
from clearway.routing.graph_format import (
    U_TURN_DURATION_DS,
    EdgeFlag,
    GraphArrays,
    Records,
    TurnManeuver,
)
from clearway.routing.kernels import PlainTuple, kernel

MIN_CONGESTION_DELAY_PERCENT = 25
GUIDANCE_FLAGS = EdgeFlag.ROUNDABOUT | EdgeFlag.SLIP_ROAD | EdgeFlag.ONE_WAY
# The edge after a fork stays a step of its own, because its curve tells a turn from a fork.
FORK_MANEUVERS = (TurnManeuver.KEEP_LEFT.value, TurnManeuver.KEEP_RIGHT.value)


class Step(NamedTuple):
    """A turn and the road after it. Distances and totals count from the start of the route."""

    # At its start
    maneuver: int
    exit_count: int
    turn_effects: int
    lat: int
    lon: int
    start_distance_dm: int
    start_bearing_deg: int
    signpost: int
    # Along it, from index ROAD_FIELDS
    edge_effects: int
    flags: int
    name: int
    number: int
    speed_limit_kph: int
    is_tunnel: bool
    is_congested: bool
    # At its end, from index END_FIELDS
    end_distance_dm: int
    end_bearing_deg: int
    lane_layout: int
    total_duration_ds: int
    total_hump_count: int


ROAD_FIELDS: Final = 8
END_FIELDS: Final = 15


@kernel
def list_steps(
    graph: GraphArrays, costing: Costing, spans: SpanTable, turns_round: bool, congestion: Records
) -> list[PlainTuple]:
    """Return the steps of `spans`. `turns_round` means a turn in the road after the first span."""
    steps: list[Step] = []
    distance_dm = duration_ds = hump_count = 0
    for index, (edge, start_dm, end_dm) in enumerate(spans):
        maneuver = exit_count = turn_effects = 0
        if index == 1 and turns_round:
            maneuver = TurnManeuver.U_TURN.value
            duration_ds += U_TURN_DURATION_DS
        elif index > 0:
            turn_index = graph.edges[spans[index - 1, 0]]["first_turn"]
            while graph.turns[turn_index]["to_edge"] != edge:
                turn_index += 1
            turn = graph.turns[turn_index]
            maneuver, exit_count = turn["maneuver"], turn["exit_count"]
            turn_effects = costing.rule_effects[turn["rule"]]
            duration_ds += get_turn_duration_ds(turn, turn_effects)
            hump_count += turn["hump_count"]

        record, detail = graph.edges[edge], graph.edge_details[edge]
        free_flow_ds = get_free_flow_duration_ds(record, start_dm, end_dm)
        delay_ds = get_traffic_delay_ds(costing.overrides, edge, start_dm, end_dm)
        congestion_ds = get_traffic_delay_ds(congestion, edge, start_dm, end_dm)
        duration_ds += free_flow_ds + delay_ds
        if record["hump_count"]:
            hump_count += count_humps(graph, edge, start_dm, end_dm)
        lat, lon = locate_offset(graph, edge, start_dm)
        step = Step(
            maneuver=maneuver,
            exit_count=exit_count,
            turn_effects=turn_effects,
            lat=lat,
            lon=lon,
            start_distance_dm=distance_dm,
            start_bearing_deg=detail["start_bearing_deg"],
            signpost=detail["signpost"],
            edge_effects=costing.rule_effects[record["rule"]],
            flags=record["flags"] & GUIDANCE_FLAGS,
            name=detail["name"],
            number=detail["number"],
            speed_limit_kph=detail["speed_limit_kph"],
            is_tunnel=record["flags"] & EdgeFlag.TUNNEL != 0,
            is_congested=100 * congestion_ds > MIN_CONGESTION_DELAY_PERCENT * free_flow_ds,
            end_distance_dm=distance_dm + end_dm - start_dm,
            end_bearing_deg=detail["end_bearing_deg"],
            lane_layout=detail["lane_layout"],
            total_duration_ds=duration_ds,
            total_hump_count=hump_count,
        )
        steps.append(step)
        distance_dm = step.end_distance_dm
    return [step[:] for step in merge_steps(steps)]


@kernel
def merge_steps(steps: list[Step]) -> list[Step]:
    """Join steps that only continue a road, which leaves a third of the work for plain Python."""
    merged = steps[:1]
    for step in steps[1:]:
        previous = merged[-1]
        has_event = step.maneuver or step.exit_count or step.turn_effects
        is_same_road = step[ROAD_FIELDS:END_FIELDS] == previous[ROAD_FIELDS:END_FIELDS]
        if has_event or not is_same_road or previous.maneuver in FORK_MANEUVERS:
            merged.append(step)
        else:
            merged[-1] = Step(*(previous[:END_FIELDS] + step[END_FIELDS:]))
    return merged
