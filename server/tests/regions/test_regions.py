from dataclasses import replace

import pytest

from clearway.regions import router, sizes
from tests.support.osm import create_street_map
from tests.support.sign_in import get_error


def request_estimate(client, bbox):
    return client.post("/regions/estimate", json={"bbox": bbox})


def list_regions(client):
    return client.get("/regions").json()["regions"]


def test_estimate_is_within_a_fifth_of_the_built_pack(signed_in_client, manifest, create_bbox):
    estimate = request_estimate(signed_in_client, create_bbox()).json()

    assert estimate["packBytes"] == pytest.approx(manifest["sizeBytes"], rel=0.2)


def test_suggested_name_is_the_largest_settlement(signed_in_client, import_osm, create_bbox):
    osm_map = create_street_map()
    osm_map.add_node("suburb", (0, 10), {"place": "suburb", "name": "Easton"})
    osm_map.add_node("city", (400, 400), {"place": "city", "name": "Bristol"})
    import_osm(osm_map)

    assert request_estimate(signed_in_client, create_bbox()).json()["suggestedName"] == "Bristol"


def test_suggested_name_without_a_settlement_is_a_street(signed_in_client, street_map, create_bbox):
    estimate = request_estimate(signed_in_client, create_bbox()).json()

    assert estimate["suggestedName"] == "Front Street"


def test_box_without_roads_is_refused(signed_in_client, street_map, create_bbox):
    response = request_estimate(signed_in_client, create_bbox(east_m=20_000))

    assert get_error(response) == (422, "no_map_data")


def test_box_over_the_region_limit_is_refused(signed_in_client):
    response = request_estimate(signed_in_client, [-8, 50, 2, 59])

    assert get_error(response) == (422, "region_too_large")


@pytest.mark.parametrize("bbox", [[1, 51, 0, 52], [0, 51, 1, 51], [0, 51, 1], [0, 51, 1, 91]])
def test_malformed_box_is_refused(signed_in_client, bbox):
    assert get_error(request_estimate(signed_in_client, bbox)) == (422, "invalid_request")


@pytest.mark.parametrize(("method", "url"), [("POST", "/regions/estimate"), ("PUT", "/regions/b")])
def test_region_over_the_total_limit_is_refused(
    signed_in_client, saved_region, monkeypatch, method, url
):
    size_bytes = saved_region["packBytes"] + saved_region["tileBytes"]
    monkeypatch.setattr(sizes, "MAX_TOTAL_BYTES", 2 * size_bytes - 1)

    response = signed_in_client.request(method, url, json=saved_region)

    assert get_error(response) == (409, "total_too_large")


def test_region_over_the_count_limit_is_refused(signed_in_client, saved_region, monkeypatch):
    monkeypatch.setattr(sizes, "MAX_REGION_COUNT", 1)

    response = signed_in_client.put("/regions/second", json=saved_region)

    assert get_error(response) == (409, "too_many_regions")


@pytest.mark.parametrize(
    ("limit_name", "url"),
    [("ESTIMATE_RATE_LIMIT", "/regions/estimate"), ("PACK_REQUEST_RATE_LIMIT", "/regions/a/pack")],
)
def test_requests_are_rate_limited(signed_in_client, monkeypatch, limit_name, url):
    monkeypatch.setattr(router, limit_name, replace(getattr(router, limit_name), max_requests=1))
    signed_in_client.post(url)

    assert get_error(signed_in_client.post(url)) == (429, "rate_limited")


def test_saving_again_renames_the_region(signed_in_client, saved_region):
    renamed_region = saved_region | {"name": "North patch"}

    signed_in_client.put("/regions/base", json=renamed_region)

    assert list_regions(signed_in_client) == [renamed_region]


def test_box_of_a_saved_region_cannot_change(signed_in_client, saved_region, create_bbox):
    response = signed_in_client.put("/regions/base", json=saved_region | {"bbox": create_bbox(900)})

    assert get_error(response) == (422, "invalid_request")


def test_deleted_region_leaves_the_list(signed_in_client, saved_region):
    signed_in_client.delete("/regions/base")

    assert list_regions(signed_in_client) == []


def test_deleting_an_unknown_region_succeeds(signed_in_client):
    assert signed_in_client.delete("/regions/unknown").status_code == 204


def test_regions_are_private(saved_region, create_client, create_auth_headers, create_user):
    other_client = create_client(headers=create_auth_headers(create_user()))

    assert list_regions(other_client) == []


def test_list_gives_the_active_data_version(signed_in_client, import_osm):
    map_version = import_osm(create_street_map())

    assert signed_in_client.get("/regions").json()["dataVersion"] == map_version.data_version
