"""The nearest hospitals with an A&E, by the route that Destination Preview would then show."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from clearway.places.nearby import list_emergency_hospitals
from clearway.places.schemas import HospitalResult, NearestHospitalsRequest
from clearway.routing.active_map import load_graph_and_traffic
from clearway.routing.driving_times import STANDARD_AMBULANCE, compute_driving_time
from clearway.routing.schemas import RouteDestination, RouteOrigin, RouteProfile, RouteRequest
from clearway.settings import StorageSettings


def rank_hospitals(
    session: Session,
    settings: StorageSettings,
    organisation_id: UUID | None,
    request: NearestHospitalsRequest,
) -> list[HospitalResult]:
    graph, traffic = load_graph_and_traffic(session, settings, organisation_id)
    local_time = datetime.now(settings.map_time_zone)
    hospitals = []
    for place in list_emergency_hospitals(session, request.origin):
        route_request = RouteRequest(
            origin=RouteOrigin.model_validate(request.origin),
            destination=RouteDestination.model_validate(place),
            profile=RouteProfile.model_validate(request.profile or STANDARD_AMBULANCE),
        )
        if driving_time := compute_driving_time(graph, traffic, route_request, local_time):
            hospitals.append(HospitalResult(**dict(place), **driving_time._asdict()))
    return sorted(hospitals, key=lambda hospital: hospital.duration_s)
