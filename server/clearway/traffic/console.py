"""The console pages where an administrator enters and ends closures and congestion.

Every step is a POST, which keeps search text and coordinates out of URLs.
"""

from datetime import datetime, timedelta
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Request, Response
from sqlalchemy import Select
from sqlalchemy.orm import Session

from clearway.console.audit import record_audit_entry
from clearway.console.dependencies import CurrentAdministrator
from clearway.console.pagination import PageNumber, get_page
from clearway.console.rendering import redirect_with_notice, render_page
from clearway.database import count_rows
from clearway.dependencies import AppSettings, DatabaseSession
from clearway.live_updates.publishing import publish_to_organisation
from clearway.live_updates.schemas import TrafficChanged
from clearway.organisations.models import Member
from clearway.places.schemas import MAX_QUERY_LENGTH, PlaceSearchRequest
from clearway.places.search import run_search
from clearway.routing.dependencies import ActiveGraph
from clearway.routing.graph import Graph
from clearway.traffic import editor, road_map
from clearway.traffic.editor import EntryForm
from clearway.traffic.models import TrafficEntry
from clearway.traffic.road_map import MapView
from clearway.traffic.schemas import TrafficKind
from clearway.traffic.service import select_current_entries

LIST_PATH = "/console/traffic"
DEFAULT_DURATION = timedelta(hours=2)
MAX_ENTRIES_PER_ORGANISATION = 500
AUDIT_NOUNS = {TrafficKind.CLOSURE: "a closure", TrafficKind.CONGESTION: "congestion"}

router = APIRouter(prefix="/traffic")


def select_own_entries(administrator: Member) -> Select[TrafficEntry]:
    organisation_id = administrator.organisation_id
    return select_current_entries(organisation_id).filter_by(organisation_id=organisation_id)


def parse_coordinates(query: str) -> MapView | None:
    try:
        lat, lon = map(float, query.replace(",", " ").split())
        return MapView(lat=lat, lon=lon)
    except ValueError:
        return None


def announce_change(
    session: Session, administrator: Member, verb: str, entry: TrafficEntry
) -> None:
    subject = f"{entry.road_name} ({entry.extent_label})"
    record_audit_entry(session, administrator, f"{verb} {AUDIT_NOUNS[entry.kind]}", subject)
    publish_to_organisation(session, administrator.organisation_id, TrafficChanged())


def render_editor(
    request: Request, session: Session, graph: Graph, form: EntryForm, errors: dict[str, str]
) -> Response:
    default_end = datetime.now(request.app.state.settings.map_time_zone) + DEFAULT_DURATION
    roads = editor.list_road_groups(graph, form)
    context = {
        "form": form,
        "errors": errors,
        "roads": roads,
        "label_baselines": editor.lay_out_road_names(roads, form.view),
        "building_paths": road_map.load_building_paths(session, form.view),
        "selected_keys": set(form.stretch_keys),
        "default_ends_at": f"{default_end:%Y-%m-%dT%H:%M}",
        "condition_labels": editor.CONDITION_LABELS_BY_SPEED_KPH,
        "max_note_length": editor.MAX_NOTE_LENGTH,
        "road_map": road_map,
    }
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY if errors else HTTPStatus.OK
    return render_page(request, "traffic/editor.html", context, status_code)


@router.get("")
def show_entries(
    request: Request,
    administrator: CurrentAdministrator,
    session: DatabaseSession,
    page_number: PageNumber = 1,
) -> Response:
    context = {
        "page": get_page(session, select_own_entries(administrator), page_number),
        "condition_labels": editor.CONDITION_LABELS_BY_SPEED_KPH,
    }
    return render_page(request, "traffic/list.html", context)


@router.api_route("/search", methods=["GET", "POST"])
def search_roads(
    request: Request,
    _administrator: CurrentAdministrator,
    session: DatabaseSession,
    query: Annotated[str, Form(max_length=MAX_QUERY_LENGTH)] = "",
) -> Response:
    coordinates = parse_coordinates(query)
    is_text = query != "" and coordinates is None
    places = run_search(session, PlaceSearchRequest(query=query)).places if is_text else []
    context = {"query": query, "coordinates": coordinates, "places": places}
    return render_page(request, "traffic/search.html", context)


@router.post("/editor")
def show_editor(
    request: Request,
    form: Annotated[EntryForm, Form()],
    _administrator: CurrentAdministrator,
    session: DatabaseSession,
    graph: ActiveGraph,
) -> Response:
    return render_editor(request, session, graph, form, errors={})


@router.post("")
def add_entry(
    request: Request,
    form: Annotated[EntryForm, Form()],
    administrator: CurrentAdministrator,
    session: DatabaseSession,
    graph: ActiveGraph,
    settings: AppSettings,
) -> Response:
    selection = editor.resolve_selection(graph, form)
    errors = editor.find_form_errors(form, selection, settings.map_time_zone)
    if count_rows(session, select_own_entries(administrator)) >= MAX_ENTRIES_PER_ORGANISATION:
        errors["stretch_keys"] = f"You have {MAX_ENTRIES_PER_ORGANISATION} entries. End one first."
    if errors:
        return render_editor(request, session, graph, form, errors)

    entry = editor.create_entry(form, selection, settings.map_time_zone)
    entry.organisation_id = administrator.organisation_id
    session.add(entry)
    announce_change(session, administrator, "Added", entry)
    return redirect_with_notice(request, LIST_PATH, f"{entry.kind.title()} sent to your crews.")


@router.post("/{entry_id}/end")
def end_entry(
    request: Request, entry_id: UUID, administrator: CurrentAdministrator, session: DatabaseSession
) -> Response:
    entry = session.scalar(select_own_entries(administrator).filter_by(id=entry_id))
    if entry is None:
        return redirect_with_notice(request, LIST_PATH, "That entry has already ended.")
    session.delete(entry)
    announce_change(session, administrator, "Ended", entry)
    return redirect_with_notice(request, LIST_PATH, f"{entry.kind.title()} ended.")
