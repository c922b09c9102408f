from datetime import UTC, datetime

import pytest
from sqlalchemy import func, update

from clearway.console.dependencies import SESSION_COOKIE_NAME
from clearway.console.models import ConsoleSession
from clearway.organisations.members import appoint_administrator
from clearway.organisations.models import Member
from tests.support.sign_in import sign_in_to_console


@pytest.fixture
def administrator(session, sso_organisation):
    administrator = appoint_administrator(session, sso_organisation.id, "admin@ambulance.example")
    session.commit()
    return administrator


def is_signed_in(client):
    return client.get("/console", follow_redirects=False).status_code == 200


def test_administrator_signs_in_by_sso(client, administrator):
    sign_in_to_console(client, administrator.email)

    assert is_signed_in(client)


def test_session_cookie_is_secure(client, administrator):
    cookies = sign_in_to_console(client, administrator.email).headers.get_list("Set-Cookie")

    [cookie] = [cookie for cookie in cookies if cookie.startswith(SESSION_COOKIE_NAME)]
    assert {"HttpOnly", "Secure", "SameSite=lax", "Path=/console"} <= set(cookie.split("; "))


def test_ordinary_member_is_refused(client, sso_organisation, member):
    assert sign_in_to_console(client, member.email).status_code == 403
    assert not is_signed_in(client)


def test_administrator_can_see_that_licence_expired(client, session, organisation, administrator):
    organisation.licence_expires_at = datetime.now(UTC)
    session.commit()

    sign_in_to_console(client, administrator.email)

    assert "Your licence has expired" in client.get("/console").text


@pytest.mark.parametrize(
    ("email", "expected_message"),
    [("admin", "Enter your work email"), ("admin@unknown.example", "No organisation")],
)
def test_form_explains_unusable_address(client, email, expected_message):
    assert expected_message in client.post("/console/sign-in", data={"email": email}).text


def test_sign_out_revokes_copies_of_cookie(console_client, create_client):
    copy = create_client(cookies=dict(console_client.cookies))

    console_client.post("/console/sign-out")

    assert not is_signed_in(copy)


def test_session_expires(console_client, session):
    session.execute(update(ConsoleSession).values(expires_at=func.now()))
    session.commit()

    assert not is_signed_in(console_client)


def test_demoted_administrator_loses_access_at_once(console_client, session):
    session.execute(update(Member).values(role="member"))
    session.commit()

    assert not is_signed_in(console_client)


def test_pages_allow_only_own_origin(console_client):
    policy = console_client.get("/console").headers["Content-Security-Policy"].split("; ")

    assert {"default-src 'self'", "form-action 'self'", "frame-ancestors 'none'"} <= set(policy)
