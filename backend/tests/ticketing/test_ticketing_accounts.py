"""Suspension and account deletion, for venues and holders."""

import pytest
from sqlalchemy import select

from harbour_jam.core.database import Base
from tests.support.images import upload_image
from tests.support.ticketing import (
    build_entry_type,
    buy_tickets,
    get_remaining_count,
    hold_tickets,
    list_ticket_statuses,
    request_order,
    transfer_ticket,
)
from tests.support.times import parse_time


def test_suspension_preview_names_the_event(admin_browser, event, ticket, venue):
    assert event["title"] in admin_browser.read_page("/users", selected=str(venue.user.id))


def test_suspending_a_venue_refunds_its_future_event(
    admin_browser, client, gateways, run_jobs, ticket, venue
):
    admin_browser.suspend_user(venue.user)
    run_jobs()

    assert list_ticket_statuses(client) == ["refunded"]
    assert gateways.payments.get_charged_hkd() == 0


def test_unlisted_venue_sells_nothing(client, event, factory, venue):
    factory.update_row(venue.provider, is_listed=False)

    assert client.get("/events").json()["items"] == []
    assert request_order(client, event).json()["code"] == "event_not_on_sale"


def test_only_holders_see_the_event_of_a_suspended_venue(
    admin_browser, client, create_client, event, ticket, venue
):
    admin_browser.suspend_user(venue.user)

    assert client.get(f"/events/{event['id']}").json()["saleState"] == "cancelled"
    assert create_client().get(f"/events/{event['id']}").status_code == 404


@pytest.mark.parametrize(("now", "status_code"), [("01-23 22:59", 409), ("01-23 23:00", 204)])
def test_valid_ticket_blocks_deletion_until_its_event_ends(client, clock, ticket, now, status_code):
    clock.now = parse_time(now)

    assert client.delete("/me").status_code == status_code


def test_event_with_issued_free_tickets_blocks_deletion_of_its_venue(client, venue):
    buy_tickets(client, venue.create_event(entryTypes=[build_entry_type(price_hkd=0)]))

    assert venue.client.delete("/me").status_code == 409


def test_deleted_buyer_is_still_refunded(
    client, event, gateways, recipient, run_jobs, ticket, venue
):
    transfer_ticket(client, ticket, recipient.handle)
    client.delete("/me").raise_for_status()

    venue.cancel_event(event)
    run_jobs()

    assert gateways.payments.get_charged_hkd() == 0


def test_deletion_releases_held_tickets(client, create_client, event):
    hold_tickets(client, event, 5)

    client.delete("/me").raise_for_status()

    assert get_remaining_count(create_client(), event) == 150


def test_deleting_a_venue_erases_the_text_of_its_events(client, session_factory, venue):
    fields = {
        "title": "zephyrine",
        "description": "zephyrine",
        "entryTypes": [build_entry_type("zephyrine")],
        "imageId": upload_image(venue.client)["id"],
    }
    venue.create_event(**fields, isPublished=False)
    event = venue.create_event(**fields)
    buy_tickets(client, event)
    venue.refund_first_order(event)

    venue.client.delete("/me").raise_for_status()

    with session_factory.begin() as session:
        rows = [
            row for table in Base.metadata.sorted_tables for row in session.execute(select(table))
        ]
    assert [row for row in rows if "zephyrine" in str(tuple(row))] == []
