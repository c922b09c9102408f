"""Landmark distances, from which a search derives a lower bound of the remaining time.

They are measured with every edge and turn open. A profile, a closure or congestion can only add to
a route's cost, so one table serves every request.
"""

import math
from concurrent.futures import ThreadPoolExecutor
from functools import partial

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_array

from clearway.graph_build.connectivity import measure_components
from clearway.graph_build.links import get_longitude_scales
from clearway.graph_build.tables import Integers
from clearway.routing.graph_format import LANDMARK_COUNT, MAX_LANDMARK_DISTANCE, Records
from clearway.routing.heap import pop_entry, push_entry
from clearway.routing.kernels import kernel

# Other landmarks may be somewhat further from some edge than the first one is.
DISTANCE_HEADROOM = 1.25
UNREACHABLE_DS = 2**31 - 1
THREAD_COUNT = 4


def select_landmarks(edges: Records, turns: Records, points: Records) -> list[int]:
    """Return edges of the largest component, each as far as possible from those before it."""
    sizes = measure_components(turns["from_edge"], turns["to_edge"], len(edges))
    candidates = np.flatnonzero(sizes == sizes.max())
    lats, lons = (points[axis][edges["end_point"][candidates]] for axis in ("lat", "lon"))
    north, east = lats - lats.mean(), (lons - lons.mean()) * get_longitude_scales(lats)
    selected = [np.hypot(north, east).argmax()]
    squared_distances = np.full(len(candidates), np.inf)
    while len(selected) < LANDMARK_COUNT:
        to_latest = (north - north[selected[-1]]) ** 2 + (east - east[selected[-1]]) ** 2
        squared_distances = np.minimum(squared_distances, to_latest)
        selected.append(squared_distances.argmax())
    return [candidates.item(index) for index in selected]


@kernel
def run_dijkstra(
    first_arcs: Integers, targets: Integers, weights: Integers, source: int
) -> NDArray[np.int32]:
    """Return every node's distance from `source`. Unlike SciPy's, this runs without the GIL."""
    distances = np.full(len(first_arcs) - 1, UNREACHABLE_DS, np.int32)
    heap = np.empty(len(targets) + 2, np.int64)
    heap[0] = distances[source] = 0
    push_entry(heap, source)
    while heap[0]:
        entry = pop_entry(heap)
        distance, node = entry >> 32, entry & 0xFFFFFFFF
        if distance == distances[node]:
            for arc in range(first_arcs[node], first_arcs[node + 1]):
                if distance + weights[arc] < distances[targets[arc]]:
                    distances[targets[arc]] = distance + weights[arc]
                    push_entry(heap, (distance + weights[arc]) << 32 | targets[arc])
    return distances


def compute_landmarks(
    edges: Records, turns: Records, points: Records
) -> tuple[NDArray[np.uint16], int]:
    """Return `GraphArrays.landmarks` and its unit: the finest in which the map's distances fit."""
    landmarks = select_landmarks(edges, turns, points)
    from_edges, to_edges = turns["from_edge"], turns["to_edge"]
    # A destination is both directions of a road, and a bound must hold for the worse of the two.
    # With free U-turns their distances are nearly equal.
    is_u_turn = edges["link"][from_edges] == edges["link"][to_edges]
    weights = edges["duration_ds"][from_edges] + np.where(is_u_turn, 0, turns["duration_ds"])
    forward = csr_array((weights, (from_edges, to_edges)), (len(edges), len(edges)))
    backward = forward.T.tocsr()
    measure_from = partial(run_dijkstra, forward.indptr, forward.indices, forward.data)
    measure_to = partial(run_dijkstra, backward.indptr, backward.indices, backward.data)

    sample_ds = measure_from(landmarks[0])
    longest_ds = sample_ds[sample_ds < UNREACHABLE_DS].max() * DISTANCE_HEADROOM
    unit_ds = max(math.ceil(longest_ds / MAX_LANDMARK_DISTANCE), 1)
    table = np.zeros((len(edges), 2 * LANDMARK_COUNT), np.uint16)

    def fill_columns(column: int, landmark: int) -> None:
        table[:, column] = np.minimum(measure_to(landmark) // unit_ds, MAX_LANDMARK_DISTANCE)
        from_landmark = np.minimum(measure_from(landmark) // unit_ds, MAX_LANDMARK_DISTANCE)
        table[:, LANDMARK_COUNT + column] = MAX_LANDMARK_DISTANCE - from_landmark

    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        list(executor.map(fill_columns, range(LANDMARK_COUNT), landmarks))
    return table, unit_ds
