"""Rendering of console pages. Each domain keeps its own `templates` and `static` directories."""

from collections.abc import Mapping
from datetime import datetime
from http import HTTPStatus
from importlib.metadata import version
from pathlib import Path
from typing import Literal

import jinja2
from fastapi import FastAPI, Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from fastapi.staticfiles import StaticFiles
from jinja2.runtime import Context

CONSOLE_DIRECTORY = Path(__file__).parent
PACKAGE_DIRECTORY = CONSOLE_DIRECTORY.parent
NOTICE_KEY = "console_notice"

BASE_CONTENT_SECURITY_POLICY = (
    "default-src 'self'; object-src 'none'; base-uri 'none'; frame-ancestors 'none'"
)
SECURITY_HEADERS = {
    "Content-Security-Policy": f"{BASE_CONTENT_SECURITY_POLICY}; form-action 'self'",
    "Cache-Control": "no-store",
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}


@jinja2.pass_context
def format_date(context: Context, value: datetime) -> str:
    local_time = value.astimezone(context["time_zone"])
    return f"{local_time.day} {local_time:%b %Y}"


@jinja2.pass_context
def format_datetime(context: Context, value: datetime) -> str:
    return f"{format_date(context, value)}, {value.astimezone(context['time_zone']):%H:%M}"


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"


templates = jinja2.Environment(
    loader=jinja2.FileSystemLoader(sorted(PACKAGE_DIRECTORY.glob("*/templates"))),
    autoescape=True,
    trim_blocks=True,
    lstrip_blocks=True,
)
templates.filters.update(
    date=format_date, datetime=format_datetime, number="{:,}".format, count_of=format_count
)
templates.globals["release"] = version("clearway")


def render_page(
    request: Request,
    template_name: str,
    context: Mapping[str, object] | None = None,
    status_code: int = HTTPStatus.OK,
) -> HTMLResponse:
    # An error page can be rendered outside SessionMiddleware.
    notice = request.session.pop(NOTICE_KEY, None) if "session" in request.scope else None
    html = templates.get_template(template_name).render(
        context or {},
        request=request,
        notice=notice,
        viewer=getattr(request.state, "console_viewer", None),
        time_zone=request.app.state.settings.map_time_zone,
    )
    return HTMLResponse(html, status_code, SECURITY_HEADERS)


def redirect_with_notice(
    request: Request, url: str, message: str, tone: Literal["success", "danger"] = "success"
) -> RedirectResponse:
    """Redirect after a form submission, and show `message` once on the next page."""
    request.session[NOTICE_KEY] = {"message": message, "tone": tone}
    return RedirectResponse(url, HTTPStatus.SEE_OTHER)


def create_csv_response(filename: str, content: bytes) -> Response:
    headers = SECURITY_HEADERS | {"Content-Disposition": f'attachment; filename="{filename}"'}
    return Response(content, headers=headers, media_type="text/csv")


def mount_static_files(app: FastAPI) -> None:
    """Serve `DOMAIN/static` at /console/static/DOMAIN, and the console's own at /console/static."""
    for directory in sorted(PACKAGE_DIRECTORY.glob("*/static")):
        if directory.parent != CONSOLE_DIRECTORY:
            app.mount(f"/console/static/{directory.parent.name}", StaticFiles(directory=directory))
    app.mount("/console/static", StaticFiles(directory=CONSOLE_DIRECTORY / "static"))
