"""Requests for a region's pack."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from clearway.errors import ClearwayError, NotFoundError
from clearway.map_import.versions import get_active_map_version
from clearway.region_packs.writer import PACK_FORMAT_VERSION
from clearway.regions.models import Region, RegionPack
from clearway.regions.pack_files import get_pack_path
from clearway.regions.schemas import PackManifest
from clearway.settings import StorageSettings

UNFINISHED_STATUSES = ("queued", "building")


class PackChangedError(ClearwayError):
    code = "pack_changed"
    status_code = HTTPStatus.PRECONDITION_FAILED


def find_pack(session: Session, user_id: UUID, region_id: str) -> RegionPack | None:
    return session.scalar(select(RegionPack).filter_by(user_id=user_id, region_id=region_id))


def get_pack(session: Session, user_id: UUID, region_id: str) -> RegionPack:
    pack = find_pack(session, user_id, region_id)
    if pack is None:
        raise NotFoundError(f"No pack was requested for region_id={region_id}")
    return pack


def find_downloadable_manifest(settings: StorageSettings, pack: RegionPack) -> PackManifest | None:
    """Return the manifest if the whole file of `pack` is present in the current format."""
    path = get_pack_path(settings, pack)
    if pack.manifest is None or not path.exists():
        return None
    manifest = PackManifest.model_validate(pack.manifest)
    is_complete = path.stat().st_size == manifest.size_bytes
    return manifest if is_complete and manifest.format_version == PACK_FORMAT_VERSION else None


def get_or_queue_pack(
    session: Session, settings: StorageSettings, user_id: UUID, region_id: str
) -> RegionPack:
    """Return the region's pack of the active map. An outdated, failed or lost one is replaced."""
    if session.get(Region, (user_id, region_id), with_for_update=True) is None:
        raise NotFoundError(f"The account has no region_id={region_id}")
    map_version = get_active_map_version(session)
    pack = find_pack(session, user_id, region_id)
    if (
        pack is not None
        and pack.map_version_id == map_version.id
        and (pack.status in UNFINISHED_STATUSES or find_downloadable_manifest(settings, pack))
    ):
        return pack
    session.execute(delete(RegionPack).filter_by(user_id=user_id, region_id=region_id))
    new_pack = RegionPack(user_id=user_id, region_id=region_id, map_version_id=map_version.id)
    session.add(new_pack)
    session.flush()
    return new_pack
