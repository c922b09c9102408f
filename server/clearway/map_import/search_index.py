"""Building of the search index alongside the rest of an import, which takes about as long."""

import multiprocessing
import os
from collections.abc import Iterator
from concurrent.futures import Executor, Future, ProcessPoolExecutor, ThreadPoolExecutor
from contextlib import contextmanager
from pathlib import Path
from threading import Thread

from clearway.database import open_session
from clearway.places.importer import import_places
from clearway.settings import StorageSettings

# A smaller file is indexed sooner than a Python process starts.
SUBPROCESS_MIN_FILE_BYTES = 1_000_000


def build_search_index(settings: StorageSettings, map_version_id: int, osm_path: Path) -> int:
    with open_session(settings) as session:
        return import_places(session, map_version_id, osm_path)


def watch_parent() -> None:
    """End this worker if the import is killed, which ProcessPoolExecutor does not do."""

    def exit_after_parent() -> None:
        if parent := multiprocessing.parent_process():
            parent.join()
            os._exit(1)

    Thread(target=exit_after_parent, daemon=True).start()


def create_executor(osm_path: Path) -> Executor:
    if osm_path.stat().st_size < SUBPROCESS_MIN_FILE_BYTES:
        return ThreadPoolExecutor(max_workers=1)
    spawn_context = multiprocessing.get_context("spawn")
    return ProcessPoolExecutor(max_workers=1, mp_context=spawn_context, initializer=watch_parent)


@contextmanager
def start_search_index(
    settings: StorageSettings, map_version_id: int, osm_path: Path
) -> Iterator[Future[int]]:
    """Yield the future count of places. Leaving the context waits for the worker."""
    with create_executor(osm_path) as executor:
        yield executor.submit(build_search_index, settings, map_version_id, osm_path)
