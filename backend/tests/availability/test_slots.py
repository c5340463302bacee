from datetime import date, timedelta

import pytest

from harbour_jam.availability.models import Blackout, Reservation, ReservationKind
from tests.support.checkout import book_slot, get_slots, list_start_times
from tests.support.factory import MONDAY, SUNDAY, TUESDAY
from tests.support.times import format_time, parse_time


def test_starts_are_counted_from_the_start_of_the_rule(client, factory):
    service = factory.create_service(rules=[(MONDAY, "09:30", "17:30", 60)])

    assert list_start_times(client, service, "01-11") == [f"{hour:02d}:30" for hour in range(9, 17)]


def test_weekday_0_is_sunday(client, factory):
    service = factory.create_service(rules=[(SUNDAY, "10:00", "11:00", 60)])

    assert list_start_times(client, service, "01-10") == ["10:00"]


@pytest.mark.parametrize(
    ("now", "expected_count", "expected_first"), [("12:00", 10, "14:00"), ("12:01", 9, "15:00")]
)
def test_slots_under_two_hours_away_are_hidden(
    client, factory, clock, now, expected_count, expected_first
):
    clock.now = parse_time(f"01-08 {now}")

    starts = list_start_times(client, factory.create_service(), "01-08")

    assert (len(starts), starts[0]) == (expected_count, expected_first)


def test_slots_open_540_days_ahead(client, factory, clock):
    last_date = (clock.now + timedelta(days=540)).date()

    starts = list_start_times(client, factory.create_service(), "", date=str(last_date))

    assert starts[-1] == "12:00"


def test_three_hour_session_must_fit_in_overnight_hours(client, factory):
    room = factory.create_room(rules=[(TUESDAY, "18:00", "02:00", 60)])

    starts = list_start_times(client, room, "01-12", hours=3)

    assert starts == ["18:00", "19:00", "20:00", "21:00", "22:00", "23:00"]


def test_slot_after_midnight_is_listed_under_its_start_date(client, factory):
    room = factory.create_room(rules=[(TUESDAY, "18:00", "02:00", 60)])

    assert list_start_times(client, room, "01-13") == ["00:00", "01:00"]


def test_room_slot_has_the_end_and_price_of_the_whole_session(client, factory):
    room = factory.create_room(rules=[(TUESDAY, "22:00", "01:00", 60)], price_hkd=200)

    [slot] = get_slots(client, room, "01-12", hours=3).json()["days"][0]["slots"]

    assert (format_time(slot["end"]), slot["priceHKD"]) == ("01-13 01:00", 600)


@pytest.mark.parametrize(("hours", "expected_status"), [(1, 422), (2, 200), (4, 200), (5, 422)])
def test_hours_must_be_within_the_limits_of_the_room(client, factory, hours, expected_status):
    room = factory.create_room(min_hours=2, max_hours=4)

    assert get_slots(client, room, "01-12", hours=hours).status_code == expected_status


def test_session_may_span_touching_rules(client, factory):
    rules = [(MONDAY, "10:00", "11:00", 60), (MONDAY, "11:00", "12:00", 60)]
    service = factory.create_service(rules=rules, duration_min=120)

    assert list_start_times(client, service, "01-11") == ["10:00"]


def test_overlapping_rules_list_each_start_once(client, factory):
    rules = [(MONDAY, "10:00", "12:00", 60), (MONDAY, "11:00", "13:00", 60)]

    starts = list_start_times(client, factory.create_service(rules=rules), "01-11")

    assert starts == ["10:00", "11:00", "12:00"]


def test_blackout_removes_sessions_that_run_into_it(client, factory):
    room = factory.create_room(rules=[(TUESDAY, "20:00", "02:00", 60)])
    factory.insert_row(Blackout(offering_id=room.id, date=date(2027, 1, 13)))

    assert list_start_times(client, room, "01-12", hours=3) == ["20:00", "21:00"]


def test_buffer_applies_on_both_sides_of_a_booking(client, factory):
    service = factory.create_service(rules=[(MONDAY, "14:00", "18:00", 30)], buffer_min=30)
    book_slot(client, service, "01-11 15:00")

    assert list_start_times(client, service, "01-11") == ["16:30", "17:00"]


def test_larger_buffer_applies_between_two_services(client, factory):
    rules = [(MONDAY, "14:00", "18:00", 30)]
    buffered_service = factory.create_service(rules=rules, buffer_min=60)
    service = factory.create_service(buffered_service.provider, rules=rules, buffer_min=15)
    book_slot(client, buffered_service, "01-11 15:00")

    assert list_start_times(client, service, "01-11") == ["17:00"]


def test_time_block_removes_its_slots_without_a_buffer(client, factory):
    room = factory.create_room(rules=[(MONDAY, "10:00", "13:00", 60)], buffer_min=30)
    factory.insert_row(
        Reservation(
            resource_id=room.id,
            kind=ReservationKind.TIME_BLOCK,
            starts_at=parse_time("01-11 11:00"),
            ends_at=parse_time("01-11 12:00"),
        )
    )

    assert list_start_times(client, room, "01-11") == ["10:00", "12:00"]


def test_days_without_slots_name_the_next_free_date(client, factory):
    service = factory.create_service(rules=[(MONDAY, "10:00", "12:00", 60)])

    assert get_slots(client, service, "01-12", days=3).json()["nextFreeDate"] == "2027-01-18"


def test_inactive_service_has_no_listing(client, factory):
    assert get_slots(client, factory.create_service(active=False), "01-11").status_code == 404
