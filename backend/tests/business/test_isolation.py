"""One provider's calls, aimed at another's objects."""

from uuid import uuid4

import pytest

from harbour_jam.payouts.jobs import create_weekly_payouts
from tests.support.bookings import answer_request, cancel_booking
from tests.support.business import (
    get_business,
    get_schedule,
    save_calendar,
    save_room,
    save_service,
    save_time_block,
)
from tests.support.checkout import book_slot
from tests.support.sales import BANK_ACCOUNT, SalesRecorder
from tests.support.times import parse_time


@pytest.fixture
def other_service(factory):
    return factory.create_service()


@pytest.fixture
def other_client(create_client, factory, other_service):
    return create_client(factory.get_owner(other_service))


def test_client_is_refused_the_provider_routes(client):
    assert client.get("/business/earnings").json()["code"] == "provider_required"


def test_services_of_another_provider_cannot_be_changed(other_client, service):
    responses = [
        save_service(other_client, service.id),
        other_client.patch(f"/business/offerings/{service.id}", json={"active": False}),
        other_client.delete(f"/business/offerings/{service.id}"),
    ]

    assert {response.status_code for response in responses} == {404}


def test_room_of_another_venue_cannot_be_changed(venue_client, factory):
    assert save_room(venue_client, factory.create_room().id).status_code == 404


def test_calendar_of_another_provider_is_inaccessible(
    musician_client, other_client, service, other_service
):
    block_id = uuid4()
    save_time_block(musician_client, service, "01-11 10:00", "01-11 11:00", block_id=block_id)

    responses = [
        other_client.get(f"/business/offerings/{service.id}/calendar"),
        save_calendar(other_client, service.id, []),
        save_time_block(other_client, service, "01-12 10:00", "01-12 11:00"),
        save_time_block(
            other_client, other_service, "01-12 10:00", "01-12 11:00", block_id=block_id
        ),
        other_client.delete(f"/business/time-blocks/{block_id}"),
    ]

    assert {response.status_code for response in responses} == {404}
    assert get_schedule(other_client, "01-11")["blocks"] == []


def test_bookings_of_another_provider_are_inaccessible(client, other_client, factory):
    booking = book_slot(client, factory.create_service(instant_booking=False), "01-11 10:00")

    responses = [
        other_client.get(f"/bookings/{booking['id']}"),
        answer_request(other_client, booking, "accept"),
        answer_request(other_client, booking, "decline"),
        cancel_booking(other_client, booking, refund_hkd=400),
    ]

    assert {response.json()["code"] for response in responses} == {"not_found"}
    assert other_client.get("/business/requests").json()["items"] == []
    assert other_client.get("/business/bookings").json()["items"] == []
    assert get_schedule(other_client, "01-11")["bookings"] == []


def test_earnings_of_another_provider_are_invisible(
    musician_client, other_client, service, user, factory, session_factory, gateways, clock
):
    factory.update_row(service.provider, verified=True)
    musician_client.put("/business/payout-account", json=BANK_ACCOUNT)
    sales = SalesRecorder(session_factory, gateways, payer=user, provider=service.provider)
    sales.capture_sale(400, payable_at=parse_time("01-01 12:00"))
    sales.capture_sale(400, payable_at=None)
    create_weekly_payouts(session_factory, gateways, clock.now)

    assert len(musician_client.get("/business/payouts").json()["items"]) == 1
    assert other_client.get("/business/payouts").json()["items"] == []
    assert other_client.get("/business/sales").json()["items"] == []
    assert other_client.get("/business/earnings").json()["grossHKD"] == 0
    assert other_client.get("/business/balance").json()["balanceHKD"] == 0
    assert get_business(other_client)["payoutAccount"] is None
