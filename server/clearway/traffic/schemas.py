"""Request and response bodies of the traffic endpoint."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import with_config

from clearway.schemas import ApiModel, Position


class TrafficKind(StrEnum):
    CLOSURE = "closure"
    CONGESTION = "congestion"


class TrafficRequest(ApiModel):
    crew_position: Position | None = None
    """Selects the nearby part of the imported speeds, which are omitted without it."""


# A response has thousands of these, and a dataclass is far cheaper than a model.
@with_config(ApiModel.model_config)
@dataclass(frozen=True, slots=True)
class TrafficStretch:
    """The affected part of one directed edge of the road graph."""

    edge_index: int
    """Valid only in a graph or pack of the response's `dataVersion`."""
    start_dm: int
    """Decimetres from the start of the edge."""
    end_dm: int
    polyline: str
    """In the direction of travel, encoded at precision 6."""
    delay_ds: int
    """The time that congestion adds, in tenths of a second, or -1 for a closure."""


class TrafficCondition(ApiModel):
    id: UUID
    kind: TrafficKind
    road_name: str | None
    note: str | None
    ends_at: datetime
    stretches: list[TrafficStretch]


class TrafficConditions(ApiModel):
    data_version: str
    conditions: list[TrafficCondition]
