"""The stand-in for Mapbox's tile service: vector tiles of the active map, cut by PostGIS."""

from functools import lru_cache
from typing import Annotated

from fastapi import APIRouter, Path, Response
from sqlalchemy import Engine, text
from sqlalchemy.orm import Session

from clearway.database import open_session
from clearway.dependencies import AppSettings
from clearway.errors import NotFoundError
from clearway.map_import.models import MapVersion
from clearway.map_import.versions import get_active_map_version
from clearway.map_styles.tile_provider import Fonts, TileProvider
from clearway.settings import Settings
from dev.tiles.base_map import load_base_map, read_sql
from dev.tiles.classification import MAX_ZOOM

CACHED_TILE_COUNT = 4096
TILE_MEDIA_TYPE = "application/vnd.mapbox-vector-tile"
SELECT_TILE = text(read_sql("select_tile.sql"))

# As in Streets v8, the lowest zoom holds only large buildings: here about 300 square metres.
BUILDING_MIN_ZOOM = 13
LARGE_BUILDING_AREA_DEG2 = 4e-8


async def get_dev_tile_provider(settings: AppSettings) -> TileProvider:
    """Describe our own tiles. Without a glyph URL, MapLibre draws text in the named CSS fonts."""
    return TileProvider(
        source={
            "type": "vector",
            "tiles": [f"{settings.public_url}dev/tiles/{{z}}/{{x}}/{{y}}.mvt"],
            "maxzoom": MAX_ZOOM,
            "attribution": "© OpenStreetMap",
        },
        glyphs_url=None,
        fonts=Fonts(("Barlow-Medium",), ("Barlow-SemiBold",), ("Barlow-Bold",)),
    )


def create_tile_router(settings: Settings, engine: Engine) -> APIRouter:
    router = APIRouter()

    @lru_cache(maxsize=1)
    def prepare_base_map(map_version_id: int) -> None:
        """Cover a map that `clearway import-map` has activated since the server started."""
        with open_session(settings) as session:
            load_base_map(session, settings, session.get_one(MapVersion, map_version_id))

    @lru_cache(maxsize=CACHED_TILE_COUNT)
    def cut_tile(map_version_id: int, zoom: int, x: int, y: int) -> bytes:
        prepare_base_map(map_version_id)
        parameters = {
            "map_version_id": map_version_id,
            "zoom": zoom,
            "x": x,
            "y": y,
            "building_min_zoom": BUILDING_MIN_ZOOM,
            "building_min_area_deg2": LARGE_BUILDING_AREA_DEG2 if zoom == BUILDING_MIN_ZOOM else 0,
        }
        with engine.begin() as connection:
            return bytes(connection.execute(SELECT_TILE, parameters).scalar_one())

    @router.get("/dev/tiles/{zoom}/{x}/{y}.mvt")
    def get_tile(zoom: Annotated[int, Path(ge=0, le=MAX_ZOOM)], x: int, y: int) -> Response:
        if not (0 <= x < 2**zoom and 0 <= y < 2**zoom):
            raise NotFoundError(f"x and y must be between 0 and {2**zoom - 1} at zoom={zoom}")
        with Session(engine) as session:
            map_version_id = get_active_map_version(session).id
        return Response(cut_tile(map_version_id, zoom, x, y), media_type=TILE_MEDIA_TYPE)

    return router
