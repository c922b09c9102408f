from datetime import datetime, timedelta

import polyline
import pytest

from clearway.routing.errors import NoRouteError
from tests.routing.random_town import create_grid_map
from tests.routing.support import (
    STREET,
    build_map_graph,
    compute_routes,
    create_block_map,
    create_trip_body,
    list_road_names,
)
from tests.support.osm import OsmMap

BUS_GATE = {"motor_vehicle": "no", "bus": "yes"}
BUS_GATE_PROFILE = {"exemptionKinds": ["busGate"]}


@pytest.fixture
def compute_trip(tmp_path):
    def compute_map_trip(osm_map, *arguments, **options):
        body = create_trip_body(osm_map, *arguments, **options)
        return compute_routes(build_map_graph(osm_map, tmp_path), body)

    return compute_map_trip


def create_town_with_yard():
    """Return a main network, with a road that leads 100 m west to a locked gate and a yard."""
    osm_map = create_grid_map(lambda _: {}, lambda _: {})
    osm_map.add_node("gate", (-100, 0), {"barrier": "gate", "locked": "yes"})
    osm_map.add_node("yard", (-200, 0))
    osm_map.add_way("0,0 gate yard", STREET)
    return osm_map


def test_bus_gate_saves_time_over_the_public_route(compute_trip):
    routes = compute_trip(create_block_map(BUS_GATE), "s", "t", BUS_GATE_PROFILE)

    assert list_road_names(routes.non_exempt) == ["Long Road"]
    assert routes.time_saved_s == routes.non_exempt.duration_s - routes.exempt.duration_s > 0


def test_exemption_has_its_position_and_extent(compute_trip):
    osm_map = create_block_map(BUS_GATE)

    [exemption] = compute_trip(osm_map, "s", "t", BUS_GATE_PROFILE).exempt.exemptions_used

    assert (exemption.distance_from_start_m, exemption.length_m) == (100, 200)
    assert exemption.lat == pytest.approx(osm_map.get_position("a")["lat"], abs=1e-6)


def test_routes_are_equal_when_no_exemption_helps(compute_trip):
    routes = compute_trip(create_block_map(), "s", "t", BUS_GATE_PROFILE)

    assert routes.exempt == routes.non_exempt


def test_public_route_that_stops_short_is_not_faster(compute_trip):
    routes = compute_trip(create_block_map(BUS_GATE), "s", (0, 160), BUS_GATE_PROFILE)

    assert (routes.exempt.walk_distance_m, routes.non_exempt.walk_distance_m) == (0, 60)
    assert routes.time_saved_s > 0


def test_public_route_is_on_foot_when_every_road_needs_an_exemption(compute_trip):
    osm_map = OsmMap({"a": (0, 0), "b": (0, 200)})
    osm_map.add_way("a b", STREET | BUS_GATE)

    route = compute_trip(osm_map, "a", "b", BUS_GATE_PROFILE).non_exempt

    assert (route.exemptions_used, route.distance_m, route.walk_distance_m) == ([], 0, 200)


def test_segments_carry_the_attributes_of_each_road(compute_trip):
    osm_map = create_block_map({"ref": "A4", "maxspeed": "30 mph", "tunnel": "yes"})

    segments = compute_trip(osm_map, "s", "t").exempt.segments

    assert [
        (item.end_distance_m, item.road_number, item.speed_limit_kph, item.is_tunnel)
        for item in segments
    ] == [(100, "", None, False), (300, "A4", 48, True), (400, "", None, False)]


def test_hump_penalty_does_not_enter_the_duration(tmp_path):
    osm_map = create_block_map({"traffic_calming": "hump"})
    graph, body = build_map_graph(osm_map, tmp_path), create_trip_body(osm_map, "s", "m")

    patient_route = compute_routes(graph, body | {"patientMode": True}).exempt

    assert patient_route.hump_count == 1
    assert patient_route.duration_s == compute_routes(graph, body).exempt.duration_s


def test_moving_vehicle_sets_off_in_its_direction_of_travel(tmp_path):
    osm_map = create_block_map()
    body = create_trip_body(osm_map, (0, 240), "t")
    body["origin"]["headingDeg"] = 180

    route = compute_routes(build_map_graph(osm_map, tmp_path), body).exempt

    (first_lat, _), (second_lat, _), *_ = polyline.decode(route.polyline, 6)
    assert second_lat < first_lat


def test_departure_without_an_offset_is_in_the_map_time_zone(compute_trip):
    route = compute_trip(create_block_map(), "s", "t", departAt="2027-07-05T08:30:00").exempt

    departure = route.eta_at - timedelta(seconds=route.duration_s)
    assert departure == datetime.fromisoformat("2027-07-05T07:30Z")


def test_vehicle_that_fits_no_road_gets_no_route(compute_trip):
    osm_map = OsmMap({"a": (0, 0), "b": (100, 0)})
    osm_map.add_way("a b", STREET | {"maxheight": "2"})

    with pytest.raises(NoRouteError):
        compute_trip(osm_map, "a", "b")


def test_route_into_a_locked_yard_ends_at_its_gate(compute_trip):
    assert compute_trip(create_town_with_yard(), "9,0", "yard").exempt.walk_distance_m == 100


def test_route_out_of_a_locked_yard_starts_at_its_gate(compute_trip):
    route = compute_trip(create_town_with_yard(), "yard", "1,0").exempt

    assert (route.distance_m, route.walk_distance_m) == (pytest.approx(170, abs=1), 0)


def test_route_within_a_locked_yard_stays_inside(compute_trip):
    route = compute_trip(create_town_with_yard(), "yard", (-150, 0)).exempt

    assert (route.distance_m, route.walk_distance_m) == (50, 0)


def test_origin_is_not_moved_past_a_blocked_position(compute_trip):
    osm_map = create_town_with_yard()
    blocked_positions = [osm_map.get_position((-20, 0))]

    route = compute_trip(osm_map, (-80, 0), "2,0", blockedPositions=blocked_positions).exempt

    assert route.walk_distance_m >= 160
