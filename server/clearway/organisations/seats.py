"""Seat accounting. A seat is one unexpired device session of a member who is not removed."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from clearway.accounts.models import User
from clearway.auth.models import DeviceSession
from clearway.auth.sessions import revoke_device_session
from clearway.database import count_rows
from clearway.organisations.errors import SeatLimitReachedError
from clearway.organisations.models import Member, Organisation


def select_seats(organisation_id: UUID) -> Select[DeviceSession]:
    return (
        select(DeviceSession)
        .select_from(DeviceSession)
        .join(User, User.id == DeviceSession.user_id)
        .join(Member, Member.email == User.email)
        .where(
            User.organisation_id == organisation_id,
            Member.removed_at.is_(None),
            DeviceSession.expires_at > func.now(),
        )
    )


def count_seats_used(session: Session, organisation_id: UUID) -> int:
    return count_rows(session, select_seats(organisation_id))


def group_seats_by_member(
    session: Session, organisation_id: UUID, members: Iterable[Member]
) -> dict[UUID, list[DeviceSession]]:
    """Return the signed-in devices of each of `members`, the most recently used first."""
    seats_by_member: dict[UUID, list[DeviceSession]] = {member.id: [] for member in members}
    statement = (
        select_seats(organisation_id)
        .add_columns(Member.id)
        .where(Member.id.in_(list(seats_by_member)))
        .order_by(DeviceSession.last_used_at.desc())
    )
    for seat, member_id in session.execute(statement):
        seats_by_member[member_id].append(seat)
    return seats_by_member


def list_member_seats(session: Session, member: Member) -> list[DeviceSession]:
    return group_seats_by_member(session, member.organisation_id, [member])[member.id]


def check_seat_available(
    session: Session, organisation: Organisation, member: Member, device_id: str
) -> None:
    """Raise unless the device has a seat or one is free. `organisation` must be locked."""
    if any(seat.device_id == device_id for seat in list_member_seats(session, member)):
        return
    if count_seats_used(session, organisation.id) >= organisation.seat_limit:
        raise SeatLimitReachedError(f"All seats are in use: seat_limit={organisation.seat_limit}")


def revoke_excess_seats(session: Session, organisation: Organisation, member: Member) -> None:
    """Sign out as many of a restored member's devices as no longer fit the licence."""
    excess_count = count_seats_used(session, organisation.id) - organisation.seat_limit
    if excess_count > 0:
        for seat in list_member_seats(session, member)[-excess_count:]:
            revoke_device_session(session, seat.user_id, seat.id)
