"""Errors as a browser shows them."""

from http import HTTPStatus

from fastapi import Request
from fastapi.responses import HTMLResponse

from clearway.console.rendering import render_page
from clearway.schemas import ErrorDetail

DEFAULT_TITLE = "That didn't work"
# Errors with any other code already carry a message for administrators.
TITLE_AND_MESSAGE_BY_CODE = {
    "not_found": ("Page not found", "The link may be out of date, or the item was deleted."),
    "method_not_allowed": ("Page not found", "This address only receives a form."),
    "invalid_request": (
        DEFAULT_TITLE,
        "Part of the form or link isn't valid. Go back and check it.",
    ),
    "content_too_large": ("That file is too large", "Go back and choose a smaller one."),
    "rate_limited": ("Too many requests", "Wait a few minutes, then try again."),
    "database_unavailable": ("Clearway is unavailable", "Wait a moment, then try again."),
    "overloaded": ("Clearway is busy", "Wait a moment, then try again."),
    "url_too_long": ("Page not found", "That link is too long."),
    "internal_error": ("Something went wrong", "Try again, and tell us if it keeps happening."),
}


def render_error_page(
    request: Request, status_code: HTTPStatus, error: ErrorDetail
) -> HTMLResponse:
    title, message = TITLE_AND_MESSAGE_BY_CODE.get(error.code, (DEFAULT_TITLE, error.message))
    return render_page(request, "error.html", {"title": title, "message": message}, status_code)
