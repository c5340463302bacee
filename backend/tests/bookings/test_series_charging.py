import pytest

from tests.fakes.payment_gateway import Fault
from tests.support.bookings import (
    get_booking,
    replace_payment_method,
    reschedule_booking,
    sum_ledger,
)
from tests.support.checkout import create_card_method, create_wallet_method
from tests.support.series import book_series, list_statuses
from tests.support.times import format_time

CHARGE_TIMES = ("01-11 12:00", "01-15 12:00", "01-18 12:00", "01-22 12:00", "01-25 12:00")


@pytest.fixture
def series(client, service):
    """HK$400 at 12:00 on 12, 19 and 26 January."""
    return book_series(client, service, "01-12 12:00", 3)


@pytest.fixture
def declined_occurrence(client, gateways, series, run_jobs_at):
    run_jobs_at("01-11 12:00")
    gateways.payments.declined_last4s.add("4242")
    run_jobs_at("01-15 12:00")
    return get_booking(client, series[1])


@pytest.mark.parametrize(("now", "expected_amounts"), [("01-15 11:59", []), ("01-15 12:00", [400])])
def test_later_occurrence_is_authorised_96_hours_before(
    gateways, series, run_jobs_at, now, expected_amounts
):
    run_jobs_at("01-11 12:00")

    run_jobs_at(now)

    assert gateways.payments.list_live_amounts_hkd() == expected_amounts


def test_later_occurrence_shows_its_payment_as_scheduled(series):
    steps = [(step["kind"], format_time(step["at"])) for step in series[1]["paymentSteps"]]

    assert series[1]["authState"] == "scheduled"
    assert steps == [("authorize", "01-15 12:00"), ("capture", "01-18 12:00")]


@pytest.mark.parametrize("uses_wallet", [False, True])
def test_every_occurrence_is_charged(client, service, session_factory, run_jobs_at, uses_wallet):
    payment_method = create_wallet_method() if uses_wallet else create_card_method(client)
    book_series(client, service, "01-12 12:00", 3, payment_method=payment_method)

    for now in CHARGE_TIMES:
        run_jobs_at(now)

    assert sum_ledger(session_factory) == (1_200, 120, 1_080)


def test_later_authorisation_is_made_once_after_a_timeout(gateways, series, run_jobs_at):
    run_jobs_at("01-11 12:00")
    gateways.payments.faults.append(Fault.TIMEOUT_AFTER_ACTING)

    run_jobs_at("01-15 12:00")
    run_jobs_at("01-15 12:05")

    assert gateways.payments.list_live_amounts_hkd() == [400]


def test_declined_later_authorisation_asks_for_another_card(declined_occurrence):
    assert "replace_payment_method" in declined_occurrence["allowedActions"]
    assert format_time(declined_occurrence["paymentDueAt"]) == "01-17 12:00"


def test_only_the_unpaid_occurrence_is_cancelled(client, declined_occurrence, run_jobs_at):
    run_jobs_at("01-17 12:00")

    assert list_statuses(client, declined_occurrence) == ["completed", "cancelled", "confirmed"]


@pytest.mark.parametrize("uses_wallet", [False, True])
def test_replacement_method_pays_for_the_rest_of_the_series(
    client, gateways, declined_occurrence, run_jobs_at, uses_wallet
):
    payment_method = create_wallet_method() if uses_wallet else create_card_method(client, "4444")
    if uses_wallet:
        payment_method["token"] = payment_method["token"].replace("4242", "4444", 1)

    replace_payment_method(client, declined_occurrence, payment_method).raise_for_status()
    for now in CHARGE_TIMES[2:]:
        run_jobs_at(now)

    assert gateways.payments.get_charged_hkd() == 1_200


def test_removed_card_is_not_authorised_for_a_later_occurrence(
    client, gateways, series, run_jobs_at
):
    [card] = client.get("/cards").json()["items"]
    client.delete(f"/cards/{card['id']}").raise_for_status()

    run_jobs_at("01-11 12:00")
    run_jobs_at("01-15 12:00")

    assert gateways.payments.list_live_amounts_hkd() == []
    assert "replace_payment_method" in get_booking(client, series[1])["allowedActions"]


@pytest.mark.parametrize(
    ("start", "expected_amounts"), [("01-11 12:00", [400, 400]), ("01-27 12:00", [400])]
)
def test_moved_occurrence_is_authorised_at_once_only_within_96_hours(
    client, gateways, series, start, expected_amounts
):
    reschedule_booking(client, series[2], start).raise_for_status()

    assert gateways.payments.list_live_amounts_hkd() == expected_amounts
