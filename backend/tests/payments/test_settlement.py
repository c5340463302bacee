import pytest
from sqlalchemy import update
from sqlalchemy.exc import ProgrammingError

from harbour_jam.payments.models import LedgerEntry
from harbour_jam.payments.service import (
    create_payment,
    lock_payment,
    request_authorization,
    set_target,
)
from harbour_jam.payments.settlement import settle_payment
from harbour_jam.payments.sources import PaymentSource
from harbour_jam.payments.stalled_refunds import list_stalled_refunds
from tests.fakes.payment_gateway import Fault
from tests.support.bookings import sum_ledger


@pytest.fixture
def settle_to_target(session_factory, gateways, factory, clock):
    """Authorise HK$400, and return a function that settles that payment to a target."""
    payer, payee = factory.create_user(), factory.create_user()
    source = PaymentSource(reference="saved:visa:4242:1", is_reusable=True)
    with session_factory.begin() as session:
        payment = create_payment(
            session, payer_id=payer.id, payee_id=payee.id, title="Lesson", now=clock.now
        )
        request_authorization(
            session, payment=payment, source=source, amount_hkd=400, now=clock.now
        )
    settle_payment(session_factory, gateways.payments, payment_id=payment.id, now=clock.now)

    def apply_target(target_hkd):
        with session_factory.begin() as session:
            locked_payment = lock_payment(session, payment_id=payment.id)
            set_target(locked_payment, target_hkd=target_hkd, now=clock.now)
        settle_payment(session_factory, gateways.payments, payment_id=payment.id, now=clock.now)

    return apply_target


def test_zero_target_voids_the_authorisation(gateways, settle_to_target):
    settle_to_target(0)

    assert gateways.payments.list_live_amounts_hkd() == []
    assert gateways.payments.get_charged_hkd() == 0


def test_lower_target_captures_part_of_the_authorisation(gateways, settle_to_target):
    settle_to_target(200)

    assert gateways.payments.get_charged_hkd() == 200


def test_lower_target_after_capture_refunds_the_difference(gateways, settle_to_target):
    settle_to_target(400)
    settle_to_target(150)

    assert gateways.payments.get_charged_hkd() == 150


def test_fee_is_a_tenth_of_the_retained_amount_rounded_half_up(session_factory, settle_to_target):
    settle_to_target(400)
    settle_to_target(225)

    assert sum_ledger(session_factory) == (225, 23, 202)


@pytest.mark.parametrize("fault", Fault)
def test_job_finishes_an_interrupted_refund_once(
    session_factory, gateways, clock, run_jobs, settle_to_target, fault
):
    settle_to_target(400)
    gateways.payments.faults.append(fault)
    settle_to_target(300)
    clock.advance_time(minutes=1)

    run_jobs()
    run_jobs()

    assert gateways.payments.get_charged_hkd() == 300
    assert sum_ledger(session_factory) == (300, 30, 270)


@pytest.mark.parametrize(("failure_count", "expected_count"), [(4, 0), (5, 1)])
def test_refund_is_stalled_from_its_fifth_failure(
    session_factory, gateways, settle_to_target, failure_count, expected_count
):
    settle_to_target(400)

    for _ in range(failure_count):
        gateways.payments.faults.append(Fault.DECLINE)
        settle_to_target(300)

    with session_factory.begin() as session:
        assert len(list_stalled_refunds(session)) == expected_count


def test_ledger_is_append_only(session_factory, settle_to_target):
    settle_to_target(400)

    with pytest.raises(ProgrammingError, match="append-only"), session_factory.begin() as session:
        session.execute(update(LedgerEntry).values(gross_hkd=0, fee_hkd=0, net_hkd=0))
