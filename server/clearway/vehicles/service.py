from http import HTTPStatus

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from clearway.accounts.service import lock_user
from clearway.auth.models import DeviceSession
from clearway.auth.sessions import AuthenticatedUser
from clearway.errors import ClearwayError
from clearway.vehicles.models import Vehicle
from clearway.vehicles.schemas import VehicleProfile, VehicleProfileFields

MAX_VEHICLE_COUNT = 50


class LastVehicleError(ClearwayError):
    code = "last_vehicle"
    status_code = HTTPStatus.CONFLICT


class TooManyVehiclesError(ClearwayError):
    code = "too_many_vehicles"
    status_code = HTTPStatus.CONFLICT


def list_profiles(session: Session, user: AuthenticatedUser) -> list[VehicleProfile]:
    """Return the profiles, oldest first. The device's choice is active, or else the oldest."""
    vehicles = session.scalars(
        select(Vehicle).filter_by(user_id=user.id).order_by(Vehicle.created_at, Vehicle.id)
    )
    profiles = [VehicleProfile.model_validate(vehicle) for vehicle in vehicles]
    if profiles:
        active_id = session.scalar(
            select(DeviceSession.active_vehicle_id).filter_by(id=user.session_id)
        )
        active = next((profile for profile in profiles if profile.id == active_id), profiles[0])
        active.is_active = True
    return profiles


def lock_vehicle_ids(session: Session, user: AuthenticatedUser) -> set[str]:
    """Return the ids of the user's vehicles, which no other transaction can then change."""
    lock_user(session, user.id)
    return set(session.scalars(select(Vehicle.id).filter_by(user_id=user.id)))


def save_profile(
    session: Session, user: AuthenticatedUser, vehicle_id: str, fields: VehicleProfileFields
) -> VehicleProfile:
    if len(lock_vehicle_ids(session, user) | {vehicle_id}) > MAX_VEHICLE_COUNT:
        raise TooManyVehiclesError(f"An account holds at most {MAX_VEHICLE_COUNT} vehicles")
    columns = fields.model_dump(by_alias=False, exclude={"is_active"})
    session.merge(Vehicle(user_id=user.id, id=vehicle_id, **columns))
    if fields.is_active:
        session.execute(
            update(DeviceSession).filter_by(id=user.session_id).values(active_vehicle_id=vehicle_id)
        )
    return next(profile for profile in list_profiles(session, user) if profile.id == vehicle_id)


def delete_profile(session: Session, user: AuthenticatedUser, vehicle_id: str) -> None:
    if lock_vehicle_ids(session, user) == {vehicle_id}:
        raise LastVehicleError(f"vehicle_id={vehicle_id} is the account's only vehicle")
    session.execute(delete(Vehicle).filter_by(user_id=user.id, id=vehicle_id))
