import pytest

from dev.account_routes import create_account_router
from dev.seed_accounts import seed_accounts
from tests.support.sign_in import sign_in_by_sso


@pytest.fixture(autouse=True)
def add_account_routes(app, oidc_issuer):
    app.include_router(create_account_router(oidc_issuer))


def test_expire_entitlement_ends_trial(signed_in_client, user):
    signed_in_client.post("/dev/accounts/expire-entitlement", json={"email": user.email})

    assert signed_in_client.get("/entitlement").json()["state"] == "expired"


def test_created_organisation_accepts_sign_in(client):
    client.post("/dev/accounts/organisations", json={"domain": "fire.example"})

    assert sign_in_by_sso(client, "pump@fire.example").status_code == 200


def test_remove_member_ends_access(member_client, member):
    member_client.post("/dev/accounts/remove-member", json={"email": member.email})

    assert member_client.get("/entitlement").status_code == 403


def test_repeated_seed_updates_issuer(session, oidc_issuer):
    organisation = seed_accounts(session, "https://identity.example")

    seed_accounts(session, oidc_issuer)

    assert organisation.oidc_issuer == oidc_issuer
