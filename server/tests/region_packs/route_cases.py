"""Route requests with the server's answers, which the phone's router must reproduce."""

from datetime import UTC, datetime, timedelta
from itertools import islice
from random import Random

from benchmarks.routing_trips import generate_trips
from clearway.errors import ClearwayError
from clearway.routing.costs import IMPASSABLE
from clearway.routing.geometry import encode_span_polyline, locate_offset, to_degrees
from clearway.routing.graph import Span
from clearway.routing.projection import list_snaps
from clearway.routing.schemas import RouteRequest
from clearway.routing.service import compare_routes, get_local_departure, plan_both_routes
from clearway.routing.traffic_overrides import TrafficOverride, create_traffic
from clearway.vehicles.schemas import ExemptionKind, VehicleClass
from tests.routing.support import TIME_ZONE

MAX_JITTER_DEG = 0.0006
STREET_RADIUS_DM = 1_000


def create_route_case(graph, body, overrides=()):
    request = RouteRequest.model_validate(body)
    traffic = create_traffic(sorted(overrides))
    try:
        plans = plan_both_routes(graph, traffic, request, get_local_departure(request, TIME_ZONE))
        expected = {
            "edges": [plan.path.spans[:, 0].tolist() for plan in plans],
            "routes": compare_routes(graph, traffic, request, TIME_ZONE),
        }
    except ClearwayError as error:
        expected = {"error": error.code}
    stretches = [describe_override(graph, override) for override in overrides]
    return {"request": request, "stretches": stretches, "expected": expected}


def describe_override(graph, override):
    edge, start_dm, end_dm, delay_ds = override
    return {
        "edgeIndex": edge,
        "startDm": start_dm,
        "endDm": end_dm,
        "delayDs": delay_ds,
        "polyline": encode_span_polyline(graph, Span(edge, start_dm, end_dm)),
    }


def create_random_cases(graph, case_count):
    """In a third of the cases, the route that would be the best has traffic or is blocked."""
    random = Random(1)
    cases = []
    for trip in islice(generate_trips(graph, (0, 20), random), case_count):
        body = create_random_body(graph, trip, random)
        case = create_route_case(graph, body)
        if len(cases) % 3 == 0 and "edges" in case["expected"]:
            case = obstruct_route(graph, body, case["expected"]["edges"][0], random)
        cases.append(case)
    return cases


def create_random_body(graph, trip, random):
    def add_jitter(position):
        return {axis: value + random.uniform(-1, 1) * MAX_JITTER_DEG for axis, value in position}

    nearby_road = random.choice(list(list_snaps(graph, trip.destination, STREET_RADIUS_DM)))
    address = random.choice(
        [
            {},
            {"street": graph.get_text(nearby_road.name)},
            {"entrance": add_jitter(trip.destination)},
        ]
    )
    heading_deg = random.choice([None, random.uniform(0, 360)])
    return {
        "origin": add_jitter(trip.origin) | {"headingDeg": heading_deg},
        "destination": add_jitter(trip.destination) | address,
        "profile": {
            "vehicleClass": random.choice(list(VehicleClass)),
            "widthM": round(random.uniform(1.7, 2.6), 2),
            "heightM": round(random.uniform(1.5, 4), 2),
            "lengthM": round(random.uniform(4, 11), 1),
            "weightT": round(random.uniform(1.5, 20), 1),
            "useExemptions": random.random() < 0.9,
            "exemptionKinds": [kind for kind in ExemptionKind if random.random() < 0.7],
        },
        "patientMode": random.random() < 0.4,
        "avoidTraffic": random.random() < 0.5,
        "departAt": datetime(2027, 1, 1, tzinfo=UTC) + timedelta(minutes=random.randrange(525_600)),
    }


def obstruct_route(graph, body, route_edges, random):
    overrides, blocked_positions = [], []
    # The first and last edges are the hardest cases, so they are picked more often.
    candidates = route_edges + [route_edges[0], route_edges[-1]] * (len(route_edges) // 8)
    for edge in set(random.choices(candidates, k=3)):
        length_dm = graph.arrays.edges["length_dm"].item(edge)
        start_dm, end_dm = sorted(random.sample(range(length_dm + 1), 2))
        if random.random() < 0.3:
            lat, lon = locate_offset(graph.arrays, edge, start_dm)
            blocked_positions.append({"lat": to_degrees(lat), "lon": to_degrees(lon)})
        else:
            delay_ds = random.choice([IMPASSABLE, random.randrange(1, 1200)])
            overrides.append(TrafficOverride(edge, start_dm, end_dm, delay_ds))
    return create_route_case(graph, body | {"blockedPositions": blocked_positions}, overrides)
