from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.bookings import cancel_booking, sum_ledger
from tests.support.checkout import (
    book_slot,
    confirm_hold,
    create_card_method,
    create_wallet_method,
    hold_slot,
)
from tests.support.offers import answer_offer, book_offer, get_newest_offer, hold_offer, send_offer
from tests.support.times import format_time, parse_time


def count_bookings(party):
    return len(party.client.get("/bookings").json()["items"])


def test_booking_has_the_time_length_and_price_of_the_offer(student, offer):
    booking = book_offer(student, offer)

    assert (format_time(booking["start"]), format_time(booking["end"]), booking["priceHKD"]) == (
        "01-12 19:10",
        "01-12 21:40",
        3800,
    )


def test_offer_price_is_captured_with_the_normal_fee(
    student, offer, clock, run_jobs, session_factory
):
    book_offer(student, offer)

    clock.now = parse_time("01-11 19:10")
    run_jobs()

    assert sum_ledger(session_factory) == (3800, 380, 3420)


def test_room_offer_ignores_opening_hours_and_the_maximum_length(
    student, factory, create_chat_user
):
    room = factory.create_room(rules=[], max_hours=2)
    offer = send_offer(create_chat_user(factory.get_owner(room)), student, room, durationMin=600)

    assert format_time(book_offer(student, offer)["end"]) == "01-13 05:10"


def test_offer_for_a_request_only_service_is_confirmed_at_once(student, factory, service, offer):
    factory.update_row(service, instant_booking=False)

    assert book_offer(student, offer)["status"] == "confirmed"


def test_accepted_offer_names_its_booking(student, teacher, offer):
    booking = book_offer(student, offer)

    accepted_offer = get_newest_offer(teacher, student)
    assert (accepted_offer["state"], accepted_offer["bookingId"]) == ("accepted", booking["id"])


def test_acceptance_is_emitted_to_both_parties(student, teacher, offer):
    book_offer(student, offer)

    for party, peer in ((student, teacher), (teacher, student)):
        assert party.list_events("offer:changed") == [
            {"offerId": offer["id"], "peerId": str(peer.id), "state": "accepted"}
        ]


def test_offer_accepted_twice_makes_one_booking(student, offer, gateways):
    holds = [hold_offer(student, offer), hold_offer(student, offer)]

    for hold in holds:
        confirm_hold(student.client, hold).raise_for_status()

    assert (count_bookings(student), len(gateways.payments.state.authorizations)) == (1, 1)


def test_concurrent_acceptances_make_one_booking(student, offer, gateways):
    def accept_and_confirm(_index):
        response = answer_offer(student, offer, "accept")
        if response.is_success:
            confirm_hold(student.client, response.json(), create_wallet_method())

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(accept_and_confirm, range(8)))

    assert (count_bookings(student), len(gateways.payments.state.authorizations)) == (1, 1)


def test_cancelling_the_booking_does_not_reopen_the_offer(student, offer):
    cancel_booking(student.client, book_offer(student, offer)).raise_for_status()

    assert answer_offer(student, offer, "accept").json()["code"] == "offer_closed"


def test_expired_offer_makes_no_booking(student, offer, clock):
    clock.advance_time(hours=24)

    assert answer_offer(student, offer, "accept").json()["code"] == "offer_expired"
    assert count_bookings(student) == 0


def test_hold_ends_when_the_offer_expires(student, offer, clock):
    clock.advance_time(hours=23, minutes=59)

    assert hold_offer(student, offer)["expiresInSec"] == 60


def test_offer_that_expires_during_checkout_makes_no_booking(student, offer, clock, gateways):
    clock.advance_time(hours=23, minutes=59)
    hold = hold_offer(student, offer)

    clock.advance_time(minutes=1)

    assert confirm_hold(student.client, hold).json()["code"] == "offer_expired"
    assert (count_bookings(student), len(gateways.payments.state.authorizations)) == (0, 0)


def test_offer_can_be_accepted_again_after_its_hold_expires(student, offer, clock):
    hold = hold_offer(student, offer)

    clock.advance_time(minutes=10)

    assert confirm_hold(student.client, hold).json()["code"] == "hold_expired"
    assert book_offer(student, offer)["status"] == "confirmed"


def test_declined_card_leaves_the_offer_open(student, teacher, offer):
    declined_card = create_card_method(student.client, last4="0002")

    confirm_hold(student.client, hold_offer(student, offer), declined_card)

    assert get_newest_offer(student, teacher)["state"] == "open"


def test_time_booked_after_the_offer_was_sent_is_taken(client, student, service, offer):
    book_slot(client, service, "01-12 21:00")

    assert answer_offer(student, offer, "accept").json()["code"] == "slot_taken"


def test_offer_hold_counts_towards_the_hold_limit(student, service, offer):
    for hour in (10, 12, 14):
        hold_slot(student.client, service, f"01-13 {hour}:00")

    assert answer_offer(student, offer, "accept").json()["code"] == "too_many_holds"


def test_offer_hold_cannot_repeat_weekly(student, offer):
    hold = hold_offer(student, offer)

    response = student.client.put(f"/bookings/{hold['id']}/series", json={"weekCount": 4})

    assert response.json()["context"] == {"field": "weekCount"}


@pytest.fixture
def listed_slot_offer(teacher, student, service):
    return send_offer(teacher, student, service, start="01-12 19:00", durationMin=60, priceHKD=300)


def test_offer_does_not_reuse_a_hold_at_the_listed_price(student, service, listed_slot_offer):
    hold_slot(student.client, service, "01-12 19:00")

    assert hold_offer(student, listed_slot_offer)["priceHKD"] == 300


def test_listed_slot_does_not_reuse_the_hold_of_an_offer(student, service, listed_slot_offer):
    hold_offer(student, listed_slot_offer)

    assert hold_slot(student.client, service, "01-12 19:00")["priceHKD"] == 400
