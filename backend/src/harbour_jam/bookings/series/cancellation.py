"""Cancels an occurrence and the following ones. Each is refunded by the usual policy."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Session

from harbour_jam.bookings.actions import BookingAction, list_allowed_actions, require_action
from harbour_jam.bookings.deadlines import get_current_booking, lock_booking, needs_update
from harbour_jam.bookings.errors import RefundChangedError
from harbour_jam.bookings.models import OPEN_STATUSES, Booking, BookingEvent, BookingStatus
from harbour_jam.bookings.refunds import quote_refund_hkd
from harbour_jam.bookings.series.occurrences import (
    close_occurrences,
    list_other_occurrences,
    lock_other_occurrences,
)
from harbour_jam.bookings.series.schemas import SeriesRefundQuote
from harbour_jam.bookings.weather.queries import list_active_periods


def quote_cancellation(
    session: Session, *, booking_id: UUID, user_id: UUID, now: datetime
) -> SeriesRefundQuote:
    first = get_current_booking(session, booking_id=booking_id, viewer_id=user_id, now=now)
    require_action(first, BookingAction.CANCEL, user_id=user_id, now=now)
    following = list_other_occurrences(session, first, _build_following_condition(first))
    bookings = [first, *_list_cancellable(session, following, user_id=user_id, now=now)]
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
    first = lock_booking(session, booking_id=booking_id, viewer_id=user_id, now=now)
    following = lock_other_occurrences(session, first, _build_following_condition(first))
    bookings = [first, *_list_cancellable(session, following, user_id=user_id, now=now)]
    if all(booking.status is BookingStatus.CANCELLED for booking in bookings):
        return bookings
    require_action(first, BookingAction.CANCEL, user_id=user_id, now=now)
    refunds_hkd = {
        booking: quote_refund_hkd(booking, user_id=user_id, now=now) for booking in bookings
    }
    refund_hkd = sum(refunds_hkd.values())
    if refund_hkd != expected_refund_hkd:
        raise RefundChangedError(refund_hkd=refund_hkd, expected_refund_hkd=expected_refund_hkd)
    is_client = user_id == first.client_id
    event = BookingEvent.CANCELLED_BY_CLIENT if is_client else BookingEvent.CANCELLED_BY_PROVIDER
    close_occurrences(session, refunds_hkd, event, now=now)
    return bookings


def _build_following_condition(booking: Booking) -> ColumnElement[bool]:
    return Booking.status.in_(OPEN_STATUSES) & (Booking.starts_at > booking.starts_at)


def _list_cancellable(
    session: Session, bookings: Sequence[Booking], *, user_id: UUID, now: datetime
) -> list[Booking]:
    """Bring bookings up to date, and return those that user_id may cancel."""
    active_periods = list_active_periods(session, now=now)
    for booking in bookings:
        if needs_update(booking, active_periods, now=now):
            lock_booking(session, booking_id=booking.id, viewer_id=user_id, now=now)
    return [
        booking
        for booking in bookings
        if BookingAction.CANCEL in list_allowed_actions(booking, user_id=user_id, now=now)
    ]
