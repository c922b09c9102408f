"""Bulk access to an OSM file through OPL, osmium's line-per-object text format.

Creating a Python object for every tag and node reference would take over half of the build's time.
Instead osmium filters and writes the objects in C++, and their lines are split here.
"""

import re
from collections.abc import Iterator
from functools import lru_cache
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import NamedTuple

import osmium

from clearway.road_rules.roads import Tags

FORMAT = "opl,add_metadata=false,locations_on_ways=true"
CACHED_TAG_COUNT = 20_000
ESCAPE_PATTERN = re.compile(r"%([0-9a-f]+)%")
POINT_SEPARATORS = str.maketrans("Nnxy,", "     ")


class OsmObject(NamedTuple):
    type: str
    """One of "n", "w" or "r"."""
    id: int
    tags_field: str
    """For example "Thighway=primary,name=High%20%Street"."""
    content: str
    """A way's points, as in "Nn1x-2.5y51.4,n2x-2.6y51.4", or members, as in "Mw1@from,n2@via"."""


def read_objects(osm_path: Path) -> Iterator[OsmObject]:
    """Yield the tagged nodes, highways, barriers and relations of a sorted and complete file."""
    way_filter = osmium.filter.KeyFilter("highway", "barrier")
    way_filter.enable_for(osmium.osm.WAY)
    locations = osmium.NodeLocationsForWays(osmium.index.create_map("sparse_file_array"))
    with TemporaryDirectory() as directory:
        opl_path = Path(directory) / "roads.opl"
        with osmium.SimpleWriter(osmium.io.File(opl_path, FORMAT)) as writer:
            osmium.apply(osm_path, way_filter, locations, osmium.filter.EmptyTagFilter(), writer)
        with opl_path.open(encoding="utf-8", newline="\n") as lines:
            yield from map(parse_line, lines)


def parse_line(line: str) -> OsmObject:
    type_and_id, tags_field, content = line.split(" ", 2)
    return OsmObject(type_and_id[0], int(type_and_id[1:]), tags_field, content)


def parse_tags(osm_object: OsmObject) -> Tags:
    return dict(map(parse_tag, osm_object.tags_field[1:].split(",")))


@lru_cache(CACHED_TAG_COUNT)
def parse_tag(item: str) -> tuple[str, str]:
    key, _, value = item.partition("=")
    return key, ESCAPE_PATTERN.sub(unescape_character, value)


def unescape_character(match: re.Match[str]) -> str:
    return chr(int(match[1], 16))


def parse_points(way: OsmObject) -> tuple[list[int], list[float]]:
    """Return the node ids of `way`, and their longitudes and latitudes in alternation."""
    fields = way.content.translate(POINT_SEPARATORS).split()
    node_ids = list(map(int, fields[::3]))
    del fields[::3]
    return node_ids, list(map(float, fields))


def parse_member_ids(relation: OsmObject, member_type: str, role: str) -> list[int]:
    return list(map(int, re.findall(rf"[M,]{member_type}(-?\d+)@{role}(?=,|$)", relation.content)))
