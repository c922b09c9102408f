from http import HTTPStatus

from clearway.errors import ClearwayError


class InvalidMapFileError(ClearwayError):
    code = "invalid_map_file"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class ImportInProgressError(ClearwayError):
    code = "import_in_progress"
    status_code = HTTPStatus.CONFLICT
