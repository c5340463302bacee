"""The only place where the status of a saved booking changes."""

from typing import NamedTuple

from harbour_jam.bookings.errors import ActionNotAllowedError
from harbour_jam.bookings.models import Booking, BookingEvent, BookingStatus


class Transition(NamedTuple):
    sources: set[BookingStatus]
    target: BookingStatus


_REQUESTED = {BookingStatus.REQUESTED}
_CONFIRMED = {BookingStatus.CONFIRMED}
_COMPLETED = {BookingStatus.COMPLETED}

TRANSITIONS = {
    BookingEvent.ACCEPTED: Transition(_REQUESTED, BookingStatus.CONFIRMED),
    BookingEvent.DECLINED: Transition(_REQUESTED, BookingStatus.DECLINED),
    BookingEvent.EXPIRED: Transition(_REQUESTED, BookingStatus.DECLINED),
    BookingEvent.CANCELLED_BY_CLIENT: Transition(_REQUESTED | _CONFIRMED, BookingStatus.CANCELLED),
    BookingEvent.CANCELLED_BY_PROVIDER: Transition(_CONFIRMED, BookingStatus.CANCELLED),
    BookingEvent.CANCELLED_BY_ADMIN: Transition(_REQUESTED | _CONFIRMED, BookingStatus.CANCELLED),
    BookingEvent.CANCELLED_UNPAID: Transition(_CONFIRMED, BookingStatus.CANCELLED),
    BookingEvent.CANCELLED_FOR_WEATHER: Transition(_CONFIRMED, BookingStatus.CANCELLED),
    BookingEvent.COMPLETED: Transition(_CONFIRMED, BookingStatus.COMPLETED),
    BookingEvent.REOPENED: Transition(_COMPLETED, BookingStatus.CONFIRMED),
    BookingEvent.PROBLEM_UPHELD: Transition(_CONFIRMED | _COMPLETED, BookingStatus.REFUNDED),
}


def can_apply_event(booking: Booking, event: BookingEvent) -> bool:
    return booking.status in TRANSITIONS[event].sources


def apply_event(booking: Booking, event: BookingEvent) -> None:
    if not can_apply_event(booking, event):
        raise ActionNotAllowedError(booking_id=booking.id, action=event)
    booking.status = TRANSITIONS[event].target
    booking.last_event = event
