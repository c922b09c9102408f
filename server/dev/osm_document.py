"""A builder of OpenStreetMap XML from positions in metres, for the sample town and for tests."""

import math
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path
from xml.etree.ElementTree import Element, ElementTree, SubElement

from clearway.road_rules.roads import Tags
from clearway.schemas import Position

METRES_PER_DEGREE = 111_195.0
COORDINATE_DECIMALS = 7

Offset = tuple[float, float]
"""Metres east and north of an origin."""

DEFAULT_ORIGIN = Position(lat=51.520847, lon=-0.195521)


def get_position(offset: Offset, origin: Position = DEFAULT_ORIGIN) -> Position:
    east_m, north_m = offset
    metres_per_lon_degree = METRES_PER_DEGREE * math.cos(math.radians(origin.lat))
    return Position(
        lat=round(origin.lat + north_m / METRES_PER_DEGREE, COORDINATE_DECIMALS),
        lon=round(origin.lon + east_m / metres_per_lon_degree, COORDINATE_DECIMALS),
    )


@dataclass(frozen=True)
class OsmReference:
    type: str
    id: int


class OsmDocument:
    def __init__(self, origin: Position = DEFAULT_ORIGIN) -> None:
        self._origin = origin
        self._elements: dict[str, list[Element]] = {"node": [], "way": [], "relation": []}

    def add_node(self, offset: Offset, tags: Tags | None = None) -> OsmReference:
        position = get_position(offset, self._origin)
        return self._add(Element("node", lat=str(position.lat), lon=f"{position.lon:.7f}"), tags)

    def add_way(self, nodes: Iterable[OsmReference], tags: Tags) -> OsmReference:
        way = Element("way")
        for node in nodes:
            SubElement(way, "nd", ref=str(node.id))
        return self._add(way, tags)

    def add_area(self, corners: Iterable[Offset], tags: Tags) -> OsmReference:
        nodes = [self.add_node(corner) for corner in corners]
        return self.add_way([*nodes, nodes[0]], tags)

    def add_relation(self, members: Iterable[tuple[str, OsmReference]], tags: Tags) -> OsmReference:
        """Add a relation of `members`, each a role and a reference."""
        relation = Element("relation")
        for role, member in members:
            SubElement(relation, "member", type=member.type, ref=str(member.id), role=role)
        return self._add(relation, tags)

    def write(self, path: Path) -> Path:
        root = Element("osm", version="0.6")
        for elements in self._elements.values():
            root.extend(elements)
        ElementTree(root).write(path, encoding="utf-8", xml_declaration=True)
        return path

    def _add(self, element: Element, tags: Tags | None) -> OsmReference:
        siblings = self._elements[element.tag]
        siblings.append(element)
        element.set("id", str(len(siblings)))
        for key, value in (tags or {}).items():
            SubElement(element, "tag", k=key, v=value)
        return OsmReference(element.tag, len(siblings))
