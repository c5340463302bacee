from uuid import uuid4

from tests.access.rule_types import Audience, OwnerRequest, Rule
from tests.support.checkout import create_wallet_method
from tests.support.ticketing import build_event_body, buy_tickets, confirm_order, hold_tickets


def create_event(objects, **fields):
    url = f"/business/events/{uuid4()}"
    response = objects.venue_owner.client.put(url, json=build_event_body() | fields)
    return response.raise_for_status().json()


def build_event_request(objects):
    return OwnerRequest(objects.venue_owner, [create_event(objects)["id"]])


def build_draft_request(objects):
    draft = create_event(objects, isPublished=False)
    return OwnerRequest(objects.venue_owner, [draft["id"]], json=build_event_body())


def build_refund_request(objects):
    event = create_event(objects)
    order = hold_tickets(objects.student.client, event)
    confirm_order(objects.student.client, order)
    return OwnerRequest(objects.venue_owner, [event["id"], order["id"]])


def build_check_in_request(objects):
    event = create_event(objects)
    [ticket] = buy_tickets(objects.student.client, event)
    body = {"code": ticket["code"], "scanId": str(uuid4())}
    return OwnerRequest(objects.venue_owner, [event["id"]], json=body)


def build_order_request(objects):
    order = hold_tickets(objects.student.client, create_event(objects))
    body = {"paymentMethod": create_wallet_method()}
    return OwnerRequest(objects.student, [order["id"]], json=body)


def build_ticket_request(objects):
    [ticket] = buy_tickets(objects.student.client, create_event(objects))
    recipient = {"handle": objects.teacher.user.handle}
    return OwnerRequest(objects.student, [ticket["id"]], json=recipient, params=recipient)


RULES = {
    "GET /events": Rule(Audience.USER),
    "GET /events/{event_id}": Rule(Audience.USER, is_shared=True),
    "POST /events/{event_id}/orders": Rule(Audience.USER, is_shared=True),
    "DELETE /orders/{order_id}/hold": Rule(Audience.USER, build_order_request),
    "POST /orders/{order_id}/confirm": Rule(Audience.USER, build_order_request),
    "GET /tickets": Rule(Audience.USER),
    "GET /tickets/{ticket_id}": Rule(Audience.USER, build_ticket_request),
    "GET /tickets/{ticket_id}/recipient": Rule(Audience.USER, build_ticket_request),
    "POST /tickets/{ticket_id}/transfer": Rule(Audience.USER, build_ticket_request),
    "GET /business/events": Rule(Audience.VENUE),
    "GET /business/events/{event_id}": Rule(Audience.VENUE, build_event_request),
    "PUT /business/events/{event_id}": Rule(Audience.VENUE, build_draft_request),
    "DELETE /business/events/{event_id}": Rule(Audience.VENUE, build_draft_request),
    "POST /business/events/{event_id}/cancel": Rule(Audience.VENUE, build_event_request),
    "GET /business/events/{event_id}/attendees": Rule(Audience.VENUE, build_event_request),
    "POST /business/events/{event_id}/check-ins": Rule(Audience.VENUE, build_check_in_request),
    "POST /business/events/{event_id}/orders/{order_id}/refund": Rule(
        Audience.VENUE, build_refund_request
    ),
}
