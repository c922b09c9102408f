"""The duration and length of a route without its description, for ranking destinations."""

from datetime import datetime
from typing import NamedTuple

from clearway.routing.errors import NoRouteError, OutsideCoverageError
from clearway.routing.geometry import to_metres
from clearway.routing.graph import Graph
from clearway.routing.schemas import RouteRequest
from clearway.routing.service import plan_both_routes
from clearway.routing.traffic_overrides import Traffic
from clearway.vehicles.schemas import VehicleClass, VehicleSpecification

STANDARD_AMBULANCE = VehicleSpecification(
    vehicle_class=VehicleClass.AMBULANCE,
    width_m=2.4,
    height_m=2.8,
    length_m=6.9,
    weight_t=5,
    use_exemptions=False,
    exemption_kinds=[],
)


class DrivingTime(NamedTuple):
    duration_s: int
    distance_m: int


def compute_driving_time(
    graph: Graph, traffic: Traffic, request: RouteRequest, local_time: datetime
) -> DrivingTime | None:
    """Return the time of the best route, or None if there is no route."""
    try:
        plan, _ = plan_both_routes(graph, traffic, request, local_time)
    except (NoRouteError, OutsideCoverageError):
        return None
    return DrivingTime(plan.duration_s, to_metres(plan.path.distance_dm))
