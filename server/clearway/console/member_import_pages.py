from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form, Request, Response, UploadFile
from pydantic import Field, TypeAdapter, ValidationError

from clearway.console.audit import record_audit_entry
from clearway.console.dependencies import CurrentAdministrator
from clearway.console.rendering import format_count, redirect_with_notice, render_page
from clearway.csv_files import InvalidCsvError
from clearway.dependencies import DatabaseSession
from clearway.errors import InvalidRequestError, format_validation_errors
from clearway.organisations.member_import import (
    MAX_IMPORT_ROW_COUNT,
    import_members,
    preview_import,
)
from clearway.organisations.models import Member
from clearway.organisations.schemas import MemberFields

MAX_FILE_MEGABYTES = 2
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
# The preview's form posts the new rows back as percent-encoded JSON.
MAX_CONFIRMATION_BYTES = 4 * MAX_FILE_BYTES

member_list_adapter = TypeAdapter[list[MemberFields]](
    Annotated[list[MemberFields], Field(max_length=MAX_IMPORT_ROW_COUNT)]
)

router = APIRouter(prefix="/members/import")


def render_upload_form(
    request: Request, administrator: Member, error: str | None = None
) -> Response:
    context = {
        "domain_name": administrator.organisation.domain_names[0],
        "max_row_count": MAX_IMPORT_ROW_COUNT,
        "max_file_megabytes": MAX_FILE_MEGABYTES,
        "error": error,
    }
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY if error else HTTPStatus.OK
    return render_page(request, "members/import.html", context, status_code)


@router.get("")
def show_upload_form(request: Request, administrator: CurrentAdministrator) -> Response:
    return render_upload_form(request, administrator)


@router.post("", max_body_size=MAX_FILE_BYTES)
def preview_member_import(
    request: Request,
    file: UploadFile,
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> Response:
    try:
        preview = preview_import(session, administrator.organisation, file.file.read())
    except InvalidCsvError as error:
        return render_upload_form(request, administrator, str(error))
    members_json = member_list_adapter.dump_json([row.value for row in preview.new_rows]).decode()
    context = {"preview": preview, "filename": file.filename, "members_json": members_json}
    return render_page(request, "members/import_preview.html", context)


@router.post(
    "/confirm",
    max_body_size=MAX_CONFIRMATION_BYTES,
    form_limits={"max_part_size": MAX_CONFIRMATION_BYTES},
)
def confirm_member_import(
    request: Request,
    members_json: Annotated[str, Form()],
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> Response:
    try:
        rows = member_list_adapter.validate_json(members_json)
    except ValidationError as error:
        raise InvalidRequestError(format_validation_errors(error.errors())) from error
    members = import_members(session, administrator.organisation, rows)
    summary = format_count(len(members), "member")
    record_audit_entry(session, administrator, "Imported members", summary)
    for member in members:
        if member.is_administrator:
            record_audit_entry(session, administrator, "Added an administrator", member.email)
    return redirect_with_notice(request, "/console/members", f"Imported {summary}.")
