"""The line protocol of the batch commands: one JSON request in, one JSON response out."""

import codecs
import sys
from collections.abc import Callable
from typing import TypeVar

from pydantic import BaseModel, ValidationError

from clearway.database import DATABASE_UNAVAILABLE_ERRORS, summarise_database_error
from clearway.errors import (
    ClearwayError,
    DatabaseUnavailableError,
    InvalidRequestError,
    format_validation_errors,
)

RequestT = TypeVar("RequestT", bound=BaseModel)


def parse_request(request_type: type[RequestT], line: bytes) -> RequestT:
    try:
        return request_type.model_validate_json(line.removeprefix(codecs.BOM_UTF8))
    except ValidationError as error:
        raise InvalidRequestError(format_validation_errors(error.errors())) from error


def process_json_lines(
    request_type: type[RequestT], handle_request: Callable[[RequestT], BaseModel]
) -> None:
    """Answer each non-blank line of stdin. A failed line gives an error line, not an exit."""
    for line in sys.stdin.buffer:
        if line.isspace():
            continue
        try:
            response = handle_request(parse_request(request_type, line))
        except ClearwayError as error:
            response = error.to_response()
        except DATABASE_UNAVAILABLE_ERRORS as error:
            print(summarise_database_error(error), file=sys.stderr)
            response = DatabaseUnavailableError().to_response()
        # As bytes, because JSON is UTF-8 whatever the locale.
        sys.stdout.buffer.write(f"{response.model_dump_json()}\n".encode())
        sys.stdout.buffer.flush()
