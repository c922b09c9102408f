"""The OpenID Connect client of an organisation's provider, for the app and for the console."""

import logging
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from http import HTTPStatus
from json import JSONDecodeError

import httpx2
from authlib.common.errors import AuthlibBaseError
from authlib.integrations.starlette_client import OAuth, StarletteOAuth2App
from fastapi import Request
from fastapi.responses import RedirectResponse
from pydantic import ValidationError
from sqlalchemy import Engine
from sqlalchemy.orm import Session

from clearway.auth.schemas import WorkIdentity
from clearway.dependencies import run_in_transaction
from clearway.errors import ClearwayError
from clearway.organisations.models import Organisation
from clearway.organisations.schemas import MAX_MEMBER_NAME_LENGTH
from clearway.organisations.service import get_organisation

PROVIDER_TIMEOUT_S = 10
DISCOVERY_PATH = "/.well-known/openid-configuration"
# Microsoft Entra ID sends the optional claim xms_edov in place of email_verified.
EMAIL_VERIFIED_CLAIMS = ("email_verified", "xms_edov")

logger = logging.getLogger(__name__)


class SsoFailedError(ClearwayError):
    code = "sso_failed"
    status_code = HTTPStatus.BAD_REQUEST


class SsoUnavailableError(ClearwayError):
    code = "sso_unavailable"
    status_code = HTTPStatus.SERVICE_UNAVAILABLE


class SsoAddressRefusedError(ClearwayError):
    code = "sso_address_refused"
    status_code = HTTPStatus.FORBIDDEN


@contextmanager
def open_oidc_client(organisation: Organisation) -> Iterator[StarletteOAuth2App]:
    """Yield a client of the organisation's provider, converting its failures to typed errors."""
    # Authlib stores `state` under the client's name, which binds a sign-in to one organisation.
    client = OAuth().register(
        organisation.id.hex,
        client_id=organisation.oidc_client_id,
        client_secret=organisation.oidc_client_secret,
        server_metadata_url=organisation.oidc_issuer.rstrip("/") + DISCOVERY_PATH,
        client_kwargs={
            "scope": "openid email profile",
            "code_challenge_method": "S256",
            "timeout": PROVIDER_TIMEOUT_S,
        },
    )
    try:
        yield client
    except (httpx2.HTTPError, JSONDecodeError) as error:
        logger.error("Identity provider %s is unavailable: %r", organisation.oidc_issuer, error)
        raise SsoUnavailableError("The identity provider did not answer") from error
    except AuthlibBaseError as error:
        logger.warning("Sign-in through %s failed: %r", organisation.oidc_issuer, error.error)
        raise SsoFailedError("The identity provider's response was an error or invalid") from error


def read_identity(organisation: Organisation, claims: Mapping[str, object]) -> WorkIdentity:
    """Return the identity in ID token `claims`, if the provider may vouch for its address."""
    if not any(claims.get(name) is True for name in EMAIL_VERIFIED_CLAIMS):
        raise SsoAddressRefusedError("The ID token does not mark the email claim as verified")
    name = str(claims.get("name") or "")[:MAX_MEMBER_NAME_LENGTH]
    try:
        identity = WorkIdentity.model_validate(
            {"organisation_id": organisation.id, "email": claims.get("email"), "name": name}
        )
    except ValidationError as error:
        raise SsoAddressRefusedError("The ID token's email or name claim is invalid") from error
    if not organisation.owns_address(identity.email):
        raise SsoAddressRefusedError("The email claim is outside the organisation's domains")
    return identity


async def load_organisation(engine: Engine, email: str) -> Organisation:
    def get_organisation_with_domains(session: Session) -> Organisation:
        organisation = get_organisation(session, email)
        session.refresh(organisation, ["domains"])
        return organisation

    return await run_in_transaction(engine, get_organisation_with_domains)


async def redirect_to_provider(
    request: Request, engine: Engine, email: str, callback_url: str
) -> RedirectResponse:
    """Start a sign-in at the provider of the organisation that has the domain of `email`."""
    with open_oidc_client(await load_organisation(engine, email)) as client:
        return await client.authorize_redirect(request, callback_url, login_hint=email)


async def verify_provider_response(request: Request, engine: Engine, email: str) -> WorkIdentity:
    """Finish the sign-in that `redirect_to_provider` started for `email`."""
    organisation = await load_organisation(engine, email)
    with open_oidc_client(organisation) as client:
        token = await client.authorize_access_token(request)
    return read_identity(organisation, token.get("userinfo") or {})
