from uuid import UUID

import pytest

from harbour_jam.gateways.moderator import BlockReason
from harbour_jam.media.models import MediaImage
from tests.support.admin import list_audit_actions, report_content
from tests.support.bookings import list_notification_kinds, submit_review
from tests.support.images import request_upload, upload_image


@pytest.fixture
def decide_first_flag(admin_browser):
    def submit_decision(decision, **fields):
        flag_id = admin_browser.list_queue_ids("/flags")[0]
        return admin_browser.submit_form(f"/flags/{flag_id}", decision=decision, **fields)

    return submit_decision


@pytest.fixture
def reported_message(student, teacher):
    student.send_text(teacher, "Earlier message")
    message = student.send_text(teacher, "Rude message")
    report_content(teacher, "message", message["id"])
    return message


@pytest.fixture
def review(client, completed_booking):
    submit_review(client, completed_booking, stars=1, text="Rude review").raise_for_status()
    return client.get(f"/providers/{completed_booking['provider']['id']}/reviews").json()["items"][
        0
    ]


def test_queue_is_ordered_by_severity_then_age(admin_browser, clock, student, teacher):
    for reason in ("spam", "threat", "harassment", "scam"):
        report_content(student, "profile", teacher.id, reason)
        clock.advance_time(minutes=1)

    html = admin_browser.read_page("/flags")

    indexes = [html.index(f"<strong>{name}<") for name in ("Threat", "Scam", "Harassment", "Spam")]
    assert indexes == sorted(indexes)


def test_repeated_report_opens_one_flag(admin_browser, reported_message, teacher):
    report_content(teacher, "message", reported_message["id"])

    assert len(admin_browser.list_queue_ids("/flags")) == 1


def test_flag_shows_the_nearby_messages(admin_browser, reported_message):
    assert "Earlier message" in admin_browser.read_page("/flags")


def test_profile_report_shows_the_conversation_up_to_the_report(
    admin_browser, clock, student, teacher
):
    student.send_text(teacher, "Earlier message")
    report_content(teacher, "profile", student.id)
    clock.advance_time(minutes=1)
    student.send_text(teacher, "Later message")

    html = admin_browser.read_page("/flags")

    assert "Earlier message" in html
    assert "Later message" not in html


def test_flag_for_repeated_blocks_shows_the_blocked_messages(admin_browser, student, teacher):
    for _ in range(3):
        student.send_text(teacher, "Mental block")

    assert admin_browser.read_page("/flags").count("Mental block") == 3


def test_dismissal_keeps_the_message(decide_first_flag, reported_message, student, teacher):
    assert decide_first_flag("dismiss").status_code == 303
    assert "Rude message" in teacher.list_texts(student)


def test_removal_erases_the_message(decide_first_flag, reported_message, student, teacher):
    decide_first_flag("remove")

    assert teacher.list_texts(student) == ["Earlier message", None]


def test_removal_resolves_the_other_flags_on_the_message(
    admin_browser, decide_first_flag, reported_message, teacher
):
    report_content(teacher, "message", reported_message["id"], "spam")

    decide_first_flag("remove")

    assert admin_browser.list_queue_ids("/flags") == []


def test_decision_is_audited(decide_first_flag, reported_message, session_factory):
    decide_first_flag("remove")

    assert list_audit_actions(session_factory) == ["content_removed"]


def test_reporter_is_notified(decide_first_flag, gateways, reported_message, teacher):
    decide_first_flag("dismiss")

    assert list_notification_kinds(gateways, teacher) == ["report_reviewed"]


def test_second_admin_is_told_that_it_is_resolved(
    decide_first_flag, reported_message, second_admin_browser
):
    [flag_id] = second_admin_browser.list_queue_ids("/flags")
    decide_first_flag("dismiss")

    response = second_admin_browser.submit_form(f"/flags/{flag_id}", decision="remove")

    assert "Already resolved" in response.text


def test_release_delivers_a_blocked_message(decide_first_flag, student, teacher):
    message = student.send_text(teacher, "Which block is the studio in?")
    student.client.post(f"/messages/{message['id']}/review-request").raise_for_status()

    decide_first_flag("release")

    assert teacher.list_texts(student) == ["Which block is the studio in?"]


@pytest.mark.parametrize(
    ("decision", "expected_kind"), [("release", "message_released"), ("dismiss", "block_upheld")]
)
def test_sender_is_told_the_outcome_of_a_review(
    decide_first_flag, gateways, student, teacher, decision, expected_kind
):
    message = student.send_text(teacher, "Which block is the studio in?")
    student.client.post(f"/messages/{message['id']}/review-request").raise_for_status()

    decide_first_flag(decision)

    assert list_notification_kinds(gateways, student) == [expected_kind]


def test_delivered_message_cannot_be_released(decide_first_flag, reported_message):
    assert decide_first_flag("release").status_code == 422


def test_admin_opens_the_image_of_a_nudity_flag(admin_browser, gateways, student):
    gateways.moderator.image_reason = BlockReason.NUDITY
    image_id = request_upload(student.client).json()["context"]["imageId"]
    [flag_id] = admin_browser.list_queue_ids("/flags")

    assert admin_browser.client.get(f"/flags/{flag_id}/images/{image_id}").status_code == 200


@pytest.mark.parametrize(("is_decided", "file_count"), [(False, 2), (True, 0)])
def test_flagged_image_is_kept_until_the_decision(
    clock, decide_first_flag, gateways, run_jobs, student, tmp_path, is_decided, file_count
):
    gateways.moderator.image_reason = BlockReason.NUDITY
    request_upload(student.client)
    if is_decided:
        decide_first_flag("dismiss")

    clock.advance_time(days=7)
    run_jobs()

    assert len(list(tmp_path.rglob("*.jpg"))) == file_count


def test_admin_cannot_open_an_image_outside_the_evidence(admin_browser, reported_message, student):
    image_id = upload_image(student.client, purpose="chat")["id"]
    [flag_id] = admin_browser.list_queue_ids("/flags")

    assert admin_browser.client.get(f"/flags/{flag_id}/images/{image_id}").status_code == 404


def test_removing_a_review_recomputes_the_rating(
    client, decide_first_flag, review, service, teacher
):
    report_content(teacher, "review", review["id"])

    decide_first_flag("remove")

    assert client.get(f"/providers/{service.provider_id}").json()["ratingCount"] == 0


def test_removing_a_reply_keeps_the_review(decide_first_flag, review, service, student, teacher):
    teacher.client.post(f"/reviews/{review['id']}/reply", json={"text": "No"}).raise_for_status()
    report_content(student, "review", review["id"])

    decide_first_flag("remove")

    [kept_review] = student.client.get(f"/providers/{service.provider_id}/reviews").json()["items"]
    assert (kept_review["text"], kept_review["reply"]) == ("Rude review", None)


def test_only_the_selected_profile_photo_is_removed(
    decide_first_flag, factory, service, student, teacher
):
    photo_ids = [UUID(upload_image(teacher.client)["id"]) for _ in range(2)]
    for photo_id in photo_ids:
        factory.update_row(MediaImage(id=photo_id), attachment_count=1)
    factory.update_row(service.provider, photo_ids=photo_ids)
    report_content(student, "profile", teacher.id)

    decide_first_flag("remove", image_ids=str(photo_ids[0]))

    photos = student.client.get(f"/providers/{service.provider_id}").json()["photos"]
    assert [photo["id"] for photo in photos] == [str(photo_ids[1])]
