"""Seat accounting. A seat is one unexpired device session of a member who is not removed."""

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


def list_member_seats(session: Session, member: Member) -> list[DeviceSession]:
    """Return the member's signed-in devices, the most recently used first."""
    statement = select_seats(member.organisation_id).where(Member.id == member.id)
    return list(session.scalars(statement.order_by(DeviceSession.last_used_at.desc())))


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
