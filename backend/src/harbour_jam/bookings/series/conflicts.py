from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime

from sqlalchemy.orm import Session

from harbour_jam.availability.calendars import load_calendars
from harbour_jam.availability.periods import Period
from harbour_jam.availability.policy import MAX_LEAD_TIME, Calendar
from harbour_jam.availability.reservations import is_listed
from harbour_jam.bookings.models import Hold
from harbour_jam.bookings.series.schemas import SeriesConflict
from harbour_jam.core.hong_kong_time import get_local_date


def find_conflicts(
    session: Session, hold: Hold, *, periods: Sequence[Period], now: datetime
) -> dict[datetime, SeriesConflict]:
    """Return, by start, why the client of hold cannot book a period. periods is sorted."""
    calendar = load_calendars(
        session,
        offerings=[hold.offering],
        first_date=get_local_date(periods[0].starts_at),
        last_date=get_local_date(periods[-1].starts_at),
        viewer_id=hold.client_id,
        now=now,
    )[hold.offering_id]
    return {
        period.starts_at: _classify_conflict(calendar, period=period, now=now)
        for period in periods
        if not is_listed(calendar, period=period, now=now)
    }


def _classify_conflict(calendar: Calendar, *, period: Period, now: datetime) -> SeriesConflict:
    if period.starts_at > now + MAX_LEAD_TIME:
        return SeriesConflict.TOO_FAR_AHEAD
    # Only time blocks and events have no buffer_min.
    blocked_periods = [busy for busy in calendar.busy_periods if busy.buffer_min is None]
    if is_listed(replace(calendar, busy_periods=blocked_periods), period=period, now=now):
        return SeriesConflict.TAKEN
    return SeriesConflict.BLOCKED
