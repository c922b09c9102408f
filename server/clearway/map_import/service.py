from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

from sqlalchemy import update

from clearway.database import open_session
from clearway.map_import.models import MapVersion
from clearway.map_import.versions import get_map_directory
from clearway.settings import StorageSettings


@dataclass(frozen=True)
class ImportSummary:
    map_version: MapVersion


def import_map(settings: StorageSettings, source_path: Path) -> ImportSummary:
    with open_session(settings) as session:
        session.execute(update(MapVersion).values(is_active=False))
        map_version = MapVersion(data_version=uuid4().hex, is_active=True)
        session.add(map_version)
    get_map_directory(settings, map_version).mkdir(parents=True)
    return ImportSummary(map_version)
