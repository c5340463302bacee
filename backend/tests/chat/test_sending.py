from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from harbour_jam.auth.errors import RateLimitedError
from harbour_jam.chat.errors import MessagingNotAllowedError
from harbour_jam.chat.policy import MESSAGE_LIMIT, NEW_THREAD_LIMIT
from harbour_jam.users.models import UserStatus
from tests.support.checkout import book_slot


def test_message_is_emitted_to_both_members(student, teacher):
    message = student.send_text(teacher, "星期四得唔得？")

    assert message["state"] == "sent"
    assert teacher.list_events("message:new") == student.list_events("message:new") == [message]


def test_reply_joins_the_same_thread(student, teacher):
    question = student.send_text(teacher, "Hello")

    assert teacher.send_text(student, "Hi")["threadId"] == question["threadId"]


def test_provider_can_write_first_to_its_client(student, teacher, service):
    book_slot(student.client, service, "01-12 10:00")

    assert teacher.send_text(student, "See you")["state"] == "sent"


def test_provider_cannot_write_first_to_the_client_of_another(student, service, create_teacher):
    book_slot(student.client, service, "01-12 10:00")

    with pytest.raises(MessagingNotAllowedError):
        create_teacher().send_text(student, "Want lessons?")


def test_provider_cannot_reply_to_a_blocked_message(student, teacher):
    student.send_text(teacher, "block")

    with pytest.raises(MessagingNotAllowedError):
        teacher.send_text(student, "Hi")


def test_client_cannot_write_to_another_client(student, create_chat_user):
    with pytest.raises(MessagingNotAllowedError):
        student.send_text(create_chat_user(), "Hello")


def test_provider_cannot_write_to_itself(teacher):
    with pytest.raises(MessagingNotAllowedError):
        teacher.send_text(teacher, "Hello")


def test_suspended_provider_receives_no_message(student, teacher, factory):
    factory.update_row(teacher.user, status=UserStatus.SUSPENDED)

    with pytest.raises(MessagingNotAllowedError):
        student.send_text(teacher, "Hello")


def test_simultaneous_resends_are_delivered_and_counted_once(student, teacher):
    client_id = uuid4()

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(lambda _: student.send_text(teacher, "Hi", clientId=client_id), range(8)))

    assert len(teacher.list_events("message:new")) == teacher.count_unread() == 1


def test_simultaneous_first_messages_create_one_thread(teacher, create_teacher):
    colleague = create_teacher()

    with ThreadPoolExecutor(2) as executor:
        first = executor.submit(teacher.send_text, colleague, "Hi")
        second = executor.submit(colleague.send_text, teacher, "Hi")

    assert first.result()["threadId"] == second.result()["threadId"]


def test_message_limit_ends_with_its_window(student, teacher, clock):
    for _ in range(MESSAGE_LIMIT.max_count):
        student.send_text(teacher, "Hello")

    clock.advance_time(seconds=59)
    with pytest.raises(RateLimitedError):
        student.send_text(teacher, "Hello")

    clock.advance_time(seconds=1)
    assert student.send_text(teacher, "Hello")["state"] == "sent"


def test_thread_beyond_the_hourly_limit_is_refused(student, create_teacher):
    for _ in range(NEW_THREAD_LIMIT.max_count):
        student.send_text(create_teacher(), "Hello")

    with pytest.raises(RateLimitedError):
        student.send_text(create_teacher(), "Hello")
