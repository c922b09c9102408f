"""The Celery application. Each domain's `tasks` module registers its own tasks and schedule."""

from celery import Celery

from clearway.database import get_sqlalchemy_url
from clearway.model_registry import import_all_models
from clearway.settings import StorageSettings


def get_broker_url(settings: StorageSettings) -> str:
    """Return CELERY_BROKER_URL, or the address of kombu's transport over our own database."""
    database_url = get_sqlalchemy_url(settings.database_url).render_as_string(hide_password=False)
    return settings.celery_broker_url or f"sqla+{database_url}"


import_all_models()

celery_app = Celery("clearway", broker=get_broker_url(StorageSettings()))
celery_app.conf.update(
    task_ignore_result=True,
    worker_prefetch_multiplier=1,
    broker_connection_max_retries=None,
)
celery_app.autodiscover_tasks(
    ["clearway.auth", "clearway.regions", "clearway.sharing", "clearway.traffic"]
)
