from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest

from clearway.saved_places import service
from clearway.saved_places.service import MAX_RECENT_COUNT

START_TIME = datetime(2026, 1, 1, tzinfo=UTC)
PLACE = {"id": "base", "label": "Base", "address": "", "source": "search", "lat": 51, "lon": -2}


def format_time(minute):
    return (START_TIME + timedelta(minutes=minute)).isoformat().replace("+00:00", "Z")


def create_save(minute, **fields):
    return PLACE | {"savedAt": format_time(0), "savedChangedAt": format_time(minute)} | fields


def create_visit(minute, **fields):
    time = format_time(minute)
    return PLACE | {"lastUsedAt": time, "recentChangedAt": time} | fields


@pytest.fixture
def sync(signed_in_client):
    def sync_changes(*changes):
        response = signed_in_client.post("/saved-places/sync", json={"changes": changes})
        return response.raise_for_status().json()["places"]

    return sync_changes


def test_saved_place_is_returned_to_later_request(sync):
    sync(create_save(1, entrance={"lat": 51.1, "lon": -2.1}))

    assert sync()[0]["entrance"] == {"lat": 51.1, "lon": -2.1}


def test_repeated_change_has_no_further_effect(sync):
    assert sync(create_save(1)) == sync(create_save(1))


def test_older_rename_that_arrives_later_is_ignored(sync):
    sync(create_save(2, customName="Newer"))

    assert sync(create_save(1, customName="Older"))[0]["customName"] == "Newer"


def test_visit_on_outdated_phone_keeps_rename(sync):
    sync(create_save(2, customName="Station"))

    [place] = sync(create_save(1) | create_visit(3))

    assert (place["customName"], place["lastUsedAt"]) == ("Station", format_time(3))


def test_outdated_phone_does_not_restore_removed_place(sync):
    sync(create_save(2, savedAt=None))

    assert sync(create_save(1)) == []


def test_change_from_fast_clock_does_not_block_later_changes(sync):
    sync(create_save(1, savedChangedAt="2999-01-01T00:00:00Z"))

    assert sync(create_save(1, savedAt=None, savedChangedAt=datetime.now(UTC).isoformat())) == []


def test_oldest_recent_place_is_dropped_past_limit(sync):
    visits = [create_visit(minute, id=str(minute)) for minute in range(1, MAX_RECENT_COUNT + 2)]

    place_ids = {place["id"] for place in sync(create_save(0), *visits)}

    assert place_ids == {"base", *(visit["id"] for visit in visits[1:])}


def test_saving_past_limit_is_refused(signed_in_client, monkeypatch):
    monkeypatch.setattr(service, "MAX_SAVED_COUNT", 1)
    changes = [create_save(1, id="first"), create_save(1, id="second")]

    response = signed_in_client.post("/saved-places/sync", json={"changes": changes})

    assert response.json()["error"]["code"] == "too_many_saved_places"


def test_concurrent_requests_lose_no_change(sync):
    changes = [create_save(1, id=str(index)) for index in range(8)]

    with ThreadPoolExecutor() as executor:
        list(executor.map(sync, changes))

    assert len(sync()) == len(changes)


def test_places_are_private_to_their_user(sync, client, create_user, create_auth_headers):
    sync(create_save(1))
    headers = create_auth_headers(create_user())

    response = client.post("/saved-places/sync", json={"changes": []}, headers=headers)

    assert response.json() == {"places": []}
