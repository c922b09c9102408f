from sqlalchemy import and_, case, func, select
from sqlalchemy.orm import Session

from clearway.map_features.models import WGS84_SRID
from clearway.map_import.versions import get_active_map_version
from clearway.places.categories import SETTLEMENT_RADII_M
from clearway.places.models import Place
from clearway.region_packs.boxes import Box
from clearway.regions.schemas import MAX_NAME_LENGTH


def suggest_region_name(session: Session, box: Box) -> str | None:
    """Return the largest settlement in `box`, or else the locality or street nearest its centre."""
    envelope = func.ST_MakeEnvelope(*box, WGS84_SRID)
    centre_distance = Place.position.distance_centroid(func.ST_Centroid(envelope))
    is_in_box = and_(
        Place.map_version_id == get_active_map_version(session).id,
        Place.position.intersects(envelope),
    )
    largest_settlement = (
        select(Place.label)
        .where(is_in_box, Place.category.in_(SETTLEMENT_RADII_M))
        .order_by(case(SETTLEMENT_RADII_M, value=Place.category).desc(), centre_distance)
    )
    nearest_place = (
        select(func.coalesce(Place.locality, Place.street, Place.label))
        .where(is_in_box)
        .order_by(centre_distance)
    )
    name = session.scalar(largest_settlement.limit(1)) or session.scalar(nearest_place.limit(1))
    return name and name[:MAX_NAME_LENGTH]
