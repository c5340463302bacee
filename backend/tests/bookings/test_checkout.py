import pytest

from harbour_jam.providers.codes import LocationType
from harbour_jam.users.models import UserBlock
from tests.fakes.payment_gateway import Fault
from tests.support.checkout import (
    book_slot,
    confirm_hold,
    create_card_method,
    create_wallet_method,
    hold_slot,
    request_hold,
)
from tests.support.times import format_time

START = "01-11 10:00"


@pytest.fixture
def hold(client, service):
    return hold_slot(client, service, START)


def test_instant_booking_is_confirmed_and_only_authorised(client, gateways, hold):
    booking = confirm_hold(client, hold).json()

    assert booking["status"] == "confirmed"
    assert gateways.payments.list_live_amounts_hkd() == [400]


def test_wallet_pays_through_the_same_gateway(client, gateways, hold):
    confirm_hold(client, hold, create_wallet_method())

    assert gateways.payments.list_live_amounts_hkd() == [400]


def test_booking_under_24_hours_away_is_charged_at_once(client, gateways, service):
    book_slot(client, service, "01-08 18:00")

    assert gateways.payments.get_charged_hkd() == 400


def test_request_under_24_hours_away_is_not_charged(client, factory, gateways):
    booking = book_slot(client, factory.create_service(instant_booking=False), "01-08 18:00")

    assert booking["status"] == "requested"
    assert gateways.payments.get_charged_hkd() == 0


@pytest.mark.parametrize(
    ("start", "expected_deadline"), [(START, "01-09 12:00"), ("01-08 18:00", "01-08 17:00")]
)
def test_request_expires_after_24_hours_or_before_the_start(
    client, factory, start, expected_deadline
):
    booking = book_slot(client, factory.create_service(instant_booking=False), start)

    assert format_time(booking["requestExpiresAt"]) == expected_deadline


def test_repeated_confirmation_authorises_once(client, gateways, hold):
    first_booking = confirm_hold(client, hold).json()

    assert confirm_hold(client, hold).json() == first_booking
    assert gateways.payments.list_live_amounts_hkd() == [400]


@pytest.mark.parametrize("fault", [Fault.TIMEOUT_BEFORE_ACTING, Fault.TIMEOUT_AFTER_ACTING])
def test_retry_after_a_gateway_timeout_authorises_once(client, gateways, hold, fault):
    gateways.payments.faults.append(fault)
    assert confirm_hold(client, hold, create_wallet_method()).json()["code"] == "payment_pending"

    booking = confirm_hold(client, hold, create_wallet_method()).json()

    assert booking["status"] == "confirmed"
    assert gateways.payments.list_live_amounts_hkd() == [400]


def test_abandoned_authorisation_is_voided(client, clock, gateways, hold, run_jobs):
    gateways.payments.faults.append(Fault.TIMEOUT_AFTER_ACTING)
    confirm_hold(client, hold, create_wallet_method())
    clock.advance_time(minutes=10)

    run_jobs()

    assert gateways.payments.list_live_amounts_hkd() == []


def test_declined_card_saves_no_booking(client, hold):
    response = confirm_hold(client, hold, create_card_method(client, "0002"))

    assert (response.status_code, response.json()["code"]) == (402, "payment_declined")
    assert client.get("/bookings").json()["items"] == []


def test_declined_card_keeps_the_hold(client, create_client, service, hold):
    confirm_hold(client, hold, create_card_method(client, "0002"))

    assert request_hold(create_client(), service, START).status_code == 409
    assert confirm_hold(client, hold).json()["status"] == "confirmed"


def test_expired_hold_loses_to_a_later_booking(
    client, create_client, clock, gateways, service, hold
):
    clock.advance_time(minutes=11)
    later_booking = book_slot(create_client(), service, START)
    clock.advance_time(minutes=1)

    response = confirm_hold(client, hold)

    assert later_booking["status"] == "confirmed"
    assert response.json()["title"] == "Slot just taken"
    assert gateways.payments.list_live_amounts_hkd() == [400]


def test_expired_hold_on_a_free_slot_says_so(client, clock, hold):
    clock.advance_time(minutes=10)

    assert confirm_hold(client, hold).json()["code"] == "hold_expired"


def test_another_user_cannot_confirm_a_hold(create_client, gateways, hold):
    response = confirm_hold(create_client(), hold)

    assert response.status_code == 409
    assert gateways.payments.list_live_amounts_hkd() == []


def test_another_users_card_is_refused(client, create_client, hold):
    assert confirm_hold(client, hold, create_card_method(create_client())).status_code == 404


def test_client_pays_the_quoted_price_after_an_edit(client, factory, service, hold):
    factory.update_row(service, price_hkd=900)

    assert confirm_hold(client, hold).json()["priceHKD"] == 400


def test_home_visit_needs_the_clients_address(client, factory):
    hold = hold_slot(client, factory.create_service(location_type=LocationType.CLIENT), START)

    assert confirm_hold(client, hold).json()["code"] == "address_required"


def test_note_is_screened_before_any_money_moves(client, gateways, hold):
    response = confirm_hold(client, hold, note="WhatsApp me on 91234567")

    assert response.json()["context"]["field"] == "note"
    assert gateways.payments.list_live_amounts_hkd() == []


def test_blocked_client_cannot_hold_a_slot(client, clock, factory, user, owner, service):
    factory.insert_row(UserBlock(blocker_id=owner.id, blocked_id=user.id, created_at=clock.now))

    assert request_hold(client, service, START).json()["code"] == "user_blocked"


def test_block_during_checkout_stops_the_booking(client, clock, factory, user, owner, hold):
    factory.insert_row(UserBlock(blocker_id=owner.id, blocked_id=user.id, created_at=clock.now))

    assert confirm_hold(client, hold).json()["code"] == "user_blocked"
