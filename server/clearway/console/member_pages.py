"""One member's page and the actions on it."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Request, Response

from clearway.auth.sessions import revoke_device_session
from clearway.console.audit import record_audit_entry
from clearway.console.dependencies import CurrentAdministrator
from clearway.console.rendering import redirect_with_notice, render_page
from clearway.dependencies import DatabaseSession
from clearway.organisations.members import (
    LastAdministratorError,
    change_role,
    get_member,
    remove_member,
    restore_member,
)
from clearway.organisations.models import Member
from clearway.organisations.schemas import MemberRole
from clearway.organisations.seats import list_member_seats

router = APIRouter(prefix="/members/{member_id:uuid}")


def get_requested_member(
    member_id: UUID, administrator: CurrentAdministrator, session: DatabaseSession
) -> Member:
    return get_member(session, administrator.organisation_id, member_id)


RequestedMember = Annotated[Member, Depends(get_requested_member)]


def get_member_url(member: Member) -> str:
    return f"/console/members/{member.id}"


@router.get("")
def show_member(request: Request, member: RequestedMember, session: DatabaseSession) -> Response:
    context = {"member": member, "seats": list_member_seats(session, member)}
    return render_page(request, "members/detail.html", context)


@router.post("/role")
def submit_role(
    request: Request,
    role: Annotated[MemberRole, Form()],
    member: RequestedMember,
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> Response:
    try:
        change_role(session, member, role)
    except LastAdministratorError as error:
        return redirect_with_notice(request, get_member_url(member), str(error), "danger")
    record_audit_entry(session, administrator, f"Changed a role to {role}", member.email)
    return redirect_with_notice(request, get_member_url(member), f"Role changed to {role}.")


@router.post("/remove")
def submit_removal(
    request: Request,
    member: RequestedMember,
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> Response:
    try:
        remove_member(session, member)
    except LastAdministratorError as error:
        return redirect_with_notice(request, get_member_url(member), str(error), "danger")
    record_audit_entry(session, administrator, "Removed a member", member.email)
    return redirect_with_notice(request, "/console/members", f"{member.email} was removed.")


@router.post("/restore")
def submit_restoration(
    request: Request,
    member: RequestedMember,
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> Response:
    restore_member(session, member)
    record_audit_entry(session, administrator, "Restored a member", member.email)
    return redirect_with_notice(request, get_member_url(member), "Access restored.")


@router.post("/seats/{seat_id:uuid}/free")
def free_seat(
    request: Request,
    seat_id: UUID,
    member: RequestedMember,
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> Response:
    seat = next((seat for seat in list_member_seats(session, member) if seat.id == seat_id), None)
    if seat is not None:
        subject = f"{member.email} on {seat.device_name}"
        record_audit_entry(session, administrator, "Freed a seat", subject)
        revoke_device_session(session, seat.user_id, seat.id)
    return redirect_with_notice(request, get_member_url(member), "The seat is free.")
