from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, FastAPI
from sqlalchemy.orm import Session

from clearway.auth.trip_tokens import EntitledUserOrTrip, authorise_trip
from clearway.database import connect_with_autocommit
from clearway.dependencies import AppSettings, DatabaseEngine
from clearway.routing.active_map import load_graph_and_traffic
from clearway.routing.schemas import RouteComparison, RouteRequest, RouteResponse
from clearway.routing.service import compare_routes
from clearway.routing.warm_up import compile_kernels

# Each concurrent route needs a workspace as large as the graph. These threads serve only routes,
# so a reroute never queues behind searches or uploads.
MAX_CONCURRENT_ROUTES = 4

route_limiter = CapacityLimiter(MAX_CONCURRENT_ROUTES)


@asynccontextmanager
async def lifespan(_: FastAPI) -> AsyncIterator[None]:
    compile_kernels()
    yield


router = APIRouter(tags=["routing"], lifespan=lifespan)


@router.post("/routes")
async def compute_routes(
    request: RouteRequest, access: EntitledUserOrTrip, engine: DatabaseEngine, settings: AppSettings
) -> RouteResponse:
    """Compute the best route with the profile's exemptions, and the best without any."""
    trip_token = authorise_trip(settings, access, request.destination)

    def compare_on_active_map() -> RouteComparison:
        # Autocommit saves the round trips of BEGIN and COMMIT, and the search holds no connection.
        with connect_with_autocommit(engine) as connection, Session(connection) as session:
            graph, traffic = load_graph_and_traffic(session, settings, access.organisation_id)
        return compare_routes(graph, traffic, request, settings.map_time_zone)

    comparison = await to_thread.run_sync(compare_on_active_map, limiter=route_limiter)
    return RouteResponse(**dict(comparison), trip_token=trip_token)
