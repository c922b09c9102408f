import pytest
from sqlalchemy import func, select, update

from clearway.traffic.models import TrafficEntry


@pytest.mark.parametrize("avoid_traffic", [False, True])
def test_closure_always_applies(submit_entry, is_detoured, avoid_traffic):
    assert not is_detoured(avoid_traffic=avoid_traffic)

    submit_entry(speed_kph=0)

    assert is_detoured(avoid_traffic=avoid_traffic)


def test_closure_of_one_direction_leaves_the_other_open(submit_entry, is_detoured):
    submit_entry(["b m"])

    assert is_detoured(origin="e", destination="w")
    assert not is_detoured(origin="w", destination="e")


@pytest.mark.parametrize("avoid_traffic", [False, True])
def test_congestion_detours_only_with_avoid_traffic(submit_entry, is_detoured, avoid_traffic):
    submit_entry(speed_kph=3)

    assert is_detoured(avoid_traffic=avoid_traffic) == avoid_traffic


def test_congestion_does_not_change_the_duration_without_avoid_traffic(submit_entry, compute_route):
    expected = compute_route()["durationS"]

    submit_entry(speed_kph=3).raise_for_status()

    assert compute_route()["durationS"] == expected


def test_entry_does_not_apply_outside_its_organisation(submit_entry, is_detoured, signed_in_client):
    submit_entry()

    assert is_detoured()
    assert not is_detoured(client=signed_in_client)


def test_entry_survives_a_new_map_import(submit_entry, is_detoured, osm_map, import_osm):
    submit_entry()
    osm_map.add_node("s", (100, -80))
    osm_map.add_way("m s", {"highway": "residential", "name": "New Close"})

    import_osm(osm_map)

    assert is_detoured()


def test_entry_stops_applying_at_its_end_time(submit_entry, is_detoured, session):
    submit_entry()
    assert is_detoured()

    session.execute(update(TrafficEntry).values(ends_at=func.now()))
    session.commit()

    assert not is_detoured()


def test_ended_entry_stops_applying(submit_entry, is_detoured, console_client, session):
    submit_entry()
    assert is_detoured()

    console_client.post(f"/console/traffic/{session.scalar(select(TrafficEntry.id))}/end")

    assert not is_detoured()


def test_imported_speeds_apply_to_every_user(import_speeds, is_detoured, signed_in_client):
    import_speeds("{a},{m},2\n{m},{b},2")

    assert is_detoured(avoid_traffic=True)
    assert is_detoured(avoid_traffic=True, client=signed_in_client)


def test_imported_speed_of_zero_is_congestion_and_not_a_closure(import_speeds, is_detoured):
    import_speeds("{a},{m},0")

    assert is_detoured(avoid_traffic=True)
    assert not is_detoured(avoid_traffic=False)


def test_traffic_cannot_raise_a_speed(import_speeds, compute_route):
    expected = compute_route(avoid_traffic=True)["durationS"]

    assert import_speeds("{a},{m},120\n{m},{b},120").exit_code == 0

    assert compute_route(avoid_traffic=True)["durationS"] == expected


def test_import_replaces_the_previous_one(import_speeds, is_detoured):
    import_speeds("{a},{m},1")

    import_speeds("{m},{a},1")

    assert not is_detoured(avoid_traffic=True)


def test_import_does_not_reopen_a_closure(submit_entry, import_speeds, is_detoured):
    submit_entry(speed_kph=0)

    import_speeds("{a},{m},25\n{m},{b},25")

    assert is_detoured(avoid_traffic=True)


def test_closure_applies_to_nearest_hospitals(submit_entry, osm_map, import_osm, member_client):
    osm_map.add_square((400, 20), {"amenity": "hospital", "emergency": "yes", "name": "Infirmary"})
    import_osm(osm_map)
    submit_entry()

    body = {"origin": osm_map.get_position("w")}
    [hospital] = member_client.post("/places/nearest-hospitals", json=body).json()["hospitals"]

    assert hospital["distanceM"] == pytest.approx(700, abs=10)
