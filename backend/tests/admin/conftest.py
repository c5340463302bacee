import pytest

from harbour_jam.users.models import UserRole
from tests.support.admin import AdminBrowser
from tests.support.chat import ChatUser
from tests.support.checkout import book_slot
from tests.support.times import parse_time


@pytest.fixture
def second_admin_browser(api, factory):
    return AdminBrowser(api).start_session(factory.create_user(role=UserRole.ADMIN))


@pytest.fixture
def service(factory):
    return factory.create_service()


@pytest.fixture
def teacher(factory, service, create_client, session_factory, gateways):
    owner = factory.get_owner(service)
    return ChatUser(owner, create_client(owner), session_factory, gateways)


@pytest.fixture
def student(user, client, session_factory, gateways):
    return ChatUser(user, client, session_factory, gateways)


@pytest.fixture
def completed_booking(client, service, clock, run_jobs):
    """HK$400, captured. The clock is one hour past its end."""
    booking = book_slot(client, service, "01-08 15:00")
    clock.now = parse_time("01-08 17:00")
    run_jobs()
    return booking
