from sqlalchemy.orm import Session

from harbour_jam.chat.models import Message, MessageState
from harbour_jam.chat.responses import build_message_response
from harbour_jam.chat.schemas import MessageResponse, ReadReceipt
from harbour_jam.gateways.commit_events import emit_after_commit
from harbour_jam.gateways.realtime import ServerEvent

MESSAGE_NEW_EVENT = ServerEvent(name="message:new", payload_model=MessageResponse)
MESSAGE_BLOCKED_EVENT = ServerEvent(name="message:blocked", payload_model=MessageResponse)
READ_RECEIPT_EVENT = ServerEvent(name="thread:read", payload_model=ReadReceipt)


def emit_message(session: Session, message: Message) -> None:
    """Emit a delivered message to both members, and a blocked one to its sender."""
    payload = build_message_response(message)
    if message.state is MessageState.SENT:
        for user_id in (message.recipient_id, message.sender_id):
            emit_after_commit(session, MESSAGE_NEW_EVENT, payload, user_id=user_id)
    elif message.state is MessageState.BLOCKED:
        emit_after_commit(session, MESSAGE_BLOCKED_EVENT, payload, user_id=message.sender_id)
