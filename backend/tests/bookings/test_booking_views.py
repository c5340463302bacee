import pytest

from tests.support.checkout import book_slot
from tests.support.times import format_time, parse_time


def list_booking_starts(client, **parameters):
    bookings = client.get("/bookings", params=parameters).json()["items"]
    return [format_time(booking["start"]) for booking in bookings]


def test_upcoming_bookings_are_listed_soonest_first(client, factory):
    service = factory.create_service()
    book_slot(client, service, "01-12 10:00")
    book_slot(client, service, "01-11 10:00")

    assert list_booking_starts(client) == ["01-11 10:00", "01-12 10:00"]


def test_booking_moves_to_past_when_it_ends(client, clock, factory):
    book_slot(client, factory.create_service(), "01-11 10:00")
    clock.now = parse_time("01-11 11:00")

    assert list_booking_starts(client, scope="upcoming") == []
    assert list_booking_starts(client, scope="past") == ["01-11 10:00"]


def test_booking_keeps_its_title_and_price_after_an_edit(client, factory):
    service = factory.create_service(name="Guitar lesson")
    booking_id = book_slot(client, service, "01-11 10:00")["id"]

    factory.update_row(service, name="Masterclass", price_hkd=900)

    booking = client.get(f"/bookings/{booking_id}").json()
    assert (booking["title"], booking["priceHKD"]) == ("Guitar lesson", 400)


def test_another_user_cannot_read_a_booking(client, create_client, factory):
    booking = book_slot(client, factory.create_service(), "01-11 10:00")

    assert create_client().get(f"/bookings/{booking['id']}").status_code == 404


@pytest.mark.parametrize(
    ("now", "is_visible"),
    [("01-10 10:00", False), ("01-10 10:01", True), ("01-11 10:59", True), ("01-11 11:00", False)],
)
def test_access_instructions_show_from_24_hours_before_until_the_end(
    client, clock, factory, now, is_visible
):
    booking = book_slot(client, factory.create_room(access_instructions="Door code"), "01-11 10:00")
    clock.now = parse_time(now)

    assert ("Door code" in client.get(f"/bookings/{booking['id']}").text) is is_visible


def test_request_shows_no_access_instructions(client, factory):
    room = factory.create_room(access_instructions="Door code", instant_booking=False)

    assert book_slot(client, room, "01-08 18:00")["accessInstructions"] is None


def test_request_does_not_reveal_a_musicians_address(client, factory):
    service = factory.create_service(instant_booking=False)

    assert book_slot(client, service, "01-11 10:00")["address"] is None
