import pytest

from dev.app import create_dev_app
from dev.mail_sink import MailSink
from dev.settings import DevSettings
from tests.support.osm import create_street_map

# The tile that contains the origin of every OsmMap. Its layer names and values are plain UTF-8.
TILE_PATH = "/dev/tiles/16/32732/21788.mvt"


@pytest.fixture
def app(settings):
    dev_settings = DevSettings(api_port=8123)
    app = create_dev_app(dev_settings, MailSink(dev_settings.smtp_port))
    yield app
    app.state.engine.dispose()


def test_style_refers_only_to_this_server(client):
    response = client.get("/map-styles/day")

    assert "http://localhost:8123/dev/tiles/{z}/{x}/{y}.mvt" in response.text
    assert "mapbox://" not in response.text


@pytest.mark.parametrize("expected_text", [b"Front Street", b"building", b"221B"])
def test_street_level_tile_holds_detail(client, import_osm, expected_text):
    osm_map = create_street_map()
    osm_map.add_square((20, -20), {"building": "house", "addr:housenumber": "221B"})
    import_osm(osm_map)

    assert expected_text in client.get(TILE_PATH).content


def test_overview_tile_omits_residential_streets(client, import_osm):
    osm_map = create_street_map()
    osm_map.add_way("b a", {"highway": "primary", "name": "Main Road"})
    import_osm(osm_map)

    tile = client.get("/dev/tiles/9/255/170.mvt").content

    assert b"Main Road" in tile
    assert b"Front Street" not in tile


def test_cached_tile_is_replaced_after_import(client, import_osm):
    import_osm(create_street_map("Old Street"))
    client.get(TILE_PATH)

    import_osm(create_street_map("New Street"))

    assert b"New Street" in client.get(TILE_PATH).content


def test_tile_outside_grid_is_not_found(client):
    assert client.get("/dev/tiles/2/4/0.mvt").status_code == 404


def test_extract_gives_start_along_one_of_its_roads(client, import_osm):
    import_osm(create_street_map())

    start = client.get("/dev/sample-trips").json()["defaultStart"]

    assert start["roadName"] == "Front Street"
    assert start["headingDeg"] == pytest.approx(90, abs=1)


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://localhost:8081", True), ("http://localhost.example", False)]
)
def test_only_local_pages_may_read_responses(client, origin, is_allowed):
    response = client.get("/health", headers={"Origin": origin})

    assert ("access-control-allow-origin" in response.headers) == is_allowed
