"""Narrows a date search in SQL, so that few calendars have to be loaded and checked."""

from datetime import date, datetime, timedelta

from sqlalchemy import ColumnElement, Interval, cast, exists, func

from harbour_jam.availability.models import AvailabilityRule, Blackout
from harbour_jam.availability.policy import MIN_LEAD_TIME, ONE_DAY, get_weekday
from harbour_jam.core.hong_kong_time import combine_local_time
from harbour_jam.providers.models import Offering

_OFFERINGS = Offering.__table__.c
_SHORTEST_DURATION = func.coalesce(
    _OFFERINGS.duration_min * timedelta(minutes=1), _OFFERINGS.min_hours * timedelta(hours=1)
)
_IS_OVERNIGHT = AvailabilityRule.end_time <= AvailabilityRule.start_time
# As an interval since midnight, because arithmetic on a time wraps around.
_LATEST_START = cast(AvailabilityRule.end_time, Interval) - _SHORTEST_DURATION


def build_candidate_condition(local_date: date, *, now: datetime) -> ColumnElement[bool]:
    """Match every offering that has a free slot on local_date, and some that have none."""
    earliest_start = now + MIN_LEAD_TIME - combine_local_time(local_date)
    starts_on_date = AvailabilityRule.weekday == get_weekday(local_date)
    starts_on_previous_date = AvailabilityRule.weekday == get_weekday(local_date - ONE_DAY)
    is_open = exists().where(
        AvailabilityRule.offering_id == Offering.id,
        (starts_on_date & (_IS_OVERNIGHT | (earliest_start <= _LATEST_START)))
        | (starts_on_previous_date & _IS_OVERNIGHT & (earliest_start <= _LATEST_START)),
    )
    is_blacked_out = exists().where(
        Blackout.offering_id == Offering.id, Blackout.date == local_date
    )
    return is_open & ~is_blacked_out
