"""The bookings, moves and weather refunds that await a provider's answer."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.orm import Session, aliased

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
    .order_by(Booking.request_expires_at, Booking.starts_at, Booking.id)
    .offset(bindparam("offset"))
    .limit(bindparam("limit"))
)
_OCCURRENCES_QUERY = (
    select(Booking.series_id, Booking.starts_at, Booking.ends_at, Booking.price_hkd)
    .where(Booking.series_id.in_(bindparam("series_ids")))
    .where(Booking.status == BookingStatus.REQUESTED)
    .order_by(Booking.starts_at)
)


def load_request_page(
    session: Session, *, provider_id: UUID, page: PageRequest, now: datetime
) -> BookingRequestPage:
    """The most urgent request is first."""
    parameters = {"provider_id": provider_id, "now": now}
    bookings = session.scalars(
        _PAGE_QUERY, parameters | {"offset": page.offset, "limit": page.fetch_limit}
    ).all()
    slots_by_series_id = _load_requested_slots(session, bookings)
    requests = [_build_request(booking, slots_by_series_id) for booking in bookings]
    return BookingRequestPage(
        **dict(page.build_page(requests)),
        total_count=session.scalars(_COUNT_QUERY, parameters).one(),
    )


def _load_requested_slots(session: Session, bookings: Sequence[Booking]) -> dict[UUID, list[Slot]]:
    """Return the requested occurrences by series id, for those of bookings that are in a series."""
    slots_by_series_id: dict[UUID, list[Slot]] = {
        booking.series_id: [] for booking in bookings if booking.series_id
    }
    if slots_by_series_id:
        for row in session.execute(_OCCURRENCES_QUERY, {"series_ids": list(slots_by_series_id)}):
            slots_by_series_id[row.series_id].append(Slot.model_validate(row))
    return slots_by_series_id


def _build_request(booking: Booking, slots_by_series_id: dict[UUID, list[Slot]]) -> BookingRequest:
    if booking.series_id and booking.status is BookingStatus.REQUESTED:
        slots = slots_by_series_id[booking.series_id]
    else:
        slots = [Slot.model_validate(booking.pending_reschedule or booking)]
    return BookingRequest(
        **dict(build_booking_summary(booking)),
        slots=slots,
        total_hkd=sum(slot.price_hkd for slot in slots),
        net_hkd=sum(
            slot.price_hkd - calculate_fee_hkd(retained_hkd=slot.price_hkd) for slot in slots
        ),
        note=booking.note,
    )
