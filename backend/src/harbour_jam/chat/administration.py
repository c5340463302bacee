"""What admins and account deletion do with messages. The caller checks the permission."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from harbour_jam.bookings.offers.models import OfferState
from harbour_jam.bookings.offers.service import close_offer
from harbour_jam.chat.delivery import deliver_message
from harbour_jam.chat.events import emit_message
from harbour_jam.chat.models import Message, MessageKind, MessageState, ThreadMember
from harbour_jam.chat.notifications import MESSAGE_RELEASED, notify_member
from harbour_jam.chat.permissions import can_exchange_messages
from harbour_jam.chat.threads import hide_undelivered_message, lock_message_thread
from harbour_jam.gateways.storage import FileStorage
from harbour_jam.media.deletion import delete_image
from harbour_jam.media.models import ImageState
from harbour_jam.moderation.models import Flag
from harbour_jam.providers.models import Offering, Provider

NEARBY_MESSAGE_COUNT = 5
RECENT_MESSAGE_COUNT = 10


def list_nearby_messages(session: Session, *, message_id: UUID) -> list[Message]:
    """Return a message between its neighbours in the thread, oldest first and in every state."""
    message = session.get_one(Message, message_id)
    query = select(Message).filter_by(thread_id=message.thread_id).limit(NEARBY_MESSAGE_COUNT)
    earlier_messages = session.scalars(
        query.where(Message.sequence < message.sequence).order_by(Message.sequence.desc())
    ).all()
    later_messages = session.scalars(
        query.where(Message.sequence > message.sequence).order_by(Message.sequence)
    ).all()
    return [*reversed(earlier_messages), message, *later_messages]


def list_recent_messages(
    session: Session, *, user_id: UUID, peer_id: UUID, until: datetime
) -> Sequence[Message]:
    """Return the two users' last messages up to until, oldest first and in every state."""
    messages = session.scalars(
        select(Message)
        .join(ThreadMember, ThreadMember.thread_id == Message.thread_id)
        .filter_by(user_id=user_id, peer_id=peer_id)
        .where(Message.posted_at <= until)
        .order_by(Message.sequence.desc())
        .limit(RECENT_MESSAGE_COUNT)
    ).all()
    return messages[::-1]


def list_profile_flag_messages(session: Session, flag: Flag) -> Sequence[Message]:
    """Return the reporter's thread with the subject, or else the subject's blocked messages."""
    if flag.reporter_id:
        return list_recent_messages(
            session, user_id=flag.reporter_id, peer_id=flag.subject_user_id, until=flag.created_at
        )
    messages = session.scalars(
        select(Message)
        .filter_by(sender_id=flag.subject_user_id, state=MessageState.BLOCKED)
        .order_by(Message.posted_at.desc())
        .limit(RECENT_MESSAGE_COUNT)
    ).all()
    return messages[::-1]


def find_image_message(session: Session, *, image_id: UUID) -> Message | None:
    return session.scalar(select(Message).filter_by(image_id=image_id))


def can_release_message(session: Session, message: Message) -> bool:
    return (
        message.state is MessageState.BLOCKED
        and not message.is_discarded
        and can_exchange_messages(session, user_id=message.sender_id, peer_id=message.recipient_id)
    )


def release_message(session: Session, *, message_id: UUID, now: datetime) -> bool:
    """Deliver a wrongly blocked message. Return False if can_release_message refuses it."""
    message = session.get_one(Message, message_id)
    thread = lock_message_thread(session, message)
    if not can_release_message(session, message):
        return False
    if message.image:
        message.image.state = ImageState.APPROVED
        message.image.reason = None
    message.is_review_requested = False
    deliver_message(session, thread=thread, message=message, now=now)
    notify_member(
        session, MESSAGE_RELEASED, user_id=message.sender_id, peer_id=message.recipient_id, now=now
    )
    return True


def remove_message(session: Session, storage: FileStorage, *, message_id: UUID) -> None:
    """Erase the content of a message. A delivered one leaves a placeholder in its thread."""
    message = session.get_one(Message, message_id)
    lock_message_thread(session, message)
    if message.offer:
        close_offer(session, message.offer, state=OfferState.WITHDRAWN)
    image_id = message.image_id
    message.kind = MessageKind.REMOVED
    message.text = None
    message.image = None
    message.offer = None
    if message.state is MessageState.SENT:
        emit_message(session, message)
    else:
        hide_undelivered_message(session, message)
    if image_id:
        delete_image(session, storage, image_id=image_id)


def remove_image(session: Session, storage: FileStorage, *, image_id: UUID) -> None:
    """Delete an image, and take it out of the message, profile or room that shows it."""
    if message := find_image_message(session, image_id=image_id):
        remove_message(session, storage, message_id=message.id)
        return
    for model in (Provider, Offering):
        session.execute(
            update(model)
            .where(model.photo_ids.contains([image_id]))
            .values(photo_ids=func.array_remove(model.photo_ids, image_id))
        )
    delete_image(session, storage, image_id=image_id)


def erase_user_messages(session: Session, *, user_id: UUID) -> None:
    """Erase what user_id wrote. media.deletion.erase_user_images deletes the images."""
    session.execute(
        update(Message)
        .filter_by(sender_id=user_id)
        .values(
            kind=MessageKind.REMOVED,
            text=None,
            image_id=None,
            offer_id=None,
            is_discarded=Message.state != MessageState.SENT,
        )
    )
