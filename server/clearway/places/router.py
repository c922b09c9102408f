from fastapi import APIRouter

from clearway.auth.dependencies import EntitledUser
from clearway.auth.trip_tokens import EntitledUserOrTrip
from clearway.dependencies import DatabaseSession
from clearway.places.nearby import get_nearest_address
from clearway.places.schemas import (
    NearestAddressResponse,
    NearestHospitalsRequest,
    NearestHospitalsResponse,
    PlaceSearchRequest,
    PlaceSearchResponse,
)
from clearway.places.search import run_search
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
    request: NearestHospitalsRequest, _user: EntitledUser, session: DatabaseSession
) -> NearestHospitalsResponse:
    """Return the nearest hospitals that are mapped with an A&E, quickest to reach first."""
    raise NotImplementedError
