from enum import StrEnum
from typing import Literal, Self

from pydantic import model_validator

from clearway.schemas import ApiModel, Latitude, Longitude, Position

MAX_BOX_SPAN_DEG = 0.05


class FeatureBox(ApiModel):
    """A box of at most 0.05 degrees each way, about 3.5 km by 5.5 km in England."""

    west: Longitude
    south: Latitude
    east: Longitude
    north: Latitude

    @model_validator(mode="after")
    def check_spans(self) -> Self:
        spans_deg = {"east - west": self.east - self.west, "north - south": self.north - self.south}
        for name, span_deg in spans_deg.items():
            if not 0 < round(span_deg, 9) <= MAX_BOX_SPAN_DEG:
                raise ValueError(f"{name} must be above 0 and at most {MAX_BOX_SPAN_DEG} degrees")
        return self


class NearbyRoad(ApiModel):
    id: int
    """The OpenStreetMap way id, which is the same in every box that the road crosses."""
    polyline: str
    """The whole way at precision 6. A one-way road runs in its direction of travel."""
    name: str | None
    road_number: str | None
    road_class: str
    """The `highway` tag, e.g. "primary_link"."""
    is_one_way: bool
    is_tunnel: bool
    is_bridge: bool
    layer: int
    speed_limit_kph: int | None


class NearbyRoadsResponse(ApiModel):
    data_version: str
    roads: list[NearbyRoad]


class OverlayKind(StrEnum):
    BUS_GATE = "busGate"
    LTN_FILTER = "ltnFilter"
    BARRIER = "barrier"
    DIMENSION_LIMIT = "dimensionLimit"
    HUMP = "hump"
    HYDRANT = "hydrant"


class OverlayFeature(Position):
    """A marker. Only a `dimensionLimit` has limits, which are as signed, without a margin."""

    id: int
    kind: OverlayKind
    max_width_m: float | None
    max_height_m: float | None
    max_length_m: float | None
    max_weight_t: float | None


class OverlayFeaturesResponse(ApiModel):
    data_version: str
    features: list[OverlayFeature]


class BuildingOutline(ApiModel):
    """A GeoJSON geometry."""

    type: Literal["MultiPolygon"]
    coordinates: list[list[list[tuple[float, float]]]]


class BuildingResponse(ApiModel):
    outline: BuildingOutline | None
