from datetime import timedelta

from sqlalchemy import delete, func

from clearway.database import open_session
from clearway.settings import StorageSettings
from clearway.traffic.models import TrafficEntry
from clearway.worker import celery_app

CLEANUP_INTERVAL = timedelta(hours=1)


@celery_app.task
def delete_expired_traffic_entries() -> None:
    """Reclaim storage. Routes and phones ignore an entry from its end time without this."""
    with open_session(StorageSettings()) as session:
        session.execute(delete(TrafficEntry).where(TrafficEntry.ends_at <= func.now()))


celery_app.add_periodic_task(CLEANUP_INTERVAL.total_seconds(), delete_expired_traffic_entries.s())
