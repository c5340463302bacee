import pytest

from harbour_jam.users.errors import UserBlockedError


@pytest.fixture(autouse=True)
def block_student(student, teacher):
    student.send_text(teacher, "Hello")
    teacher.client.put(f"/blocked-users/{student.id}").raise_for_status()


def list_blocked_ids(chat_user):
    return [peer["id"] for peer in chat_user.client.get("/blocked-users").json()["items"]]


def test_blocked_user_cannot_write(student, teacher):
    with pytest.raises(UserBlockedError):
        student.send_text(teacher, "Hello?")


def test_blocker_cannot_write(student, teacher):
    with pytest.raises(UserBlockedError):
        teacher.send_text(student, "Goodbye")


def test_unblocking_restores_messages(student, teacher):
    teacher.client.delete(f"/blocked-users/{student.id}")

    assert student.send_text(teacher, "Sorry")["state"] == "sent"


def test_blocked_user_cannot_remove_the_block(student, teacher):
    student.client.delete(f"/blocked-users/{teacher.id}")

    assert not student.get_thread(teacher)["canSend"]


def test_only_the_blocker_sees_the_block(student, teacher):
    assert teacher.get_thread(student)["isPeerBlocked"]
    assert not student.get_thread(teacher)["isPeerBlocked"]


def test_repeated_block_is_listed_once(student, teacher):
    teacher.client.put(f"/blocked-users/{student.id}").raise_for_status()

    assert list_blocked_ids(teacher) == [str(student.id)]


def test_user_cannot_block_itself(student):
    assert student.client.put(f"/blocked-users/{student.id}").status_code == 422
