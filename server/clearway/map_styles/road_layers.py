"""Roads, paths and railways, from tunnels up to bridges."""

from clearway.map_styles.expressions import (
    Expression,
    Layer,
    create_layer,
    filter_field,
    interpolate_zoom,
    match_field,
)
from clearway.map_styles.palettes import Palette, RoadColors

TRUNK_CLASSES = ("motorway", "trunk")
TRUNK_LINK_CLASSES = ("motorway_link", "trunk_link")
MAJOR_CLASSES = ("primary", "secondary")
MAJOR_LINK_CLASSES = ("primary_link", "secondary_link")
TERTIARY_CLASSES = ("tertiary", "tertiary_link")
MINOR_CLASSES = ("street", "street_limited")
SERVICE_CLASSES = ("service", "track", "pedestrian")
RAIL_CLASSES = ("major_rail", "minor_rail")

WIDTH_ZOOMS = (9, 12, 14, 16, 18, 20)
WIDTH_GROWTH_BASE = 1.5
# From the bottom of the drawing order to the top.
ROAD_WIDTHS_PX: dict[tuple[str, ...], tuple[float, ...]] = {
    SERVICE_CLASSES: (0, 0, 0.8, 3, 11, 38),
    MINOR_CLASSES: (0, 0.6, 2.2, 7.5, 24, 84),
    TERTIARY_CLASSES: (0.3, 1.3, 3.4, 10, 29, 100),
    MAJOR_LINK_CLASSES + TRUNK_LINK_CLASSES: (0.3, 1, 2.6, 8, 24, 84),
    MAJOR_CLASSES: (0.9, 2.2, 4.6, 12, 33, 116),
    TRUNK_CLASSES: (1.6, 3, 5, 13, 36, 128),
}
CASING_WIDTHS_PX = (0.2, 0.4, 0.7, 1, 1.4, 2)
BRIDGE_CASING_SCALE = 2
ROAD_CLASSES = [road_class for classes in ROAD_WIDTHS_PX for road_class in classes]

IS_LINE = ["match", ["geometry-type"], ["LineString", "MultiLineString"], True, False]
IS_TUNNEL = filter_field("structure", "tunnel")
IS_BRIDGE = filter_field("structure", "bridge")
IS_UNCOVERED: Expression = ["!", IS_TUNNEL]


def get_road_width(casing_scale: float = 0) -> Expression:
    stops: dict[float, object] = {}
    for index, zoom in enumerate(WIDTH_ZOOMS):
        casing_px = 2 * casing_scale * CASING_WIDTHS_PX[index]
        widths_px = {
            classes: round(widths[index] + casing_px, 1)
            for classes, widths in ROAD_WIDTHS_PX.items()
        }
        stops[zoom] = match_field("class", widths_px, 0)
    return interpolate_zoom(stops, WIDTH_GROWTH_BASE)


def get_road_color(colors: RoadColors) -> Expression:
    return match_field(
        "class",
        {
            TRUNK_CLASSES + TRUNK_LINK_CLASSES: colors.trunk,
            MAJOR_CLASSES + MAJOR_LINK_CLASSES: colors.major,
            TERTIARY_CLASSES: colors.tertiary,
            MINOR_CLASSES: colors.minor,
        },
        colors.service,
    )


def create_road_layer(
    layer_id: str, structure: Expression, paint: dict[str, object], line_cap: str = "round"
) -> Layer:
    ranks = {classes: rank for rank, classes in enumerate(ROAD_WIDTHS_PX)}
    return create_layer(
        layer_id,
        "line",
        "road",
        filter=["all", structure, filter_field("class", *ROAD_CLASSES), IS_LINE],
        layout={
            "line-cap": line_cap,
            "line-join": "round",
            "line-sort-key": match_field("class", ranks, 0),
        },
        paint=paint,
    )


def create_railway_layers(layer_id: str, structure: Expression, palette: Palette) -> list[Layer]:
    is_railway = ["all", structure, filter_field("class", *RAIL_CLASSES)]
    track_paint = {
        "line-color": palette.railway,
        "line-width": interpolate_zoom({10: 0.6, 14: 2, 19: 9}, WIDTH_GROWTH_BASE),
    }
    dash_paint = {
        "line-color": palette.land,
        "line-width": interpolate_zoom({14: 1, 19: 5.5}, WIDTH_GROWTH_BASE),
        "line-dasharray": [5, 5],
    }
    return [
        create_layer(layer_id, "line", "road", filter=is_railway, paint=track_paint),
        create_layer(
            f"{layer_id}-dashes", "line", "road", minzoom=14, filter=is_railway, paint=dash_paint
        ),
    ]


def create_path_layer(palette: Palette) -> Layer:
    is_part_of_street = filter_field("type", "sidewalk", "crossing")
    return create_layer(
        "path",
        "line",
        "road",
        minzoom=15,
        filter=["all", IS_UNCOVERED, filter_field("class", "path"), ["!", is_part_of_street]],
        layout={"line-join": "round"},
        paint={
            "line-color": palette.path,
            "line-width": interpolate_zoom({15: 0.7, 19: 2.5}),
            "line-dasharray": [2, 1.5],
        },
    )


def create_road_layers(palette: Palette) -> list[Layer]:
    surface: dict[str, object] = {
        "line-color": get_road_color(palette.road),
        "line-width": get_road_width(),
    }
    casing: dict[str, object] = {
        "line-color": get_road_color(palette.road_casing),
        "line-width": get_road_width(casing_scale=1),
    }
    tunnel_casing = {
        "line-color": palette.railway,
        "line-gap-width": get_road_width(),
        "line-width": 1,
        "line-dasharray": [4, 3],
        "line-opacity": interpolate_zoom({13: 0, 15: 1}),
    }
    bridge_casing: dict[str, object] = {
        "line-color": palette.bridge_casing,
        "line-width": get_road_width(BRIDGE_CASING_SCALE),
        "line-opacity": interpolate_zoom({13: 0, 15: 1}),
    }
    return [
        create_road_layer("tunnel-casing", IS_TUNNEL, tunnel_casing, line_cap="butt"),
        create_road_layer("tunnel", IS_TUNNEL, {**surface, "line-opacity": 0.45}, line_cap="butt"),
        create_path_layer(palette),
        create_road_layer("road-casing", IS_UNCOVERED, casing),
        create_road_layer("road", IS_UNCOVERED, surface),
        *create_railway_layers("railway", IS_UNCOVERED, palette),
        create_road_layer("bridge-casing", IS_BRIDGE, bridge_casing, line_cap="butt"),
        create_road_layer("bridge", IS_BRIDGE, surface),
        *create_railway_layers("railway-bridge", IS_BRIDGE, palette),
    ]
