"""Steps: everything that a route's description needs to know about each span of its path."""

from typing import NamedTuple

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
from clearway.routing.kernels import kernel

MIN_CONGESTION_DELAY_PERCENT = 25


class Step(NamedTuple):
    """A turn, and the span that it leads onto. Distances and totals count from the route's start."""

    maneuver: int
    exit_count: int
    turn_effects: int
    edge_effects: int
    lat: int
    lon: int
    start_distance_dm: int
    end_distance_dm: int
    total_duration_ds: int
    total_hump_count: int
    is_congested: bool
    is_tunnel: bool
    flags: int
    name: int
    number: int
    signpost: int
    speed_limit_kph: int
    lane_layout: int
    start_bearing_deg: int
    end_bearing_deg: int


@kernel
def list_steps(
    graph: GraphArrays, costing: Costing, spans: SpanTable, turns_round: bool, congestion: Records
) -> list[Step]:
    """Return a step per span. `turns_round` means a turn in the road after the first span."""
    steps = []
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
        congestion_ds = get_traffic_delay_ds(congestion, edge, start_dm, end_dm)
        duration_ds += free_flow_ds + get_traffic_delay_ds(
            costing.overrides, edge, start_dm, end_dm
        )
        hump_count += count_humps(graph, edge, start_dm, end_dm)
        lat, lon = locate_offset(graph, edge, start_dm)
        step = Step(
            maneuver=maneuver,
            exit_count=exit_count,
            turn_effects=turn_effects,
            edge_effects=costing.rule_effects[record["rule"]],
            lat=lat,
            lon=lon,
            start_distance_dm=distance_dm,
            end_distance_dm=distance_dm + end_dm - start_dm,
            total_duration_ds=duration_ds,
            total_hump_count=hump_count,
            is_congested=100 * congestion_ds > MIN_CONGESTION_DELAY_PERCENT * free_flow_ds,
            is_tunnel=record["flags"] & EdgeFlag.TUNNEL != 0,
            flags=record["flags"],
            name=detail["name"],
            number=detail["number"],
            signpost=detail["signpost"],
            speed_limit_kph=detail["speed_limit_kph"],
            lane_layout=detail["lane_layout"],
            start_bearing_deg=detail["start_bearing_deg"],
            end_bearing_deg=detail["end_bearing_deg"],
        )
        steps.append(step)
        distance_dm = step.end_distance_dm
    return steps
