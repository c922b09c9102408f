"""Signing and verification of every JWT that the server issues."""

from collections.abc import Mapping
from enum import StrEnum
from http import HTTPStatus
from typing import Any

import jwt

from clearway.errors import ClearwayError
from clearway.settings import Settings

SIGNING_ALGORITHM = "HS256"


class TokenAudience(StrEnum):
    """The `aud` claim, which stops a token of one kind being accepted as another."""

    SESSION = "session"
    TRIP = "trip"
    CONSOLE = "console"


class UnauthenticatedError(ClearwayError):
    code = "unauthenticated"
    status_code = HTTPStatus.UNAUTHORIZED

    def __init__(self, message: str) -> None:
        super().__init__(message, headers={"WWW-Authenticate": "Bearer"})


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), SIGNING_ALGORITHM)


def encode_token(settings: Settings, audience: TokenAudience, claims: Mapping[str, object]) -> str:
    return jwt.encode({**claims, "aud": audience}, load_signing_key(settings), SIGNING_ALGORITHM)


def decode_token(settings: Settings, audience: TokenAudience, token: str) -> dict[str, Any]:
    try:
        return jwt.decode(token, load_signing_key(settings), [SIGNING_ALGORITHM], audience=audience)
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError(f"The {audience} token is invalid or has expired") from error
