from celery import Celery
from sqlalchemy import text

from clearway.scheduler import ReconnectingScheduler
from clearway.worker import celery_app, delete_consumed_messages, get_broker_url
from tests.support.database import close_other_connections, refuse_connections


def test_schedule_includes_maintenance_tasks():
    celery_app.loader.import_default_modules()

    assert {entry["task"] for entry in celery_app.conf.beat_schedule.values()} >= {
        "clearway.auth.tasks.delete_expired_credentials",
        "clearway.regions.tasks.delete_unreferenced_packs",
        "clearway.regions.tasks.redispatch_unfinished_builds",
        "clearway.sharing.tasks.delete_expired_share_events",
    }


def test_only_consumed_messages_are_deleted(settings, session):
    with celery_app.connection_for_write(get_broker_url(settings)) as connection:
        queue = connection.SimpleQueue("cleanup")
        queue.put("consumed")
        queue.put("waiting")
        queue.get_nowait().ack()

        delete_consumed_messages()

        assert session.scalar(text("SELECT count(*) FROM kombu_message WHERE NOT visible")) == 0
        assert queue.qsize() == 1


def test_publishing_continues_after_database_closes_connections(settings, session):
    with celery_app.connection_for_write(get_broker_url(settings)) as connection:
        queue = connection.SimpleQueue("restart")
        queue.put("before")
        close_other_connections(session)

        queue.put("after")

        assert queue.qsize() == 2


def test_schedule_continues_after_database_outage(settings, session, tmp_path):
    app = Celery(broker=get_broker_url(settings), set_as_current=False)
    app.conf.broker_transport_options = celery_app.conf.broker_transport_options
    scheduler = ReconnectingScheduler(app, schedule_filename=str(tmp_path / "schedule"))
    entry = scheduler.add(name="tick", task="tick", schedule=1, options={"queue": "outage"})
    scheduler.apply_entry(entry, scheduler.producer)
    session.connection()
    with refuse_connections(settings.database_url):
        close_other_connections(session)
        scheduler.apply_entry(entry, scheduler.producer)

    scheduler.apply_entry(entry, scheduler.producer)

    with app.connection_for_read() as connection:
        assert connection.SimpleQueue("outage").qsize() == 2
