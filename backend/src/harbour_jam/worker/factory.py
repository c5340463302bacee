import logging

from celery import Celery

from harbour_jam.core.database import create_session_factory
from harbour_jam.core.settings import Settings
from harbour_jam.gateways.commit_events import bind_realtime
from harbour_jam.gateways.container import Gateways
from harbour_jam.worker.schedule import JOB_INTERVALS

RUN_JOB_TASK_NAME = "run_job"

logger = logging.getLogger(__name__)


def create_worker(settings: Settings, gateways: Gateways) -> Celery:
    session_factory = create_session_factory(settings.database_url)
    bind_realtime(session_factory, gateways.realtime)
    jobs_by_name = {job.__name__: job for job in JOB_INTERVALS}
    worker = Celery("harbour_jam", broker=settings.redis_url)
    worker.conf.update(
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        task_ignore_result=True,
        timezone="Asia/Hong_Kong",
        beat_schedule={
            job.__name__: {
                "task": RUN_JOB_TASK_NAME,
                "args": [job.__name__],
                "schedule": interval,
                "options": {
                    # The next run does the same work, so runs need not accumulate in an outage.
                    "expires": interval.total_seconds(),
                    # The name in Celery's log records.
                    "shadow": job.__name__,
                },
            }
            for job, interval in JOB_INTERVALS.items()
        },
    )

    # A shared task would keep the closure of the first worker that the process created.
    @worker.task(name=RUN_JOB_TASK_NAME, shared=False)
    def run_job(job_name: str) -> None:
        try:
            jobs_by_name[job_name](session_factory, gateways, gateways.get_current_time())
        except Exception:
            logger.exception("job_name=%s failed", job_name)
            # Celery would log the error's own message, which can contain users' data.
            raise RuntimeError(f"job_name={job_name} failed") from None

    return worker
