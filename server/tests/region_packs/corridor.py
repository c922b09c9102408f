"""A grid of 20 km by 800 m, long enough for the pack of one end to lack the pages of the other."""

from itertools import product

from clearway.region_packs.boxes import Box
from dev.osm_document import get_position
from tests.routing.support import STREET
from tests.support.osm import OsmMap

COLUMN_COUNT = 286
ROW_COUNT = 12
BLOCK_SIZE_M = 70


def create_corridor(row_count=ROW_COUNT):
    """Far Bank runs 300 m south of the grid, and joins it only at the east end."""
    osm_map = OsmMap()
    columns, rows = range(COLUMN_COUNT), range(row_count)
    for column, row in product(columns, rows):
        osm_map.add_node(f"{column},{row}", (column * BLOCK_SIZE_M, row * BLOCK_SIZE_M))
    for row in rows:
        node_names = " ".join(f"{column},{row}" for column in columns)
        osm_map.add_way(node_names, STREET | {"name": f"Row {row}"})
    for column in columns:
        osm_map.add_way(" ".join(f"{column},{row}" for row in rows), STREET)
        osm_map.add_node(f"bank{column}", (column * BLOCK_SIZE_M, -300))
    for column in columns[1:]:
        osm_map.add_way(f"bank{column - 1} bank{column}", STREET | {"name": "Far Bank"})
    osm_map.add_way(f"bank{columns[-1]} {columns[-1]},0", STREET)
    return osm_map


def get_corridor_box(west_m, east_m):
    south_west, north_east = get_position((west_m, -400)), get_position((east_m, 1000))
    return Box(south_west.lon, south_west.lat, north_east.lon, north_east.lat)
