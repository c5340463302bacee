from dataclasses import replace

import pytest
from sqlalchemy import select

from harbour_jam.payments.models import LedgerEntry
from harbour_jam.users.models import UserBlock
from tests.fakes.payment_gateway import FakePaymentGateway, Fault
from tests.support.checkout import create_card_method
from tests.support.ticketing import (
    build_entry_type,
    buy_tickets,
    confirm_order,
    get_remaining_count,
    hold_tickets,
    list_ticket_statuses,
    request_order,
)
from tests.support.times import parse_time


@pytest.fixture
def small_event(venue):
    """Its quotas of 3 and 2 exceed its capacity of 4."""
    entry_types = [build_entry_type(quota=3), build_entry_type("Seated", price_hkd=325, quota=2)]
    return venue.create_event(capacity=4, entryTypes=entry_types)


def test_order_issues_one_ticket_per_unit(client, small_event):
    tickets = buy_tickets(client, small_event, 2, 1)

    entry_type_names = sorted(ticket["entryTypeName"] for ticket in tickets)
    assert entry_type_names == ["Seated", "Standing", "Standing"]


def test_order_is_captured_at_once_with_the_fee(client, gateways, session_factory, small_event):
    buy_tickets(client, small_event, 2, 1)

    assert gateways.payments.get_charged_hkd() == 725
    with session_factory.begin() as session:
        assert session.execute(select(LedgerEntry.fee_hkd, LedgerEntry.net_hkd)).one() == (73, 652)


@pytest.mark.parametrize(("quantity", "status_code"), [(0, 422), (1, 201), (10, 201), (11, 422)])
def test_order_has_1_to_10_tickets(client, event, quantity, status_code):
    assert request_order(client, event, quantity).status_code == status_code


@pytest.mark.parametrize("quantities", [(0, 3), (3, 2)], ids=["quota", "capacity"])
def test_order_cannot_exceed_a_limit(client, small_event, quantities):
    assert request_order(client, small_event, *quantities).json()["code"] == "not_enough_tickets"


def test_event_at_capacity_is_sold_out(client, small_event):
    buy_tickets(client, small_event, 3, 1)

    assert client.get(f"/events/{small_event['id']}").json()["saleState"] == "sold_out"


def test_listed_price_ignores_a_sold_out_entry_type(client, small_event):
    buy_tickets(client, small_event, 3)

    assert client.get(f"/events/{small_event['id']}").json()["priceHKD"] == 325


def test_buyer_still_sees_the_tickets_that_they_hold(client, create_client, small_event):
    hold_tickets(client, small_event, 3)

    assert get_remaining_count(client, small_event) == 4
    assert get_remaining_count(create_client(), small_event) == 1


@pytest.mark.parametrize(("elapsed_sec", "status_code"), [(599, 409), (600, 201)])
def test_expired_hold_returns_to_sale_without_a_worker(
    client, clock, create_client, small_event, elapsed_sec, status_code
):
    hold_tickets(client, small_event, 3)
    clock.advance_time(seconds=elapsed_sec)

    assert request_order(create_client(), small_event, 3).status_code == status_code


def test_expired_hold_cannot_be_confirmed(client, clock, event, gateways):
    order = hold_tickets(client, event)
    clock.advance_time(minutes=10)

    assert confirm_order(client, order).json()["code"] == "order_expired"
    assert gateways.payments.state.authorizations == {}


def test_repeated_hold_keeps_its_first_expiry(client, clock, event):
    hold_tickets(client, event)
    clock.advance_time(minutes=4)

    assert hold_tickets(client, event)["expiresInSec"] == 360


def test_new_quantities_replace_the_previous_hold(client, create_client, small_event):
    hold_tickets(client, small_event, 3)
    hold_tickets(client, small_event, 2)

    assert get_remaining_count(create_client(), small_event) == 2


def test_leaving_checkout_returns_the_tickets_to_sale(client, create_client, small_event):
    client.delete(f"/orders/{hold_tickets(client, small_event, 3)['id']}/hold")

    assert get_remaining_count(create_client(), small_event) == 4


def test_leaving_checkout_after_paying_keeps_the_charge(client, event, gateways, run_jobs):
    order = hold_tickets(client, event)
    confirm_order(client, order)

    client.delete(f"/orders/{order['id']}/hold")
    run_jobs()

    assert gateways.payments.get_charged_hkd() == 200


def test_buyer_pays_the_quoted_price_after_an_edit(client, event, gateways, venue):
    order = hold_tickets(client, event)
    venue.edit_event(event, entryTypes=[event["entryTypes"][0] | {"priceHKD": 900}])

    confirm_order(client, order)

    assert gateways.payments.get_charged_hkd() == 200


def test_declined_card_issues_no_ticket(client, event):
    response = confirm_order(
        client, hold_tickets(client, event), create_card_method(client, "0002")
    )

    assert response.json()["code"] == "payment_declined"
    assert list_ticket_statuses(client) == []


def test_declined_card_keeps_the_hold_for_another_method(client, event):
    order = hold_tickets(client, event)
    confirm_order(client, order, create_card_method(client, "0002"))

    assert confirm_order(client, order).is_success


def test_declined_capture_is_voided_and_not_retried(client, clock, event, gateways, run_jobs):
    gateways.payments.faults.extend([None, Fault.DECLINE])

    response = confirm_order(client, hold_tickets(client, event))
    clock.advance_time(minutes=2)
    run_jobs()

    assert response.json()["code"] == "payment_declined"
    assert gateways.payments.get_charged_hkd() == 0
    assert gateways.payments.list_live_amounts_hkd() == []


@pytest.mark.parametrize("preceding_faults", [[], [None]], ids=["authorize", "capture"])
@pytest.mark.parametrize("fault", [Fault.TIMEOUT_BEFORE_ACTING, Fault.TIMEOUT_AFTER_ACTING])
def test_retry_after_a_timeout_charges_once(client, event, gateways, preceding_faults, fault):
    order = hold_tickets(client, event)
    gateways.payments.faults.extend([*preceding_faults, fault])

    status_codes = [confirm_order(client, order).status_code for _ in range(3)]

    assert status_codes == [504, 200, 200]
    assert gateways.payments.get_charged_hkd() == 200
    assert list_ticket_statuses(client) == ["valid"]


def test_order_abandoned_after_a_capture_timeout_is_refunded(
    client, clock, event, gateways, run_jobs
):
    gateways.payments.faults.extend([None, Fault.TIMEOUT_AFTER_ACTING])
    confirm_order(client, hold_tickets(client, event))
    clock.advance_time(minutes=10)

    run_jobs()

    assert gateways.payments.get_charged_hkd() == 0


def test_tickets_lost_during_the_capture_are_refunded(
    api, client, clock, create_client, gateways, small_event
):
    class SlowGateway(FakePaymentGateway):
        def capture(self, **arguments):
            clock.advance_time(minutes=11)
            hold_tickets(create_client(), small_event, 3)
            super().capture(**arguments)

    gateway = SlowGateway(clock.get_current_time)
    api.state.gateways = replace(gateways, payments=gateway)

    response = confirm_order(client, hold_tickets(client, small_event, 3))

    assert response.json()["code"] == "order_expired"
    assert gateway.get_charged_hkd() == 0


def test_free_tickets_need_no_gateway(api, client, gateways, venue):
    api.state.gateways = replace(gateways, payments=None)
    order = hold_tickets(client, venue.create_event(entryTypes=[build_entry_type(price_hkd=0)]))

    client.post(f"/orders/{order['id']}/confirm", json={})

    assert list_ticket_statuses(client) == ["valid"]


def test_paid_tickets_are_not_held_without_a_gateway(api, client, create_client, event, gateways):
    api.state.gateways = replace(gateways, payments=None)

    assert request_order(client, event).json()["code"] == "payments_unavailable"
    assert get_remaining_count(create_client(), event) == 150


def test_paid_order_needs_a_payment_method(client, event):
    response = client.post(f"/orders/{hold_tickets(client, event)['id']}/confirm", json={})

    assert response.json()["context"] == {"field": "paymentMethod"}


@pytest.mark.parametrize(("now", "status_code"), [("01-23 22:59", 201), ("01-23 23:00", 409)])
def test_sales_close_when_the_event_ends(client, clock, event, now, status_code):
    clock.now = parse_time(now)

    assert request_order(client, event).status_code == status_code


def test_venue_cannot_buy_its_own_tickets(event, venue):
    assert request_order(venue.client, event).json()["code"] == "own_event"


def test_user_blocked_by_the_venue_cannot_buy(client, clock, event, factory, user, venue):
    factory.insert_row(
        UserBlock(blocker_id=venue.user.id, blocked_id=user.id, created_at=clock.now)
    )

    assert request_order(client, event).json()["code"] == "user_blocked"
