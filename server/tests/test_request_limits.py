from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest
from sqlalchemy import func, select

from clearway.database import configure_connections
from clearway.dependencies import DatabaseSession
from clearway.request_limits import MAX_BODY_BYTES, MAX_URL_BYTES
from tests.support.sign_in import get_error

OVERSIZED_BODY = b" " * (MAX_BODY_BYTES + 1)


@pytest.fixture
def finish_pending_request(app, client, settings):
    """Start a request that fills the process, and yield a function that finishes it."""
    settings.max_pending_requests = 1
    has_started, may_finish = Event(), Event()

    @app.get("/pending")
    def wait_for_release():
        has_started.set()
        may_finish.wait()

    def finish_request():
        may_finish.set()
        response.result()

    with ThreadPoolExecutor(max_workers=1) as executor:
        response = executor.submit(client.get, "/pending")
        has_started.wait()
        yield finish_request
        finish_request()


@pytest.mark.parametrize("content", [OVERSIZED_BODY, [OVERSIZED_BODY]], ids=["sized", "chunked"])
def test_oversized_body_is_refused(client, content):
    response = client.post("/auth/email/request", content=content)

    assert get_error(response) == (413, "content_too_large")


def test_long_query_string_is_refused(client):
    response = client.get("/auth/sso/start", params={"state": "x" * MAX_URL_BYTES})

    assert get_error(response) == (414, "url_too_long")


def test_full_process_refuses_request(client, finish_pending_request):
    assert get_error(client.get("/account")) == (503, "overloaded")


def test_full_process_answers_health_check(client, finish_pending_request):
    assert client.get("/health").status_code == 204


def test_finished_request_admits_another(signed_in_client, finish_pending_request):
    finish_pending_request()

    assert signed_in_client.get("/account").status_code == 200


def test_slow_statement_is_cancelled(app, client):
    configure_connections(app.state.engine, statement_timeout="500ms")

    @app.get("/slow")
    def run_slow_statement(session: DatabaseSession):
        session.execute(select(func.pg_sleep(10)))

    assert get_error(client.get("/slow")) == (503, "database_unavailable")


def test_console_requests_are_rate_limited(console_client, settings):
    settings.requests_per_user_per_minute = 1
    console_client.get("/console")

    assert console_client.get("/console").status_code == 429
