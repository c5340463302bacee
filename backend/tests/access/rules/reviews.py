from tests.access.rule_types import Audience, OwnerRequest, Rule
from tests.support.bookings import submit_review


def build_review_request(objects):
    body = {"bookingId": objects.completed_booking["id"], "stars": 5}
    return OwnerRequest(objects.student, [], json=body)


def build_lookup_request(objects):
    submit_review(objects.student.client, objects.completed_booking)
    return OwnerRequest(objects.student, [objects.completed_booking["id"]])


def build_reply_request(objects):
    review = submit_review(objects.student.client, objects.completed_booking).json()
    return OwnerRequest(objects.teacher, [review["id"]], json={"text": "Thank you"})


RULES = {
    "GET /providers/{provider_id}/reviews": Rule(Audience.USER, is_shared=True),
    "GET /bookings/{booking_id}/review": Rule(Audience.USER, build_lookup_request),
    "POST /reviews": Rule(Audience.USER, build_review_request),
    "POST /reviews/{review_id}/reply": Rule(Audience.USER, build_reply_request),
}
