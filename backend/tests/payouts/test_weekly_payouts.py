from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest

from harbour_jam.payouts import service
from harbour_jam.payouts.balances import calculate_unpaid_earnings_hkd
from harbour_jam.payouts.errors import PayoutAlreadyRecordedError, PayoutFrozenError
from harbour_jam.payouts.jobs import create_weekly_payouts
from harbour_jam.users.models import UserStatus
from tests.fakes.payment_gateway import Fault
from tests.support.sales import BANK_ACCOUNT, SalesRecorder
from tests.support.times import parse_time

FIRST_MONDAY = "01-11 00:30"
SECOND_MONDAY = "01-18 00:30"


@pytest.fixture
def provider(factory, user, client):
    provider = factory.create_provider(user=user, verified=True)
    client.put("/business/payout-account", json=BANK_ACCOUNT).raise_for_status()
    return provider


@pytest.fixture
def sales(session_factory, gateways, factory, provider):
    return SalesRecorder(session_factory, gateways, payer=factory.create_user(), provider=provider)


@pytest.fixture
def payment(sales):
    return sales.capture_sale(400, payable_at=parse_time("01-10 12:00"))


@pytest.fixture
def run_job_at(session_factory, gateways, clock):
    def run_payout_job(month_day_time):
        clock.now = parse_time(month_day_time)
        create_weekly_payouts(session_factory, gateways, clock.now)

    return run_payout_job


@pytest.fixture
def payout_id(client, payment, run_job_at):
    run_job_at(FIRST_MONDAY)
    return UUID(client.get("/business/payouts").json()["items"][0]["id"])


def list_payouts(client):
    payouts = client.get("/business/payouts").json()["items"]
    return [(payout["amountHKD"], payout["state"]) for payout in payouts]


def test_payable_earnings_are_grouped_into_one_payout(client, sales, payment, run_job_at):
    sales.capture_sale(225, payable_at=parse_time("01-11 00:00"))

    run_job_at(FIRST_MONDAY)

    assert list_payouts(client) == [(360 + 202, "pending")]


@pytest.mark.parametrize("payable_at", [None, parse_time("01-11 00:01")])
def test_earning_that_is_not_payable_on_monday_waits(client, sales, run_job_at, payable_at):
    sales.capture_sale(400, payable_at=payable_at)

    run_job_at("01-14 12:00")

    assert list_payouts(client) == []


@pytest.mark.parametrize("payable_at", [None, parse_time("01-10 12:00"), parse_time("01-12 12:00")])
@pytest.mark.parametrize("target_hkd", [0, 50])
def test_sale_with_an_unfinished_refund_is_withheld_once(
    client, gateways, sales, payment, run_job_at, payable_at, target_hkd
):
    refunded_payment = sales.capture_sale(100, payable_at=payable_at)
    gateways.payments.faults.append(Fault.TIMEOUT_BEFORE_ACTING)
    sales.settle_to_target(refunded_payment, target_hkd=target_hkd)

    run_job_at(FIRST_MONDAY)

    assert list_payouts(client) == [(360, "pending")]


def test_sale_of_another_provider_withholds_nothing(
    client, factory, gateways, session_factory, user, payment, run_job_at
):
    other_sales = SalesRecorder(
        session_factory, gateways, payer=user, provider=factory.create_provider()
    )
    other_sales.capture_sale(100, payable_at=None)

    run_job_at(FIRST_MONDAY)

    assert list_payouts(client) == [(360, "pending")]


@pytest.mark.parametrize("second_run", [FIRST_MONDAY, SECOND_MONDAY])
def test_running_the_job_twice_pays_once(client, payout_id, run_job_at, second_run):
    run_job_at(second_run)

    assert list_payouts(client) == [(360, "pending")]


def test_concurrent_runs_pay_once(client, payment, run_job_at):
    with ThreadPoolExecutor(8) as executor:
        list(executor.map(run_job_at, [FIRST_MONDAY] * 8))

    assert list_payouts(client) == [(360, "pending")]


def test_unverified_provider_gets_no_payout(client, factory, provider, payment, run_job_at):
    factory.update_row(provider, verified=False)

    run_job_at(FIRST_MONDAY)

    assert list_payouts(client) == []


def test_provider_without_an_account_gets_no_payout(
    client, session_factory, provider, payment, run_job_at
):
    with session_factory.begin() as session:
        service.erase_bank_details(session, provider_id=provider.id)

    run_job_at(FIRST_MONDAY)

    assert list_payouts(client) == []


def test_suspended_provider_gets_no_payout(client, factory, user, payment, run_job_at):
    factory.update_row(user, status=UserStatus.SUSPENDED)

    run_job_at(FIRST_MONDAY)

    factory.update_row(user, status=UserStatus.ACTIVE)
    assert list_payouts(client) == []


def test_suspension_freezes_a_pending_payout(session_factory, factory, user, payout_id, clock):
    factory.update_row(user, status=UserStatus.SUSPENDED)

    with session_factory.begin() as session:
        assert service.list_transferable_payouts(session) == []
        with pytest.raises(PayoutFrozenError):
            service.record_payout_paid(session, payout_id=payout_id, now=clock.now)


def test_failed_payout_is_repeated_the_next_week(
    client, session_factory, payout_id, run_job_at, clock
):
    with session_factory.begin() as session:
        service.record_payout_failed(session, payout_id=payout_id, reason="Closed", now=clock.now)

    run_job_at(SECOND_MONDAY)

    assert list_payouts(client) == [(360, "pending"), (360, "failed")]


def test_paid_payout_cannot_be_recorded_as_failed(session_factory, payout_id, clock):
    with session_factory.begin() as session:
        service.record_payout_paid(session, payout_id=payout_id, now=clock.now)

    with session_factory.begin() as session, pytest.raises(PayoutAlreadyRecordedError):
        service.record_payout_failed(session, payout_id=payout_id, reason="", now=clock.now)


def test_refund_after_a_payout_reduces_the_next_one(client, sales, payment, payout_id, run_job_at):
    sales.settle_to_target(payment, target_hkd=200)
    sales.capture_sale(1000, payable_at=parse_time("01-15 12:00"))

    run_job_at(SECOND_MONDAY)

    assert list_payouts(client)[0] == (900 - 180, "pending")


def test_editing_the_account_does_not_redirect_a_pending_payout(client, payout_id):
    new_account = BANK_ACCOUNT | {"accountNumber": "999999999"}
    client.put("/business/payout-account", json=new_account).raise_for_status()

    assert client.get("/business/payouts").json()["items"][0]["accountLast4"] == "9001"


def test_earnings_are_unpaid_until_the_payout_is_paid(session_factory, user, payout_id, clock):
    with session_factory.begin() as session:
        assert calculate_unpaid_earnings_hkd(session, user_id=user.id) == 360
        service.record_payout_paid(session, payout_id=payout_id, now=clock.now)
        assert calculate_unpaid_earnings_hkd(session, user_id=user.id) == 0


def test_balance_shows_what_the_next_payout_covers(client, sales, payment):
    sales.capture_sale(1000, payable_at=parse_time("01-12 12:00"))

    assert client.get("/business/balance").json() == {
        "balanceHKD": 1260,
        "nextPayoutHKD": 360,
        "nextPayoutDate": "2027-01-11",
    }


@pytest.mark.parametrize("account_number", ["123-456789-001", " １２３ ４５６７８９ ００１ "])
def test_account_number_is_accepted_as_typed(client, provider, account_number):
    body = BANK_ACCOUNT | {"accountNumber": account_number}

    assert client.put("/business/payout-account", json=body).json()["accountLast4"] == "9001"
