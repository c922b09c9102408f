"""The server's copy of each account's regions."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from clearway.accounts.service import lock_user
from clearway.errors import InvalidRequestError
from clearway.region_packs.boxes import Box
from clearway.regions.models import Region
from clearway.regions.naming import suggest_region_name
from clearway.regions.schemas import AccountRegion, BoxEdges, RegionEstimate, RegionFields
from clearway.regions.sizes import check_account_limits, estimate_region_size
from clearway.settings import StorageSettings


def list_account_regions(session: Session, user_id: UUID) -> list[AccountRegion]:
    regions = session.scalars(select(Region).filter_by(user_id=user_id).order_by(Region.created_at))
    return [AccountRegion.model_validate(region) for region in regions]


def estimate_new_region(
    session: Session, settings: StorageSettings, user_id: UUID, bbox: BoxEdges
) -> RegionEstimate:
    box = Box(*bbox)
    size = estimate_region_size(session, settings, box)
    check_account_limits([*list_account_regions(session, user_id), size])
    return RegionEstimate(**dict(size), suggested_name=suggest_region_name(session, box))


def save_account_region(
    session: Session, settings: StorageSettings, user_id: UUID, region_id: str, fields: RegionFields
) -> AccountRegion:
    lock_user(session, user_id)
    region = session.get(Region, (user_id, region_id))
    if region is None:
        size = estimate_region_size(session, settings, Box(*fields.bbox))
        check_account_limits([*list_account_regions(session, user_id), size])
        region = Region(user_id=user_id, id=region_id, bbox=fields.bbox, **dict(size))
        session.add(region)
    elif region.bbox != fields.bbox:
        raise InvalidRequestError(f"bbox: cannot change for the existing region_id={region_id}")
    region.name = fields.name
    return AccountRegion.model_validate(region)


def delete_account_region(session: Session, user_id: UUID, region_id: str) -> None:
    session.execute(delete(Region).filter_by(user_id=user_id, id=region_id))
