import pytest

from tests.support.business import get_schedule
from tests.support.checkout import book_slot, confirm_hold, hold_slot, request_hold
from tests.support.images import upload_image
from tests.support.ticketing import (
    VenueDriver,
    build_entry_type,
    build_event_times,
    buy_tickets,
    hold_tickets,
    request_order,
)
from tests.support.times import parse_time


@pytest.fixture
def room(factory, venue):
    return factory.create_room(venue.provider)


def list_titles(client, **parameters):
    return [event["title"] for event in client.get("/events", params=parameters).json()["items"]]


def test_draft_is_hidden_from_buyers(client, venue):
    draft = venue.create_event(isPublished=False)

    assert list_titles(client) == []
    assert client.get(f"/events/{draft['id']}").status_code == 404
    assert request_order(client, draft).status_code == 404


def test_publishing_a_draft_lists_it(client, venue):
    venue.edit_event(venue.create_event(isPublished=False))

    assert list_titles(client) == ["Indie Night"]


def test_venue_lists_its_open_events_before_its_past_ones(venue, clock):
    for start in ("01-20 20:00", "01-09 20:00", "01-15 20:00", "01-10 20:00"):
        venue.create_event(title=start, **build_event_times(start))
    clock.now = parse_time("01-12 12:00")

    events = venue.client.get("/business/events").json()["items"]

    assert [event["title"][:5] for event in events] == ["01-15", "01-20", "01-10", "01-09"]


def test_venue_list_has_the_same_figures_as_the_event(client, venue, room):
    event = venue.create_event(roomId=str(room.id))
    buy_tickets(client, event, 2)

    events = venue.client.get("/business/events").json()["items"]

    assert events == [venue.client.get(f"/business/events/{event['id']}").json()]


def test_listing_is_in_start_order(client, venue):
    venue.create_event(title="Later")
    venue.create_event(title="Sooner", **build_event_times("01-10 20:00"))

    assert list_titles(client) == ["Sooner", "Later"]


def test_listing_filters_by_venue(client, create_client, event, factory, venue):
    VenueDriver(factory, create_client).create_event(title="Elsewhere")

    assert list_titles(client, venueId=str(venue.provider.id)) == ["Indie Night"]


@pytest.mark.parametrize(("now", "event_count"), [("01-23 22:59", 1), ("01-23 23:00", 0)])
def test_event_is_listed_until_its_end(client, clock, event, now, event_count):
    clock.now = parse_time(now)

    assert len(list_titles(client)) == event_count


def test_repeated_save_creates_one_event(client, event, venue):
    repeated_event = venue.edit_event(event, entryTypes=[build_entry_type()]).json()

    assert list_titles(client) == ["Indie Night"]
    assert len(repeated_event["entryTypes"]) == 1


def test_musician_cannot_host_events(create_client, factory):
    musician_client = create_client(factory.get_owner(factory.create_service()))

    assert musician_client.get("/business/events").json()["code"] == "venue_required"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "block"),
        ("description", "Call 9123 4567"),
        ("entryTypes", [build_entry_type("block")]),
    ],
)
def test_public_text_is_screened(venue, field, value):
    error = venue.request_event(**{field: value}).json()

    assert (error["code"], error["context"]["field"]) == ("content_blocked", field)


def test_event_shows_its_uploaded_image(venue):
    image_id = upload_image(venue.client)["id"]

    assert venue.create_event(imageId=image_id)["photo"]["id"] == image_id


def test_image_of_another_user_is_refused(client, venue):
    response = venue.request_event(imageId=upload_image(client)["id"])

    assert response.json()["code"] == "image_unavailable"


@pytest.mark.parametrize(("start", "status_code"), [("01-08 12:00", 422), ("01-08 12:01", 200)])
def test_published_event_must_start_in_the_future(venue, start, status_code):
    assert venue.request_event(**build_event_times(start)).status_code == status_code


@pytest.mark.parametrize(
    ("end", "status_code"), [("01-23 20:00", 422), ("01-24 20:00", 200), ("01-24 20:01", 422)]
)
def test_end_must_follow_start_within_24_hours(venue, end, status_code):
    assert venue.request_event(end=parse_time(end).isoformat()).status_code == status_code


@pytest.mark.parametrize(("capacity", "error_code"), [(3, None), (2, "capacity_below_sold")])
def test_capacity_must_cover_sold_tickets(client, event, venue, capacity, error_code):
    buy_tickets(client, event, 3)

    assert venue.edit_event(event, capacity=capacity).json().get("code") == error_code


@pytest.mark.parametrize(("quota", "error_code"), [(3, None), (2, "quota_below_sold")])
def test_quota_must_cover_held_tickets(client, event, venue, quota, error_code):
    hold_tickets(client, event, 3)

    response = venue.edit_event(event, entryTypes=[event["entryTypes"][0] | {"quota": quota}])

    assert response.json().get("code") == error_code


def test_entry_type_with_sales_cannot_be_removed(event, ticket, venue):
    response = venue.edit_event(event, entryTypes=[build_entry_type("Seated")])

    assert response.json()["code"] == "quota_below_sold"


def test_published_event_cannot_become_a_draft(event, venue):
    assert venue.edit_event(event, isPublished=False).json()["code"] == "event_not_editable"


def test_cancelled_event_cannot_be_published_again(event, venue):
    venue.cancel_event(event)

    assert venue.edit_event(event).json()["code"] == "event_not_editable"


@pytest.mark.parametrize(("is_published", "status_code"), [(False, 204), (True, 409)])
def test_only_a_draft_can_be_deleted(venue, is_published, status_code):
    event = venue.create_event(isPublished=is_published)

    assert venue.client.delete(f"/business/events/{event['id']}").status_code == status_code


@pytest.mark.parametrize(("is_published", "status_code"), [(False, 201), (True, 409)])
def test_only_a_published_event_occupies_its_room(client, room, venue, is_published, status_code):
    venue.create_event(roomId=str(room.id), isPublished=is_published)

    assert request_hold(client, room, "01-23 22:00", hours=1).status_code == status_code


def test_event_cannot_take_a_booked_room(client, room, venue):
    book_slot(client, room, "01-23 22:00", hours=1)

    assert venue.request_event(roomId=str(room.id)).json()["code"] == "room_occupied"


def test_event_takes_the_room_from_a_client_in_checkout(client, room, venue):
    hold = hold_slot(client, room, "01-23 22:00", hours=1)

    venue.create_event(roomId=str(room.id))

    assert confirm_hold(client, hold).json()["code"] == "slot_taken"


def test_event_takes_the_room_of_an_expired_request(client, clock, factory, venue):
    room = factory.create_room(venue.provider, instant_booking=False)
    book_slot(client, room, "01-23 22:00", hours=1)
    clock.advance_time(hours=24)

    assert venue.request_event(roomId=str(room.id)).is_success


def test_moving_an_event_moves_its_reservation(client, room, venue):
    event = venue.create_event(roomId=str(room.id))

    venue.edit_event(event, **build_event_times("01-23 19:00")).raise_for_status()

    assert request_hold(client, room, "01-23 19:00", hours=1).status_code == 409
    assert request_hold(client, room, "01-23 22:00", hours=1).is_success


def test_cancelling_an_event_frees_its_room(client, room, venue):
    venue.cancel_event(venue.create_event(roomId=str(room.id)))

    assert request_hold(client, room, "01-23 20:00", hours=1).is_success


def test_room_of_another_venue_is_refused(factory, venue):
    assert venue.request_event(roomId=str(factory.create_room().id)).status_code == 404


def test_removed_room_stays_on_its_event(room, venue):
    event = venue.create_event(roomId=str(room.id))

    venue.client.delete(f"/business/offerings/{room.id}").raise_for_status()

    assert venue.get_event(event)["roomName"] == room.name


def test_schedule_links_a_block_to_its_event(room, venue):
    event = venue.create_event(roomId=str(room.id))

    [block] = get_schedule(venue.client, "01-23")["blocks"]

    assert block["eventId"] == event["id"]


@pytest.mark.parametrize(("month_day", "room_count"), [("01-23", 1), ("01-24", 0)])
def test_schedule_shows_a_removed_room_on_the_day_of_its_event(room, venue, month_day, room_count):
    venue.create_event(roomId=str(room.id))

    venue.client.delete(f"/business/offerings/{room.id}")

    assert len(get_schedule(venue.client, month_day)["resources"]) == room_count
