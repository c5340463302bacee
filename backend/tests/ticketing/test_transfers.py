import pytest

from harbour_jam.users.models import UserBlock, UserStatus
from tests.support.bookings import list_notification_kinds
from tests.support.ticketing import (
    build_event_times,
    buy_tickets,
    confirm_order,
    get_remaining_count,
    hold_tickets,
    list_ticket_statuses,
    list_tickets,
    transfer_ticket,
)
from tests.support.times import format_time, parse_time


def test_transfer_exactly_1_hour_before_the_start_is_accepted(client, clock, recipient, ticket):
    clock.now = parse_time("01-23 19:00:00")

    assert transfer_ticket(client, ticket, recipient.handle).json()["status"] == "transferred"


def test_transfer_under_1_hour_before_the_start_is_refused(client, clock, recipient, ticket):
    clock.now = parse_time("01-23 19:00:01")

    assert transfer_ticket(client, ticket, recipient.handle).json()["code"] == "transfer_closed"


def test_preview_names_the_recipient_without_transferring(client, recipient, ticket):
    response = client.get(f"/tickets/{ticket['id']}/recipient", params={"handle": "wingsze"})

    assert response.json()["displayName"] == recipient.display_name
    assert list_ticket_statuses(client) == ["valid"]


@pytest.mark.parametrize("handle", [" @WingSze ", "＠ｗｉｎｇｓｚｅ"])
def test_handle_is_accepted_as_typed(client, recipient, ticket, handle):
    assert transfer_ticket(client, ticket, handle).json()["recipient"]["id"] == str(recipient.id)


@pytest.mark.parametrize("handle", ["nobody", "詠詩", "%", ""])
def test_unknown_handle_is_refused(client, recipient, ticket, handle):
    assert transfer_ticket(client, ticket, handle).json()["code"] == "recipient_not_found"


def test_own_handle_is_refused(client, ticket, user):
    assert transfer_ticket(client, ticket, user.handle).json()["code"] == "self_transfer"


def test_suspended_recipient_is_refused(client, factory, recipient, ticket):
    factory.update_row(recipient, status=UserStatus.SUSPENDED)

    assert transfer_ticket(client, ticket, recipient.handle).json()["code"] == "recipient_not_found"


@pytest.mark.parametrize("is_holder_blocked", [True, False])
def test_block_in_either_direction_is_refused(
    client, clock, factory, recipient, ticket, user, is_holder_blocked
):
    blocker, blocked = (recipient, user) if is_holder_blocked else (user, recipient)
    factory.insert_row(
        UserBlock(blocker_id=blocker.id, blocked_id=blocked.id, created_at=clock.now)
    )

    assert transfer_ticket(client, ticket, recipient.handle).json()["code"] == "user_blocked"


def test_used_ticket_cannot_be_transferred(client, event, recipient, ticket, venue):
    venue.scan_code(event, ticket["code"])

    assert transfer_ticket(client, ticket, recipient.handle).json()["code"] == "ticket_not_valid"


def test_repeated_transfer_issues_one_ticket(client, create_client, recipient, ticket):
    for _ in range(2):
        transfer_ticket(client, ticket, recipient.handle).raise_for_status()

    assert list_ticket_statuses(create_client(recipient)) == ["valid"]


def test_transfer_leaves_the_remaining_count_unchanged(client, event, recipient, ticket):
    transfer_ticket(client, ticket, recipient.handle)

    assert get_remaining_count(client, event) == 149


def test_transfer_notifies_both_users(client, gateways, recipient, ticket, user):
    transfer_ticket(client, ticket, recipient.handle)

    assert list_notification_kinds(gateways, recipient) == ["ticket_received"]
    assert list_notification_kinds(gateways, user)[-1] == "ticket_sent"


def test_buyer_cannot_read_the_new_code_through_the_order(client, create_client, event, recipient):
    order = hold_tickets(client, event)
    [ticket] = confirm_order(client, order).json()["tickets"]
    transfer_ticket(client, ticket, recipient.handle)

    [new_ticket] = list_tickets(create_client(recipient))

    assert new_ticket["code"] not in confirm_order(client, order).raise_for_status().text


def test_usable_tickets_are_listed_first_by_start(client, recipient, venue):
    *_, earliest_ticket = [
        buy_tickets(client, venue.create_event(**build_event_times(start)))[0]
        for start in ("01-30 20:00", "01-20 20:00", "01-10 20:00")
    ]
    transfer_ticket(client, earliest_ticket, recipient.handle)

    starts = [format_time(ticket["event"]["start"]) for ticket in list_tickets(client)]

    assert starts == ["01-20 20:00", "01-30 20:00", "01-10 20:00"]
