from uuid import UUID

import pytest

from harbour_jam.payouts.service import record_payout_failed
from tests.support.bookings import cancel_booking, report_problem, reschedule_booking, sum_ledger
from tests.support.checkout import book_slot
from tests.support.sales import BANK_ACCOUNT, SalesRecorder
from tests.support.times import parse_time

AMOUNT_FIELDS = ("grossHKD", "feeHKD", "netHKD")


@pytest.fixture(autouse=True)
def enable_payouts(factory, service, musician_client):
    factory.update_row(service.provider, verified=True)
    musician_client.put("/business/payout-account", json=BANK_ACCOUNT).raise_for_status()


@pytest.fixture
def run_jobs_at(clock, run_jobs):
    def run_jobs_at_each_time(*month_day_times):
        for month_day_time in month_day_times:
            clock.now = parse_time(month_day_time)
            run_jobs()

    return run_jobs_at_each_time


@pytest.fixture
def sales(session_factory, gateways, user, service):
    return SalesRecorder(session_factory, gateways, payer=user, provider=service.provider)


def get_earnings(client, interval="week"):
    return client.get("/business/earnings", params={"interval": interval}).json()


def sum_amounts(rows):
    return tuple(sum(row[field] for row in rows) for field in AMOUNT_FIELDS)


def test_earnings_equal_the_ledger_after_cancellations_reschedules_and_a_failed_payout(
    client, musician_client, service, factory, session_factory, clock, run_jobs_at
):
    refunded, half_refunded, moved, cancelled_by_provider, _ = (
        book_slot(client, service, f"01-11 {hour}:00") for hour in range(10, 15)
    )
    cancel_booking(client, refunded, refund_hkd=400).raise_for_status()
    factory.update_row(service, price_hkd=335)
    reschedule_booking(client, moved, "01-11 16:00", price_hkd=335).raise_for_status()
    run_jobs_at("01-10 05:00")
    cancel_booking(client, half_refunded, refund_hkd=200).raise_for_status()
    run_jobs_at("01-10 20:00")
    cancel_booking(musician_client, cancelled_by_provider, refund_hkd=400).raise_for_status()
    run_jobs_at("01-11 20:00", "01-18 01:00")
    [payout] = musician_client.get("/business/payouts").json()["items"]
    with session_factory.begin() as session:
        record_payout_failed(session, payout_id=UUID(payout["id"]), reason="", now=clock.now)

    expected_amounts = (200 + 335 + 400, 20 + 34 + 40, 841)
    assert sum_ledger(session_factory) == expected_amounts
    assert sum_amounts([get_earnings(musician_client)]) == expected_amounts
    assert sum_amounts(musician_client.get("/business/sales").json()["items"]) == expected_amounts
    assert musician_client.get("/business/balance").json()["balanceHKD"] == 841
    assert payout["amountHKD"] == 841


def test_authorised_money_is_not_an_earning(client, musician_client, service):
    book_slot(client, service, "01-11 10:00")

    assert get_earnings(musician_client)["grossHKD"] == 0


def test_reported_problem_keeps_an_earning_out_of_the_payout(
    client, musician_client, service, run_jobs_at
):
    booking = book_slot(client, service, "01-11 10:00")
    run_jobs_at("01-10 12:00", "01-11 13:00")
    report_problem(client, booking).raise_for_status()

    run_jobs_at("01-18 01:00")

    assert musician_client.get("/business/payouts").json()["items"] == []


@pytest.mark.parametrize("interval", ["day", "week", "month"])
def test_periods_change_at_midnight_in_hong_kong(musician_client, sales, clock, interval):
    for month_day_time, amount_hkd in (("01-31 23:59", 100), ("02-01 00:00", 200)):
        clock.now = parse_time(month_day_time)
        sales.capture_sale(amount_hkd, payable_at=None)

    periods = get_earnings(musician_client, interval)["periods"]

    assert [period["grossHKD"] for period in periods[-3:]] == [0, 100, 200]


def test_twelve_months_reach_into_the_previous_year(musician_client):
    assert get_earnings(musician_client, "month")["periods"][0]["firstDate"] == "2026-02-01"


def test_sale_without_a_booking_is_listed(musician_client, sales):
    sales.capture_sale(300, payable_at=None)

    [sale] = musician_client.get("/business/sales").json()["items"]

    assert (sale["bookingId"], sale["netHKD"]) == (None, 270)


def test_sales_are_paged_by_the_time_at_which_their_money_last_moved(musician_client, sales, clock):
    payments = []
    for amount_hkd in (100, 200, 300):
        payments.append(sales.capture_sale(amount_hkd, payable_at=None))
        clock.advance_time(minutes=1)
    sales.settle_to_target(payments[0], target_hkd=40)

    pages = [
        musician_client.get("/business/sales", params={"offset": offset, "limit": 2}).json()
        for offset in (0, 2)
    ]

    assert [[sale["grossHKD"] for sale in page["items"]] for page in pages] == [[40, 300], [200]]


def test_sale_captured_and_refunded_at_the_same_instant_is_listed_once(musician_client, sales):
    sales.settle_to_target(sales.capture_sale(300, payable_at=None), target_hkd=0)

    [sale] = musician_client.get("/business/sales").json()["items"]

    assert sale["grossHKD"] == 0
