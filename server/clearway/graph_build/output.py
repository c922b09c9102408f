"""Projection of the build's working tables onto the stored format."""

from collections.abc import Sequence

import numpy as np
from numpy.lib.recfunctions import require_fields
from numpy.typing import NDArray

from clearway.graph_build.links import Network
from clearway.graph_build.tables import RuleTable
from clearway.road_rules.lanes import MarkedLane
from clearway.routing.graph_format import BOUNDS, ENTRY, FORMAT_VERSION, GraphTables, Records


def create_entries(turns: Records) -> Records:
    entries: Records = require_fields(turns, ENTRY)
    return entries[np.argsort(turns["to_edge"], kind="stable")]


def compute_bounds(edges: Records, network: Network, group_size: int) -> Records:
    """Return the bounding box of each run of `group_size` edges."""
    group_starts = np.arange(0, len(edges), group_size)
    bounds = np.zeros(len(group_starts), BOUNDS)
    for axis in ("lat", "lon"):
        for name, extremum in (("min", np.minimum), ("max", np.maximum)):
            link_extrema = extremum.reduceat(network.points[axis], network.links["first_point"])
            bounds[f"{name}_{axis}"] = extremum.reduceat(link_extrema[edges["link"]], group_starts)
    return bounds


def encode_texts(texts: Sequence[str]) -> tuple[NDArray[np.uint8], NDArray[np.int32]]:
    encoded_texts = [text.encode() for text in texts]
    offsets = np.cumsum([0, *map(len, encoded_texts)], dtype=np.int32)
    return np.frombuffer(b"".join(encoded_texts), np.uint8), offsets


def create_tables(
    rules: RuleTable, lane_layouts: Sequence[tuple[MarkedLane, ...]], landmark_unit_ds: int
) -> GraphTables:
    restrictions = tuple(dict.fromkeys(item for rule in rules.values for item in rule))
    index_by_restriction = {restriction: index for index, restriction in enumerate(restrictions)}
    return GraphTables(
        format_version=FORMAT_VERSION,
        landmark_unit_ds=landmark_unit_ds,
        restrictions=restrictions,
        rules=tuple(tuple(index_by_restriction[item] for item in rule) for rule in rules.values),
        lane_layouts=tuple(lane_layouts),
    )
