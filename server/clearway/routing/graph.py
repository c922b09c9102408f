"""A routing graph in memory, and its storage."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import cached_property, lru_cache, partial
from pathlib import Path
from typing import NamedTuple

import numpy as np
from pydantic import TypeAdapter

from clearway.routing.errors import GraphUnavailableError
from clearway.routing.graph_format import FORMAT_VERSION, GraphArrays, GraphTables

TABLES_FILE_NAME = "graph.json"
TABLES_ADAPTER = TypeAdapter(GraphTables)
# The active graph, and the previous one for requests that straddle an import.
LOADED_GRAPH_COUNT = 2
CACHED_TEXT_COUNT = 50_000


class Span(NamedTuple):
    """A part of an edge. Offsets are measured in its direction of travel."""

    edge: int
    start_dm: int
    end_dm: int


@dataclass(frozen=True, eq=False)
class Graph:
    arrays: GraphArrays
    tables: GraphTables

    @cached_property
    def get_text(self) -> Callable[[int], str]:
        return lru_cache(CACHED_TEXT_COUNT)(partial(decode_text, self.arrays))


def decode_text(arrays: GraphArrays, index: int) -> str:
    start, end = arrays.text_offsets.item(index), arrays.text_offsets.item(index + 1)
    return arrays.text_bytes[start:end].tobytes().decode()


def save_graph(graph: Graph, directory: Path) -> None:
    directory.mkdir(parents=True, exist_ok=True)
    for name, array in graph.arrays._asdict().items():
        np.save(directory / f"{name}.npy", array)
    (directory / TABLES_FILE_NAME).write_bytes(TABLES_ADAPTER.dump_json(graph.tables))


@lru_cache(maxsize=LOADED_GRAPH_COUNT)
def load_graph(directory: Path) -> Graph:
    """Map the graph in `directory` into memory, which all processes on a host then share."""
    message = (
        f"DATA_DIRECTORY holds no graph of format {FORMAT_VERSION} for map {directory.name}; "
        "run `clearway import-map FILE`"
    )
    try:
        tables = TABLES_ADAPTER.validate_json((directory / TABLES_FILE_NAME).read_bytes())
        arrays = GraphArrays._make(
            np.asarray(np.load(directory / f"{name}.npy", mmap_mode="r"))
            for name in GraphArrays._fields
        )
    except (OSError, ValueError) as error:
        raise GraphUnavailableError(message) from error
    if tables.format_version != FORMAT_VERSION:
        raise GraphUnavailableError(message)
    return Graph(arrays, tables)
