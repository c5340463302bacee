from collections.abc import Iterable
from datetime import date, datetime, time, timedelta
from typing import NamedTuple

from harbour_jam.core.hong_kong_time import combine_local_time


class Period(NamedTuple):
    """A half-open range of time: it includes starts_at and excludes ends_at."""

    starts_at: datetime
    ends_at: datetime

    @property
    def duration(self) -> timedelta:
        return self.ends_at - self.starts_at

    def overlaps_period(self, other: "Period") -> bool:
        return self.starts_at < other.ends_at and other.starts_at < self.ends_at


def build_daily_period(local_date: date, start_time: time, end_time: time) -> Period:
    """An end_time that is not after start_time is on the next day."""
    end_date = local_date if end_time > start_time else local_date + timedelta(days=1)
    return Period(
        combine_local_time(local_date, start_time), combine_local_time(end_date, end_time)
    )


def merge_periods(periods: Iterable[Period]) -> list[Period]:
    """Return sorted, disjoint periods in which touching or overlapping inputs are joined."""
    merged: list[Period] = []
    for period in sorted(periods):
        if merged and period.starts_at <= merged[-1].ends_at:
            merged[-1] = Period(merged[-1].starts_at, max(merged[-1].ends_at, period.ends_at))
        else:
            merged.append(period)
    return merged


def subtract_periods(periods: Iterable[Period], removed: Iterable[Period]) -> list[Period]:
    """Return the sorted, disjoint parts of periods that nothing in removed overlaps."""
    gaps = merge_periods(removed)
    gap_index = 0
    remainder = []
    for starts_at, ends_at in merge_periods(periods):
        while gap_index < len(gaps) and gaps[gap_index].starts_at < ends_at:
            gap = gaps[gap_index]
            if starts_at < gap.starts_at:
                remainder.append(Period(starts_at, gap.starts_at))
            starts_at = max(starts_at, gap.ends_at)
            if gap.ends_at > ends_at:
                # The same gap may also overlap the next period.
                break
            gap_index += 1
        if starts_at < ends_at:
            remainder.append(Period(starts_at, ends_at))
    return remainder
