from tests.access.rule_types import Audience, OwnerRequest, Rule
from tests.support.checkout import create_card_method


def build_card_request(objects):
    return OwnerRequest(objects.student, [create_card_method(objects.student.client)["cardId"]])


RULES = {
    "GET /cards": Rule(Audience.USER),
    "POST /cards": Rule(Audience.USER),
    "DELETE /cards/{card_id}": Rule(Audience.USER, build_card_request),
    "POST /cards/{card_id}/default": Rule(Audience.USER, build_card_request),
    "GET /cards/{card_id}/usage": Rule(Audience.USER, build_card_request),
    "GET /payments": Rule(Audience.USER),
}
