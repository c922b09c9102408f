"""Lookup of the active map version and of its files."""

from http import HTTPStatus
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session

from clearway.errors import ClearwayError
from clearway.map_import.models import MapVersion
from clearway.settings import StorageSettings

SELECT_ACTIVE_VERSION = select(MapVersion).where(MapVersion.is_active)


class MapNotImportedError(ClearwayError):
    code = "map_not_imported"
    status_code = HTTPStatus.SERVICE_UNAVAILABLE


def find_active_map_version(session: Session) -> MapVersion | None:
    return session.scalar(SELECT_ACTIVE_VERSION)


def get_active_map_version(session: Session) -> MapVersion:
    """Return the active version. Its rows and files outlive the import that replaces it."""
    map_version = find_active_map_version(session)
    if map_version is None:
        raise MapNotImportedError("No map is active; run `clearway import-map FILE`")
    return map_version


def get_map_directory(settings: StorageSettings, map_version: MapVersion) -> Path:
    """Return the directory that holds the routing graph of `map_version`."""
    return settings.data_directory / "maps" / map_version.data_version


def get_osm_path(settings: StorageSettings, map_version: MapVersion) -> Path:
    """Return the normalised copy of the file from which `map_version` was imported."""
    return get_map_directory(settings, map_version) / "map.osm.pbf"
