"""Messages of the live-update WebSocket. Delivery is best effort: HTTP remains the authority."""

from typing import Annotated, Literal

from pydantic import ConfigDict, Field, RootModel

from clearway.schemas import ApiModel


class LiveEvent(ApiModel):
    # Makes `type` a required property in OpenAPI although it has a default.
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


class Subscribed(LiveEvent):
    """Events flow from now on. Earlier ones may have been missed, so refetch what they cover."""

    type: Literal["subscribed"] = "subscribed"


class EntitlementChanged(LiveEvent):
    type: Literal["entitlementChanged"] = "entitlementChanged"


class TrafficChanged(LiveEvent):
    type: Literal["trafficChanged"] = "trafficChanged"


class MapVersionChanged(LiveEvent):
    type: Literal["mapVersionChanged"] = "mapVersionChanged"
    data_version: str


class RegionPackProgress(LiveEvent):
    type: Literal["regionPackProgress"] = "regionPackProgress"
    region_id: str
    status: Literal["queued", "building", "ready", "failed"]
    progress: Annotated[float, Field(ge=0, le=1)]


AnyLiveEvent = Annotated[
    Subscribed | EntitlementChanged | TrafficChanged | MapVersionChanged | RegionPackProgress,
    Field(discriminator="type"),
]


class LiveUpdate(RootModel[AnyLiveEvent]):
    """One message from the server."""


class SubscriptionRequest(ApiModel):
    """The client's only message. It carries the token so that no URL or log does."""

    token: str


class Notification(ApiModel):
    """The NOTIFY payload that carries an event to every API process."""

    topic: str
    event: AnyLiveEvent
