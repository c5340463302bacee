import pytest

from harbour_jam.users.models import UserStatus


@pytest.fixture(autouse=True)
def stop_moderator(gateways):
    gateways.moderator.is_available = False


@pytest.fixture
def restore_moderator(gateways, clock, run_jobs):
    def restore_and_run_jobs(*, after_sec=60):
        gateways.moderator.is_available = True
        clock.advance_time(seconds=after_sec)
        run_jobs()
        run_jobs()

    return restore_and_run_jobs


def list_emitted_texts(chat_user):
    return [message["text"] for message in chat_user.list_events("message:new")]


def test_nothing_is_delivered_during_an_outage(student, teacher, clock, run_jobs):
    message = student.send_text(teacher, "Hello")
    clock.advance_time(hours=1)
    run_jobs()

    assert message["state"] == "pending"
    assert list_emitted_texts(teacher) == teacher.list_texts(student) == []


def test_pending_messages_arrive_once_and_in_order(student, teacher, restore_moderator):
    texts = ["Intro", "Verse", "Chorus"]
    for text in texts:
        student.send_text(teacher, text)

    restore_moderator()

    assert list_emitted_texts(teacher) == teacher.list_texts(student) == texts


def test_new_message_does_not_overtake_a_pending_one(student, teacher, gateways):
    student.send_text(teacher, "Intro")
    gateways.moderator.is_available = True

    student.send_text(teacher, "Verse")

    assert list_emitted_texts(teacher) == teacher.list_texts(student) == ["Intro", "Verse"]


def test_text_waits_for_a_pending_image(student, teacher, gateways, restore_moderator):
    student.send_image(teacher)
    gateways.moderator.is_available = True
    assert student.send_text(teacher, "This one")["state"] == "pending"

    restore_moderator()

    assert [message["kind"] for message in teacher.list_events("message:new")] == ["image", "text"]


def test_late_block_reaches_only_the_sender(student, teacher, restore_moderator):
    student.send_text(teacher, "block")

    restore_moderator()

    assert len(student.list_events("message:blocked")) == 1
    assert list_emitted_texts(teacher) == []


def test_number_split_during_an_outage_is_blocked(student, teacher, restore_moderator):
    student.send_text(teacher, "9123")
    student.send_text(teacher, "4567")

    restore_moderator(after_sec=7200)

    assert teacher.list_texts(student) == ["9123"]


@pytest.mark.parametrize(("after_sec", "expected_texts"), [(9, []), (10, ["Hello"])])
def test_second_failure_doubles_the_retry_delay(
    student, teacher, clock, run_jobs, restore_moderator, after_sec, expected_texts
):
    student.send_text(teacher, "Hello")
    clock.advance_time(seconds=5)
    run_jobs()

    restore_moderator(after_sec=after_sec)

    assert teacher.list_texts(student) == expected_texts


def test_blocking_the_sender_stops_a_pending_message(student, teacher, restore_moderator):
    student.send_text(teacher, "Hello")
    teacher.client.put(f"/blocked-users/{student.id}").raise_for_status()

    restore_moderator()

    assert teacher.list_texts(student) == []


def test_suspending_the_sender_stops_a_pending_message(
    student, teacher, factory, restore_moderator
):
    student.send_text(teacher, "Hello")
    factory.update_row(student.user, status=UserStatus.SUSPENDED)

    restore_moderator()

    assert teacher.list_texts(student) == []
