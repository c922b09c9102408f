"""Building of the search index alongside the rest of an import, which takes about as long."""

from collections.abc import Iterator
from concurrent.futures import Executor, Future, ProcessPoolExecutor, ThreadPoolExecutor
from contextlib import contextmanager
from pathlib import Path

from clearway.database import open_session
from clearway.places.importer import import_places
from clearway.settings import StorageSettings

# A smaller file is indexed sooner than a Python process starts.
SUBPROCESS_MIN_FILE_BYTES = 1_000_000


def build_search_index(settings: StorageSettings, map_version_id: int, osm_path: Path) -> int:
    with open_session(settings) as session:
        return import_places(session, map_version_id, osm_path)


def create_executor(osm_path: Path) -> Executor:
    if osm_path.stat().st_size < SUBPROCESS_MIN_FILE_BYTES:
        return ThreadPoolExecutor(max_workers=1)
    # With one task per child, the worker exits even if this process has been killed.
    return ProcessPoolExecutor(max_workers=1, max_tasks_per_child=1)


@contextmanager
def start_search_index(
    settings: StorageSettings, map_version_id: int, osm_path: Path
) -> Iterator[Future[int]]:
    """Yield the future count of places. Leaving the context waits for the worker."""
    with create_executor(osm_path) as executor:
        yield executor.submit(build_search_index, settings, map_version_id, osm_path)
