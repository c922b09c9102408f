"""Driving times to a few destinations, for ranking them."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple

from clearway.routing.errors import NoRouteError, OutsideCoverageError
from clearway.routing.geometry import to_metres
from clearway.routing.graph import Graph
from clearway.routing.schemas import RouteDestination, RouteOrigin, RouteProfile, RouteRequest
from clearway.routing.service import plan_both_routes
from clearway.routing.traffic_overrides import NO_TRAFFIC
from clearway.schemas import Position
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


def compute_driving_times(
    graph: Graph,
    origin: Position,
    destinations: Sequence[Position],
    local_time: datetime,
    profile: VehicleSpecification | None = None,
) -> list[DrivingTime | None]:
    """Return the time to each destination without traffic, or None where there is no route."""

    def compute_driving_time(destination: Position) -> DrivingTime | None:
        request = RouteRequest(
            origin=RouteOrigin.model_validate(origin),
            destination=RouteDestination.model_validate(destination),
            profile=RouteProfile.model_validate(profile or STANDARD_AMBULANCE),
        )
        try:
            plan, _ = plan_both_routes(graph, NO_TRAFFIC, request, local_time)
        except (NoRouteError, OutsideCoverageError):
            return None
        return DrivingTime(plan.duration_s, to_metres(plan.path.distance_dm))

    return [compute_driving_time(destination) for destination in destinations]
