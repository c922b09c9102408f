from datetime import UTC, datetime, timedelta

import pytest
from typer.testing import CliRunner

from clearway.cli import cli
from tests.support.concurrency import count_concurrent_statuses
from tests.support.sign_in import get_auth_headers, get_error, sign_in_by_email

EMAIL = "medic@personal.example"
RECEIPT = {"receipt": "fake-receipt:1"}


@pytest.fixture
def user(create_user):
    return create_user(EMAIL, entitled=False)


def test_new_account_has_trial_available(signed_in_client):
    entitlement = signed_in_client.get("/entitlement").json()

    assert (entitlement["state"], entitlement["trialAvailable"]) == ("expired", True)


def test_trial_lasts_fourteen_days(signed_in_client):
    expires_at = datetime.fromisoformat(signed_in_client.post("/trial").json()["expiresAt"])

    assert abs(expires_at - datetime.now(UTC) - timedelta(days=14)) < timedelta(minutes=1)


def test_concurrent_requests_grant_one_trial(signed_in_client):
    statuses = count_concurrent_statuses(lambda _: signed_in_client.post("/trial"), range(10))

    assert statuses == {200: 1, 409: 9}


def test_deleting_account_does_not_give_second_trial(signed_in_client, client, mail_sink):
    signed_in_client.post("/trial")
    signed_in_client.delete("/account")
    headers = get_auth_headers(sign_in_by_email(client, mail_sink, EMAIL))

    assert get_error(client.post("/trial", headers=headers)) == (409, "trial_unavailable")


def test_trial_cannot_replace_subscription(signed_in_client):
    signed_in_client.post("/receipts", json=RECEIPT)

    assert signed_in_client.post("/trial").status_code == 409


def test_work_account_has_no_trial(member_client):
    assert get_error(member_client.post("/trial")) == (409, "trial_unavailable")


def test_receipt_activates_subscription(signed_in_client):
    entitlement = signed_in_client.post("/receipts", json=RECEIPT).json()

    assert (entitlement["source"], entitlement["state"]) == ("individual", "active")


def test_receipt_can_be_restored_on_same_account(signed_in_client):
    signed_in_client.post("/receipts", json=RECEIPT)

    assert signed_in_client.post("/receipts", json=RECEIPT).json()["state"] == "active"


def test_receipt_unlocks_one_account(client, create_user, create_auth_headers):
    all_headers = [create_auth_headers(create_user()) for _ in range(5)]

    statuses = count_concurrent_statuses(
        lambda headers: client.post("/receipts", json=RECEIPT, headers=headers), all_headers
    )

    assert statuses == {200: 1, 409: 4}


def test_invalid_receipt_is_rejected(signed_in_client):
    response = signed_in_client.post("/receipts", json={"receipt": "unknown"})

    assert get_error(response) == (400, "invalid_receipt")


def test_work_account_cannot_buy(member_client):
    assert get_error(member_client.post("/receipts", json=RECEIPT)) == (409, "purchase_unavailable")


def test_operator_grants_subscription(signed_in_client):
    CliRunner().invoke(cli, f"grant-entitlement {EMAIL} --until 2099-01-31")

    assert signed_in_client.get("/entitlement").json()["state"] == "active"


def test_receipt_does_not_shorten_access(signed_in_client):
    CliRunner().invoke(cli, f"grant-entitlement {EMAIL} --until 2099-01-31")

    assert signed_in_client.post("/receipts", json=RECEIPT).json()["expiresAt"].startswith("2099")
