"""Membership changes. The console shows these errors' messages to administrators."""

from datetime import UTC, datetime
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from clearway.accounts.service import find_user
from clearway.database import count_rows
from clearway.errors import ClearwayError, NotFoundError
from clearway.live_updates.publishing import publish_to_user
from clearway.live_updates.schemas import EntitlementChanged
from clearway.organisations.errors import MemberNotListedError, MemberRemovedError
from clearway.organisations.models import Member, Organisation
from clearway.organisations.schemas import MemberFields, MemberRole
from clearway.organisations.seats import revoke_excess_seats
from clearway.organisations.service import lock_organisation


class ForeignDomainError(ClearwayError):
    code = "foreign_domain"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class DuplicateMemberError(ClearwayError):
    code = "duplicate_member"
    status_code = HTTPStatus.CONFLICT


class LastAdministratorError(ClearwayError):
    code = "last_administrator"
    status_code = HTTPStatus.CONFLICT


def select_current_members(organisation_id: UUID) -> Select[Member]:
    return select(Member).filter_by(organisation_id=organisation_id, removed_at=None)


def find_member(session: Session, organisation_id: UUID, email: str) -> Member | None:
    return session.scalar(select(Member).filter_by(organisation_id=organisation_id, email=email))


def get_member(session: Session, organisation_id: UUID, member_id: UUID) -> Member:
    member = session.scalar(select(Member).filter_by(organisation_id=organisation_id, id=member_id))
    if member is None:
        raise NotFoundError(f"The organisation has no member with id={member_id}")
    return member


def format_domain_suffixes(organisation: Organisation) -> str:
    return " or ".join(f"@{name}" for name in organisation.domain_names)


def check_email_domain(organisation: Organisation, email: str) -> None:
    if not organisation.owns_address(email):
        raise ForeignDomainError(f"The address must end in {format_domain_suffixes(organisation)}.")


def check_other_administrator_exists(session: Session, member: Member) -> None:
    lock_organisation(session, member.organisation_id)
    session.refresh(member)
    other_administrators = select_current_members(member.organisation_id).where(
        Member.role == MemberRole.ADMINISTRATOR, Member.id != member.id
    )
    if member.is_administrator and count_rows(session, other_administrators) == 0:
        raise LastAdministratorError(
            "This is the only administrator. Make someone else an administrator first."
        )


def publish_membership_change(session: Session, member: Member) -> None:
    if user := find_user(session, member.email):
        publish_to_user(session, user.id, EntitlementChanged())


def add_member(session: Session, organisation_id: UUID, fields: MemberFields) -> Member:
    """Add a member, or restore the removed one with that address."""
    check_email_domain(lock_organisation(session, organisation_id), fields.email)
    member = find_member(session, organisation_id, fields.email)
    if member is None:
        member = Member(organisation_id=organisation_id, **fields.model_dump())
        session.add(member)
    elif member.removed_at is None:
        raise DuplicateMemberError(f"{fields.email} is already a member.")
    else:
        restore_member(session, member)
        member.name = fields.name or member.name
        member.role = fields.role
    session.flush()
    return member


def restore_member(session: Session, member: Member) -> None:
    organisation = lock_organisation(session, member.organisation_id)
    if member.removed_at is not None:
        member.removed_at = None
        revoke_excess_seats(session, organisation, member)
        publish_membership_change(session, member)


def remove_member(session: Session, member: Member) -> None:
    """End the member's access. The sessions remain, so the app gets a 403 rather than a 401."""
    check_other_administrator_exists(session, member)
    member.removed_at = datetime.now(UTC)
    member.role = MemberRole.MEMBER
    publish_membership_change(session, member)


def change_role(session: Session, member: Member, role: MemberRole) -> None:
    if member.removed_at is not None:
        raise MemberRemovedError
    if role is not MemberRole.ADMINISTRATOR:
        check_other_administrator_exists(session, member)
    member.role = role


def appoint_administrator(session: Session, organisation_id: UUID, email: str) -> Member:
    """Make `email` an administrator, whether it is a current member, a removed one or new."""
    fields = MemberFields(email=email, role=MemberRole.ADMINISTRATOR)
    member = find_member(session, organisation_id, fields.email)
    if member is None or member.removed_at is not None:
        return add_member(session, organisation_id, fields)
    change_role(session, member, fields.role)
    return member


def admit_member(session: Session, organisation: Organisation, email: str, name: str) -> Member:
    """Return the membership of an address that the organisation's provider has vouched for."""
    member = find_member(session, organisation.id, email)
    if member is None:
        if not organisation.admits_unlisted_addresses:
            raise MemberNotListedError("The organisation admits only addresses on its member list")
        return add_member(session, organisation.id, MemberFields(email=email, name=name))
    if member.removed_at is not None:
        raise MemberRemovedError
    member.name = member.name or name
    return member
