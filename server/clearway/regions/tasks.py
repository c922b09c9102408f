import logging
from datetime import timedelta
from uuid import UUID

from kombu.exceptions import KombuError
from sqlalchemy.exc import SQLAlchemyError

from clearway.database import open_session
from clearway.regions.builds import REDISPATCH_DELAY, claim_overdue_pack_ids, run_pack_build
from clearway.regions.pack_files import delete_unreferenced_files
from clearway.settings import StorageSettings
from clearway.worker import celery_app, get_broker_url

CLEANUP_INTERVAL = timedelta(minutes=10)

logger = logging.getLogger(__name__)


@celery_app.task
def build_region_pack(pack_id: str) -> None:
    run_pack_build(StorageSettings(), UUID(pack_id))


def dispatch_pack_build(settings: StorageSettings, pack_id: UUID) -> None:
    """Send the job's message. If that fails, `redispatch_unfinished_builds` sends another."""
    try:
        with celery_app.connection_for_write(get_broker_url(settings)) as connection:
            build_region_pack.apply_async((str(pack_id),), producer=connection.Producer())
    except (KombuError, SQLAlchemyError) as error:
        logger.warning("The broker did not accept pack_id=%s: %s", pack_id, error)


@celery_app.task
def redispatch_unfinished_builds() -> None:
    settings = StorageSettings()
    with open_session(settings) as session:
        pack_ids = claim_overdue_pack_ids(session)
    for pack_id in pack_ids:
        dispatch_pack_build(settings, pack_id)


@celery_app.task
def delete_unreferenced_packs() -> None:
    settings = StorageSettings()
    with open_session(settings) as session:
        delete_unreferenced_files(session, settings)


celery_app.add_periodic_task(REDISPATCH_DELAY.total_seconds(), redispatch_unfinished_builds.s())
celery_app.add_periodic_task(CLEANUP_INTERVAL.total_seconds(), delete_unreferenced_packs.s())
