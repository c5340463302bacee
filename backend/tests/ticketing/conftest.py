import pytest

from tests.support.ticketing import VenueDriver, buy_tickets


@pytest.fixture
def venue(factory, create_client):
    return VenueDriver(factory, create_client)


@pytest.fixture
def event(venue):
    return venue.create_event()


@pytest.fixture
def ticket(client, event):
    return buy_tickets(client, event)[0]


@pytest.fixture
def recipient(factory):
    return factory.create_user(handle="wingsze", display_name="陳詠詩 Wing")
