import numpy as np
import pytest

from clearway.graph_build.builder import NoRoadsError, build_graph
from clearway.graph_build.hilbert import compute_hilbert_indexes
from tests.routing.support import (
    STREET,
    build_map_graph,
    compute_routes,
    create_block_map,
    create_trip_body,
    list_road_names,
)
from tests.support.osm import OsmMap, create_street_map


@pytest.mark.parametrize("tags", [{"highway": "footway"}, STREET | {"access": "no"}])
def test_file_without_a_drivable_road_is_refused(tags, tmp_path):
    osm_map = OsmMap({"a": (0, 0), "b": (100, 0)})
    osm_map.add_way("a b", tags)

    with pytest.raises(NoRoadsError):
        build_map_graph(osm_map, tmp_path)


def test_summary_counts_each_unparsed_value(tmp_path):
    osm_map = OsmMap({"a": (0, 0), "b": (100, 0, {"barrier": "artwork"}), "c": (200, 0)})
    osm_map.add_way("a b", STREET | {"maxheight": "low"})
    osm_map.add_way("b c", STREET | {"maxheight": "low"})

    summary = build_graph(osm_map.write(tmp_path / "map.osm"), tmp_path)

    assert summary.unparsed_values == {"maxheight=low": 2, "barrier=artwork": 1}


def test_road_name_keeps_every_character(tmp_path):
    name = "Ffordd Glyndŵr, 100%20% a=b @ c"
    osm_map = create_street_map(name)

    routes = compute_routes(build_map_graph(osm_map, tmp_path), create_trip_body(osm_map, "a", "b"))

    assert list_road_names(routes.exempt) == [name]


def test_degenerate_geometry_is_routable(tmp_path):
    osm_map = OsmMap({"a": (0, 0), "b": (0, 100), "twin": (0, 100), "c": (0, 200)})
    for node_names in ("", "c c", "a a b", "b twin", "twin c"):
        osm_map.add_way(node_names, STREET)

    routes = compute_routes(build_map_graph(osm_map, tmp_path), create_trip_body(osm_map, "a", "c"))

    assert routes.exempt.distance_m == 200


def test_restriction_whose_members_do_not_meet_is_ignored(tmp_path):
    osm_map = create_block_map()
    osm_map.add_relation(
        [("from", "s a"), ("via", "a"), ("to", "b t")],
        {"type": "restriction", "restriction": "only_straight_on"},
    )

    routes = compute_routes(build_map_graph(osm_map, tmp_path), create_trip_body(osm_map, "s", "t"))

    assert list_road_names(routes.exempt) == ["Direct Road"]


def test_hilbert_order_steps_between_adjacent_cells():
    lats, lons = np.divmod(np.arange(256), 16)

    order = np.argsort(compute_hilbert_indexes(lats, lons))

    assert set(np.abs(np.diff(lats[order])) + np.abs(np.diff(lons[order]))) == {1}
