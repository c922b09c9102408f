"""Routing on a small map, with no database."""

from zoneinfo import ZoneInfo

from clearway.graph_build.builder import build_graph
from clearway.routing.graph import load_graph
from clearway.routing.schemas import RouteRequest
from clearway.routing.service import compare_routes
from clearway.routing.traffic_overrides import NO_TRAFFIC
from tests.support.osm import OsmMap

TIME_ZONE = ZoneInfo("Europe/London")
STREET = {"highway": "residential"}
AMBULANCE = {
    "vehicleClass": "ambulance",
    "widthM": 2.4,
    "heightM": 2.8,
    "lengthM": 6.9,
    "weightT": 5,
    "useExemptions": True,
    "exemptionKinds": [],
}


def create_request_body(origin, destination, profile=None, **options):
    profile = AMBULANCE | (profile or {})
    return {"origin": origin, "destination": destination, "profile": profile, **options}


def create_trip_body(osm_map, origin, destination, profile=None, **options):
    """`origin` and `destination` are node names or offsets of `osm_map`."""
    positions = map(osm_map.get_position, (origin, destination))
    return create_request_body(*positions, profile, **options)


def build_map_graph(osm_map, directory):
    build_graph(osm_map.write(directory / "map.osm"), directory)
    return load_graph(directory)


def compute_routes(graph, body, traffic=NO_TRAFFIC):
    return compare_routes(graph, traffic, RouteRequest.model_validate(body), TIME_ZONE)


def create_block_map(direct_tags=None):
    """Return roads from s to t: 400 m by Direct Road (a, m, b), and 600 m by Long Road."""
    row = {"s": (0, 0), "a": (0, 100), "m": (0, 200), "b": (0, 300), "t": (0, 400)}
    osm_map = OsmMap(row | {"c": (100, 100), "d": (100, 300)})
    osm_map.add_way("s a", STREET)
    osm_map.add_way("a m b", STREET | {"name": "Direct Road"} | (direct_tags or {}))
    osm_map.add_way("b t", STREET)
    osm_map.add_way("a c d b", STREET | {"name": "Long Road"})
    return osm_map


def list_road_names(route):
    return [segment.road_name for segment in route.segments if segment.road_name]
