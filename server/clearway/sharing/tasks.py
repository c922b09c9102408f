from datetime import timedelta

from sqlalchemy import delete

from clearway.database import open_session
from clearway.settings import StorageSettings
from clearway.sharing.models import ShareEventRecord
from clearway.sharing.service import get_retention_start
from clearway.worker import celery_app

CLEANUP_INTERVAL = timedelta(hours=1)


@celery_app.task
def delete_expired_share_events() -> None:
    settings = StorageSettings()
    with open_session(settings) as session:
        is_expired = ShareEventRecord.at < get_retention_start(settings)
        session.execute(delete(ShareEventRecord).where(is_expired))


celery_app.add_periodic_task(CLEANUP_INTERVAL.total_seconds(), delete_expired_share_events.s())
