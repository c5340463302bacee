"""Several occurrences at once. They share a resource, which the caller locks to change them."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from operator import attrgetter

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Session, joinedload

from harbour_jam.bookings.models import Booking, BookingEvent, BookingStatus
from harbour_jam.bookings.queries import DETAIL_QUERY
from harbour_jam.bookings.scheduling import close_booking_silently
from harbour_jam.bookings.series.notifications import notify_shared_event
from harbour_jam.payments.service import lock_payments


def list_other_occurrences(
    session: Session, booking: Booking, condition: ColumnElement[bool]
) -> Sequence[Booking]:
    """Return the other bookings of the series that match condition, by start."""
    if booking.series_id is None:
        return []
    query = (
        DETAIL_QUERY.options(joinedload(Booking.reservation))
        .where(Booking.series_id == booking.series_id, Booking.id != booking.id, condition)
        .order_by(Booking.starts_at)
    )
    return session.scalars(query).unique().all()


def lock_other_occurrences(
    session: Session, booking: Booking, condition: ColumnElement[bool]
) -> Sequence[Booking]:
    others = list_other_occurrences(session, booking, condition)
    if others:
        lock_payments(session, payment_ids=[other.payment_id for other in others])
    return others


def lock_request(session: Session, booking: Booking) -> list[Booking]:
    """Return every booking that an answer to the locked, requested booking applies to."""
    others = lock_other_occurrences(session, booking, Booking.status == BookingStatus.REQUESTED)
    return sorted([booking, *others], key=attrgetter("starts_at"))


def close_request(
    session: Session, booking: Booking, event: BookingEvent, *, now: datetime
) -> None:
    """Decline a request without charge, with every occurrence that it covers."""
    refunds_hkd = {requested: requested.price_hkd for requested in lock_request(session, booking)}
    close_occurrences(session, refunds_hkd, event, now=now)


def close_occurrences(
    session: Session, refunds_hkd: Mapping[Booking, int], event: BookingEvent, *, now: datetime
) -> None:
    """End each booking in refunds_hkd with its refund, and notify each side once."""
    for booking, refund_hkd in refunds_hkd.items():
        close_booking_silently(session, booking, event, refund_hkd=refund_hkd, now=now)
    notify_shared_event(session, list(refunds_hkd), event, now=now)
