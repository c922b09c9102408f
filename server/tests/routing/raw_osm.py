"""An audit of routes against OSM data, which shares no code with the import."""

import math
import re
from collections import defaultdict
from itertools import groupby, pairwise
from typing import NamedTuple

import osmium
import polyline

ROAD_PATTERN = re.compile(
    "(motorway|trunk|primary|secondary|tertiary)(_link)?"
    "|unclassified|residential|living_street|service|road|busway|track|pedestrian"
)
OBSTACLES = {"bollard", "block", "planter", "bus_trap", "sump_buster", "cycle_barrier", "chain"}


class Hop(NamedTuple):
    """Travel between two consecutive nodes of a way."""

    way_id: int
    tags: dict
    is_forward: bool
    start_node_id: int
    start: tuple[int, int]


def get_key(lat, lon):
    return math.floor(lat * 1e6 + 0.5), math.floor(lon * 1e6 + 0.5)


def parse_metres(value):
    if match := re.fullmatch(r"(\d+)'(?:(\d+)\")?", value):
        return int(match[1]) * 0.3048 + int(match[2] or 0) * 0.0254
    return float(value) if re.fullmatch(r"[\d.]+", value) else math.inf


class RawOsm:
    def __init__(self, path):
        self.hops = {}
        self.node_tags = defaultdict(dict)
        self.restrictions_by_from_way = defaultdict(list)
        keys = osmium.filter.KeyFilter("highway", "barrier", "restriction", "maxheight", "maxwidth")
        for entity in osmium.FileProcessor(path).with_locations().with_filter(keys):
            tags = dict(entity.tags)
            if entity.is_node():
                self.node_tags[entity.id] = tags
            elif entity.is_way():
                self.add_way(entity, tags)
            elif "restriction" in tags:
                self.add_restriction(entity, tags)

    def add_way(self, way, tags):
        if ROAD_PATTERN.fullmatch(tags.get("highway", "")) and tags.get("area") != "yes":
            nodes = [(node.ref, get_key(node.lat, node.lon)) for node in way.nodes]
            for (first_id, first), (second_id, second) in pairwise(nodes):
                self.hops[first, second] = Hop(way.id, tags, True, first_id, first)
                self.hops[second, first] = Hop(way.id, tags, False, second_id, second)

    def add_restriction(self, relation, tags):
        members = defaultdict(list)
        for member in relation.members:
            members[member.role, member.type].append(member.ref)
        if "emergency" not in tags.get("except", "") and "hour_on" not in tags:
            for way_id in members["from", "w"]:
                self.restrictions_by_from_way[way_id].append((tags["restriction"], members))

    def list_hops(self, route):
        """Raise KeyError if the route leaves the roads. Its first and last pieces are partial."""
        points = [get_key(*point) for point in polyline.decode(route.polyline, 6)]
        return [self.hops[pair] for pair in pairwise(points[1:-1])]

    def list_obstacles(self, route):
        node_tags = [self.node_tags[hop.start_node_id] for hop in self.list_hops(route)]
        return [
            tags
            for tags in node_tags
            if tags.get("locked") == "yes"
            or (tags.get("barrier") in OBSTACLES and "emergency" not in tags)
        ]

    def get_lowest_limit_m(self, route, key):
        hops = self.list_hops(route)
        all_tags = [tags for hop in hops for tags in (hop.tags, self.node_tags[hop.start_node_id])]
        return min((parse_metres(tags.get(key, "")) for tags in all_tags), default=math.inf)

    def count_wrong_way_runs(self, route):
        def is_wrong_way(hop):
            is_implied = (
                hop.tags.get("junction") == "roundabout" or hop.tags["highway"] == "motorway"
            )
            one_way = hop.tags.get("oneway", "yes" if is_implied else "no")
            return one_way == ("-1" if hop.is_forward else "yes")

        return sum(is_wrong for is_wrong, _ in groupby(self.list_hops(route), is_wrong_way))

    def list_banned_turns(self, route):
        """Return the position at which each banned turn is completed."""
        entries = [next(hops) for _, hops in groupby(self.list_hops(route), lambda hop: hop.way_id)]
        positions = []
        for index, entry in enumerate(entries):
            for value, members in self.restrictions_by_from_way[entry.way_id]:
                via_way_ids = members["via", "w"]
                onward = entries[index + 1 : index + len(via_way_ids) + 2]
                if not onward or {hop.way_id for hop in onward[:-1]} != set(via_way_ids):
                    continue
                is_at_via = via_way_ids or onward[-1].start_node_id in members["via", "n"]
                if is_at_via and (onward[-1].way_id in members["to", "w"]) == value.startswith(
                    "no_"
                ):
                    positions.append(onward[-1].start)
        return positions
