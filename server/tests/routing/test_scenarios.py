import pytest

from clearway.errors import ClearwayError
from tests.routing.scenarios import load_scenarios
from tests.routing.support import build_map_graph, compute_routes

CASES = [
    pytest.param(scenario, case, id=f"{scenario.name}: {case.name}")
    for scenario in load_scenarios()
    for case in scenario.cases
]


@pytest.mark.parametrize(("scenario", "case"), CASES)
def test_route_matches_scenario(scenario, case, tmp_path):
    graph = build_map_graph(scenario.osm_map, tmp_path)

    try:
        routes = compute_routes(graph, scenario.create_request_body(case))
        summary = scenario.summarise_route(routes.exempt)
    except ClearwayError as error:
        summary = {"error": error.code}

    assert {key: summary.get(key) for key in case.expected} == case.expected
