from clearway.database import create_database_engine
from dev.database import replace_database_name
from tests.support.concurrency import count_concurrent_statuses
from tests.support.database import close_other_connections
from tests.support.sign_in import get_error


def test_health_answers_head_request(client):
    assert client.head("/health").status_code == 204


def test_unknown_path_returns_error_body(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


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
    close_other_connections(session)

    assert signed_in_client.get("/account").status_code == 200
