from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, BigInteger, ForeignKey, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from clearway.database import Base, create_enum_type
from clearway.organisations.models import Organisation
from clearway.routing.segment_speeds import SegmentSpeed
from clearway.traffic.schemas import TrafficKind


class TrafficEntry(Base):
    """A closure or congestion entered in the console, or one imported file of speeds.

    The three arrays are parallel, with one item per directed segment. OSM node ids, unlike edge
    indexes, remain valid after a new map import.
    """

    __tablename__ = "traffic_entries"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # NULL for the operator's import, which applies to every user.
    organisation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Organisation.id, ondelete="CASCADE"), index=True
    )
    kind: Mapped[TrafficKind] = mapped_column(create_enum_type(TrafficKind))
    road_name: Mapped[str | None]
    # For the console's list, e.g. "240 m, northbound".
    extent_label: Mapped[str | None]
    note: Mapped[str | None]
    from_node_ids: Mapped[list[int]] = mapped_column(ARRAY(BigInteger))
    to_node_ids: Mapped[list[int]] = mapped_column(ARRAY(BigInteger))
    speeds_kph: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    ends_at: Mapped[datetime]

    @property
    def segment_speeds(self) -> list[SegmentSpeed]:
        return list(map(SegmentSpeed, self.from_node_ids, self.to_node_ids, self.speeds_kph))

    @segment_speeds.setter
    def segment_speeds(self, segments: list[SegmentSpeed]) -> None:
        self.from_node_ids = [segment.from_node_id for segment in segments]
        self.to_node_ids = [segment.to_node_id for segment in segments]
        self.speeds_kph = [segment.speed_kph for segment in segments]
