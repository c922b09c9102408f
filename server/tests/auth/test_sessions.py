from datetime import UTC, datetime, timedelta

from sqlalchemy import event, func, select, update

from clearway.auth.models import DeviceSession, RateLimitCounter
from clearway.auth.sessions import authenticate_token
from tests.support.sign_in import get_error


def test_request_renews_session(signed_in_client, session):
    now = datetime.now(UTC)
    session.execute(
        update(DeviceSession).values(
            last_used_at=now - timedelta(days=29), expires_at=now + timedelta(days=1)
        )
    )
    session.commit()

    signed_in_client.get("/account")

    assert session.scalar(select(DeviceSession.expires_at)) > now + timedelta(days=29)


def test_sign_out_revokes_only_that_device(signed_in_client, client, user, create_auth_headers):
    other_device_headers = create_auth_headers(user)

    signed_in_client.post("/auth/sign-out")

    assert signed_in_client.get("/account").status_code == 401
    assert client.get("/account", headers=other_device_headers).status_code == 200


def test_authentication_is_one_statement(app, settings, user, create_auth_headers):
    token = create_auth_headers(user)["Authorization"].removeprefix("Bearer ")
    executions = []
    event.listen(app.state.engine, "before_cursor_execute", lambda *args: executions.append(args))

    authenticate_token(app.state.engine, settings, token).access.check_entitlement()

    assert len(executions) == 1


def test_rate_limit_spans_a_users_devices(client, settings, user, create_auth_headers):
    settings.requests_per_user_per_minute = 1
    client.get("/account", headers=create_auth_headers(user))

    response = client.get("/account", headers=create_auth_headers(user))

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 60


def test_rate_limit_resets_after_its_window(signed_in_client, session, settings):
    settings.requests_per_user_per_minute = 1
    signed_in_client.get("/account")
    session.execute(update(RateLimitCounter).values(expires_at=func.now()))
    session.commit()

    assert signed_in_client.get("/account").status_code == 200


def test_failed_request_counts_towards_rate_limit(signed_in_client, settings):
    settings.requests_per_user_per_minute = 1
    signed_in_client.post("/receipts", json={"receipt": "invalid"})

    assert signed_in_client.get("/account").status_code == 429


def test_revoked_token_does_not_count_towards_rate_limit(
    signed_in_client, client, settings, user, create_auth_headers
):
    settings.requests_per_user_per_minute = 2
    signed_in_client.post("/auth/sign-out")
    signed_in_client.get("/account")

    assert client.get("/account", headers=create_auth_headers(user)).status_code == 200
