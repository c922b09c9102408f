"""Trip tokens, which let a running trip reroute after its session or entitlement has ended."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Request

from clearway.auth.dependencies import BearerCredentials, get_current_user
from clearway.auth.tokens import (
    TokenAudience,
    UnauthenticatedError,
    compute_keyed_hash,
    decode_token,
    encode_token,
)
from clearway.dependencies import RESERVED_CONNECTION_COUNT
from clearway.entitlements.access import SubscriptionRequiredError
from clearway.errors import ClearwayError
from clearway.organisations.errors import WorkAccessError
from clearway.rate_limits import RateLimit, enforce_rate_limit
from clearway.schemas import Position
from clearway.settings import Settings

TRIP_TOKEN_LIFETIME = timedelta(hours=4)
TRIP_RATE_LIMIT = RateLimit("trip", max_requests=120, window=timedelta(minutes=1))


@dataclass(frozen=True)
class TripGrant:
    """A verified trip token, presented by a caller whose session alone was refused."""

    token: str
    destination_hash: str
    session_error: ClearwayError


@dataclass(frozen=True)
class TripAccess:
    user_id: UUID
    organisation_id: UUID | None
    grant: TripGrant | None = None


def hash_destination(settings: Settings, destination: Position) -> str:
    """A token's claims are readable, and its header can reach a proxy's log."""
    return compute_keyed_hash(settings, f"destination:{destination.lat:.6f},{destination.lon:.6f}")


def authorise_trip(settings: Settings, access: TripAccess, destination: Position) -> str:
    """Return the trip token for a route to `destination`, or raise if `access` excludes it.

    A caller admitted by a trip token gets the same token back, so it cannot be renewed.
    """
    destination_hash = hash_destination(settings, destination)
    if access.grant is not None:
        if access.grant.destination_hash != destination_hash:
            raise access.grant.session_error
        return access.grant.token
    claims = {
        "sub": str(access.user_id),
        "org": str(access.organisation_id) if access.organisation_id else None,
        "destination": destination_hash,
        "exp": datetime.now(UTC) + TRIP_TOKEN_LIFETIME,
    }
    return encode_token(settings.secret_key, TokenAudience.TRIP, claims)


def verify_trip_token(settings: Settings, token: str, session_error: ClearwayError) -> TripAccess:
    try:
        claims = decode_token(settings.secret_key, TokenAudience.TRIP, token)
    except UnauthenticatedError as token_error:
        raise session_error from token_error
    return TripAccess(
        user_id=UUID(claims["sub"]),
        organisation_id=UUID(claims["org"]) if claims["org"] else None,
        grant=TripGrant(token, claims["destination"], session_error),
    )


def get_trip_access(
    request: Request,
    credentials: BearerCredentials,
    trip_token: Annotated[str | None, Header(alias="X-Trip-Token")] = None,
) -> TripAccess:
    try:
        user = get_current_user(request, credentials)
        user.access.check_entitlement()
    except (UnauthenticatedError, SubscriptionRequiredError, WorkAccessError) as session_error:
        if trip_token is None:
            raise
        access = verify_trip_token(request.app.state.settings, trip_token, session_error)
        enforce_rate_limit(request.app.state.engine, TRIP_RATE_LIMIT, access.user_id)
        return access
    return TripAccess(user.id, user.organisation_id)


EntitledUserOrTrip = Annotated[
    TripAccess, Depends(get_trip_access, max_concurrency=RESERVED_CONNECTION_COUNT)
]
