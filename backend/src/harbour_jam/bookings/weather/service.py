"""What a client or an admin does about a claim. The provider answers through approvals.py."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from harbour_jam.audit.errors import AlreadyResolvedError
from harbour_jam.bookings.actions import BookingAction, require_action
from harbour_jam.bookings.deadlines import lock_booking
from harbour_jam.bookings.notifications import notify_provider
from harbour_jam.bookings.policy import REQUEST_LIFETIME
from harbour_jam.bookings.rescheduling import apply_reschedule
from harbour_jam.bookings.weather import claims
from harbour_jam.bookings.weather import notification_kinds as kinds


def request_refund(session: Session, *, booking_id: UUID, user_id: UUID, now: datetime) -> None:
    """A repeated call changes nothing."""
    booking = lock_booking(session, booking_id=booking_id, viewer_id=user_id, now=now)
    if user_id == booking.client_id and booking.is_refund_requested:
        return
    require_action(booking, BookingAction.REQUEST_REFUND, user_id=user_id, now=now)
    claims.open_claim(booking)
    booking.request_expires_at = now + REQUEST_LIFETIME
    notify_provider(session, booking, kinds.REFUND_REQUESTED, now=now)


def withdraw_refund_request(
    session: Session, *, booking_id: UUID, user_id: UUID, now: datetime
) -> None:
    booking = lock_booking(session, booking_id=booking_id, viewer_id=user_id, now=now)
    require_action(booking, BookingAction.WITHDRAW_REFUND_REQUEST, user_id=user_id, now=now)
    claims.withdraw_claim(booking, now=now)
    notify_provider(session, booking, kinds.REFUND_REQUEST_WITHDRAWN, now=now)


def decide_claim(
    session: Session, *, booking_id: UUID, starts_at: datetime, is_approved: bool, now: datetime
) -> None:
    """Apply an admin's decision. A job moves the money.

    starts_at is the time that the admin saw: the requested one, or the booking's for a refund.
    """
    booking = lock_booking(session, booking_id=booking_id, viewer_id=None, now=now)
    reschedule = booking.pending_reschedule
    if not booking.has_open_weather_claim or (reschedule or booking).starts_at != starts_at:
        raise AlreadyResolvedError(
            entity_name="weather claim", entity_id=booking_id, state="closed"
        )
    if not is_approved:
        claims.reject_claim(session, booking, now=now)
    elif reschedule:
        apply_reschedule(session, booking, reschedule, now=now)
    else:
        claims.refund_claim(session, booking, now=now)
