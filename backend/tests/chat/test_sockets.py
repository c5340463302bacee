import os
import sys
from pathlib import Path
from subprocess import PIPE, Popen

import pytest

from harbour_jam.users.models import UserStatus
from harbour_jam.worker.factory import RUN_JOB_TASK_NAME, create_worker
from tests.support.chat import build_send_payload
from tests.support.sockets import SocketClient


@pytest.fixture
def student_socket(connect_socket, create_token, student):
    return connect_socket(create_token(student.user))


@pytest.fixture(scope="module")
def second_api_url(settings):
    with Popen(
        [sys.executable, "-m", "tests.servers.second_api"],
        cwd=Path(__file__).parents[2],
        env=os.environ | {"DATABASE_URL": settings.database_url},
        stdin=PIPE,
        stdout=PIPE,
        text=True,
    ) as process:
        yield process.stdout.readline().strip()


@pytest.fixture
def remote_teacher_socket(second_api_url, create_token, teacher):
    """A socket on another API process than that of student_socket."""
    socket = SocketClient(second_api_url, create_token(teacher.user))
    yield socket
    socket.close_connection()


def test_message_reaches_another_api_process(student_socket, remote_teacher_socket, teacher):
    student_socket.call_event("message:send", build_send_payload(teacher.id, "你好"))

    assert remote_teacher_socket.receive_event("message:new")["text"] == "你好"


def test_read_receipt_reaches_another_api_process(
    student_socket, remote_teacher_socket, student, teacher
):
    student.send_text(teacher, "Hello")

    remote_teacher_socket.call_event("thread:read", {"peerId": str(student.id), "sequence": 1})

    assert student_socket.receive_event("thread:read")["readerId"] == str(teacher.id)


def test_worker_delivers_to_an_api_process(
    student_socket, remote_teacher_socket, teacher, api, settings, gateways, clock
):
    gateways.moderator.is_available = False
    student_socket.call_event("message:send", build_send_payload(teacher.id, "Hello"))
    gateways.moderator.is_available = True
    clock.advance_time(seconds=5)

    create_worker(settings, api.state.gateways).tasks[RUN_JOB_TASK_NAME]("retry_pending_messages")

    assert remote_teacher_socket.receive_event("message:new")["text"] == "Hello"


@pytest.mark.parametrize("text", [None, " \n ", "a\x00", "\ud800", "a" * 2001], ids=range(5))
def test_invalid_text_is_refused(student_socket, teacher, text):
    result = student_socket.call_event("message:send", build_send_payload(teacher.id, text))

    assert result["error"]["code"] == "invalid_input"


def test_suspension_applies_to_an_open_socket(student_socket, student, teacher, factory):
    factory.update_row(student.user, status=UserStatus.SUSPENDED)

    result = student_socket.call_event("message:send", build_send_payload(teacher.id, "Hello"))

    assert result["error"]["code"] == "account_suspended"


def test_token_expiry_applies_to_an_open_socket(student_socket, teacher, clock):
    clock.advance_time(days=180)

    result = student_socket.call_event("thread:read", {"peerId": str(teacher.id), "sequence": 1})

    assert result["error"]["code"] == "unauthenticated"
