"""The stages of the build, in order."""

from collections import Counter
from dataclasses import dataclass
from http import HTTPStatus
from pathlib import Path

import numpy as np
from numpy.lib.recfunctions import require_fields

from clearway.errors import ClearwayError
from clearway.graph_build.access_areas import separate_access_areas
from clearway.graph_build.attributes import count_unparsed_tags, interpret_nodes, interpret_ways
from clearway.graph_build.connectivity import flag_detached_fragments, flag_main_network
from clearway.graph_build.edges import create_edges
from clearway.graph_build.humps import locate_humps
from clearway.graph_build.landmarks import compute_landmarks
from clearway.graph_build.links import Network, collect_points, split_into_links
from clearway.graph_build.maneuvers import classify_turns
from clearway.graph_build.no_entry import list_overlong_runs
from clearway.graph_build.osm_reader import OsmRoads, read_roads
from clearway.graph_build.output import compute_bounds, create_entries, create_tables, encode_texts
from clearway.graph_build.relations import RelationResolver
from clearway.graph_build.sequences import restrict_sequences
from clearway.graph_build.tables import InternTable, RuleTable
from clearway.graph_build.turns import create_turns, drop_redundant_u_turns, index_turns
from clearway.road_rules.lanes import MarkedLane
from clearway.road_rules.restrictions import Effect
from clearway.routing import graph_format
from clearway.routing.graph import Graph, save_graph
from clearway.routing.graph_format import GraphArrays, Records
from clearway.routing.warm_up import compile_kernels


class NoRoadsError(ClearwayError):
    code = "no_roads"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


@dataclass(frozen=True)
class GraphSummary:
    way_count: int
    edge_count: int
    turn_count: int
    restriction_count: int
    unparsed_values: Counter[str]
    """The number of ways, nodes and relations with each "key=value" that was not understood."""


def build_graph(osm_path: Path, output_directory: Path) -> GraphSummary:
    """Write the routing graph of the normalised OSM file `osm_path` to `output_directory`."""
    roads = read_roads(osm_path)
    rules = RuleTable()
    lane_layouts = InternTable[tuple[MarkedLane, ...]](())
    network = create_network(roads, rules, lane_layouts)
    humps = locate_humps(network)
    edges, turns = connect_edges(create_edges(network, humps, rules), network, roads, rules)
    landmarks, landmark_unit_ds = compute_landmarks(edges, turns, network.points)
    turns = drop_redundant_u_turns(edges, turns)
    index_turns(edges, turns)

    text_bytes, text_offsets = encode_texts(roads.texts.values)
    arrays = GraphArrays(
        edges=require_fields(edges, graph_format.EDGE),
        edge_details=require_fields(edges, graph_format.EDGE_DETAIL),
        turns=require_fields(turns, graph_format.TURN),
        entries=create_entries(turns),
        points=require_fields(network.points, graph_format.POINT),
        hump_offsets_dm=humps["offset_dm"],
        landmarks=landmarks,
        page_bounds=compute_bounds(edges, network, graph_format.EDGES_PER_PAGE),
        block_bounds=compute_bounds(edges, network, graph_format.EDGES_PER_BLOCK),
        text_bytes=text_bytes,
        text_offsets=text_offsets,
        node_ids=network.points["node_id"],
        node_order=np.argsort(network.points["node_id"], kind="stable"),
    )
    tables = create_tables(rules, lane_layouts.values, landmark_unit_ds)
    save_graph(Graph(arrays, tables), output_directory)
    # This fills the cache on disk, so that no process compiles before its first route.
    compile_kernels()
    return GraphSummary(
        way_count=len(np.unique(edges["way"])),
        edge_count=len(edges),
        turn_count=len(turns),
        restriction_count=len(roads.relations),
        unparsed_values=count_unparsed_values(roads, network.points),
    )


def create_network(
    roads: OsmRoads, rules: RuleTable, lane_layouts: InternTable[tuple[MarkedLane, ...]]
) -> Network:
    way_attributes = interpret_ways(roads.way_tag_sets.values, rules, lane_layouts)
    node_attributes = interpret_nodes(roads.node_tag_sets.values, rules)
    way_points = collect_points(roads, way_attributes)
    check_roads_exist(way_points)
    links, points = split_into_links(way_points, node_attributes)
    return Network(roads.ways, links, points, way_attributes, node_attributes)


def connect_edges(
    edges: Records, network: Network, roads: OsmRoads, rules: RuleTable
) -> tuple[Records, Records]:
    """Return `edges` with their duplicates and flags, and the finished turns between them."""
    check_roads_exist(edges)
    turns = create_turns(edges, network, rules)
    separate_access_areas(edges, turns, rules)
    index_turns(edges, turns)

    resolver = RelationResolver(edges, turns, network)
    sequences = [item for relation in roads.relations for item in resolver.list_sequences(relation)]
    sequences += list_overlong_runs(edges, turns)
    edges, turns = restrict_sequences(edges, turns, sequences, rules)

    classify_turns(edges, turns, rules.find_rules(Effect.RESTRICTED_TURN))
    flag_main_network(edges, turns)
    flag_detached_fragments(edges)
    return edges, turns


def check_roads_exist(records: Records) -> None:
    if len(records) == 0:
        raise NoRoadsError("The file holds no road that a vehicle can drive")


def count_unparsed_values(roads: OsmRoads, points: Records) -> Counter[str]:
    tagged_points = points[points["tag_set"] != 0]
    _, first_uses = np.unique(tagged_points["node_id"], return_index=True)
    return (
        count_unparsed_tags(roads.way_tag_sets.values, roads.ways["tag_set"])
        + count_unparsed_tags(roads.node_tag_sets.values, tagged_points["tag_set"][first_uses])
        + roads.unparsed_relation_tags
    )
