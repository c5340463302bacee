from tests.access.rule_types import Audience, OwnerRequest, Rule
from tests.support.checkout import book_slot


def build_notification_request(objects):
    book_slot(objects.student.client, objects.service, "01-12 12:00")
    [notification] = objects.student.client.get("/notifications").json()["items"]
    return OwnerRequest(objects.student, [notification["id"]])


RULES = {
    "GET /notifications": Rule(Audience.USER),
    "GET /notifications/summary": Rule(Audience.USER),
    "POST /notifications/read": Rule(Audience.USER),
    "POST /notifications/{notification_id}/read": Rule(Audience.USER, build_notification_request),
    "GET /notifications/settings": Rule(Audience.USER),
    "PATCH /notifications/settings": Rule(Audience.USER),
}
