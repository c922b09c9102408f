"""Directed edges: each direction of a link that some profile may drive."""

import numpy as np

from clearway.graph_build.links import Network, get_point_counts
from clearway.graph_build.no_entry import find_unsafe_no_entry_edges
from clearway.graph_build.tables import Integers, Mask, RuleTable, get_range_starts, has_flag
from clearway.road_rules.restrictions import Effect
from clearway.road_rules.roads import RoadClass
from clearway.routing.graph_format import EDGE, EDGE_DETAIL, KPH_PER_MPS, EdgeFlag, Records

BUILD_ONLY_FIELDS = ("link", "way", "start_vertex", "end_vertex", "end_point")
BUILD_EDGE = np.dtype(
    [(name, "i4") for name in BUILD_ONLY_FIELDS]
    + [(name, record[name].str) for record in (EDGE, EDGE_DETAIL) for name in record.names or ()],
    align=True,
)


def create_edges(network: Network, humps: Records, rules: RuleTable) -> Records:
    tag_sets = network.ways["tag_set"][network.links["way"]]
    links, is_reversed = np.nonzero(network.way_attributes["is_passable"][tag_sets])
    attributes = network.way_attributes[tag_sets[links], is_reversed]

    edges = np.zeros(len(links), BUILD_EDGE)
    edges["link"] = links
    for field in ("rule", "flags", "lane_layout", "speed_limit_kph", "road_class"):
        edges[field] = attributes[field]
    copy_geometry(edges, network.links[links])
    copy_texts(edges, network.ways[edges["way"]])

    hump_counts = np.bincount(humps["link"], minlength=len(network.links))
    edges["first_hump"] = get_range_starts(hump_counts)[links]
    edges["hump_count"] = hump_counts[links]

    driving_ds = np.ceil(edges["length_dm"] * KPH_PER_MPS / attributes["speed_kph"])
    edges["duration_ds"] = driving_ds + attributes["delay_ds"] + sum_node_delays_ds(network)[links]

    is_unsafe = find_unsafe_no_entry_edges(edges, network) | find_motorway_crossovers(edges, rules)
    edges = edges[~is_unsafe]
    pair_opposite_edges(edges)
    return edges


def copy_geometry(edges: Records, links: Records) -> None:
    is_reversed = has_flag(edges, EdgeFlag.REVERSED)
    for field in ("way", "length_dm", "first_point"):
        edges[field] = links[field]
    edges["point_count"] = get_point_counts(links)
    edges["end_point"] = np.where(is_reversed, links["first_point"], links["last_point"])
    for end, other_end in (("start", "end"), ("end", "start")):
        edges[f"{end}_vertex"] = np.where(
            is_reversed, links[f"{other_end}_vertex"], links[f"{end}_vertex"]
        )
        edges[f"{end}_bearing_deg"] = np.where(
            is_reversed,
            (links[f"{other_end}_bearing_deg"] + 180) % 360,
            links[f"{end}_bearing_deg"],
        )


def copy_texts(edges: Records, ways: Records) -> None:
    is_reversed = has_flag(edges, EdgeFlag.REVERSED)
    edges["name"], edges["number"] = ways["name"], ways["number"]
    edges["signpost"] = np.where(is_reversed, ways["backward_signpost"], ways["forward_signpost"])


def sum_node_delays_ds(network: Network) -> Integers:
    """Return the delay inside each link. A delay at a vertex belongs to the turns through it."""
    delays_ds = network.node_attributes["delay_ds"][network.points["tag_set"], 0]
    delays_ds[network.links["first_point"]] = delays_ds[network.links["last_point"]] = 0
    return np.add.reduceat(delays_ds, network.links["first_point"], dtype=np.int32)


def find_motorway_crossovers(edges: Records, rules: RuleTable) -> Mask:
    """Mark the emergency roads that join a motorway, which a route must never rely on."""
    motorways = edges[edges["road_class"] == RoadClass.MOTORWAY]
    vertices = np.union1d(motorways["start_vertex"], motorways["end_vertex"])
    joins_motorway = np.isin(edges["start_vertex"], vertices) | np.isin(
        edges["end_vertex"], vertices
    )
    is_emergency_rule = rules.find_rules(Effect.EMERGENCY_ACCESS) | rules.find_rules(
        Effect.LTN_FILTER
    )
    is_crossover: Mask = joins_motorway & is_emergency_rule[edges["rule"]]
    return is_crossover


def pair_opposite_edges(edges: Records) -> None:
    forward_edges = np.flatnonzero(edges["link"][:-1] == edges["link"][1:])
    edges["opposite_edge"] = -1
    edges["opposite_edge"][forward_edges] = forward_edges + 1
    edges["opposite_edge"][forward_edges + 1] = forward_edges
