"""The real API on a temporary database with the demo data, plus the browser preview of the app.

Run with `python -m tests.servers.e2e_server`. It prints its URL and stops when its input closes.
Routes under /e2e let the tests reset the data, read e-mailed codes and move the clock.
"""

import shutil
import sys
import time
from copy import deepcopy
from dataclasses import replace
from datetime import datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory

from fastapi.staticfiles import StaticFiles
from sqlalchemy import make_url, text

from dev.databases import connect_to_server, drop_database, open_temporary_database
from dev.demo.seed import seed_demo_data
from dev.gateways import create_dev_gateways
from dev.logins import router as logins_router
from dev.settings import DevSettings
from harbour_jam.adapters.fsspec_storage import FsspecStorage
from harbour_jam.api.factory import create_api
from harbour_jam.worker.schedule import JOB_INTERVALS
from tests.fakes.mailer import FakeMailer
from tests.fakes.payment_gateway import FakePaymentGateway
from tests.support.live_server import serve_app
from tests.support.times import parse_time

PREVIEW_DIRECTORY = Path(__file__).parents[3] / "frontend" / "dev" / "dist"
START_TIME = parse_time("01-08 09:41")


class RunningClock:
    """A clock that runs at normal speed from the time it was last set to."""

    def __init__(self):
        self.set_time(START_TIME)

    def set_time(self, now):
        self._origin = now - timedelta(seconds=time.monotonic())

    def get_current_time(self):
        return self._origin + timedelta(seconds=time.monotonic())


def copy_database(source_url, target_url):
    drop_database(target_url)
    source_name, target_name = make_url(source_url).database, make_url(target_url).database
    with connect_to_server(source_url) as connection:
        connection.execute(text(f'CREATE DATABASE "{target_name}" TEMPLATE "{source_name}"'))


def create_e2e_app(database_url, snapshot_url, directory):
    clock = RunningClock()
    settings = DevSettings(database_url=database_url)
    gateways = replace(
        create_dev_gateways(settings),
        get_current_time=clock.get_current_time,
        mailer=FakeMailer(),
        storage=FsspecStorage(str(directory / "media")),
        payments=FakePaymentGateway(clock.get_current_time),
    )
    app = create_api(settings, gateways)
    session_factory = app.state.session_factory

    seed_demo_data(session_factory, gateways)
    session_factory.kw["bind"].dispose()
    copy_database(database_url, snapshot_url)
    shutil.copytree(directory / "media", directory / "snapshot")
    payments_snapshot = deepcopy(gateways.payments.state)

    @app.post("/e2e/reset")
    def restore_demo_data() -> datetime:
        copy_database(snapshot_url, database_url)
        shutil.copytree(directory / "snapshot", directory / "media", dirs_exist_ok=True)
        gateways.payments.state = deepcopy(payments_snapshot)
        clock.set_time(START_TIME)
        return START_TIME

    @app.post("/e2e/clock")
    def set_time_and_run_jobs(now: datetime):
        clock.set_time(now)
        for job in JOB_INTERVALS:
            job(session_factory, gateways, now)

    @app.get("/e2e/codes/{email}")
    def get_latest_code(email: str) -> str:
        return gateways.mailer.get_latest_code(email)

    app.include_router(logins_router)
    app.mount("/", StaticFiles(directory=PREVIEW_DIRECTORY, html=True))
    return app


if __name__ == "__main__":
    server_url = DevSettings().database_url
    with (
        open_temporary_database(server_url) as database_url,
        open_temporary_database(server_url) as snapshot_url,
        TemporaryDirectory() as directory,
        serve_app(create_e2e_app(database_url, snapshot_url, Path(directory))) as url,
    ):
        print(url, flush=True)
        sys.stdin.read()
