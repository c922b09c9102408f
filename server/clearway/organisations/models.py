from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from clearway.database import Base, create_enum_type
from clearway.organisations.schemas import LicenceStatus, MemberRole


class Organisation(Base):
    __tablename__ = "organisations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    seat_limit: Mapped[int]
    licence_expires_at: Mapped[datetime]
    # Whether a first sign-in from one of `domains` creates the membership.
    admits_unlisted_addresses: Mapped[bool] = mapped_column(default=True)
    oidc_issuer: Mapped[str]
    oidc_client_id: Mapped[str]
    oidc_client_secret: Mapped[str]

    domains: Mapped[list["OrganisationDomain"]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True, order_by="OrganisationDomain.name"
    )

    @property
    def domain_names(self) -> list[str]:
        return [domain.name for domain in self.domains]

    @property
    def licence_status(self) -> LicenceStatus:
        is_active = self.licence_expires_at > datetime.now(UTC)
        return LicenceStatus.ACTIVE if is_active else LicenceStatus.EXPIRED

    def owns_address(self, email: str) -> bool:
        return any(email.endswith(f"@{name}") for name in self.domain_names)


class OrganisationDomain(Base):
    __tablename__ = "organisation_domains"

    name: Mapped[str] = mapped_column(primary_key=True)
    organisation_id: Mapped[UUID] = mapped_column(
        ForeignKey(Organisation.id, ondelete="CASCADE"), index=True
    )


class Member(Base):
    """An organisation's record of an address.

    It is independent of the `User` with that address: it can precede the first sign-in, and a
    removed member cannot erase the removal by deleting the account.
    """

    __tablename__ = "members"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    organisation_id: Mapped[UUID] = mapped_column(
        ForeignKey(Organisation.id, ondelete="CASCADE"), index=True
    )
    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str] = mapped_column(default="")
    role: Mapped[MemberRole] = mapped_column(
        create_enum_type(MemberRole), default=MemberRole.MEMBER
    )
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    removed_at: Mapped[datetime | None]

    organisation: Mapped[Organisation] = relationship()

    @property
    def is_administrator(self) -> bool:
        return self.role is MemberRole.ADMINISTRATOR and self.removed_at is None
