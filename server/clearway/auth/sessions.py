"""Device sessions. The token only names a session; its row decides expiry and revocation."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import Engine, delete, text
from sqlalchemy.orm import Session

from clearway.auth.models import DeviceSession
from clearway.auth.schemas import Device
from clearway.auth.tokens import TokenAudience, UnauthenticatedError, decode_token, encode_token
from clearway.database import connect_with_autocommit
from clearway.entitlements.access import Access
from clearway.entitlements.schemas import EntitlementSource
from clearway.live_updates.publishing import publish_to_user
from clearway.live_updates.schemas import EntitlementChanged
from clearway.rate_limits import COUNT_REQUEST_SQL, RateLimit
from clearway.settings import Settings

SESSION_IDLE_TIMEOUT = timedelta(days=30)
# Renewal is a logged write, so most requests skip it.
SESSION_RENEWAL_INTERVAL = timedelta(minutes=5)
CACHED_TOKEN_COUNT = 10_000

# This precedes every route and search, so one statement counts the request, renews the session
# and reads the entitlement.
AUTHENTICATE_STATEMENT = text(f"""
    WITH valid_session AS (
        SELECT user_id FROM device_sessions WHERE id = :session_id AND expires_at > now()
    ),
    counter AS ({COUNT_REQUEST_SQL.format(condition="EXISTS (SELECT FROM valid_session)")}),
    renewal AS (
        UPDATE device_sessions SET last_used_at = now(), expires_at = now() + :idle_timeout
        WHERE id = :session_id AND expires_at > now() AND last_used_at < now() - :renewal_interval
    )
    SELECT
        users.id, users.email, users.organisation_id,
        CASE WHEN organisations.id IS NULL THEN personal.source ELSE 'enterprise' END AS source,
        coalesce(organisations.licence_expires_at, personal.expires_at) AS expires_at,
        members.removed_at IS NOT NULL AS is_removed_member,
        counter.request_count, counter.retry_after
    FROM valid_session
    JOIN users ON users.id = valid_session.user_id
    LEFT JOIN personal_entitlements AS personal ON personal.user_id = users.id
    LEFT JOIN organisations ON organisations.id = users.organisation_id
    LEFT JOIN members ON members.organisation_id = organisations.id AND members.email = users.email
    CROSS JOIN counter
""")


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    email: str
    organisation_id: UUID | None
    session_id: UUID
    access: Access


def get_user_rate_limit(settings: Settings) -> RateLimit:
    return RateLimit("user", settings.requests_per_user_per_minute, timedelta(minutes=1))


def create_device_session(session: Session, user_id: UUID, device: Device) -> DeviceSession:
    """Create a session, replacing any that the user already has on `device`."""
    session.execute(delete(DeviceSession).filter_by(user_id=user_id, device_id=device.id))
    device_session = DeviceSession(
        user_id=user_id,
        device_id=device.id,
        device_name=device.name,
        expires_at=datetime.now(UTC) + SESSION_IDLE_TIMEOUT,
    )
    session.add(device_session)
    session.flush()
    return device_session


def create_session_token(settings: Settings, device_session: DeviceSession) -> str:
    claims = {"sub": str(device_session.user_id), "sid": str(device_session.id)}
    return encode_token(settings.secret_key, TokenAudience.SESSION, claims)


def revoke_device_session(session: Session, user_id: UUID, session_id: UUID) -> None:
    session.execute(delete(DeviceSession).filter_by(user_id=user_id, id=session_id))
    publish_to_user(session, user_id, EntitlementChanged())


@lru_cache(CACHED_TOKEN_COUNT)
def read_session_token(secret_key: SecretStr, token: str) -> tuple[UUID, UUID]:
    """Return the user id and the session id. The token has no expiry, so they can be cached."""
    claims = decode_token(secret_key, TokenAudience.SESSION, token)
    return UUID(claims["sub"]), UUID(claims["sid"])


def authenticate_token(engine: Engine, settings: Settings, token: str) -> AuthenticatedUser:
    """Return the user of the session `token`, renewing the session and counting the request."""
    user_id, session_id = read_session_token(settings.secret_key, token)
    rate_limit = get_user_rate_limit(settings)
    parameters = rate_limit.get_parameters(user_id) | {
        "session_id": session_id,
        "idle_timeout": SESSION_IDLE_TIMEOUT,
        "renewal_interval": SESSION_RENEWAL_INTERVAL,
    }
    with connect_with_autocommit(engine) as connection:
        row = connection.execute(AUTHENTICATE_STATEMENT, parameters).one_or_none()
    if row is None:
        raise UnauthenticatedError("The session has expired or was revoked")
    rate_limit.check_count(row.request_count, row.retry_after)

    source = EntitlementSource(row.source) if row.source else None
    access = Access(source, row.expires_at, row.is_removed_member)
    return AuthenticatedUser(row.id, row.email, row.organisation_id, session_id, access)
