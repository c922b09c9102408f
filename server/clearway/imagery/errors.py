from http import HTTPStatus

from clearway.errors import ClearwayError


class RejectedPhotoError(ClearwayError):
    """The message is shown, beside the file's name, to the person who supplied the file."""

    code = "rejected_photo"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
