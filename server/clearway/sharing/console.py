"""The console's list and export of an organisation's share events."""

from datetime import date
from http import HTTPStatus
from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Depends, Request, Response
from pydantic import BeforeValidator
from sqlalchemy import Date, Select, func, select

from clearway.console.audit import record_audit_entry
from clearway.console.dependencies import CurrentAdministrator
from clearway.console.pagination import PageNumber, get_page
from clearway.console.rendering import create_csv_response, format_count, render_page
from clearway.csv_files import write_csv
from clearway.database import count_rows
from clearway.dependencies import AppSettings, DatabaseSession
from clearway.errors import ClearwayError
from clearway.sharing.models import ShareEventRecord
from clearway.sharing.service import get_retention_start

MAX_EXPORT_ROW_COUNT = 50_000
COORDINATE_DECIMAL_PLACES = 5
EXPORT_HEADINGS = ("Time", "Member", "Road", "Heading", "Latitude", "Longitude", "Three words")

# A browser submits an empty date field as an empty string.
OptionalDate = Annotated[date | None, BeforeValidator(lambda value: value or None)]

router = APIRouter(prefix="/shared-locations")


class ExportTooLargeError(ClearwayError):
    code = "export_too_large"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


async def select_share_events(
    administrator: CurrentAdministrator,
    settings: AppSettings,
    first_day: OptionalDate = None,
    last_day: OptionalDate = None,
) -> Select[ShareEventRecord]:
    local_day = func.timezone(settings.map_time_zone.key, ShareEventRecord.at).cast(Date)
    return (
        select(ShareEventRecord)
        .where(
            ShareEventRecord.organisation_id == administrator.organisation_id,
            ShareEventRecord.at >= get_retention_start(settings),
            local_day.between(first_day or date.min, last_day or date.max),
        )
        .order_by(ShareEventRecord.at.desc(), ShareEventRecord.id)
    )


ShareEventQuery = Annotated[Select[ShareEventRecord], Depends(select_share_events)]


def create_export_row(event: ShareEventRecord, time_zone: ZoneInfo) -> list[object]:
    return [
        event.at.astimezone(time_zone).isoformat(timespec="seconds"),
        event.user.email,
        event.road_name,
        event.heading,
        round(event.lat, COORDINATE_DECIMAL_PLACES),
        round(event.lon, COORDINATE_DECIMAL_PLACES),
        event.three_words,
    ]


@router.get("")
def list_share_events(
    request: Request,
    statement: ShareEventQuery,
    session: DatabaseSession,
    settings: AppSettings,
    page_number: PageNumber = 1,
) -> Response:
    context = {
        "page": get_page(session, statement, page_number),
        "retention_days": settings.share_event_retention_days,
    }
    return render_page(request, "sharing/list.html", context)


@router.post("/export")
def export_share_events(
    statement: ShareEventQuery,
    administrator: CurrentAdministrator,
    session: DatabaseSession,
    settings: AppSettings,
) -> Response:
    if count_rows(session, statement) > MAX_EXPORT_ROW_COUNT:
        raise ExportTooLargeError(
            f"An export holds up to {MAX_EXPORT_ROW_COUNT:,} locations. Choose fewer days."
        )
    rows = [
        create_export_row(event, settings.map_time_zone) for event in session.scalars(statement)
    ]
    subject = format_count(len(rows), "location")
    record_audit_entry(session, administrator, "Exported shared locations", subject)
    return create_csv_response("shared-locations.csv", write_csv(EXPORT_HEADINGS, rows))
