"""Land, water and buildings."""

from clearway.map_styles.expressions import (
    Layer,
    create_layer,
    filter_field,
    interpolate_zoom,
    match_field,
)
from clearway.map_styles.palettes import Palette

RIVER_CLASSES = ("river", "canal")


def create_land_layers(palette: Palette) -> list[Layer]:
    # In drawing order: a later kind is the one that usually lies inside an earlier one.
    land_uses = [
        ("farmland", ["agriculture"], palette.farmland),
        ("hospital-grounds", ["hospital"], palette.hospital_grounds),
        ("green", ["park", "grass", "cemetery", "scrub"], palette.green),
        ("wood", ["wood", "pitch"], palette.wood),
        ("parking", ["parking"], palette.paved_area),
    ]
    return [
        {"id": "land", "type": "background", "paint": {"background-color": palette.land}},
        *(
            create_layer(
                layer_id,
                "fill",
                "landuse",
                filter=filter_field("class", *classes),
                paint={"fill-color": color},
            )
            for layer_id, classes, color in land_uses
        ),
    ]


def create_water_layers(palette: Palette) -> list[Layer]:
    waterway_width = interpolate_zoom(
        {
            9: match_field("class", {RIVER_CLASSES: 1}, 0),
            19: match_field("class", {RIVER_CLASSES: 32}, 10),
        },
        base=1.5,
    )
    return [
        create_layer(
            "waterway",
            "line",
            "waterway",
            layout={"line-cap": "round", "line-join": "round"},
            paint={"line-color": palette.water, "line-width": waterway_width},
        ),
        create_layer("water", "fill", "water", paint={"fill-color": palette.water}),
    ]


def create_building_layers(palette: Palette) -> list[Layer]:
    is_above_ground = ["!=", ["get", "underground"], "true"]
    return [
        create_layer(
            "building",
            "fill",
            "building",
            minzoom=13,
            filter=is_above_ground,
            paint={
                "fill-color": palette.building,
                "fill-opacity": interpolate_zoom({13: 0.5, 14: 0.8, 15: 1}),
            },
        ),
        create_layer(
            "building-outline",
            "line",
            "building",
            minzoom=15,
            filter=is_above_ground,
            paint={
                "line-color": palette.building_outline,
                "line-width": interpolate_zoom({15: 0.3, 17: 0.7, 19: 1.2}),
                "line-opacity": interpolate_zoom({15: 0, 16: 1}),
            },
        ),
    ]
