"""The request and response of `POST /routes` and `clearway compute-routes`."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, Field, with_config

from clearway.road_rules.lanes import LaneDirection
from clearway.schemas import ApiModel, Position, UserText
from clearway.vehicles.schemas import ExemptionKind, VehicleSpecification

MAX_BLOCKED_POSITION_COUNT = 20
MAX_TEXT_LENGTH = 255
DEPARTURE_YEARS = range(1971, 3000)


def check_departure_year(depart_at: datetime) -> datetime:
    if depart_at.year not in DEPARTURE_YEARS:
        raise ValueError(f"year must be from {DEPARTURE_YEARS[0]} to {DEPARTURE_YEARS[-1]}")
    return depart_at


ShortText = Annotated[UserText, Field(max_length=MAX_TEXT_LENGTH)]


class RouteOrigin(Position):
    heading_deg: Annotated[float, Field(ge=0, le=360)] | None = None
    """The direction of travel. Send it only while the vehicle is moving."""


class RouteDestination(Position):
    street: ShortText | None = None
    """The address's own street, which is preferred to a closer road."""
    entrance: Position | None = None
    """The address's mapped entrance, which the route approaches instead of `lat` and `lon`."""
    place_id: ShortText | None = None


class RouteProfile(VehicleSpecification):
    id: ShortText | None = None


class RouteRequest(ApiModel):
    origin: RouteOrigin
    destination: RouteDestination
    profile: RouteProfile
    patient_mode: bool = False
    avoid_traffic: bool = False
    depart_at: Annotated[datetime, AfterValidator(check_departure_year)] | None = None
    """Defaults to now. A value without a UTC offset is in the map's time zone."""
    blocked_positions: list[Position] = Field(default=[], max_length=MAX_BLOCKED_POSITION_COUNT)
    """Points on roads that the route must not pass, in either direction."""


class Side(StrEnum):
    LEFT = "left"
    RIGHT = "right"


class ManeuverType(StrEnum):
    TURN_LEFT = "turnLeft"
    TURN_RIGHT = "turnRight"
    KEEP = "keep"
    ROUNDABOUT = "roundabout"
    U_TURN = "uTurn"
    ARRIVE = "arrive"


class TurnSharpness(StrEnum):
    STRAIGHT = "straight"
    SLIGHT = "slight"
    NORMAL = "normal"
    SHARP = "sharp"


class Lane(ApiModel):
    directions: list[LaneDirection]
    is_recommended: bool
    is_bus_lane: bool


# A route has dozens of manoeuvres and segments, and a dataclass is far cheaper than a model.
@with_config(ApiModel.model_config)
@dataclass(slots=True)
class Maneuver:
    index: int
    type: ManeuverType
    road_name: str
    """The road that the manoeuvre leads onto; empty if it has no name."""
    road_number: str
    """For example "A4032"; empty if the road has none."""
    distance_from_start_m: int
    lat: float
    lon: float
    side: Side | None
    """The side to turn or keep to, or the destination's side of the street. Null means ahead."""
    angle_deg: int
    """The change of direction, positive to the right. At a roundabout, from entry to exit."""
    sharpness: TurnSharpness
    exit_number: int | None
    """Set for a roundabout, unless the route ends on it."""
    exit_distance_from_start_m: int | None
    """Where the route leaves the roundabout."""
    lanes: list[Lane]
    """The approach lanes from left to right; empty where they are not mapped."""
    signposted_destination: str
    """The places on the direction sign, separated by commas; empty if there is none."""


class ExemptionUse(ApiModel):
    kind: ExemptionKind
    lat: float
    lon: float
    description: str
    """For example "Bus gate on Stapleton Road"."""
    distance_from_start_m: int
    length_m: int
    """The extent along the route; 0 for a turn or a gate at a single point."""


@with_config(ApiModel.model_config)
@dataclass(slots=True)
class RouteSegment:
    """A stretch of constant attributes. It starts where the previous one ends, the first at 0."""

    end_distance_m: int
    end_duration_s: float
    road_name: str
    road_number: str
    speed_limit_kph: int | None
    """Rounded to a whole number: 30 mph is 48."""
    is_tunnel: bool
    is_congested: bool


class Route(ApiModel):
    id: str
    origin_lat: float
    origin_lon: float
    dest_place_id: str | None
    profile_id: str | None
    patient_mode: bool
    avoid_traffic: bool
    distance_m: int
    duration_s: int
    """Where a restriction cuts the route short, this includes the shortfall at walking pace."""
    eta_at: datetime
    polyline: str
    """Encoded at precision 6 and not simplified. It has at least two points."""
    maneuvers: list[Maneuver]
    """The last one is always `arrive`."""
    exemptions_used: list[ExemptionUse]
    segments: list[RouteSegment]
    hump_count: int
    walk_distance_m: int
    """The straight line from the route's end to the destination; 0 if the vehicle reaches it."""
    computed_offline: bool


class RouteComparison(ApiModel):
    """The two routes are equal when no exemption helps or is allowed."""

    exempt: Route
    non_exempt: Route
    time_saved_s: int


class RouteResponse(RouteComparison):
    trip_token: str
    """Authorises reroutes to this destination. A request that it authorised gets it back."""
