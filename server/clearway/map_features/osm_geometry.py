"""Conversion of OpenStreetMap objects to hexadecimal WKB. A degenerate shape gives None."""

import osmium
from osmium.osm import Area, Node, Way

from clearway.road_rules.one_way import get_one_way_value, permits_direction
from clearway.road_rules.roads import Direction, Tags

WKB_FACTORY = osmium.geom.WKBFactory()
OSMIUM_DIRECTIONS = {
    Direction.FORWARD: osmium.geom.FORWARD,
    Direction.BACKWARD: osmium.geom.BACKWARD,
}


def get_travel_direction(tags: Tags) -> Direction:
    """Return the direction of a one-way road, and FORWARD for any other way."""
    one_way_value = get_one_way_value(tags)
    permitted = (item for item in Direction if permits_direction(one_way_value, item))
    return next(permitted, Direction.FORWARD)


def encode_node(node: Node) -> str:
    return WKB_FACTORY.create_point(node.location)


def encode_way(way: Way, direction: Direction) -> str | None:
    try:
        return WKB_FACTORY.create_linestring(way, direction=OSMIUM_DIRECTIONS[direction])
    except RuntimeError:
        return None


def encode_area(area: Area) -> str | None:
    try:
        return WKB_FACTORY.create_multipolygon(area)
    except RuntimeError:
        return None
