from clearway.worker import celery_app


def test_schedule_includes_expiry_tasks():
    celery_app.loader.import_default_modules()

    assert {entry["task"] for entry in celery_app.conf.beat_schedule.values()} >= {
        "clearway.auth.tasks.delete_expired_credentials",
        "clearway.sharing.tasks.delete_expired_share_events",
    }
