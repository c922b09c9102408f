from clearway.map_styles.area_layers import (
    create_building_layers,
    create_land_layers,
    create_water_layers,
)
from clearway.map_styles.expressions import SOURCE_ID
from clearway.map_styles.label_layers import LabelLayerFactory
from clearway.map_styles.palettes import PALETTES, MapTheme
from clearway.map_styles.road_layers import create_road_layers
from clearway.map_styles.tile_provider import TileProvider

STYLE_SPECIFICATION_VERSION = 8


def create_style(theme: MapTheme, provider: TileProvider, sprite_url: str) -> dict[str, object]:
    palette = PALETTES[theme]
    glyphs = {"glyphs": provider.glyphs_url} if provider.glyphs_url else {}
    return {
        "version": STYLE_SPECIFICATION_VERSION,
        "name": f"Clearway {theme}",
        "sources": {SOURCE_ID: provider.source},
        "sprite": sprite_url,
        **glyphs,
        "layers": [
            *create_land_layers(palette),
            *create_water_layers(palette),
            *create_building_layers(palette),
            *create_road_layers(palette),
            *LabelLayerFactory(palette, provider.fonts).create_layers(),
        ],
    }
