"""The Celery application. Each domain's `tasks` module registers its own tasks and schedule."""

from datetime import timedelta

from celery import Celery
from sqlalchemy import text

from clearway.database import get_sqlalchemy_url, open_session
from clearway.model_registry import import_all_models
from clearway.settings import StorageSettings

MESSAGE_CLEANUP_INTERVAL = timedelta(hours=1)


def get_broker_url(settings: StorageSettings) -> str:
    """Return CELERY_BROKER_URL, or the address of kombu's transport over our own database."""
    database_url = get_sqlalchemy_url(settings.database_url).render_as_string(hide_password=False)
    return settings.celery_broker_url or f"sqla+{database_url}"


import_all_models()

celery_app = Celery("clearway", broker=get_broker_url(StorageSettings()))
celery_app.conf.update(
    task_ignore_result=True,
    beat_scheduler="clearway.scheduler:ReconnectingScheduler",
    worker_prefetch_multiplier=1,
    broker_connection_max_retries=None,
    # The database transport cannot publish again after using a connection that a restart closed.
    broker_transport_options={"pool_pre_ping": True},
)
celery_app.autodiscover_tasks(
    ["clearway.auth", "clearway.regions", "clearway.sharing", "clearway.traffic"]
)


@celery_app.task
def delete_consumed_messages() -> None:
    """The database transport only marks a consumed message, and polls the same table."""
    settings = StorageSettings()
    if settings.celery_broker_url is None:
        with open_session(settings) as session:
            session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


celery_app.add_periodic_task(MESSAGE_CLEANUP_INTERVAL.total_seconds(), delete_consumed_messages.s())
