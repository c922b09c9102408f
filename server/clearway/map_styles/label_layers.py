"""Text and icons. Where two collide, the one in the later layer is shown."""

from dataclasses import dataclass

from clearway.map_styles.expressions import (
    Layer,
    create_layer,
    filter_field,
    interpolate_zoom,
    match_field,
)
from clearway.map_styles.palettes import Palette
from clearway.map_styles.road_layers import (
    MAJOR_CLASSES,
    MINOR_CLASSES,
    ROAD_CLASSES,
    SERVICE_CLASSES,
    TERTIARY_CLASSES,
    TRUNK_CLASSES,
)
from clearway.map_styles.tile_provider import Fonts

NAME = ["get", "name"]
STATION_ICONS = ("police", "fire-station")
MAX_ROAD_NUMBER_LENGTH = 7


@dataclass(frozen=True)
class LabelLayerFactory:
    palette: Palette
    fonts: Fonts

    def create_layers(self) -> list[Layer]:
        main_road_classes = TRUNK_CLASSES + MAJOR_CLASSES + TERTIARY_CLASSES
        return [
            self._create_one_way_arrows(),
            self._create_water_names(),
            self._create_house_numbers(),
            self._create_point_of_interest_names(),
            self._create_road_names("service-road-name", SERVICE_CLASSES, min_zoom=16),
            self._create_road_names("minor-road-name", MINOR_CLASSES, min_zoom=14.6),
            self._create_road_names("main-road-name", main_road_classes, min_zoom=13.8),
            self._create_road_numbers(),
            self._create_sites("emergency-station", STATION_ICONS, 14.5, self.palette.label),
            self._create_suburb_names(),
            self._create_sites("hospital", ("hospital",), 13, self.palette.hospital_label),
            self._create_settlement_names(),
        ]

    def _get_text_paint(self, color: object) -> dict[str, object]:
        return {
            "text-color": color,
            "text-halo-color": self.palette.label_halo,
            "text-halo-width": 1.5,
        }

    def _create_one_way_arrows(self) -> Layer:
        return create_layer(
            "one-way-arrow",
            "symbol",
            "road",
            minzoom=15.5,
            filter=["all", filter_field("oneway", "true"), filter_field("class", *ROAD_CLASSES)],
            layout={
                "symbol-placement": "line",
                "symbol-spacing": 130,
                "icon-image": "one-way",
                "icon-size": interpolate_zoom({15.5: 0.5, 18: 1}),
                "icon-rotation-alignment": "map",
            },
        )

    def _create_water_names(self) -> Layer:
        return create_layer(
            "water-name",
            "symbol",
            "natural_label",
            minzoom=13,
            filter=filter_field("class", "river", "canal"),
            layout={
                "symbol-placement": "line",
                "symbol-spacing": 450,
                "text-field": NAME,
                "text-font": self.fonts.medium,
                "text-size": interpolate_zoom({13: 11, 18: 15}),
                "text-letter-spacing": 0.1,
            },
            paint={
                **self._get_text_paint(self.palette.water_label),
                "text-halo-color": self.palette.water,
            },
        )

    def _create_house_numbers(self) -> Layer:
        return create_layer(
            "house-number",
            "symbol",
            "housenum_label",
            minzoom=17,
            layout={
                "text-field": ["get", "house_num"],
                "text-font": self.fonts.semibold,
                "text-size": interpolate_zoom({17: 10.5, 18: 13, 20: 18}),
                "text-padding": 2,
            },
            paint={"text-color": self.palette.secondary_label},
        )

    def _create_point_of_interest_names(self) -> Layer:
        max_rank = ["step", ["zoom"], 1, 17, 2, 18, 5]
        has_own_layer = filter_field("maki", "hospital", *STATION_ICONS)
        color = match_field(
            "class", {("park_like",): self.palette.green_label}, self.palette.secondary_label
        )
        return create_layer(
            "point-of-interest-name",
            "symbol",
            "poi_label",
            minzoom=15,
            filter=["all", ["<=", ["get", "filterrank"], max_rank], ["!", has_own_layer]],
            layout={
                "text-field": NAME,
                "text-font": self.fonts.medium,
                "text-size": interpolate_zoom({15: 11.5, 19: 14}),
                "text-max-width": 7,
                # Leaves room for the house number, which has the same anchor.
                "text-anchor": "top",
                "text-offset": [0, 1.1],
            },
            paint=self._get_text_paint(color),
        )

    def _create_road_names(self, layer_id: str, classes: tuple[str, ...], min_zoom: float) -> Layer:
        return create_layer(
            layer_id,
            "symbol",
            "road",
            minzoom=min_zoom,
            filter=filter_field("class", *classes),
            layout={
                "symbol-placement": "line",
                "symbol-spacing": 220,
                "text-field": NAME,
                "text-font": self.fonts.semibold,
                "text-size": interpolate_zoom({14: 11, 16: 13, 18: 15, 20: 18}),
                "text-max-angle": 35,
                "text-pitch-alignment": "viewport",
            },
            paint=self._get_text_paint(self.palette.label),
        )

    def _create_road_numbers(self) -> Layer:
        """Draw motorway and trunk road numbers in the colours of their direction signs."""
        shield = match_field(
            "class", {("motorway",): "shield-motorway", ("trunk",): "shield-trunk"}, "shield-local"
        )
        color = match_field("class", {("trunk",): "#FFE14D"}, "#FFFFFF")
        return create_layer(
            "road-number",
            "symbol",
            "road",
            minzoom=9,
            maxzoom=16,
            filter=[
                "all",
                ["has", "ref"],
                ["<=", ["get", "reflen"], MAX_ROAD_NUMBER_LENGTH],
                [
                    "step",
                    ["zoom"],
                    filter_field("class", *TRUNK_CLASSES),
                    12,
                    filter_field("class", *TRUNK_CLASSES, *MAJOR_CLASSES),
                ],
            ],
            layout={
                "symbol-placement": "line",
                "symbol-spacing": 520,
                "icon-image": shield,
                "icon-text-fit": "both",
                "icon-text-fit-padding": [2, 5, 2, 5],
                "icon-rotation-alignment": "viewport",
                "text-field": ["get", "ref"],
                "text-font": self.fonts.bold,
                "text-size": interpolate_zoom({9: 10.5, 16: 12.5}),
                "text-padding": interpolate_zoom({13: 32, 16: 12}),
                "text-max-angle": 180,
                "text-rotation-alignment": "viewport",
            },
            paint={"text-color": color},
        )

    def _create_sites(
        self, layer_id: str, icons: tuple[str, ...], min_zoom: float, color: str
    ) -> Layer:
        return create_layer(
            layer_id,
            "symbol",
            "poi_label",
            minzoom=min_zoom,
            filter=filter_field("maki", *icons),
            layout={
                "icon-image": ["get", "maki"],
                "icon-size": interpolate_zoom({13: 0.8, 16: 1}),
                "text-field": ["step", ["zoom"], "", 14, NAME],
                "text-font": self.fonts.semibold,
                "text-size": interpolate_zoom({14: 11.5, 18: 14}),
                "text-max-width": 8,
                "text-anchor": "top",
                "text-offset": [0, 1.1],
                "text-optional": True,
            },
            paint=self._get_text_paint(color),
        )

    def _create_suburb_names(self) -> Layer:
        return create_layer(
            "suburb-name",
            "symbol",
            "place_label",
            minzoom=11.5,
            maxzoom=16,
            filter=filter_field("class", "settlement_subdivision"),
            layout={
                "symbol-sort-key": ["get", "symbolrank"],
                "text-field": NAME,
                "text-font": self.fonts.semibold,
                "text-size": interpolate_zoom({12: 10.5, 15: 13}),
                "text-transform": "uppercase",
                "text-letter-spacing": 0.1,
                "text-max-width": 9,
                "text-padding": 10,
            },
            paint=self._get_text_paint(self.palette.secondary_label),
        )

    def _create_settlement_names(self) -> Layer:
        return create_layer(
            "settlement-name",
            "symbol",
            "place_label",
            maxzoom=14.5,
            filter=filter_field("class", "settlement"),
            layout={
                "symbol-sort-key": ["get", "symbolrank"],
                "text-field": NAME,
                "text-font": self.fonts.bold,
                "text-size": interpolate_zoom(
                    {
                        9: match_field("type", {("city",): 17, ("town",): 13}, 11),
                        14: match_field("type", {("city",): 22, ("town",): 19}, 14),
                    }
                ),
                "text-max-width": 8,
                "text-padding": 8,
            },
            paint=self._get_text_paint(self.palette.label),
        )
