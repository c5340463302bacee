from tests.access.rule_types import Audience, OwnerRequest, Rule
from tests.access.rules.bookings import allow_client
from tests.support.checkout import hold_slot


def build_series_request(objects):
    hold = hold_slot(objects.student.client, objects.service, "01-12 12:00")
    return OwnerRequest(objects.student, [hold["id"]], json={"weekCount": 3})


# Another user's hold is reported as expired, like one that does not exist.
HOLDER_RULE = Rule(Audience.USER, build_series_request, refusal_statuses=(409,))

RULES = {
    "PUT /bookings/{booking_id}/series": HOLDER_RULE,
    "DELETE /bookings/{booking_id}/series": HOLDER_RULE,
    "GET /bookings/{booking_id}/series/refund-quote": allow_client(),
    "POST /bookings/{booking_id}/series/cancel": allow_client(json={"refundHKD": 400}),
}
