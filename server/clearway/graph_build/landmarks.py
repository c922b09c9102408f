"""Landmark distances, from which a search derives a lower bound of the remaining time.

They are measured with every edge and turn open. A profile, a closure or congestion can only add to
a route's cost, so one table serves every request.
"""

import math

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra

from clearway.graph_build.connectivity import measure_components
from clearway.graph_build.links import get_longitude_scales
from clearway.routing.graph_format import LANDMARK_COUNT, MAX_LANDMARK_DISTANCE, Records

# Other landmarks may be somewhat further from some edge than the first one is.
DISTANCE_HEADROOM = 1.25


def select_landmarks(edges: Records, turns: Records, points: Records) -> list[int]:
    """Return the outermost edge in each of equally populous sectors around the map's centre."""
    sizes = measure_components(turns["from_edge"], turns["to_edge"], len(edges))
    candidates = np.flatnonzero(sizes == sizes.max())
    lats, lons = (points[axis][edges["end_point"][candidates]] for axis in ("lat", "lon"))
    north, east = lats - lats.mean(), (lons - lons.mean()) * get_longitude_scales(lats)
    radii = np.hypot(north, east)
    sectors = np.array_split(np.argsort(np.arctan2(east, north)), LANDMARK_COUNT)
    return [candidates[sector[radii[sector].argmax()]] for sector in sectors if len(sector)]


def compute_landmarks(
    edges: Records, turns: Records, points: Records
) -> tuple[NDArray[np.uint16], int]:
    """Return `GraphArrays.landmarks` and its unit: the finest in which the map's distances fit."""
    landmarks = select_landmarks(edges, turns, points)
    from_edges, to_edges = turns["from_edge"], turns["to_edge"]
    # A destination is both directions of a road, and a bound must hold for the worse of the two.
    # With free U-turns their distances are nearly equal.
    is_u_turn = edges["link"][from_edges] == edges["link"][to_edges]
    weights = edges["duration_ds"][from_edges] + np.where(is_u_turn, 0.0, turns["duration_ds"])
    forward = csr_array((weights, (from_edges, to_edges)), (len(edges), len(edges)))
    backward = forward.T.tocsr()

    sample_ds = dijkstra(forward, indices=landmarks[:1])
    longest_ds = sample_ds[np.isfinite(sample_ds)].max() * DISTANCE_HEADROOM
    unit_ds = max(math.ceil(longest_ds / MAX_LANDMARK_DISTANCE), 1)

    def measure_distances(arcs: csr_array, landmark: int) -> NDArray[np.uint16]:
        distances = dijkstra(arcs, indices=[landmark], min_only=True) / unit_ds
        return np.minimum(distances, MAX_LANDMARK_DISTANCE).astype(np.uint16)

    table = np.zeros((len(edges), 2 * LANDMARK_COUNT), np.uint16)
    for column, landmark in enumerate(landmarks):
        table[:, column] = measure_distances(backward, landmark)
        from_landmark = measure_distances(forward, landmark)
        table[:, LANDMARK_COUNT + column] = MAX_LANDMARK_DISTANCE - from_landmark
    return table, unit_ds
