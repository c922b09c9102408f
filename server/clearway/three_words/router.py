from fastapi import APIRouter

from clearway.auth.dependencies import EntitledUser
from clearway.auth.trip_tokens import EntitledUserOrTrip
from clearway.dependencies import DatabaseSession
from clearway.places.candidates import estimate_distance_m
from clearway.routing.dependencies import ActiveGraph
from clearway.schemas import Position
from clearway.three_words.schemas import ThreeWordAddress, ThreeWordLookupRequest, ThreeWordMatch
from clearway.three_words.service import get_clearway_address, resolve_address

CONFIRMATION_DISTANCE_M = 50_000

router = APIRouter(prefix="/three-words", tags=["three_words"])


@router.post("/lookup")
def look_up_three_words(
    body: ThreeWordLookupRequest, _user: EntitledUser, session: DatabaseSession, graph: ActiveGraph
) -> ThreeWordMatch:
    """Resolve an imported address, or Clearway words inside the map's coverage. 404 otherwise."""
    address = resolve_address(session, graph, body.words)
    crew_position = body.crew_position
    distance_m = round(estimate_distance_m(crew_position, address)) if crew_position else None
    return ThreeWordMatch(
        **address.model_dump(),
        distance_m=distance_m,
        needs_confirmation=distance_m is not None and distance_m > CONFIRMATION_DISTANCE_M,
    )


@router.post("/reverse")
async def get_three_words(position: Position, _access: EntitledUserOrTrip) -> ThreeWordAddress:
    """Return the Clearway words of a position. A trip token suffices, for the share card."""
    return get_clearway_address(position)
