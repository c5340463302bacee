from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, joinedload

from harbour_jam.bookings.models import OPEN_STATUSES, Booking
from harbour_jam.bookings.schemas import BookingScope
from harbour_jam.core.errors import NotFoundError
from harbour_jam.core.pagination import PageRequest
from harbour_jam.payments.models import Payment, SavedCard
from harbour_jam.providers.models import Provider

SUMMARY_QUERY = select(Booking).options(
    joinedload(Booking.client, innerjoin=True),
    joinedload(Booking.provider, innerjoin=True),
    joinedload(Booking.offering, innerjoin=True),
    joinedload(Booking.payment, innerjoin=True),
    joinedload(Booking.reschedule),
)
DETAIL_QUERY = SUMMARY_QUERY.options(
    joinedload(Booking.payment, innerjoin=True).joinedload(Payment.authorizations),
    joinedload(Booking.problem_report),
    joinedload(Booking.weather_period),
).execution_options(populate_existing=True)
_BOOKING_QUERY = DETAIL_QUERY.where(Booking.id == bindparam("booking_id"))


def get_booking(session: Session, *, booking_id: UUID, viewer_id: UUID | None) -> Booking:
    """Return a booking whose client or provider is viewer_id. Jobs and admins pass None."""
    booking = session.scalars(_BOOKING_QUERY, {"booking_id": booking_id}).unique().one_or_none()
    if booking is None or viewer_id not in (None, booking.client_id, booking.provider.user_id):
        raise NotFoundError(entity_name="booking", entity_id=booking_id)
    return booking


def list_client_bookings(
    session: Session, *, client_id: UUID, scope: BookingScope, page: PageRequest, now: datetime
) -> Sequence[Booking]:
    is_upcoming = Booking.status.in_(OPEN_STATUSES) & (Booking.ends_at > now)
    query = SUMMARY_QUERY.where(Booking.client_id == client_id)
    if scope is BookingScope.UPCOMING:
        query = query.where(is_upcoming).order_by(Booking.starts_at, Booking.id)
    else:
        query = query.where(~is_upcoming).order_by(Booking.starts_at.desc(), Booking.id)
    return session.scalars(query.offset(page.offset).limit(page.fetch_limit)).all()


def list_open_bookings(session: Session, *, user_id: UUID) -> Sequence[Booking]:
    """Return the requested and confirmed bookings whose client or provider is user_id."""
    provider_id = session.scalar(select(Provider.id).where(Provider.user_id == user_id))
    return session.scalars(
        SUMMARY_QUERY.where(
            (Booking.client_id == user_id) | (Booking.provider_id == provider_id),
            Booking.status.in_(OPEN_STATUSES),
        ).order_by(Booking.starts_at, Booking.id)
    ).all()


def list_bookings_needing_card(session: Session, *, card: SavedCard) -> Sequence[Booking]:
    """Return the bookings that have not been charged yet and will be charged to card."""
    return session.scalars(
        SUMMARY_QUERY.join(Booking.payment)
        .where(
            Booking.client_id == card.user_id,
            Booking.status.in_(OPEN_STATUSES),
            Payment.source_reference == card.processor_card_id,
            Payment.target_hkd.is_(None),
        )
        .order_by(Booking.starts_at, Booking.id)
    ).all()
