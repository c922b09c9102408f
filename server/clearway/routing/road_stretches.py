"""Roads as an administrator selects them: from one junction to the next, with OSM node ids."""

from typing import NamedTuple

from clearway.routing.geometry import to_degrees
from clearway.routing.graph import Graph
from clearway.routing.graph_format import DM_PER_M, EdgeFlag
from clearway.routing.projection import Snap, iterate_snaps, list_snaps
from clearway.schemas import Position


class RoadStretch(NamedTuple):
    """On a one-way road, the nodes are in the direction of travel."""

    road_name: str
    road_number: str
    node_ids: list[int]
    positions: list[Position]


def find_road_stretch(graph: Graph, position: Position) -> RoadStretch:
    """Return the stretch closest to `position`, or raise OutsideCoverageError."""
    return create_stretch(graph, next(iterate_snaps(graph, position, "position")))


def list_road_stretches(graph: Graph, position: Position, radius_m: float) -> list[RoadStretch]:
    """Return the stretches that come within `radius_m` of `position`, closest first."""
    first_points = graph.arrays.edge_details["first_point"]
    snap_by_geometry: dict[int, Snap] = {}
    for snap in list_snaps(graph, position, round(radius_m * DM_PER_M)):
        snap_by_geometry.setdefault(first_points.item(snap.edge), snap)
    return [create_stretch(graph, snap) for snap in snap_by_geometry.values()]


def create_stretch(graph: Graph, snap: Snap) -> RoadStretch:
    detail = graph.arrays.edge_details[snap.edge]
    points = slice(detail["first_point"], detail["first_point"] + detail["point_count"])
    is_reversed = bool(snap.flags & EdgeFlag.REVERSED) != bool(snap.flags & EdgeFlag.NO_ENTRY)
    step = -1 if is_reversed else 1
    return RoadStretch(
        road_name=graph.get_text(snap.name),
        road_number=graph.get_text(snap.number),
        node_ids=graph.arrays.node_ids[points][::step].tolist(),
        positions=[
            Position(lat=to_degrees(lat), lon=to_degrees(lon))
            for lat, lon, _ in graph.arrays.points[points][::step].tolist()
        ],
    )
