import pytest

from tests.support.bookings import answer_request, get_reschedule_quote, reschedule_booking
from tests.support.offers import OFFER_PRICE_HKD, OFFER_START, book_offer
from tests.support.times import format_time

NEW_START = "01-13 15:00"


@pytest.fixture
def booking(student, offer):
    return book_offer(student, offer)


@pytest.fixture
def moving_booking(student, booking):
    response = reschedule_booking(student.client, booking, NEW_START, price_hkd=OFFER_PRICE_HKD)
    return response.raise_for_status().json()


def test_every_reschedule_slot_has_the_offer_price(student, booking):
    response = student.client.get(f"/bookings/{booking['id']}/slots", params={"date": "2027-01-13"})

    assert {slot["priceHKD"] for slot in response.json()["days"][0]["slots"]} == {OFFER_PRICE_HKD}


def test_reschedule_quote_has_no_difference_and_needs_approval(student, booking):
    quote = get_reschedule_quote(student.client, booking, NEW_START).json()

    assert (quote["differenceHKD"], quote["needsApproval"]) == (0, True)


def test_old_time_stands_although_the_service_has_instant_booking(moving_booking):
    assert format_time(moving_booking["start"]) == OFFER_START
    assert format_time(moving_booking["pendingReschedule"]["start"]) == NEW_START


def test_accepted_reschedule_keeps_the_offer_price_and_length(teacher, moving_booking):
    moved = answer_request(teacher.client, moving_booking, "accept").json()

    assert (format_time(moved["end"]), moved["priceHKD"]) == ("01-13 17:30", OFFER_PRICE_HKD)
