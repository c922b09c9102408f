from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from clearway.accounts.models import User
from clearway.database import Base
from clearway.organisations.models import Organisation


class DeviceSession(Base):
    """One signed-in device, which for a member is one seat. Deleting it revokes its token."""

    __tablename__ = "device_sessions"
    __table_args__ = (UniqueConstraint("user_id", "device_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    device_id: Mapped[str]
    device_name: Mapped[str]
    active_vehicle_id: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    last_used_at: Mapped[datetime] = mapped_column(server_default=func.now())
    expires_at: Mapped[datetime]


class EmailCode(Base):
    """The latest six-digit code sent to an address."""

    __tablename__ = "email_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class SsoCode(Base):
    """The single-use code that the deep link carries from the browser to the app."""

    __tablename__ = "sso_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    code_challenge: Mapped[str]
    organisation_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id, ondelete="CASCADE"))
    email: Mapped[str]
    name: Mapped[str]
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    """Written by `clearway.rate_limits` on every request; unlogged, so it never waits for fsync."""

    __tablename__ = "rate_limit_counters"
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
