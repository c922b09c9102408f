"""Repair of the ways that an extract has clipped."""

from itertools import count, groupby
from pathlib import Path

import osmium
from osmium.osm import Relation, Way

FIRST_SPLIT_WAY_ID = 2**37

WayParts = dict[int, list[int]]
"""The node ids of each part of a way, by the part's way id."""


def split_incomplete_ways(sorted_path: Path, output_path: Path) -> None:
    """Split each way at its missing nodes. Joining across the gap would invent a road."""
    parts_by_way_id: dict[int, WayParts] = {}
    with osmium.SimpleWriter(output_path) as writer:
        processor = (
            osmium.FileProcessor(sorted_path, osmium.osm.NODE | osmium.osm.WAY)
            .with_locations()
            .with_filter(osmium.filter.EntityFilter(osmium.osm.WAY))
            .handler_for_filtered(writer)
        )
        split_way_ids = count(FIRST_SPLIT_WAY_ID)
        split_ways = []
        for way in processor:
            assert isinstance(way, Way)
            for index, node_ids in enumerate(list_complete_runs(way)):
                part_id = way.id if index == 0 else next(split_way_ids)
                if len(node_ids) < len(way.nodes):
                    parts_by_way_id.setdefault(way.id, {})[part_id] = node_ids
                part = osmium.osm.mutable.Way(id=part_id, nodes=node_ids, tags=dict(way.tags))
                if index == 0:
                    writer.add_way(part)
                else:
                    split_ways.append(part)
        # These have the highest ids, so writing them last keeps the file sorted.
        for part in split_ways:
            writer.add_way(part)
        for relation in osmium.FileProcessor(sorted_path, osmium.osm.RELATION):
            assert isinstance(relation, Relation)
            writer.add_relation(relation.replace(members=list_members(relation, parts_by_way_id)))


def list_complete_runs(way: Way) -> list[list[int]]:
    """Return the node ids of each run of two or more consecutive nodes that have a location."""
    nodes = [(node.location.valid(), node.ref) for node in way.nodes]
    runs = [
        [node_id for _, node_id in run]
        for is_present, run in groupby(nodes, key=lambda node: node[0])
        if is_present
    ]
    return [run for run in runs if len(run) > 1]


def list_members(
    relation: Relation, parts_by_way_id: dict[int, WayParts]
) -> list[tuple[str, int, str]]:
    """Return the members of `relation`, with a split way replaced by its part at the via node."""
    members = [(member.type, member.ref, member.role) for member in relation.members]
    via_node_ids = {
        ref for member_type, ref, role in members if (member_type, role) == ("n", "via")
    }

    def get_part_id(way_id: int) -> int:
        parts = parts_by_way_id.get(way_id, {})
        return next((part_id for part_id in parts if via_node_ids & set(parts[part_id])), way_id)

    return [
        (member_type, get_part_id(ref) if member_type == "w" else ref, role)
        for member_type, ref, role in members
    ]
