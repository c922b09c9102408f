import csv
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from clearway.sharing import console
from clearway.sharing.models import ShareEventRecord
from clearway.sharing.tasks import delete_expired_share_events
from tests.support.concurrency import count_concurrent_statuses

LIST_URL = "/console/shared-locations"


def log_event(client, age_days=0, **fields):
    event = {
        "id": "event-1",
        "at": (datetime.now(UTC) - timedelta(days=age_days)).isoformat(),
        "lat": 51.4644,
        "lon": -2.57066,
        "roadName": "Seymour Road",
        "heading": 171,
    }
    return client.post("/share-events", json=event | fields)


def list_stored_ids(session):
    return session.scalars(select(ShareEventRecord.id)).all()


def export_rows(console_client, **parameters):
    response = console_client.post(f"{LIST_URL}/export", params=parameters)
    return list(csv.DictReader(response.content.decode("utf-8-sig").splitlines()))


def test_repeated_event_is_stored_once(signed_in_client, session):
    statuses = count_concurrent_statuses(lambda _: log_event(signed_in_client), range(5))

    assert statuses == {204: 5}
    assert list_stored_ids(session) == ["event-1"]


def test_event_ids_are_scoped_to_user(signed_in_client, member_client, session):
    log_event(signed_in_client)
    log_event(member_client)

    assert len(list_stored_ids(session)) == 2


def test_event_needs_no_entitlement(create_client, create_user, create_auth_headers):
    client = create_client(headers=create_auth_headers(create_user(entitled=False)))

    assert log_event(client).status_code == 204


def test_future_time_is_stored_as_time_of_receipt(signed_in_client, session):
    log_event(signed_in_client, age_days=-400)

    assert session.scalar(select(ShareEventRecord.at)) <= datetime.now(UTC)


@pytest.mark.parametrize("at", ["0001-01-01T00:00:00+23:00", "9999-12-31T23:59:59-23:00"])
def test_extreme_clock_does_not_block_the_apps_queue(signed_in_client, at):
    assert log_event(signed_in_client, at=at).status_code == 204


def test_cleanup_deletes_events_past_retention(signed_in_client, session, monkeypatch):
    log_event(signed_in_client, id="recent", age_days=29)
    log_event(signed_in_client, id="old", age_days=31)
    monkeypatch.setenv("SHARE_EVENT_RETENTION_DAYS", "30")

    delete_expired_share_events()

    assert list_stored_ids(session) == ["recent"]


def test_console_lists_members_events(member_client, console_client):
    log_event(member_client)

    assert "51.46440, -2.57066" in console_client.get(LIST_URL).text


def test_console_excludes_events_from_outside_organisation(
    member_client, signed_in_client, create_console_client, create_organisation
):
    log_event(member_client)
    log_event(signed_in_client)
    other_console = create_console_client(create_organisation())

    assert "No shared locations yet" in other_console.get(LIST_URL).text
    assert export_rows(other_console) == []


def test_export_filters_by_day(member_client, console_client):
    log_event(member_client, id="recent", roadName="Recent Road")
    log_event(member_client, id="old", roadName="Old Road", age_days=10)
    day = str(datetime.now(UTC).date() - timedelta(days=5))

    assert [row["Road"] for row in export_rows(console_client, first_day=day)] == ["Recent Road"]
    assert [row["Road"] for row in export_rows(console_client, last_day=day)] == ["Old Road"]


def test_export_escapes_formula_but_not_negative_longitude(member_client, console_client):
    log_event(member_client, roadName="=1+1")

    [row] = export_rows(console_client)

    assert (row["Road"], row["Longitude"]) == ("'=1+1", "-2.57066")


def test_oversized_export_is_refused(member_client, console_client, monkeypatch):
    monkeypatch.setattr(console, "MAX_EXPORT_ROW_COUNT", 0)
    log_event(member_client)

    assert "Choose fewer days" in console_client.post(f"{LIST_URL}/export").text
