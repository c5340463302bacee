from datetime import timedelta
from uuid import UUID

import pytest

from harbour_jam.bookings.cancellation import cancel_by_admin
from tests.fakes.payment_gateway import Fault
from tests.support.bookings import cancel_booking, get_booking, list_notification_kinds, sum_ledger
from tests.support.checkout import book_slot, request_hold
from tests.support.times import format_time, parse_time


@pytest.mark.parametrize("lifetime_days", [7, 1], ids=["authorised", "captured"])
@pytest.mark.parametrize(
    ("now", "expected_ledger"),
    [
        ("01-10 12:00:00", (0, 0, 0)),
        ("01-10 12:00:01", (200, 20, 180)),
        ("01-11 12:00:00", (200, 20, 180)),
        ("01-11 12:00:01", (400, 40, 360)),
    ],
)
def test_client_cancellation_retains_the_amount_of_its_tier(
    client, clock, gateways, session_factory, service, lifetime_days, now, expected_ledger
):
    gateways.payments.authorization_lifetime = timedelta(days=lifetime_days)
    booking = book_slot(client, service, "01-12 12:00")
    clock.now = parse_time(now)

    assert cancel_booking(client, booking).json()["status"] == "cancelled"
    assert sum_ledger(session_factory) == expected_ledger
    assert gateways.payments.get_charged_hkd() == expected_ledger[0]
    assert gateways.payments.list_live_amounts_hkd() == []


def test_half_refund_of_an_odd_price_rounds_up(client, factory, session_factory):
    booking = book_slot(client, factory.create_service(price_hkd=335), "01-09 18:00")

    cancel_booking(client, booking, refund_hkd=168)

    assert sum_ledger(session_factory) == (167, 17, 150)


def test_cancelling_a_request_is_free_at_any_time(client, factory, gateways):
    booking = book_slot(client, factory.create_service(instant_booking=False), "01-08 18:00")

    assert cancel_booking(client, booking).json()["authState"] == "voided"
    assert gateways.payments.get_charged_hkd() == 0


def test_provider_cancellation_refunds_a_captured_booking_in_full(
    owner_client, gateways, booking, run_jobs_at
):
    run_jobs_at("01-12 11:00")

    assert cancel_booking(owner_client, booking).json()["authState"] == "refunded"
    assert gateways.payments.get_charged_hkd() == 0


def test_admin_cancellation_refunds_a_captured_booking_in_full(
    client, clock, gateways, session_factory, booking, run_jobs_at
):
    run_jobs_at("01-12 11:00")

    with session_factory.begin() as session:
        cancel_by_admin(session, booking_id=UUID(booking["id"]), now=clock.now)
    run_jobs_at("01-12 11:01")

    assert get_booking(client, booking)["lastEvent"] == "cancelled_by_admin"
    assert gateways.payments.get_charged_hkd() == 0


def test_changed_refund_is_refused_with_the_new_amount(client, clock, booking):
    clock.now = parse_time("01-10 12:01")

    response = cancel_booking(client, booking, refund_hkd=400)

    assert (response.status_code, response.json()["context"]) == (409, {"refundHKD": 200})
    assert get_booking(client, booking)["status"] == "confirmed"


def test_retry_in_a_later_tier_charges_nothing_more(client, clock, gateways, booking):
    cancel_booking(client, booking, refund_hkd=400)
    clock.now = parse_time("01-11 18:00")

    assert cancel_booking(client, booking, refund_hkd=400).status_code == 200
    assert gateways.payments.get_charged_hkd() == 0


@pytest.mark.parametrize("fault", Fault)
def test_refund_survives_a_gateway_fault(owner_client, gateways, booking, run_jobs_at, fault):
    run_jobs_at("01-12 10:00")
    gateways.payments.faults.append(fault)

    cancel_booking(owner_client, booking).raise_for_status()
    run_jobs_at("01-12 10:01")

    assert gateways.payments.get_charged_hkd() == 0


@pytest.mark.parametrize(("now", "expected_status"), [("01-12 11:59", 200), ("01-12 12:00", 409)])
def test_client_can_cancel_until_the_start(client, clock, booking, now, expected_status):
    clock.now = parse_time(now)

    assert cancel_booking(client, booking, refund_hkd=0).status_code == expected_status


def test_cancellation_frees_the_slot(client, create_client, service, booking):
    cancel_booking(client, booking)

    assert request_hold(create_client(), service, "01-12 12:00").status_code == 201


def test_another_user_cannot_cancel(create_client, booking):
    assert cancel_booking(create_client(), booking, refund_hkd=400).status_code == 404


def test_retained_amount_becomes_payable(client, owner_client, clock, booking):
    clock.now = parse_time("01-11 06:00")
    cancel_booking(client, booking)

    earning = get_booking(owner_client, booking)["earning"]

    assert (earning["netHKD"], format_time(earning["payableAt"])) == (180, "01-14 13:00")


def test_cancelled_booking_is_never_reminded(client, gateways, user, owner, booking, run_jobs_at):
    cancel_booking(client, booking)

    run_jobs_at("01-11 12:00")

    expected_kinds = ["booking_confirmed", "booking_cancelled"]
    assert list_notification_kinds(gateways, user) == expected_kinds
    assert list_notification_kinds(gateways, owner) == expected_kinds
