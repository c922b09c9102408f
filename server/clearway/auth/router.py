from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.datastructures import URL
from fastapi.responses import RedirectResponse
from sqlalchemy.orm import Session

from clearway.accounts.models import User
from clearway.accounts.schemas import Account
from clearway.accounts.service import hash_email
from clearway.auth.dependencies import SIGN_IN_RATE_LIMIT, CurrentUser
from clearway.auth.email_codes import (
    check_email_code,
    consume_email_code,
    count_code_attempt,
    create_code_message,
    generate_email_code,
    hash_email_code,
    store_code_hash,
)
from clearway.auth.models import DeviceSession
from clearway.auth.oidc import SsoFailedError, redirect_to_provider, verify_provider_response
from clearway.auth.schemas import (
    EmailCodeRequest,
    EmailCodeVerification,
    SignInResponse,
    SsoCodeExchange,
    SsoLookupRequest,
    SsoLookupResponse,
    SsoStartParameters,
)
from clearway.auth.sessions import create_session_token, revoke_device_session
from clearway.auth.sign_in import check_personal_address, sign_in_individual, sign_in_member
from clearway.auth.sso_codes import issue_sso_code, redeem_sso_code
from clearway.dependencies import (
    AppMailSender,
    AppPurchaseVerifier,
    AppSettings,
    DatabaseEngine,
    DatabaseSession,
    run_in_transaction,
)
from clearway.entitlements.purchase_verifier import PurchaseVerifier
from clearway.entitlements.service import describe_entitlement
from clearway.errors import ClearwayError, InvalidRequestError
from clearway.mail import MailUnavailableError
from clearway.organisations.service import get_organisation
from clearway.rate_limits import RateLimit, enforce_rate_limit, refund_request
from clearway.settings import Settings

SSO_CALLBACK_PATH = "/auth/sso/callback"
SSO_PARAMETERS_KEY = "sso_parameters"

router = APIRouter(tags=["auth"])


def create_sign_in_response(
    session: Session, settings: Settings, verifier: PurchaseVerifier, device_session: DeviceSession
) -> SignInResponse:
    user = session.get_one(User, device_session.user_id)
    return SignInResponse(
        token=create_session_token(settings, device_session),
        user=Account.model_validate(user),
        entitlement=describe_entitlement(session, settings, verifier, user),
    )


def redirect_to_app(parameters: SsoStartParameters, **result: str) -> RedirectResponse:
    url = URL(parameters.redirect_uri).include_query_params(state=parameters.state, **result)
    return RedirectResponse(url, HTTPStatus.FOUND)


@router.post(
    "/auth/email/request", status_code=HTTPStatus.NO_CONTENT, dependencies=[SIGN_IN_RATE_LIMIT]
)
async def request_email_code(
    body: EmailCodeRequest,
    engine: DatabaseEngine,
    settings: AppSettings,
    mail_sender: AppMailSender,
) -> None:
    """Send a six-digit code. The reply does not depend on whether the address has an account."""
    await run_in_transaction(engine, lambda session: check_personal_address(session, body.email))
    limit = RateLimit("email_code", settings.sign_in_codes_per_address_per_hour, timedelta(hours=1))
    email_hash = hash_email(settings, body.email)
    await run_in_threadpool(enforce_rate_limit, engine, limit, email_hash)

    code = generate_email_code()
    code_hash = await hash_email_code(code)
    # Sending comes first, so that a failed delivery leaves the previous code valid.
    try:
        await mail_sender.send_message(create_code_message(settings, body.email, code))
    except MailUnavailableError:
        # Otherwise retries during an outage would lock the address out for an hour after it.
        await run_in_threadpool(refund_request, engine, limit, email_hash)
        raise
    await run_in_transaction(
        engine, lambda session: store_code_hash(session, body.email, code_hash)
    )


@router.post("/auth/email/verify", dependencies=[SIGN_IN_RATE_LIMIT])
async def verify_email_code(
    body: EmailCodeVerification,
    engine: DatabaseEngine,
    settings: AppSettings,
    verifier: AppPurchaseVerifier,
) -> SignInResponse:
    """Exchange a code for a session. The first sign-in creates the account."""
    # The attempt has its own transaction, so it counts although a wrong code fails the request.
    code_hash = await run_in_transaction(
        engine, lambda session: count_code_attempt(session, body.email)
    )
    await check_email_code(body.code, code_hash)

    def complete_sign_in(session: Session) -> SignInResponse:
        consume_email_code(session, body.email, code_hash)
        device_session = sign_in_individual(session, body.email, body.device)
        return create_sign_in_response(session, settings, verifier, device_session)

    return await run_in_transaction(engine, complete_sign_in)


@router.post("/auth/sso/lookup", dependencies=[SIGN_IN_RATE_LIMIT])
def look_up_sso_organisation(body: SsoLookupRequest, session: DatabaseSession) -> SsoLookupResponse:
    """Find the organisation of a work address, before the app opens the browser."""
    return SsoLookupResponse(organisation_name=get_organisation(session, body.email).name)


@router.get(
    "/auth/sso/start",
    status_code=HTTPStatus.FOUND,
    response_class=RedirectResponse,
    dependencies=[SIGN_IN_RATE_LIMIT],
)
async def start_sso(
    request: Request,
    parameters: Annotated[SsoStartParameters, Query()],
    engine: DatabaseEngine,
    settings: AppSettings,
) -> RedirectResponse:
    """Open in the system browser, which returns to `redirectUri` with `code` or `error`."""
    if parameters.redirect_uri not in settings.sso_redirect_uris:
        raise InvalidRequestError("redirectUri is not listed in SSO_REDIRECT_URIS")
    request.session[SSO_PARAMETERS_KEY] = parameters.model_dump()
    callback_url = settings.get_public_url(SSO_CALLBACK_PATH)
    try:
        return await redirect_to_provider(request, engine, parameters.email, callback_url)
    except ClearwayError as error:
        return redirect_to_app(parameters, error=error.code)


@router.get(SSO_CALLBACK_PATH, include_in_schema=False, dependencies=[SIGN_IN_RATE_LIMIT])
async def finish_sso(request: Request, engine: DatabaseEngine) -> RedirectResponse:
    if SSO_PARAMETERS_KEY not in request.session:
        raise SsoFailedError("This sign-in has timed out. Go back to Clearway and try again.")
    parameters = SsoStartParameters.model_validate(request.session.pop(SSO_PARAMETERS_KEY))
    try:
        identity = await verify_provider_response(request, engine, parameters.email)
    except ClearwayError as error:
        return redirect_to_app(parameters, error=error.code)
    code = await run_in_transaction(
        engine, lambda session: issue_sso_code(session, identity, parameters.code_challenge)
    )
    return redirect_to_app(parameters, code=code)


@router.post("/auth/sso/exchange", dependencies=[SIGN_IN_RATE_LIMIT])
def exchange_sso_code(
    body: SsoCodeExchange,
    session: DatabaseSession,
    settings: AppSettings,
    verifier: AppPurchaseVerifier,
) -> SignInResponse:
    """Exchange the deep link's code for a session. A 403 leaves the code valid for a retry."""
    identity = redeem_sso_code(session, body.code, body.code_verifier)
    device_session = sign_in_member(session, identity, body.device)
    return create_sign_in_response(session, settings, verifier, device_session)


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
def sign_out(user: CurrentUser, session: DatabaseSession) -> None:
    """Revoke this device's session, which frees its seat."""
    revoke_device_session(session, user.id, user.session_id)
