"""`POST /routes` and `clearway compute-routes`, on really imported maps."""

import json
import shutil
from concurrent.futures import ThreadPoolExecutor, wait

import pytest
from numba.core import event
from typer.testing import CliRunner

from clearway.cli import cli
from tests.routing.support import create_trip_body
from tests.support.osm import create_street_map

STREET_MAP = create_street_map()
BODY = create_trip_body(STREET_MAP, "a", "b")
OUTSIDE_BODY = create_trip_body(STREET_MAP, "a", (9000, 0))


def get_arrival_road(response):
    return response.json()["exempt"]["maneuvers"][-1]["roadName"]


def run_command(*lines):
    result = CliRunner().invoke(
        cli, ["compute-routes"], input="\n".join(lines), catch_exceptions=False
    )
    return [json.loads(line) for line in result.stdout.splitlines()]


def test_route_needs_a_session(client):
    assert client.post("/routes", json=BODY).status_code == 401


def test_route_echoes_the_place_and_profile_ids(signed_in_client, import_osm):
    import_osm(STREET_MAP)
    body = create_trip_body(STREET_MAP, "a", "b", {"id": "medic-1"})
    body["destination"]["placeId"] = "n42"

    route = signed_in_client.post("/routes", json=body).json()["exempt"]

    assert (route["destPlaceId"], route["profileId"]) == ("n42", "medic-1")


def test_trip_token_authorises_a_reroute_and_is_not_renewed(
    signed_in_client, create_client, import_osm
):
    import_osm(STREET_MAP)
    trip_token = signed_in_client.post("/routes", json=BODY).json()["tripToken"]

    response = create_client(headers={"X-Trip-Token": trip_token}).post("/routes", json=BODY)

    assert response.json()["tripToken"] == trip_token


def test_point_outside_the_map_is_a_typed_error(signed_in_client, import_osm):
    import_osm(STREET_MAP)

    response = signed_in_client.post("/routes", json=OUTSIDE_BODY)

    assert (response.status_code, response.json()["error"]["code"]) == (422, "outside_coverage")


def test_missing_map_is_a_typed_error(signed_in_client):
    response = signed_in_client.post("/routes", json=BODY)

    assert (response.status_code, response.json()["error"]["code"]) == (503, "map_not_imported")


def test_missing_graph_files_are_a_typed_error(signed_in_client, import_osm, settings):
    import_osm(STREET_MAP)
    shutil.rmtree(settings.data_directory)

    response = signed_in_client.post("/routes", json=BODY)

    assert (response.status_code, response.json()["error"]["code"]) == (503, "graph_unavailable")


@pytest.mark.parametrize("depart_at", ["0001-01-01T00:00:00Z", "9999-12-31T23:59:59Z"])
def test_departure_at_the_end_of_the_calendar_is_refused(signed_in_client, depart_at):
    response = signed_in_client.post("/routes", json=BODY | {"departAt": depart_at})

    assert response.json()["error"]["code"] == "invalid_request"


def test_import_while_serving_drops_no_request(signed_in_client, import_osm):
    import_osm(create_street_map("Old Street"))

    responses = [signed_in_client.post("/routes", json=BODY)]
    with ThreadPoolExecutor(1) as executor:
        new_import = executor.submit(import_osm, create_street_map("New Street"))
        while wait([new_import], timeout=0.05).not_done:
            responses.append(signed_in_client.post("/routes", json=BODY))
    responses.append(signed_in_client.post("/routes", json=BODY))

    assert list(dict.fromkeys(map(get_arrival_road, responses))) == ["Old Street", "New Street"]


def test_request_compiles_nothing(signed_in_client, import_osm):
    import_osm(STREET_MAP)
    body = create_trip_body(STREET_MAP, (100, 0), "a", patientMode=True, avoidTraffic=True)
    body["origin"]["headingDeg"] = 90
    body["blockedPositions"] = [STREET_MAP.get_position((150, 0))]

    with event.install_recorder("numba:compiler_lock") as recorder:
        response = signed_in_client.post("/routes", json=body)

    assert (response.status_code, recorder.buffer) == (200, [])


def test_command_writes_both_routes_without_a_trip_token(import_osm):
    import_osm(STREET_MAP)

    [response] = run_command(json.dumps(BODY))

    assert list(response) == ["exempt", "nonExempt", "timeSavedS"]


def test_command_continues_after_a_failed_line(import_osm):
    import_osm(STREET_MAP)

    responses = run_command("not json", json.dumps(OUTSIDE_BODY), json.dumps(BODY))

    codes = [response.get("error", {}).get("code") for response in responses]
    assert codes == ["invalid_request", "outside_coverage", None]
