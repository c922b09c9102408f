import pytest
from sqlalchemy import select

from clearway.console import pagination
from clearway.console.models import AuditEntry
from clearway.organisations.members import appoint_administrator, find_member
from clearway.organisations.models import Member
from clearway.organisations.seats import list_member_seats
from tests.support.concurrency import count_concurrent_statuses


def get_url(member, action=""):
    return f"/console/members/{member.id}{action}"


def search_members(console_client, search_text):
    return console_client.post("/console/members/search", {"search_text": search_text})


@pytest.fixture
def administrator(console_client, session, organisation):
    return find_member(session, organisation.id, "admin@ambulance.example")


@pytest.fixture
def seat(session, member, member_client):
    return list_member_seats(session, member)[0]


@pytest.fixture
def other_console(create_console_client, create_organisation):
    return create_console_client(create_organisation("fire.example"))


def test_overview_shows_seat_use(console_client, seat):
    assert "<strong>1</strong> of 10 in use" in console_client.get("/console").text


def test_sign_in_policy_can_be_changed(console_client, session, organisation):
    console_client.post("/console/sign-in-policy", {"admits_unlisted_addresses": "false"})

    session.refresh(organisation)
    assert not organisation.admits_unlisted_addresses


def test_added_member_is_stored_in_lower_case(console_client, session, organisation):
    console_client.post("/console/members/new", {"email": "Pump@Ambulance.example", "name": "Pump"})

    assert find_member(session, organisation.id, "pump@ambulance.example").name == "Pump"


@pytest.mark.parametrize(
    ("email", "expected_message"),
    [
        ("crew", "Enter a full email address."),
        ("crew@fire.example", "The address must end in @ambulance.example."),
        ("admin@ambulance.example", "is already a member."),
    ],
)
def test_form_explains_refused_address(console_client, email, expected_message):
    response = console_client.post("/console/members/new", {"email": email})

    assert expected_message in response.text
    assert f'value="{email}"' in response.text


def test_members_name_stays_text(console_client, session, member):
    member.name = "<b>Crew</b>"
    session.commit()

    for url in ("/console/members", get_url(member)):
        page = console_client.get(url).text
        assert "&lt;b&gt;Crew" in page
        assert "<b>" not in page


def test_search_matches_part_of_address(console_client, member, administrator):
    page = search_members(console_client, " CREW@ ").text

    assert get_url(member) in page
    assert get_url(administrator) not in page


def test_search_treats_wildcard_as_text(console_client):
    assert "No one matches" in search_members(console_client, "%").text


def test_signed_in_view_lists_only_members_with_seat(console_client, member, seat, administrator):
    page = console_client.get("/console/members?view=signed-in").text

    assert get_url(member) in page
    assert get_url(administrator) not in page


def test_list_continues_on_next_page(console_client, member, monkeypatch):
    monkeypatch.setattr(pagination, "PAGE_SIZE", 1)

    assert get_url(member) not in console_client.get("/console/members").text
    assert get_url(member) in console_client.get("/console/members?page=2").text


def test_removal_refuses_members_app(console_client, member, member_client):
    console_client.post(get_url(member, "/remove"))

    assert member_client.get("/entitlement").status_code == 403


def test_restoration_readmits_members_app(console_client, member, member_client):
    console_client.post(get_url(member, "/remove"))

    console_client.post(get_url(member, "/restore"))

    assert member_client.get("/entitlement").status_code == 200


def test_freeing_seat_signs_device_out(console_client, member, member_client, seat):
    console_client.post(get_url(member, f"/seats/{seat.id}/free"))

    assert member_client.get("/entitlement").status_code == 401


def test_member_can_be_promoted(console_client, session, member):
    console_client.post(get_url(member, "/role"), {"role": "administrator"})

    session.refresh(member)
    assert member.is_administrator


@pytest.mark.parametrize("action", ["/remove", "/role"])
def test_last_administrator_is_kept(console_client, administrator, action):
    response = console_client.post(get_url(administrator, action), {"role": "member"})

    assert "This is the only administrator" in response.text


def test_concurrent_removals_keep_one_administrator(console_client, session, member, administrator):
    appoint_administrator(session, member.organisation_id, member.email)
    session.commit()
    urls = [get_url(member, "/remove"), get_url(administrator, "/remove")]

    count_concurrent_statuses(console_client.post, urls)

    assert len(session.scalars(select(Member.id).filter_by(role="administrator")).all()) == 1


def test_action_is_recorded_in_audit_log(console_client, session, member, administrator):
    console_client.post(get_url(member, "/remove"))

    entries = session.execute(select(AuditEntry.actor, AuditEntry.action, AuditEntry.subject))
    assert entries.all() == [(administrator.email, "Removed a member", member.email)]


@pytest.mark.parametrize("url", ["/console", "/console/members", "/console/audit-log"])
def test_pages_exclude_other_organisation(console_client, other_console, url):
    console_client.post("/console/members/new", {"email": "pump@ambulance.example"})

    assert "pump@ambulance.example" in console_client.get(url).text
    assert "ambulance.example" not in other_console.get(url).text


def test_other_organisations_member_cannot_be_read(other_console, member):
    assert other_console.get(get_url(member)).status_code == 404


@pytest.mark.parametrize("action", ["/remove", "/restore", "/role", "/seats/{seat_id}/free"])
def test_other_organisations_member_cannot_be_changed(other_console, member, seat, action):
    url = get_url(member, action.format(seat_id=seat.id))

    assert other_console.post(url, {"role": "administrator"}).status_code == 404


def test_seat_cannot_be_freed_through_another_member(
    console_client, administrator, member_client, seat
):
    console_client.post(get_url(administrator, f"/seats/{seat.id}/free"))

    assert member_client.get("/entitlement").status_code == 200
