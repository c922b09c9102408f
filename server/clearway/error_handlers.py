"""Conversion of exceptions to the API's error body."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from clearway.errors import (
    ClearwayError,
    DatabaseUnavailableError,
    InvalidRequestError,
    format_validation_errors,
)
from clearway.schemas import ErrorDetail, ErrorResponse

logger = logging.getLogger(__name__)


def create_error_response(error: ClearwayError) -> JSONResponse:
    return JSONResponse(error.to_response().model_dump(), error.status_code, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ClearwayError)
    async def handle_clearway_error(_: Request, error: ClearwayError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return create_error_response(InvalidRequestError(format_validation_errors(error.errors())))

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        logger.error("Database unavailable: %s", error)
        return create_error_response(
            DatabaseUnavailableError("PostgreSQL is unreachable or overloaded; retry the request")
        )

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
        detail = ErrorDetail(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        body = ErrorResponse(error=detail).model_dump()
        return JSONResponse(body, error.status_code, error.headers)
