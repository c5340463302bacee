from datetime import datetime
from uuid import UUID

from sqlalchemy import any_, bindparam, func, select, true
from sqlalchemy.orm import Session, aliased, contains_eager, joinedload, selectinload

from harbour_jam.bookings.models import OPEN_STATUSES, Booking
from harbour_jam.bookings.responses import build_booking_summary
from harbour_jam.chat.models import Message, ThreadMember
from harbour_jam.chat.permissions import is_contact
from harbour_jam.chat.responses import build_message_response, build_peer
from harbour_jam.chat.schemas import MessagePage, Peer, ThreadResponse, ThreadSummary
from harbour_jam.chat.threads import IS_VISIBLE_TO_MEMBER
from harbour_jam.core.errors import NotFoundError
from harbour_jam.core.pagination import Page, PageRequest
from harbour_jam.providers.models import Provider
from harbour_jam.users.blocks import list_blocker_ids
from harbour_jam.users.models import User, UserBlock, UserStatus

MESSAGE_PAGE_SIZE = 30

# Joined laterally, this reads only the end of each thread from the index.
_NEWEST_MESSAGES = aliased(
    Message,
    select(Message)
    .where(IS_VISIBLE_TO_MEMBER, Message.sequence < bindparam("before_sequence", 2**31 - 1))
    .order_by(Message.sequence.desc())
    .limit(bindparam("message_count"))
    .lateral(),
)
_PEER_QUERY = select(User, Provider).outerjoin_from(User, Provider, Provider.user_id == User.id)
_THREAD_ORDER = (ThreadMember.last_at.desc(), ThreadMember.peer_id)
# Selected before the joins, which a cached generic plan would otherwise run for every thread.
_PAGE_PEER_IDS = (
    select(ThreadMember.peer_id)
    .where(ThreadMember.user_id == bindparam("user_id"), ThreadMember.last_at.is_not(None))
    .order_by(*_THREAD_ORDER)
    .offset(bindparam("offset"))
    .limit(bindparam("limit"))
    .scalar_subquery()
)
_THREADS_QUERY = (
    _PEER_QUERY.add_columns(ThreadMember.unread_count, _NEWEST_MESSAGES)
    .join(ThreadMember, ThreadMember.peer_id == User.id)
    .join(_NEWEST_MESSAGES, true())
    .where(
        ThreadMember.user_id == bindparam("user_id"),
        ThreadMember.peer_id == any_(func.array(_PAGE_PEER_IDS)),
    )
    .order_by(*_THREAD_ORDER)
    .options(selectinload(_NEWEST_MESSAGES.image), selectinload(_NEWEST_MESSAGES.offer))
)
_MESSAGES_QUERY = (
    select(_NEWEST_MESSAGES)
    .join_from(ThreadMember, _NEWEST_MESSAGES, true())
    .where(
        ThreadMember.user_id == bindparam("user_id"), ThreadMember.peer_id == bindparam("peer_id")
    )
    .order_by(_NEWEST_MESSAGES.sequence.desc())
    .options(selectinload(_NEWEST_MESSAGES.image), selectinload(_NEWEST_MESSAGES.offer))
)
_UNREAD_COUNT_QUERY = select(func.sum(ThreadMember.unread_count)).where(
    ThreadMember.user_id == bindparam("user_id")
)
_NEXT_BOOKING_QUERY = (
    select(Booking)
    .join(Booking.provider)
    .where(
        Booking.client_id.in_(bindparam("user_ids")),
        Provider.user_id.in_(bindparam("user_ids")),
        Booking.status.in_(OPEN_STATUSES),
        Booking.ends_at > bindparam("now"),
    )
    .order_by(Booking.starts_at)
    .limit(1)
    .options(
        contains_eager(Booking.provider), joinedload(Booking.client), joinedload(Booking.offering)
    )
)


def list_threads(session: Session, *, user_id: UUID, page: PageRequest) -> Page[ThreadSummary]:
    rows = session.execute(
        _THREADS_QUERY,
        {"user_id": user_id, "offset": page.offset, "limit": page.fetch_limit, "message_count": 1},
    )
    return page.build_page(
        [
            ThreadSummary(
                id=message.thread_id,
                peer=build_peer(peer, provider),
                last_message=build_message_response(message),
                unread_count=unread_count,
            )
            for peer, provider, unread_count, message in rows
        ]
    )


def count_unread_messages(session: Session, *, user_id: UUID) -> int:
    return session.scalar(_UNREAD_COUNT_QUERY, {"user_id": user_id}) or 0


def get_thread(session: Session, *, user_id: UUID, peer_id: UUID, now: datetime) -> ThreadResponse:
    """Describe the thread with a contact, also before its first message."""
    if not is_contact(session, user_id=user_id, peer_id=peer_id):
        raise NotFoundError(entity_name="contact", entity_id=peer_id)
    peer, provider = session.execute(_PEER_QUERY.where(User.id == peer_id)).one()
    peer_member = session.get(ThreadMember, (peer_id, user_id))
    blocker_ids = list_blocker_ids(session, user_id=user_id, other_user_id=peer_id)
    booking = session.scalar(_NEXT_BOOKING_QUERY, {"user_ids": [user_id, peer_id], "now": now})
    return ThreadResponse(
        peer=build_peer(peer, provider),
        booking=build_booking_summary(booking) if booking else None,
        peer_read_sequence=peer_member.read_sequence if peer_member else 0,
        is_peer_blocked=user_id in blocker_ids,
        can_send=peer.status is UserStatus.ACTIVE and not blocker_ids,
    )


def list_messages(
    session: Session, *, user_id: UUID, peer_id: UUID, before_sequence: int | None
) -> MessagePage:
    parameters = {"user_id": user_id, "peer_id": peer_id, "message_count": MESSAGE_PAGE_SIZE + 1}
    if before_sequence is not None:
        parameters["before_sequence"] = before_sequence
    messages = session.scalars(_MESSAGES_QUERY, parameters).all()
    items = [build_message_response(message) for message in messages[:MESSAGE_PAGE_SIZE]]
    has_next_page = len(messages) > MESSAGE_PAGE_SIZE
    return MessagePage(
        items=items, next_before_sequence=items[-1].sequence if has_next_page else None
    )


def list_blocked_peers(session: Session, *, user_id: UUID, page: PageRequest) -> Page[Peer]:
    rows = session.execute(
        _PEER_QUERY.join(UserBlock, UserBlock.blocked_id == User.id)
        .where(UserBlock.blocker_id == user_id)
        .order_by(UserBlock.created_at.desc(), UserBlock.blocked_id)
        .offset(page.offset)
        .limit(page.fetch_limit)
    )
    return page.build_page([build_peer(peer, provider) for peer, provider in rows])
