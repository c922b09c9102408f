"""What a pack holds is tested where it is read, in the app's `*.pack.test.ts` files."""

import numpy as np
import pytest

from clearway.map_import.service import import_map
from clearway.region_packs.boxes import Box, expand_box
from clearway.region_packs.builder import build_pack, load_pack_source
from clearway.region_packs.estimate import NoMapDataError, estimate_pack_size_bytes
from clearway.region_packs.graph_pages import list_pack_pages
from clearway.region_packs.writer import narrow_array
from clearway.routing.graph_format import EDGES_PER_PAGE
from clearway.routing.projection import COVERAGE_RADIUS_DM, list_snaps
from dev.osm_document import DEFAULT_ORIGIN, get_position
from dev.sample_town.osm_export import write_town
from dev.sample_town.town import create_town
from tests.region_packs.corridor import create_corridor
from tests.routing.support import build_map_graph
from tests.support.osm import OsmMap


def create_box(radius_m, centre=(0, 0)):
    position = get_position(centre)
    return expand_box(Box(position.lon, position.lat, position.lon, position.lat), radius_m)


@pytest.fixture
def build_bytes(tmp_path):
    def build(source, box, **options):
        build_pack(source, box, tmp_path / "region.pack", **options)
        return (tmp_path / "region.pack").read_bytes()

    return build


@pytest.fixture
def source(session, settings, import_osm):
    """Long Lane runs 3 km east, with a house at each end."""
    osm_map = OsmMap({"a": (0, 0), "b": (3000, 0)})
    osm_map.add_way("a b", {"highway": "residential", "name": "Long Lane"})
    for east_m, number in ((0, "1a"), (3000, "99z")):
        osm_map.add_square((east_m, 15), {"addr:housenumber": number, "addr:street": "Long Lane"})
    return load_pack_source(session, settings, import_osm(osm_map))


@pytest.fixture(scope="module")
def corridor_graph(tmp_path_factory):
    return build_map_graph(create_corridor(), tmp_path_factory.mktemp("corridor"))


def test_estimates_are_within_20_percent(session, settings, build_bytes, tmp_path):
    summary = import_map(settings, write_town(create_town(), tmp_path / "town.osm"))
    town = load_pack_source(session, settings, summary.map_version)
    boxes = [create_box(radius_m) for radius_m in (100, 700, 5000)]

    estimates = [estimate_pack_size_bytes(town, box) for box in boxes]

    assert estimates == pytest.approx([len(build_bytes(town, box)) for box in boxes], rel=0.2)


def test_estimate_refuses_a_box_without_roads(source):
    with pytest.raises(NoMapDataError):
        estimate_pack_size_bytes(source, create_box(300, centre=(0, 1500)))


def test_two_builds_give_the_same_bytes(source, build_bytes):
    assert build_bytes(source, create_box(5000)) == build_bytes(source, create_box(5000))


def test_progress_ascends_to_one(source, build_bytes):
    fractions = []

    build_bytes(source, create_box(100), report_progress=fractions.append)

    assert fractions == sorted(fractions)
    assert fractions[-1] == 1


def test_pack_has_only_the_houses_of_its_region(source, build_bytes):
    content = build_bytes(source, create_box(100))

    assert b'["1a"' in content
    assert b'["99z"' not in content


def test_pack_has_a_street_whose_centre_is_outside_its_region(source, build_bytes):
    assert b'"longlane"' in build_bytes(source, create_box(100))


def test_pack_has_every_road_within_2_km(corridor_graph):
    snaps = list_snaps(corridor_graph, DEFAULT_ORIGIN, COVERAGE_RADIUS_DM)

    pages = list_pack_pages(corridor_graph.arrays, create_box(0))

    assert {snap.edge // EDGES_PER_PAGE for snap in snaps} <= set(pages)


def test_pack_omits_distant_pages(corridor_graph):
    pages = list_pack_pages(corridor_graph.arrays, create_box(0))

    assert len(pages) < len(corridor_graph.arrays.page_bounds) / 2


@pytest.mark.parametrize(
    ("value", "expected_item_size"), [(255, 1), (256, 2), (65_535, 2), (65_536, 4), (-1, 4)]
)
def test_array_takes_the_narrowest_type_that_holds_it(value, expected_item_size):
    array = narrow_array(np.array([0, value]))

    assert (array.itemsize, array.tolist()) == (expected_item_size, [0, value])
