import psycopg
import pytest
from sqlalchemy import func, select, update

from clearway.live_updates.publishing import BROADCAST_TOPIC, NOTIFY_CHANNEL
from clearway.live_updates.schemas import Notification, TrafficChanged
from clearway.traffic import conditions
from clearway.traffic.models import TrafficEntry
from clearway.traffic.tasks import delete_expired_traffic_entries

NOTIFICATION_TIMEOUT_S = 5


@pytest.fixture
def receive_notification(osm_map, database_url):
    """Listens from after the map import, which publishes an event of its own."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {NOTIFY_CHANNEL}")

        def receive():
            [notification] = connection.notifies(timeout=NOTIFICATION_TIMEOUT_S, stop_after=1)
            return Notification.model_validate_json(notification.payload)

        yield receive


def list_conditions(client, crew_position=None):
    response = client.post("/traffic/conditions", json={"crewPosition": crew_position})
    return response.json()["conditions"]


def test_member_receives_the_description_of_a_closure(submit_entry, member_client):
    submit_entry(note="Flood")

    [condition] = list_conditions(member_client)

    expected = {"kind": "closure", "roadName": "Front Street", "note": "Flood"}
    assert condition.items() >= expected.items()


def test_closure_has_the_geometry_of_a_route_along_it(submit_entry, member_client, compute_route):
    expected = compute_route("a", "b")["polyline"]
    submit_entry(["a m"])

    [stretch] = list_conditions(member_client)[0]["stretches"]

    assert (stretch["polyline"], stretch["delayDs"]) == (expected, -1)


def test_entry_is_hidden_outside_its_organisation(submit_entry, signed_in_client):
    submit_entry().raise_for_status()

    assert list_conditions(signed_in_client) == []


def test_imported_speeds_are_limited_to_the_nearest(
    import_speeds, signed_in_client, osm_map, compute_route, monkeypatch
):
    monkeypatch.setattr(conditions, "MAX_IMPORTED_STRETCH_COUNT", 1)
    import_speeds("{w},{a},2\n{b},{e},2")

    [condition] = list_conditions(signed_in_client, osm_map.get_position("e"))

    polylines = [stretch["polyline"] for stretch in condition["stretches"]]
    assert polylines == [compute_route("b", "e")["polyline"]]


def test_new_entry_is_announced_to_its_organisation(
    submit_entry, receive_notification, organisation
):
    submit_entry()

    assert receive_notification() == Notification(
        topic=str(organisation.id), event=TrafficChanged()
    )


def test_ended_entry_is_announced(submit_entry, receive_notification, console_client, session):
    submit_entry()
    receive_notification()

    console_client.post(f"/console/traffic/{session.scalar(select(TrafficEntry.id))}/end")

    assert receive_notification().event == TrafficChanged()


def test_import_is_announced_to_everyone(import_speeds, receive_notification):
    import_speeds("{a},{m},5")

    assert receive_notification() == Notification(topic=BROADCAST_TOPIC, event=TrafficChanged())


def test_cleanup_deletes_only_expired_entries(submit_entry, session):
    submit_entry(note="expired")
    submit_entry(note="current")
    session.execute(update(TrafficEntry).filter_by(note="expired").values(ends_at=func.now()))
    session.commit()

    delete_expired_traffic_entries()

    assert session.scalars(select(TrafficEntry.note)).all() == ["current"]
