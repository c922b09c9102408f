from datetime import timedelta

import pytest
from sqlalchemy import select, update

from clearway.auth.models import EmailCode
from dev.ports import find_free_port
from tests.support.concurrency import count_concurrent_statuses
from tests.support.sign_in import (
    get_auth_headers,
    get_error,
    request_code,
    sign_in_by_email,
    verify_code,
)

EMAIL = "medic@personal.example"


@pytest.fixture
def code(client, mail_sink):
    request_code(client, EMAIL)
    return mail_sink.get_latest_code(EMAIL).code


@pytest.fixture
def wrong_code(code):
    return "000000" if code != "000000" else "000001"


def test_emailed_code_starts_session(client, code):
    headers = get_auth_headers(verify_code(client, EMAIL, code))

    assert client.get("/account", headers=headers).json()["email"] == EMAIL


def test_address_ignores_case_and_surrounding_spaces(client, mail_sink, create_user):
    user = create_user(EMAIL)

    response = sign_in_by_email(client, mail_sink, " Medic@Personal.Example ")

    assert response.json()["user"]["id"] == str(user.id)


def test_code_is_stored_as_hash(session, code):
    assert session.scalar(select(EmailCode.code_hash)).startswith("$argon2id$")


def test_wrong_code_is_rejected(client, wrong_code):
    assert get_error(verify_code(client, EMAIL, wrong_code)) == (400, "invalid_code")


def test_code_is_bound_to_its_address(client, code):
    assert verify_code(client, "other@personal.example", code).status_code == 400


def test_code_is_single_use_under_concurrent_requests(client, code):
    statuses = count_concurrent_statuses(lambda _: verify_code(client, EMAIL, code), range(5))

    assert statuses == {200: 1, 400: 4}


@pytest.mark.parametrize(("age_s", "expected_status"), [(590, 200), (601, 400)])
def test_code_lasts_ten_minutes(client, session, code, age_s, expected_status):
    expires_at = EmailCode.expires_at - timedelta(seconds=age_s)
    session.execute(update(EmailCode).values(expires_at=expires_at))
    session.commit()

    assert verify_code(client, EMAIL, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(client, code, wrong_code, failure_count, expected_status):
    for _ in range(failure_count):
        verify_code(client, EMAIL, wrong_code)

    assert verify_code(client, EMAIL, code).status_code == expected_status


def test_reply_is_identical_for_known_and_unknown_address(client, mail_sink, user):
    known, unknown = request_code(client, user.email), request_code(client, EMAIL)

    assert (known.status_code, known.headers) == (unknown.status_code, unknown.headers)


def test_codes_are_limited_per_address(client, settings, code):
    settings.sign_in_codes_per_address_per_hour = 1

    assert get_error(request_code(client, EMAIL)) == (429, "rate_limited")
    assert request_code(client, "other@personal.example").status_code == 204


def test_requests_are_limited_per_client(client, create_client, settings, code):
    settings.sign_in_requests_per_client_per_hour = 1
    other_station = create_client(client=("192.0.2.1", 50000))

    assert request_code(client, "other@personal.example").status_code == 429
    assert request_code(other_station, "other@personal.example").status_code == 204


def test_unreachable_smtp_server_gives_503(client, settings):
    settings.smtp_port = find_free_port()

    assert get_error(request_code(client, EMAIL)) == (503, "mail_unavailable")


def test_failed_delivery_keeps_previous_code(client, settings, code):
    settings.smtp_port = find_free_port()
    request_code(client, EMAIL)

    assert verify_code(client, EMAIL, code).status_code == 200


def test_failed_delivery_does_not_count_against_address_limit(client, settings, mail_sink):
    settings.sign_in_codes_per_address_per_hour = 1
    settings.smtp_port = find_free_port()
    request_code(client, EMAIL)

    settings.smtp_port = mail_sink.port

    assert request_code(client, EMAIL).status_code == 204


def test_address_with_line_break_cannot_add_mail_header(client, mail_sink):
    response = request_code(client, f"{EMAIL}\r\nBcc: other@personal.example")

    assert get_error(response) == (422, "invalid_request")


def test_work_address_must_use_sso(client, mail_sink, organisation):
    assert get_error(request_code(client, "crew@ambulance.example")) == (409, "sso_required")


def test_code_sent_before_domain_was_registered_is_refused(client, code, create_organisation):
    create_organisation("personal.example")

    assert get_error(verify_code(client, EMAIL, code)) == (409, "sso_required")
