"""What a feed lists. Calendar services copy it, so it has no home address, note or door code."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from harbour_jam.bookings.models import Booking, BookingStatus
from harbour_jam.providers.codes import ProviderKind
from harbour_jam.providers.models import Provider
from harbour_jam.ticketing.models import SOLD_STATUSES, Event, Ticket

HISTORY_LENGTH = timedelta(days=90)

EntryStatus = Literal["TENTATIVE", "CONFIRMED", "CANCELLED"]

BOOKING_ENTRY_STATUSES: dict[BookingStatus, EntryStatus] = {
    BookingStatus.REQUESTED: "TENTATIVE",
    BookingStatus.CONFIRMED: "CONFIRMED",
    BookingStatus.COMPLETED: "CONFIRMED",
    BookingStatus.REFUNDED: "CONFIRMED",
    BookingStatus.DECLINED: "CANCELLED",
    BookingStatus.CANCELLED: "CANCELLED",
}


@dataclass(frozen=True, kw_only=True)
class FeedEntry:
    id: UUID
    title: str
    location: str
    starts_at: datetime
    ends_at: datetime
    status: EntryStatus


def list_feed_entries(session: Session, *, user_id: UUID, now: datetime) -> list[FeedEntry]:
    min_starts_at = now - HISTORY_LENGTH
    return [
        *_list_booking_entries(session, user_id=user_id, min_starts_at=min_starts_at),
        *_list_ticket_entries(session, user_id=user_id, min_starts_at=min_starts_at),
    ]


def _list_booking_entries(
    session: Session, *, user_id: UUID, min_starts_at: datetime
) -> list[FeedEntry]:
    own_provider_id = select(Provider.id).filter_by(user_id=user_id).scalar_subquery()
    bookings = session.scalars(
        select(Booking)
        .where(
            (Booking.client_id == user_id) | (Booking.provider_id == own_provider_id),
            Booking.starts_at >= min_starts_at,
        )
        .options(joinedload(Booking.provider), joinedload(Booking.client))
    )
    entries = []
    for booking in bookings:
        provider = booking.provider
        other_party = provider.name if booking.client_id == user_id else booking.client.display_name
        entries.append(
            FeedEntry(
                id=booking.id,
                title=f"{booking.title} · {other_party}",
                location=provider.address if provider.kind is ProviderKind.VENUE else "",
                starts_at=booking.starts_at,
                ends_at=booking.ends_at,
                status=BOOKING_ENTRY_STATUSES[booking.status],
            )
        )
    return entries


def _list_ticket_entries(
    session: Session, *, user_id: UUID, min_starts_at: datetime
) -> list[FeedEntry]:
    """Return one entry per event, cancelled once the user holds no live ticket for it."""
    tickets = session.scalars(
        select(Ticket)
        .where(Ticket.holder_id == user_id, Ticket.event.has(Event.starts_at >= min_starts_at))
        .options(joinedload(Ticket.event).joinedload(Event.venue))
    ).all()
    attended_events = {ticket.event for ticket in tickets if ticket.status in SOLD_STATUSES}
    return [
        FeedEntry(
            id=event.id,
            title=f"{event.title} · {event.venue.name}",
            location=event.venue.address,
            starts_at=event.starts_at,
            ends_at=event.ends_at,
            status="CONFIRMED" if event in attended_events else "CANCELLED",
        )
        for event in {ticket.event for ticket in tickets}
    ]
