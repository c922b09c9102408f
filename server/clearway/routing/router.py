from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from sqlalchemy.orm import Session

from clearway.auth.trip_tokens import EntitledUserOrTrip, authorise_trip
from clearway.dependencies import AppSettings, DatabaseEngine
from clearway.routing.active_map import load_graph_and_traffic
from clearway.routing.schemas import RouteRequest, RouteResponse
from clearway.routing.service import compare_routes
from clearway.routing.warm_up import compile_kernels


@asynccontextmanager
async def lifespan(_: FastAPI) -> AsyncIterator[None]:
    compile_kernels()
    yield


router = APIRouter(tags=["routing"], lifespan=lifespan)


@router.post("/routes")
def compute_routes(
    request: RouteRequest, access: EntitledUserOrTrip, engine: DatabaseEngine, settings: AppSettings
) -> RouteResponse:
    """Compute the best route with the profile's exemptions, and the best without any."""
    trip_token = authorise_trip(settings, access, request.destination)
    # Autocommit saves the round trips of BEGIN and COMMIT, and the search holds no connection.
    with Session(engine.execution_options(isolation_level="AUTOCOMMIT")) as session:
        graph, traffic = load_graph_and_traffic(session, settings, access.organisation_id)
    comparison = compare_routes(graph, traffic, request, settings.map_time_zone)
    return RouteResponse(**dict(comparison), trip_token=trip_token)
