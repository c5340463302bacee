from datetime import date, datetime

from harbour_jam.availability.policy import ONE_DAY
from harbour_jam.business.earnings.schemas import EarningsInterval
from harbour_jam.core.hong_kong_time import get_local_date
from harbour_jam.payouts.policy import ONE_WEEK, get_week_start

PERIOD_COUNTS = {EarningsInterval.DAY: 7, EarningsInterval.WEEK: 8, EarningsInterval.MONTH: 12}


def list_period_starts(interval: EarningsInterval, *, now: datetime) -> list[date]:
    """Return the first date of each reported period, oldest first."""
    return [
        _calculate_period_start(interval, periods_ago=periods_ago, now=now)
        for periods_ago in reversed(range(PERIOD_COUNTS[interval]))
    ]


def _calculate_period_start(interval: EarningsInterval, *, periods_ago: int, now: datetime) -> date:
    today = get_local_date(now)
    match interval:
        case EarningsInterval.DAY:
            return today - ONE_DAY * periods_ago
        case EarningsInterval.WEEK:
            return get_week_start(now) - ONE_WEEK * periods_ago
        case EarningsInterval.MONTH:
            year_offset, month_index = divmod(today.month - 1 - periods_ago, 12)
            return date(today.year + year_offset, month_index + 1, 1)
