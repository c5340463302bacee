"""The provider's answer to a booking request, a request to reschedule or a weather claim.

starts_at is the time that the provider saw. It tells a retry, which changes nothing, from an
answer to a request that has since been replaced, which is refused.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from harbour_jam.availability.errors import SlotTakenError
from harbour_jam.bookings import notification_kinds as kinds
from harbour_jam.bookings.actions import BookingAction, require_action
from harbour_jam.bookings.deadlines import lock_booking
from harbour_jam.bookings.errors import ActionNotAllowedError
from harbour_jam.bookings.models import Booking, BookingEvent, BookingStatus
from harbour_jam.bookings.notifications import notify_client
from harbour_jam.bookings.rescheduling import apply_reschedule
from harbour_jam.bookings.scheduling import discard_reschedule, schedule_booking
from harbour_jam.bookings.series.notifications import notify_shared_event
from harbour_jam.bookings.series.occurrences import close_request, lock_request
from harbour_jam.bookings.transitions import apply_event
from harbour_jam.bookings.weather.claims import escalate_claim, refund_claim


def accept_request(
    session: Session, *, booking_id: UUID, user_id: UUID, starts_at: datetime, now: datetime
) -> Booking:
    booking = lock_booking(session, booking_id=booking_id, viewer_id=user_id, now=now)
    if user_id != booking.client_id and _is_accepted(booking, starts_at):
        return booking
    _require_request(booking, BookingAction.ACCEPT, user_id=user_id, starts_at=starts_at, now=now)
    if booking.pending_reschedule:
        apply_reschedule(session, booking, booking.pending_reschedule, now=now)
        return booking
    if booking.is_refund_requested:
        refund_claim(session, booking, now=now)
        return booking
    requested_bookings = lock_request(session, booking)
    for requested_booking in requested_bookings:
        _confirm_booking(requested_booking, now=now)
    notify_shared_event(session, requested_bookings, BookingEvent.ACCEPTED, now=now)
    return booking


def decline_request(
    session: Session, *, booking_id: UUID, user_id: UUID, starts_at: datetime, now: datetime
) -> Booking:
    booking = lock_booking(session, booking_id=booking_id, viewer_id=user_id, now=now)
    is_declined = booking.request_expires_at is None and not _is_accepted(booking, starts_at)
    if user_id != booking.client_id and is_declined:
        return booking
    _require_request(booking, BookingAction.DECLINE, user_id=user_id, starts_at=starts_at, now=now)
    if booking.has_open_weather_claim:
        escalate_claim(session, booking, now=now)
    elif booking.pending_reschedule:
        discard_reschedule(booking, now=now)
        notify_client(session, booking, kinds.RESCHEDULE_REFUSED, now=now)
    else:
        close_request(session, booking, BookingEvent.DECLINED, now=now)
    return booking


def _confirm_booking(booking: Booking, *, now: datetime) -> None:
    if booking.reservation is None:
        # A concurrent checkout with a later clock reading found the request expired.
        raise SlotTakenError(resource_id=booking.offering.resource_id, starts_at=booking.starts_at)
    booking.reservation.expires_at = None
    apply_event(booking, BookingEvent.ACCEPTED)
    schedule_booking(booking, now=now)


def _is_accepted(booking: Booking, starts_at: datetime) -> bool:
    if booking.last_event is BookingEvent.CANCELLED_FOR_WEATHER:
        return True
    is_confirmed = booking.status in (BookingStatus.CONFIRMED, BookingStatus.COMPLETED)
    return is_confirmed and booking.starts_at == starts_at and not booking.is_refund_requested


def _require_request(
    booking: Booking, action: BookingAction, *, user_id: UUID, starts_at: datetime, now: datetime
) -> None:
    require_action(booking, action, user_id=user_id, now=now)
    if (booking.pending_reschedule or booking).starts_at != starts_at:
        raise ActionNotAllowedError(booking_id=booking.id, action=action)
