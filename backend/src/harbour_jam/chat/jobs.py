from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from harbour_jam.chat.delivery import list_pending_messages, screen_messages
from harbour_jam.chat.models import Thread, ThreadMember
from harbour_jam.chat.notifications import MESSAGE_UNREAD, notify_member
from harbour_jam.chat.permissions import can_exchange_messages
from harbour_jam.chat.threads import lock_thread
from harbour_jam.core.batches import process_items
from harbour_jam.gateways.container import Gateways


def retry_pending_messages(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    def screen_thread(member: ThreadMember) -> None:
        with session_factory.begin() as session:
            thread = _lock_member_thread(session, member)
            if can_exchange_messages(session, user_id=member.user_id, peer_id=member.peer_id):
                messages = list_pending_messages(session, thread)
                screen_messages(
                    session, gateways.moderator, thread=thread, messages=messages, now=now
                )
            else:
                # The messages stay pending until the thread accepts another one.
                thread.retry_at = None

    with session_factory.begin() as session:
        creators = session.scalars(
            select(ThreadMember)
            .join(Thread)
            .where(Thread.retry_at <= now, ThreadMember.user_id == Thread.creator_id)
        ).all()
    process_items(creators, screen_thread)


def notify_unread_messages(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    """Notify a recipient once, and again only after they have read the thread."""

    def notify_recipient(member: ThreadMember) -> None:
        with session_factory.begin() as session:
            recipient = _lock_member_thread(session, member).members[member.user_id]
            if recipient.notify_at and recipient.notify_at <= now:
                recipient.notify_at = None
                notify_member(
                    session, MESSAGE_UNREAD, user_id=member.user_id, peer_id=member.peer_id, now=now
                )

    with session_factory.begin() as session:
        members = session.scalars(select(ThreadMember).where(ThreadMember.notify_at <= now)).all()
    process_items(members, notify_recipient)


def _lock_member_thread(session: Session, member: ThreadMember) -> Thread:
    thread = lock_thread(session, user_id=member.user_id, peer_id=member.peer_id)
    assert thread is not None
    return thread
