from contextlib import contextmanager

import psycopg
import pytest
from sqlalchemy import select, text
from typer.testing import CliRunner

from clearway.cli import cli
from clearway.errors import ClearwayError
from clearway.live_updates.publishing import NOTIFY_CHANNEL
from clearway.live_updates.schemas import MapVersionChanged, Notification
from clearway.map_import.errors import ImportInProgressError
from clearway.map_import.models import MapVersion
from clearway.map_import.service import hold_import_lock, import_map
from clearway.map_import.versions import get_active_map_version, get_map_directory
from tests.support.osm import OsmMap, create_street_map

BOX = {"west": -0.2, "south": 51.51, "east": -0.19, "north": 51.53}


def list_stored_versions(session):
    return set(session.scalars(select(MapVersion.data_version)))


def list_map_directories(settings):
    return {path.name for path in (settings.data_directory / "maps").iterdir()}


@pytest.fixture
def street_path(tmp_path):
    return create_street_map("New Street").write(tmp_path / "street.osm")


def test_import_replaces_active_version(import_osm, session):
    import_osm(create_street_map())
    second_version = import_osm(create_street_map())

    assert get_active_map_version(session).id == second_version.id


def test_only_active_and_replaced_versions_are_retained(import_osm, session, settings):
    _, *retained_versions = [import_osm(create_street_map()).data_version for _ in range(3)]

    assert list_stored_versions(session) == set(retained_versions)
    assert list_map_directories(settings) == set(retained_versions)


def test_files_of_killed_import_are_removed(import_osm, session, settings):
    killed_version = MapVersion(data_version="killed")
    session.add(killed_version)
    session.commit()
    get_map_directory(settings, killed_version).mkdir(parents=True)

    map_version = import_osm(create_street_map())

    assert list_map_directories(settings) == {map_version.data_version}


def test_roadless_file_leaves_active_map_unchanged(import_osm, session):
    map_version = import_osm(create_street_map())

    with pytest.raises(ClearwayError, match="road"):
        import_osm(OsmMap({"a": (0, 0)}))

    assert get_active_map_version(session).id == map_version.id


def test_interrupted_import_leaves_no_rows_or_files(import_osm, session, settings, street_path):
    map_version = import_osm(create_street_map())

    @contextmanager
    def interrupt_activation(description):
        yield
        if description.startswith("Activating"):
            raise KeyboardInterrupt

    with pytest.raises(KeyboardInterrupt):
        import_map(settings, street_path, interrupt_activation)

    assert list_stored_versions(session) == {map_version.data_version}
    assert list_map_directories(settings) == {map_version.data_version}


def test_requests_see_one_whole_map_at_every_step(
    import_osm, settings, street_path, signed_in_client
):
    import_osm(create_street_map("Old Street"))
    responses = set()

    @contextmanager
    def request_roads(_description):
        yield
        roads = signed_in_client.post("/map-features/roads", json=BOX).json()["roads"]
        responses.add(tuple(road["name"] for road in roads))

    import_map(settings, street_path, request_roads)

    assert responses == {("Old Street",), ("New Street",)}


def test_large_file_is_indexed_in_subprocess(settings, street_path, monkeypatch):
    monkeypatch.setattr("clearway.map_import.search_index.SUBPROCESS_MIN_FILE_BYTES", 0)

    assert import_map(settings, street_path).place_count == 1


def test_concurrent_import_is_refused(settings, street_path):
    with hold_import_lock(settings), pytest.raises(ImportInProgressError):
        import_map(settings, street_path)


def test_activation_publishes_live_event(import_osm, database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {NOTIFY_CHANNEL}")
        map_version = import_osm(create_street_map())
        [notification] = connection.notifies(timeout=5, stop_after=1)

    event = Notification.model_validate_json(notification.payload).event
    assert event == MapVersionChanged(data_version=map_version.data_version)


def test_import_refreshes_planner_statistics(import_osm, session):
    osm_map = create_street_map()
    for index in range(7):
        osm_map.add_square((index * 20, 20), {"building": "yes"})

    import_osm(osm_map)

    estimate_query = text("SELECT reltuples FROM pg_class WHERE relname = 'map_buildings'")
    assert session.scalar(estimate_query) == 7


def test_command_reports_unparsed_tag_values(settings, tmp_path):
    osm_map = OsmMap({"a": (0, 0), "b": (100, 0)})
    osm_map.add_way("a b", {"highway": "residential", "maxheight": "quite low"})

    result = CliRunner().invoke(cli, ["import-map", str(osm_map.write(tmp_path / "map.osm"))])

    assert "1  maxheight=quite low" in result.stdout
