"""The ranking of the roads on which a route could start or end.

A snap's score is its distance plus a penalty, so a penalty of 40 m means that a road is chosen only
if it is that much closer than one without.
"""

import heapq
import math
import re
from collections.abc import Callable, Iterator
from functools import partial
from itertools import takewhile, tee

from clearway.road_rules.roads import RoadClass
from clearway.routing.graph import Graph
from clearway.routing.graph_format import EdgeFlag, Records
from clearway.routing.projection import (
    SAME_POINT_TOLERANCE_DM,
    UNIT_VECTOR_LENGTH,
    Snap,
    is_same_point,
    iterate_snaps,
)
from clearway.routing.schemas import RouteDestination, RouteOrigin
from clearway.routing.traffic_overrides import add_closure_snaps

CARRIAGEWAY_HALF_WIDTH_DM = 80
MAX_HARD_SHOULDER_DISTANCE_DM = 150
ALLEY_HALF_WIDTH_DM = 30
MAX_OWN_STREET_DISTANCE_DM = 1500

NO_FRONTAGE_PENALTY_DM = 2000
DETACHED_PENALTY_DM = 500
ALLEY_PENALTY_DM = 250
OTHER_STREET_PENALTY_DM = 1500
DRIVE_PENALTY_DM = 400
OPPOSITE_HEADING_PENALTY_DM = 400

GetPenalty = Callable[[Snap], int]


def rank_origins(graph: Graph, origin: RouteOrigin) -> Iterator[list[Snap]]:
    """Yield the points where the vehicle may be, best first, each as the snaps that share it."""
    snaps = (
        snap
        for snap in iterate_snaps(graph, origin, "origin")
        if not snap.flags & EdgeFlag.DUPLICATE
    )
    if origin.heading_deg is None:
        return rank_points(
            snaps, lambda snap: get_road_penalty_dm(snap, MAX_HARD_SHOULDER_DISTANCE_DM)
        )

    # Whole degrees and a rounded vector hide the differences between two libraries' sines.
    radians = math.radians(math.floor(origin.heading_deg + 0.5))
    east = math.floor(math.sin(radians) * UNIT_VECTOR_LENGTH + 0.5)
    north = math.floor(math.cos(radians) * UNIT_VECTOR_LENGTH + 0.5)
    return rank_points(snaps, lambda snap: get_heading_penalty_dm(snap, east, north))


def rank_destinations(
    graph: Graph, destination: RouteDestination, overrides: Records
) -> Iterator[list[Snap]]:
    """Yield the points where the vehicle may stop, best first, each as the snaps that share it."""
    snaps = iterate_snaps(graph, destination.entrance or destination, "destination")
    if len(overrides):
        snaps = add_closure_snaps(graph, snaps, overrides)
    street_key = "" if destination.entrance else normalise_street(destination.street or "")
    is_address = bool(destination.street or destination.entrance)
    motorway_radius_dm = 0 if is_address else CARRIAGEWAY_HALF_WIDTH_DM

    def is_own_street(snap: Snap) -> bool:
        texts = (snap.name, snap.number)
        return any(normalise_street(graph.get_text(text)) == street_key for text in texts if text)

    def get_address_penalty_dm(street_distance_dm: int, snap: Snap) -> int:
        if is_own_street(snap):
            return NO_FRONTAGE_PENALTY_DM if snap.flags & EdgeFlag.TUNNEL else 0
        may_be_own_drive = is_drive(snap) and snap.distance_dm < street_distance_dm
        penalty_dm = DRIVE_PENALTY_DM if may_be_own_drive else OTHER_STREET_PENALTY_DM
        return penalty_dm + get_road_penalty_dm(snap, motorway_radius_dm)

    if street_key:
        snaps, preview = tee(snaps)
        nearby = takewhile(lambda snap: snap.distance_dm <= MAX_OWN_STREET_DISTANCE_DM, preview)
        if street := next(filter(is_own_street, nearby), None):
            return rank_points(snaps, partial(get_address_penalty_dm, street.distance_dm))
    return rank_points(snaps, lambda snap: get_road_penalty_dm(snap, motorway_radius_dm))


def normalise_street(name: str) -> str:
    """Return a key that is equal for "St. Paul's Road" and "Saint Pauls Road"."""
    return re.sub(r"[^a-z0-9]", "", name.lower().replace("saint ", "st"))


def is_drive(snap: Snap) -> bool:
    is_minor = snap.road_class <= RoadClass.SERVICE
    return is_minor and snap.name == 0 and not snap.flags & EdgeFlag.ALLEY


def get_road_penalty_dm(snap: Snap, motorway_radius_dm: int) -> int:
    """Penalise roads that buildings do not face, but no motorway within `motorway_radius_dm`."""
    if snap.flags & EdgeFlag.TUNNEL:
        return NO_FRONTAGE_PENALTY_DM
    if snap.road_class == RoadClass.MOTORWAY:
        return 0 if snap.distance_dm < motorway_radius_dm else NO_FRONTAGE_PENALTY_DM
    if snap.flags & EdgeFlag.DETACHED:
        return DETACHED_PENALTY_DM
    if snap.flags & EdgeFlag.ALLEY and snap.distance_dm > ALLEY_HALF_WIDTH_DM:
        return ALLEY_PENALTY_DM
    return 0


def get_heading_penalty_dm(snap: Snap, heading_east: int, heading_north: int) -> int:
    max_alignment = UNIT_VECTOR_LENGTH * UNIT_VECTOR_LENGTH
    alignment = snap.direction_east * heading_east + snap.direction_north * heading_north
    misalignment = max(max_alignment - alignment, 0)
    penalty_dm = OPPOSITE_HEADING_PENALTY_DM * misalignment // (2 * max_alignment)
    return penalty_dm + (DETACHED_PENALTY_DM if snap.flags & EdgeFlag.DETACHED else 0)


def sort_by_score(snaps: Iterator[Snap], get_penalty_dm: GetPenalty) -> Iterator[tuple[int, Snap]]:
    """Sort lazily. `snaps` ascend by distance, so no later one scores below its own distance."""
    pending: list[tuple[int, Snap]] = []
    for snap in snaps:
        while pending and pending[0][0] < snap.distance_dm:
            yield heapq.heappop(pending)
        heapq.heappush(pending, (snap.distance_dm + get_penalty_dm(snap), snap))
    yield from sorted(pending)


def rank_points(snaps: Iterator[Snap], get_penalty_dm: GetPenalty) -> Iterator[list[Snap]]:
    """Group equally good snaps at one point: both directions of a road, or a junction's arms."""
    group: list[Snap] = []
    group_score = 0
    for score, snap in sort_by_score(snaps, get_penalty_dm):
        is_tied = score - group_score <= SAME_POINT_TOLERANCE_DM
        if group and is_tied and is_same_point(group[0], snap):
            group.append(snap)
            continue
        if group:
            yield group
        group, group_score = [snap], score
    yield group
