"""Chooses the photo that shows a destination."""

import math
from uuid import UUID

from sqlalchemy import case, func, or_, select
from sqlalchemy.orm import Session

from clearway.errors import NotFoundError
from clearway.imagery.models import StreetPhoto
from clearway.map_features.models import WGS84_SRID
from clearway.schemas import Position

MAX_CAMERA_DISTANCE_M = 50
# Half the horizontal field of view of a phone's main camera.
MAX_OFF_AXIS_DEG = 35
# Closer than this, GPS error makes the bearing to the destination meaningless.
MIN_BEARING_DISTANCE_M = 3
# Photos of about the same score are equally useful, so the newest of them is chosen.
SCORE_STEP_M = 5
# A metre to the side, where the neighbour's door is, counts for more than a metre further back.
OFF_AXIS_WEIGHT = 3


def find_facing_photo(
    session: Session, destination: Position, organisation_id: UUID | None
) -> tuple[StreetPhoto, float]:
    """Return the best photo that the organisation may see, and its camera's distance in metres."""
    target = func.geography(func.ST_Point(destination.lon, destination.lat, WGS84_SRID))
    distance_m = func.ST_Distance(StreetPhoto.camera_point, target)
    bearing_rad = func.ST_Azimuth(StreetPhoto.camera_point, target)
    off_axis_rad = case(
        (distance_m < MIN_BEARING_DISTANCE_M, 0.0),
        else_=bearing_rad - func.radians(StreetPhoto.direction_deg),
    )
    score_m = distance_m * (1 + OFF_AXIS_WEIGHT * func.abs(func.sin(off_axis_rad)))
    row = session.execute(
        select(StreetPhoto, distance_m)
        .where(
            or_(
                StreetPhoto.organisation_id.is_(None),
                StreetPhoto.organisation_id == organisation_id,
            ),
            func.ST_DWithin(StreetPhoto.camera_point, target, MAX_CAMERA_DISTANCE_M),
            func.cos(off_axis_rad) >= math.cos(math.radians(MAX_OFF_AXIS_DEG)),
        )
        .order_by(
            func.round(score_m / SCORE_STEP_M), StreetPhoto.captured_on.desc().nulls_last(), score_m
        )
        .limit(1)
    ).first()
    if row is None:
        raise NotFoundError(f"No photo within {MAX_CAMERA_DISTANCE_M} m faces the destination")
    photo, camera_distance_m = row
    return photo, camera_distance_m
