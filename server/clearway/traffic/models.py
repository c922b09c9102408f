from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, BigInteger, ForeignKey, SmallInteger, func
from sqlalchemy.orm import Mapped, mapped_column

from clearway.database import Base, create_enum_type
from clearway.organisations.models import Organisation
from clearway.traffic.schemas import TrafficKind

CLOSED_SPEED_KPH = 0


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
    direction: Mapped[str | None]
    note: Mapped[str | None]
    from_node_ids: Mapped[list[int]] = mapped_column(ARRAY(BigInteger), deferred_group="segments")
    to_node_ids: Mapped[list[int]] = mapped_column(ARRAY(BigInteger), deferred_group="segments")
    speeds_kph: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger), deferred_group="segments")
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    ends_at: Mapped[datetime]
