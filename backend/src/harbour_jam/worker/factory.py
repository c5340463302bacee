from celery import Celery

from harbour_jam.core.database import create_session_factory
from harbour_jam.core.settings import Settings
from harbour_jam.gateways.commit_events import bind_realtime
from harbour_jam.gateways.container import Gateways
from harbour_jam.worker.schedule import JOB_INTERVALS

RUN_JOB_TASK_NAME = "run_job"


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
                # The next run does the same work, so runs need not accumulate during an outage.
                "options": {"expires": interval.total_seconds()},
            }
            for job, interval in JOB_INTERVALS.items()
        },
    )

    # A shared task would keep the closure of the first worker that the process created.
    @worker.task(name=RUN_JOB_TASK_NAME, shared=False)
    def run_job(job_name: str) -> None:
        jobs_by_name[job_name](session_factory, gateways, gateways.get_current_time())

    return worker
