"""Turns pending messages into delivered or blocked ones. The caller holds the thread's lock."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import bindparam, func, literal, select
from sqlalchemy.orm import Session

from harbour_jam.chat import policy
from harbour_jam.chat.events import emit_message
from harbour_jam.chat.models import Message, MessageState, Thread
from harbour_jam.chat.threads import move_message_to_end
from harbour_jam.core.database import acquire_advisory_lock
from harbour_jam.gateways.moderator import BlockReason, Moderator, ModeratorUnavailableError
from harbour_jam.media.models import ImageState
from harbour_jam.moderation.backoff import get_retry_delay
from harbour_jam.moderation.flags import open_flag
from harbour_jam.moderation.models import FlagReason, FlagTarget
from harbour_jam.moderation.pipeline import screen_text

_PENDING_MESSAGES_QUERY = (
    select(Message)
    .where(
        Message.thread_id == bindparam("thread_id"),
        # A prepared statement can use the partial index only if the state is a literal.
        Message.state == literal(MessageState.PENDING.value, literal_execute=True),
        ~Message.is_discarded,
    )
    .order_by(Message.sequence)
)
_PREVIOUS_TEXTS_QUERY = (
    select(Message.text)
    .where(
        Message.thread_id == bindparam("thread_id"),
        Message.sequence >= bindparam("min_sequence"),
        Message.posted_at >= bindparam("min_posted_at"),
        Message.recipient_id == bindparam("recipient_id"),
        Message.state == MessageState.SENT,
    )
    .order_by(Message.sequence)
    # A new message is then inserted once, with its verdict, instead of inserted and updated.
    .execution_options(autoflush=False)
)


def list_pending_messages(session: Session, thread: Thread) -> Sequence[Message]:
    if thread.screening_failure_count == 0:
        return []
    return session.scalars(_PENDING_MESSAGES_QUERY, {"thread_id": thread.id}).all()


def screen_messages(
    session: Session,
    moderator: Moderator,
    *,
    thread: Thread,
    messages: Sequence[Message],
    now: datetime,
) -> None:
    """Screen all pending messages of thread in order, up to the first that gets no verdict."""
    for message in messages:
        try:
            reason = _find_block_reason(session, moderator, thread=thread, message=message)
        except ModeratorUnavailableError:
            thread.screening_failure_count += 1
            thread.retry_at = now + get_retry_delay(failure_count=thread.screening_failure_count)
            return
        if reason:
            _block_message(session, thread=thread, message=message, reason=reason, now=now)
        else:
            deliver_message(session, thread=thread, message=message, now=now)
    thread.screening_failure_count = 0
    thread.retry_at = None


def deliver_message(session: Session, *, thread: Thread, message: Message, now: datetime) -> None:
    move_message_to_end(thread, message, now=now)
    message.state = MessageState.SENT
    message.reason = None
    if message.image:
        message.image.recipient_id = message.recipient_id
    recipient = thread.members[message.recipient_id]
    recipient.last_at = now
    if recipient.unread_count == 0:
        recipient.notify_at = now + policy.UNREAD_NOTIFICATION_DELAY
    recipient.unread_count += 1
    session.flush()
    emit_message(session, message)


def _find_block_reason(
    session: Session, moderator: Moderator, *, thread: Thread, message: Message
) -> BlockReason | None:
    if message.image:
        if message.image.state is ImageState.PENDING:
            raise ModeratorUnavailableError(f"image_id={message.image_id} has no verdict")
        return message.image.reason
    parameters = {
        "thread_id": thread.id,
        "recipient_id": message.recipient_id,
        "min_sequence": thread.last_sequence - policy.CONTEXT_MESSAGE_COUNT,
        "min_posted_at": message.posted_at - policy.CONTEXT_WINDOW,
    }
    previous_texts = [text for text in session.scalars(_PREVIOUS_TEXTS_QUERY, parameters) if text]
    return screen_text(moderator, message.text or "", previous_texts=previous_texts)


def _block_message(
    session: Session, *, thread: Thread, message: Message, reason: BlockReason, now: datetime
) -> None:
    move_message_to_end(thread, message, now=now)
    message.state = MessageState.BLOCKED
    message.reason = reason
    session.flush()
    emit_message(session, message)
    if reason in policy.IMMEDIATE_FLAG_REASONS:
        open_flag(
            session,
            target_type=FlagTarget.MESSAGE,
            target_id=message.id,
            reason=FlagReason(reason),
            subject_user_id=message.sender_id,
            now=now,
        )
    elif _count_recent_blocks(session, message=message) >= policy.REPEATED_BLOCK_COUNT:
        open_flag(
            session,
            target_type=FlagTarget.PROFILE,
            target_id=message.sender_id,
            reason=FlagReason.REPEATED_BLOCKS,
            subject_user_id=message.sender_id,
            now=now,
        )


def _count_recent_blocks(session: Session, *, message: Message) -> int:
    # Without the lock, simultaneous blocks in two threads would not see each other.
    acquire_advisory_lock(session, key=f"blocked-messages:{message.sender_id}")
    return session.scalars(
        select(func.count()).where(
            Message.sender_id == message.sender_id,
            Message.posted_at > message.posted_at - policy.REPEATED_BLOCK_WINDOW,
            Message.state == MessageState.BLOCKED,
        )
    ).one()
