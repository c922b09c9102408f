"""The pack files in DATA_DIRECTORY."""

import hashlib
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session, load_only

from clearway.region_packs.writer import PACK_FORMAT_VERSION
from clearway.regions.models import RegionPack
from clearway.regions.schemas import PackManifest
from clearway.settings import StorageSettings

# A chunk is the unit of progress, and the most that a phone loses when its connection is cut.
TARGET_CHUNK_COUNT = 100
MIN_CHUNK_SIZE_BYTES = 128 * 1024
MAX_CHUNK_SIZE_BYTES = 4 * 1024 * 1024


def get_pack_directory(settings: StorageSettings) -> Path:
    return settings.data_directory / "packs"


def get_pack_path(settings: StorageSettings, pack: RegionPack) -> Path:
    """Each attempt has its own file, so a worker that has lost its job cannot damage the next."""
    return get_pack_directory(settings) / f"{pack.id}-{pack.attempt_count}.pack"


def create_manifest(path: Path, data_version: str) -> PackManifest:
    size_bytes = path.stat().st_size
    chunk_size_bytes = min(
        max(size_bytes // TARGET_CHUNK_COUNT, MIN_CHUNK_SIZE_BYTES), MAX_CHUNK_SIZE_BYTES
    )
    file_hash = hashlib.sha256()
    chunk_hashes = []
    with path.open("rb") as file:
        while chunk := file.read(chunk_size_bytes):
            file_hash.update(chunk)
            chunk_hashes.append(hashlib.sha256(chunk).hexdigest())
    return PackManifest(
        data_version=data_version,
        format_version=PACK_FORMAT_VERSION,
        size_bytes=size_bytes,
        sha256=file_hash.hexdigest(),
        chunk_size_bytes=chunk_size_bytes,
        chunk_hashes=chunk_hashes,
    )


def delete_unreferenced_files(session: Session, settings: StorageSettings) -> None:
    # A row is committed before its file is created, so the files are listed first.
    paths = set(get_pack_directory(settings).glob("*.pack"))
    packs = session.scalars(select(RegionPack).options(load_only(RegionPack.attempt_count)))
    for path in paths - {get_pack_path(settings, pack) for pack in packs}:
        path.unlink(missing_ok=True)
