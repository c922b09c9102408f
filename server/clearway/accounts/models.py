from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from clearway.accounts.schemas import AuthMethod
from clearway.database import Base
from clearway.organisations.models import Organisation


class User(Base):
    """An account. Every table of a user's data references it with ON DELETE CASCADE."""

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    organisation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Organisation.id, ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    @property
    def auth_method(self) -> AuthMethod:
        return AuthMethod.SSO if self.organisation_id else AuthMethod.EMAIL
