from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from harbour_jam.availability.calendars import load_calendars
from harbour_jam.availability.periods import Period
from harbour_jam.availability.policy import MAX_LEAD_TIME, ONE_DAY
from harbour_jam.bookings.models import Booking, Hold
from harbour_jam.business.bookings.queries import build_upcoming_condition, list_bookings
from harbour_jam.business.calendar.policy import is_open_throughout, overlaps_blocked_date
from harbour_jam.core.hong_kong_time import get_local_date
from harbour_jam.providers.models import Offering


def resolve_conflicts(
    session: Session, *, offerings: Sequence[Offering], now: datetime
) -> Sequence[Booking]:
    """End the checkouts at times that are now closed, and return the bookings at such times.

    The provider chose the time of an offer regardless of the weekly hours. Its checkout therefore
    continues, and its booking conflicts only with a blocked date.
    """
    provider = offerings[0].provider
    calendars = load_calendars(
        session,
        offerings=offerings,
        first_date=get_local_date(now) - ONE_DAY,
        last_date=get_local_date(now + MAX_LEAD_TIME),
        viewer_id=provider.user_id,
        now=now,
    )
    holds = select(Hold).where(Hold.offering_id.in_(calendars), Hold.offer_id.is_(None))
    for hold in session.scalars(holds):
        period = Period(hold.starts_at, hold.ends_at)
        if not is_open_throughout(calendars[hold.offering_id], period) and hold.reservation:
            session.delete(hold.reservation)

    upcoming_bookings = session.execute(
        select(
            Booking.id, Booking.offering_id, Booking.offer_id, Booking.starts_at, Booking.ends_at
        ).where(
            Booking.provider_id == provider.id,
            Booking.offering_id.in_(calendars),
            build_upcoming_condition(now=now),
        )
    )
    conflict_ids = []
    for booking_id, offering_id, offer_id, starts_at, ends_at in upcoming_bookings:
        calendar, period = calendars[offering_id], Period(starts_at, ends_at)
        if offer_id:
            has_conflict = overlaps_blocked_date(calendar, period)
        else:
            has_conflict = not is_open_throughout(calendar, period)
        if has_conflict:
            conflict_ids.append(booking_id)
    return list_bookings(session, Booking.id.in_(conflict_ids))
