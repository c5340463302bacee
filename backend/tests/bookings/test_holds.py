from dataclasses import replace

import pytest
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from harbour_jam.availability.models import Reservation, ReservationKind
from tests.support.checkout import book_slot, hold_slot, list_start_times, request_hold
from tests.support.factory import MONDAY
from tests.support.times import format_time, parse_time

HALF_HOURLY = [(MONDAY, "09:00", "18:00", 30)]


@pytest.fixture
def service(factory):
    return factory.create_service(rules=HALF_HOURLY)


def test_held_slot_is_hidden_from_other_users(client, create_client, service):
    hold_slot(client, service, "01-11 10:00")

    assert "10:00" not in list_start_times(create_client(), service, "01-11")


def test_holder_still_sees_the_held_slot(client, service):
    hold_slot(client, service, "01-11 10:00")

    assert "10:00" in list_start_times(client, service, "01-11")


def test_returning_to_a_hold_keeps_its_first_expiry(client, clock, service):
    first_hold = hold_slot(client, service, "01-11 10:00")
    clock.advance_time(minutes=4)

    second_hold = hold_slot(client, service, "01-11 10:00")

    assert (second_hold["id"], second_hold["expiresInSec"]) == (first_hold["id"], 360)


def test_holder_can_move_to_an_overlapping_slot(client, create_client, service):
    hold_slot(client, service, "01-11 10:00")

    hold_slot(client, service, "01-11 10:30")

    assert list_start_times(create_client(), service, "01-11")[:3] == ["09:00", "09:30", "11:30"]


@pytest.mark.parametrize(("age_sec", "expected_status"), [(599, 409), (600, 201)])
def test_hold_lasts_ten_minutes(client, create_client, clock, service, age_sec, expected_status):
    hold_slot(client, service, "01-11 10:00")
    clock.advance_time(seconds=age_sec)

    assert request_hold(create_client(), service, "01-11 10:00").status_code == expected_status


def test_leaving_checkout_releases_the_slot(client, create_client, service):
    hold = hold_slot(client, service, "01-11 10:00")

    client.delete(f"/bookings/{hold['id']}/hold")

    assert request_hold(create_client(), service, "01-11 10:00").status_code == 201


def test_another_user_cannot_release_a_hold(client, create_client, service):
    hold = hold_slot(client, service, "01-11 10:00")
    other_client = create_client()

    other_client.delete(f"/bookings/{hold['id']}/hold")

    assert request_hold(other_client, service, "01-11 10:00").status_code == 409


def test_releasing_after_confirmation_keeps_the_booking(client, service):
    booking = book_slot(client, service, "01-11 10:00")

    client.delete(f"/bookings/{booking['id']}/hold")

    assert "10:00" not in list_start_times(client, service, "01-11")


def test_fourth_hold_is_refused(client, service):
    for hour in (10, 11, 12):
        hold_slot(client, service, f"01-11 {hour}:00")

    assert request_hold(client, service, "01-11 13:00").json()["code"] == "too_many_holds"


@pytest.mark.parametrize(("start", "expected_status"), [("10:30", 409), ("11:00", 201)])
def test_request_occupies_the_musician_across_services(client, factory, start, expected_status):
    lesson = factory.create_service(rules=HALF_HOURLY, instant_booking=False)
    other_service = factory.create_service(lesson.provider, rules=HALF_HOURLY)
    book_slot(client, lesson, "01-11 10:00")

    assert request_hold(client, other_service, f"01-11 {start}").status_code == expected_status


def test_rooms_of_one_venue_are_booked_independently(client, factory):
    room = factory.create_room()
    other_room = factory.create_room(room.provider)
    book_slot(client, room, "01-11 10:00")

    assert request_hold(client, other_room, "01-11 10:00").status_code == 201


def test_start_inside_a_buffer_is_refused(client, factory):
    service = factory.create_service(rules=[(MONDAY, "14:00", "18:00", 30)], buffer_min=30)
    book_slot(client, service, "01-11 15:00")

    assert request_hold(client, service, "01-11 16:00").status_code == 409


@pytest.mark.parametrize("start", ["01-11 10:15", "01-11 17:30", "01-12 10:00", "01-04 10:00"])
def test_start_that_the_listing_omits_is_refused(client, service, start):
    assert request_hold(client, service, start).json()["code"] == "slot_not_offered"


def test_provider_cannot_book_their_own_service(create_client, factory, service):
    owner_client = create_client(factory.get_owner(service))

    assert request_hold(owner_client, service, "01-11 10:00").json()["code"] == "self_booking"


def test_no_slot_is_held_without_a_card_processor(api, client, gateways, service):
    api.state.gateways = replace(gateways, payments=None)

    assert request_hold(client, service, "01-11 10:00").json()["code"] == "payments_unavailable"


def test_quote_gives_each_refund_with_its_deadline(client, service):
    full_tier, half_tier, last_tier = hold_slot(client, service, "01-11 10:00")["refundTiers"]

    assert (full_tier["refundHKD"], format_time(full_tier["deadline"])) == (400, "01-09 10:00")
    assert (half_tier["refundHKD"], format_time(half_tier["deadline"])) == (200, "01-10 10:00")
    assert (last_tier["refundHKD"], last_tier["deadline"]) == (0, None)


def test_job_deletes_expired_holds(client, clock, run_jobs, service, session_factory):
    hold_slot(client, service, "01-11 10:00")
    clock.advance_time(minutes=10)

    run_jobs()

    with session_factory.begin() as session:
        assert session.scalars(select(Reservation)).all() == []


def test_database_rejects_overlapping_reservations(client, factory, service):
    book_slot(client, service, "01-11 10:00")
    overlap = Reservation(
        resource_id=service.provider_id,
        kind=ReservationKind.BOOKING,
        starts_at=parse_time("01-11 10:59"),
        ends_at=parse_time("01-11 12:00"),
    )

    with pytest.raises(IntegrityError, match="ex_reservations_overlap"):
        factory.insert_row(overlap)
