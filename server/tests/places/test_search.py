import json

import pytest
from typer.testing import CliRunner

from clearway.cli import cli
from clearway.places.index import MAX_PLACES_PER_KEY, MAX_PREFIX_ROW_COUNT
from clearway.places.schemas import MAX_QUERY_LENGTH
from tests.support.osm import create_street_map

ADDRESS_QUERIES = [
    "204 stapleton rd",
    "204, STAPLETON ROAD, BS5 0NY",
    "stapleton road 204",
    "204 bs50ny",
    "204 BS5 ONY",
    "204 inaudible bs5 0ny",
    "204 staplton road",
    "204 stappletown road",
    "204 stapletonbroad",
    "204 stapleton raod",
    "204stapletonrd",
    "204 stap",
    "No. 204 Stapleton Road",
    "Flat 3, 204 Stapleton Road",
    "stapleton road 204 flat 3",
    "1st floor flat, 204 stapleton road",
    "basement flat 204 stapleton road",
    "204 stapleton road, easton, bristol, south gloucestershire",
    "204 stapleton road BS5 9ZZ",
    "Cat 3 male 20 fallen outside 204 Stapleton Rd near Cafe Bijou, caller 07700 900123",
]
FIRST_RESULTS = [
    ("saint peters street", "St Peters Street", "street"),
    ("St. Peter\u2019s St", "St Peters Street", "street"),
    ("st.johns road", "Saint John's Road", "street"),
    ("green bank ave", "Greenbank Avenue", "street"),
    ("stapleton road", "Stapleton Road", "street"),
    ("mi", "Mill Lane", "street"),
    ("99 mill lane", "Mill Lane", "street"),
    ("21 mill lane", "Mill Lane", "street"),
    ("flat 3 stapleton road", "Stapleton Road", "street"),
    ("3 males fighting stapleton road", "Stapleton Road", "street"),
    ("22 mill lane", "20-24 Mill Lane", "address"),
    ("20 - 24 mill lane", "20-24 Mill Lane", "address"),
    ("rose cottage mill lane", "Rose Cottage", "address"),
    ("204 A stapleton road", "204a Stapleton Road", "address"),
    ("bs50ny", "BS5 0NY", "postcode"),
    ("male 20 collapsed bs5 0ny", "BS5 0NY", "postcode"),
    ("99 bs5 0ny", "BS5 0NY", "postcode"),
    ("204 bs5 9zz", "BS5", "postcode"),
    ("stapleton road station", "Stapleton Road station", "place"),
    ("bijou cafe", "Café Bijou & Deli", "place"),
    ("easton", "Easton", "place"),
]


@pytest.fixture
def town(osm_map, add_street, add_house):
    add_street("Stapleton Road", (0, 200), (400, 200))
    add_street("St Peters Street", (0, 400), (200, 400))
    add_street("Saint John's Road", (0, 600), (200, 600))
    add_street("Greenbank Avenue", (0, 800), (200, 800))
    for number, east_m in [("3", 20), ("20", 50), ("204", 300), ("204a", 320)]:
        add_house(number, (east_m, 215), "Stapleton Road", postcode="BS5 0NY")
    add_house("20-24")
    add_house(None, (120, 15), housename="Rose Cottage")
    osm_map.add_node("suburb", (100, 100), {"place": "suburb", "name": "Easton"})
    osm_map.add_node("station", (0, 190), {"railway": "station", "name": "Stapleton Road"})
    osm_map.add_node("stop", (5, 195), {"highway": "bus_stop", "name": "Stapleton Road"})
    osm_map.add_node("cafe", (250, 185), {"amenity": "cafe", "name": "Café Bijou & Deli"})


@pytest.mark.usefixtures("town")
@pytest.mark.parametrize("query", ADDRESS_QUERIES)
def test_address_is_first_however_it_is_written(search, query):
    assert search(query)[0]["label"] == "204 Stapleton Road"


@pytest.mark.usefixtures("town")
@pytest.mark.parametrize(("query", "expected_label", "expected_match_type"), FIRST_RESULTS)
def test_first_result_has_expected_kind(search, query, expected_label, expected_match_type):
    first = search(query)[0]

    assert (first["label"], first["matchType"]) == (expected_label, expected_match_type)


@pytest.mark.parametrize(
    "query", ["a.b", "50%_'", "🚑", "", "\0", "12", "12 unknown road", "x " * 250]
)
def test_unmatched_text_returns_no_places(search, query):
    assert search(query) == []


@pytest.mark.parametrize("similar_name", ["Mill Road", "Hill Lane", "Old Mill Lane"])
def test_missing_number_is_not_taken_from_similar_street(
    add_street, add_house, search, similar_name
):
    add_street(similar_name, (0, 100), (200, 100))
    add_house("99", (50, 115), similar_name)

    assert search("99 mill lane, wiltshire")[0]["label"] == "Mill Lane"


def test_nearer_of_two_equal_addresses_is_first(add_street, add_house, search, get_error_m):
    add_house("5")
    add_street("Mill Lane", (5000, 0), (5200, 0))
    add_house("5", (5050, 15))

    assert get_error_m(search("5 mill lane", crew_offset=(4000, 0))[0], (5050, 15)) < 10


def test_postcode_outranks_distance(add_street, add_house, search):
    add_house("5", postcode="AB1 2DE")
    add_street("Mill Lane", (9000, 0), (9200, 0))
    add_house("5", (9050, 15), postcode="AB9 8XY")

    assert search("5 mill lane ab9 8xy")[0]["postcode"] == "AB9 8XY"


def test_street_decides_between_houses_of_one_postcode(add_street, add_house, search):
    add_house("7", postcode="AB1 2DE")
    add_street("Weir Close", (0, 100), (200, 100))
    add_house("5", (50, 115), "Weir Close", postcode="AB1 2DE")

    assert search("5 mill lane ab1 2de")[0]["label"] == "Mill Lane"


def test_town_name_finds_common_street_beyond_the_nearest_ones(osm_map, add_street, search):
    for index in range(MAX_PLACES_PER_KEY + 5):
        add_street("High Street", (0, 1000 * index), (200, 1000 * index))
    add_street("High Street", (90_000, 0), (90_200, 0))
    osm_map.add_node("town", (90_000, 300), {"place": "town", "name": "Market Overton"})

    assert search("high st market overton")[0]["address"] == "High Street, Market Overton"


def test_street_outranks_place_named_after_its_village(osm_map, search):
    osm_map.add_node("village", (0, 50), {"place": "village", "name": "Ryhall"})
    tags = {"amenity": "library", "name": "Ryhall Library", "addr:city": "Stamford"}
    osm_map.add_node("library", (50, 10), tags)

    assert search("mill lane ryhall stamford")[0]["label"] == "Mill Lane"


def test_town_outranks_nearer_road_named_after_it(osm_map, add_street, search):
    add_street("Uppingham Road", (0, 100), (200, 100))
    osm_map.add_node("town", (9000, 0), {"place": "town", "name": "Uppingham"})

    assert search("uppingham")[0]["label"] == "Uppingham"


def test_common_prefix_finds_place_near_the_crew(osm_map, search):
    for index in range(MAX_PREFIX_ROW_COUNT + 1):
        osm_map.add_node(f"shop{index}", (50_000, index), {"shop": "bakery", "name": "Mia"})

    assert search("mi")[0]["label"] == "Mill Lane"


def test_search_needs_no_bias_position(search):
    assert search("mill lane", crew_offset=None)[0]["label"] == "Mill Lane"


def test_places_of_replaced_map_are_not_returned(import_osm, search):
    import_osm(create_street_map("Demolished Terrace"))

    assert search("demolished terrace") == []


def test_overlong_query_is_refused(signed_in_client):
    body = {"query": "a" * (MAX_QUERY_LENGTH + 1)}

    assert signed_in_client.post("/places/search", json=body).status_code == 422


def test_search_before_first_import_reports_missing_map(signed_in_client):
    response = signed_in_client.post("/places/search", json={"query": "mill lane"})

    assert response.json()["error"]["code"] == "map_not_imported"


def test_command_continues_after_invalid_line(search):
    expected_places = search("mill lane", crew_offset=None)

    result = CliRunner().invoke(cli, ["search-places"], input='{}\n{"query": "mill lane"}\n')

    error_line, result_line = map(json.loads, result.stdout.splitlines())
    assert error_line["error"]["code"] == "invalid_request"
    assert result_line == {"places": expected_places}


@pytest.mark.usefixtures("town")
def test_command_returns_same_places_as_http(search):
    queries = ADDRESS_QUERIES + [query for query, _, _ in FIRST_RESULTS]
    expected = [{"places": search(query, crew_offset=None)} for query in queries]
    lines = "\n".join(json.dumps({"query": query}) for query in queries)

    result = CliRunner().invoke(cli, ["search-places"], input=lines)

    assert list(map(json.loads, result.stdout.splitlines())) == expected
