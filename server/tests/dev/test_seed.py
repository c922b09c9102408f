import shutil
import socket
import subprocess
import sys

import pytest

from clearway.map_import.errors import InvalidMapFileError
from dev.sample_trips import get_trips_path
from dev.seed import seed_map
from dev.settings import DevSettings
from dev.trip_schemas import SampleTrips
from tests.support.osm import create_street_map


@pytest.fixture
def extract_settings(settings, tmp_path):
    create_street_map().write(tmp_path / "extract.osm")
    return DevSettings(osm_extract_path="extract.osm", init_cwd=tmp_path)


@pytest.fixture
def town_settings(settings):
    return DevSettings(osm_extract_path=None)


def test_unchanged_extract_is_imported_once(extract_settings):
    assert seed_map(extract_settings).id == seed_map(extract_settings).id


def test_changed_extract_is_imported_again(extract_settings, tmp_path):
    first_version = seed_map(extract_settings)
    create_street_map("Renamed Street").write(tmp_path / "extract.osm")

    assert seed_map(extract_settings).id != first_version.id


def test_extract_is_imported_again_when_its_files_are_missing(extract_settings):
    first_version = seed_map(extract_settings)
    shutil.rmtree(extract_settings.data_directory)

    assert seed_map(extract_settings).id != first_version.id


def test_missing_extract_is_reported_by_variable_name(settings, tmp_path):
    with pytest.raises(InvalidMapFileError, match="OSM_EXTRACT_PATH"):
        seed_map(DevSettings(osm_extract_path=tmp_path / "missing.osm.pbf"))


def test_sample_town_does_not_replace_imported_map(import_osm, town_settings):
    map_version = import_osm(create_street_map())

    assert seed_map(town_settings).id == map_version.id


def test_search_text_of_each_sample_trip_finds_its_address(
    town_settings, signed_in_client, monkeypatch
):
    # Drawing the images is slow and has its own tests.
    monkeypatch.setattr("dev.seed.seed_street_scenes", lambda *_: None)
    trips_path = get_trips_path(town_settings, seed_map(town_settings))

    for trip in SampleTrips.model_validate_json(trips_path.read_bytes()).trips:
        response = signed_in_client.post("/places/search", json={"query": trip.search_text})

        assert response.json()["places"][0]["label"] == trip.search_text


def test_unreachable_database_gives_one_sentence(monkeypatch, pytestconfig):
    with socket.socket() as unused_socket:
        unused_socket.bind(("127.0.0.1", 0))
        database_url = f"postgresql://127.0.0.1:{unused_socket.getsockname()[1]}/clearway"
        monkeypatch.setenv("DATABASE_URL", database_url)

        command = [sys.executable, "-m", "dev", "prepare"]
        result = subprocess.run(command, cwd=pytestconfig.rootpath, capture_output=True, text=True)

    [line] = result.stderr.splitlines()
    assert line.startswith("Cannot connect to PostgreSQL")
