"""Another API process on the database at DATABASE_URL, for testing delivery between processes.

Run with `python -m tests.servers.second_api`. It prints its URL and stops when its input closes.
"""

import sys
from dataclasses import replace
from tempfile import TemporaryDirectory

from dev.settings import DevSettings
from harbour_jam.adapters.redis_realtime import RedisRealtime
from harbour_jam.api.factory import create_api
from tests.fakes.clock import FakeClock
from tests.support.gateways import create_fake_gateways
from tests.support.live_server import serve_app
from tests.support.times import parse_time

if __name__ == "__main__":
    settings = DevSettings()
    with TemporaryDirectory() as media_directory:
        gateways = create_fake_gateways(FakeClock(parse_time("01-08 12:00")), media_directory)
        api = create_api(settings, replace(gateways, realtime=RedisRealtime(settings)))
        with serve_app(api) as url:
            print(url, flush=True)
            sys.stdin.read()
