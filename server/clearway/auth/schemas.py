from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from clearway.accounts.schemas import Account
from clearway.entitlements.schemas import Entitlement
from clearway.organisations.schemas import MemberName
from clearway.schemas import ApiModel, ClientId, EmailAddress, UserText


class Device(ApiModel):
    id: ClientId
    """Random, and kept for the life of the installation: signing in again reuses its seat."""
    name: Annotated[UserText, Field(min_length=1, max_length=80)]
    """Shown to administrators, e.g. "Android 16 phone"."""


class WorkIdentity(BaseModel):
    """A person whom an organisation's identity provider has vouched for."""

    organisation_id: UUID
    email: EmailAddress
    name: MemberName


class EmailCodeRequest(ApiModel):
    email: EmailAddress


class EmailCodeVerification(ApiModel):
    email: EmailAddress
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$")]
    device: Device


class SsoLookupRequest(ApiModel):
    email: EmailAddress


class SsoLookupResponse(ApiModel):
    organisation_name: str


class SsoStartParameters(ApiModel):
    email: EmailAddress
    redirect_uri: Annotated[str, Field(max_length=500)]
    """The app's deep link, exactly as listed in the server's SSO_REDIRECT_URIS."""
    state: Annotated[str, Field(pattern=r"^[A-Za-z0-9._~-]{8,128}$")]
    code_challenge: Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{43}$")]
    """The S256 challenge of RFC 7636."""


class SsoCodeExchange(ApiModel):
    code: Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,128}$")]
    code_verifier: Annotated[str, Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")]
    device: Device


class SignInResponse(ApiModel):
    token: str
    """The bearer token. It stays valid until sign-out or 30 days without a request."""
    user: Account
    entitlement: Entitlement
