from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Request, Response
from sqlalchemy import Select, select

from clearway.console.audit import record_audit_entry
from clearway.console.dependencies import CurrentAdministrator
from clearway.console.models import AuditEntry
from clearway.console.pagination import PageNumber, get_page
from clearway.console.rendering import redirect_with_notice, render_page
from clearway.database import count_rows
from clearway.dependencies import DatabaseSession
from clearway.organisations.members import select_current_members
from clearway.organisations.schemas import MemberRole
from clearway.organisations.seats import count_seats_used

RECENT_ENTRY_COUNT = 5

router = APIRouter()


def select_audit_entries(organisation_id: UUID) -> Select[AuditEntry]:
    return (
        select(AuditEntry).filter_by(organisation_id=organisation_id).order_by(AuditEntry.id.desc())
    )


@router.get("")
def show_overview(
    request: Request, administrator: CurrentAdministrator, session: DatabaseSession
) -> Response:
    organisation = administrator.organisation
    members = select_current_members(organisation.id)
    recent_entries = select_audit_entries(organisation.id).limit(RECENT_ENTRY_COUNT)
    context = {
        "organisation": organisation,
        "seats_used": count_seats_used(session, organisation.id),
        "member_count": count_rows(session, members),
        "administrator_count": count_rows(
            session, members.filter_by(role=MemberRole.ADMINISTRATOR)
        ),
        "recent_entries": session.scalars(recent_entries).all(),
    }
    return render_page(request, "overview.html", context)


@router.post("/sign-in-policy")
def change_sign_in_policy(
    request: Request,
    admits_unlisted_addresses: Annotated[bool, Form()],
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> Response:
    administrator.organisation.admits_unlisted_addresses = admits_unlisted_addresses
    policy = "Anyone with a work address" if admits_unlisted_addresses else "Only listed members"
    record_audit_entry(session, administrator, "Changed who can sign in", policy)
    return redirect_with_notice(request, "/console", f"{policy} can now sign in.")


@router.get("/audit-log")
def show_audit_log(
    request: Request,
    administrator: CurrentAdministrator,
    session: DatabaseSession,
    page_number: PageNumber = 1,
) -> Response:
    page = get_page(session, select_audit_entries(administrator.organisation_id), page_number)
    return render_page(request, "audit_log.html", {"page": page})
