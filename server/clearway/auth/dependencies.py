"""Dependencies that identify the user of an API request."""

from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from clearway.auth.sessions import AuthenticatedUser, authenticate_token
from clearway.auth.tokens import UnauthenticatedError
from clearway.dependencies import RESERVED_CONNECTION_COUNT, AppSettings, DatabaseEngine
from clearway.rate_limits import RateLimit, enforce_rate_limit

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None,
    Depends(HTTPBearer(scheme_name="SessionToken", auto_error=False)),
]


def get_current_user(request: Request, credentials: BearerCredentials) -> AuthenticatedUser:
    if credentials is None:
        raise UnauthenticatedError("The Authorization header has no bearer token")
    # Read directly, because resolving two more dependencies would slow every request.
    state = request.app.state
    return authenticate_token(state.engine, state.settings, credentials.credentials)


CurrentUser = Annotated[
    AuthenticatedUser, Depends(get_current_user, max_concurrency=RESERVED_CONNECTION_COUNT)
]


async def get_entitled_user(user: CurrentUser) -> AuthenticatedUser:
    user.access.check_entitlement()
    return user


EntitledUser = Annotated[AuthenticatedUser, Depends(get_entitled_user)]


def limit_sign_in_rate(request: Request, engine: DatabaseEngine, settings: AppSettings) -> None:
    """Count a request to a public sign-in endpoint against the client's IP address."""
    limit = RateLimit("sign_in", settings.sign_in_requests_per_client_per_hour, timedelta(hours=1))
    enforce_rate_limit(engine, limit, request.client.host if request.client else "unknown")


SIGN_IN_RATE_LIMIT = Depends(limit_sign_in_rate, max_concurrency=RESERVED_CONNECTION_COUNT)
