from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session, joinedload

from harbour_jam.auth.rate_limits import enforce_send_limit
from harbour_jam.chat.events import READ_RECEIPT_EVENT
from harbour_jam.chat.models import Message, MessageState, Thread, ThreadMember
from harbour_jam.chat.policy import NEW_THREAD_LIMIT
from harbour_jam.chat.schemas import ReadReceipt
from harbour_jam.core.database import acquire_advisory_lock
from harbour_jam.gateways.commit_events import emit_after_commit

IS_VISIBLE_TO_MEMBER = (Message.thread_id == ThreadMember.thread_id) & (
    (Message.state == MessageState.SENT)
    | ((Message.sender_id == ThreadMember.user_id) & ~Message.is_discarded)
)
_THREAD_QUERY = (
    select(Thread)
    .join(Thread.members)
    .filter_by(user_id=bindparam("user_id"), peer_id=bindparam("peer_id"))
    .options(joinedload(Thread.members))
)


def lock_thread(session: Session, *, user_id: UUID, peer_id: UUID) -> Thread | None:
    """Lock the pair of users, whether or not it has a thread, and return that thread."""
    acquire_advisory_lock(session, key=f"thread:{min(user_id, peer_id)}:{max(user_id, peer_id)}")
    parameters = {"user_id": user_id, "peer_id": peer_id}
    return session.scalars(_THREAD_QUERY, parameters).unique().one_or_none()


def lock_message_thread(session: Session, message: Message) -> Thread:
    """Lock the thread of message, and read message again."""
    thread = lock_thread(session, user_id=message.sender_id, peer_id=message.recipient_id)
    assert thread is not None
    session.refresh(message)
    return thread


def create_thread(session: Session, *, creator_id: UUID, peer_id: UUID, now: datetime) -> Thread:
    creation_times = session.scalars(
        select(Thread.created_at)
        .where(Thread.creator_id == creator_id)
        .order_by(Thread.created_at.desc())
        .limit(NEW_THREAD_LIMIT.max_count)
    ).all()
    enforce_send_limit(NEW_THREAD_LIMIT, send_times=creation_times, now=now)
    members = {
        creator_id: ThreadMember(user_id=creator_id, peer_id=peer_id),
        peer_id: ThreadMember(user_id=peer_id, peer_id=creator_id),
    }
    thread = Thread(creator_id=creator_id, members=members, created_at=now)
    session.add(thread)
    session.flush()
    return thread


def move_message_to_end(thread: Thread, message: Message, *, now: datetime) -> None:
    if message.sequence != thread.last_sequence:
        thread.last_sequence += 1
        message.sequence = thread.last_sequence
    message.posted_at = now
    thread.members[message.sender_id].last_at = now


def hide_undelivered_message(session: Session, message: Message) -> None:
    message.is_discarded = True
    sender = session.get_one(ThreadMember, (message.sender_id, message.recipient_id))
    sender.last_at = session.scalar(
        select(Message.posted_at)
        .filter_by(thread_id=message.thread_id)
        .where(IS_VISIBLE_TO_MEMBER, ThreadMember.user_id == message.sender_id)
        .order_by(Message.sequence.desc())
        .limit(1)
    )


def mark_thread_read(session: Session, *, reader_id: UUID, peer_id: UUID, sequence: int) -> None:
    """Advance the read position of reader_id to sequence. It never moves backwards."""
    thread = lock_thread(session, user_id=reader_id, peer_id=peer_id)
    if thread is None:
        return
    member = thread.members[reader_id]
    if member.unread_count == 0 or sequence <= member.read_sequence:
        return
    member.read_sequence = min(sequence, thread.last_sequence)
    member.unread_count = session.scalars(
        select(func.count()).where(
            Message.thread_id == thread.id,
            Message.sequence > member.read_sequence,
            Message.recipient_id == reader_id,
            Message.state == MessageState.SENT,
        )
    ).one()
    if member.unread_count == 0:
        member.notify_at = None
    receipt = ReadReceipt(reader_id=reader_id, sender_id=peer_id, sequence=member.read_sequence)
    for user_id in (peer_id, reader_id):
        emit_after_commit(session, READ_RECEIPT_EVENT, receipt, user_id=user_id)
