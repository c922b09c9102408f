"""Authentication and CSRF protection of console pages."""

import secrets
from dataclasses import dataclass
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from sqlalchemy import func, select

from clearway.auth.sessions import get_user_rate_limit
from clearway.auth.tokens import TokenAudience, UnauthenticatedError, decode_token
from clearway.console.models import ConsoleSession
from clearway.dependencies import AppSettings, DatabaseEngine, DatabaseSession
from clearway.errors import ClearwayError
from clearway.organisations.models import Member
from clearway.rate_limits import enforce_rate_limit

SESSION_COOKIE_NAME = "clearway_console"
SIGN_IN_PATH = "/console/sign-in"
SAFE_METHODS = ("GET", "HEAD")


class SignInRequiredError(ClearwayError):
    code = "sign_in_required"
    status_code = HTTPStatus.SEE_OTHER

    def __init__(self) -> None:
        super().__init__("Sign in to continue.", headers={"Location": SIGN_IN_PATH})


class InvalidCsrfTokenError(ClearwayError):
    code = "invalid_csrf_token"
    status_code = HTTPStatus.FORBIDDEN


@dataclass(frozen=True)
class ConsoleViewer:
    """The signed-in administrator, as the layout and its forms need it."""

    email: str
    organisation_name: str
    csrf_token: str


def get_console_session_id(request: Request, engine: DatabaseEngine, settings: AppSettings) -> UUID:
    """Return the session that the cookie names, and count the request against its rate limit."""
    token = request.cookies.get(SESSION_COOKIE_NAME, "")
    try:
        session_id = UUID(decode_token(settings.secret_key, TokenAudience.CONSOLE, token)["sid"])
    except UnauthenticatedError as error:
        raise SignInRequiredError from error
    enforce_rate_limit(engine, get_user_rate_limit(settings), session_id)
    return session_id


async def read_csrf_token(request: Request) -> bytes:
    form = await request.form()
    return str(form.get("csrf_token", "")).encode()


def get_console_session(
    request: Request,
    session_id: Annotated[UUID, Depends(get_console_session_id)],
    csrf_token: Annotated[bytes, Depends(read_csrf_token)],
    session: DatabaseSession,
) -> ConsoleSession:
    """Authenticate an administrator. The CSRF check is here so that no form can omit it."""
    console_session = session.scalar(
        select(ConsoleSession).where(
            ConsoleSession.id == session_id, ConsoleSession.expires_at > func.now()
        )
    )
    if console_session is None or not console_session.member.is_administrator:
        raise SignInRequiredError
    member = console_session.member
    request.state.console_viewer = ConsoleViewer(
        member.email, member.organisation.name, console_session.csrf_token
    )
    is_token_valid = secrets.compare_digest(csrf_token, console_session.csrf_token.encode())
    if request.method not in SAFE_METHODS and not is_token_valid:
        raise InvalidCsrfTokenError("That form is out of date. Reload its page and try again.")
    return console_session


CurrentConsoleSession = Annotated[ConsoleSession, Depends(get_console_session)]


async def get_current_administrator(console_session: CurrentConsoleSession) -> Member:
    return console_session.member


CurrentAdministrator = Annotated[Member, Depends(get_current_administrator)]
