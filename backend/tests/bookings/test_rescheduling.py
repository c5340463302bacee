from datetime import timedelta

import pytest

from tests.fakes.payment_gateway import Fault
from tests.support.bookings import (
    get_booking,
    get_reschedule_quote,
    list_notification_kinds,
    reschedule_booking,
    sum_ledger,
)
from tests.support.checkout import book_slot, create_wallet_method, list_start_times
from tests.support.times import format_time, parse_time

NEW_START = "01-13 15:00"


def test_reschedule_swaps_the_reserved_slot(client, service, booking):
    moved = reschedule_booking(client, booking, "01-12 15:00").json()

    free_times = list_start_times(client, service, "01-12")
    assert format_time(moved["start"]) == "01-12 15:00"
    assert "12:00" in free_times
    assert "15:00" not in free_times


def test_new_time_keeps_the_length_and_may_overlap_the_old(client, factory):
    booking = book_slot(client, factory.create_room(), "01-12 12:00", hours=3)

    moved = reschedule_booking(client, booking, "01-12 13:00", price_hkd=600).json()

    assert format_time(moved["end"]) == "01-12 16:00"


def test_slot_listing_offers_overlapping_times_but_not_the_current_one(client, factory):
    booking = book_slot(client, factory.create_room(), "01-12 12:00", hours=3)

    response = client.get(f"/bookings/{booking['id']}/slots", params={"date": "2027-01-12"})

    starts = [format_time(slot["start"]) for slot in response.json()["days"][0]["slots"]]
    assert starts[11:13] == ["01-12 11:00", "01-12 13:00"]


def test_taken_slot_is_refused(client, create_client, service, booking):
    book_slot(create_client(), service, NEW_START)

    assert reschedule_booking(client, booking, NEW_START).json()["code"] == "slot_taken"


@pytest.mark.parametrize(("now", "expected_status"), [("01-11 12:00", 200), ("01-11 12:01", 409)])
def test_rescheduling_closes_24_hours_before(client, clock, booking, now, expected_status):
    clock.now = parse_time(now)

    assert reschedule_booking(client, booking, NEW_START).status_code == expected_status


def test_third_reschedule_is_refused(client, booking):
    starts = ["01-13 10:00", "01-13 11:00", "01-13 12:00"]

    statuses = [reschedule_booking(client, booking, start).status_code for start in starts]

    assert statuses == [200, 200, 409]


def test_retry_uses_one_reschedule(client, booking):
    reschedule_booking(client, booking, NEW_START)

    assert reschedule_booking(client, booking, NEW_START).json()["rescheduleCount"] == 1


def test_provider_cannot_reschedule(owner_client, booking):
    assert reschedule_booking(owner_client, booking, NEW_START).status_code == 409


def test_quote_shows_the_price_difference(client, factory, service, booking):
    factory.update_row(service, price_hkd=460)

    assert get_reschedule_quote(client, booking, NEW_START).json()["differenceHKD"] == 60


def test_price_that_the_client_did_not_see_is_refused(client, factory, service, booking):
    factory.update_row(service, price_hkd=460)

    response = reschedule_booking(client, booking, NEW_START, price_hkd=400)

    assert (response.status_code, response.json()["context"]) == (409, {"priceHKD": 460})


def test_higher_price_replaces_the_authorisation(client, factory, gateways, service, booking):
    factory.update_row(service, price_hkd=460)

    reschedule_booking(client, booking, NEW_START, price_hkd=460)

    assert gateways.payments.list_live_amounts_hkd() == [460]


def test_lower_price_captures_less(client, factory, gateways, service, booking, run_jobs_at):
    factory.update_row(service, price_hkd=300)
    reschedule_booking(client, booking, NEW_START, price_hkd=300)

    run_jobs_at("01-12 15:00")

    assert gateways.payments.get_charged_hkd() == 300


@pytest.mark.parametrize("expected_ledger", [(460, 46, 414), (300, 30, 270)])
def test_difference_is_settled_at_once_after_capture(
    client, factory, gateways, session_factory, service, expected_ledger
):
    gateways.payments.authorization_lifetime = timedelta(days=1)
    booking = book_slot(client, service, "01-12 12:00")
    price_hkd = expected_ledger[0]
    factory.update_row(service, price_hkd=price_hkd)

    reschedule_booking(client, booking, NEW_START, price_hkd=price_hkd)

    assert gateways.payments.get_charged_hkd() == price_hkd
    assert sum_ledger(session_factory) == expected_ledger


def test_declined_card_changes_nothing(client, factory, gateways, service, booking):
    factory.update_row(service, price_hkd=460)
    gateways.payments.faults.append(Fault.DECLINE)

    response = reschedule_booking(client, booking, NEW_START, price_hkd=460)

    assert response.json()["code"] == "payment_declined"
    assert get_booking(client, booking) == booking
    assert gateways.payments.list_live_amounts_hkd() == [400]
    assert "15:00" in list_start_times(client, service, "01-13")


@pytest.mark.parametrize("fault", [Fault.TIMEOUT_BEFORE_ACTING, Fault.TIMEOUT_AFTER_ACTING])
def test_retry_after_a_timeout_authorises_once(client, factory, gateways, service, booking, fault):
    factory.update_row(service, price_hkd=460)
    gateways.payments.faults.append(fault)
    assert reschedule_booking(client, booking, NEW_START, price_hkd=460).status_code == 504

    assert reschedule_booking(client, booking, NEW_START, price_hkd=460).status_code == 200
    assert gateways.payments.list_live_amounts_hkd() == [460]


def test_abandoned_attempt_is_voided(client, factory, gateways, service, booking, run_jobs_at):
    factory.update_row(service, price_hkd=460)
    gateways.payments.faults.append(Fault.TIMEOUT_AFTER_ACTING)
    reschedule_booking(client, booking, NEW_START, price_hkd=460)

    run_jobs_at("01-08 12:10")

    assert gateways.payments.list_live_amounts_hkd() == [400]


def test_lapsed_authorisation_is_renewed_before_moving_nearer(client, clock, gateways, service):
    booking = book_slot(client, service, "03-01 12:00")
    clock.now = parse_time("01-20 12:00")

    reschedule_booking(client, booking, "01-22 12:00")

    assert gateways.payments.list_live_amounts_hkd() == [400]


def test_single_use_wallet_cannot_cover_a_distant_date(client, service):
    booking = book_slot(client, service, "01-12 12:00", payment_method=create_wallet_method())

    response = reschedule_booking(client, booking, "02-12 12:00")

    assert response.json()["code"] == "booking_payment_method_required"


def test_new_wallet_token_pays_for_a_distant_date(client, gateways, service, run_jobs_at):
    booking = book_slot(client, service, "01-12 12:00", payment_method=create_wallet_method())
    reschedule_booking(client, booking, "02-12 12:00", payment_method=create_wallet_method())

    run_jobs_at("02-11 12:00")

    assert gateways.payments.get_charged_hkd() == 400


def test_moved_booking_is_reminded_once_at_its_new_time(
    client, gateways, user, booking, run_jobs_at
):
    reschedule_booking(client, booking, NEW_START)
    reminder_counts = []

    for now in ("01-12 14:59", "01-12 15:00", "01-12 16:00"):
        run_jobs_at(now)
        reminder_counts.append(list_notification_kinds(gateways, user).count("booking_reminder"))

    assert reminder_counts == [0, 1, 1]
