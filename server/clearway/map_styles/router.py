"""The map styles. They are public because Mapbox's SDK fetches them without our session token."""

from typing import Annotated, Literal

from fastapi import APIRouter, Depends
from fastapi.responses import JSONResponse, Response

from clearway.dependencies import AppSettings
from clearway.map_styles.palettes import MapTheme
from clearway.map_styles.sprite import create_sprite
from clearway.map_styles.style import create_style
from clearway.map_styles.tile_provider import TileProvider, get_tile_provider

SpriteName = Literal["icons", "icons@2x", "icons@3x"]
PIXEL_RATIOS: dict[SpriteName, int] = {"icons": 1, "icons@2x": 2, "icons@3x": 3}
CACHE_HEADERS = {"Cache-Control": "public, max-age=300"}

router = APIRouter(prefix="/map-styles", include_in_schema=False)


@router.get("/{theme}")
def get_map_style(
    theme: MapTheme,
    settings: AppSettings,
    provider: Annotated[TileProvider, Depends(get_tile_provider)],
) -> Response:
    sprite_url = settings.get_public_url(f"{router.prefix}/sprites/icons")
    return JSONResponse(create_style(theme, provider, sprite_url), headers=CACHE_HEADERS)


@router.get("/sprites/{name}.json")
def get_sprite_index(name: SpriteName) -> Response:
    return JSONResponse(create_sprite(PIXEL_RATIOS[name]).index, headers=CACHE_HEADERS)


@router.get("/sprites/{name}.png")
def get_sprite_image(name: SpriteName) -> Response:
    png = create_sprite(PIXEL_RATIOS[name]).png
    return Response(png, media_type="image/png", headers=CACHE_HEADERS)
