import pytest

from tests.support.bookings import cancel_booking, reschedule_booking, sum_ledger
from tests.support.checkout import book_slot, confirm_hold, create_card_method, hold_slot
from tests.support.times import parse_time


@pytest.fixture
def service(factory):
    return factory.create_service()


@pytest.fixture
def card(client):
    return create_card_method(client, "4242")


def list_default_cards(client):
    return [card["last4"] for card in client.get("/cards").json()["items"] if card["isDefault"]]


def list_card_booking_ids(client, card):
    usage = client.get(f"/cards/{card['cardId']}/usage").json()
    return [booking["id"] for booking in usage["bookings"]]


def list_history(client):
    payments = client.get("/payments").json()["items"]
    return [
        (payment["status"], payment["amountHKD"], payment["refundedHKD"]) for payment in payments
    ]


def test_new_default_card_replaces_the_old_one(client, card):
    client.post(f"/cards/{create_card_method(client, '1881')['cardId']}/default")

    assert list_default_cards(client) == ["1881"]


def test_removing_the_default_card_promotes_another(client, card):
    create_card_method(client, "1881")

    client.delete(f"/cards/{card['cardId']}")

    assert list_default_cards(client) == ["1881"]


def test_uncharged_booking_needs_its_card(client, card, service):
    booking = book_slot(client, service, "01-12 12:00", payment_method=card)

    assert list_card_booking_ids(client, card) == [booking["id"]]


def test_charged_booking_does_not_need_its_card(client, card, service):
    book_slot(client, service, "01-08 18:00", payment_method=card)

    assert list_card_booking_ids(client, card) == []


def test_removed_card_is_not_authorised_again(
    client, card, clock, run_jobs, service, session_factory
):
    book_slot(client, service, "03-10 12:00", payment_method=card)

    client.delete(f"/cards/{card['cardId']}")
    for now in ("03-06 12:00", "03-09 12:00", "03-09 13:00"):
        clock.now = parse_time(now)
        run_jobs()

    assert sum_ledger(session_factory) == (0, 0, 0)


@pytest.mark.parametrize(
    ("start", "status"), [("01-12 12:00", "authorized"), ("01-08 18:00", "paid")]
)
def test_history_tells_a_hold_from_a_charge(client, service, start, status):
    book_slot(client, service, start)

    assert list_history(client) == [(status, 400, 0)]


def test_history_shows_a_voided_payment_as_released(client, service):
    cancel_booking(client, book_slot(client, service, "01-12 12:00"))

    assert list_history(client) == [("released", 400, 0)]


def test_history_shows_a_refund(client, create_client, factory, service):
    booking = book_slot(client, service, "01-08 18:00")

    cancel_booking(create_client(factory.get_owner(service)), booking)

    assert list_history(client) == [("refunded", 400, 400)]


def test_history_shows_the_new_hold_after_a_reschedule(client, factory, service):
    booking = book_slot(client, service, "01-12 12:00")
    factory.update_row(service, price_hkd=500)

    reschedule_booking(client, booking, "01-13 12:00", price_hkd=500)

    assert list_history(client) == [("authorized", 500, 0)]


def test_history_omits_a_declined_checkout(client, service):
    hold = hold_slot(client, service, "01-12 12:00")

    confirm_hold(client, hold, create_card_method(client, "0002"))

    assert list_history(client) == []


def test_history_omits_the_payments_of_other_users(client, create_client, service):
    book_slot(create_client(), service, "01-12 12:00")

    assert list_history(client) == []
