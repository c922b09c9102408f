"""Links: the undirected pieces of road between two vertices, with their geometry."""

from dataclasses import dataclass

import numpy as np

from clearway.graph_build.hilbert import compute_hilbert_indexes
from clearway.graph_build.osm_reader import OsmRoads
from clearway.graph_build.tables import Floats, Integers, Mask, expand_ranges, get_range_starts
from clearway.routing.graph_format import (
    DM_PER_MICRODEGREE,
    MICRODEGREES_PER_DEGREE,
    Records,
    define_record,
)

BEARING_BASELINE_DM = 150
WGS84_ECCENTRICITY_SQUARED = 0.00669438
EQUATOR_DM_PER_MICRODEGREE = 1.113195

ROAD_POINT = define_record(node_id="i8", way="i4", tag_set="i4", lat="i4", lon="i4", offset_dm="i4")
LINK = define_record(
    way="i4",
    file_order="i4",  # Ascends along each way
    start_vertex="i4",
    end_vertex="i4",
    first_point="i4",
    last_point="i4",
    length_dm="i4",
    start_bearing_deg="i2",
    end_bearing_deg="i2",
)


@dataclass(frozen=True)
class Network:
    """Links in Hilbert order, and their points. A vertex has one point in each of its links."""

    ways: Records
    links: Records
    points: Records
    way_attributes: Records
    node_attributes: Records


def collect_points(roads: OsmRoads, way_attributes: Records) -> Records:
    """Return the points of the ways that some profile may drive."""
    ways = roads.ways
    points = np.zeros(len(roads.point_node_ids), ROAD_POINT)
    points["node_id"] = roads.point_node_ids
    points["way"] = np.repeat(np.arange(len(ways)), ways["point_count"])
    degrees = np.frombuffer(roads.point_lons_and_lats)
    points["lon"] = np.floor(degrees[0::2] * MICRODEGREES_PER_DEGREE + 0.5)
    points["lat"] = np.floor(degrees[1::2] * MICRODEGREES_PER_DEGREE + 0.5)

    nodes = roads.tagged_nodes
    if len(nodes):
        matches = nodes[np.searchsorted(nodes["id"][:-1], points["node_id"])]
        points["tag_set"] = np.where(matches["id"] == points["node_id"], matches["tag_set"], 0)

    is_passable = np.logical_or.reduce(way_attributes["is_passable"], axis=1)[ways["tag_set"]]
    is_repeat = ~mark_changes(points["node_id"]) & ~mark_changes(points["way"])
    return points.compress(is_passable[points["way"]] & ~is_repeat)


def mark_changes(values: Integers) -> Mask:
    return np.diff(values, prepend=-1).astype(np.bool_)


def split_into_links(way_points: Records, node_attributes: Records) -> tuple[Records, Records]:
    """Return the links that `way_points` form, and the points of those links."""
    _, nodes, use_counts = np.unique(way_points["node_id"], return_inverse=True, return_counts=True)
    is_way_start = mark_changes(way_points["way"])
    is_way_end = np.roll(is_way_start, -1)
    is_vertex = (use_counts > 1)[nodes] | node_attributes["is_vertex"][way_points["tag_set"], 0]
    starts = np.flatnonzero((is_vertex | is_way_start) & ~is_way_end)
    ends = np.flatnonzero((is_vertex | is_way_end) & ~is_way_start)

    middles = way_points[(starts + ends) // 2]
    order = np.argsort(compute_hilbert_indexes(middles["lat"], middles["lon"]), kind="stable")
    starts, ends = starts[order], ends[order]
    point_counts = ends - starts + 1

    links = np.zeros(len(starts), LINK)
    links["way"] = way_points["way"][starts]
    links["file_order"] = order
    _, vertices = np.unique(nodes[np.stack([starts, ends])], return_inverse=True)
    links["start_vertex"], links["end_vertex"] = vertices
    links["first_point"] = get_range_starts(point_counts)
    links["last_point"] = links["first_point"] + point_counts - 1
    points = way_points[expand_ranges(starts, point_counts)]
    measure_links(links, points)
    return links, points


def get_point_counts(links: Records) -> Integers:
    point_counts: Integers = links["last_point"] - links["first_point"] + 1
    return point_counts


def get_longitude_scales(lats: Integers | Floats) -> Floats:
    scales: Floats = np.cos(np.radians(lats / MICRODEGREES_PER_DEGREE))
    return scales


def measure_steps_dm(points: Records) -> Floats:
    """Return each point's distance from the previous one on the ellipsoid, as the app measures."""
    cosines = get_longitude_scales(points["lat"])
    flattening = 1 - WGS84_ECCENTRICITY_SQUARED * (1 - cosines**2)
    north = np.diff(points["lat"], prepend=0) * (1 - WGS84_ECCENTRICITY_SQUARED) / flattening
    east = np.diff(points["lon"], prepend=0) * cosines
    steps_dm: Floats = np.hypot(north, east) * EQUATOR_DM_PER_MICRODEGREE / np.sqrt(flattening)
    return steps_dm


def measure_links(links: Records, points: Records) -> None:
    """Fill in the offsets of `points`, and the lengths and bearings of `links`."""
    step_lengths_dm = measure_steps_dm(points)
    step_lengths_dm[links["first_point"]] = 0
    # Offsets must ascend strictly, also where two nodes share a position.
    distances_dm = np.cumsum(np.maximum(step_lengths_dm, DM_PER_MICRODEGREE))
    starts_dm, ends_dm = distances_dm[links["first_point"]], distances_dm[links["last_point"]]
    points["offset_dm"] = np.rint(distances_dm - np.repeat(starts_dm, get_point_counts(links)))
    links["length_dm"] = points["offset_dm"][links["last_point"]]

    def measure_bearings(from_dm: Floats, to_dm: Floats) -> Floats:
        lats, lons = (
            np.interp([from_dm, to_dm], distances_dm, points[axis]) for axis in ("lat", "lon")
        )
        radians = np.arctan2((lons[1] - lons[0]) * get_longitude_scales(lats[0]), lats[1] - lats[0])
        bearings_deg: Floats = np.rint(np.degrees(radians)) % 360
        return bearings_deg

    baselines_dm = np.minimum(BEARING_BASELINE_DM, ends_dm - starts_dm)
    links["start_bearing_deg"] = measure_bearings(starts_dm, starts_dm + baselines_dm)
    links["end_bearing_deg"] = measure_bearings(ends_dm - baselines_dm, ends_dm)
