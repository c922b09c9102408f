"""Planning of one route: where it starts, where it ends, and which way it goes."""

from collections.abc import Iterator
from itertools import chain
from typing import NamedTuple

import numpy as np

from clearway.road_rules.restrictions import Effect
from clearway.routing.errors import NoRouteError
from clearway.routing.graph import Span
from clearway.routing.graph_format import DS_PER_S, EdgeFlag
from clearway.routing.paths import Path, PathSearch, SearchContext, Start
from clearway.routing.projection import Snap
from clearway.routing.schemas import RouteRequest
from clearway.routing.snapping import rank_destinations, rank_origins
from clearway.routing.traffic_overrides import NO_OVERRIDES

HUMP_PENALTY_DS = 250
HUMPLESS_ALLOWANCE_PERCENT = 20
WALKING_SPEED_DM_PER_S = 14
MAX_POSITION_ERROR_DM = 400

U_TURN_LEAD_DM = 300
SHORT_LEAD_PENALTY_DS_PER_DM = 1
NARROW_U_TURN_PENALTY_DS = 3000


class Endpoint(NamedTuple):
    snaps: list[Snap]
    """Those at one point whose edges admit the vehicle."""
    shortfall_dm: int
    """How much further from the requested position the point is than the best one."""


class Plan(NamedTuple):
    path: Path
    origin: Endpoint
    destination: Endpoint

    @property
    def duration_s(self) -> int:
        """A shortfall counts at walking pace, or a route that stops short would look faster."""
        shortfall_dm = self.origin.shortfall_dm + self.destination.shortfall_dm
        duration_ds = self.path.duration_ds + shortfall_dm * DS_PER_S // WALKING_SPEED_DM_PER_S
        return (duration_ds + DS_PER_S // 2) // DS_PER_S


def plan_route(context: SearchContext, request: RouteRequest) -> Plan:
    """Return the route to the best-ranked point near the destination that the vehicle can reach."""
    origin = select_origin(context, request)
    starts = list_starts(context, origin, request)
    start_edges = [start.span.edge for start in starts]
    cut_off_edges: set[int] = set()
    is_reachable = None

    destinations = rank_destinations(context.graph, request.destination, context.costing.overrides)
    for destination in select_usable_points(context, destinations):
        ends = [
            Span(snap.edge, 0, snap.offset_dm)
            for snap in destination.snaps
            if snap.edge not in cut_off_edges and (is_reachable is None or is_reachable[snap.edge])
        ]
        if not ends:
            continue
        search = PathSearch(context, starts, ends)
        if path := search.find_path():
            path = avoid_humps(search, path) if request.patient_mode else path
            return Plan(path, origin, destination)
        if not search.approach.is_open:
            cut_off_edges.update(search.approach.edges.tolist())
            cut_off_edges.difference_update(start_edges)
        elif is_reachable is None:
            # That search flooded the graph. One more traversal prevents any further such search.
            is_reachable = np.zeros(len(context.graph.arrays.edges), np.bool_)
            is_reachable[search.list_reachable_edges()] = is_reachable[start_edges] = True
    raise NoRouteError("No road near destination can be reached from origin with this profile")


def plan_walk(plan: Plan) -> Plan:
    """Return a plan that leaves the vehicle at the start of `plan`, and covers it all on foot."""
    edge, start_dm, _ = plan.path.spans[0].tolist()
    empty_step = plan.path.steps[0]._replace(
        edge_effects=0, end_distance_dm=0, total_duration_ds=0, total_hump_count=0
    )
    path = Path(0, np.array([Span(edge, start_dm, start_dm)]), [empty_step])
    walk_dm = plan.path.distance_dm + plan.destination.shortfall_dm
    snaps = [snap._replace(distance_dm=walk_dm) for snap in plan.origin.snaps]
    return Plan(path, plan.origin, Endpoint(snaps, walk_dm))


def avoid_humps(search: PathSearch, fastest: Path) -> Path:
    if fastest.hump_count == 0:
        return fastest
    max_cost = fastest.cost + fastest.duration_ds * HUMPLESS_ALLOWANCE_PERCENT // 100
    humpless = search.with_hump_penalty(max_cost + 1).find_path(max_cost)
    return humpless or search.with_hump_penalty(HUMP_PENALTY_DS).find_path() or fastest


def admits_vehicle(context: SearchContext, rule: int) -> bool:
    return not context.costing.rule_effects.item(rule) & context.costing.forbidden_effects


def select_usable_points(
    context: SearchContext, ranked_points: Iterator[list[Snap]]
) -> Iterator[Endpoint]:
    best_point = next(ranked_points)
    for point in chain([best_point], ranked_points):
        if snaps := [snap for snap in point if admits_vehicle(context, snap.rule)]:
            yield Endpoint(snaps, max(point[0].distance_dm - best_point[0].distance_dm, 0))


def select_origin(context: SearchContext, request: RouteRequest) -> Endpoint:
    origins = select_usable_points(context, rank_origins(context.graph, request.origin))
    origin = next(origins, None)
    if origin is None:
        raise NoRouteError("No road near origin admits this profile")
    enclosure = find_enclosure(context, origin, request)
    if not enclosure:
        return origin
    destination_snaps = next(rank_destinations(context.graph, request.destination, NO_OVERRIDES))
    if not any(snap.edge in enclosure for snap in destination_snaps):
        # The vehicle got in, so the crew knows a way out that the map does not, such as a key.
        for point in origins:
            if point.snaps[0].edge not in enclosure and not find_enclosure(context, point, request):
                return point
    if origin.shortfall_dm > MAX_POSITION_ERROR_DM and is_on_closed_road(context, request):
        raise NoRouteError("origin is on a road that does not admit this profile")
    return origin


def is_on_closed_road(context: SearchContext, request: RouteRequest) -> bool:
    snaps = next(rank_origins(context.graph, request.origin))
    return all(context.costing.rule_effects.item(snap.rule) & Effect.CLOSED for snap in snaps)


def find_enclosure(context: SearchContext, origin: Endpoint, request: RouteRequest) -> set[int]:
    """Return the edges that `origin` leads to, closures aside, or none if it joins the network."""
    if any(snap.flags & EdgeFlag.MAIN_NETWORK for snap in origin.snaps):
        return set()
    open_context = context._replace(costing=context.costing._replace(overrides=NO_OVERRIDES))
    search = PathSearch(open_context, list_starts(context, origin, request), [])
    edges = search.list_reachable_edges(EdgeFlag.MAIN_NETWORK.value).tolist()
    joins_network = context.graph.arrays.edges["flags"].item(edges[-1]) & EdgeFlag.MAIN_NETWORK
    return set() if joins_network else set(edges)


def list_starts(context: SearchContext, origin: Endpoint, request: RouteRequest) -> list[Start]:
    starts = [Start(Span(snap.edge, snap.offset_dm, snap.length_dm)) for snap in origin.snaps]
    if request.origin.heading_deg is not None:
        starts += [start for snap in origin.snaps for start in list_u_turn_starts(context, snap)]
    return starts


def list_u_turn_starts(context: SearchContext, snap: Snap) -> Iterator[Start]:
    """Yield a turn in the road a little ahead and, in case that is blocked, one on the spot."""
    arrays = context.graph.arrays
    opposite_edge = arrays.edge_details["opposite_edge"].item(snap.edge)
    if opposite_edge < 0 or not admits_vehicle(context, arrays.edges["rule"].item(opposite_edge)):
        return
    narrow_penalty_ds = NARROW_U_TURN_PENALTY_DS if snap.flags & EdgeFlag.NARROW else 0
    for lead_dm in (min(U_TURN_LEAD_DM, (snap.length_dm - snap.offset_dm) // 2), 0):
        turn_offset_dm = snap.offset_dm + lead_dm
        yield Start(
            Span(opposite_edge, snap.length_dm - turn_offset_dm, snap.length_dm),
            lead=Span(snap.edge, snap.offset_dm, turn_offset_dm),
            penalty_ds=(U_TURN_LEAD_DM - lead_dm) * SHORT_LEAD_PENALTY_DS_PER_DM
            + narrow_penalty_ds,
        )
