from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from dev.databases import open_temporary_database
from dev.settings import DevSettings
from harbour_jam.adapters.redis_realtime import RedisRealtime
from harbour_jam.api.factory import create_api
from harbour_jam.auth.sessions import issue_token
from harbour_jam.gateways.commit_events import bind_realtime
from harbour_jam.users.models import UserRole
from harbour_jam.worker.schedule import JOB_INTERVALS
from tests.fakes.clock import FakeClock
from tests.support.admin import AdminBrowser
from tests.support.database import delete_all_rows
from tests.support.factory import Factory
from tests.support.gateways import create_fake_gateways
from tests.support.live_server import serve_app
from tests.support.sockets import SocketClient
from tests.support.times import parse_time


@pytest.fixture(scope="session")
def settings():
    with open_temporary_database(DevSettings().database_url) as database_url:
        yield DevSettings(database_url=database_url)


@pytest.fixture(scope="session")
def shared_api(settings, tmp_path_factory):
    """One application for all tests, because building its routes is slow."""
    clock = FakeClock(parse_time("01-08 12:00"))
    return create_api(settings, create_fake_gateways(clock, tmp_path_factory.mktemp("media")))


@pytest.fixture
def session_factory(shared_api, gateways):
    bind_realtime(shared_api.state.session_factory, gateways.realtime)
    delete_all_rows(shared_api.state.session_factory)
    return shared_api.state.session_factory


@pytest.fixture
def clock():
    """Noon on Friday 8 January 2027."""
    return FakeClock(parse_time("01-08 12:00"))


@pytest.fixture
def gateways(clock, tmp_path):
    return create_fake_gateways(clock, tmp_path / "media")


@pytest.fixture
def api(shared_api, session_factory, gateways):
    shared_api.state.gateways = gateways
    return shared_api


@pytest.fixture
def factory(session_factory, clock):
    return Factory(session_factory, clock)


@pytest.fixture
def anonymous_client(api):
    return TestClient(api)


@pytest.fixture
def create_token(session_factory, settings, clock):
    def issue_user_token(user):
        with session_factory.begin() as session:
            return issue_token(
                session, email=user.email, token_secret=settings.token_secret, now=clock.now
            )

    return issue_user_token


@pytest.fixture
def create_client(api, factory, create_token):
    """Return a function that makes an HTTP client signed in as the given user, or a new one."""

    def build_signed_in_client(user=None):
        token = create_token(user or factory.create_user())
        return TestClient(api, headers={"Authorization": f"Bearer {token}"})

    return build_signed_in_client


@pytest.fixture
def user(factory):
    return factory.create_user()


@pytest.fixture
def client(create_client, user):
    return create_client(user)


@pytest.fixture
def admin(factory):
    return factory.create_user(role=UserRole.ADMIN)


@pytest.fixture
def admin_browser(api, admin):
    return AdminBrowser(api).start_session(admin)


@pytest.fixture
def run_jobs(session_factory, gateways, clock):
    def run_all_jobs():
        for job in JOB_INTERVALS:
            job(session_factory, gateways, clock.now)

    return run_all_jobs


@pytest.fixture(scope="session")
def live_server_url(shared_api):
    with serve_app(shared_api) as url:
        yield url


@pytest.fixture
def connect_socket(api, live_server_url, session_factory, settings, request):
    """Return a function that connects a real socket with a token.

    The API then emits through Redis, so `gateways.realtime` records nothing.
    """
    api.state.gateways = replace(api.state.gateways, realtime=RedisRealtime(settings))
    bind_realtime(session_factory, api.state.gateways.realtime)

    def open_socket(token):
        socket = SocketClient(live_server_url, token)
        request.addfinalizer(socket.close_connection)
        return socket

    return open_socket
