from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from clearway.accounts.models import User
from clearway.database import Base


class UserPlaceList(Base):
    """One user's saved and recent places. They are only ever read and merged as a whole."""

    __tablename__ = "user_place_lists"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    # Serialised `UserPlace` schemas.
    places: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
