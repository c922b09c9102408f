import pytest
from shapely import Point
from shapely.geometry import shape

from tests.support.osm import OsmMap, create_street_map

BOX = {"west": -0.2, "south": 51.51, "east": -0.19, "north": 51.53}


def create_road_map(way_tags=None, node_tags=None, node_names="a b c"):
    osm_map = OsmMap({"a": (0, 0), "b": (50, 0, node_tags), "c": (200, 0), "d": (0, 100)})
    osm_map.add_way(node_names, {"highway": "residential", **(way_tags or {})})
    osm_map.add_way("a d", {"highway": "residential"})
    return osm_map


@pytest.fixture
def fetch_roads(import_osm, signed_in_client):
    def fetch(osm_map, box=BOX):
        import_osm(osm_map)
        roads = signed_in_client.post("/map-features/roads", json=box).json()["roads"]
        return sorted(roads, key=lambda road: road["id"])

    return fetch


@pytest.fixture
def fetch_overlays(import_osm, signed_in_client):
    def fetch(osm_map):
        import_osm(osm_map)
        return signed_in_client.post("/map-features/overlays", json=BOX).json()["features"]

    return fetch


@pytest.fixture
def fetch_outline(import_osm, signed_in_client):
    def fetch(osm_map, offset):
        import_osm(osm_map)
        position = osm_map.get_position(offset)
        return signed_in_client.post("/map-features/building", json=position).json()["outline"]

    return fetch


def contains_offset(outline, offset):
    position = OsmMap().get_position(offset)
    return shape(outline).contains(Point(position["lon"], position["lat"]))


def test_road_carries_attributes_for_matching(fetch_roads):
    tags = {"name": "Quay", "ref": "A4", "bridge": "viaduct", "layer": "2", "maxspeed": "30 mph"}

    road = fetch_roads(create_road_map(tags))[0]

    assert road.items() >= {
        ("name", "Quay"),
        ("roadNumber", "A4"),
        ("roadClass", "residential"),
        ("isOneWay", False),
        ("isBridge", True),
        ("isTunnel", False),
        ("layer", 2),
        ("speedLimitKph", 48),
    }


def test_reversed_one_way_runs_in_direction_of_travel(fetch_roads):
    reversed_road = fetch_roads(create_road_map({"oneway": "-1"}))[0]
    forward_road = fetch_roads(create_road_map({"oneway": "yes"}, node_names="c b a"))[0]

    assert reversed_road == forward_road


def test_roundabout_is_one_way_without_tag(fetch_roads):
    assert fetch_roads(create_road_map({"junction": "roundabout"}))[0]["isOneWay"]


@pytest.mark.parametrize("layer", ["1;2", "high", "99999999999"])
def test_invalid_layer_is_ground_level(fetch_roads, layer):
    assert fetch_roads(create_road_map({"layer": layer}))[0]["layer"] == 0


def test_footway_is_not_a_road(fetch_roads):
    roads = fetch_roads(create_road_map({"highway": "footway"}))

    assert [road["roadClass"] for road in roads] == ["residential"]


def test_road_outside_box_is_omitted(fetch_roads):
    assert fetch_roads(create_road_map(), BOX | {"north": 51.52}) == []


@pytest.mark.parametrize("path", ["/map-features/roads", "/map-features/overlays"])
@pytest.mark.parametrize("east", [-0.14, -0.21])
def test_oversized_or_inverted_box_is_rejected(signed_in_client, path, east):
    response = signed_in_client.post(path, json=BOX | {"east": east})

    assert "east - west" in response.json()["error"]["message"]


def test_request_before_first_import_gives_typed_error(signed_in_client):
    response = signed_in_client.post("/map-features/roads", json=BOX)

    assert response.json()["error"]["code"] == "map_not_imported"


@pytest.mark.parametrize(
    ("way_tags", "node_tags", "expected_kinds"),
    [
        ({"motor_vehicle": "no", "bus": "yes"}, None, ["busGate"]),
        ({"motor_vehicle:backward": "no", "bus": "yes"}, None, ["busGate"]),
        ({"motor_vehicle": "no"}, None, ["ltnFilter"]),
        ({"traffic_calming": "table"}, None, ["hump"]),
        ({"oneway": "yes"}, None, []),
        (None, {"barrier": "bollard"}, ["barrier"]),
        (None, {"barrier": "planter", "emergency": "yes"}, ["ltnFilter"]),
        (None, {"barrier": "cattle_grid"}, []),
        (None, {"traffic_calming": "cushion"}, ["hump"]),
        (None, {"emergency": "fire_hydrant"}, ["hydrant"]),
    ],
)
def test_overlay_kind_follows_road_rules(fetch_overlays, way_tags, node_tags, expected_kinds):
    features = fetch_overlays(create_road_map(way_tags, node_tags))

    assert [feature["kind"] for feature in features] == expected_kinds


def test_dimension_limit_carries_metric_values(fetch_overlays):
    [feature] = fetch_overlays(create_road_map({"maxwidth": "6'6\"", "maxweight": "7.5"}))

    assert (feature["maxWidthM"], feature["maxHeightM"], feature["maxWeightT"]) == (1.98, None, 7.5)


def test_way_overlay_is_at_its_midpoint(fetch_overlays):
    osm_map = create_road_map({"maxheight": "3"})

    [feature] = fetch_overlays(osm_map)

    assert feature["lon"] == pytest.approx(osm_map.get_position((100, 0))["lon"], abs=1e-6)


def test_only_hydrants_are_listed_off_the_road(fetch_overlays):
    osm_map = create_street_map()
    osm_map.add_node("bollard", (20, 10), {"barrier": "bollard"})
    osm_map.add_node("hydrant", (40, 10), {"emergency": "fire_hydrant"})

    assert [feature["kind"] for feature in fetch_overlays(osm_map)] == ["hydrant"]


@pytest.fixture
def terrace_map():
    osm_map = create_street_map()
    osm_map.add_square((50, 20), {"building": "house"})
    osm_map.add_square((60, 20), {"building": "house"})
    return osm_map


def test_outline_is_of_containing_building(fetch_outline, terrace_map):
    assert contains_offset(fetch_outline(terrace_map, (56, 20)), (60, 20))


def test_outline_is_found_from_just_outside_wall(fetch_outline, terrace_map):
    assert contains_offset(fetch_outline(terrace_map, (50, 14)), (50, 20))


def test_open_ground_has_no_outline(fetch_outline, terrace_map):
    assert fetch_outline(terrace_map, (50, 0)) is None
