"""The router's entry point: a request in, both routes out."""

from datetime import datetime
from zoneinfo import ZoneInfo

from clearway.road_rules.restrictions import Effect
from clearway.routing.costs import Costing
from clearway.routing.description import describe_route
from clearway.routing.errors import NoRouteError
from clearway.routing.exemptions import uses_exemption
from clearway.routing.graph import Graph
from clearway.routing.labels import acquire_workspace
from clearway.routing.paths import SearchContext
from clearway.routing.planner import Plan, plan_route, plan_walk
from clearway.routing.schemas import RouteComparison, RouteRequest
from clearway.routing.traffic_overrides import Traffic, add_blocked_positions
from clearway.routing.vehicle_rules import ALL_EXEMPTIONS, get_allowed_exemptions, get_rule_effects

FORBIDDEN_TO_PUBLIC = Effect.CLOSED.value | ALL_EXEMPTIONS


def compare_routes(
    graph: Graph, traffic: Traffic, request: RouteRequest, time_zone: ZoneInfo
) -> RouteComparison:
    local_time = get_local_departure(request, time_zone)
    exempt_plan, non_exempt_plan = plan_both_routes(graph, traffic, request, local_time)
    exempt = non_exempt = describe_route(graph, request, exempt_plan, local_time)
    if non_exempt_plan is not exempt_plan:
        non_exempt = describe_route(graph, remove_exemptions(request), non_exempt_plan, local_time)
    return RouteComparison(
        exempt=exempt, non_exempt=non_exempt, time_saved_s=non_exempt.duration_s - exempt.duration_s
    )


def remove_exemptions(request: RouteRequest) -> RouteRequest:
    profile = request.profile.model_copy(update={"use_exemptions": False})
    return request.model_copy(update={"profile": profile})


def get_local_departure(request: RouteRequest, time_zone: ZoneInfo) -> datetime:
    if request.depart_at is None:
        return datetime.now(time_zone).replace(microsecond=0)
    if request.depart_at.tzinfo is None:
        return request.depart_at.replace(tzinfo=time_zone)
    return request.depart_at.astimezone(time_zone)


def create_costing(
    graph: Graph, traffic: Traffic, request: RouteRequest, local_time: datetime
) -> Costing:
    overrides = traffic.closures_and_congestion if request.avoid_traffic else traffic.closures
    return Costing(
        rule_effects=get_rule_effects(graph.tables, request.profile, local_time),
        forbidden_effects=FORBIDDEN_TO_PUBLIC & ~get_allowed_exemptions(request.profile),
        overrides=add_blocked_positions(graph, overrides, request.blocked_positions),
        hump_penalty_ds=0,
    )


def plan_both_routes(
    graph: Graph, traffic: Traffic, request: RouteRequest, local_time: datetime
) -> tuple[Plan, Plan]:
    """Return the plans with and without exemptions, which are one object if none helps."""
    costing = create_costing(graph, traffic, request, local_time)
    with acquire_workspace(graph) as workspace:
        context = SearchContext(graph, workspace, costing, traffic.congestion)
        exempt = plan_route(context, request)
        if costing.forbidden_effects == FORBIDDEN_TO_PUBLIC:
            return exempt, exempt
        # In patient mode an unused exemption still matters: it tightens the humpless allowance.
        if not request.patient_mode and not uses_exemption(exempt.path.steps):
            return exempt, exempt
        public_costing = create_costing(graph, traffic, remove_exemptions(request), local_time)
        try:
            non_exempt = plan_route(context._replace(costing=public_costing), request)
        except NoRouteError:
            return exempt, plan_walk(exempt) if uses_exemption(exempt.path.steps) else exempt

    is_better = exempt.duration_s < non_exempt.duration_s or (
        request.patient_mode and exempt.path.hump_count < non_exempt.path.hump_count
    )
    return (exempt if is_better and uses_exemption(exempt.path.steps) else non_exempt), non_exempt
