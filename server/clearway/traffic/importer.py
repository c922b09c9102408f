"""Import of the operator's file of segment speeds."""

from datetime import datetime
from typing import Annotated

from pydantic import BaseModel, Field
from sqlalchemy import delete
from sqlalchemy.orm import Session

from clearway.csv_files import DECIMAL_COMMA, read_all_rows
from clearway.live_updates.publishing import publish_to_everyone
from clearway.live_updates.schemas import TrafficChanged
from clearway.routing.segment_speeds import SegmentSpeed
from clearway.traffic.models import TrafficEntry
from clearway.traffic.schemas import TrafficKind

MAX_SPEED_KPH = 300
# A feed reports 0 for stationary traffic, which must not close the road to a crew.
STANDSTILL_SPEED_KPH = 1

HEADER_ALIASES = {
    "from_node": ["from", "from node id", "from osm id", "start node"],
    "to_node": ["to", "to node id", "to osm id", "end node"],
    "speed_kph": ["km/h", "kph", "speed", "speed km/h"],
}

NodeId = Annotated[int, Field(gt=0, lt=2**63)]


class SpeedRow(BaseModel):
    from_node: NodeId
    to_node: NodeId
    speed_kph: Annotated[float, Field(ge=0, le=MAX_SPEED_KPH), DECIMAL_COMMA]

    def to_segment_speed(self) -> SegmentSpeed:
        speed_kph = max(STANDSTILL_SPEED_KPH, round(self.speed_kph))
        return SegmentSpeed(self.from_node, self.to_node, speed_kph)


def read_segment_speeds(content: bytes) -> list[SegmentSpeed]:
    rows = read_all_rows(content, SpeedRow, HEADER_ALIASES)
    return [row.value.to_segment_speed() for row in rows]


def replace_imported_speeds(
    session: Session, segment_speeds: list[SegmentSpeed], ends_at: datetime
) -> None:
    session.execute(delete(TrafficEntry).where(TrafficEntry.organisation_id.is_(None)))
    session.add(
        TrafficEntry(kind=TrafficKind.CONGESTION, segment_speeds=segment_speeds, ends_at=ends_at)
    )
    publish_to_everyone(session, TrafficChanged())
