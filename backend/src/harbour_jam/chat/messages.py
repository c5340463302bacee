"""What a sender can do with a message."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from harbour_jam.auth.rate_limits import enforce_send_limit
from harbour_jam.bookings.offers.service import create_offer
from harbour_jam.chat import threads
from harbour_jam.chat.delivery import list_pending_messages, screen_messages
from harbour_jam.chat.models import Message, MessageKind, MessageState
from harbour_jam.chat.permissions import require_send_permission
from harbour_jam.chat.policy import MESSAGE_LIMIT
from harbour_jam.chat.reports import enforce_report_limit
from harbour_jam.chat.schemas import SendMessageRequest, SendOfferRequest
from harbour_jam.core.errors import NotFoundError
from harbour_jam.gateways.moderator import Moderator
from harbour_jam.media.attachments import attach_chat_image, detach_images
from harbour_jam.moderation.flags import open_flag
from harbour_jam.moderation.models import FlagReason, FlagTarget

# Built once, because every message runs them.
_DUPLICATE_QUERY = select(Message).filter_by(
    sender_id=bindparam("sender_id"), client_id=bindparam("client_id")
)
_SEND_TIMES_QUERY = (
    select(Message.posted_at)
    .where(Message.sender_id == bindparam("sender_id"))
    .order_by(Message.posted_at.desc())
    .limit(MESSAGE_LIMIT.max_count)
)


def send_message(
    session: Session,
    moderator: Moderator,
    *,
    sender_id: UUID,
    request: SendMessageRequest | SendOfferRequest,
    now: datetime,
) -> Message:
    """Store a message and screen it after any earlier pending ones. It may stay pending."""
    recipient_id = request.recipient_id
    thread = threads.lock_thread(session, user_id=sender_id, peer_id=recipient_id)
    identity = {"sender_id": sender_id, "client_id": request.client_id}
    if duplicate := session.scalar(_DUPLICATE_QUERY, identity):
        return duplicate
    require_send_permission(session, sender_id=sender_id, recipient_id=recipient_id)
    send_times = session.scalars(_SEND_TIMES_QUERY, {"sender_id": sender_id}).all()
    enforce_send_limit(MESSAGE_LIMIT, send_times=send_times, now=now)
    if thread is None:
        thread = threads.create_thread(session, creator_id=sender_id, peer_id=recipient_id, now=now)

    message = Message(
        **identity,
        thread_id=thread.id,
        recipient_id=recipient_id,
        kind=MessageKind.TEXT,
        text=request.text,
    )
    if isinstance(request, SendOfferRequest):
        message.kind = MessageKind.OFFER
        message.offer = create_offer(
            session, sender_id=sender_id, recipient_id=recipient_id, terms=request, now=now
        )
    elif request.image_id:
        message.kind = MessageKind.IMAGE
        message.image = attach_chat_image(session, owner_id=sender_id, image_id=request.image_id)
    pending_messages = [*list_pending_messages(session, thread), message]
    threads.move_message_to_end(thread, message, now=now)
    session.add(message)
    screen_messages(session, moderator, thread=thread, messages=pending_messages, now=now)
    session.flush()
    return message


def discard_message(session: Session, *, message_id: UUID, sender_id: UUID, now: datetime) -> None:
    message = _lock_blocked_message(session, message_id=message_id, sender_id=sender_id)
    if message.image_id and not message.is_discarded:
        detach_images(session, image_ids=[message.image_id], now=now)
    threads.hide_undelivered_message(session, message)


def request_review(
    session: Session, *, message_id: UUID, sender_id: UUID, now: datetime
) -> Message:
    """Ask an admin, once, to look at a blocked message."""
    message = _lock_blocked_message(session, message_id=message_id, sender_id=sender_id)
    if not message.is_review_requested:
        enforce_report_limit(session, reporter_id=sender_id, now=now)
        message.is_review_requested = True
        open_flag(
            session,
            target_type=FlagTarget.MESSAGE,
            target_id=message.id,
            reason=FlagReason.REVIEW_REQUESTED,
            subject_user_id=sender_id,
            reporter_id=sender_id,
            now=now,
        )
    return message


def _lock_blocked_message(session: Session, *, message_id: UUID, sender_id: UUID) -> Message:
    message = session.get(Message, message_id)
    if message and message.sender_id == sender_id:
        threads.lock_message_thread(session, message)
        if message.state is MessageState.BLOCKED:
            return message
    raise NotFoundError(entity_name="blocked message", entity_id=message_id)
