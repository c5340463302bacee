"""What an admin reads before deciding a dispute about a booking."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.orm import Session

from harbour_jam.admin.user_history import UserHistory, load_user_history
from harbour_jam.bookings.models import Booking
from harbour_jam.chat.administration import list_recent_messages
from harbour_jam.chat.models import Message


@dataclass(frozen=True, kw_only=True)
class BookingEvidence:
    client_history: UserHistory
    provider_history: UserHistory
    # The end of the conversation between the booking's parties, oldest first.
    messages: Sequence[Message]


def load_booking_evidence(
    session: Session, booking: Booking, *, until: datetime
) -> BookingEvidence:
    return BookingEvidence(
        client_history=load_user_history(session, booking.client),
        provider_history=load_user_history(session, booking.provider.user),
        messages=list_recent_messages(
            session, user_id=booking.client_id, peer_id=booking.provider.user_id, until=until
        ),
    )
