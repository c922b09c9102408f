from fastapi import APIRouter

from clearway.traffic.schemas import TrafficConditions, TrafficRequest

router = APIRouter(prefix="/traffic", tags=["traffic"])


@router.post("/conditions")
def get_traffic_conditions(body: TrafficRequest) -> TrafficConditions:
    raise NotImplementedError
