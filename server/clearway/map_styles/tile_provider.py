"""The origin of a style's vector tiles and fonts."""

from collections.abc import Mapping
from dataclasses import dataclass


@dataclass(frozen=True)
class Fonts:
    medium: tuple[str, ...]
    semibold: tuple[str, ...]
    bold: tuple[str, ...]


@dataclass(frozen=True)
class TileProvider:
    source: Mapping[str, object]
    """A vector source with the layers and fields of Mapbox Streets v8."""
    glyphs_url: str | None
    fonts: Fonts


MAPBOX_PROVIDER = TileProvider(
    source={"type": "vector", "url": "mapbox://mapbox.mapbox-streets-v8"},
    glyphs_url="mapbox://fonts/mapbox/{fontstack}/{range}.pbf",
    fonts=Fonts(
        medium=("DIN Pro Medium", "Arial Unicode MS Regular"),
        semibold=("DIN Pro Medium", "Arial Unicode MS Regular"),
        bold=("DIN Pro Bold", "Arial Unicode MS Bold"),
    ),
)


async def get_tile_provider() -> TileProvider:
    return MAPBOX_PROVIDER
