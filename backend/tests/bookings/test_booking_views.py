import pytest

from tests.support.bookings import cancel_booking, get_booking
from tests.support.checkout import book_slot
from tests.support.times import format_time, parse_time


def list_booking_starts(client, **parameters):
    bookings = client.get("/bookings", params=parameters).json()["items"]
    return [format_time(booking["start"]) for booking in bookings]


def list_steps(booking):
    return [
        (step["kind"], step["amountHKD"], format_time(step["at"]), step["isDone"])
        for step in booking["paymentSteps"]
    ]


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


def test_timeline_dates_the_renewal_and_the_charge(client, service):
    assert list_steps(book_slot(client, service, "01-30 12:00")) == [
        ("authorize", 400, "01-08 12:00", True),
        ("authorize", 400, "01-26 12:00", False),
        ("capture", 400, "01-29 12:00", False),
    ]


def test_timeline_records_a_refund(owner_client, booking, run_jobs_at):
    run_jobs_at("01-11 12:00")
    run_jobs_at("01-11 15:00")

    assert list_steps(cancel_booking(owner_client, booking).json())[1:] == [
        ("capture", 400, "01-11 12:00", True),
        ("refund", 400, "01-11 15:00", True),
    ]


@pytest.mark.parametrize(
    ("now", "expected_actions"),
    [
        ("01-08 12:00", ["cancel", "reschedule"]),
        ("01-12 11:00", ["cancel"]),
        ("01-12 12:30", []),
        ("01-12 14:00", ["review", "report_problem", "book_again"]),
        ("01-27 14:00", ["book_again"]),
    ],
)
def test_clients_actions_follow_the_clock(client, clock, booking, now, expected_actions):
    clock.now = parse_time(now)

    assert get_booking(client, booking)["allowedActions"] == expected_actions


@pytest.mark.parametrize(
    ("now", "expected_status"), [("01-12 13:59", "confirmed"), ("01-12 14:00", "completed")]
)
def test_booking_completes_an_hour_after_its_end(client, clock, booking, now, expected_status):
    clock.now = parse_time(now)

    assert get_booking(client, booking)["status"] == expected_status


def test_completed_earning_is_payable_48_hours_after_the_end(owner_client, booking, run_jobs_at):
    run_jobs_at("01-12 14:00")

    earning = get_booking(owner_client, booking)["earning"]

    assert (earning["feeHKD"], earning["netHKD"]) == (40, 360)
    assert format_time(earning["payableAt"]) == "01-14 13:00"


def test_provider_does_not_see_the_clients_card(owner_client, booking):
    assert get_booking(owner_client, booking)["cardLast4"] is None
