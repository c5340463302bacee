import pytest


@pytest.fixture
def service(factory):
    return factory.create_service()


@pytest.fixture
def musician_client(create_client, factory, service):
    return create_client(factory.get_owner(service))


@pytest.fixture
def room(factory):
    return factory.create_room()


@pytest.fixture
def venue_client(create_client, factory, room):
    return create_client(factory.get_owner(room))
