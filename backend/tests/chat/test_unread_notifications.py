import pytest


@pytest.fixture
def list_emails_after(clock, gateways, run_jobs):
    def run_jobs_and_list_emails(*, minutes):
        clock.advance_time(minutes=minutes)
        run_jobs()
        return gateways.mailer.sent_emails

    return run_jobs_and_list_emails


@pytest.mark.parametrize(("minutes", "expected_count"), [(9, 0), (10, 1)])
def test_message_is_announced_after_ten_unread_minutes(
    student, teacher, list_emails_after, minutes, expected_count
):
    student.send_text(teacher, "Hello")

    recipients = [email.recipient for email in list_emails_after(minutes=minutes)]

    assert recipients == [teacher.user.email] * expected_count


def test_read_message_is_not_announced(student, teacher, list_emails_after):
    teacher.mark_read(student, student.send_text(teacher, "Hello")["sequence"])

    assert list_emails_after(minutes=10) == []


def test_blocked_message_is_not_announced(student, teacher, list_emails_after):
    student.send_text(teacher, "block")

    assert list_emails_after(minutes=10) == []


def test_message_of_a_blocked_user_is_not_announced(student, teacher, list_emails_after):
    student.send_text(teacher, "Hello")
    teacher.client.put(f"/blocked-users/{student.id}").raise_for_status()

    assert list_emails_after(minutes=10) == []


@pytest.mark.parametrize(("is_read", "expected_count"), [(False, 1), (True, 2)])
def test_thread_is_announced_again_only_after_it_was_read(
    student, teacher, list_emails_after, is_read, expected_count
):
    message = student.send_text(teacher, "Hello")
    list_emails_after(minutes=10)
    if is_read:
        teacher.mark_read(student, message["sequence"])

    student.send_text(teacher, "Are you free on Friday?")

    assert len(list_emails_after(minutes=10)) == expected_count
