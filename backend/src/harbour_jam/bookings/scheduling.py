"""Sets and clears the deadlines and reservations of a locked booking."""

from datetime import datetime

from sqlalchemy.orm import Session

from harbour_jam.bookings.charges import charge_booking, schedule_charge, schedule_payout
from harbour_jam.bookings.models import DEADLINE_COLUMNS, Booking, BookingEvent
from harbour_jam.bookings.notifications import notify_event
from harbour_jam.bookings.policy import COMPLETION_DELAY, REMINDER_LEAD_TIME
from harbour_jam.bookings.transitions import apply_event
from harbour_jam.payments.service import discard_authorization


def schedule_booking(booking: Booking, *, now: datetime) -> None:
    """Set the deadlines of a booking that was confirmed or moved at now."""
    remind_at = booking.starts_at - REMINDER_LEAD_TIME
    booking.remind_at = remind_at if remind_at > now else None
    booking.complete_at = booking.ends_at + COMPLETION_DELAY
    booking.request_expires_at = None
    booking.reschedule_hold_expires_at = None
    schedule_charge(booking, now=now)


def close_booking(
    session: Session, booking: Booking, event: BookingEvent, *, refund_hkd: int, now: datetime
) -> None:
    """End a booking with a refund: free its slot, settle its money and tell both sides."""
    close_booking_silently(session, booking, event, refund_hkd=refund_hkd, now=now)
    notify_event(session, booking, event, now=now)


def close_booking_silently(
    session: Session, booking: Booking, event: BookingEvent, *, refund_hkd: int, now: datetime
) -> None:
    apply_event(booking, event)
    discard_reschedule(booking, now=now)
    for column_name in DEADLINE_COLUMNS:
        setattr(booking, column_name, None)
    if booking.reservation:
        session.delete(booking.reservation)
        booking.reservation = None
    charge_booking(booking, amount_hkd=booking.price_hkd - refund_hkd, now=now)
    schedule_payout(booking)


def discard_reschedule(booking: Booking, *, now: datetime) -> None:
    """Free the new time of an unfinished reschedule, and have its authorisation voided."""
    if booking.reschedule is None:
        return
    if booking.reschedule.authorization:
        discard_authorization(booking.reschedule.authorization, now=now)
    booking.reschedule = None
    booking.request_expires_at = None
    booking.reschedule_hold_expires_at = None
