from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from harbour_jam.bookings.models import OPEN_STATUSES, Booking
from harbour_jam.bookings.schemas import BookingScope
from harbour_jam.core.errors import NotFoundError
from harbour_jam.core.pagination import PageRequest
from harbour_jam.payments.models import Payment

_SUMMARY_QUERY = select(Booking).options(
    joinedload(Booking.client, innerjoin=True),
    joinedload(Booking.provider, innerjoin=True),
    joinedload(Booking.offering, innerjoin=True),
)
_DETAIL_QUERY = _SUMMARY_QUERY.options(
    joinedload(Booking.payment, innerjoin=True).joinedload(Payment.authorizations)
)


def get_booking(session: Session, *, booking_id: UUID, viewer_id: UUID) -> Booking:
    """Return a booking whose client or provider is viewer_id."""
    booking = session.scalars(_DETAIL_QUERY.where(Booking.id == booking_id)).unique().one_or_none()
    if booking is None or viewer_id not in (booking.client_id, booking.provider.user_id):
        raise NotFoundError(entity_name="booking", entity_id=booking_id)
    return booking


def list_client_bookings(
    session: Session, *, client_id: UUID, scope: BookingScope, page: PageRequest, now: datetime
) -> Sequence[Booking]:
    is_upcoming = Booking.status.in_(OPEN_STATUSES) & (Booking.ends_at > now)
    query = _SUMMARY_QUERY.where(Booking.client_id == client_id)
    if scope is BookingScope.UPCOMING:
        query = query.where(is_upcoming).order_by(Booking.starts_at, Booking.id)
    else:
        query = query.where(~is_upcoming).order_by(Booking.starts_at.desc(), Booking.id)
    return session.scalars(query.offset(page.offset).limit(page.fetch_limit)).all()
