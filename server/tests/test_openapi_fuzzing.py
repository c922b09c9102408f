"""Schemathesis sends valid and invalid requests to every operation of openapi.json."""

import os
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, given, seed
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from dev.ports import find_free_port
from tests.support.osm import create_street_map
from tests.support.servers import serve_app

SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[1] / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
RANDOM_SEED = int(os.environ.get("FUZZING_SEED", 1))
EXAMPLE_COUNT = int(os.environ.get("FUZZING_EXAMPLE_COUNT", 30))


def create_map():
    osm_map = create_street_map()
    address = {"addr:housenumber": "1", "addr:street": "Front Street"}
    osm_map.add_square((50, 20), {"building": "house", **address})
    osm_map.add_square((150, 20), {"amenity": "hospital", "emergency": "yes", "name": "Infirmary"})
    return osm_map


OSM_MAP = create_map()
MAP_CENTRE = OSM_MAP.get_position((100, 0))
# Scales the globe down to about 200 m each way.
MAP_SCALE = 0.00001


def move_onto_map(value):
    """Return `value` with its positions on the map, where a random one would almost never be."""
    if isinstance(value, list):
        return [move_onto_map(item) for item in value]
    if isinstance(value, dict):
        return {
            key: MAP_CENTRE[key] + item * MAP_SCALE if key in MAP_CENTRE else move_onto_map(item)
            for key, item in value.items()
        }
    return value


def move_case_onto_map(case):
    case.body = move_onto_map(case.body)
    return case


def create_case_strategy(operation):
    valid_cases = operation.as_strategy(generation_mode=GenerationMode.POSITIVE)
    if not operation.body and not list(operation.iter_parameters()):
        return valid_cases
    invalid_cases = operation.as_strategy(generation_mode=GenerationMode.NEGATIVE)
    return st.one_of(valid_cases.map(move_case_onto_map), valid_cases, invalid_cases)


@pytest.fixture
def base_url(app, import_osm, mail_sink):
    import_osm(OSM_MAP)
    port = find_free_port()
    with serve_app(app, port):
        yield f"http://127.0.0.1:{port}"


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_response_is_no_server_error_and_matches_schema(
    operation, base_url, create_auth_headers, user
):
    headers = create_auth_headers(user)

    @seed(RANDOM_SEED)
    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT,
        deadline=None,
        database=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(create_case_strategy(operation))
    def check_case(case):
        case.call_and_validate(
            base_url=base_url,
            headers=headers,
            checks=[not_a_server_error, response_schema_conformance],
            allow_redirects=False,
        )

    check_case()
