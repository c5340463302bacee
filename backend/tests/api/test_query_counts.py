"""A list runs the same number of queries however many items it returns."""

from typing import NamedTuple
from uuid import UUID

from harbour_jam.payouts.models import Payout
from harbour_jam.providers.codes import ProviderKind
from harbour_jam.reviews.models import Review
from tests.support.bookings import answer_request, reschedule_booking
from tests.support.chat import ChatUser
from tests.support.checkout import book_slot, create_card_method
from tests.support.offers import send_offer
from tests.support.query_counts import record_statements
from tests.support.series import book_series
from tests.support.ticketing import VenueDriver, build_event_times, buy_tickets, transfer_ticket
from tests.support.times import parse_time

# The variants of paged routes, and the responses that contain a list without being a page.
OTHER_LIST_URLS = (
    "/bookings?scope=past",
    "/business",
    "/business/bookings?scope=past",
    "/business/events/{event_id}/attendees?search=user",
    "/business/schedule?date=2027-01-12",
    "/cards/{card_id}/usage",
    "/providers/{provider_id}",
    "/providers?kind=venue",
    "/providers?text=dockside&date=2027-01-12",
    "{feed_url}",
)


class Measurement(NamedTuple):
    query_count: int
    byte_count: int


class ListFiller:
    """Fills every list of one user, who runs a venue and is also a client of other venues."""

    def __init__(self, factory, create_client, session_factory, gateways):
        self._factory = factory
        self._create_client = create_client
        self._session_factory = session_factory
        self._gateways = gateways
        self._venue = VenueDriver(factory, create_client)
        self._event = self._venue.create_event()
        self._service = factory.create_service()
        self._teacher = self._create_chat_user(factory.get_owner(self._service))
        self.viewer = self._create_chat_user(self._venue.user)
        self._card_method = create_card_method(self.viewer.client)
        self.url_values = {
            "card_id": self._card_method["cardId"],
            "event_id": self._event["id"],
            "feed_url": self.viewer.client.put("/calendar-feed").json()["url"],
            "peer_id": self._teacher.id,
            "provider_id": self._venue.provider.id,
        }

    def add_items(self, index):
        """Each call uses new users and rooms, so that no related row is already in the session."""
        peer = VenueDriver(self._factory, self._create_client)
        self._add_purchases(peer)
        self._add_sales(peer, index)
        self._add_messages(peer)
        self._factory.create_service()
        create_card_method(self.viewer.client)
        blocked_provider = self._factory.create_provider(kind=ProviderKind.MUSICIAN)
        self.viewer.client.put(f"/blocked-users/{blocked_provider.user_id}")

    def _add_purchases(self, peer):
        client = self.viewer.client
        room = self._factory.create_room(peer.provider, instant_booking=False)
        book_slot(client, room, "01-12 10:00", payment_method=self._card_method)
        answer_request(peer.client, book_slot(client, room, "01-12 12:00"), "decline")
        [ticket] = buy_tickets(client, peer.create_event(roomId=str(room.id)))
        transfer_ticket(client, ticket, self._factory.create_user().handle).raise_for_status()

    def _add_sales(self, peer, index):
        venue = self._venue
        room = self._factory.create_room(venue.provider, instant_booking=False)
        book_series(peer.client, room, "01-12 10:00", 2)
        answer_request(venue.client, book_slot(peer.client, room, "01-12 12:00"), "decline")
        booking = book_slot(peer.client, room, "01-12 14:00")
        answer_request(venue.client, booking, "accept")
        reschedule_booking(peer.client, booking, "01-12 16:00", price_hkd=200).raise_for_status()
        venue.create_event(roomId=str(room.id), **build_event_times("01-12 20:00"))
        buy_tickets(peer.client, self._event)

        now = self._gateways.get_current_time()
        columns = {"provider_id": venue.provider.id, "created_at": now}
        self._factory.insert_row(
            Review(
                booking_id=UUID(booking["id"]), author_id=peer.user.id, stars=5, text="", **columns
            )
        )
        self._factory.insert_row(
            Payout(
                payout_date=parse_time(f"01-0{index + 1} 12:00").date(),
                amount_hkd=100,
                holder_name="Dockside",
                bank_code="004",
                account_number="123456789",
                **columns,
            )
        )

    def _add_messages(self, peer):
        self._create_chat_user(peer.user).send_image(self.viewer)
        self._teacher.send_image(self.viewer)
        service = self._factory.create_service(self._service.provider)
        send_offer(self._teacher, self.viewer, service)

    def _create_chat_user(self, user):
        return ChatUser(user, self._create_client(user), self._session_factory, self._gateways)


def list_paged_paths(api):
    """Return the path of each GET route whose response has `items`."""
    specification = api.openapi()
    page_references = [
        {"$ref": f"#/components/schemas/{name}"}
        for name, schema in specification["components"]["schemas"].items()
        if "items" in schema.get("properties", {})
    ]
    return [
        path
        for path, operations in specification["paths"].items()
        if "get" in operations
        for response in operations["get"]["responses"].values()
        for content in response.get("content", {}).values()
        if content.get("schema") in page_references
    ]


def measure_lists(filler, urls):
    measurements = {}
    for url in urls:
        with record_statements() as statements:
            response = filler.viewer.client.get(url.format(**filler.url_values))
        measurements[url] = Measurement(len(statements), len(response.raise_for_status().content))
    return measurements


def test_longer_lists_run_no_more_queries(api, create_client, factory, gateways, session_factory):
    urls = [*list_paged_paths(api), *OTHER_LIST_URLS]
    filler = ListFiller(factory, create_client, session_factory, gateways)
    filler.add_items(0)
    short = measure_lists(filler, urls)

    filler.add_items(1)
    filler.add_items(2)
    long = measure_lists(filler, urls)

    assert short["/tickets"].query_count > 0
    # A new list route fails here until ListFiller adds items to it.
    assert [url for url in urls if long[url].byte_count <= short[url].byte_count] == []
    assert [url for url in urls if long[url].query_count > short[url].query_count] == []
