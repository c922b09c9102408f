"""The sign-in flows, as the app and a browser perform them."""

import httpx2
from authlib.oauth2.rfc7636 import create_s256_code_challenge

CODE_VERIFIER = "v" * 43
CODE_CHALLENGE = create_s256_code_challenge(CODE_VERIFIER)
REDIRECT_URI = "uk.clearway.app://sso"
STATE = "state-of-the-app"


def get_error(response):
    return response.status_code, response.json()["error"]["code"]


def get_auth_headers(sign_in_response):
    return {"Authorization": f"Bearer {sign_in_response.json()['token']}"}


def request_code(client, email):
    return client.post("/auth/email/request", json={"email": email})


def verify_code(client, email, code):
    body = {"email": email, "code": code, "device": {"id": "phone", "name": "Test phone"}}
    return client.post("/auth/email/verify", json=body)


def sign_in_by_email(client, mail_sink, email):
    request_code(client, email)
    return verify_code(client, email, mail_sink.get_latest_code().code)


def start_sso(client, email, **overrides):
    parameters = {
        "email": email,
        "redirectUri": REDIRECT_URI,
        "state": STATE,
        "codeChallenge": CODE_CHALLENGE,
    }
    return client.get("/auth/sso/start", params=parameters | overrides, follow_redirects=False)


def get_redirect_url(response):
    return httpx2.URL(response.headers["Location"])


def submit_provider_form(authorization_url, email, **fields):
    """Sign in at the identity provider and return the callback URL that it redirects to."""
    form = {"email": email, "is_verified": True} | fields
    return get_redirect_url(httpx2.post(authorization_url, data=form, trust_env=False))


def get_deep_link(client, email, provider_email=None, **provider_fields):
    authorization_url = get_redirect_url(start_sso(client, email))
    callback_url = submit_provider_form(
        authorization_url, provider_email or email, **provider_fields
    )
    return get_redirect_url(client.get(callback_url, follow_redirects=False))


def exchange_code(client, code, device_id="phone", code_verifier=CODE_VERIFIER):
    device = {"id": device_id, "name": "Test phone"}
    body = {"code": code, "codeVerifier": code_verifier, "device": device}
    return client.post("/auth/sso/exchange", json=body)


def sign_in_by_sso(client, email, device_id="phone"):
    return exchange_code(client, get_deep_link(client, email).params["code"], device_id)


def sign_in_to_console(client, email):
    start = client.post("/console/sign-in", data={"email": email}, follow_redirects=False)
    return client.get(submit_provider_form(get_redirect_url(start), email), follow_redirects=False)
