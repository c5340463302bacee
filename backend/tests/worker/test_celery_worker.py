from threading import Event
from uuid import uuid4

import pytest
from celery.contrib.testing.worker import start_worker
from celery.signals import task_postrun
from redis import Redis

from harbour_jam.worker.factory import create_worker
from tests.support.checkout import book_slot
from tests.support.times import parse_time

TIMEOUT_SEC = 60


@pytest.fixture
def worker(settings, gateways):
    """A running worker whose Redis keys, and so its queue, are shared with no other worker."""
    key_prefix = f"test:{uuid4()}:"
    celery_app = create_worker(settings, gateways)
    celery_app.conf.broker_transport_options = {"global_keyprefix": key_prefix}
    celery_app.conf.worker_hijack_root_logger = False
    with (
        celery_app,
        start_worker(celery_app, perform_ping_check=False, shutdown_timeout=TIMEOUT_SEC),
    ):
        yield celery_app
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{key_prefix}*"):
            redis.delete(key)


def test_scheduled_job_captures_a_due_booking(client, clock, factory, gateways, worker):
    book_slot(client, factory.create_service(), "01-12 12:00")
    clock.now = parse_time("01-11 12:00")
    schedule_entry = worker.conf.beat_schedule["apply_booking_deadlines"]
    task_finished = Event()

    @task_postrun.connect
    def record_finished_task(**_):
        task_finished.set()

    worker.send_task(schedule_entry["task"], schedule_entry["args"], **schedule_entry["options"])

    assert task_finished.wait(TIMEOUT_SEC)
    assert gateways.payments.get_charged_hkd() == 400
