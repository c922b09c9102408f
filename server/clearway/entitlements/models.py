from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from clearway.accounts.models import User
from clearway.database import Base, create_enum_type
from clearway.entitlements.schemas import EntitlementSource


class PersonalEntitlement(Base):
    """A trial or subscription. A member's entitlement is the organisation's licence instead."""

    __tablename__ = "personal_entitlements"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    source: Mapped[EntitlementSource] = mapped_column(create_enum_type(EntitlementSource))
    expires_at: Mapped[datetime]


class TrialClaim(Base):
    """The keyed hash of an address that has had its trial. It outlives the account."""

    __tablename__ = "trial_claims"

    email_hash: Mapped[str] = mapped_column(primary_key=True)


class Purchase(Base):
    """Binds a store subscription to the one account that it unlocks."""

    __tablename__ = "purchases"

    subscription_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
