"""The size of a pack, predicted without building it."""

from http import HTTPStatus

from sqlalchemy import text

from clearway.errors import ClearwayError
from clearway.region_packs.boxes import REGION_MARGIN_M, Box, expand_box
from clearway.region_packs.builder import PackSource
from clearway.region_packs.graph_pages import (
    encode_page,
    get_page_points,
    list_pack_pages,
    list_pages,
)
from clearway.region_packs.place_tables import get_place_parameters, get_search_rules
from clearway.region_packs.writer import encode_json
from clearway.routing.graph import TABLES_ADAPTER, Graph
from clearway.routing.graph_format import MICRODEGREES_PER_DEGREE, GraphArrays

MAX_SAMPLED_PAGE_COUNT = 16
# Fitted to packs of Bristol, London and Rutland. Each includes its share of every table.
HOUSE_SIZE_BYTES = 30
HOUSE_GROUP_SIZE_BYTES = 430
NAMED_PLACE_SIZE_BYTES = 440
HEADER_SIZE_BYTES = 600

COUNT_PLACES = text("""
    SELECT
        count(*) FILTER (WHERE names = '{}') AS house_count,
        count(DISTINCT hash_array(context)) FILTER (WHERE names = '{}') AS house_group_count,
        count(*) FILTER (WHERE names <> '{}') AS named_place_count
    FROM places
    WHERE map_version_id = :map_version_id
        AND position && ST_MakeEnvelope(:west, :south, :east, :north, 4326)
""")


class NoMapDataError(ClearwayError):
    code = "no_map_data"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


def estimate_pack_size_bytes(source: PackSource, box: Box) -> int:
    """Raise NoMapDataError if the map has no road in `box`."""
    if not has_roads(source.graph.arrays, expand_box(box, REGION_MARGIN_M)):
        raise NoMapDataError("The map has no road in bbox")
    parameters = get_place_parameters(source.map_version.id, box)
    counts = source.session.execute(COUNT_PLACES, parameters).one()
    return int(
        HEADER_SIZE_BYTES
        + len(encode_json(get_search_rules()))
        + len(TABLES_ADAPTER.dump_json(source.graph.tables))
        + estimate_pages_size_bytes(source.graph, list_pack_pages(source.graph.arrays, box))
        + counts.house_count * HOUSE_SIZE_BYTES
        + counts.house_group_count * HOUSE_GROUP_SIZE_BYTES
        + counts.named_place_count * NAMED_PLACE_SIZE_BYTES
    )


def estimate_pages_size_bytes(graph: Graph, pages: list[int]) -> int:
    sample = pages[:: len(pages) // MAX_SAMPLED_PAGE_COUNT + 1]
    sample_size_bytes = sum(
        len(block) for page in sample for block in encode_page(graph, page).values()
    )
    return sample_size_bytes * len(pages) // len(sample)


def has_roads(arrays: GraphArrays, box: Box) -> bool:
    west, south, east, north = (degrees * MICRODEGREES_PER_DEGREE for degrees in box)
    for page in list_pages(arrays, box):
        points = get_page_points(arrays, page)
        lats, lons = points["lat"], points["lon"]
        if ((south <= lats) & (lats <= north) & (west <= lons) & (lons <= east)).any():
            return True
    return False
