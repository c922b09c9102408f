from functools import cache
from uuid import uuid4

import pytest

from clearway.places.candidates import estimate_distance_m
from clearway.schemas import Position
from tests.support.osm import create_street_map


@pytest.fixture
def osm_map():
    """Mill Lane, from (0, 0) to (200, 0)."""
    return create_street_map("Mill Lane")


@pytest.fixture
def add_street(osm_map):
    def add(name, start, end, **tags):
        start_name, end_name = uuid4().hex, uuid4().hex
        osm_map.add_node(start_name, start)
        osm_map.add_node(end_name, end)
        osm_map.add_way(
            f"{start_name} {end_name}", {"highway": "residential", "name": name, **tags}
        )

    return add


@pytest.fixture
def add_house(osm_map):
    """Add a building. Each keyword is an `addr:` tag, and None omits the tag."""

    def add(housenumber, centre=(50, 15), street="Mill Lane", **address):
        address |= {"housenumber": housenumber, "street": street}
        tags = {f"addr:{key}": value for key, value in address.items() if value}
        osm_map.add_square(centre, {"building": "yes", **tags})

    return add


@pytest.fixture
def post(osm_map, import_osm, signed_in_client):
    """Post to the API, importing `osm_map` before the first request."""
    import_once = cache(lambda: import_osm(osm_map))

    def post_body(path, body):
        import_once()
        return signed_in_client.post(path, json=body).raise_for_status().json()

    return post_body


@pytest.fixture
def search(osm_map, post):
    def search_places(query, crew_offset=(0, 0)):
        body = {"query": query, "biasPosition": crew_offset and osm_map.get_position(crew_offset)}
        return post("/places/search", body)["places"]

    return search_places


@pytest.fixture
def get_error_m(osm_map):
    """Return the distance from a position in a response to an offset on the map."""

    def get_distance(position, offset):
        expected = Position(**osm_map.get_position(offset))
        return estimate_distance_m(Position.model_validate(position), expected)

    return get_distance
