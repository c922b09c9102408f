from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form, Request, Response
from fastapi.responses import RedirectResponse
from pydantic import ValidationError

from clearway.auth.dependencies import SIGN_IN_RATE_LIMIT
from clearway.auth.oidc import redirect_to_provider, verify_provider_response
from clearway.auth.schemas import SsoLookupRequest
from clearway.console.dependencies import SESSION_COOKIE_NAME, SIGN_IN_PATH, CurrentConsoleSession
from clearway.console.rendering import (
    BASE_CONTENT_SECURITY_POLICY,
    redirect_with_notice,
    render_page,
)
from clearway.console.sessions import create_console_token, sign_in_administrator
from clearway.dependencies import AppSettings, DatabaseEngine, DatabaseSession, run_in_transaction
from clearway.errors import ClearwayError, InvalidRequestError

SIGN_IN_EMAIL_KEY = "console_sign_in_email"
MESSAGE_BY_ERROR_CODE = {
    "invalid_request": "Enter your work email address.",
    "organisation_not_found": "No organisation on Clearway uses that email domain.",
    "not_administrator": "That account isn't an administrator. Ask one to change your role.",
    "sso_address_refused": "Your organisation's sign-in didn't confirm a work address.",
    "sso_failed": "Sign-in was cancelled or timed out. Try again.",
    "sso_unavailable": "Your organisation's sign-in isn't answering. Try again shortly.",
}

router = APIRouter()


def render_sign_in(
    request: Request, email: str = "", error: ClearwayError | None = None
) -> Response:
    context = {"email": email, "error": MESSAGE_BY_ERROR_CODE[error.code] if error else None}
    status_code = error.status_code if error else HTTPStatus.OK
    response = render_page(request, "sign_in.html", context, status_code)
    # Browsers apply form-action to redirects too, and this form redirects to the provider.
    response.headers["Content-Security-Policy"] = BASE_CONTENT_SECURITY_POLICY
    return response


@router.get("/sign-in")
async def show_sign_in(request: Request) -> Response:
    return render_sign_in(request)


@router.post("/sign-in", dependencies=[SIGN_IN_RATE_LIMIT])
async def start_console_sign_in(
    request: Request,
    engine: DatabaseEngine,
    settings: AppSettings,
    email: Annotated[str, Form()] = "",
) -> Response:
    callback_url = settings.get_public_url(f"{SIGN_IN_PATH}/callback")
    try:
        email = SsoLookupRequest(email=email).email
        request.session[SIGN_IN_EMAIL_KEY] = email
        return await redirect_to_provider(request, engine, email, callback_url)
    except ValidationError:
        return render_sign_in(request, email, InvalidRequestError("email is not an address"))
    except ClearwayError as error:
        return render_sign_in(request, email, error)


@router.get("/sign-in/callback", dependencies=[SIGN_IN_RATE_LIMIT])
async def finish_console_sign_in(
    request: Request, engine: DatabaseEngine, settings: AppSettings
) -> Response:
    email = request.session.pop(SIGN_IN_EMAIL_KEY, None)
    if email is None:
        return redirect_with_notice(
            request, SIGN_IN_PATH, MESSAGE_BY_ERROR_CODE["sso_failed"], "danger"
        )
    try:
        identity = await verify_provider_response(request, engine, email)
        console_session = await run_in_transaction(
            engine, lambda session: sign_in_administrator(session, identity)
        )
    except ClearwayError as error:
        return render_sign_in(request, email, error)
    response = RedirectResponse("/console", HTTPStatus.SEE_OTHER)
    response.set_cookie(
        SESSION_COOKIE_NAME,
        create_console_token(settings, console_session),
        path="/console",
        secure=settings.uses_https,
        httponly=True,
        samesite="lax",
    )
    return response


@router.post("/sign-out")
def sign_out_of_console(
    request: Request, console_session: CurrentConsoleSession, session: DatabaseSession
) -> Response:
    session.delete(console_session)
    response = redirect_with_notice(request, SIGN_IN_PATH, "You have signed out.")
    response.delete_cookie(SESSION_COOKIE_NAME, path="/console")
    return response
