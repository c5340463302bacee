"""Checks a period before it is saved, because a mistyped date would affect many bookings."""

from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy.orm import Session

from harbour_jam.bookings.weather.models import WeatherPeriod
from harbour_jam.bookings.weather.queries import list_periods_ending_after
from harbour_jam.core.database import acquire_advisory_lock

MAX_START_DISTANCE = timedelta(days=14)
MAX_DURATION = timedelta(days=7)


class PeriodRefusal(StrEnum):
    START_TOO_DISTANT = "start_too_distant"
    END_BEFORE_START = "end_before_start"
    TOO_LONG = "too_long"
    ALREADY_RECORDED = "already_recorded"


def find_period_refusal(
    session: Session, draft: WeatherPeriod, *, now: datetime
) -> PeriodRefusal | None:
    """draft is not in session. It has the id of the period that it corrects, or a new id."""
    acquire_advisory_lock(session, key="weather_periods")
    stored_period = session.get(WeatherPeriod, draft.id)
    is_start_new = stored_period is None or stored_period.starts_at != draft.starts_at
    if is_start_new and abs(draft.starts_at - now) > MAX_START_DISTANCE:
        return PeriodRefusal.START_TOO_DISTANT
    if draft.ends_at and draft.ends_at <= draft.starts_at:
        return PeriodRefusal.END_BEFORE_START
    if (draft.ends_at or now) - draft.starts_at > MAX_DURATION:
        return PeriodRefusal.TOO_LONG
    for period in list_periods_ending_after(session, draft.starts_at):
        overlaps_draft = draft.ends_at is None or period.starts_at < draft.ends_at
        if overlaps_draft and period.warning is draft.warning and period.id != draft.id:
            return PeriodRefusal.ALREADY_RECORDED
    return None
