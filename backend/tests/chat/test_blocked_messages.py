from uuid import uuid4

import pytest

from harbour_jam.gateways.moderator import BlockReason


def test_blocked_message_is_visible_only_to_its_sender(student, teacher):
    student.send_text(teacher, "Hello")
    student.send_text(teacher, "block")

    assert student.list_texts(teacher) == ["Hello", "block"]
    assert teacher.list_texts(student) == ["Hello"]


def test_blocked_message_is_not_the_preview_of_the_recipient(student, teacher):
    student.send_text(teacher, "Hello")
    student.send_text(teacher, "block")

    assert teacher.list_threads()[0]["lastMessage"]["text"] == "Hello"


def test_blocked_first_message_reveals_no_thread(student, teacher):
    student.send_text(teacher, "block")

    assert (teacher.list_threads(), teacher.count_unread()) == ([], 0)


@pytest.mark.parametrize(
    "fragments", [["9123", "4567"], ["九一二三", "ok?", "四五六七"], "91234567"]
)
def test_fragment_that_completes_a_phone_number_is_blocked(student, teacher, fragments):
    *_, last_message = [student.send_text(teacher, fragment) for fragment in fragments]

    assert last_message["reason"] == "contact_details"


def test_blocked_fragment_is_blocked_again(student, teacher):
    student.send_text(teacher, "9123")
    student.send_text(teacher, "4567")

    assert student.send_text(teacher, "4567")["state"] == "blocked"


def test_numbers_from_two_senders_are_not_joined(student, teacher):
    student.send_text(teacher, "9123")

    assert teacher.send_text(student, "4567")["state"] == "sent"


@pytest.mark.parametrize(("minutes", "expected_state"), [(30, "blocked"), (31, "sent")])
def test_numbers_are_joined_for_thirty_minutes(student, teacher, clock, minutes, expected_state):
    student.send_text(teacher, "9123")
    clock.advance_time(minutes=minutes)

    assert student.send_text(teacher, "4567")["state"] == expected_state


@pytest.mark.parametrize("reason", [BlockReason.THREAT, BlockReason.SCAM])
def test_severe_block_opens_a_flag_at_once(student, teacher, gateways, list_flags, reason):
    gateways.moderator.text_reason = reason

    student.send_text(teacher, "block")

    assert list_flags() == [("message", reason, student.id)]


@pytest.mark.parametrize(("block_count", "expected_flag_count"), [(2, 0), (3, 1), (6, 1)])
def test_three_blocks_in_any_threads_open_one_flag(
    student, create_teacher, list_flags, block_count, expected_flag_count
):
    for _ in range(block_count):
        student.send_text(create_teacher(), "block")

    assert list_flags() == [("profile", "repeated_blocks", student.id)] * expected_flag_count


@pytest.mark.parametrize(("hours", "expected_flag_count"), [(23.9, 1), (24, 0)])
def test_block_counts_for_24_hours(student, teacher, clock, list_flags, hours, expected_flag_count):
    student.send_text(teacher, "block")
    clock.advance_time(hours=hours)

    student.send_text(teacher, "block")
    student.send_text(teacher, "block")

    assert len(list_flags()) == expected_flag_count


def test_resent_block_counts_once(student, teacher, list_flags):
    client_id = uuid4()

    for _ in range(3):
        student.send_text(teacher, "block", clientId=client_id)

    assert list_flags() == []


def test_discarded_message_leaves_the_thread(student, teacher):
    message = student.send_text(teacher, "block")

    student.client.delete(f"/messages/{message['id']}")

    assert student.list_texts(teacher) == []


def test_discarded_blocks_still_open_a_flag(student, teacher, list_flags):
    for _ in range(3):
        message = student.send_text(teacher, "block")
        student.client.delete(f"/messages/{message['id']}").raise_for_status()

    assert len(list_flags()) == 1


def test_delivered_message_cannot_be_discarded(student, teacher):
    message = student.send_text(teacher, "Hello")

    assert student.client.delete(f"/messages/{message['id']}").status_code == 404


def test_repeated_review_request_opens_one_flag(student, teacher, list_flags):
    message = student.send_text(teacher, "block")

    for _ in range(2):
        student.client.post(f"/messages/{message['id']}/review-request").raise_for_status()

    assert list_flags() == [("message", "review_requested", student.id)]


def test_recipient_cannot_request_a_review(student, teacher):
    message = student.send_text(teacher, "block")

    assert teacher.client.post(f"/messages/{message['id']}/review-request").status_code == 404
