from collections.abc import Collection, Sequence
from dataclasses import replace
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from harbour_jam.availability.calendars import load_calendars
from harbour_jam.availability.errors import SlotNotOfferedError, SlotTakenError
from harbour_jam.availability.models import Reservation, ReservationKind
from harbour_jam.availability.periods import Period
from harbour_jam.availability.policy import BusyPeriod, Calendar, generate_slot_starts
from harbour_jam.core.database import acquire_advisory_lock
from harbour_jam.core.hong_kong_time import get_local_date
from harbour_jam.providers.models import Offering

_EXPIRING_QUERY = select(Reservation).where(
    Reservation.resource_id == bindparam("resource_id"), Reservation.expires_at.is_not(None)
)


def lock_resource(session: Session, *, resource_id: UUID) -> None:
    """Serialise changes to one calendar. Take this lock before any hold, booking or payment row.

    The exclusion constraint alone knows nothing of buffers or expiry, and concurrent inserts
    under it deadlock.
    """
    acquire_advisory_lock(session, key=f"resource:{resource_id}")


def require_free_slot(
    session: Session,
    *,
    offering: Offering,
    period: Period,
    viewer_id: UUID,
    now: datetime,
    ignored_reservation_ids: Collection[UUID] = (),
) -> None:
    """Raise unless the slot listing would show period to viewer_id."""
    start_date = get_local_date(period.starts_at)
    calendar = load_calendars(
        session,
        offerings=[offering],
        first_date=start_date,
        last_date=start_date,
        viewer_id=viewer_id,
        now=now,
        ignored_reservation_ids=ignored_reservation_ids,
    )[offering.id]
    if is_listed(calendar, period=period, now=now):
        return
    if is_listed(replace(calendar, busy_periods=()), period=period, now=now):
        raise SlotTakenError(resource_id=offering.resource_id, starts_at=period.starts_at)
    raise SlotNotOfferedError(offering_id=offering.id, starts_at=period.starts_at)


def require_unreserved_period(
    session: Session, *, offering: Offering, period: Period, viewer_id: UUID, now: datetime
) -> None:
    """Raise if period overlaps a reservation or its buffer. Hours and blackouts are ignored."""
    calendar = load_calendars(
        session,
        offerings=[offering],
        first_date=get_local_date(period.starts_at),
        last_date=get_local_date(period.ends_at),
        viewer_id=viewer_id,
        now=now,
    )[offering.id]
    for busy_period in calendar.busy_periods:
        if busy_period.add_buffer(other_buffer_min=offering.buffer_min).overlaps_period(period):
            raise SlotTakenError(resource_id=offering.resource_id, starts_at=period.starts_at)


def hold_periods(
    session: Session,
    *,
    offering: Offering,
    periods: Sequence[Period],
    holder_id: UUID,
    expires_at: datetime,
    now: datetime,
) -> list[Reservation]:
    """Reserve periods until expires_at. The caller has locked the resource and found them free."""
    delete_replaceable_holds(
        session, offering=offering, periods=periods, user_id=holder_id, now=now
    )
    reservations = [
        Reservation(
            resource_id=offering.resource_id,
            kind=ReservationKind.HOLD,
            starts_at=starts_at,
            ends_at=ends_at,
            buffer_min=offering.buffer_min,
            holder_id=holder_id,
            expires_at=expires_at,
        )
        for starts_at, ends_at in periods
    ]
    session.add_all(reservations)
    return reservations


def convert_hold_to_booking(reservation: Reservation, *, expires_at: datetime | None) -> None:
    reservation.kind = ReservationKind.BOOKING
    reservation.holder_id = None
    reservation.expires_at = expires_at


def delete_replaceable_holds(
    session: Session, *, offering: Offering, periods: Sequence[Period], user_id: UUID, now: datetime
) -> None:
    """Delete the holds that the listing ignored: expired ones, and user_id's own near periods."""
    for hold in session.scalars(_EXPIRING_QUERY, {"resource_id": offering.resource_id}):
        blocked_period = BusyPeriod(hold.starts_at, hold.ends_at, hold.buffer_min).add_buffer(
            other_buffer_min=offering.buffer_min
        )
        is_expired = hold.expires_at is not None and hold.expires_at <= now
        is_near = any(blocked_period.overlaps_period(period) for period in periods)
        if is_expired or (hold.holder_id == user_id and is_near):
            session.delete(hold)
    session.flush()


def is_listed(calendar: Calendar, *, period: Period, now: datetime) -> bool:
    start_date = get_local_date(period.starts_at)
    return period.starts_at in generate_slot_starts(
        calendar, duration=period.duration, first_date=start_date, last_date=start_date, now=now
    )
