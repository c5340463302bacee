"""Cancels an occurrence and the following ones. Each is refunded by the usual policy."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from harbour_jam.bookings.actions import BookingAction, list_allowed_actions, require_action
from harbour_jam.bookings.deadlines import lock_booking
from harbour_jam.bookings.errors import RefundChangedError
from harbour_jam.bookings.models import OPEN_STATUSES, Booking, BookingEvent, BookingStatus
from harbour_jam.bookings.refunds import quote_refund_hkd
from harbour_jam.bookings.series.occurrences import close_occurrences, list_other_occurrences
from harbour_jam.bookings.series.schemas import SeriesRefundQuote


def quote_cancellation(
    session: Session, *, booking_id: UUID, user_id: UUID, now: datetime
) -> SeriesRefundQuote:
    bookings = _lock_with_following(session, booking_id=booking_id, user_id=user_id, now=now)
    require_action(bookings[0], BookingAction.CANCEL, user_id=user_id, now=now)
    refund_hkd = sum(quote_refund_hkd(booking, user_id=user_id, now=now) for booking in bookings)
    return SeriesRefundQuote(
        booking_count=len(bookings),
        refund_hkd=refund_hkd,
        retained_hkd=sum(booking.price_hkd for booking in bookings) - refund_hkd,
    )


def cancel_with_following(
    session: Session, *, booking_id: UUID, user_id: UUID, expected_refund_hkd: int, now: datetime
) -> list[Booking]:
    """Return the cancelled bookings. A repeated call changes nothing."""
    bookings = _lock_with_following(session, booking_id=booking_id, user_id=user_id, now=now)
    if all(booking.status is BookingStatus.CANCELLED for booking in bookings):
        return bookings
    require_action(bookings[0], BookingAction.CANCEL, user_id=user_id, now=now)
    refunds_hkd = {
        booking: quote_refund_hkd(booking, user_id=user_id, now=now) for booking in bookings
    }
    refund_hkd = sum(refunds_hkd.values())
    if refund_hkd != expected_refund_hkd:
        raise RefundChangedError(refund_hkd=refund_hkd, expected_refund_hkd=expected_refund_hkd)
    is_client = user_id == bookings[0].client_id
    event = BookingEvent.CANCELLED_BY_CLIENT if is_client else BookingEvent.CANCELLED_BY_PROVIDER
    close_occurrences(session, refunds_hkd, event, now=now)
    return bookings


def _lock_with_following(
    session: Session, *, booking_id: UUID, user_id: UUID, now: datetime
) -> list[Booking]:
    """Return the booking, then the later occurrences that user_id may cancel."""
    booking = lock_booking(session, booking_id=booking_id, viewer_id=user_id, now=now)
    is_following = Booking.status.in_(OPEN_STATUSES) & (Booking.starts_at > booking.starts_at)
    following = [
        lock_booking(session, booking_id=other.id, viewer_id=user_id, now=now)
        for other in list_other_occurrences(session, booking, is_following)
    ]
    return [booking] + [
        other
        for other in following
        if BookingAction.CANCEL in list_allowed_actions(other, user_id=user_id, now=now)
    ]
