import pytest

from tests.support.sales import BANK_ACCOUNT
from tests.support.ticketing import build_event_times, buy_tickets
from tests.support.times import format_time, parse_time

MONDAY_AFTER_THE_EVENT = "01-25 12:00"


@pytest.fixture(autouse=True)
def enable_payouts(factory, venue):
    factory.update_row(venue.provider, verified=True)
    venue.client.put("/business/payout-account", json=BANK_ACCOUNT).raise_for_status()


@pytest.fixture
def paid_out_event(clock, event, run_jobs, ticket):
    clock.now = parse_time(MONDAY_AFTER_THE_EVENT)
    run_jobs()
    return event


@pytest.mark.parametrize(
    ("now", "payouts_hkd"), [("01-18 12:00", []), (MONDAY_AFTER_THE_EVENT, [180])]
)
def test_ticket_income_is_paid_out_after_the_event(
    clock, run_jobs, ticket, venue, now, payouts_hkd
):
    clock.now = parse_time(now)

    run_jobs()

    payouts = venue.client.get("/business/payouts").json()["items"]
    assert [payout["amountHKD"] for payout in payouts] == payouts_hkd


def test_moving_an_event_moves_the_time_its_income_is_payable(event, ticket, venue):
    venue.edit_event(event, **build_event_times("02-06 20:00"))

    [sale] = venue.client.get("/business/sales").json()["items"]
    assert format_time(sale["payableAt"]) == "02-06 23:00"


def test_order_can_be_refunded_between_the_event_and_its_payout(
    clock, event, gateways, ticket, venue
):
    clock.now = parse_time("01-24 12:00")

    venue.refund_first_order(event)

    assert gateways.payments.get_charged_hkd() == 0


def test_paid_out_order_is_not_refunded_at_the_cost_of_the_platform(
    gateways, paid_out_event, run_jobs, venue
):
    response = venue.request_first_refund(paid_out_event)
    run_jobs()

    assert response.json()["code"] == "refund_exceeds_earnings"
    assert gateways.payments.get_charged_hkd() == 200


@pytest.mark.parametrize(("now", "status_code"), [("01-26 22:59", 409), ("01-26 23:00", 204)])
def test_paid_out_order_can_be_refunded_once_newer_earnings_are_payable(
    client, clock, paid_out_event, venue, now, status_code
):
    buy_tickets(client, venue.create_event(**build_event_times("01-26 20:00")))
    clock.now = parse_time(now)

    assert venue.request_first_refund(paid_out_event).status_code == status_code
