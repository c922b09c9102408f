from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path

from clearway.auth.dependencies import CurrentUser
from clearway.dependencies import DatabaseSession
from clearway.schemas import ClientId
from clearway.vehicles.schemas import VehicleProfile, VehicleProfileFields
from clearway.vehicles.service import delete_profile, list_profiles, save_profile

VehicleId = Annotated[ClientId, Path(alias="vehicleId")]

router = APIRouter(tags=["vehicles"])


@router.get("/vehicles")
def list_vehicles(user: CurrentUser, session: DatabaseSession) -> list[VehicleProfile]:
    """List the account's profiles, of which exactly one is active on this device."""
    return list_profiles(session, user)


@router.put("/vehicles/{vehicleId}")
def save_vehicle(
    vehicle_id: VehicleId, body: VehicleProfileFields, user: CurrentUser, session: DatabaseSession
) -> VehicleProfile:
    """Create or replace a profile."""
    return save_profile(session, user, vehicle_id, body)


@router.delete("/vehicles/{vehicleId}", status_code=HTTPStatus.NO_CONTENT)
def delete_vehicle(vehicle_id: VehicleId, user: CurrentUser, session: DatabaseSession) -> None:
    """Delete a profile unless it is the only one. An unknown id succeeds, so retries are safe."""
    delete_profile(session, user, vehicle_id)
