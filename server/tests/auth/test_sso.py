import pytest
from sqlalchemy import func, update

from clearway.auth.models import SsoCode
from clearway.auth.oidc import read_identity
from dev.ports import find_free_port
from tests.support.sign_in import (
    STATE,
    exchange_code,
    get_deep_link,
    get_error,
    get_redirect_url,
    sign_in_by_sso,
    start_sso,
    submit_provider_form,
)

EMAIL = "crew@ambulance.example"

pytestmark = pytest.mark.usefixtures("sso_organisation")


@pytest.fixture
def code(client, sso_organisation):
    return get_deep_link(client, EMAIL).params["code"]


def test_lookup_finds_organisation_by_domain(client, organisation):
    response = client.post("/auth/sso/lookup", json={"email": "Crew@Ambulance.Example"})

    assert response.json() == {"organisationName": organisation.name}


def test_lookup_does_not_match_subdomain(client):
    response = client.post("/auth/sso/lookup", json={"email": "crew@north.ambulance.example"})

    assert get_error(response) == (404, "organisation_not_found")


def test_sign_in_gives_enterprise_entitlement(client):
    entitlement = sign_in_by_sso(client, EMAIL).json()["entitlement"]

    assert (entitlement["source"], entitlement["state"]) == ("enterprise", "active")


def test_deep_link_holds_only_code_and_state(client):
    parameters = get_deep_link(client, EMAIL).params

    assert set(parameters) == {"code", "state"}
    assert parameters["state"] == STATE


def test_code_requires_its_verifier(client, code):
    assert get_error(exchange_code(client, code, code_verifier="w" * 43)) == (400, "invalid_code")


def test_code_is_single_use(client, code):
    exchange_code(client, code)

    assert get_error(exchange_code(client, code)) == (400, "invalid_code")


def test_expired_code_is_rejected(client, session, code):
    session.execute(update(SsoCode).values(expires_at=func.now()))
    session.commit()

    assert get_error(exchange_code(client, code)) == (400, "invalid_code")


def test_unlisted_redirect_uri_is_rejected(client):
    assert start_sso(client, EMAIL, redirectUri="other.app://sso").status_code == 422


def test_unverified_address_is_refused(client):
    assert get_deep_link(client, EMAIL, is_verified=False).params["error"] == "sso_address_refused"


def test_entra_id_claim_marks_address_as_verified(organisation):
    assert read_identity(organisation, {"email": EMAIL, "xms_edov": True}).email == EMAIL


def test_provider_cannot_vouch_for_another_organisations_address(client, create_organisation):
    create_organisation("fire.example")

    deep_link = get_deep_link(client, EMAIL, provider_email="admin@fire.example")

    assert deep_link.params["error"] == "sso_address_refused"


def test_cancelled_sign_in_returns_error_to_app(client):
    assert get_deep_link(client, EMAIL, is_cancelled=True).params["error"] == "sso_failed"


@pytest.mark.parametrize("parameter", ["state", "nonce", "code_challenge"])
def test_altered_authorization_request_fails(client, parameter):
    authorization_url = get_redirect_url(start_sso(client, EMAIL))
    callback_url = submit_provider_form(authorization_url.copy_set_param(parameter, "other"), EMAIL)

    deep_link = get_redirect_url(client.get(callback_url, follow_redirects=False))

    assert deep_link.params["error"] == "sso_failed"


def test_callback_in_another_browser_is_rejected(client, create_client):
    callback_url = submit_provider_form(get_redirect_url(start_sso(client, EMAIL)), EMAIL)

    assert create_client().get(callback_url, follow_redirects=False).status_code == 400


def test_unreachable_provider_returns_error_to_app(client, session, organisation):
    organisation.oidc_issuer = f"http://127.0.0.1:{find_free_port()}"
    session.commit()

    assert get_redirect_url(start_sso(client, EMAIL)).params["error"] == "sso_unavailable"


def test_earlier_personal_account_becomes_work_account(client, create_user, organisation):
    user = create_user(EMAIL)

    account = sign_in_by_sso(client, EMAIL).json()["user"]

    assert (account["id"], account["orgId"]) == (str(user.id), str(organisation.id))


def test_first_work_sign_in_revokes_personal_sessions(client, create_user, create_auth_headers):
    personal_headers = create_auth_headers(create_user(EMAIL))

    sign_in_by_sso(client, EMAIL)

    assert client.get("/account", headers=personal_headers).status_code == 401
