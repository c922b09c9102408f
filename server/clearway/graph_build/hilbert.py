"""The Hilbert curve, which keeps roads that are close on the ground close in memory."""

import numpy as np

from clearway.graph_build.tables import Integers

CURVE_ORDER = 16


def compute_hilbert_indexes(lats: Integers, lons: Integers) -> Integers:
    """Return each position's distance along a curve that fills their bounding box."""
    max_cell = (1 << CURVE_ORDER) - 1
    x, y = (
        (values.astype(np.int64) - values.min()) * max_cell // max(int(np.ptp(values)), 1)
        for values in (lons, lats)
    )
    indexes = np.zeros(len(lats), np.int64)
    for bit in reversed(range(CURVE_ORDER)):
        is_east, is_north = (x >> bit) & 1, (y >> bit) & 1
        indexes = indexes << 2 | ((3 * is_east) ^ is_north)
        # Orient the quadrant's part of the curve as the whole curve is oriented.
        mirror_mask = np.where(is_east > is_north, max_cell, 0)
        x, y = np.where(is_north, x, y ^ mirror_mask), np.where(is_north, y, x ^ mirror_mask)
    return indexes
