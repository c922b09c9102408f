"""The roads of a pack: whole pages of the routing graph, with their global edge indexes.

src/features/offline/router/graphFormat.ts reads the arrays in the order in which they stand here.
"""

from collections import defaultdict
from collections.abc import Callable

import numpy as np

from clearway.graph_build.tables import Mask, expand_ranges
from clearway.places.keys import CELL_COLUMN_COUNT, get_cell
from clearway.region_packs.boxes import ROAD_MARGIN_M, Box, expand_box
from clearway.region_packs.writer import (
    PackWriter,
    TableRoot,
    TableRow,
    encode_arrays,
    encode_json,
    get_range_bounds,
)
from clearway.routing.graph import Graph
from clearway.routing.graph_format import (
    EDGES_PER_BLOCK,
    EDGES_PER_PAGE,
    MICRODEGREES_PER_DEGREE,
    GraphArrays,
    Records,
)

BLOCKS_PER_PAGE = EDGES_PER_PAGE // EDGES_PER_BLOCK


def get_page_slice(page: int, page_size: int = EDGES_PER_PAGE) -> slice:
    return slice(page * page_size, (page + 1) * page_size)


def find_overlaps(bounds: Records, box: Box) -> Mask:
    west, south, east, north = (degrees * MICRODEGREES_PER_DEGREE for degrees in box)
    overlaps_lats = (bounds["min_lat"] <= north) & (bounds["max_lat"] >= south)
    overlaps: Mask = overlaps_lats & (bounds["min_lon"] <= east) & (bounds["max_lon"] >= west)
    return overlaps


def list_pages(arrays: GraphArrays, box: Box) -> list[int]:
    """Return, in ascending order, every page that may have a road in `box`."""
    blocks = np.flatnonzero(find_overlaps(arrays.block_bounds, box))
    pages: list[int] = np.unique(blocks // BLOCKS_PER_PAGE).tolist()
    return pages


def list_pack_pages(arrays: GraphArrays, region_box: Box) -> list[int]:
    return list_pages(arrays, expand_box(region_box, ROAD_MARGIN_M))


def get_page_points(arrays: GraphArrays, page: int) -> Records:
    first, last = arrays.edge_details[get_page_slice(page)][[0, -1]]
    return arrays.points[first["first_point"] : last["first_point"] + last["point_count"]]


def encode_search_page(arrays: GraphArrays, page: int) -> bytes:
    edges = arrays.edges[get_page_slice(page)]
    first_humps = arrays.edge_details["first_hump"][get_page_slice(page)]
    turns = arrays.turns[expand_ranges(edges["first_turn"], edges["turn_count"])]
    return encode_arrays(
        [
            edges["duration_ds"],
            edges["length_dm"],
            edges["rule"],
            edges["flags"],
            get_range_bounds(edges["hump_count"]),
            arrays.hump_offsets_dm[expand_ranges(first_humps, edges["hump_count"])],
            get_range_bounds(edges["turn_count"]),
            turns["to_edge"],
            turns["duration_ds"],
            turns["rule"],
            turns["hump_count"],
            turns["maneuver"],
            turns["exit_count"],
        ]
    )


def encode_landmark_page(arrays: GraphArrays, page: int) -> bytes:
    """Store each column on its own, because a search on the phone reads only a few."""
    return arrays.landmarks[get_page_slice(page)].astype("<u2").tobytes(order="F")


def encode_detail_page(graph: Graph, page: int) -> bytes:
    arrays = graph.arrays
    edges, details = arrays.edges[get_page_slice(page)], arrays.edge_details[get_page_slice(page)]
    entries = arrays.entries[expand_ranges(edges["first_entry"], edges["entry_count"])]
    points = get_page_points(arrays, page)
    blocks = arrays.block_bounds[get_page_slice(page, BLOCKS_PER_PAGE)]
    text_indexes = np.unique([details["name"], details["number"], details["signpost"]])
    texts = [graph.get_text(index) for index in text_indexes.tolist()]
    return encode_arrays(
        [
            np.frombuffer(encode_json(texts), np.uint8),
            np.searchsorted(text_indexes, details["name"]),
            np.searchsorted(text_indexes, details["number"]),
            np.searchsorted(text_indexes, details["signpost"]),
            details["opposite_edge"],
            details["start_bearing_deg"],
            details["end_bearing_deg"],
            details["lane_layout"],
            details["speed_limit_kph"],
            details["road_class"],
            details["first_point"] - details["first_point"][0],
            details["point_count"],
            points["lat"],
            points["lon"],
            points["offset_dm"],
            get_range_bounds(edges["entry_count"]),
            entries["from_edge"],
            entries["rule"],
            blocks["min_lat"],
            blocks["min_lon"],
            blocks["max_lat"],
            blocks["max_lon"],
        ]
    )


def encode_page(graph: Graph, page: int) -> dict[str, bytes]:
    return {
        "search": encode_search_page(graph.arrays, page),
        "landmarks": encode_landmark_page(graph.arrays, page),
        "detail": encode_detail_page(graph, page),
    }


def get_page_box(arrays: GraphArrays, page: int) -> Box:
    bounds = arrays.page_bounds[page]
    fields = ("min_lon", "min_lat", "max_lon", "max_lat")
    return Box._make(bounds[field].item() / MICRODEGREES_PER_DEGREE for field in fields)


def list_cells(box: Box) -> list[int]:
    first_row, first_column = divmod(get_cell(box.south, box.west), CELL_COLUMN_COUNT)
    last_row, last_column = divmod(get_cell(box.north, box.east), CELL_COLUMN_COUNT)
    return [
        row * CELL_COLUMN_COUNT + column
        for row in range(first_row, last_row + 1)
        for column in range(first_column, last_column + 1)
    ]


def write_graph_tables(
    writer: PackWriter, graph: Graph, box: Box, report_progress: Callable[[float], None]
) -> dict[str, TableRoot]:
    pages = list_pack_pages(graph.arrays, box)
    page_rows: list[TableRow] = []
    pages_by_cell = defaultdict(list)
    for page in pages:
        blocks = encode_page(graph, page)
        extents = {name: writer.write_block(block) for name, block in blocks.items()}
        page_rows.append((page, extents))
        page_box = get_page_box(graph.arrays, page)
        for cell in list_cells(page_box):
            pages_by_cell[cell].append((page, page_box))
        report_progress(len(page_rows) / len(pages))
    return {
        "pages": writer.write_table(page_rows),
        "pagesByCell": writer.write_table(sorted(pages_by_cell.items())),
    }
