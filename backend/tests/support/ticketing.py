"""The HTTP calls that the app makes for venues, buyers and holders."""

from datetime import timedelta
from uuid import uuid4

from harbour_jam.providers.codes import ProviderKind
from harbour_jam.users.models import UserRole
from tests.support.checkout import create_wallet_method
from tests.support.times import parse_time


def build_entry_type(name="Standing", *, price_hkd=200, quota=150):
    return {"name": name, "priceHKD": price_hkd, "quota": quota}


def build_event_times(start):
    starts_at = parse_time(start)
    return {"start": starts_at.isoformat(), "end": (starts_at + timedelta(hours=3)).isoformat()}


def build_event_body():
    return {
        "title": "Indie Night",
        "capacity": 150,
        "entryTypes": [build_entry_type()],
        "isPublished": True,
        **build_event_times("01-23 20:00"),
    }


class VenueDriver:
    """A venue with a signed-in client."""

    def __init__(self, factory, create_client):
        self.user = factory.create_user(role=UserRole.VENUE)
        self.provider = factory.create_provider(kind=ProviderKind.VENUE, user=self.user)
        self.client = create_client(self.user)

    def request_event(self, **fields):
        return self.edit_event(build_event_body() | {"id": uuid4()}, **fields)

    def create_event(self, **fields):
        return self.request_event(**fields).raise_for_status().json()

    def edit_event(self, event, **fields):
        body = event | {"id": None, "isPublished": True} | fields
        return self.client.put(f"/business/events/{event['id']}", json=body)

    def get_event(self, event):
        return self.client.get(f"/business/events/{event['id']}").raise_for_status().json()

    def cancel_event(self, event):
        return self.client.post(f"/business/events/{event['id']}/cancel")

    def list_attendees(self, event, **parameters):
        response = self.client.get(f"/business/events/{event['id']}/attendees", params=parameters)
        return response.raise_for_status().json()["items"]

    def request_first_refund(self, event):
        order_id = self.list_attendees(event)[0]["order"]["id"]
        return self.client.post(f"/business/events/{event['id']}/orders/{order_id}/refund")

    def refund_first_order(self, event):
        self.request_first_refund(event).raise_for_status()

    def scan_code(self, event, code, *, scan_id=None):
        body = {"code": code, "scanId": str(scan_id or uuid4())}
        response = self.client.post(f"/business/events/{event['id']}/check-ins", json=body)
        return response.raise_for_status().json()


def request_order(client, event, *quantities):
    """quantities follow the order of the event's entry types. The default is one of the first."""
    pairs = zip(event["entryTypes"], quantities or [1], strict=False)
    body = {"quantities": {entry["id"]: quantity for entry, quantity in pairs if quantity}}
    return client.post(f"/events/{event['id']}/orders", json=body)


def hold_tickets(client, event, *quantities):
    return request_order(client, event, *quantities).raise_for_status().json()


def confirm_order(client, order, payment_method=None):
    body = {"paymentMethod": payment_method or create_wallet_method()}
    return client.post(f"/orders/{order['id']}/confirm", json=body)


def buy_tickets(client, event, *quantities):
    order = hold_tickets(client, event, *quantities)
    return confirm_order(client, order).raise_for_status().json()["tickets"]


def transfer_ticket(client, ticket, handle):
    return client.post(f"/tickets/{ticket['id']}/transfer", json={"handle": handle})


def list_tickets(client):
    return client.get("/tickets").raise_for_status().json()["items"]


def list_ticket_statuses(client):
    return [ticket["status"] for ticket in list_tickets(client)]


def get_remaining_count(client, event):
    return client.get(f"/events/{event['id']}").raise_for_status().json()["remainingCount"]
