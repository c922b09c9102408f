"""Sample data for development. Seeding again changes only what is missing or out of date."""

import hashlib
from pathlib import Path
from tempfile import TemporaryDirectory

from clearway.database import open_session
from clearway.map_import.commands import print_step, print_summary
from clearway.map_import.errors import InvalidMapFileError
from clearway.map_import.models import MapVersion
from clearway.map_import.service import import_map
from clearway.map_import.versions import find_active_map_version, get_map_directory, get_osm_path
from dev.sample_town.osm_export import write_town
from dev.sample_town.town import create_town
from dev.sample_town.trips import create_sample_trips
from dev.sample_trips import get_trips_path
from dev.seed_accounts import seed_accounts
from dev.seed_three_words import seed_three_words
from dev.settings import DevSettings
from dev.street_scenes.seed import seed_street_scenes
from dev.tiles.base_map import load_base_map

SAMPLE_TOWN_DIRECTORY = Path(__file__).with_name("sample_town")


def seed_database(settings: DevSettings) -> None:
    map_version = seed_map(settings)
    with open_session(settings) as session:
        load_base_map(session, settings, map_version)
        seed_accounts(session, settings.oidc_issuer)
        seed_three_words(session)


def seed_map(settings: DevSettings) -> MapVersion:
    """Return the active map, after importing the configured source unless that is active."""
    extract_path = settings.resolved_extract_path
    source_digest = compute_source_digest(extract_path)
    with open_session(settings) as session:
        map_version = find_active_map_version(session)
    if map_version and is_up_to_date(settings, map_version, source_digest):
        return map_version
    if extract_path:
        print(f"Importing {extract_path}")
        map_version = import_file(settings, extract_path)
    else:
        map_version = import_sample_town(settings)
    get_digest_path(settings, map_version).write_text(source_digest)
    return map_version


def compute_source_digest(extract_path: Path | None) -> str:
    """Hash the extract, or else the plan and the code that generate the sample town."""
    if extract_path and not extract_path.is_file():
        raise InvalidMapFileError(f"OSM_EXTRACT_PATH={extract_path} is not a file.")
    town_paths = sorted(path for path in SAMPLE_TOWN_DIRECTORY.iterdir() if path.is_file())
    digest = hashlib.sha256()
    for path in [extract_path] if extract_path else town_paths:
        with path.open("rb") as file:
            digest.update(hashlib.file_digest(file, "sha256").digest())
    return digest.hexdigest()


def get_digest_path(settings: DevSettings, map_version: MapVersion) -> Path:
    return get_map_directory(settings, map_version) / "seed-source.sha256"


def is_up_to_date(settings: DevSettings, map_version: MapVersion, source_digest: str) -> bool:
    digest_path = get_digest_path(settings, map_version)
    if digest_path.exists():
        return digest_path.read_text() == source_digest
    # A map without a digest came from `clearway import-map`. The sample town does not replace it.
    return settings.osm_extract_path is None and get_osm_path(settings, map_version).exists()


def import_file(settings: DevSettings, osm_path: Path) -> MapVersion:
    summary = import_map(settings, osm_path, print_step)
    print_summary(summary)
    return summary.map_version


def import_sample_town(settings: DevSettings) -> MapVersion:
    with TemporaryDirectory() as temporary_directory:
        with print_step("Generating the sample town"):
            town = create_town()
            sample_trips = create_sample_trips(town)
            osm_path = write_town(town, Path(temporary_directory, "sample-town.osm"))
        with print_step("Drawing sample street images"), open_session(settings) as session:
            seed_street_scenes(session, settings.data_directory, town)
        map_version = import_file(settings, osm_path)
    get_trips_path(settings, map_version).write_text(sample_trips.model_dump_json(), "utf-8")
    return map_version
