"""The single pass over the OSM file, which collects roads into flat arrays."""

import re
from array import array
from collections import Counter
from dataclasses import dataclass, field
from pathlib import Path
from typing import NamedTuple

import numpy as np

from clearway.graph_build.opl import (
    OsmObject,
    parse_member_ids,
    parse_points,
    parse_tags,
    read_objects,
)
from clearway.graph_build.tables import InternTable
from clearway.road_rules.barriers import is_barrier_line
from clearway.road_rules.passage import RULE_KEY_PREFIXES
from clearway.road_rules.roads import Direction, Tags, get_road_class
from clearway.road_rules.signs import get_road_name, get_road_number, get_signpost
from clearway.road_rules.turn_restrictions import TurnRule, get_turn_rules
from clearway.road_rules.unparsed import find_unparsed_tags
from clearway.routing.graph_format import Records

TagSet = tuple[tuple[str, str], ...]

# Most tagged nodes are addresses and shops, and this rejects them without parsing their tags.
RULE_KEY_PATTERN = re.compile(rf"[T,](?:{'|'.join(RULE_KEY_PREFIXES)})[:=]")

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
        """Sorted by id. Of a node's several rows, one with a barrier comes first."""
        nodes = np.frombuffer(self.tagged_node_rows, TAGGED_NODE)
        has_barrier = np.array(["barrier" in dict(tags) for tags in self.node_tag_sets.values])
        return nodes[np.lexsort((~has_barrier[nodes["tag_set"]], nodes["id"]))]


def read_roads(osm_path: Path) -> OsmRoads:
    """Read a file that is sorted, has positive ids and holds every node of every way."""
    roads = OsmRoads()
    add_by_type = {"n": add_node, "w": add_way, "r": add_relation}
    for osm_object in read_objects(osm_path):
        add_by_type[osm_object.type](roads, osm_object)
    return roads


def select_rule_tags(tags: Tags) -> TagSet:
    return tuple([tag for tag in tags.items() if tag[0].partition(":")[0] in RULE_KEY_PREFIXES])


def add_node(roads: OsmRoads, node: OsmObject) -> None:
    if RULE_KEY_PATTERN.search(node.tags_field):
        tag_set = select_rule_tags(parse_tags(node))
        roads.tagged_node_rows.extend((node.id, roads.node_tag_sets.intern(tag_set)))


def add_way(roads: OsmRoads, way: OsmObject) -> None:
    tags = parse_tags(way)
    if get_road_class(tags) is not None:
        add_road(roads, way, tags)
    elif "barrier" in tags and is_barrier_line(tags):
        # A line blocks the roads that cross it, but not a road that it merely ends on.
        tag_set = roads.node_tag_sets.intern(select_rule_tags(tags))
        node_ids, _ = parse_points(way)
        is_ring = node_ids[0] == node_ids[-1]
        for node_id in node_ids[1:] if is_ring else node_ids[1:-1]:
            roads.tagged_node_rows.extend((node_id, tag_set))


def add_road(roads: OsmRoads, way: OsmObject, tags: Tags) -> None:
    node_ids, lons_and_lats = parse_points(way)
    roads.point_node_ids.extend(node_ids)
    roads.point_lons_and_lats.extend(lons_and_lats)

    texts = [get_road_name(tags), get_road_number(tags), "", ""]
    if any(key.startswith("destination") for key in tags):
        texts[2:] = [get_signpost(tags, direction) for direction in Direction]
    tag_set = roads.way_tag_sets.intern(select_rule_tags(tags))
    roads.way_rows.extend((way.id, len(node_ids), tag_set, *map(roads.texts.intern, texts)))


def add_relation(roads: OsmRoads, relation: OsmObject) -> None:
    tags = parse_tags(relation)
    if rules := list(get_turn_rules(tags)):
        roads.unparsed_relation_tags.update(find_unparsed_tags(tags))
        roads.relations.append(
            RestrictionRelation(
                rules,
                from_way_ids=parse_member_ids(relation, "w", "from"),
                via_node_ids=parse_member_ids(relation, "n", "via"),
                via_way_ids=parse_member_ids(relation, "w", "via"),
                to_way_ids=parse_member_ids(relation, "w", "to"),
            )
        )
