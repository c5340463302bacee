"""Run with `celery --app harbour_jam.entrypoints.worker worker`, and once with `beat`."""

from harbour_jam.core.settings import Settings
from harbour_jam.entrypoints.gateways import create_release_gateways
from harbour_jam.entrypoints.json_logging import configure_json_logging
from harbour_jam.worker.factory import create_worker

configure_json_logging()
settings = Settings()
app = create_worker(settings, create_release_gateways(settings))
app.conf.worker_hijack_root_logger = False
