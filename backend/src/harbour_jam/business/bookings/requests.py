"""The bookings and moves that await a provider's answer."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.orm import Session, aliased, selectinload

from harbour_jam.availability.schemas import Slot
from harbour_jam.bookings.models import Booking, BookingStatus
from harbour_jam.bookings.queries import SUMMARY_QUERY
from harbour_jam.bookings.responses import build_booking_summary
from harbour_jam.business.bookings.schemas import BookingRequest, BookingRequestPage
from harbour_jam.core.pagination import PageRequest
from harbour_jam.payments.policy import calculate_fee_hkd

_EARLIER_BOOKING = aliased(Booking)
_REQUEST_CONDITIONS = (
    Booking.provider_id == bindparam("provider_id"),
    Booking.request_expires_at > bindparam("now"),
    # A requested series is one request, which its earliest occurrence represents.
    ~exists().where(
        _EARLIER_BOOKING.series_id == Booking.series_id,
        _EARLIER_BOOKING.status == BookingStatus.REQUESTED,
        _EARLIER_BOOKING.starts_at < Booking.starts_at,
    ),
)
_COUNT_QUERY = select(func.count()).where(*_REQUEST_CONDITIONS)
_PAGE_QUERY = (
    SUMMARY_QUERY.where(*_REQUEST_CONDITIONS)
    .options(selectinload(Booking.series_bookings))
    .order_by(Booking.request_expires_at, Booking.starts_at, Booking.id)
    .offset(bindparam("offset"))
    .limit(bindparam("limit"))
)


def load_request_page(
    session: Session, *, provider_id: UUID, page: PageRequest, now: datetime
) -> BookingRequestPage:
    """The most urgent request is first."""
    parameters = {"provider_id": provider_id, "now": now}
    bookings = session.scalars(
        _PAGE_QUERY, parameters | {"offset": page.offset, "limit": page.fetch_limit}
    )
    return BookingRequestPage(
        **dict(page.build_page([_build_request(booking) for booking in bookings])),
        total_count=session.scalars(_COUNT_QUERY, parameters).one(),
    )


def _build_request(booking: Booking) -> BookingRequest:
    slots = _list_requested_slots(booking)
    return BookingRequest(
        **dict(build_booking_summary(booking)),
        slots=slots,
        total_hkd=sum(slot.price_hkd for slot in slots),
        net_hkd=sum(
            slot.price_hkd - calculate_fee_hkd(retained_hkd=slot.price_hkd) for slot in slots
        ),
        note=booking.note,
    )


def _list_requested_slots(booking: Booking) -> list[Slot]:
    if booking.pending_reschedule or booking.series_id is None:
        return [Slot.model_validate(booking.pending_reschedule or booking)]
    return [
        Slot.model_validate(occurrence)
        for occurrence in booking.series_bookings
        if occurrence.status is BookingStatus.REQUESTED
    ]
