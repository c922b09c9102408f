import heapq
from datetime import datetime
from random import Random

import numpy as np
import pytest

from clearway.road_rules.restrictions import Effect
from clearway.routing.costs import (
    ACCESS_PENALTY_DS,
    IMPASSABLE,
    RESTRICTED_TURN_DELAY_DS,
    get_span_cost,
)
from clearway.routing.graph import Graph, Span
from clearway.routing.labels import Workspace
from clearway.routing.paths import PathSearch, SearchContext, Start
from clearway.routing.schemas import RouteRequest
from clearway.routing.service import create_costing
from clearway.routing.traffic_overrides import NO_OVERRIDES, NO_TRAFFIC
from tests.routing.random_town import create_random_body, create_random_town
from tests.routing.support import TIME_ZONE, build_map_graph, compute_routes

TRIP_COUNT = 150


@pytest.fixture(scope="module")
def town():
    return create_random_town(Random(1))


@pytest.fixture(scope="module")
def graph(town, tmp_path_factory):
    return build_map_graph(town, tmp_path_factory.mktemp("town"))


@pytest.fixture(scope="module")
def bodies(town):
    return [create_random_body(town, Random(seed)) for seed in range(TRIP_COUNT)]


def find_cost_by_dijkstra(graph, costing, start_edge, end_edge):
    """Return the cost from the end of `start_edge` to the start of `end_edge`, or None."""
    edges, turns = graph.arrays.edges, graph.arrays.turns
    rule_effects = costing.rule_effects.tolist()
    edge_effects = costing.rule_effects[edges["rule"]].tolist()
    heap, settled = [], set()

    def push_turns(edge, cost):
        first_turn = edges["first_turn"][edge]
        for turn in turns[first_turn : first_turn + edges["turn_count"][edge]]:
            effects = rule_effects[turn["rule"]] | edge_effects[turn["to_edge"]]
            turn_cost = int(turn["duration_ds"]) + int(turn["hump_count"]) * costing.hump_penalty_ds
            if effects & Effect.RESTRICTED_TURN:
                turn_cost += RESTRICTED_TURN_DELAY_DS
            if (rule_effects[turn["rule"]] | (effects & ~edge_effects[edge])) & Effect.ACCESS_ONLY:
                turn_cost += ACCESS_PENALTY_DS
            if not effects & costing.forbidden_effects:
                heapq.heappush(heap, (cost + turn_cost, int(turn["to_edge"])))

    push_turns(start_edge, 0)
    while heap:
        cost, edge = heapq.heappop(heap)
        if edge == end_edge:
            return cost
        if edge not in settled:
            settled.add(edge)
            edge_cost = get_span_cost(graph.arrays, costing, edge, 0, edges["length_dm"].item(edge))
            if edge_cost != IMPASSABLE:
                push_turns(edge, cost + edge_cost)
    return None


@pytest.mark.parametrize("seed", range(60))
def test_search_cost_equals_dijkstra(town, graph, seed):
    random = Random(seed)
    request = RouteRequest.model_validate(create_random_body(town, random))
    costing = create_costing(graph, NO_TRAFFIC, request, datetime.now(TIME_ZONE))
    costing = costing._replace(hump_penalty_ds=random.choice([0, 250]))
    edges = graph.arrays.edges
    is_usable = costing.rule_effects[edges["rule"]] & costing.forbidden_effects == 0
    start_edge, end_edge = random.sample(np.flatnonzero(is_usable).tolist(), 2)
    length_dm = edges["length_dm"].item(start_edge)
    context = SearchContext(graph, Workspace(graph), costing, NO_OVERRIDES)
    starts, ends = [Start(Span(start_edge, length_dm, length_dm))], [Span(end_edge, 0, 0)]

    path = PathSearch(context, starts, ends).find_path()

    assert (path and path.cost) == find_cost_by_dijkstra(graph, costing, start_edge, end_edge)


def test_route_does_not_depend_on_the_landmarks(graph, bodies):
    no_landmarks = np.zeros_like(graph.arrays.landmarks)
    no_landmarks.flags.writeable = False
    plain_graph = Graph(graph.arrays._replace(landmarks=no_landmarks), graph.tables)

    for body in bodies:
        expected = compute_routes(plain_graph, body).exempt.polyline
        assert compute_routes(graph, body).exempt.polyline == expected


def test_time_saved_is_the_difference_and_never_negative(graph, bodies):
    for body in bodies:
        routes = compute_routes(graph, body)
        assert routes.time_saved_s == routes.non_exempt.duration_s - routes.exempt.duration_s >= 0


def test_routes_use_only_allowed_exemptions(graph, bodies):
    for body in bodies:
        routes = compute_routes(graph, body)
        used_kinds = {exemption.kind for exemption in routes.exempt.exemptions_used}
        assert used_kinds <= set(body["profile"]["exemptionKinds"])
        assert routes.non_exempt.exemptions_used == []


def test_patient_mode_never_adds_humps(graph, bodies):
    for body in bodies:
        patient_route = compute_routes(graph, body | {"patientMode": True}).non_exempt
        assert patient_route.hump_count <= compute_routes(graph, body).non_exempt.hump_count


def test_maneuvers_and_segments_run_to_the_end_of_the_route(graph, bodies):
    for body in bodies:
        route = compute_routes(graph, body).exempt
        distances_m = [maneuver.distance_from_start_m for maneuver in route.maneuvers]
        assert distances_m == sorted(distances_m)
        assert distances_m[-1] == route.segments[-1].end_distance_m == route.distance_m
