"""A local OpenID Connect provider: the authorization code flow, with PKCE required.

It signs in whatever address is typed on its page, with no password.
"""

import secrets
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from typing import Annotated, Literal

import jwt
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from cryptography.hazmat.primitives.asymmetric import ec
from fastapi import Depends, FastAPI, Form, Query
from fastapi.datastructures import URL
from fastapi.responses import HTMLResponse, JSONResponse, RedirectResponse
from fastapi.security import HTTPBasic, HTTPBasicCredentials
from jinja2 import Template
from jwt.algorithms import ECAlgorithm
from pydantic import BaseModel

CLIENT_ID = "clearway"
CLIENT_SECRET = "development-client-secret"
SIGNING_ALGORITHM = "ES256"
KEY_ID = "development"
ID_TOKEN_LIFETIME = timedelta(minutes=5)

SIGN_IN_PAGE = Template(
    """<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Development identity provider</title>
<style>
  body { margin: 0; background: #eef1f5; color: #27304a; font: 16px/1.4 system-ui, sans-serif }
  form { display: grid; gap: 12px; max-width: 320px; margin: 10vh auto; padding: 24px;
         border-radius: 16px; background: white }
  h1, p { margin: 0 } h1 { font-size: 20px }
  #email, button { padding: 12px; border: 1px solid #4a5573; border-radius: 8px; font: inherit }
  button:not([name]) { background: #27304a; color: white }
</style>
<main><form method="post">
  <h1>Development identity provider</h1>
  <p>This page stands in for an employer's own. It needs no password.</p>
  <label for="email">Email address</label>
  <input id="email" name="email" type="email" value="{{ email }}" required>
  <label><input name="is_verified" type="checkbox" checked> Mark as verified</label>
  <button>Sign in</button>
  <button name="is_cancelled" value="true">Cancel</button>
</form></main>
</html>""",
    autoescape=True,
)


class AuthorizationRequest(BaseModel):
    response_type: Literal["code"]
    client_id: str
    redirect_uri: str
    state: str
    nonce: str
    code_challenge: str
    code_challenge_method: Literal["S256"]
    login_hint: str = ""


class SignInForm(BaseModel):
    email: str
    is_verified: bool = False
    is_cancelled: bool = False


class TokenRequest(BaseModel):
    grant_type: Literal["authorization_code"]
    code: str
    redirect_uri: str
    code_verifier: str

    def matches_authorization(self, authorization: AuthorizationRequest) -> bool:
        return (
            self.redirect_uri == authorization.redirect_uri
            and create_s256_code_challenge(self.code_verifier) == authorization.code_challenge
        )


class OidcProvider:
    def __init__(self, issuer: str) -> None:
        self._issuer = issuer
        self._private_key = ec.generate_private_key(ec.SECP256R1())
        self._grants: dict[str, tuple[AuthorizationRequest, SignInForm]] = {}

    async def get_metadata(self) -> dict[str, object]:
        return {
            "issuer": self._issuer,
            "authorization_endpoint": f"{self._issuer}/authorize",
            "token_endpoint": f"{self._issuer}/token",
            "jwks_uri": f"{self._issuer}/jwks",
            "response_types_supported": ["code"],
            "subject_types_supported": ["public"],
            "id_token_signing_alg_values_supported": [SIGNING_ALGORITHM],
            "code_challenge_methods_supported": ["S256"],
        }

    async def get_key_set(self) -> dict[str, object]:
        public_key = ECAlgorithm.to_jwk(self._private_key.public_key(), as_dict=True)
        return {"keys": [{**public_key, "kid": KEY_ID}]}

    async def show_sign_in(self, request: Annotated[AuthorizationRequest, Query()]) -> HTMLResponse:
        return HTMLResponse(SIGN_IN_PAGE.render(email=request.login_hint))

    async def issue_code(
        self, request: Annotated[AuthorizationRequest, Query()], form: Annotated[SignInForm, Form()]
    ) -> RedirectResponse:
        if form.is_cancelled:
            result = {"error": "access_denied"}
        else:
            result = {"code": secrets.token_urlsafe()}
            self._grants[result["code"]] = (request, form)
        url = URL(request.redirect_uri).include_query_params(state=request.state, **result)
        return RedirectResponse(url, HTTPStatus.SEE_OTHER)

    async def issue_tokens(
        self,
        request: Annotated[TokenRequest, Form()],
        client: Annotated[HTTPBasicCredentials, Depends(HTTPBasic())],
    ) -> JSONResponse:
        if (client.username, client.password) != (CLIENT_ID, CLIENT_SECRET):
            return JSONResponse({"error": "invalid_client"}, HTTPStatus.UNAUTHORIZED)
        grant = self._grants.pop(request.code, None)
        if grant is None or not request.matches_authorization(grant[0]):
            return JSONResponse({"error": "invalid_grant"}, HTTPStatus.BAD_REQUEST)
        id_token = self._create_id_token(*grant)
        return JSONResponse(
            {"token_type": "Bearer", "access_token": secrets.token_urlsafe(), "id_token": id_token}
        )

    def _create_id_token(self, authorization: AuthorizationRequest, form: SignInForm) -> str:
        now = datetime.now(UTC)
        claims = {
            "iss": self._issuer,
            "aud": authorization.client_id,
            "sub": form.email,
            "iat": now,
            "exp": now + ID_TOKEN_LIFETIME,
            "nonce": authorization.nonce,
            "email": form.email,
            "email_verified": form.is_verified,
        }
        key = jwt.Key.load(self._private_key, SIGNING_ALGORITHM)
        return jwt.encode(claims, key, SIGNING_ALGORITHM, headers={"kid": KEY_ID})


def create_oidc_provider(issuer: str) -> FastAPI:
    """Return the provider as an application to serve at the URL `issuer`."""
    provider = OidcProvider(issuer)
    app = FastAPI(openapi_url=None)
    app.add_api_route("/.well-known/openid-configuration", provider.get_metadata)
    app.add_api_route("/jwks", provider.get_key_set)
    app.add_api_route("/authorize", provider.show_sign_in)
    app.add_api_route("/authorize", provider.issue_code, methods=["POST"])
    app.add_api_route("/token", provider.issue_tokens, methods=["POST"])
    return app
