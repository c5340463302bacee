"""What an admin reads before deciding a dispute about a booking."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from harbour_jam.admin.user_history import UserHistory, load_user_history
from harbour_jam.bookings.models import Booking
from harbour_jam.chat.models import Message, ThreadMember

RECENT_MESSAGE_COUNT = 10


@dataclass(frozen=True, kw_only=True)
class BookingEvidence:
    client_history: UserHistory
    provider_history: UserHistory
    # The end of the conversation between the booking's parties, oldest first.
    messages: Sequence[Message]


def load_booking_evidence(session: Session, booking: Booking) -> BookingEvidence:
    messages = session.scalars(
        select(Message)
        .join(ThreadMember, ThreadMember.thread_id == Message.thread_id)
        .where(
            ThreadMember.user_id == booking.client_id,
            ThreadMember.peer_id == booking.provider.user_id,
        )
        .order_by(Message.sequence.desc())
        .limit(RECENT_MESSAGE_COUNT)
    ).all()
    return BookingEvidence(
        client_history=load_user_history(session, booking.client),
        provider_history=load_user_history(session, booking.provider.user),
        messages=messages[::-1],
    )
