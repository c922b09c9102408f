"""Numbers the cells of about 5 m that cover the UK, Ireland and the Crown Dependencies.

Only the 0.1° tiles that hold land or inshore water are numbered. Leaving out the open sea is what
lets the word lists consist of common words. Every constant and `tile_runs.csv` are frozen.
"""

import csv
import math
from pathlib import Path

from clearway.schemas import Position

TILE_RUNS_PATH = Path(__file__).parent / "data" / "tile_runs.csv"

ROWS_PER_DEGREE = 22_000
COLUMNS_PER_DEGREE = 13_000
TILES_PER_DEGREE = 10
ROWS_PER_TILE = ROWS_PER_DEGREE // TILES_PER_DEGREE
COLUMNS_PER_TILE = COLUMNS_PER_DEGREE // TILES_PER_DEGREE
CELLS_PER_TILE = ROWS_PER_TILE * COLUMNS_PER_TILE


def read_tiles() -> list[tuple[int, int]]:
    """Return the row and column of each tile, counted from latitude 0 and longitude 0."""
    return [
        (int(run["row"]), column)
        for run in csv.DictReader(TILE_RUNS_PATH.read_text().splitlines())
        for column in range(int(run["first_column"]), int(run["last_column"]) + 1)
    ]


TILES = read_tiles()
TILE_INDEXES = {tile: index for index, tile in enumerate(TILES)}
CELL_COUNT = len(TILES) * CELLS_PER_TILE


def find_cell_index(position: Position) -> int | None:
    """Return the index of the cell that contains `position`, or None outside the grid."""
    tile_row, row = divmod(math.floor(position.lat * ROWS_PER_DEGREE), ROWS_PER_TILE)
    tile_column, column = divmod(math.floor(position.lon * COLUMNS_PER_DEGREE), COLUMNS_PER_TILE)
    tile_index = TILE_INDEXES.get((tile_row, tile_column))
    if tile_index is None:
        return None
    return tile_index * CELLS_PER_TILE + row * COLUMNS_PER_TILE + column


def get_cell_centre(cell_index: int) -> Position:
    tile_index, index_in_tile = divmod(cell_index, CELLS_PER_TILE)
    tile_row, tile_column = TILES[tile_index]
    row, column = divmod(index_in_tile, COLUMNS_PER_TILE)
    return Position(
        lat=(tile_row * ROWS_PER_TILE + row + 0.5) / ROWS_PER_DEGREE,
        lon=(tile_column * COLUMNS_PER_TILE + column + 0.5) / COLUMNS_PER_DEGREE,
    )
