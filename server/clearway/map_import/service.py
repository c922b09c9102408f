"""Import of an OpenStreetMap file as a new map version."""

import secrets
import shutil
from collections.abc import Callable, Iterator
from contextlib import AbstractContextManager, contextmanager, nullcontext
from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path

from sqlalchemy import ColumnElement, delete, func, select, text, update
from sqlalchemy.orm import Session

from clearway.database import Base, open_session
from clearway.graph_build.builder import GraphSummary, build_graph
from clearway.live_updates.publishing import publish_to_everyone
from clearway.live_updates.schemas import MapVersionChanged
from clearway.map_features.importer import FeatureCounts, import_map_features
from clearway.map_import.errors import ImportInProgressError
from clearway.map_import.models import MapVersion
from clearway.map_import.normalisation import normalise_osm_file
from clearway.map_import.search_index import start_search_index
from clearway.map_import.versions import find_active_map_version, get_map_directory, get_osm_path
from clearway.settings import StorageSettings

IMPORT_LOCK_NAME = "clearway.map_import"

StepReporter = Callable[[str], AbstractContextManager[object]]
"""Takes the description of a step, and returns a context that encloses the step."""


@dataclass(frozen=True)
class ImportSummary:
    map_version: MapVersion
    graph: GraphSummary
    features: FeatureCounts
    place_count: int


def import_map(
    settings: StorageSettings, source_path: Path, report_step: StepReporter = nullcontext
) -> ImportSummary:
    """Import and activate `source_path`. On any failure the active map is unchanged."""
    with hold_import_lock(settings):
        with open_session(settings) as session:
            replaced_version = find_active_map_version(session)
            # Committed first, so that the next import finds the files of one that is killed.
            map_version = MapVersion(data_version=create_data_version())
            session.add(map_version)
        try:
            summary = build_map_version(settings, map_version, source_path, report_step)
        except BaseException:
            delete_inactive_versions(settings, MapVersion.id == map_version.id)
            raise
        # Requests and pack builds that began before the activation still read the replaced version.
        retained_ids = [replaced_version.id] if replaced_version else []
        with report_step("Removing old versions"):
            delete_inactive_versions(settings, MapVersion.id.not_in(retained_ids))
    return summary


@contextmanager
def hold_import_lock(settings: StorageSettings) -> Iterator[None]:
    """Exclude imports on every host. PostgreSQL releases the lock if this process dies."""
    with open_session(settings) as session:
        lock_key = func.hashtext(IMPORT_LOCK_NAME)
        if not session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
            raise ImportInProgressError("Another map import is running; retry when it has finished")
        yield


def create_data_version() -> str:
    return f"{datetime.now(UTC):%Y%m%d-%H%M%S}-{secrets.token_hex(3)}"


def build_map_version(
    settings: StorageSettings, map_version: MapVersion, source_path: Path, report_step: StepReporter
) -> ImportSummary:
    """Write the version's files and rows, which no request reads until the last step commits."""
    map_directory = get_map_directory(settings, map_version)
    map_directory.mkdir(parents=True)
    osm_path = get_osm_path(settings, map_version)
    with report_step("Checking the file"):
        normalise_osm_file(source_path, osm_path)
    with start_search_index(settings, map_version.id, osm_path) as place_count_future:
        with report_step("Importing roads and buildings"), open_session(settings) as session:
            features = import_map_features(session, map_version.id, osm_path)
        # Second, so that its peak memory does not coincide with the worker's reading of the file.
        with report_step("Building the routing graph"):
            graph = build_graph(osm_path, map_directory)
        with report_step("Finishing the search index"):
            place_count = place_count_future.result()
    with open_session(settings) as session, report_step("Activating the map"):
        analyse_map_tables(session)
        activate_map_version(session, map_version)
    map_version.is_active = True
    return ImportSummary(map_version, graph, features, place_count)


def analyse_map_tables(session: Session) -> None:
    """Refresh statistics, without which the planner expects no rows for the new version."""
    for table in Base.metadata.tables.values():
        if "map_version_id" in table.columns:
            session.execute(text(f"ANALYZE {table.name}"))


def activate_map_version(session: Session, map_version: MapVersion) -> None:
    session.execute(update(MapVersion).where(MapVersion.is_active).values(is_active=False))
    session.execute(update(MapVersion).filter_by(id=map_version.id).values(is_active=True))
    publish_to_everyone(session, MapVersionChanged(data_version=map_version.data_version))


def delete_inactive_versions(settings: StorageSettings, condition: ColumnElement[bool]) -> None:
    with open_session(settings) as session:
        statement = delete(MapVersion).where(condition, ~MapVersion.is_active).returning(MapVersion)
        for map_version in session.scalars(statement):
            # A version that was imported with another DATA_DIRECTORY has no files here.
            shutil.rmtree(get_map_directory(settings, map_version), ignore_errors=True)
