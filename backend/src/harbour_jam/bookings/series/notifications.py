"""One notification for each side, however many occurrences a change covers."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.orm import Session

from harbour_jam.bookings.charges import get_total_hkd
from harbour_jam.bookings.models import Booking, BookingEvent, BookingStatus
from harbour_jam.bookings.notifications import (
    notify_client,
    notify_event,
    notify_new_booking,
    notify_provider,
)
from harbour_jam.bookings.series import notification_kinds as kinds
from harbour_jam.notifications.kinds import NotificationKind

# The client's notification, then the provider's.
KindPair = tuple[NotificationKind | None, NotificationKind | None]

_KINDS_BY_EVENT: dict[BookingEvent, KindPair] = {
    BookingEvent.ACCEPTED: (kinds.CONFIRMED, None),
    BookingEvent.DECLINED: (kinds.DECLINED, None),
    BookingEvent.EXPIRED: (kinds.DECLINED, kinds.EXPIRED),
    BookingEvent.CANCELLED_BY_CLIENT: (kinds.CANCELLED, kinds.CANCELLED),
    BookingEvent.CANCELLED_BY_PROVIDER: (kinds.CANCELLED, kinds.CANCELLED),
}


def notify_new_bookings(session: Session, bookings: Sequence[Booking], *, now: datetime) -> None:
    if len(bookings) == 1:
        notify_new_booking(session, bookings[0], now=now)
    elif bookings[0].status is BookingStatus.REQUESTED:
        _notify_sides(session, bookings, (None, kinds.REQUESTED), now=now)
    else:
        _notify_sides(session, bookings, (kinds.CONFIRMED, kinds.CONFIRMED), now=now)


def notify_shared_event(
    session: Session, bookings: Sequence[Booking], event: BookingEvent, *, now: datetime
) -> None:
    if len(bookings) == 1:
        notify_event(session, bookings[0], event, now=now)
    else:
        _notify_sides(session, bookings, _KINDS_BY_EVENT[event], now=now)


def _notify_sides(
    session: Session, bookings: Sequence[Booking], kind_pair: KindPair, *, now: datetime
) -> None:
    client_kind, provider_kind = kind_pair
    values = {
        "count": len(bookings),
        "total_hkd": sum(get_total_hkd(booking) for booking in bookings),
    }
    if client_kind:
        notify_client(session, bookings[0], client_kind, now=now, **values)
    if provider_kind:
        notify_provider(session, bookings[0], provider_kind, now=now, **values)
