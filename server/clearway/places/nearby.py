"""Places near a position."""

from sqlalchemy import text
from sqlalchemy.orm import Session

from clearway.map_import.versions import get_active_map_version
from clearway.places.candidates import CANDIDATE_COLUMNS, drop_duplicates, estimate_distance_m
from clearway.places.categories import EMERGENCY_HOSPITAL
from clearway.places.index import PlaceIndex
from clearway.places.schemas import NearestAddress, PlaceResult
from clearway.schemas import Position

MAX_ADDRESS_DISTANCE_M = 250
# Contains MAX_ADDRESS_DISTANCE_M of longitude as far north as Shetland.
ADDRESS_BOX_RADIUS_DEG = 0.005
MAX_HOSPITAL_COUNT = 8

POINT = "ST_SetSRID(ST_MakePoint(:lon, :lat), 4326)"
# The index orders by degrees, which overstates distances east to west, so several rows are read.
SELECT_NEARBY_ADDRESSES = text(f"""
    SELECT {CANDIDATE_COLUMNS} FROM places
    WHERE map_version_id = :map_version_id AND match_type = 'address'
        AND position && ST_Expand({POINT}, {ADDRESS_BOX_RADIUS_DEG})
    ORDER BY position <-> {POINT} LIMIT 20
""")
SELECT_EMERGENCY_HOSPITALS = text(f"""
    SELECT {CANDIDATE_COLUMNS} FROM places
    WHERE map_version_id = :map_version_id AND category = '{EMERGENCY_HOSPITAL}'
    ORDER BY ST_DistanceSphere(position, {POINT}) LIMIT {MAX_HOSPITAL_COUNT}
""")


def get_nearest_address(session: Session, position: Position) -> NearestAddress | None:
    """Return the nearest house within MAX_ADDRESS_DISTANCE_M, by its number if it has one."""
    index = PlaceIndex(session, get_active_map_version(session).id)
    houses = index.select_candidates(SELECT_NEARBY_ADDRESSES, lat=position.lat, lon=position.lon)
    if not houses:
        return None
    nearest = min(houses, key=lambda h: (estimate_distance_m(position, h), not h.number_keys))
    distance_m = round(estimate_distance_m(position, nearest))
    if distance_m > MAX_ADDRESS_DISTANCE_M:
        return None
    return NearestAddress(**dict(nearest.to_result()), distance_m=distance_m)


def list_emergency_hospitals(session: Session, position: Position) -> list[PlaceResult]:
    """Return the hospitals with an A&E that are nearest to `position` in a straight line."""
    index = PlaceIndex(session, get_active_map_version(session).id)
    rows = index.select_candidates(SELECT_EMERGENCY_HOSPITALS, lat=position.lat, lon=position.lon)
    rows.sort(key=lambda hospital: hospital.entrance_lat is None)
    return [hospital.to_result() for hospital in drop_duplicates(rows)]
