import pytest

from tests.support.checkout import book_slot
from tests.support.times import parse_time


@pytest.fixture
def service(factory):
    return factory.create_service()


@pytest.fixture
def owner(factory, service):
    return factory.get_owner(service)


@pytest.fixture
def owner_client(create_client, owner):
    return create_client(owner)


@pytest.fixture
def booking(client, service):
    """HK$400, authorised but not captured, from 12:00 to 13:00 on 12 January."""
    return book_slot(client, service, "01-12 12:00")


@pytest.fixture
def run_jobs_at(clock, run_jobs):
    def set_time_and_run_jobs(month_day_time):
        clock.now = parse_time(month_day_time)
        run_jobs()

    return set_time_and_run_jobs
