from http import HTTPStatus
from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Form, Request, Response
from fastapi.responses import RedirectResponse
from pydantic import ValidationError
from sqlalchemy import ColumnElement, select

from clearway.console.audit import record_audit_entry
from clearway.console.dependencies import CurrentAdministrator
from clearway.console.pagination import PageNumber, get_page
from clearway.console.rendering import redirect_with_notice, render_page
from clearway.dependencies import DatabaseSession
from clearway.organisations.members import DuplicateMemberError, ForeignDomainError, add_member
from clearway.organisations.models import Member
from clearway.organisations.schemas import MAX_MEMBER_NAME_LENGTH, MemberFields, MemberRole
from clearway.organisations.seats import group_seats_by_member, select_seats
from clearway.schemas import UserText

MAX_SEARCH_LENGTH = 100
SEARCH_TEXT_KEY = "member_search_text"
MESSAGE_BY_FIELD_NAME = {
    "email": "Enter a full email address.",
    "name": f"Enter a name of up to {MAX_MEMBER_NAME_LENGTH} characters.",
}

MemberView = Literal["current", "signed-in", "administrators", "removed", "search"]

router = APIRouter(prefix="/members")


def create_view_filter(
    organisation_id: UUID, view: MemberView, search_text: str
) -> ColumnElement[bool]:
    match view:
        case "current":
            return Member.removed_at.is_(None)
        case "signed-in":
            return Member.id.in_(select_seats(organisation_id).with_only_columns(Member.id))
        case "administrators":
            return Member.role == MemberRole.ADMINISTRATOR
        case "removed":
            return Member.removed_at.is_not(None)
        case "search":
            return (Member.name + " " + Member.email).icontains(search_text, autoescape=True)


@router.get("")
def list_members(
    request: Request,
    administrator: CurrentAdministrator,
    session: DatabaseSession,
    view: MemberView = "current",
    page_number: PageNumber = 1,
) -> Response:
    organisation_id = administrator.organisation_id
    search_text = request.session.get(SEARCH_TEXT_KEY, "") if view == "search" else ""
    statement = select(Member).filter_by(organisation_id=organisation_id).order_by(Member.email)
    view_filter = create_view_filter(organisation_id, view, search_text)
    page = get_page(session, statement.where(view_filter), page_number)
    context = {
        "page": page,
        "view": view,
        "search_text": search_text,
        "max_search_length": MAX_SEARCH_LENGTH,
        "seats_by_member": group_seats_by_member(session, organisation_id, page.items),
    }
    return render_page(request, "members/list.html", context)


@router.post("/search")
async def search_members(
    request: Request,
    _: CurrentAdministrator,
    search_text: Annotated[UserText, Form(max_length=MAX_SEARCH_LENGTH)] = "",
) -> Response:
    """Keep the search text in the cookie, so that no URL or access log holds a member's name."""
    request.session[SEARCH_TEXT_KEY] = search_text
    url = "/console/members?view=search" if search_text else "/console/members"
    return RedirectResponse(url, HTTPStatus.SEE_OTHER)


@router.get("/new")
def show_member_form(request: Request, administrator: CurrentAdministrator) -> Response:
    context = {"organisation": administrator.organisation, "values": {}, "errors": {}}
    return render_page(request, "members/new.html", context)


@router.post("/new")
def submit_member_form(
    request: Request,
    administrator: CurrentAdministrator,
    session: DatabaseSession,
    email: Annotated[str, Form()] = "",
    name: Annotated[str, Form()] = "",
    role: Annotated[MemberRole, Form()] = MemberRole.MEMBER,
) -> Response:
    values = {"email": email, "name": name, "role": role}
    try:
        fields = MemberFields.model_validate(values)
        member = add_member(session, administrator.organisation_id, fields)
    except ValidationError as error:
        field_names = [str(item["loc"][0]) for item in error.errors()]
        errors = {field_name: MESSAGE_BY_FIELD_NAME[field_name] for field_name in field_names}
    except (DuplicateMemberError, ForeignDomainError) as error:
        errors = {"email": str(error)}
    else:
        action = "Added an administrator" if member.is_administrator else "Added a member"
        record_audit_entry(session, administrator, action, member.email)
        return redirect_with_notice(request, "/console/members", f"{member.email} can now sign in.")
    context = {"organisation": administrator.organisation, "values": values, "errors": errors}
    return render_page(request, "members/new.html", context, HTTPStatus.UNPROCESSABLE_ENTITY)
