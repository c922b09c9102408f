"""The route table of the JSON API."""

from http import HTTPStatus

from fastapi import APIRouter

from clearway.accounts.router import router as accounts_router
from clearway.auth.router import router as auth_router
from clearway.entitlements.router import router as entitlements_router
from clearway.imagery.router import router as imagery_router
from clearway.live_updates.router import router as live_updates_router
from clearway.map_features.router import router as map_features_router
from clearway.map_styles.router import router as map_styles_router
from clearway.places.router import router as places_router
from clearway.regions.router import router as regions_router
from clearway.request_limits import HEALTH_PATH
from clearway.routing.router import router as routing_router
from clearway.saved_places.router import router as saved_places_router
from clearway.schemas import ErrorResponse
from clearway.sharing.router import router as sharing_router
from clearway.three_words.router import router as three_words_router
from clearway.traffic.router import router as traffic_router
from clearway.vehicles.router import router as vehicles_router

api_router = APIRouter(
    generate_unique_id_function=lambda route: route.name,
    responses={
        "4XX": {"model": ErrorResponse, "description": "The request was refused"},
        "503": {"model": ErrorResponse, "description": "A dependency is unavailable"},
    },
)

for domain_router in (
    routing_router,
    places_router,
    auth_router,
    accounts_router,
    entitlements_router,
    vehicles_router,
    saved_places_router,
    three_words_router,
    imagery_router,
    map_features_router,
    map_styles_router,
    traffic_router,
    regions_router,
    sharing_router,
    live_updates_router,
):
    api_router.include_router(domain_router)


@api_router.api_route(
    HEALTH_PATH, methods=["GET", "HEAD"], status_code=HTTPStatus.NO_CONTENT, include_in_schema=False
)
async def check_health() -> None:
    """Answer load balancers and the app's reachability probe."""
