import secrets
from datetime import UTC, datetime, timedelta
from http import HTTPStatus

from sqlalchemy.orm import Session

from clearway.auth.schemas import WorkIdentity
from clearway.auth.tokens import TokenAudience, encode_token
from clearway.console.audit import record_audit_entry
from clearway.console.models import ConsoleSession
from clearway.errors import ClearwayError
from clearway.organisations.members import find_member
from clearway.organisations.models import Member
from clearway.settings import Settings

CONSOLE_SESSION_LIFETIME = timedelta(hours=12)


class NotAdministratorError(ClearwayError):
    code = "not_administrator"
    status_code = HTTPStatus.FORBIDDEN


def create_console_session(session: Session, administrator: Member) -> ConsoleSession:
    console_session = ConsoleSession(
        member_id=administrator.id,
        csrf_token=secrets.token_urlsafe(),
        expires_at=datetime.now(UTC) + CONSOLE_SESSION_LIFETIME,
    )
    session.add(console_session)
    session.flush()
    return console_session


def create_console_token(settings: Settings, console_session: ConsoleSession) -> str:
    """The token expires too, so that an old cookie is refused before an upload is read."""
    claims = {"sid": str(console_session.id), "exp": console_session.expires_at}
    return encode_token(settings.secret_key, TokenAudience.CONSOLE, claims)


def sign_in_administrator(session: Session, identity: WorkIdentity) -> ConsoleSession:
    """Start a console session. It needs neither a seat nor a running licence."""
    member = find_member(session, identity.organisation_id, identity.email)
    if member is None or not member.is_administrator:
        raise NotAdministratorError("The address is not an administrator of its organisation")
    record_audit_entry(session, member, "Signed in")
    return create_console_session(session, member)
