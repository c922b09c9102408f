"""The start position and trips that the preview's control panel offers."""

from pathlib import Path

from fastapi import APIRouter
from sqlalchemy import text
from sqlalchemy.orm import Session

from clearway.dependencies import AppSettings, DatabaseSession
from clearway.map_import.models import MapVersion
from clearway.map_import.versions import get_active_map_version, get_map_directory
from clearway.settings import StorageSettings
from dev.trip_schemas import SampleTrips, TripStart

# The middle of the named residential street, some 150 m long, nearest the map's median point.
SELECT_CENTRAL_START = text("""
    WITH roads AS (
        SELECT *, ST_LineInterpolatePoint(geometry, 0.5) AS midpoint
        FROM map_roads
        WHERE map_version_id = :map_version_id
    )
    SELECT
        name AS road_name,
        ST_Y(midpoint) AS lat,
        ST_X(midpoint) AS lon,
        floor(degrees(ST_Azimuth(
            geography(midpoint), geography(ST_LineInterpolatePoint(geometry, 0.51))
        ))) AS heading_deg
    FROM roads
    ORDER BY
        (road_class = 'residential' AND name IS NOT NULL AND ST_Length(geometry) > 0.002) DESC,
        midpoint <-> (SELECT ST_GeometricMedian(ST_Collect(midpoint), 0.0001) FROM roads)
    LIMIT 1
""")

router = APIRouter()


def get_trips_path(settings: StorageSettings, map_version: MapVersion) -> Path:
    """Return the file that the seed writes beside the graph when the map is the sample town."""
    return get_map_directory(settings, map_version) / "sample-trips.json"


def find_central_start(session: Session, map_version: MapVersion) -> TripStart:
    result = session.execute(SELECT_CENTRAL_START, {"map_version_id": map_version.id})
    return TripStart(**result.mappings().one())


@router.get("/dev/sample-trips")
def list_sample_trips(session: DatabaseSession, settings: AppSettings) -> SampleTrips:
    map_version = get_active_map_version(session)
    trips_path = get_trips_path(settings, map_version)
    if trips_path.exists():
        return SampleTrips.model_validate_json(trips_path.read_bytes())
    return SampleTrips(default_start=find_central_start(session, map_version), trips=[])
