from datetime import timedelta

import jwt
import pytest

from clearway.auth import trip_tokens
from clearway.auth.trip_tokens import EntitledUserOrTrip, authorise_trip
from clearway.organisations.members import remove_member
from clearway.schemas import Position
from tests.support.osm import create_street_map
from tests.support.sign_in import get_error

DESTINATION = {"lat": 51.4605, "lon": -2.58573}
OTHER_DESTINATION = {"lat": 51.47, "lon": -2.58573}


@pytest.fixture(autouse=True)
def add_trip_endpoint(app, settings):
    @app.post("/trip")
    def get_trip_token(destination: Position, access: EntitledUserOrTrip):
        return authorise_trip(settings, access, destination)


@pytest.fixture
def trip_token(member_client):
    return member_client.post("/trip", json=DESTINATION).json()


@pytest.fixture
def removed_member_client(member_client, trip_token, session, member):
    remove_member(session, member)
    session.commit()
    return member_client


def request_reroute(client, trip_token, destination=DESTINATION):
    return client.post("/trip", json=destination, headers={"X-Trip-Token": trip_token})


def test_removed_member_can_reroute(removed_member_client, trip_token):
    assert request_reroute(removed_member_client, trip_token).status_code == 200


def test_removed_member_cannot_start_trip(removed_member_client):
    response = removed_member_client.post("/trip", json=DESTINATION)

    assert get_error(response) == (403, "member_removed")


def test_trip_token_excludes_other_destination(removed_member_client, trip_token):
    response = request_reroute(removed_member_client, trip_token, OTHER_DESTINATION)

    assert get_error(response) == (403, "member_removed")


def test_trip_token_is_not_renewed(removed_member_client, trip_token, monkeypatch):
    monkeypatch.setattr(trip_tokens, "TRIP_TOKEN_LIFETIME", timedelta(hours=5))

    assert request_reroute(removed_member_client, trip_token).json() == trip_token


def test_revoked_session_can_reroute(member_client, trip_token):
    member_client.post("/auth/sign-out")

    assert request_reroute(member_client, trip_token).status_code == 200


def test_expired_trip_token_is_rejected(client, member_client, monkeypatch):
    monkeypatch.setattr(trip_tokens, "TRIP_TOKEN_LIFETIME", timedelta(seconds=-1))
    trip_token = member_client.post("/trip", json=DESTINATION).json()

    assert request_reroute(client, trip_token).status_code == 401


def test_trip_token_does_not_restrict_entitled_user(member_client, trip_token):
    assert request_reroute(member_client, trip_token, OTHER_DESTINATION).status_code == 200


def test_trip_token_is_not_a_session_token(client, trip_token):
    response = client.get("/account", headers={"Authorization": f"Bearer {trip_token}"})

    assert response.status_code == 401


def test_member_removed_mid_trip_is_rerouted_on_imported_map(
    member_client, member, console_client, import_osm
):
    osm_map = create_street_map()
    import_osm(osm_map)
    dimensions = {"widthM": 1.8, "heightM": 1.5, "lengthM": 4.5, "weightT": 2}
    profile = {"vehicleClass": "car", "useExemptions": False, "exemptionKinds": [], **dimensions}
    trip = {"destination": osm_map.get_position("b"), "profile": profile}
    route = member_client.post("/routes", json=trip | {"origin": osm_map.get_position("a")}).json()
    console_client.post(f"/console/members/{member.id}/remove")

    reroute = trip | {"origin": osm_map.get_position((50, 0))}
    headers = {"X-Trip-Token": route["tripToken"]}

    assert member_client.post("/routes", json=reroute, headers=headers).status_code == 200
    assert get_error(member_client.post("/routes", json=reroute)) == (403, "member_removed")


def test_token_does_not_reveal_destination(trip_token):
    claims = jwt.decode(trip_token, options={"verify_signature": False})

    assert str(DESTINATION["lat"]) not in str(claims)
