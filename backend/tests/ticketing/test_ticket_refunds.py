from dataclasses import replace

import pytest

from harbour_jam.payments.jobs import settle_due_payments
from tests.fakes.payment_gateway import FakePaymentGateway
from tests.support.bookings import list_notification_kinds
from tests.support.ticketing import (
    buy_tickets,
    confirm_order,
    get_remaining_count,
    hold_tickets,
    list_ticket_statuses,
    transfer_ticket,
)
from tests.support.times import parse_time


class CrashingGateway(FakePaymentGateway):
    """Stops the worker after the processor has made the second refund, before it is recorded."""

    refund_count = 0

    def refund(self, **arguments):
        super().refund(**arguments)
        self.refund_count += 1
        if self.refund_count == 2:
            raise SystemExit


def list_refunds_hkd(gateways):
    return [entry.refunded_hkd for entry in gateways.payments.state.authorizations.values()]


def test_refunded_tickets_return_to_sale(client, create_client, venue):
    event = venue.create_event(capacity=2)
    buy_tickets(client, event, 2)

    venue.refund_first_order(event)

    assert len(buy_tickets(create_client(), event, 2)) == 2


def test_repeated_refund_pays_back_one_order_once(client, create_client, event, gateways, venue):
    buy_tickets(client, event, 2)
    buy_tickets(create_client(), event)

    for _ in range(2):
        venue.refund_first_order(event)

    assert list_refunds_hkd(gateways) == [400, 0]


def test_refund_invalidates_a_transferred_ticket(
    client, create_client, event, recipient, ticket, venue
):
    transfer_ticket(client, ticket, recipient.handle)

    venue.refund_first_order(event)

    assert list_ticket_statuses(create_client(recipient)) == ["refunded"]


def test_used_ticket_of_a_refunded_order_stays_off_sale(client, event, venue):
    venue.scan_code(event, buy_tickets(client, event, 2)[0]["code"])

    venue.refund_first_order(event)

    assert get_remaining_count(client, event) == 149


def test_sales_exclude_held_and_refunded_orders(client, create_client, event, ticket, venue):
    venue.refund_first_order(event)
    buy_tickets(client, event, 2)
    hold_tickets(create_client(), event, 5)

    sales = venue.get_event(event)

    assert (sales["soldCount"], sales["grossHKD"]) == (2, 400)


def test_cancellation_refunds_each_payer_once_when_the_job_is_interrupted(
    clock, create_client, event, gateways, recipient, run_jobs, session_factory, venue
):
    for quantity in (1, 2, 3):
        buyer_client = create_client()
        transfer_ticket(
            buyer_client, buy_tickets(buyer_client, event, quantity)[0], recipient.handle
        )
    crashing_gateway = CrashingGateway(clock.get_current_time)
    crashing_gateway.state = gateways.payments.state
    venue.cancel_event(event)

    with pytest.raises(SystemExit):
        settle_due_payments(
            session_factory, replace(gateways, payments=crashing_gateway), clock.now
        )
    venue.cancel_event(event).raise_for_status()
    run_jobs()

    assert list_refunds_hkd(gateways) == [200, 400, 600]
    # One authorisation, one capture and one refund per order.
    assert len(gateways.payments.state.outcomes_by_key) == 9
    assert venue.client.get("/business/earnings").json()["netHKD"] == 0


def test_cancellation_invalidates_tickets_before_the_job_runs(client, event, ticket, venue):
    venue.cancel_event(event)

    assert list_ticket_statuses(client) == ["refunded"]


def test_order_refund_is_announced_only_to_the_payer(
    client, event, gateways, recipient, ticket, user, venue
):
    transfer_ticket(client, ticket, recipient.handle)

    venue.refund_first_order(event)

    assert list_notification_kinds(gateways, user)[-1] == "order_refunded"
    assert list_notification_kinds(gateways, recipient)[-1] == "ticket_cancelled"


def test_cancellation_leaves_other_events_unchanged(
    client, event, gateways, run_jobs, ticket, venue
):
    other_event = venue.create_event()
    buy_tickets(client, other_event, 2)

    venue.cancel_event(event)
    run_jobs()

    assert venue.get_event(other_event)["soldCount"] == 2
    assert list_refunds_hkd(gateways) == [200, 0]


def test_hold_on_a_cancelled_event_is_not_charged(client, event, gateways, venue):
    order = hold_tickets(client, event)
    venue.cancel_event(event)

    assert confirm_order(client, order).json()["code"] == "event_not_on_sale"
    assert gateways.payments.state.authorizations == {}


def test_ended_event_cannot_be_cancelled(clock, event, venue):
    clock.now = parse_time("01-23 23:00")

    assert venue.cancel_event(event).json()["code"] == "event_not_editable"
