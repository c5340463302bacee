from tests.access.rule_types import Audience, OwnerRequest, Rule


def build_blocked_message_request(objects):
    return OwnerRequest(
        objects.student, [objects.student.send_text(objects.teacher, "block")["id"]]
    )


def build_report_request(objects):
    message = objects.student.send_text(objects.teacher, "Hello")
    body = {"targetType": "message", "targetId": message["id"], "reason": "spam"}
    return OwnerRequest(objects.teacher, [], json=body)


# A thread or block is addressed by the other user, so it is always the caller's own.
RULES = {
    "message:send": Rule(Audience.USER),
    "thread:read": Rule(Audience.USER),
    "GET /threads": Rule(Audience.USER),
    "GET /threads/{peer_id}": Rule(Audience.USER, is_shared=True),
    "GET /threads/{peer_id}/messages": Rule(Audience.USER, is_shared=True),
    "GET /messages/unread-count": Rule(Audience.USER),
    "DELETE /messages/{message_id}": Rule(Audience.USER, build_blocked_message_request),
    "POST /messages/{message_id}/review-request": Rule(
        Audience.USER, build_blocked_message_request
    ),
    "POST /reports": Rule(Audience.USER, build_report_request),
    "GET /blocked-users": Rule(Audience.USER),
    "PUT /blocked-users/{user_id}": Rule(Audience.USER, is_shared=True),
    "DELETE /blocked-users/{user_id}": Rule(Audience.USER, is_shared=True),
}
