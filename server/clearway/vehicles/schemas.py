from enum import StrEnum
from typing import Annotated

from pydantic import Field

from clearway.schemas import ApiModel, ClientId, UserText


class VehicleClass(StrEnum):
    CAR = "car"
    VAN = "van"
    AMBULANCE = "ambulance"
    FIRE_APPLIANCE = "fireAppliance"


class ExemptionKind(StrEnum):
    RESTRICTED_TURN = "restrictedTurn"
    BUS_GATE = "busGate"
    LTN_FILTER = "ltnFilter"
    BUS_LANE = "busLane"
    NO_ENTRY = "noEntry"


class VehicleSpecification(ApiModel):
    """The fields of a profile that decide which roads the vehicle may use."""

    vehicle_class: VehicleClass
    width_m: Annotated[float, Field(ge=1.5, le=3.0)]
    height_m: Annotated[float, Field(ge=1.5, le=4.5)]
    length_m: Annotated[float, Field(ge=3, le=14)]
    weight_t: Annotated[float, Field(ge=1, le=32)]
    use_exemptions: bool
    exemption_kinds: Annotated[list[ExemptionKind], Field(max_length=len(ExemptionKind))]


class VehicleProfileFields(VehicleSpecification):
    name: Annotated[UserText, Field(min_length=1, max_length=40)]
    is_active: bool = False
    """Whether this is the active profile of the device that makes the request."""


class VehicleProfile(VehicleProfileFields):
    id: ClientId
