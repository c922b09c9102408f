import pytest
from sqlalchemy import text

from clearway.app import MAX_BODY_BYTES
from clearway.database import create_database_engine
from dev.database import replace_database_name
from tests.support.concurrency import count_concurrent_statuses
from tests.support.sign_in import get_error

OVERSIZED_BODY = b" " * (MAX_BODY_BYTES + 1)


def test_health_answers_head_request(client):
    assert client.head("/health").status_code == 204


def test_unknown_path_returns_error_body(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


@pytest.mark.parametrize("content", [OVERSIZED_BODY, [OVERSIZED_BODY]], ids=["sized", "chunked"])
def test_oversized_body_returns_error_body(client, content):
    response = client.post("/auth/email/request", content=content)

    assert get_error(response) == (413, "content_too_large")


def test_unexpected_exception_returns_error_body(app, create_client):
    app.add_api_route("/failure", lambda: 1 / 0)

    response = create_client(raise_server_exceptions=False).get("/failure")

    assert get_error(response) == (500, "internal_error")


def test_500_concurrent_requests_do_not_exhaust_pools(signed_in_client):
    assert count_concurrent_statuses(signed_in_client.get, ["/vehicles"] * 500) == {200: 500}


def test_unavailable_database_gives_503(app, signed_in_client, database_url):
    app.state.engine = create_database_engine(
        replace_database_name(database_url, "clearway_missing")
    )

    assert get_error(signed_in_client.get("/account")) == (503, "database_unavailable")


def test_requests_succeed_after_database_closes_connections(signed_in_client, session):
    signed_in_client.get("/account")
    session.execute(
        text(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND pid <> pg_backend_pid()"
        )
    )

    assert signed_in_client.get("/account").status_code == 200
