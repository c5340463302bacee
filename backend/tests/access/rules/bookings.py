from tests.access.rule_types import Audience, OwnerRequest, Rule
from tests.support.checkout import create_wallet_method, hold_slot

START = {"start": "2027-01-12T12:00:00+08:00"}
NEW_START = {"start": "2027-01-13T12:00:00+08:00"}
WALLET = {"paymentMethod": create_wallet_method()}


def allow_client(**options):
    return Rule(
        Audience.USER,
        lambda objects: OwnerRequest(objects.student, [objects.booking["id"]], **options),
    )


def build_answer_request(objects):
    return OwnerRequest(objects.teacher, [objects.booking["id"]], json=START)


def build_hold_request(objects):
    hold = hold_slot(objects.student.client, objects.service, "01-12 12:00")
    return OwnerRequest(objects.student, [hold["id"]], json=WALLET)


RULES = {
    "GET /bookings": Rule(Audience.USER),
    "POST /bookings": Rule(Audience.USER),
    "DELETE /bookings/{booking_id}/hold": Rule(Audience.USER, build_hold_request),
    # Another user's hold is reported as expired, like one that does not exist.
    "POST /bookings/{booking_id}/confirm": Rule(
        Audience.USER, build_hold_request, refusal_statuses=(409,)
    ),
    "POST /bookings/{booking_id}/accept": Rule(Audience.USER, build_answer_request),
    "POST /bookings/{booking_id}/decline": Rule(Audience.USER, build_answer_request),
    "GET /bookings/{booking_id}": allow_client(),
    "GET /bookings/{booking_id}/refund-quote": allow_client(),
    "POST /bookings/{booking_id}/cancel": allow_client(json={"refundHKD": 400}),
    "GET /bookings/{booking_id}/slots": allow_client(params={"date": "2027-01-13"}),
    "GET /bookings/{booking_id}/reschedule-quote": allow_client(params=NEW_START),
    "POST /bookings/{booking_id}/reschedule": allow_client(json=NEW_START | {"priceHKD": 400}),
    "DELETE /bookings/{booking_id}/reschedule": allow_client(),
    "PUT /bookings/{booking_id}/payment-method": allow_client(json=WALLET),
    "POST /bookings/{booking_id}/problem-report": allow_client(json={"reason": "no_show"}),
}
