"""Signing and verification of every JWT that the server issues."""

import hmac
from collections.abc import Mapping
from enum import StrEnum
from functools import cache
from http import HTTPStatus
from typing import Any

import jwt
from pydantic import SecretStr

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


def compute_keyed_hash(settings: Settings, text: str) -> str:
    """Return a digest that recognises `text` again but cannot be tested without SECRET_KEY."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, text.encode(), "sha256").hexdigest()


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), SIGNING_ALGORITHM)


def encode_token(
    secret_key: SecretStr, audience: TokenAudience, claims: Mapping[str, object]
) -> str:
    return jwt.encode({**claims, "aud": audience}, load_signing_key(secret_key), SIGNING_ALGORITHM)


def decode_token(secret_key: SecretStr, audience: TokenAudience, token: str) -> dict[str, Any]:
    key = load_signing_key(secret_key)
    try:
        return jwt.decode(token, key, [SIGNING_ALGORITHM], audience=audience)
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError(f"The {audience} token is invalid or has expired") from error
