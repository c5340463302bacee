from uuid import uuid4

import pytest

from tests.support.bookings import cancel_booking
from tests.support.business import (
    get_schedule,
    list_conflict_ids,
    save_calendar,
    save_service,
    save_time_block,
)
from tests.support.chat import ChatUser
from tests.support.checkout import book_slot, confirm_hold, hold_slot, list_start_times
from tests.support.factory import ALWAYS_OPEN, MONDAY, TUESDAY
from tests.support.offers import book_offer, hold_offer, send_offer
from tests.support.times import format_time

MONDAY_MORNING = [(MONDAY, "10:00", "13:00", 60)]
TUESDAY_NIGHT = [(TUESDAY, "22:00", "02:00", 60)]


@pytest.fixture
def student(client, gateways, session_factory, user):
    return ChatUser(user, client, session_factory, gateways)


@pytest.fixture
def offer(factory, gateways, musician_client, service, session_factory, student):
    teacher = ChatUser(factory.get_owner(service), musician_client, session_factory, gateways)
    return send_offer(teacher, student, service, start="01-12 19:00")


def list_blocked_dates(client, offering_id):
    return client.get(f"/business/offerings/{offering_id}/calendar").json()["blockedDates"]


def test_several_ranges_in_a_day_give_their_slots(client, musician_client, service):
    rules = [(MONDAY, "10:00", "12:00", 60), (MONDAY, "18:30", "20:00", 30)]

    save_calendar(musician_client, service.id, rules)

    assert list_start_times(client, service, "01-11") == ["10:00", "11:00", "18:30", "19:00"]


def test_overnight_hours_continue_on_the_next_day(client, venue_client, room):
    save_calendar(venue_client, room.id, TUESDAY_NIGHT)

    assert list_start_times(client, room, "01-13") == ["00:00", "01:00"]


def test_saved_calendar_is_read_back_with_its_booked_dates(client, musician_client, service):
    save_calendar(musician_client, service.id, MONDAY_MORNING, blocked_dates=["02-08"])
    book_slot(client, service, "01-11 10:00")

    assert musician_client.get(f"/business/offerings/{service.id}/calendar").json() == {
        "rules": [{"weekday": 1, "startTime": "10:00", "endTime": "13:00", "slotMin": 60}],
        "blockedDates": ["2027-02-08"],
        "bookedDates": ["2027-01-11"],
    }


def test_unblocking_a_date_restores_its_slots(client, musician_client, service):
    save_calendar(musician_client, service.id, MONDAY_MORNING, blocked_dates=["01-11", "01-18"])

    save_calendar(musician_client, service.id, MONDAY_MORNING, blocked_dates=["01-18"])

    assert [len(list_start_times(client, service, day)) for day in ("01-11", "01-18")] == [3, 0]


@pytest.mark.parametrize(("blocks_all", "slot_count"), [(True, 0), (False, 24)])
def test_date_is_blocked_for_other_rooms_on_request(
    client, venue_client, factory, room, blocks_all, slot_count
):
    other_room = factory.create_room(room.provider)

    save_calendar(venue_client, room.id, [], blocked_dates=["01-11"], blocksAllOfferings=blocks_all)

    assert len(list_start_times(client, other_room, "01-11")) == slot_count


def test_new_service_inherits_the_dates_blocked_on_all_others(musician_client, factory, service):
    other_service = factory.create_service(service.provider)
    save_calendar(musician_client, service.id, [], blocked_dates=["01-11", "01-12"])
    save_calendar(musician_client, other_service.id, [], blocked_dates=["01-11"])
    new_service_id = uuid4()

    save_service(musician_client, new_service_id).raise_for_status()

    assert list_blocked_dates(musician_client, new_service_id) == ["2027-01-11"]


def test_edited_service_inherits_no_blocked_date(musician_client, factory, service):
    other_service = factory.create_service(service.provider)
    save_calendar(musician_client, other_service.id, [], blocked_dates=["01-11"])

    save_service(musician_client, service.id).raise_for_status()

    assert list_blocked_dates(musician_client, service.id) == []


def test_shorter_hours_list_only_the_bookings_outside_them(client, musician_client, service):
    book_slot(client, service, "01-11 12:00")
    outside_booking = book_slot(client, service, "01-11 13:00")

    response = save_calendar(musician_client, service.id, MONDAY_MORNING)

    assert list_conflict_ids(response) == [outside_booking["id"]]


def test_blocked_date_lists_a_booking_that_runs_into_it(client, venue_client, room):
    booking = book_slot(client, room, "01-12 23:00", hours=2)

    response = save_calendar(venue_client, room.id, ALWAYS_OPEN, blocked_dates=["01-13"])

    assert list_conflict_ids(response) == [booking["id"]]


def test_conflicting_booking_is_not_cancelled(client, musician_client, service):
    booking = book_slot(client, service, "01-11 10:00")

    save_calendar(musician_client, service.id, [], blocked_dates=["01-11"]).raise_for_status()
    save_time_block(musician_client, service, "01-11 09:00", "01-11 12:00").raise_for_status()

    assert client.get(f"/bookings/{booking['id']}").json()["status"] == "confirmed"


def test_blocking_a_date_ends_a_checkout_on_it(client, musician_client, service):
    hold = hold_slot(client, service, "01-11 10:00")

    save_calendar(musician_client, service.id, ALWAYS_OPEN, blocked_dates=["01-11"])

    assert confirm_hold(client, hold).json()["code"] == "slot_not_offered"


def test_checkout_of_an_offer_outside_the_hours_survives_a_save(
    client, musician_client, service, student, offer
):
    hold = hold_offer(student, offer)

    save_calendar(musician_client, service.id, MONDAY_MORNING).raise_for_status()

    assert confirm_hold(client, hold).json()["status"] == "confirmed"


@pytest.mark.parametrize(("blocked_date", "conflict_count"), [("01-12", 1), ("01-13", 0)])
def test_booked_offer_conflicts_only_with_a_blocked_date(
    musician_client, service, student, offer, blocked_date, conflict_count
):
    book_offer(student, offer)

    response = save_calendar(
        musician_client, service.id, MONDAY_MORNING, blocked_dates=[blocked_date]
    )

    assert len(list_conflict_ids(response)) == conflict_count


def test_time_block_covers_every_service_of_a_musician(client, musician_client, factory, service):
    other_service = factory.create_service(service.provider, rules=MONDAY_MORNING)

    save_time_block(musician_client, service, "01-11 11:00", "01-11 11:30")

    assert list_start_times(client, other_service, "01-11") == ["10:00", "12:00"]


def test_time_block_lists_the_bookings_that_it_overlaps(client, venue_client, room):
    overlapped_booking = book_slot(client, room, "01-11 10:00")
    book_slot(client, room, "01-11 12:00")

    response = save_time_block(venue_client, room, "01-11 10:30", "01-11 12:00")

    assert list_conflict_ids(response) == [overlapped_booking["id"]]


def test_time_block_outlasts_the_booking_that_it_covers(client, venue_client, room):
    booking = book_slot(client, room, "01-11 10:00")
    save_time_block(venue_client, room, "01-11 09:00", "01-11 12:00")

    cancel_booking(venue_client, booking).raise_for_status()

    assert "10:00" not in list_start_times(client, room, "01-11")


def test_walk_in_takes_the_slot_from_an_open_checkout(client, venue_client, room):
    hold = hold_slot(client, room, "01-11 10:00")

    save_time_block(venue_client, room, "01-11 10:00", "01-11 11:00")

    assert confirm_hold(client, hold).json()["code"] == "slot_taken"


@pytest.mark.parametrize(("start", "status_code"), [("01-11 10:59", 409), ("01-11 11:00", 200)])
def test_time_blocks_may_touch_but_not_overlap(venue_client, room, start, status_code):
    save_time_block(venue_client, room, "01-11 10:00", "01-11 11:00")

    assert save_time_block(venue_client, room, start, "01-11 12:00").status_code == status_code


def test_saving_a_time_block_again_replaces_it(venue_client, room):
    block_id = uuid4()
    for end in ("01-11 11:00", "01-11 12:00"):
        save_time_block(venue_client, room, "01-11 10:00", end, block_id=block_id)

    [block] = get_schedule(venue_client, "01-11")["blocks"]

    assert format_time(block["end"]) == "01-11 12:00"


def test_deleting_a_time_block_frees_its_slots(client, venue_client, room):
    block_id = uuid4()
    save_time_block(venue_client, room, "01-11 10:00", "01-11 11:00", block_id=block_id)

    venue_client.delete(f"/business/time-blocks/{block_id}")

    assert "10:00" in list_start_times(client, room, "01-11")


def test_venue_schedule_has_one_resource_for_each_room(venue_client, factory, room):
    factory.create_room(room.provider, name="Room B")

    resources = get_schedule(venue_client, "01-11")["resources"]

    assert [resource["name"] for resource in resources] == ["Room A", "Room B"]


def test_schedule_runs_until_the_overnight_hours_end(client, venue_client, room):
    night_booking = book_slot(client, room, "01-13 01:00")
    book_slot(client, room, "01-13 02:00")
    save_calendar(venue_client, room.id, TUESDAY_NIGHT)

    bookings = get_schedule(venue_client, "01-12")["bookings"]

    assert [booking["id"] for booking in bookings] == [night_booking["id"]]
