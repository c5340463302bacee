from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from harbour_jam.chat.delivery import list_pending_messages, screen_messages
from harbour_jam.chat.models import Thread, ThreadMember
from harbour_jam.chat.permissions import can_exchange_messages
from harbour_jam.chat.threads import lock_thread
from harbour_jam.gateways.container import Gateways


def retry_pending_messages(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    with session_factory.begin() as session:
        due_pairs = session.execute(
            select(ThreadMember.user_id, ThreadMember.peer_id)
            .join(Thread)
            .where(Thread.retry_at <= now, ThreadMember.user_id == Thread.creator_id)
        ).all()
    for user_id, peer_id in due_pairs:
        with session_factory.begin() as session:
            thread = lock_thread(session, user_id=user_id, peer_id=peer_id)
            assert thread is not None
            if can_exchange_messages(session, user_id=user_id, peer_id=peer_id):
                messages = list_pending_messages(session, thread)
                screen_messages(
                    session, gateways.moderator, thread=thread, messages=messages, now=now
                )
            else:
                # The messages stay pending until the thread accepts another one.
                thread.retry_at = None
