"""The only definition of a free slot. Listing, search and booking all use it."""

from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import NamedTuple

from harbour_jam.availability.periods import Period, build_daily_period, subtract_periods
from harbour_jam.core.hong_kong_time import HONG_KONG_TIMEZONE, combine_local_time

MIN_LEAD_TIME = timedelta(hours=2)
MAX_LEAD_TIME = timedelta(days=540)
ONE_DAY = timedelta(days=1)


class WeeklyRule(NamedTuple):
    weekday: int
    start_time: time
    end_time: time
    slot_min: int


class BusyPeriod(NamedTuple):
    starts_at: datetime
    ends_at: datetime
    buffer_min: int | None

    def add_buffer(self, *, other_buffer_min: int) -> Period:
        """Return the time that a booking whose own buffer is other_buffer_min cannot overlap."""
        if self.buffer_min is None:
            return Period(self.starts_at, self.ends_at)
        buffer = timedelta(minutes=max(self.buffer_min, other_buffer_min))
        return Period(self.starts_at - buffer, self.ends_at + buffer)


@dataclass(frozen=True, kw_only=True)
class Calendar:
    """Everything that decides the slots of one offering."""

    rules: Sequence[WeeklyRule]
    blackout_dates: Collection[date] = ()
    busy_periods: Sequence[BusyPeriod] = ()
    buffer_min: int = 0


class Opening(NamedTuple):
    period: Period
    step: timedelta


def get_weekday(local_date: date) -> int:
    """Return the weekday, where 0 is Sunday."""
    return local_date.isoweekday() % 7


def list_dates(first_date: date, last_date: date) -> list[date]:
    return [first_date + ONE_DAY * index for index in range((last_date - first_date).days + 1)]


def generate_slot_starts(
    calendar: Calendar, *, duration: timedelta, first_date: date, last_date: date, now: datetime
) -> Iterator[datetime]:
    """Yield the free starts from first_date to last_date inclusive, sorted, in Hong Kong time."""
    # The previous day's hours may run past midnight, and a session may end on the next day.
    openings = list_openings(calendar.rules, first_date - ONE_DAY, last_date + ONE_DAY)
    free_periods = subtract_periods(
        (opening.period for opening in openings), _list_blocked_periods(calendar)
    )
    local_now = now.astimezone(HONG_KONG_TIMEZONE)
    earliest_start = max(combine_local_time(first_date), local_now + MIN_LEAD_TIME)
    latest_start = min(combine_local_time(last_date, time.max), local_now + MAX_LEAD_TIME)
    for starts_at, ends_at in free_periods:
        min_start = max(starts_at, earliest_start)
        max_start = min(ends_at - duration, latest_start)
        if min_start <= max_start:
            yield from sorted(set(_generate_rule_starts(openings, min_start, max_start)))


def list_openings(rules: Sequence[WeeklyRule], first_date: date, last_date: date) -> list[Opening]:
    """Return each occurrence of rules that begins from first_date to last_date inclusive."""
    openings = []
    for local_date in list_dates(first_date, last_date):
        weekday = get_weekday(local_date)
        for rule in rules:
            if rule.weekday != weekday:
                continue
            period = build_daily_period(local_date, rule.start_time, rule.end_time)
            openings.append(Opening(period, timedelta(minutes=rule.slot_min)))
    return openings


def _generate_rule_starts(
    openings: Sequence[Opening], min_start: datetime, max_start: datetime
) -> Iterator[datetime]:
    for (start, closes_at), step in openings:
        if closes_at <= min_start:
            continue
        while start <= max_start and start < closes_at:
            if start >= min_start:
                yield start
            start += step


def _list_blocked_periods(calendar: Calendar) -> list[Period]:
    blackouts = [
        Period(combine_local_time(blackout_date), combine_local_time(blackout_date + ONE_DAY))
        for blackout_date in calendar.blackout_dates
    ]
    return blackouts + [
        busy_period.add_buffer(other_buffer_min=calendar.buffer_min)
        for busy_period in calendar.busy_periods
    ]
