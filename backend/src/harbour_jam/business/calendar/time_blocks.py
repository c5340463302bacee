from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, func, select
from sqlalchemy.orm import Session

from harbour_jam.availability.models import Reservation, ReservationKind
from harbour_jam.availability.periods import Period
from harbour_jam.availability.reservations import lock_resource
from harbour_jam.bookings.models import OPEN_STATUSES, Booking
from harbour_jam.business.bookings.queries import list_bookings
from harbour_jam.business.calendar.errors import TimeAlreadyBlockedError
from harbour_jam.business.calendar.schemas import TimeBlockRequest
from harbour_jam.core.errors import NotFoundError
from harbour_jam.providers.models import Provider

# The reservations that a provider makes itself.
BLOCK_KINDS = (ReservationKind.TIME_BLOCK, ReservationKind.EVENT)


def save_time_block(
    session: Session, *, provider: Provider, block_id: UUID, request: TimeBlockRequest
) -> Sequence[Booking]:
    """Create or replace a time block, and return the open bookings that it overlaps."""
    if request.resource_id not in provider.resource_ids:
        raise NotFoundError(entity_name="resource", entity_id=request.resource_id)
    lock_resource(session, resource_id=request.resource_id)
    delete_time_block(session, provider=provider, block_id=block_id)

    period = Period(request.starts_at, request.ends_at)
    covered_ids = []
    is_overlapping = build_overlap_condition(resource_ids=[request.resource_id], period=period)
    for reservation in session.scalars(select(Reservation).where(is_overlapping)):
        if reservation.kind in BLOCK_KINDS:
            raise TimeAlreadyBlockedError(reservation_id=reservation.id)
        if reservation.holder_id:
            # The client who is still in checkout gets "Slot just taken".
            session.delete(reservation)
        else:
            covered_ids.append(reservation.id)
    session.flush()

    session.add(
        Reservation(
            id=block_id,
            resource_id=request.resource_id,
            kind=ReservationKind.TIME_BLOCK,
            starts_at=period.starts_at,
            ends_at=period.ends_at,
            layer=1 if covered_ids else 0,
            note=request.note,
        )
    )
    return list_bookings(
        session, Booking.reservation_id.in_(covered_ids), Booking.status.in_(OPEN_STATUSES)
    )


def delete_time_block(session: Session, *, provider: Provider, block_id: UUID) -> None:
    """Delete the provider's time block, if it still exists."""
    block = session.get(Reservation, block_id)
    if block is None:
        return
    is_own = block.resource_id in provider.resource_ids
    if not is_own or block.kind is not ReservationKind.TIME_BLOCK:
        raise NotFoundError(entity_name="time block", entity_id=block_id)
    session.delete(block)


def delete_time_blocks(session: Session, *, resource_ids: Collection[UUID]) -> None:
    session.execute(
        delete(Reservation).where(
            Reservation.resource_id.in_(resource_ids),
            Reservation.kind == ReservationKind.TIME_BLOCK,
        )
    )


def build_overlap_condition(
    *, resource_ids: Collection[UUID], period: Period
) -> ColumnElement[bool]:
    time_range = func.tstzrange(period.starts_at, period.ends_at)
    return and_(Reservation.resource_id.in_(resource_ids), Reservation.period.overlaps(time_range))
