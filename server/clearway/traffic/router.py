from fastapi import APIRouter

from clearway.auth.dependencies import EntitledUser
from clearway.dependencies import AppSettings, DatabaseSession
from clearway.traffic.conditions import load_conditions
from clearway.traffic.schemas import TrafficConditions, TrafficRequest

router = APIRouter(prefix="/traffic", tags=["traffic"])


@router.post("/conditions")
def get_traffic_conditions(
    body: TrafficRequest, user: EntitledUser, session: DatabaseSession, settings: AppSettings
) -> TrafficConditions:
    """Return the organisation's closures and congestion, and the imported speeds near the crew."""
    return load_conditions(session, settings, user.organisation_id, body.crew_position)
