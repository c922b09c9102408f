"""Connected components, which tell a request where a route can start and end."""

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import connected_components

from clearway.graph_build.tables import Integers, set_flag
from clearway.routing.graph_format import EdgeFlag, Records

MIN_NETWORK_SIZE = 1000


def measure_components(sources: Integers, targets: Integers, node_count: int) -> Integers:
    """Return the size of each node's strongly connected component."""
    arcs = csr_array(
        (np.ones(len(sources), np.float64), (sources, targets)), (node_count, node_count)
    )
    _, labels = connected_components(arcs, connection="strong")
    return np.bincount(labels)[labels]


def flag_main_network(edges: Records, turns: Records) -> None:
    is_unrestricted = (turns["rule"] == 0) & (edges["rule"] == 0)[turns["to_edge"]]
    sizes = measure_components(
        turns["from_edge"][is_unrestricted], turns["to_edge"][is_unrestricted], len(edges)
    )
    set_flag(edges, EdgeFlag.MAIN_NETWORK, sizes >= MIN_NETWORK_SIZE)


def flag_detached_fragments(edges: Records) -> None:
    starts, ends = edges["start_vertex"], edges["end_vertex"]
    sources, targets = np.concatenate([starts, ends]), np.concatenate([ends, starts])
    sizes = measure_components(sources, targets, sources.max() + 1)[starts]
    set_flag(edges, EdgeFlag.DETACHED, sizes < min(int(sizes.max()), MIN_NETWORK_SIZE))
