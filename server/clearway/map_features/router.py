from fastapi import APIRouter

from clearway.auth.dependencies import EntitledUser
from clearway.dependencies import DatabaseSession
from clearway.map_features.schemas import (
    BuildingResponse,
    FeatureBox,
    NearbyRoadsResponse,
    OverlayFeaturesResponse,
)
from clearway.map_features.service import find_building_outline, find_overlay_features, find_roads
from clearway.map_import.versions import get_active_map_version
from clearway.schemas import Position

router = APIRouter(prefix="/map-features", tags=["map_features"])


@router.post("/roads")
def list_nearby_roads(
    box: FeatureBox, _user: EntitledUser, session: DatabaseSession
) -> NearbyRoadsResponse:
    """Return every drivable road that crosses the box, for matching positions on the phone."""
    map_version = get_active_map_version(session)
    roads = find_roads(session, map_version.id, box)
    return NearbyRoadsResponse(data_version=map_version.data_version, roads=roads)


@router.post("/overlays")
def list_overlay_features(
    box: FeatureBox, _user: EntitledUser, session: DatabaseSession
) -> OverlayFeaturesResponse:
    """Return the restrictions, humps and hydrants in the box, whatever the vehicle."""
    map_version = get_active_map_version(session)
    features = find_overlay_features(session, map_version.id, box)
    return OverlayFeaturesResponse(data_version=map_version.data_version, features=features)


@router.post("/building")
def find_building(
    position: Position, _user: EntitledUser, session: DatabaseSession
) -> BuildingResponse:
    """Return the outline of the building at a position, or null if there is none."""
    map_version = get_active_map_version(session)
    return BuildingResponse(outline=find_building_outline(session, map_version.id, position))
