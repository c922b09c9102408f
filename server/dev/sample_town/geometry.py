"""Plane geometry in metres."""

import math
from collections.abc import Iterable, Sequence
from itertools import accumulate, pairwise

import numpy as np
from scipy.interpolate import CubicSpline
from shapely import Polygon, affinity, box
from shapely.geometry.base import BaseGeometry

from dev.osm_document import Offset

VERTEX_SPACING_M = 10


def get_distances_along(points: Sequence[Offset]) -> list[float]:
    return list(accumulate((math.dist(*pair) for pair in pairwise(points)), initial=0.0))


def create_curve(control_points: Sequence[Offset]) -> list[Offset]:
    """Return the vertices of a spline, among which is each of `control_points`."""
    distances = get_distances_along(control_points)
    spline = CubicSpline(distances, control_points, bc_type="natural")
    vertices = [control_points[0]]
    for (start, end), control_point in zip(pairwise(distances), control_points[1:], strict=True):
        segment_count = max(1, round((end - start) / VERTEX_SPACING_M))
        samples = spline(np.linspace(start, end, segment_count + 1)[1:-1])
        vertices += [(x, y) for x, y in samples.round(2).tolist()]
        vertices.append(control_point)
    return vertices


def find_nearest(points: Iterable[Offset], target: Offset) -> Offset:
    return min(points, key=lambda point: math.dist(point, target))


def get_midpoint(start: Offset, end: Offset) -> Offset:
    return (start[0] + end[0]) / 2, (start[1] + end[1]) / 2


def create_rectangle(centre: Offset, size_m: tuple[float, float], angle_deg: float) -> Polygon:
    width_m, depth_m = size_m
    rectangle = box(-width_m / 2, -depth_m / 2, width_m / 2, depth_m / 2)
    return affinity.translate(affinity.rotate(rectangle, angle_deg), *centre)


def list_corners(polygon: BaseGeometry) -> list[Offset]:
    if not isinstance(polygon, Polygon):
        raise TypeError(f"polygon must be a single Polygon, not a {polygon.geom_type}")
    return [(x, y) for x, y in polygon.exterior.coords][:-1]
