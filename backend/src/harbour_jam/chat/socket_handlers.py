from types import NoneType

from harbour_jam.auth.socket_events import ClientEvent, SocketContext
from harbour_jam.chat.messages import send_message
from harbour_jam.chat.responses import build_message_response
from harbour_jam.chat.schemas import MarkReadRequest, MessageResponse, SendMessageRequest
from harbour_jam.chat.threads import mark_thread_read


def handle_send_request(context: SocketContext, request: SendMessageRequest) -> MessageResponse:
    with context.session_factory.begin() as session:
        message = send_message(
            session,
            context.gateways.moderator,
            sender_id=context.user.id,
            request=request,
            now=context.now,
        )
        return build_message_response(message)


def handle_read_request(context: SocketContext, request: MarkReadRequest) -> None:
    with context.session_factory.begin() as session:
        mark_thread_read(
            session, reader_id=context.user.id, peer_id=request.peer_id, sequence=request.sequence
        )


SEND_MESSAGE_EVENT = ClientEvent(
    name="message:send",
    payload_model=SendMessageRequest,
    result_model=MessageResponse,
    handler=handle_send_request,
)
MARK_READ_EVENT: ClientEvent[MarkReadRequest, None] = ClientEvent(
    name="thread:read",
    payload_model=MarkReadRequest,
    result_model=NoneType,
    handler=handle_read_request,
)
