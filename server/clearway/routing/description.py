"""Conversion of a plan to the API's route."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from itertools import groupby
from operator import attrgetter
from uuid import uuid4

from clearway.road_rules.restrictions import Effect
from clearway.routing.exemptions import list_exemptions
from clearway.routing.geometry import encode_polyline, to_metres
from clearway.routing.graph import Graph
from clearway.routing.graph_format import DS_PER_S
from clearway.routing.maneuvers import list_maneuvers
from clearway.routing.planner import Endpoint, Plan
from clearway.routing.schemas import Route, RouteRequest, RouteSegment
from clearway.routing.steps import Step
from clearway.routing.vehicle_rules import get_allowed_exemptions

# A building's centre can be this far from the street that it stands on.
MAX_KERBSIDE_DISTANCE_DM = 400

get_segment_key = attrgetter("name", "number", "speed_limit_kph", "is_tunnel", "is_congested")


def describe_route(graph: Graph, request: RouteRequest, plan: Plan, depart_at: datetime) -> Route:
    path = plan.path
    may_use_bus_lanes = get_allowed_exemptions(request.profile) & Effect.BUS_LANE.value != 0
    return Route(
        id=str(uuid4()),
        origin_lat=request.origin.lat,
        origin_lon=request.origin.lon,
        dest_place_id=request.destination.place_id,
        profile_id=request.profile.id,
        patient_mode=request.patient_mode,
        avoid_traffic=request.avoid_traffic,
        distance_m=to_metres(path.distance_dm),
        duration_s=plan.duration_s,
        eta_at=depart_at.astimezone(UTC) + timedelta(seconds=plan.duration_s),
        polyline=encode_polyline(graph, path.spans),
        maneuvers=list_maneuvers(graph, plan, may_use_bus_lanes),
        exemptions_used=list_exemptions(graph, path.steps),
        segments=list_segments(graph, path.steps),
        hump_count=path.hump_count,
        walk_distance_m=get_walk_distance_m(plan.destination),
        computed_offline=False,
    )


def get_walk_distance_m(destination: Endpoint) -> int:
    distance_dm = destination.snaps[0].distance_dm
    is_reached = destination.shortfall_dm == 0 and distance_dm <= MAX_KERBSIDE_DISTANCE_DM
    return 0 if is_reached else to_metres(distance_dm)


def list_segments(graph: Graph, steps: Sequence[Step]) -> list[RouteSegment]:
    return [
        RouteSegment(
            end_distance_m=to_metres(step.end_distance_dm),
            end_duration_s=step.total_duration_ds / DS_PER_S,
            road_name=graph.get_text(step.name),
            road_number=graph.get_text(step.number),
            speed_limit_kph=step.speed_limit_kph or None,
            is_tunnel=step.is_tunnel,
            is_congested=step.is_congested,
        )
        for _, (*_, step) in groupby(steps, get_segment_key)
    ]
