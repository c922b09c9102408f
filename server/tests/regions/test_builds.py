import multiprocessing
import signal
from unittest.mock import Mock

import pytest
from sqlalchemy import func, update

from clearway.regions import builds, tasks
from clearway.regions.models import RegionPack

PACK_URL = "/regions/base/pack"


def get_status(client):
    return client.get(PACK_URL).json()["status"]


def run_build_until_killed(settings, pack_id):
    """Run the job in a process that receives SIGKILL while it builds."""

    def run_build():
        builds.build_pack = lambda *_: signal.raise_signal(signal.SIGKILL)
        builds.run_pack_build(settings, pack_id)

    process = multiprocessing.get_context("fork").Process(target=run_build)
    process.start()
    process.join()
    assert process.exitcode == -signal.SIGKILL


@pytest.fixture
def run_redispatch(session, monkeypatch):
    """Run the periodic task once its delay has passed, with its messages delivered at once."""
    monkeypatch.setattr(tasks, "dispatch_pack_build", builds.run_pack_build)

    def run():
        overdue_at = func.now() - builds.REDISPATCH_DELAY
        session.execute(update(RegionPack).values(dispatched_at=overdue_at))
        session.commit()
        tasks.redispatch_unfinished_builds()

    return run


def test_request_sends_the_job_to_the_broker(signed_in_client, queued_pack, monkeypatch):
    send_message = Mock()
    monkeypatch.setattr(tasks.build_region_pack, "apply_async", send_message)

    signed_in_client.post(PACK_URL)

    assert send_message.call_args.args == ((str(queued_pack.id),),)


def test_progress_is_published_to_the_owner(signed_in_client, queued_pack, run_builds):
    token = signed_in_client.headers["Authorization"].removeprefix("Bearer ")
    with signed_in_client.websocket_connect("/live-updates") as websocket:
        websocket.send_json({"token": token})
        websocket.receive_json()

        run_builds()

        assert websocket.receive_json() == {
            "type": "regionPackProgress",
            "regionId": "base",
            "status": "building",
            "progress": 0,
        }


def test_job_of_a_killed_worker_runs_again(signed_in_client, queued_pack, settings, run_redispatch):
    run_build_until_killed(settings, queued_pack.id)
    assert get_status(signed_in_client) == "building"

    run_redispatch()

    assert get_status(signed_in_client) == "ready"


def test_job_whose_message_is_lost_runs(signed_in_client, queued_pack, run_redispatch):
    run_redispatch()

    assert get_status(signed_in_client) == "ready"


def test_job_that_another_worker_holds_is_skipped(signed_in_client, queued_pack, session, settings):
    builds.try_lock_pack(session, queued_pack.id)

    builds.run_pack_build(settings, queued_pack.id)

    assert get_status(signed_in_client) == "queued"


def test_repeated_message_builds_nothing(manifest, queued_pack, session, run_builds):
    run_builds()

    session.refresh(queued_pack)
    assert queued_pack.attempt_count == 1


def test_job_fails_after_its_last_attempt(signed_in_client, queued_pack, session, run_builds):
    queued_pack.attempt_count = builds.MAX_ATTEMPT_COUNT
    session.commit()

    run_builds()

    assert get_status(signed_in_client) == "failed"


def test_error_while_building_fails_the_job(signed_in_client, queued_pack, run_builds, monkeypatch):
    monkeypatch.setattr(builds, "build_pack", Mock(side_effect=OSError("No space left on device")))

    run_builds()

    assert get_status(signed_in_client) == "failed"


def test_new_request_retries_a_failed_job(signed_in_client, queued_pack, session):
    queued_pack.status = "failed"
    session.commit()

    assert signed_in_client.post(PACK_URL).json()["status"] == "queued"


def test_deleting_the_region_stops_its_build(
    signed_in_client, queued_pack, run_builds, monkeypatch
):
    continue_build = Mock()

    def build_pack(_source, _box, _path, report_progress):
        signed_in_client.delete("/regions/base")
        report_progress(0.5)
        continue_build()

    monkeypatch.setattr(builds, "build_pack", build_pack)

    run_builds()

    continue_build.assert_not_called()
