import pytest

from dev.seed_three_words import seed_three_words
from tests.support.osm import create_street_map


@pytest.fixture(autouse=True)
def osm_map(import_osm):
    osm_map = create_street_map()
    import_osm(osm_map)
    return osm_map


def look_up_words(client, words, crew_position=None):
    return client.post("/three-words/lookup", json={"words": words, "crewPosition": crew_position})


def get_words(client, position):
    return client.post("/three-words/reverse", json=position).json()["words"]


@pytest.mark.parametrize("words", ["filled.count.soap", "///Filled.Count.Soap "])
def test_imported_address_resolves(signed_in_client, session, words):
    seed_three_words(session)
    session.commit()

    assert look_up_words(signed_in_client, words).json() == {
        "words": "filled.count.soap",
        "lat": 51.520847,
        "lon": -0.195521,
        "source": "imported",
        "distanceM": None,
        "needsConfirmation": False,
    }


def test_clearway_words_resolve_to_the_position_that_they_came_from(signed_in_client, osm_map):
    position = osm_map.get_position((100, 20))

    match = look_up_words(signed_in_client, get_words(signed_in_client, position), position).json()

    assert match["source"] == "clearway"
    assert match["distanceM"] <= 4


def test_unknown_what3words_address_is_not_found(signed_in_client):
    response = look_up_words(signed_in_client, "index.home.raft")

    assert response.status_code == 404
    assert response.json()["error"]["code"] == "three_words_not_found"


@pytest.mark.parametrize(("distance_to_road_m", "expected_status"), [(1900, 200), (2100, 404)])
def test_cell_must_be_within_coverage(
    signed_in_client, osm_map, distance_to_road_m, expected_status
):
    words = get_words(signed_in_client, osm_map.get_position((100, distance_to_road_m)))

    assert look_up_words(signed_in_client, words).status_code == expected_status


@pytest.mark.parametrize(("crew_distance_m", "expected"), [(49_000, False), (51_000, True)])
def test_far_result_needs_confirmation(signed_in_client, osm_map, crew_distance_m, expected):
    words = get_words(signed_in_client, osm_map.get_position("a"))

    response = look_up_words(signed_in_client, words, osm_map.get_position((0, crew_distance_m)))

    assert response.json()["needsConfirmation"] is expected


@pytest.mark.parametrize("words", ["", "a.b", "one.two.three.four", "a.b.\x00", "1.2.3"])
def test_text_that_is_not_three_words_is_refused(signed_in_client, words):
    assert look_up_words(signed_in_client, words).json()["error"]["code"] == "invalid_request"


def test_position_outside_the_grid_has_no_words(signed_in_client):
    response = signed_in_client.post("/three-words/reverse", json={"lat": 48.85, "lon": 2.35})

    assert response.json()["error"]["code"] == "three_words_not_found"
