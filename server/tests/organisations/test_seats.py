from datetime import UTC, datetime

import pytest
from sqlalchemy import func, update

from clearway.auth.models import DeviceSession
from clearway.auth.schemas import WorkIdentity
from clearway.auth.sso_codes import issue_sso_code
from clearway.organisations.members import remove_member, restore_member
from clearway.organisations.seats import count_seats_used
from tests.support.concurrency import count_concurrent_statuses
from tests.support.sign_in import CODE_CHALLENGE, exchange_code, get_error

NEW_EMAIL = "new@ambulance.example"


@pytest.fixture
def organisation(create_organisation):
    return create_organisation("ambulance.example", seat_limit=1)


@pytest.fixture
def issue_code(session, organisation):
    def issue(email):
        identity = WorkIdentity(organisation_id=organisation.id, email=email, name="")
        code = issue_sso_code(session, identity, CODE_CHALLENGE)
        session.commit()
        return code

    return issue


@pytest.fixture
def sign_in(client, issue_code):
    return lambda email, device_id="phone": exchange_code(client, issue_code(email), device_id)


@pytest.fixture
def removed_member(session, member, member_client):
    remove_member(session, member)
    session.commit()
    return member


def test_twenty_simultaneous_sign_ins_for_last_seat_admit_one(client, issue_code):
    codes = [issue_code(f"crew-{index}@ambulance.example") for index in range(20)]

    statuses = count_concurrent_statuses(lambda code: exchange_code(client, code), codes)

    assert statuses == {200: 1, 403: 19}


def test_entitlement_reports_seat_use(member_client):
    organisation = member_client.get("/entitlement").json()["organisation"]

    assert (organisation["seatsUsed"], organisation["seatLimit"]) == (1, 1)


def test_members_second_device_needs_another_seat(sign_in):
    sign_in(NEW_EMAIL, "phone")

    assert get_error(sign_in(NEW_EMAIL, "tablet")) == (403, "seat_limit_reached")


def test_same_device_reuses_its_seat(sign_in, session, organisation):
    sign_in(NEW_EMAIL)

    assert sign_in(NEW_EMAIL).status_code == 200
    assert count_seats_used(session, organisation.id) == 1


def test_devices_above_lowered_limit_keep_access(member_client, member_user, create_auth_headers):
    create_auth_headers(member_user)

    assert member_client.get("/entitlement").json()["state"] == "active"


def test_refused_code_can_be_retried_after_sign_out_frees_seat(client, member_client, issue_code):
    code = issue_code(NEW_EMAIL)
    assert exchange_code(client, code).status_code == 403

    member_client.post("/auth/sign-out")

    assert exchange_code(client, code).status_code == 200


def test_expired_session_holds_no_seat(sign_in, session, member_client):
    session.execute(update(DeviceSession).values(expires_at=func.now()))
    session.commit()

    assert sign_in(NEW_EMAIL).status_code == 200


def test_removed_member_holds_no_seat(sign_in, removed_member):
    assert sign_in(NEW_EMAIL).status_code == 200


def test_removed_member_is_refused_on_next_check(member_client, removed_member):
    assert get_error(member_client.get("/entitlement")) == (403, "member_removed")


def test_removed_member_stays_removed_on_next_sign_in(sign_in, removed_member):
    assert get_error(sign_in(removed_member.email)) == (403, "member_removed")


def test_deleting_account_does_not_undo_removal(sign_in, member_client, removed_member):
    assert member_client.delete("/account").status_code == 204

    assert get_error(sign_in(removed_member.email)) == (403, "member_removed")


def test_restored_member_continues_without_signing_in(session, member_client, removed_member):
    restore_member(session, removed_member)
    session.commit()

    assert member_client.get("/entitlement").json()["state"] == "active"


def test_restored_member_is_signed_out_if_seat_was_taken(
    sign_in, session, member_client, removed_member
):
    sign_in(NEW_EMAIL)

    restore_member(session, removed_member)
    session.commit()

    assert member_client.get("/entitlement").status_code == 401


def test_expired_licence_refuses_sign_in(sign_in, session, organisation):
    organisation.licence_expires_at = datetime.now(UTC)
    session.commit()

    assert get_error(sign_in(NEW_EMAIL)) == (403, "licence_expired")


def test_organisation_can_admit_only_listed_members(sign_in, session, organisation, member):
    organisation.admits_unlisted_addresses = False
    session.commit()

    assert get_error(sign_in(NEW_EMAIL)) == (403, "member_not_listed")
    assert sign_in(member.email).status_code == 200
