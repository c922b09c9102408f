from fastapi import APIRouter

from clearway.auth.trip_tokens import EntitledUserOrTrip
from clearway.routing.errors import GraphUnavailableError
from clearway.routing.schemas import RouteRequest, RouteResponse

router = APIRouter(tags=["routing"])


@router.post("/routes")
def compute_routes(request: RouteRequest, access: EntitledUserOrTrip) -> RouteResponse:
    """Compute the best route with the profile's exemptions, and the best without any."""
    raise GraphUnavailableError("No routing graph is loaded")
