from datetime import date, datetime, timedelta

from harbour_jam.core.hong_kong_time import get_local_date

ONE_WEEK = timedelta(weeks=1)


def get_week_start(now: datetime) -> date:
    """Return the Monday on or before now, in Hong Kong time."""
    today = get_local_date(now)
    return today - timedelta(days=today.weekday())
