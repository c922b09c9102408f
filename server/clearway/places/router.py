from datetime import datetime

from fastapi import APIRouter

from clearway.auth.dependencies import EntitledUser
from clearway.auth.trip_tokens import EntitledUserOrTrip
from clearway.dependencies import AppSettings, DatabaseSession
from clearway.places.nearby import get_nearest_address, list_emergency_hospitals
from clearway.places.schemas import (
    HospitalResult,
    NearestAddressResponse,
    NearestHospitalsRequest,
    NearestHospitalsResponse,
    PlaceSearchRequest,
    PlaceSearchResponse,
)
from clearway.places.search import run_search
from clearway.routing.dependencies import ActiveGraph
from clearway.routing.driving_times import compute_driving_times
from clearway.schemas import Position

router = APIRouter(prefix="/places", tags=["places"])


@router.post("/search")
def search_places(
    request: PlaceSearchRequest, _user: EntitledUser, session: DatabaseSession
) -> PlaceSearchResponse:
    """Return up to ten places, ranked by match and by distance from `biasPosition`."""
    return run_search(session, request)


@router.post("/nearest-address")
def find_nearest_address(
    position: Position, _access: EntitledUserOrTrip, session: DatabaseSession
) -> NearestAddressResponse:
    """Return the nearest address within 250 m. A trip token suffices, for the share card."""
    return NearestAddressResponse(place=get_nearest_address(session, position))


@router.post("/nearest-hospitals")
def find_nearest_hospitals(
    request: NearestHospitalsRequest,
    _user: EntitledUser,
    session: DatabaseSession,
    graph: ActiveGraph,
    settings: AppSettings,
) -> NearestHospitalsResponse:
    """Return the nearest hospitals that are mapped with an A&E, quickest to reach first."""
    places = list_emergency_hospitals(session, request.origin)
    local_time = datetime.now(settings.map_time_zone)
    times = compute_driving_times(graph, request.origin, places, local_time, request.profile)
    hospitals = [
        HospitalResult(**dict(place), duration_s=time.duration_s, distance_m=time.distance_m)
        for place, time in zip(places, times, strict=True)
        if time is not None
    ]
    hospitals.sort(key=lambda hospital: hospital.duration_s)
    return NearestHospitalsResponse(hospitals=hospitals)
