from enum import StrEnum
from typing import Annotated

from pydantic import Field

from clearway.schemas import ApiModel, Position
from clearway.vehicles.schemas import VehicleSpecification

MAX_QUERY_LENGTH = 500


class MatchType(StrEnum):
    """What a position stands for. `street` and `postcode` are centres, not buildings."""

    ADDRESS = "address"
    STREET = "street"
    POSTCODE = "postcode"
    PLACE = "place"


class PlaceResult(Position):
    id: str
    """Unique within one map version."""
    label: str
    """The first line, e.g. "204 Stapleton Road"."""
    address: str
    """The whole address, starting with `label`, e.g. "204 Stapleton Road, Easton, BS5 0NY"."""
    match_type: MatchType
    category: str
    """house, street, road, junction, postcode, emergency_hospital, or an OSM tag value."""
    street: str | None
    """The value for a route's `destination.street`."""
    locality: str | None
    postcode: str | None
    entrance: Position | None
    """The value for a route's `destination.entrance`."""


class PlaceSearchRequest(ApiModel):
    query: Annotated[str, Field(max_length=MAX_QUERY_LENGTH)]
    bias_position: Position | None = None


class PlaceSearchResponse(ApiModel):
    places: list[PlaceResult]


class NearestAddress(PlaceResult):
    distance_m: int


class NearestAddressResponse(ApiModel):
    place: NearestAddress | None


class NearestHospitalsRequest(ApiModel):
    origin: Position
    profile: VehicleSpecification | None = None
    """Defaults to a standard ambulance."""


class HospitalResult(PlaceResult):
    duration_s: int
    distance_m: int


class NearestHospitalsResponse(ApiModel):
    hospitals: list[HospitalResult]
    """Ordered by driving time."""
