"""The single pass over the OSM file, which collects roads into flat arrays."""

from array import array
from collections import Counter
from dataclasses import dataclass, field
from pathlib import Path
from typing import NamedTuple

import numpy as np
import osmium
from osmium.osm import Node, Relation, Way

from clearway.graph_build.tables import InternTable
from clearway.road_rules.passage import RULE_KEY_PREFIXES
from clearway.road_rules.roads import Direction, Tags, get_road_class
from clearway.road_rules.signs import get_road_name, get_road_number, get_signpost
from clearway.road_rules.turn_restrictions import TurnRule, get_turn_rules
from clearway.road_rules.unparsed import find_unparsed_tags
from clearway.routing.graph_format import Records

TagSet = tuple[tuple[str, str], ...]

# The byte order, geometry type and point count that precede a line's coordinates.
WKB_HEADER_HEX_LENGTH = 18

WAY = np.dtype(
    [(name, np.int64) for name in ("id", "point_count", "tag_set", "name", "number")]
    + [(f"{direction}_signpost", np.int64) for direction in Direction]
)
TAGGED_NODE = np.dtype([("id", np.int64), ("tag_set", np.int64)])


class RestrictionRelation(NamedTuple):
    rules: list[TurnRule]
    from_way_ids: list[int]
    via_node_ids: list[int]
    via_way_ids: list[int]
    to_way_ids: list[int]


@dataclass
class OsmRoads:
    """The roads of a file. Each distinct set of rule tags is kept, and later interpreted, once."""

    way_rows: "array[int]" = field(default_factory=lambda: array("q"))
    tagged_node_rows: "array[int]" = field(default_factory=lambda: array("q"))
    point_node_ids: "array[int]" = field(default_factory=lambda: array("q"))
    point_lons_and_lats: "array[float]" = field(default_factory=lambda: array("d"))
    way_tag_sets: InternTable[TagSet] = field(default_factory=lambda: InternTable(()))
    node_tag_sets: InternTable[TagSet] = field(default_factory=lambda: InternTable(()))
    texts: InternTable[str] = field(default_factory=lambda: InternTable(""))
    relations: list[RestrictionRelation] = field(default_factory=list)
    unparsed_relation_tags: Counter[str] = field(default_factory=Counter)

    @property
    def ways(self) -> Records:
        return np.frombuffer(self.way_rows, WAY)

    @property
    def tagged_nodes(self) -> Records:
        return np.frombuffer(self.tagged_node_rows, TAGGED_NODE)


def read_roads(osm_path: Path) -> OsmRoads:
    """Read a file that is sorted, has positive ids and holds every node of every way."""
    roads = OsmRoads()
    wkb_factory = osmium.geom.WKBFactory()
    processor = (
        osmium.FileProcessor(osm_path)
        .with_locations("sparse_file_array")
        .with_filter(osmium.filter.EmptyTagFilter())
        .with_filter(osmium.filter.KeyFilter("highway").enable_for(osmium.osm.WAY))
    )
    for entity in processor:
        if isinstance(entity, Node):
            add_node(roads, entity)
        elif isinstance(entity, Way):
            add_way(roads, entity, wkb_factory)
        elif isinstance(entity, Relation):
            add_relation(roads, entity)
    return roads


def select_rule_tags(tags: Tags) -> TagSet:
    return tuple(tag for tag in tags.items() if tag[0].partition(":")[0] in RULE_KEY_PREFIXES)


def add_node(roads: OsmRoads, node: Node) -> None:
    if tag_set := select_rule_tags(dict(node.tags)):
        roads.tagged_node_rows.extend((node.id, roads.node_tag_sets.intern(tag_set)))


def add_way(roads: OsmRoads, way: Way, wkb_factory: osmium.geom.WKBFactory) -> None:
    tags = dict(way.tags)
    if get_road_class(tags) is None:
        return
    node_ids = [node.ref for node in way.nodes]
    if len(set(node_ids)) < 2:
        return
    # The factory copies all coordinates in one call, which is far faster than a loop over nodes.
    wkb = wkb_factory.create_linestring(way, osmium.geom.use_nodes.ALL)
    roads.point_lons_and_lats.frombytes(bytes.fromhex(wkb[WKB_HEADER_HEX_LENGTH:]))
    roads.point_node_ids.extend(node_ids)

    texts = [get_road_name(tags), get_road_number(tags)]
    texts += [get_signpost(tags, direction) for direction in Direction]
    tag_set = roads.way_tag_sets.intern(select_rule_tags(tags))
    roads.way_rows.extend((way.id, len(node_ids), tag_set, *map(roads.texts.intern, texts)))


def add_relation(roads: OsmRoads, relation: Relation) -> None:
    def list_member_ids(role: str, member_type: str) -> list[int]:
        return [m.ref for m in relation.members if (m.role, m.type) == (role, member_type)]

    tags = dict(relation.tags)
    if rules := list(get_turn_rules(tags)):
        roads.unparsed_relation_tags.update(find_unparsed_tags(tags))
        roads.relations.append(
            RestrictionRelation(
                rules,
                from_way_ids=list_member_ids("from", "w"),
                via_node_ids=list_member_ids("via", "n"),
                via_way_ids=list_member_ids("via", "w"),
                to_way_ids=list_member_ids("to", "w"),
            )
        )
