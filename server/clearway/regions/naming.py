from sqlalchemy import case, func, select
from sqlalchemy.orm import Session

from clearway.map_import.versions import get_active_map_version
from clearway.places.categories import SETTLEMENT_RADII_M
from clearway.places.models import Place
from clearway.region_packs.boxes import Box
from clearway.regions.schemas import MAX_NAME_LENGTH


def suggest_region_name(session: Session, box: Box) -> str | None:
    """Return the largest settlement in `box`, or else the locality or street nearest its centre."""
    envelope = func.ST_MakeEnvelope(*box, 4326)
    settlement_radius_m = case(SETTLEMENT_RADII_M, value=Place.category, else_=0)
    name = case(
        (settlement_radius_m > 0, Place.label),
        else_=func.coalesce(Place.locality, Place.street, Place.label),
    )
    suggested_name: str | None = session.scalar(
        select(func.left(name, MAX_NAME_LENGTH))
        .where(Place.map_version_id == get_active_map_version(session).id)
        .where(Place.position.intersects(envelope))
        .order_by(
            settlement_radius_m.desc(), Place.position.distance_centroid(func.ST_Centroid(envelope))
        )
        .limit(1)
    )
    return suggested_name
