"""The reservation by which a published event occupies its room's calendar."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from harbour_jam.availability.models import Reservation, ReservationKind
from harbour_jam.ticketing.errors import RoomOccupiedError
from harbour_jam.ticketing.models import Event


def reserve_room(session: Session, event: Event, *, room_id: UUID, now: datetime) -> None:
    """The caller has locked the room's resource."""
    overlapping_reservations = session.scalars(
        select(Reservation).where(
            Reservation.resource_id == room_id,
            Reservation.period.overlaps(func.tstzrange(event.starts_at, event.ends_at)),
        )
    )
    for reservation in overlapping_reservations:
        is_expired = reservation.expires_at is not None and reservation.expires_at <= now
        if not is_expired and reservation.holder_id is None:
            raise RoomOccupiedError(reservation_id=reservation.id)
        # A client who is still in checkout gets "Slot just taken".
        session.delete(reservation)
    session.flush()
    event.reservation = Reservation(
        resource_id=room_id,
        kind=ReservationKind.EVENT,
        starts_at=event.starts_at,
        ends_at=event.ends_at,
        note=event.title,
    )


def release_room(session: Session, event: Event) -> None:
    if reservation := event.reservation:
        event.reservation = None
        session.delete(reservation)
