from concurrent.futures import ThreadPoolExecutor

import pytest

from harbour_jam.ticketing.jobs import send_event_notifications
from tests.support.bookings import list_notification_kinds
from tests.support.query_counts import record_statements
from tests.support.ticketing import VenueDriver, build_event_times, buy_tickets, transfer_ticket
from tests.support.times import parse_time


def move_event(venue, event, start="01-25 20:00"):
    return venue.edit_event(event, **build_event_times(start))


def test_changed_time_notifies_each_current_holder_once(
    client, event, gateways, recipient, run_jobs, user, venue
):
    for ticket in buy_tickets(client, event, 2):
        transfer_ticket(client, ticket, recipient.handle)

    move_event(venue, event)
    run_jobs()

    assert list_notification_kinds(gateways, recipient).count("event_moved") == 1
    assert "event_moved" not in list_notification_kinds(gateways, user)


def test_changed_title_notifies_nobody(event, gateways, run_jobs, ticket, user, venue):
    venue.edit_event(event, title="Indie Night 2").raise_for_status()
    run_jobs()

    assert list_notification_kinds(gateways, user) == ["order_confirmed"]


def test_moved_event_is_reminded_once_at_its_new_time(
    clock, event, gateways, run_jobs, ticket, user, venue
):
    move_event(venue, event, "01-25 20:00")

    reminder_counts = []
    for now in ("01-24 19:59", "01-24 20:00", "01-24 20:01"):
        clock.now = parse_time(now)
        run_jobs()
        reminder_counts.append(list_notification_kinds(gateways, user).count("event_reminder"))

    assert reminder_counts == [0, 1, 1]


def test_cancellation_announces_a_refund_only_to_the_payer(
    client, event, gateways, recipient, run_jobs, ticket, user, venue
):
    transfer_ticket(client, ticket, recipient.handle)

    venue.cancel_event(event)
    run_jobs()

    assert list_notification_kinds(gateways, user)[-1] == "event_cancelled_with_refund"
    assert list_notification_kinds(gateways, recipient)[-1] == "event_cancelled"


def test_cancellation_notification_has_the_total_of_the_payers_orders(
    client, event, run_jobs, venue
):
    buy_tickets(client, event, 1)
    buy_tickets(client, event, 2)

    venue.cancel_event(event)
    run_jobs()

    assert "HK$600" in client.get("/notifications").json()["items"][0]["body"]["en"]


def test_cancellation_discards_the_unsent_notification_of_a_move(
    event, gateways, run_jobs, ticket, user, venue
):
    move_event(venue, event)

    venue.cancel_event(event)
    run_jobs()

    assert list_notification_kinds(gateways, user)[1:] == ["event_cancelled_with_refund"]


def test_concurrent_jobs_send_a_notification_once(
    clock, event, gateways, session_factory, ticket, user, venue
):
    move_event(venue, event)

    with ThreadPoolExecutor(8) as executor:
        runs = [
            executor.submit(send_event_notifications, session_factory, gateways, clock.now)
            for _ in range(8)
        ]

    assert [run.exception() for run in runs] == [None] * 8
    assert list_notification_kinds(gateways, user).count("event_moved") == 1


@pytest.mark.parametrize("change_event", [move_event, VenueDriver.cancel_event])
def test_changing_an_event_runs_no_more_queries_for_more_buyers(create_client, venue, change_event):
    query_counts = []
    for buyer_count in (1, 3):
        event = venue.create_event()
        for _ in range(buyer_count):
            buy_tickets(create_client(), event)
        with record_statements() as statements:
            change_event(venue, event).raise_for_status()
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]
