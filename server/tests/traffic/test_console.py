import re
from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import select

from clearway.console.models import AuditEntry
from clearway.traffic.editor import parse_end_time
from clearway.traffic.models import TrafficEntry
from clearway.traffic.road_map import MapView


def list_checked_directions(page):
    return re.findall(r" checked>\s*(\w+)", page)


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("front st", "<strong>Front Street</strong>"),
        ("51.5208 -0.1955", "<strong>51.52080, -0.19550</strong>"),
        ("zzzzzz", "Nothing found"),
        ("nan \x00", "Nothing found"),
    ],
)
@pytest.mark.usefixtures("osm_map")
def test_road_is_found_by_name_or_coordinates(console_client, query, expected):
    assert expected in console_client.post("/console/traffic/search", data={"query": query}).text


def test_editor_lists_the_nearest_road_first(submit_entry):
    page = submit_entry([], path="/console/traffic/editor").text

    assert re.findall(r"<strong>(.+)</strong></summary>", page)[0] == "Front Street"


def test_map_draws_a_building_north_east_of_the_centre_at_the_top_right(
    submit_entry, osm_map, import_osm
):
    osm_map.add_square((200, 50), {"building": "yes"})
    import_osm(osm_map)

    page = submit_entry([], path="/console/traffic/editor").text

    x, y = re.search(r'class="buildings" d="M (\S+) (\S+)', page).groups()
    assert (float(x), float(y)) == pytest.approx((480, 240), abs=10)


def test_editor_offers_only_the_direction_of_a_carriageway(submit_entry, osm_map, import_osm):
    osm_map.add_node("x", (400, 2000))
    osm_map.add_way("e x", {"highway": "motorway", "ref": "M9"})
    import_osm(osm_map)
    view = MapView(**osm_map.get_position((400, 1000))).model_dump_json()

    page = submit_entry([], path="/console/traffic/editor", view=view).text

    assert re.findall(r"\w+bound", page) == ["Northbound"]


def test_selection_is_kept_when_the_map_moves_away(submit_entry, osm_map):
    view = MapView(**osm_map.get_position((0, 3000))).model_dump_json()

    page = submit_entry(["a m"], path="/console/traffic/editor", view=view).text

    assert list_checked_directions(page) == ["Eastbound"]


@pytest.mark.parametrize(
    ("segments", "expected"),
    [(["a m"], "300 m, eastbound"), (["a m", "b m"], "300 m, both directions")],
)
def test_list_describes_the_stretch(submit_entry, segments, expected):
    assert f"Front Street</strong><small>{expected}" in submit_entry(segments).text


def test_note_stays_text(submit_entry):
    assert "&lt;b&gt;Flood" in submit_entry(note="<b>Flood").text


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"segments": []}, "Select at least one stretch"),
        ({"segments": ["a b"]}, "The map has just been updated"),
        ({"speed_kph": -1}, "Choose a condition"),
        ({"ends_at": ""}, "Enter a time in the future"),
        ({"ends_at": "2020-01-01T12:00"}, "Enter a time in the future"),
        ({"ends_at": "9999-12-31T23:59"}, "within a year"),
    ],
)
def test_invalid_entry_is_refused_with_the_cause(submit_entry, session, fields, expected):
    assert expected in submit_entry(**fields).text
    assert session.scalar(select(TrafficEntry)) is None


def test_refused_form_keeps_its_input(submit_entry):
    page = submit_entry(["b m"], ends_at="2020-01-01T12:00", note="Fallen tree").text

    assert list_checked_directions(page) == ["Westbound"]
    assert 'value="Fallen tree"' in page


def test_end_time_is_in_the_time_zone_of_the_map():
    ends_at = parse_end_time("2027-07-01T18:00", ZoneInfo("Europe/London"))

    assert ends_at == datetime(2027, 7, 1, 17, tzinfo=UTC)


def test_adding_and_ending_are_audited(submit_entry, console_client, session):
    submit_entry()
    console_client.post(f"/console/traffic/{session.scalar(select(TrafficEntry.id))}/end")

    actions = select(AuditEntry.action).filter_by(subject="Front Street (300 m, eastbound)")
    assert set(session.scalars(actions)) == {"Added a closure", "Ended a closure"}


def test_another_organisation_cannot_end_an_entry(
    submit_entry, create_console_client, create_organisation, session
):
    submit_entry()
    entry_id = session.scalars(select(TrafficEntry.id)).one()

    create_console_client(create_organisation()).post(f"/console/traffic/{entry_id}/end")

    assert session.scalar(select(TrafficEntry.id)) == entry_id


def test_administrator_cannot_end_the_imported_speeds(import_speeds, console_client, session):
    import_speeds("{a},{m},5")
    entry_id = session.scalars(select(TrafficEntry.id)).one()

    console_client.post(f"/console/traffic/{entry_id}/end")

    assert session.scalar(select(TrafficEntry.id)) == entry_id
