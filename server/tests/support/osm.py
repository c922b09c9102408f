"""Small OpenStreetMap files for tests.

osm_map = OsmMap({"a": (0, 0), "b": (100, 0), "c": (100, 100, {"barrier": "bollard"})})
osm_map.add_way("a b", {"highway": "residential", "name": "Front Street"})
osm_map.add_way("b c", {"highway": "residential"})
osm_map.add_relation(
    [("from", "a b"), ("via", "b"), ("to", "b c")],
    {"type": "restriction", "restriction": "no_left_turn"},
)
map_version = import_osm(osm_map)
"""

import pytest

from clearway.map_import.service import import_map
from dev.osm_document import DEFAULT_ORIGIN, OsmDocument, get_position


class OsmMap:
    """Named nodes, in metres east and north of `origin`, and the ways and relations over them.

    A way is named by its space-separated node names. An unknown name raises KeyError.
    """

    def __init__(self, nodes=None, origin=DEFAULT_ORIGIN):
        self._origin = origin
        self._document = OsmDocument(origin)
        self._references = {}
        self._offsets = {}
        for name, (east_m, north_m, *tags) in (nodes or {}).items():
            self.add_node(name, (east_m, north_m), *tags)

    def add_node(self, name, offset, tags=None):
        self._register(name, self._document.add_node(offset, tags))
        self._offsets[name] = offset

    def add_way(self, node_names, tags):
        nodes = [self._references[name] for name in node_names.split()]
        self._register(node_names, self._document.add_way(nodes, tags))

    def add_square(self, centre, tags, side_m=10):
        """Add a closed way, such as a building, around the offset `centre`."""
        signs = [(-1, -1), (1, -1), (1, 1), (-1, 1)]
        corners = [(centre[0] + x * side_m / 2, centre[1] + y * side_m / 2) for x, y in signs]
        self._document.add_area(corners, tags)

    def add_relation(self, members, tags):
        """Add a relation of `members`, each a role and the name of a node or way."""
        references = [(role, self._references[name]) for role, name in members]
        self._document.add_relation(references, tags)

    def get_id(self, name):
        return self._references[name].id

    def get_position(self, location):
        """Return `{"lat", "lon"}` of a node name or an offset."""
        offset = self._offsets[location] if isinstance(location, str) else location
        return get_position(offset, self._origin).model_dump()

    def write(self, path):
        return self._document.write(path)

    def _register(self, name, reference):
        if name in self._references:
            raise ValueError(f"Duplicate name {name!r}")
        self._references[name] = reference


def create_street_map(name="Front Street"):
    """Return the smallest importable map: one street from node a (0, 0) to node b (200, 0)."""
    osm_map = OsmMap({"a": (0, 0), "b": (200, 0)})
    osm_map.add_way("a b", {"highway": "residential", "name": name})
    return osm_map


@pytest.fixture
def import_osm(settings, tmp_path):
    """A function that runs the real import on an OsmMap and returns the active MapVersion."""

    def import_osm_map(osm_map):
        return import_map(settings, osm_map.write(tmp_path / "map.osm")).map_version

    return import_osm_map
