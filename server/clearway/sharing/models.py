from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from clearway.accounts.models import User
from clearway.database import Base
from clearway.organisations.models import Organisation


class ShareEventRecord(Base):
    __tablename__ = "share_events"
    __table_args__ = (Index(None, "organisation_id", "at"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    # Stored per event, so an employer never sees what a user shared before joining it.
    organisation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Organisation.id, ondelete="CASCADE")
    )
    at: Mapped[datetime]
    lat: Mapped[float]
    lon: Mapped[float]
    road_name: Mapped[str | None]
    heading: Mapped[int | None]
    three_words: Mapped[str | None]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
