"""A python-socketio server over an in-memory list, for testing the app's outbox.

Run with `python -m tests.servers.socket_stand_in`. It prints its URL and stops when its input
closes. A token is a user id, and the moderator blocks the word "block".
"""

import sys
from datetime import UTC, datetime
from uuid import uuid4

import socketio

from harbour_jam.api.errors import build_error_body
from harbour_jam.auth.errors import RateLimitedError
from harbour_jam.chat.schemas import MessageResponse, SendMessageRequest
from harbour_jam.users.errors import UserBlockedError
from tests.fakes.moderator import FakeModerator
from tests.support.live_server import serve_app

THREAD_ID = uuid4()

server = socketio.AsyncServer(async_mode="asgi", transports=["websocket"])
moderator = FakeModerator()
messages = []


@server.on("connect")
async def accept_socket(socket_id, environ, credentials):
    await server.save_session(socket_id, {"user_id": credentials["token"]})
    await server.enter_room(socket_id, credentials["token"])


@server.on("stand-in:fail-next-send")
async def set_next_fault(socket_id, fault):
    (await server.get_session(socket_id))["fault"] = fault


@server.on("message:send")
async def send_message(socket_id, payload):
    session = await server.get_session(socket_id)
    request = SendMessageRequest.model_validate(payload)
    fault = session.pop("fault", None)
    if fault == "rate_limited":
        return {"error": build_error_body(RateLimitedError(retry_after_sec=1))}
    if fault == "user_blocked":
        return {"error": build_error_body(UserBlockedError(other_user_id=request.recipient_id))}

    message = next((item for item in messages if item["clientId"] == payload["clientId"]), None)
    if message is None:
        message = await store_message(session["user_id"], request)
    if fault == "lost_acknowledgement":
        await server.disconnect(socket_id)
    return {"data": message}


async def store_message(sender_id, request):
    reason = moderator.classify_text(request.text or "")
    message = MessageResponse(
        **dict(request),
        id=uuid4(),
        thread_id=THREAD_ID,
        sender_id=sender_id,
        kind="text" if request.text else "image",
        image=None,
        offer=None,
        state="blocked" if reason else "sent",
        reason=reason,
        is_review_requested=False,
        sequence=len(messages) + 1,
        at=datetime.now(UTC),
    ).model_dump(mode="json")
    messages.append(message)
    if reason:
        await server.emit("message:blocked", message, to=sender_id)
    else:
        await server.emit("message:new", message, to=[sender_id, message["recipientId"]])
    return message


if __name__ == "__main__":
    with serve_app(socketio.ASGIApp(server)) as url:
        print(url, flush=True)
        sys.stdin.read()
