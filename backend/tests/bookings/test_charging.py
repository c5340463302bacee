import pytest
from sqlalchemy import select

from harbour_jam.bookings.queries import list_bookings_needing_card
from harbour_jam.moderation.models import Flag
from harbour_jam.payments.models import SavedCard
from harbour_jam.payments.service import forget_source
from tests.fakes.payment_gateway import Fault
from tests.support.bookings import (
    get_booking,
    list_notification_kinds,
    replace_payment_method,
    sum_ledger,
)
from tests.support.checkout import book_slot, create_card_method, create_wallet_method, request_hold
from tests.support.times import format_time, parse_time

DISTANT_START = "01-30 12:00"


@pytest.fixture
def unpaid_booking(client, gateways, service, run_jobs_at):
    """A booking whose renewal was declined 96 hours before its start."""
    booking = book_slot(client, service, DISTANT_START)
    gateways.payments.declined_last4s.add("4242")
    run_jobs_at("01-26 12:00")
    return get_booking(client, booking)


@pytest.mark.parametrize(("now", "expected_hkd"), [("01-11 11:59", 0), ("01-11 12:00", 400)])
def test_booking_is_captured_24_hours_before(gateways, booking, run_jobs_at, now, expected_hkd):
    run_jobs_at(now)

    assert gateways.payments.get_charged_hkd() == expected_hkd


@pytest.mark.parametrize("uses_wallet", [False, True])
def test_wedding_booked_eight_months_ahead_is_paid(
    client, factory, session_factory, run_jobs_at, uses_wallet
):
    payment_method = create_wallet_method() if uses_wallet else create_card_method(client)
    wedding = factory.create_service(price_hkd=12_000)
    book_slot(client, wedding, "09-08 18:00", payment_method=payment_method)

    run_jobs_at("09-04 18:00")
    run_jobs_at("09-07 18:00")

    assert sum_ledger(session_factory) == (12_000, 1_200, 10_800)


@pytest.mark.parametrize(("now", "expected_amounts"), [("01-26 11:59", []), ("01-26 12:00", [400])])
def test_authorisation_is_renewed_96_hours_before(
    client, gateways, service, run_jobs_at, now, expected_amounts
):
    book_slot(client, service, DISTANT_START)

    run_jobs_at(now)

    assert gateways.payments.list_live_amounts_hkd() == expected_amounts


def test_renewal_voids_an_authorisation_that_is_still_live(client, gateways, service, run_jobs_at):
    book_slot(client, service, "01-17 12:00")

    run_jobs_at("01-13 12:00")

    authorizations = gateways.payments.state.authorizations.values()
    assert [authorization.is_voided for authorization in authorizations] == [True, False]


def test_authorisation_found_expired_at_capture_is_renewed_first(gateways, booking, run_jobs_at):
    run_jobs_at("01-16 12:00")

    assert gateways.payments.get_charged_hkd() == 400


def test_declined_renewal_asks_for_another_card(gateways, user, unpaid_booking):
    assert "replace_payment_method" in unpaid_booking["allowedActions"]
    assert format_time(unpaid_booking["paymentDueAt"]) == "01-28 12:00"
    assert list_notification_kinds(gateways, user)[-1] == "payment_renewal_declined"


@pytest.mark.parametrize(
    ("now", "expected_status"), [("01-28 11:59", "confirmed"), ("01-28 12:00", "cancelled")]
)
def test_unpaid_booking_is_cancelled_48_hours_before(
    client, clock, unpaid_booking, now, expected_status
):
    clock.now = parse_time(now)

    assert get_booking(client, unpaid_booking)["status"] == expected_status


def test_unpaid_cancellation_frees_the_slot(create_client, service, unpaid_booking, run_jobs_at):
    run_jobs_at("01-28 12:00")

    assert request_hold(create_client(), service, DISTANT_START).status_code == 201


def test_replacement_card_pays_for_the_booking(client, gateways, unpaid_booking, run_jobs_at):
    response = replace_payment_method(client, unpaid_booking, create_card_method(client, "4444"))
    run_jobs_at("01-29 12:00")

    assert response.json()["cardLast4"] == "4444"
    assert gateways.payments.get_charged_hkd() == 400


def test_declined_replacement_keeps_the_deadline(client, unpaid_booking):
    response = replace_payment_method(client, unpaid_booking, create_card_method(client, "0002"))

    assert response.json()["code"] == "payment_declined"
    assert get_booking(client, unpaid_booking) == unpaid_booking


def test_retried_replacement_authorises_once(client, gateways, unpaid_booking):
    payment_method = create_card_method(client, "4444")
    gateways.payments.faults.append(Fault.TIMEOUT_AFTER_ACTING)

    responses = [replace_payment_method(client, unpaid_booking, payment_method) for _ in range(3)]

    assert [response.status_code for response in responses] == [504, 200, 200]
    assert gateways.payments.list_live_amounts_hkd() == [400]


def test_failing_capture_is_reported_once(
    gateways, session_factory, user, owner, booking, run_jobs_at
):
    gateways.payments.faults.extend([Fault.DECLINE, Fault.DECLINE])

    run_jobs_at("01-11 12:00")
    run_jobs_at("01-11 12:05")

    with session_factory.begin() as session:
        assert session.scalars(select(Flag.reason)).all() == ["capture_failed"]
    assert list_notification_kinds(gateways, user).count("payment_capture_failed") == 1
    assert list_notification_kinds(gateways, owner).count("payment_capture_failed") == 1


def test_booking_list_marks_a_failed_capture(client, gateways, booking, run_jobs_at):
    gateways.payments.faults.append(Fault.DECLINE)

    run_jobs_at("01-11 12:00")

    [summary] = client.get("/bookings").json()["items"]
    assert summary["hasPaymentFailed"]


def test_failed_capture_is_retried(client, gateways, booking, run_jobs_at):
    gateways.payments.faults.append(Fault.DECLINE)

    run_jobs_at("01-11 12:00")
    run_jobs_at("01-11 12:01")

    assert gateways.payments.get_charged_hkd() == 400
    assert not get_booking(client, booking)["hasPaymentFailed"]


def test_replacement_card_is_charged_at_once_after_a_failed_capture(
    client, gateways, booking, run_jobs_at
):
    gateways.payments.faults.append(Fault.DECLINE)
    run_jobs_at("01-11 12:00")

    replace_payment_method(client, booking, create_wallet_method())

    assert gateways.payments.get_charged_hkd() == 400
    assert gateways.payments.list_live_amounts_hkd() == []


@pytest.mark.parametrize(("now", "expected_count"), [("01-11 11:59", 1), ("01-11 12:00", 0)])
def test_booking_needs_its_card_until_it_is_charged(
    session_factory, booking, run_jobs_at, now, expected_count
):
    run_jobs_at(now)

    with session_factory.begin() as session:
        card = session.scalars(select(SavedCard)).one()
        assert len(list_bookings_needing_card(session, card=card)) == expected_count


def test_removed_card_is_not_authorised_again(
    client, gateways, session_factory, user, service, run_jobs_at
):
    book_slot(client, service, DISTANT_START)
    with session_factory.begin() as session:
        reference = session.scalars(select(SavedCard.processor_card_id)).one()
        forget_source(session, payer_id=user.id, source_reference=reference)

    run_jobs_at("01-26 12:00")

    assert gateways.payments.list_live_amounts_hkd() == []
    assert list_notification_kinds(gateways, user)[-1] == "payment_renewal_declined"
