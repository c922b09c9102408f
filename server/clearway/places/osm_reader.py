"""A stream of the searchable features of an OpenStreetMap file."""

from collections.abc import Iterator
from itertools import pairwise
from pathlib import Path

import osmium
from osmium.filter import KeyFilter
from osmium.geom import WKBFactory
from osmium.osm import Area, Node, Relation, Way
from shapely import LineString

from clearway.map_import.osm_tags import read_tags
from clearway.places.features import (
    Feature,
    Tags,
    create_entrance,
    create_house,
    create_junction,
    is_street,
    list_place_features,
    list_road_numbers,
    list_street_features,
)
from clearway.places.house_numbers import list_interpolated_numbers

# A feature and its geometry as hexadecimal WKB.
LocatedFeature = tuple[Feature, str]

PLACE_KEYS = ("name", "addr:housenumber", "addr:housename", "addr:unit", "addr:postcode")
OTHER_KEYS = ("ref", "entrance", "emergency", "addr:interpolation")
INHERITED_KEYS = ("addr:street", "addr:place", "addr:suburb", "addr:city")


def is_interpolation_line(tags: Tags) -> bool:
    """On an object with its own house number, the tag only qualifies that number's range."""
    return "addr:interpolation" in tags and "addr:housenumber" not in tags


class FeatureReader:
    """Reads a file whose nodes precede its ways."""

    def __init__(self, osm_path: Path) -> None:
        self.osm_path = osm_path
        self.wkb_factory = WKBFactory()
        self.junction_tags: dict[int, Tags] = {}
        self.interpolation_tags: dict[int, Tags] = {}
        self.associated_streets: dict[tuple[str, int], str] = {}

    def read_features(self) -> Iterator[LocatedFeature]:
        self.read_references()
        processor = (
            osmium.FileProcessor(self.osm_path)
            .with_areas(KeyFilter(*PLACE_KEYS))
            .with_filter(KeyFilter(*PLACE_KEYS, *OTHER_KEYS))
        )
        for osm_object in processor:
            if isinstance(osm_object, Node):
                yield from self.read_node(osm_object)
            elif isinstance(osm_object, Way):
                yield from self.read_way(osm_object)
            elif isinstance(osm_object, Area) and not osm_object.from_way():
                yield from self.read_multipolygon(osm_object)

    def read_references(self) -> None:
        """Note the objects that interpolation lines and associatedStreet relations refer to."""
        processor = osmium.FileProcessor(self.osm_path, osmium.osm.WAY | osmium.osm.RELATION)
        for parent in processor.with_filter(KeyFilter("addr:interpolation", "type")):
            if isinstance(parent, Way) and is_interpolation_line(read_tags(parent.tags)):
                self.interpolation_tags.update((node.ref, {}) for node in parent.nodes)
            elif isinstance(parent, Relation) and parent.tags.get("type") == "associatedStreet":
                for member in parent.members:
                    if member.role == "house" and "name" in parent.tags:
                        self.associated_streets[member.type, member.ref] = parent.tags["name"]

    def read_place_tags(self, osm_object: Node | Way) -> Tags:
        tags = read_tags(osm_object.tags)
        if street := self.associated_streets.get((osm_object.type_str(), osm_object.id)):
            tags.setdefault("addr:street", street)
        return tags

    def read_node(self, node: Node) -> Iterator[LocatedFeature]:
        tags = self.read_place_tags(node)
        if node.id in self.interpolation_tags:
            self.interpolation_tags[node.id] = tags
        if tags.get("highway") == "motorway_junction" and (tags.get("ref") or tags.get("name")):
            self.junction_tags[node.id] = tags
            return
        geometry = self.wkb_factory.create_point(node)
        if entrance := create_entrance(tags):
            yield entrance, geometry
        for feature in list_place_features(tags):
            yield feature, geometry

    def read_way(self, way: Way) -> Iterator[LocatedFeature]:
        try:
            geometry = self.wkb_factory.create_linestring(way)
        except (RuntimeError, osmium.InvalidLocationError):
            # The way has fewer than two distinct positions.
            return
        tags = self.read_place_tags(way)
        if is_interpolation_line(tags):
            yield from self.interpolate_houses(way, tags)
        elif is_street(tags):
            yield from ((feature, geometry) for feature in list_street_features(tags))
            yield from self.read_junctions(way, tags)
        else:
            yield from ((feature, geometry) for feature in list_place_features(tags))

    def read_multipolygon(self, area: Area) -> Iterator[LocatedFeature]:
        outer_ring_count, _ = area.num_rings()
        if outer_ring_count > 0:
            for feature in list_place_features(read_tags(area.tags)):
                yield feature, self.wkb_factory.create_multipolygon(area)

    def read_junctions(self, way: Way, tags: Tags) -> Iterator[LocatedFeature]:
        # A slip road can carry the number of the road that it leads to.
        if tags["highway"].endswith("_link"):
            return
        for road_number in list_road_numbers(tags):
            for node in way.nodes:
                if junction_tags := self.junction_tags.get(node.ref):
                    geometry = self.wkb_factory.create_point(node.location)
                    yield create_junction(junction_tags, road_number), geometry

    def interpolate_houses(self, way: Way, tags: Tags) -> Iterator[LocatedFeature]:
        """Yield evenly spaced houses between each two numbered nodes of `way`."""
        coordinates = [(node.lon, node.lat) for node in way.nodes]
        numbered_nodes = [
            (index, self.interpolation_tags[node.ref])
            for index, node in enumerate(way.nodes)
            if "addr:housenumber" in self.interpolation_tags[node.ref]
        ]
        for (start_index, start), (end_index, end) in pairwise(numbered_nodes):
            line = LineString(coordinates[start_index : end_index + 1])
            shared_tags = {
                key: value for key, value in {**end, **start}.items() if key in INHERITED_KEYS
            }
            shared_tags |= {**dict(start.items() & end.items()), **tags}
            numbers = list_interpolated_numbers(
                start["addr:housenumber"], end["addr:housenumber"], tags["addr:interpolation"]
            )
            for index, number in enumerate(numbers, start=1):
                point = line.interpolate(index / (len(numbers) + 1), normalized=True)
                yield create_house({**shared_tags, "addr:housenumber": number}), point.wkb_hex
