import json
from contextlib import ExitStack

import pytest
from sqlalchemy import text
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from clearway.app import create_app
from clearway.live_updates import router
from clearway.live_updates.publishing import (
    publish_to_everyone,
    publish_to_organisation,
    publish_to_user,
)
from clearway.live_updates.schemas import EntitlementChanged, MapVersionChanged, TrafficChanged
from dev.ports import find_free_port
from tests.support.servers import serve_app

RECEIVE_TIMEOUT_S = 10
MAP_EVENT = MapVersionChanged(data_version="2027-01")


def receive_event(websocket):
    return json.loads(websocket.recv(RECEIVE_TIMEOUT_S))


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as error:
        websocket.recv(RECEIVE_TIMEOUT_S)
    return error.value.rcvd.code


@pytest.fixture
def open_websocket(app, settings):
    """Connect to a second app, which shares only the database with the clients' app."""
    second_app = create_app(settings, app.state.mail_sender, app.state.purchase_verifier)
    port = find_free_port()
    with serve_app(second_app, port), ExitStack() as stack:
        yield lambda: stack.enter_context(
            connect(f"ws://127.0.0.1:{port}/live-updates", proxy=None)
        )
    second_app.state.engine.dispose()


@pytest.fixture
def subscribe(open_websocket):
    def subscribe_as(client):
        websocket = open_websocket()
        token = client.headers["Authorization"].removeprefix("Bearer ")
        websocket.send(json.dumps({"token": token}))
        assert receive_event(websocket) == {"type": "subscribed"}
        return websocket

    return subscribe_as


@pytest.mark.parametrize("message", ['{"token": "invalid"}', "not json", b"\x00"])
def test_invalid_first_message_closes_connection(open_websocket, message):
    websocket = open_websocket()

    websocket.send(message)

    assert receive_close_code(websocket) == 4401


def test_silent_client_is_disconnected(open_websocket, monkeypatch):
    monkeypatch.setattr(router, "SUBSCRIPTION_TIMEOUT_S", 0.05)

    assert receive_close_code(open_websocket()) == 4401


def test_removal_in_console_reaches_member(subscribe, member_client, member, console_client):
    websocket = subscribe(member_client)

    console_client.post(f"/console/members/{member.id}/remove")

    assert receive_event(websocket) == {"type": "entitlementChanged"}


def test_revoked_session_is_disconnected(subscribe, signed_in_client):
    websocket = subscribe(signed_in_client)

    signed_in_client.post("/auth/sign-out")

    assert receive_event(websocket) == {"type": "entitlementChanged"}
    assert receive_close_code(websocket) == 4401


def test_organisation_event_reaches_member(subscribe, member_client, session, organisation):
    websocket = subscribe(member_client)

    publish_to_organisation(session, organisation.id, TrafficChanged())
    session.commit()

    assert receive_event(websocket) == {"type": "trafficChanged"}


def test_events_for_others_are_not_delivered(subscribe, signed_in_client, session, member_user):
    websocket = subscribe(signed_in_client)

    publish_to_user(session, member_user.id, EntitlementChanged())
    publish_to_organisation(session, member_user.organisation_id, TrafficChanged())
    publish_to_everyone(session, MAP_EVENT)
    session.commit()

    assert receive_event(websocket) == {"type": "mapVersionChanged", "dataVersion": "2027-01"}


def test_rolled_back_event_is_not_delivered(subscribe, signed_in_client, session):
    websocket = subscribe(signed_in_client)

    publish_to_everyone(session, TrafficChanged())
    session.rollback()
    publish_to_everyone(session, MAP_EVENT)
    session.commit()

    assert receive_event(websocket)["type"] == "mapVersionChanged"


def test_delivery_resumes_after_database_closes_connection(subscribe, signed_in_client, session):
    websocket = subscribe(signed_in_client)
    session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND query LIKE 'LISTEN%'"
        )
    )
    assert receive_event(websocket) == {"type": "subscribed"}

    publish_to_everyone(session, MAP_EVENT)
    session.commit()

    assert receive_event(websocket)["type"] == "mapVersionChanged"
