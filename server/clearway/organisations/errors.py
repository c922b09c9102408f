"""An employer's refusals. The app shows "Ask your administrator" for each."""

from http import HTTPStatus

from clearway.errors import ClearwayError


class WorkAccessError(ClearwayError):
    status_code = HTTPStatus.FORBIDDEN


class MemberRemovedError(WorkAccessError):
    code = "member_removed"

    def __init__(self) -> None:
        super().__init__("An administrator removed this member from the organisation")


class MemberNotListedError(WorkAccessError):
    code = "member_not_listed"


class SeatLimitReachedError(WorkAccessError):
    code = "seat_limit_reached"


class LicenceExpiredError(WorkAccessError):
    code = "licence_expired"

    def __init__(self) -> None:
        super().__init__("The organisation's licence has expired")
