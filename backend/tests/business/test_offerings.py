from uuid import uuid4

import pytest

from harbour_jam.business.profile.offerings import MAX_OFFERING_COUNT
from tests.support.business import save_room, save_service
from tests.support.checkout import book_slot, request_hold


def list_public_names(client, service):
    services = client.get(f"/providers/{service.provider_id}").json()["services"]
    return {service["name"] for service in services}


def test_new_service_appears_on_the_public_profile(client, musician_client, service):
    save_service(musician_client).raise_for_status()

    assert list_public_names(client, service) == {"Private session", "Erhu lesson"}


def test_new_room_is_searchable_by_type(client, venue_client):
    save_room(venue_client, type="cafe").raise_for_status()

    assert client.get("/providers", params={"text": "咖啡店"}).json()["totalCount"] == 1


def test_retried_creation_adds_one_service(musician_client):
    service_id = uuid4()
    save_service(musician_client, service_id)

    assert len(save_service(musician_client, service_id).json()["services"]) == 2


def test_full_width_price_is_accepted(musician_client, service):
    business = save_service(musician_client, service.id, priceHKD=" ５００ ").json()

    assert business["services"][0]["priceHKD"] == 500


@pytest.mark.parametrize(
    ("fields", "field"),
    [
        ({"hourlyHKD": 0}, "hourlyHKD"),
        ({"minHours": 3, "maxHours": 2}, "maxHours"),
        ({"name": "Call 9123 4567"}, "name"),
        ({"accessInstructions": "WhatsApp 9123 4567"}, "accessInstructions"),
    ],
)
def test_refused_room_names_the_field(venue_client, fields, field):
    assert save_room(venue_client, **fields).json()["context"]["field"] == field


def test_musician_cannot_add_a_room(musician_client):
    assert save_room(musician_client).json()["code"] == "invalid_input"


def test_editing_a_service_leaves_its_bookings_unchanged(client, musician_client, service):
    booking = book_slot(client, service, "01-11 10:00")

    save_service(musician_client, service.id, name="Renamed", priceHKD=900, durationMin=90)

    assert client.get(f"/bookings/{booking['id']}").json() == booking


def test_inactive_service_cannot_be_booked(client, musician_client, service):
    musician_client.patch(f"/business/offerings/{service.id}", json={"active": False})

    assert request_hold(client, service, "01-11 10:00").status_code == 404


def test_service_without_bookings_is_deleted(musician_client, service):
    assert musician_client.delete(f"/business/offerings/{service.id}").json()["services"] == []


def test_service_with_a_booking_is_archived(client, musician_client, service):
    booking = book_slot(client, service, "01-11 10:00")

    [archived] = musician_client.delete(f"/business/offerings/{service.id}").json()["services"]

    assert archived["isArchived"]
    assert list_public_names(client, service) == set()
    assert client.get(f"/bookings/{booking['id']}").json()["status"] == "confirmed"


def test_archived_service_can_be_restored(client, musician_client, service, factory):
    factory.update_row(service, active=False, is_archived=True)

    musician_client.patch(f"/business/offerings/{service.id}", json={"active": True})

    assert list_public_names(client, service) == {"Private session"}


def test_number_of_services_is_limited(musician_client, service, factory):
    for _ in range(MAX_OFFERING_COUNT - 2):
        factory.create_service(service.provider, rules=[])

    assert [save_service(musician_client).status_code for _ in range(2)] == [200, 409]
