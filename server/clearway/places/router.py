from fastapi import APIRouter

from clearway.auth.dependencies import EntitledUser
from clearway.auth.trip_tokens import EntitledUserOrTrip
from clearway.dependencies import AppSettings, DatabaseEngine, DatabaseSession, run_in_transaction
from clearway.places.hospitals import rank_hospitals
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
async def search_places(
    request: PlaceSearchRequest, _user: EntitledUser, engine: DatabaseEngine
) -> PlaceSearchResponse:
    """Return up to ten places, ranked by match and by distance from `biasPosition`."""
    return await run_in_transaction(engine, lambda session: run_search(session, request))


@router.post("/nearest-address")
async def find_nearest_address(
    position: Position, _access: EntitledUserOrTrip, engine: DatabaseEngine
) -> NearestAddressResponse:
    """Return the nearest address within 250 m. A trip token suffices, for the share card."""
    place = await run_in_transaction(engine, lambda session: get_nearest_address(session, position))
    return NearestAddressResponse(place=place)


@router.post("/nearest-hospitals")
def find_nearest_hospitals(
    request: NearestHospitalsRequest,
    user: EntitledUser,
    session: DatabaseSession,
    settings: AppSettings,
) -> NearestHospitalsResponse:
    """Return the nearest hospitals that are mapped with an A&E, quickest to reach first."""
    hospitals = rank_hospitals(session, settings, user.organisation_id, request)
    return NearestHospitalsResponse(hospitals=hospitals)
