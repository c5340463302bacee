from uuid import uuid4

import pytest

from tests.support.ticketing import (
    build_entry_type,
    buy_tickets,
    list_ticket_statuses,
    transfer_ticket,
)
from tests.support.times import format_time, parse_time


def test_admission_updates_the_running_count(client, event, venue):
    first_ticket, _, _ = buy_tickets(client, event, 3)

    result = venue.scan_code(event, first_ticket["code"])

    assert (result["outcome"], result["admittedCount"], result["soldCount"]) == ("admitted", 1, 3)


def test_second_scan_reports_the_time_of_the_first(clock, event, ticket, venue):
    clock.now = parse_time("01-23 19:40")
    venue.scan_code(event, ticket["code"])
    clock.advance_time(minutes=5)

    result = venue.scan_code(event, ticket["code"])

    assert result["outcome"] == "already_used"
    assert format_time(result["attendee"]["usedAt"]) == "01-23 19:40"


def test_retry_with_the_same_scan_id_returns_the_first_result(clock, event, ticket, venue):
    scan_id = uuid4()
    first_result = venue.scan_code(event, ticket["code"], scan_id=scan_id)
    clock.advance_time(seconds=20)

    assert venue.scan_code(event, ticket["code"], scan_id=scan_id) == first_result


def test_refunded_ticket_is_refused(event, ticket, venue):
    venue.refund_first_order(event)

    assert venue.scan_code(event, ticket["code"])["outcome"] == "refunded"


def test_ticket_for_another_event_is_refused_without_naming_its_holder(ticket, venue):
    result = venue.scan_code(venue.create_event(), ticket["code"])

    assert (result["outcome"], result["attendee"]) == ("wrong_event", None)


def test_scan_at_another_event_leaves_the_ticket_valid(client, ticket, venue):
    venue.scan_code(venue.create_event(), ticket["code"])

    assert list_ticket_statuses(client) == ["valid"]


@pytest.mark.parametrize("code", ["", "門票\x00", "https://example.com/menu?" + "a" * 300])
def test_text_that_is_no_ticket_code_is_unknown(event, ticket, venue, code):
    assert venue.scan_code(event, code)["outcome"] == "unknown"


def test_code_is_accepted_as_typed(event, ticket, venue):
    code = ticket["code"]
    full_width_suffix = "".join(chr(ord(character) + 0xFEE0) for character in code[8:])

    result = venue.scan_code(event, f" {code[:4].lower()}-{code[4:8]} {full_width_suffix}")

    assert result["outcome"] == "admitted"


@pytest.mark.parametrize("search", ["詠詩", "陈咏诗", "wing 陳", "@WINGS"])
def test_search_finds_a_holder_by_name_or_handle(
    create_client, event, recipient, ticket, venue, search
):
    buy_tickets(create_client(recipient), event)

    [attendee] = venue.list_attendees(event, search=search)

    assert attendee["holder"]["handle"] == recipient.handle


def test_attendee_list_shows_the_current_holder_and_the_buyer(
    client, event, recipient, ticket, user, venue
):
    transfer_ticket(client, ticket, recipient.handle)

    [attendee] = venue.list_attendees(event)

    assert attendee["holder"]["handle"] == recipient.handle
    assert attendee["order"]["buyer"]["handle"] == user.handle


def test_attendees_are_paged_by_name_in_any_case(create_client, event, factory, venue):
    for name in ("dan", "Cara", "ben", "Amy"):
        buy_tickets(create_client(factory.create_user(display_name=name)), event)

    attendees = venue.list_attendees(event, offset=1, limit=2)

    assert [attendee["holder"]["displayName"] for attendee in attendees] == ["ben", "Cara"]


def test_search_without_a_match_is_empty(event, ticket, venue):
    assert venue.list_attendees(event, search="nobody") == []


def test_attendee_has_the_total_of_an_order_with_several_entry_types(client, venue):
    event = venue.create_event(
        entryTypes=[build_entry_type(), build_entry_type("Seated", price_hkd=325)]
    )
    buy_tickets(client, event, 2, 1)

    assert [attendee["order"]["totalHKD"] for attendee in venue.list_attendees(event)] == [725] * 3
