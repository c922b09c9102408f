import pytest

from clearway.routing.road_stretches import find_road_stretch, list_road_stretches
from clearway.routing.segment_speeds import SegmentSpeed
from clearway.routing.traffic_overrides import (
    count_matched_segments,
    create_traffic,
    resolve_traffic,
)
from clearway.schemas import Position
from tests.routing.support import (
    build_map_graph,
    compute_routes,
    create_block_map,
    create_trip_body,
    list_road_names,
)

BLOCK = create_block_map()


@pytest.fixture(scope="module")
def graph(tmp_path_factory):
    return build_map_graph(BLOCK, tmp_path_factory.mktemp("block"))


def create_speeds(*rows):
    return [SegmentSpeed(BLOCK.get_id(start), BLOCK.get_id(end), kph) for start, end, kph in rows]


def compute_route(graph, rows, origin="s", destination="t", **options):
    traffic = create_traffic(resolve_traffic(graph, create_speeds(*rows)))
    body = create_trip_body(BLOCK, origin, destination, **options)
    return compute_routes(graph, body, traffic).exempt


def test_closure_applies_without_avoid_traffic(graph):
    assert list_road_names(compute_route(graph, [("m", "b", 0)])) == ["Long Road"]


def test_closure_applies_in_its_own_direction_only(graph):
    assert list_road_names(compute_route(graph, [("b", "m", 0)])) == ["Direct Road"]


def test_destination_before_a_closure_on_its_own_edge_is_reached(graph):
    route = compute_route(graph, [("m", "b", 0)], destination=(0, 180))

    assert (route.distance_m, route.walk_distance_m) == (180, 0)


def test_vehicle_inside_a_closure_drives_out(graph):
    route = compute_route(graph, [("a", "m", 0), ("m", "b", 0)], origin=(0, 150))

    assert route.distance_m == 250


def test_congestion_is_marked_but_not_timed_without_avoid_traffic(graph):
    route = compute_route(graph, [("a", "m", 2)])

    assert [segment.is_congested for segment in route.segments] == [False, True, False]
    assert route.duration_s == compute_route(graph, []).duration_s


def test_avoid_traffic_detours_when_that_is_faster(graph):
    route = compute_route(graph, [("a", "m", 2)], avoidTraffic=True)

    assert list_road_names(route) == ["Long Road"]


def test_avoid_traffic_counts_a_delay_that_is_not_worth_a_detour(graph):
    route = compute_route(graph, [("a", "m", 14)], avoidTraffic=True)

    assert route.duration_s - compute_route(graph, []).duration_s == pytest.approx(13, abs=1)


def test_traffic_cannot_raise_a_speed(graph):
    assert resolve_traffic(graph, create_speeds(("a", "m", 100))) == []


@pytest.mark.parametrize("lowest_kph", [0, 5])
def test_lowest_of_several_speeds_counts(graph, lowest_kph):
    speeds = create_speeds(("a", "m", 10), ("a", "m", lowest_kph), ("a", "m", 20))

    assert resolve_traffic(graph, speeds) == resolve_traffic(graph, speeds[1:2])


def test_only_consecutive_nodes_of_a_way_match(graph):
    speeds = [*create_speeds(("a", "m", 5), ("a", "b", 5)), SegmentSpeed(999, 1, 5)]

    assert count_matched_segments(graph, speeds) == 1


def test_road_stretch_runs_between_two_junctions(graph):
    stretch = find_road_stretch(graph, Position(**BLOCK.get_position((5, 150))))

    assert stretch.node_ids == [BLOCK.get_id(name) for name in "amb"]


def test_two_way_road_is_listed_once(graph):
    stretches = list_road_stretches(graph, Position(**BLOCK.get_position("m")), radius_m=50)

    assert [stretch.road_name for stretch in stretches] == ["Direct Road"]
