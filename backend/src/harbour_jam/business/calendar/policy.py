from datetime import date

from harbour_jam.availability.periods import Period, subtract_periods
from harbour_jam.availability.policy import ONE_DAY, Calendar, list_openings
from harbour_jam.core.hong_kong_time import combine_local_time, get_local_date


def build_day_period(local_date: date) -> Period:
    return Period(combine_local_time(local_date), combine_local_time(local_date + ONE_DAY))


def list_open_periods(calendar: Calendar, first_date: date, last_date: date) -> list[Period]:
    """Return the hours that begin from first_date to last_date, without the blocked dates."""
    openings = list_openings(calendar.rules, first_date, last_date)
    blocked_days = [
        build_day_period(blackout_date)
        for blackout_date in calendar.blackout_dates
        if first_date <= blackout_date <= last_date + ONE_DAY
    ]
    return subtract_periods((opening.period for opening in openings), blocked_days)


def is_open_throughout(calendar: Calendar, period: Period) -> bool:
    open_periods = list_open_periods(
        calendar, get_local_date(period.starts_at) - ONE_DAY, get_local_date(period.ends_at)
    )
    return not subtract_periods([period], open_periods)


def overlaps_blocked_date(calendar: Calendar, period: Period) -> bool:
    return any(
        build_day_period(blackout_date).overlaps_period(period)
        for blackout_date in calendar.blackout_dates
    )
