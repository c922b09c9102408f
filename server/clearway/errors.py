"""Typed errors. Each becomes `{"error": {"code", "message"}}` over HTTP and in batch commands."""

from collections.abc import Iterable, Mapping
from http import HTTPStatus
from typing import Any, ClassVar

from clearway.schemas import ErrorDetail, ErrorResponse


class ClearwayError(Exception):
    """Base class of expected failures. `code` is part of the API; the message is not."""

    code: ClassVar[str]
    status_code: ClassVar[HTTPStatus]

    def __init__(self, message: str, headers: Mapping[str, str] | None = None) -> None:
        super().__init__(message)
        self.headers = headers

    def to_response(self) -> ErrorResponse:
        return ErrorResponse(error=ErrorDetail(code=self.code, message=str(self)))


class InvalidRequestError(ClearwayError):
    code = "invalid_request"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class NotFoundError(ClearwayError):
    code = "not_found"
    status_code = HTTPStatus.NOT_FOUND


class DatabaseUnavailableError(ClearwayError):
    code = "database_unavailable"
    status_code = HTTPStatus.SERVICE_UNAVAILABLE

    def __init__(self) -> None:
        super().__init__("PostgreSQL is unreachable or overloaded; retry the request")


class InternalError(ClearwayError):
    code = "internal_error"
    status_code = HTTPStatus.INTERNAL_SERVER_ERROR


def format_validation_errors(errors: Iterable[Mapping[str, Any]]) -> str:
    """Join pydantic's `errors` as "field: reason", without the submitted values."""
    return "; ".join(
        f"{'.'.join(map(str, error['loc'])) or 'body'}: {error['msg']}" for error in errors
    )
