"""Conversion of exceptions to the API's error body, or to a page where a browser is the client."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from clearway.console.error_pages import render_error_page
from clearway.database import DATABASE_UNAVAILABLE_ERRORS, summarise_database_error
from clearway.errors import (
    ClearwayError,
    DatabaseUnavailableError,
    InternalError,
    InvalidRequestError,
    format_validation_errors,
)
from clearway.schemas import ErrorDetail, ErrorResponse

BROWSER_PATH_PREFIXES = ("/console", "/auth/sso/callback")

logger = logging.getLogger(__name__)


def create_response(
    request: Request,
    status_code: HTTPStatus,
    detail: ErrorDetail,
    headers: Mapping[str, str] | None,
) -> Response:
    if not request.scope["path"].startswith(BROWSER_PATH_PREFIXES):
        return JSONResponse(ErrorResponse(error=detail).model_dump(), status_code, headers)
    page = render_error_page(request, status_code, detail)
    page.headers.update(headers or {})
    return page


def create_error_response(request: Request, error: ClearwayError) -> Response:
    return create_response(request, error.status_code, error.to_response().error, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ClearwayError)
    async def handle_clearway_error(request: Request, error: ClearwayError) -> Response:
        return create_error_response(request, error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        message = format_validation_errors(error.errors())
        return create_error_response(request, InvalidRequestError(message))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> Response:
        status_code = HTTPStatus(error.status_code)
        detail = ErrorDetail(code=status_code.name.lower(), message=error.detail)
        return create_response(request, status_code, detail, error.headers)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _: Exception) -> Response:
        return create_error_response(request, InternalError("The server's log has the traceback"))

    async def handle_database_error(request: Request, error: Exception) -> Response:
        logger.error("Database unavailable: %s", summarise_database_error(error))
        return create_error_response(request, DatabaseUnavailableError())

    for error_type in DATABASE_UNAVAILABLE_ERRORS:
        app.add_exception_handler(error_type, handle_database_error)
