from datetime import timedelta

from sqlalchemy import delete, func

from clearway.auth.models import DeviceSession, EmailCode, RateLimitCounter, SsoCode
from clearway.console.models import ConsoleSession
from clearway.database import open_session
from clearway.settings import StorageSettings
from clearway.worker import celery_app

CLEANUP_INTERVAL = timedelta(minutes=10)


@celery_app.task
def delete_expired_credentials() -> None:
    """Delete expired rows. Every reader checks `expires_at` itself, so a late run is harmless."""
    with open_session(StorageSettings()) as session:
        for model in (EmailCode, SsoCode, DeviceSession, ConsoleSession, RateLimitCounter):
            session.execute(delete(model).where(model.expires_at <= func.now()))


celery_app.add_periodic_task(CLEANUP_INTERVAL.total_seconds(), delete_expired_credentials.s())
