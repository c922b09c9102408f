"""Spatial queries on the active map."""

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from clearway.map_features.models import WGS84_SRID, MapBuilding, MapOverlayFeature, MapRoad
from clearway.map_features.schemas import (
    BuildingOutline,
    FeatureBox,
    NearbyRoad,
    OverlayFeature,
)
from clearway.schemas import Position

POLYLINE_PRECISION = 6
GEOJSON_DECIMALS = 7
# An address is often mapped on the entrance, which rounding can put just outside the wall.
# This is 3 to 5 m in the UK.
BUILDING_TOLERANCE_DEG = 0.000045


def create_envelope(box: FeatureBox) -> ColumnElement[object]:
    return func.ST_MakeEnvelope(box.west, box.south, box.east, box.north, WGS84_SRID)


def find_roads(session: Session, map_version_id: int, box: FeatureBox) -> list[NearbyRoad]:
    polyline = func.ST_AsEncodedPolyline(MapRoad.geometry, POLYLINE_PRECISION)
    attributes = [column for column in MapRoad.__table__.columns if column.name != "geometry"]
    rows = session.execute(
        select(*attributes, polyline.label("polyline")).where(
            MapRoad.map_version_id == map_version_id,
            func.ST_Intersects(MapRoad.geometry, create_envelope(box)),
        )
    )
    return [NearbyRoad(**row) for row in rows.mappings()]


def find_overlay_features(
    session: Session, map_version_id: int, box: FeatureBox
) -> list[OverlayFeature]:
    rows = session.execute(
        select(
            MapOverlayFeature.__table__,
            func.ST_Y(MapOverlayFeature.geometry).label("lat"),
            func.ST_X(MapOverlayFeature.geometry).label("lon"),
        ).where(
            MapOverlayFeature.map_version_id == map_version_id,
            func.ST_Intersects(MapOverlayFeature.geometry, create_envelope(box)),
        )
    )
    return [OverlayFeature(**row) for row in rows.mappings()]


def find_building_outline(
    session: Session, map_version_id: int, position: Position
) -> BuildingOutline | None:
    """Return the building at `position`, or the smallest of them where outlines overlap."""
    point = func.ST_Point(position.lon, position.lat, WGS84_SRID)
    geojson = session.scalar(
        select(func.ST_AsGeoJSON(MapBuilding.geometry, GEOJSON_DECIMALS))
        .where(
            MapBuilding.map_version_id == map_version_id,
            func.ST_DWithin(MapBuilding.geometry, point, BUILDING_TOLERANCE_DEG),
        )
        .order_by(func.ST_Distance(MapBuilding.geometry, point), func.ST_Area(MapBuilding.geometry))
        .limit(1)
    )
    return None if geojson is None else BuildingOutline.model_validate_json(geojson)
