import pytest

from harbour_jam.chat.policy import REPORT_LIMIT
from harbour_jam.reviews.models import Review
from tests.support.checkout import book_slot


@pytest.fixture
def review(factory, student, service, clock):
    return factory.insert_row(
        Review(
            booking_id=book_slot(student.client, service, "01-12 10:00")["id"],
            author_id=student.id,
            provider_id=service.provider_id,
            stars=1,
            text="Late",
            reply="Untrue",
            created_at=clock.now,
        )
    )


def send_report(reporter, target_type, target_id):
    body = {"targetType": target_type, "targetId": str(target_id), "reason": "spam"}
    return reporter.client.post("/reports", json=body)


def test_message_report_flags_its_sender(student, teacher, list_flags):
    send_report(teacher, "message", student.send_text(teacher, "Hello")["id"])

    assert list_flags() == [("message", "spam", student.id)]


def test_third_user_cannot_report_a_message(student, teacher, create_chat_user):
    message = student.send_text(teacher, "Hello")

    assert send_report(create_chat_user(), "message", message["id"]).status_code == 404


def test_review_report_flags_its_author(student, teacher, review, list_flags):
    send_report(teacher, "review", review.id)

    assert list_flags() == [("review", "spam", student.id)]


def test_report_on_own_review_flags_the_author_of_the_reply(student, teacher, review, list_flags):
    send_report(student, "review", review.id)

    assert list_flags() == [("review", "spam", teacher.id)]


def test_repeated_profile_report_opens_one_flag(student, teacher, list_flags):
    send_report(student, "profile", teacher.id)
    send_report(student, "profile", teacher.id)

    assert list_flags() == [("profile", "spam", teacher.id)]


def test_report_beyond_the_hourly_limit_is_refused(student, teacher, factory):
    for _ in range(REPORT_LIMIT.max_count):
        send_report(student, "profile", factory.create_user().id).raise_for_status()

    assert send_report(student, "profile", teacher.id).status_code == 429


def test_review_request_beyond_the_hourly_limit_is_refused(student, teacher):
    messages = [student.send_text(teacher, "block") for _ in range(REPORT_LIMIT.max_count + 1)]

    status_codes = [
        student.client.post(f"/messages/{message['id']}/review-request").status_code
        for message in messages
    ]

    assert status_codes == [200] * REPORT_LIMIT.max_count + [429]
