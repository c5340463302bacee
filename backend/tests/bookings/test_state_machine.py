"""Drives random booking histories through the HTTP API while the gateway times out and declines."""

from datetime import timedelta
from itertools import combinations

from hypothesis import seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import exists, select

from harbour_jam.availability.periods import Period
from harbour_jam.bookings.models import OPEN_STATUSES, Booking, BookingStatus
from harbour_jam.payments.models import GatewayOperation, OperationState
from tests.fakes.payment_gateway import Fault, ProcessorState
from tests.support import bookings, checkout
from tests.support.database import delete_all_rows
from tests.support.times import parse_time

faults = st.lists(st.sampled_from([None, *Fault]), max_size=3)
# Neighbouring values overlap, and each range falls under a different charging rule.
lead_hours = st.sampled_from([72, 73, 30, 31, 5, 216, 217, 480])


class BookingMachine(RuleBasedStateMachine):
    saved_bookings = Bundle("saved_bookings")

    def __init__(self, session_factory, factory, create_client, clock, gateway, run_jobs):
        super().__init__()
        delete_all_rows(session_factory)
        clock.now = parse_time("01-08 12:00")
        gateway.state = ProcessorState()
        gateway.faults.clear()
        self.session_factory, self.factory, self.clock = session_factory, factory, clock
        self.gateway, self.run_jobs = gateway, run_jobs
        self.service = factory.create_service(duration_min=120)
        self.client = create_client()
        self.owner_client = create_client(factory.get_owner(self.service))
        self.card = checkout.create_card_method(self.client)
        self.quoted_refunds_by_id = {}

    @initialize(target=saved_bookings, hours=lead_hours, uses_wallet=st.booleans())
    def book_first_slot(self, hours, uses_wallet):
        return self.book_slot(hours, uses_wallet, is_instant=True, faults=[])

    @rule(
        target=saved_bookings,
        hours=lead_hours,
        uses_wallet=st.booleans(),
        is_instant=st.booleans(),
        faults=faults,
    )
    def book_slot(self, hours, uses_wallet, is_instant, faults):
        self.set_faults(faults)
        self.factory.update_row(self.service, instant_booking=is_instant)
        response = checkout.request_hold(self.client, self.service, self.format_start(hours))
        if response.is_success:
            payment_method = checkout.create_wallet_method() if uses_wallet else self.card
            response = checkout.confirm_hold(self.client, response.json(), payment_method)
        return response.json() if response.is_success else multiple()

    @rule(booking=saved_bookings, answer=st.sampled_from(["accept", "decline"]), faults=faults)
    def answer_request(self, booking, answer, faults):
        self.set_faults(faults)
        booking = bookings.get_booking(self.owner_client, booking)
        bookings.answer_request(self.owner_client, booking, answer)

    @rule(
        booking=saved_bookings,
        hours=lead_hours,
        price_hkd=st.sampled_from([540, 335, 400]),
        is_instant=st.booleans(),
        faults=faults,
    )
    def reschedule_booking(self, booking, hours, price_hkd, is_instant, faults):
        self.set_faults(faults)
        self.factory.update_row(self.service, price_hkd=price_hkd, instant_booking=is_instant)
        start = self.format_start(hours)
        bookings.reschedule_booking(
            self.client, booking, start, price_hkd=price_hkd, payment_method=self.card
        )

    @rule(booking=saved_bookings, is_by_provider=st.booleans(), faults=faults)
    def cancel_booking(self, booking, is_by_provider, faults):
        self.set_faults(faults)
        client = self.owner_client if is_by_provider else self.client
        quote_response = bookings.get_refund_quote(client, booking)
        if quote_response.is_success:
            refund_hkd = quote_response.json()["refundHKD"]
            bookings.cancel_booking(client, booking, refund_hkd=refund_hkd).raise_for_status()
            self.quoted_refunds_by_id[booking["id"]] = refund_hkd

    @rule(booking=saved_bookings, faults=faults)
    def replace_payment_method(self, booking, faults):
        self.set_faults(faults)
        bookings.replace_payment_method(self.client, booking, self.card)

    @rule(hours=st.sampled_from([1, 7, 25, 48, 121]), is_worker_up=st.booleans(), faults=faults)
    def advance_clock(self, hours, is_worker_up, faults):
        self.set_faults(faults)
        self.clock.advance_time(hours=hours)
        if is_worker_up:
            self.run_jobs()
            self.run_jobs()

    @invariant()
    def check_ledger_matches_gateway(self):
        with self.session_factory.begin() as session:
            is_pending = GatewayOperation.state == OperationState.PENDING
            has_unknown_outcome = session.scalar(select(exists().where(is_pending)))
        _, fee_hkd, net_hkd = bookings.sum_ledger(self.session_factory)
        assert has_unknown_outcome or fee_hkd + net_hkd == self.gateway.get_charged_hkd()

    @invariant()
    def check_no_bookings_overlap(self):
        with self.session_factory.begin() as session:
            open_bookings = session.scalars(
                select(Booking).where(
                    (Booking.status == BookingStatus.CONFIRMED)
                    | (Booking.request_expires_at > self.clock.now)
                )
            ).all()
            periods = [get_period(booking) for booking in open_bookings]
            assert periods == [get_period(booking.reservation) for booking in open_bookings]
        assert not any(first.overlaps_period(second) for first, second in combinations(periods, 2))

    def teardown(self):
        """Let every retry succeed, then compare each booking with the gateway's own records."""
        self.advance_clock(hours=5, is_worker_up=True, faults=[])
        with self.session_factory.begin() as session:
            totals = [self.check_settled_booking(row) for row in session.scalars(select(Booking))]
        # The gateway holds nothing that no booking accounts for.
        assert sum(live_count for _, live_count in totals) == len(
            self.gateway.list_live_amounts_hkd()
        )
        assert sum(charged_hkd for charged_hkd, _ in totals) == self.gateway.get_charged_hkd()
        assert bookings.sum_ledger(self.session_factory)[0] == self.gateway.get_charged_hkd()

    def check_settled_booking(self, booking):
        """Return what the gateway has charged for booking, and its live authorisation count."""
        entries = [
            self.gateway.state.authorizations[authorization.processor_id]
            for authorization in booking.payment.authorizations
            if authorization.processor_id
        ]
        charged_hkd = sum(entry.captured_hkd - entry.refunded_hkd for entry in entries)
        live_count = sum(entry.is_live(self.clock.now) for entry in entries)
        if booking.status in OPEN_STATUSES:
            assert live_count <= (2 if booking.reschedule else 1)
        else:
            assert live_count == 0
        expected_amounts = self.list_expected_amounts(booking)
        if booking.payment.has_failed:
            assert charged_hkd < max(expected_amounts)
        else:
            assert charged_hkd in expected_amounts
        return charged_hkd, live_count

    def list_expected_amounts(self, booking):
        if booking.status is BookingStatus.CONFIRMED:
            return [0, booking.price_hkd]
        if booking.status is BookingStatus.COMPLETED:
            return [booking.price_hkd]
        refund_hkd = self.quoted_refunds_by_id.get(str(booking.id), booking.price_hkd)
        return [booking.price_hkd - refund_hkd]

    def set_faults(self, faults):
        self.gateway.faults.clear()
        self.gateway.faults.extend(faults)

    def format_start(self, hours):
        return f"{self.clock.now + timedelta(hours=hours):%m-%d %H:%M}"


def get_period(row):
    return Period(row.starts_at, row.ends_at)


def test_money_and_calendar_stay_consistent(
    session_factory, factory, create_client, clock, gateways, run_jobs
):
    @seed(2027)
    def create_machine():
        return BookingMachine(
            session_factory, factory, create_client, clock, gateways.payments, run_jobs
        )

    run_state_machine_as_test(
        create_machine, settings=settings(max_examples=15, stateful_step_count=15, deadline=None)
    )
