"""The console page where an administrator uploads, lists and deletes street photos."""

from functools import partial
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response
from sqlalchemy import Select, select
from sqlalchemy.orm import Session
from starlette.datastructures import UploadFile

from clearway.console.audit import record_audit_entry
from clearway.console.dependencies import CurrentAdministrator
from clearway.console.pagination import Page, PageNumber, get_page
from clearway.console.rendering import format_count, redirect_with_notice, render_page
from clearway.database import count_rows
from clearway.dependencies import AppSettings, DatabaseSession
from clearway.errors import NotFoundError
from clearway.imagery.encoding import MAX_FILE_MEGABYTES
from clearway.imagery.models import StreetPhoto
from clearway.imagery.signed_urls import create_signed_path
from clearway.imagery.store import PhotoImporter, get_photo_path

LIST_PATH = "/console/imagery"
MAX_FILES_PER_UPLOAD = 20
MAX_UPLOAD_MEGABYTES = 200
MAX_PHOTOS_PER_ORGANISATION = 50_000

router = APIRouter(prefix="/imagery")


async def read_uploads(request: Request, _administrator: CurrentAdministrator) -> list[UploadFile]:
    """Unlike a `File` parameter, this leaves the body unread if there is no console cookie."""
    form = await request.form()
    # A browser sends one part with no file name when nothing is chosen.
    return [
        part for part in form.getlist("photos") if isinstance(part, UploadFile) and part.filename
    ]


def select_photos(organisation_id: UUID) -> Select[StreetPhoto]:
    return (
        select(StreetPhoto)
        .where(StreetPhoto.organisation_id == organisation_id)
        .order_by(StreetPhoto.created_at.desc(), StreetPhoto.file_name, StreetPhoto.id)
    )


def find_upload_error(session: Session, organisation_id: UUID, file_count: int) -> str | None:
    if file_count == 0:
        return "Choose at least one photo."
    if file_count > MAX_FILES_PER_UPLOAD:
        return f"You chose {file_count} files. Upload at most {MAX_FILES_PER_UPLOAD} at a time."
    stored_count = count_rows(session, select_photos(organisation_id))
    if stored_count + file_count > MAX_PHOTOS_PER_ORGANISATION:
        return f"You can keep {MAX_PHOTOS_PER_ORGANISATION:,} photos. Delete some first."
    return None


def summarise_upload(importer: PhotoImporter) -> str:
    summary = f"Added {format_count(len(importer.added_file_names), 'photo')}."
    if importer.duplicate_file_names:
        summary += f" Skipped {len(importer.duplicate_file_names)} that you already had."
    return summary


def render_photo_list(
    request: Request, page: Page[StreetPhoto], **upload_outcome: object
) -> Response:
    context = {
        "page": page,
        "create_signed_path": partial(create_signed_path, request.app.state.settings),
        "max_file_count": MAX_FILES_PER_UPLOAD,
        "max_file_megabytes": MAX_FILE_MEGABYTES,
        "max_upload_megabytes": MAX_UPLOAD_MEGABYTES,
    }
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY if upload_outcome else HTTPStatus.OK
    return render_page(request, "imagery/list.html", context | upload_outcome, status_code)


@router.get("")
def show_photos(
    request: Request,
    administrator: CurrentAdministrator,
    session: DatabaseSession,
    page_number: PageNumber = 1,
) -> Response:
    page = get_page(session, select_photos(administrator.organisation_id), page_number)
    return render_photo_list(request, page)


@router.post("", max_body_size=MAX_UPLOAD_MEGABYTES * 1_000_000)
def upload_photos(
    request: Request,
    administrator: CurrentAdministrator,
    uploads: Annotated[list[UploadFile], Depends(read_uploads)],
    session: DatabaseSession,
    settings: AppSettings,
) -> Response:
    own_photos = select_photos(administrator.organisation_id)
    if error := find_upload_error(session, administrator.organisation_id, len(uploads)):
        return render_photo_list(request, get_page(session, own_photos, 1), error=error)

    importer = PhotoImporter(session, settings.data_directory, administrator.organisation_id)
    for upload in uploads:
        importer.import_file(str(upload.filename), upload.file)
    for file_name in importer.added_file_names:
        record_audit_entry(session, administrator, "Uploaded a street photo", file_name)

    summary = summarise_upload(importer)
    if importer.rejections:
        page = get_page(session, own_photos, 1)
        return render_photo_list(request, page, importer=importer, summary=summary)
    return redirect_with_notice(request, LIST_PATH, summary)


@router.post("/{photo_id}/delete")
def delete_photo(
    request: Request,
    photo_id: UUID,
    administrator: CurrentAdministrator,
    session: DatabaseSession,
    settings: AppSettings,
) -> Response:
    photo = session.scalar(select_photos(administrator.organisation_id).filter_by(id=photo_id))
    if photo is None:
        raise NotFoundError(f"The organisation has no photo with photo_id={photo_id}")
    session.delete(photo)
    record_audit_entry(session, administrator, "Deleted a street photo", photo.file_name)
    # Committing first means that a failure cannot leave a row without its file.
    session.commit()
    get_photo_path(settings.data_directory, photo_id).unlink(missing_ok=True)
    return redirect_with_notice(request, LIST_PATH, "Photo deleted.")
