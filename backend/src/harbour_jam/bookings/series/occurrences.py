"""Changes several occurrences at once. They share a resource, whose lock the caller holds."""

from collections.abc import Mapping
from datetime import datetime
from operator import attrgetter

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from harbour_jam.bookings.models import Booking, BookingEvent, BookingStatus
from harbour_jam.bookings.scheduling import close_booking_silently
from harbour_jam.bookings.series.notifications import notify_shared_event
from harbour_jam.payments.service import lock_payment


def list_other_occurrences(
    session: Session, booking: Booking, *conditions: ColumnElement[bool]
) -> list[Booking]:
    """Return the other bookings of the series of booking that match conditions, by start."""
    if booking.series_id is None:
        return []
    return list(
        session.scalars(
            select(Booking)
            .where(Booking.series_id == booking.series_id, Booking.id != booking.id, *conditions)
            .order_by(Booking.starts_at)
            .execution_options(populate_existing=True)
        )
    )


def lock_request(session: Session, booking: Booking) -> list[Booking]:
    """Return every booking that an answer to the locked, requested booking applies to."""
    others = list_other_occurrences(session, booking, Booking.status == BookingStatus.REQUESTED)
    for other in others:
        lock_payment(session, payment_id=other.payment_id)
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
