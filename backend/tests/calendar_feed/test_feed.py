import pytest
import vobject

from harbour_jam.users.models import UserStatus
from tests.support.checkout import book_slot
from tests.support.ticketing import VenueDriver, buy_tickets
from tests.support.times import parse_time


@pytest.fixture
def feed_url(client):
    return client.put("/calendar-feed").json()["url"]


@pytest.fixture
def read_entries(anonymous_client, feed_url):
    return lambda: vobject.readOne(anonymous_client.get(feed_url).text).contents.get("vevent", [])


def test_entry_has_the_time_and_chinese_title_of_the_booking(client, factory, read_entries):
    name = "觀塘排練室, 連雙踏; 低音擴音機及咪高峰（通宵時段）"
    book_slot(client, factory.create_room(name=name), "01-12 22:00", hours=3)

    [entry] = read_entries()

    assert entry.summary.value == f"{name} · Dockside Studios"
    assert entry.dtstart.value == parse_time("01-12 22:00")
    assert entry.dtend.value == parse_time("01-13 01:00")


def test_moved_booking_updates_in_place(client, clock, factory, read_entries):
    booking = book_slot(client, factory.create_service(), "01-12 10:00")
    [old_entry] = read_entries()
    clock.advance_time(minutes=5)

    body = {"start": parse_time("01-13 10:00").isoformat(), "priceHKD": 400}
    client.post(f"/bookings/{booking['id']}/reschedule", json=body)

    [entry] = read_entries()
    assert (entry.uid.value, entry.dtstart.value) == (
        old_entry.uid.value,
        parse_time("01-13 10:00"),
    )
    assert int(entry.sequence.value) > int(old_entry.sequence.value)


def test_cancelled_booking_updates_in_place(client, factory, read_entries):
    booking = book_slot(client, factory.create_service(), "01-12 10:00")

    client.post(f"/bookings/{booking['id']}/cancel", json={"refundHKD": 400})

    [entry] = read_entries()
    assert (entry.uid.value, entry.status.value) == (booking["id"], "CANCELLED")


def test_tickets_give_one_entry_that_follows_the_event(
    client, create_client, factory, read_entries
):
    venue = VenueDriver(factory, create_client)
    event = venue.create_event()
    buy_tickets(client, event, 2)
    assert [entry.status.value for entry in read_entries()] == ["CONFIRMED"]

    venue.cancel_event(event)

    assert [entry.status.value for entry in read_entries()] == ["CANCELLED"]


def test_provider_feed_names_the_client(create_client, factory, read_entries, user):
    service = factory.create_service(factory.create_provider(user=user), name="Lesson")
    book_slot(create_client(factory.create_user(display_name="Mei")), service, "01-12 10:00")

    assert [entry.summary.value for entry in read_entries()] == ["Lesson · Mei"]


def test_feed_omits_the_bookings_of_other_users(create_client, factory, read_entries):
    book_slot(create_client(), factory.create_service(), "01-12 10:00")

    assert read_entries() == []


def test_feed_carries_no_access_instructions(anonymous_client, client, factory, feed_url):
    book_slot(client, factory.create_room(access_instructions="Door code"), "01-08 18:00")

    assert "Door code" not in anonymous_client.get(feed_url).raise_for_status().text


def test_revoked_address_stays_invalid_after_enabling_again(anonymous_client, client, feed_url):
    client.delete("/calendar-feed")
    client.put("/calendar-feed")

    assert anonymous_client.get(feed_url).status_code == 404


def test_suspended_account_has_no_feed(anonymous_client, factory, feed_url, user):
    factory.update_row(user, status=UserStatus.SUSPENDED)

    assert anonymous_client.get(feed_url).status_code == 404
