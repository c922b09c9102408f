import pytest

from clearway.vehicles import service
from tests.support.concurrency import count_concurrent_statuses
from tests.support.sign_in import get_error

PROFILE = {
    "name": "Medic 1",
    "vehicleClass": "ambulance",
    "widthM": 2.4,
    "heightM": 2.8,
    "lengthM": 6.9,
    "weightT": 5,
    "useExemptions": True,
    "exemptionKinds": ["restrictedTurn", "busGate"],
}


def save_vehicle(client, vehicle_id, **fields):
    return client.put(f"/vehicles/{vehicle_id}", json=PROFILE | fields)


def list_active_ids(client):
    return [profile["id"] for profile in client.get("/vehicles").json() if profile["isActive"]]


@pytest.fixture
def two_vehicles(signed_in_client):
    save_vehicle(signed_in_client, "first")
    save_vehicle(signed_in_client, "second", isActive=True)


def test_first_profile_is_stored_and_active(signed_in_client):
    save_vehicle(signed_in_client, "first")

    assert signed_in_client.get("/vehicles").json() == [PROFILE | {"id": "first", "isActive": True}]


def test_saving_same_id_replaces_profile(signed_in_client):
    save_vehicle(signed_in_client, "first")
    save_vehicle(signed_in_client, "first", name="Medic 2")

    assert [profile["name"] for profile in signed_in_client.get("/vehicles").json()] == ["Medic 2"]


def test_activating_profile_deactivates_previous_one(signed_in_client, two_vehicles):
    assert list_active_ids(signed_in_client) == ["second"]


def test_active_profile_is_per_device(two_vehicles, create_client, create_auth_headers, user):
    assert list_active_ids(create_client(headers=create_auth_headers(user))) == ["first"]


def test_deleting_active_profile_activates_another(signed_in_client, two_vehicles):
    signed_in_client.delete("/vehicles/second")

    assert list_active_ids(signed_in_client) == ["first"]


def test_only_profile_cannot_be_deleted(signed_in_client):
    save_vehicle(signed_in_client, "first")

    assert get_error(signed_in_client.delete("/vehicles/first")) == (409, "last_vehicle")


def test_concurrent_deletions_leave_one_profile(signed_in_client, two_vehicles):
    urls = ["/vehicles/first", "/vehicles/second"]

    assert count_concurrent_statuses(signed_in_client.delete, urls) == {204: 1, 409: 1}


def test_user_cannot_list_anothers_profiles(two_vehicles, member_client):
    assert member_client.get("/vehicles").json() == []


def test_user_cannot_change_anothers_profiles(signed_in_client, two_vehicles, member_client):
    expected = signed_in_client.get("/vehicles").json()

    save_vehicle(member_client, "first", name="Replaced")
    member_client.delete("/vehicles/second")

    assert signed_in_client.get("/vehicles").json() == expected


def test_profile_count_is_limited(signed_in_client, two_vehicles, monkeypatch):
    monkeypatch.setattr(service, "MAX_VEHICLE_COUNT", 2)

    assert get_error(save_vehicle(signed_in_client, "third")) == (409, "too_many_vehicles")


@pytest.mark.parametrize(
    ("field", "values"),
    [
        ("widthM", [1.49, 1.5, 3, 3.01]),
        ("heightM", [1.49, 1.5, 4.5, 4.51]),
        ("lengthM", [2.99, 3, 14, 14.01]),
        ("weightT", [0.99, 1, 32, 32.01]),
        ("name", [" ", "M", "M" * 40, "M" * 41]),
    ],
)
def test_range_includes_only_its_bounds(signed_in_client, field, values):
    responses = [save_vehicle(signed_in_client, "first", **{field: value}) for value in values]

    assert [response.status_code for response in responses] == [422, 200, 200, 422]
