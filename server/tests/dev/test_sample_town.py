from collections import Counter
from zoneinfo import ZoneInfo

import pytest
import shapely
from shapely import Point, STRtree

from clearway.graph_build.builder import build_graph
from clearway.routing.graph import load_graph
from clearway.routing.schemas import RouteRequest
from clearway.routing.service import compare_routes
from clearway.routing.traffic_overrides import NO_TRAFFIC
from dev.sample_town.osm_export import write_town
from dev.sample_town.town import create_town
from dev.sample_town.trips import create_sample_trips, get_address
from tests.routing.support import AMBULANCE

DEFAULT_EXEMPTION_KINDS = ["restrictedTurn", "busGate", "ltnFilter", "busLane"]
EXEMPT_AMBULANCE = {
    **AMBULANCE,
    "exemptionKinds": DEFAULT_EXEMPTION_KINDS,
}


@pytest.fixture(scope="module")
def town():
    return create_town()


@pytest.fixture(scope="module")
def osm_path(town, tmp_path_factory):
    return write_town(town, tmp_path_factory.mktemp("town") / "town.osm")


@pytest.fixture(scope="module")
def sample_trips(town):
    return create_sample_trips(town)


@pytest.fixture(scope="module")
def route_trip(osm_path, sample_trips):
    build_graph(osm_path, osm_path.parent)
    graph = load_graph(osm_path.parent)
    trips = {trip.id: trip for trip in sample_trips.trips}

    def route(trip_id, patient_mode=False, **profile):
        request = RouteRequest(
            origin=trips[trip_id].start.model_dump(),
            destination=trips[trip_id].destination.model_dump(),
            profile=EXEMPT_AMBULANCE | profile,
            patient_mode=patient_mode,
            avoid_traffic=False,
        )
        return compare_routes(graph, NO_TRAFFIC, request, ZoneInfo("Europe/London"))

    return route


def list_exemption_kinds(route):
    return [exemption.kind for exemption in route.exemptions_used]


def test_town_is_deterministic(osm_path, tmp_path):
    assert write_town(create_town(), tmp_path / "town.osm").read_bytes() == osm_path.read_bytes()


def test_town_has_2000_numbered_buildings(town):
    assert sum("addr:housenumber" in building.tags for building in town.buildings) >= 2000


def test_addresses_are_unique(town):
    address_counts = Counter(filter(None, map(get_address, town.buildings)))

    assert max(address_counts.values()) == 1


def test_buildings_do_not_overlap(town):
    interiors = shapely.buffer([building.outline for building in town.buildings], -0.05)

    left_indexes, right_indexes = STRtree(interiors).query(interiors, "intersects")

    assert (left_indexes == right_indexes).all()


def test_no_building_stands_on_a_road(town):
    roads = STRtree([street.line for street in town.network.streets])

    obstructions = [
        building.tags
        for building in town.buildings
        if roads.query(building.outline, "dwithin", 5).size
    ]

    assert obstructions == []


def test_three_word_example_at_origin_is_a_house(town):
    assert any(building.outline.contains(Point(0, 0)) for building in town.buildings)


def test_default_start_is_northbound_on_named_road(sample_trips):
    start = sample_trips.default_start

    assert start.road_name == "Station Road"
    assert min(start.heading_deg, 360 - start.heading_deg) < 10


@pytest.mark.parametrize("kind", DEFAULT_EXEMPTION_KINDS)
def test_exemption_trip_saves_time_with_exactly_its_exemption(route_trip, kind):
    routes = route_trip(kind)

    assert list_exemption_kinds(routes.exempt) == [kind]
    assert routes.time_saved_s >= 20


def test_no_entry_trip_uses_exemption_once_enabled(route_trip):
    routes = route_trip("noEntry", exemptionKinds=[*DEFAULT_EXEMPTION_KINDS, "noEntry"])

    assert list_exemption_kinds(routes.exempt) == ["noEntry"]


def test_width_limit_trip_detours_vehicle_wider_than_1_9_m(route_trip):
    direct_route = route_trip("widthLimit", widthM=1.9).exempt

    assert route_trip("widthLimit", widthM=1.91).exempt.distance_m > 2 * direct_route.distance_m


def test_low_bridge_trip_detours_ambulance(route_trip):
    direct_route = route_trip("lowBridge", heightM=2.5).exempt

    assert route_trip("lowBridge").exempt.distance_m > 2 * direct_route.distance_m


def test_humps_trip_is_humpless_only_in_patient_mode(route_trip):
    assert route_trip("humps").exempt.hump_count > 0
    assert route_trip("humps", patient_mode=True).exempt.hump_count == 0


def test_long_straight_trip_has_first_turn_after_1_km(route_trip):
    first_maneuver = route_trip("longStraight").exempt.maneuvers[0]

    assert first_maneuver.type == "turnLeft"
    assert first_maneuver.distance_from_start_m > 1000


def test_bypass_trip_leaves_by_signposted_lane(route_trip):
    first_maneuver = route_trip("bypass").exempt.maneuvers[0]

    assert len(first_maneuver.lanes) == 3
    assert "Ashenford" in first_maneuver.signposted_destination


def test_bypass_trip_takes_third_roundabout_exit(route_trip):
    maneuvers = route_trip("bypass").exempt.maneuvers

    assert [item.exit_number for item in maneuvers if item.type == "roundabout"] == [3]


def test_every_trip_ends_at_its_door(route_trip, sample_trips):
    walks_m = {trip.id: route_trip(trip.id).exempt.walk_distance_m for trip in sample_trips.trips}

    assert max(walks_m.values()) <= 30, walks_m
