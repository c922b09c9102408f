"""Pack build jobs.

The broker may lose or repeat a message, so `region_packs` holds each job's state. A worker holds an
advisory lock while it builds, which PostgreSQL releases when the worker dies. Unfinished jobs are
dispatched again periodically, and the lock makes that harmless for those still running.
"""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session
from sqlalchemy.orm.exc import StaleDataError

from clearway.database import DATABASE_UNAVAILABLE_ERRORS, open_session
from clearway.live_updates.publishing import publish_to_user
from clearway.live_updates.schemas import RegionPackProgress
from clearway.map_import.models import MapVersion
from clearway.region_packs.boxes import Box
from clearway.region_packs.builder import build_pack, load_pack_source
from clearway.regions.models import Region, RegionPack
from clearway.regions.pack_files import create_manifest, get_pack_path
from clearway.regions.packs import UNFINISHED_STATUSES
from clearway.regions.schemas import PackStatus
from clearway.settings import StorageSettings

REDISPATCH_DELAY = timedelta(seconds=30)
# Ends a job that kills its worker every time, for example by exhausting its memory.
MAX_ATTEMPT_COUNT = 3
MIN_PROGRESS_STEP = 0.02

logger = logging.getLogger(__name__)


def run_pack_build(settings: StorageSettings, pack_id: UUID) -> None:
    """Build the pack, unless it is finished or deleted, or another worker is building it."""
    # Progress is committed on `job_session`. The lock lasts for `map_session`'s one transaction.
    with open_session(settings) as map_session, open_session(settings) as job_session:
        if not try_lock_pack(map_session, pack_id):
            return
        pack = job_session.get(RegionPack, pack_id)
        if pack is None or pack.status not in UNFINISHED_STATUSES:
            return
        try:
            PackJob(settings, job_session, pack).run(map_session)
        except StaleDataError:
            # The region was deleted during the build.
            job_session.rollback()


def try_lock_pack(session: Session, pack_id: UUID) -> bool:
    lock_key = func.hashtextextended(str(pack_id), 0)
    return bool(session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))))


def claim_overdue_pack_ids(session: Session) -> list[UUID]:
    """Return the unfinished jobs that are due another message, and restart their delay."""
    return list(
        session.scalars(
            update(RegionPack)
            .where(RegionPack.status.in_(UNFINISHED_STATUSES))
            .where(RegionPack.dispatched_at < func.now() - REDISPATCH_DELAY)
            .values(dispatched_at=func.now())
            .returning(RegionPack.id)
        )
    )


class PackJob:
    def __init__(self, settings: StorageSettings, session: Session, pack: RegionPack) -> None:
        self._settings = settings
        self._session = session
        self._pack = pack

    def run(self, map_session: Session) -> None:
        if self._pack.attempt_count >= MAX_ATTEMPT_COUNT:
            logger.error("pack_id=%s was interrupted %d times", self._pack.id, MAX_ATTEMPT_COUNT)
            self._commit_status("failed", progress=0)
            return
        self._pack.attempt_count += 1
        self._commit_status("building", progress=0)
        try:
            self._write_file(map_session)
        except (StaleDataError, *DATABASE_UNAVAILABLE_ERRORS):
            raise
        except Exception:
            logger.exception("Cannot build pack_id=%s", self._pack.id)
            get_pack_path(self._settings, self._pack).unlink(missing_ok=True)
            self._commit_status("failed", progress=0)
        else:
            self._commit_status("ready", progress=1)

    def _write_file(self, map_session: Session) -> None:
        region = map_session.get_one(Region, (self._pack.user_id, self._pack.region_id))
        map_version = map_session.get_one(MapVersion, self._pack.map_version_id)
        path = get_pack_path(self._settings, self._pack)
        path.parent.mkdir(parents=True, exist_ok=True)
        source = load_pack_source(map_session, self._settings, map_version)
        build_pack(source, Box(*region.bbox), path, self._report_progress)
        self._pack.manifest = create_manifest(path, map_version.data_version).model_dump()

    def _report_progress(self, progress: float) -> None:
        if progress - self._pack.progress >= MIN_PROGRESS_STEP:
            self._commit_status("building", min(progress, 1))

    def _commit_status(self, status: PackStatus, progress: float) -> None:
        self._pack.status = status
        self._pack.progress = progress
        event = RegionPackProgress(region_id=self._pack.region_id, status=status, progress=progress)
        publish_to_user(self._session, self._pack.user_id, event)
        self._session.commit()
