from tests.access.rule_types import Audience, OwnerRequest, Rule
from tests.support.offers import build_offer_body, send_offer


def build_send_request(objects):
    # Anyone can write to a provider, so only the ownership of the service decides the answer.
    body = build_offer_body(objects.venue_owner, objects.service)
    return OwnerRequest(objects.teacher, [], json=body)


def build_recipient_request(objects):
    offer = send_offer(objects.teacher, objects.student, objects.service)
    return OwnerRequest(objects.student, [offer["id"]])


def build_sender_request(objects):
    return OwnerRequest(objects.teacher, build_recipient_request(objects).path_values)


RULES = {
    "POST /offers": Rule(Audience.PROVIDER, build_send_request),
    "POST /offers/{offer_id}/accept": Rule(Audience.USER, build_recipient_request),
    "POST /offers/{offer_id}/decline": Rule(Audience.USER, build_recipient_request),
    "POST /offers/{offer_id}/withdraw": Rule(Audience.PROVIDER, build_sender_request),
}
