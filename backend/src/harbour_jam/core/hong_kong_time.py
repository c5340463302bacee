from datetime import date, datetime, time, timedelta, timezone

# Hong Kong has no daylight saving, so a fixed offset is exact.
HONG_KONG_TIMEZONE = timezone(timedelta(hours=8))


def get_local_date(timestamp: datetime) -> date:
    return timestamp.astimezone(HONG_KONG_TIMEZONE).date()


def combine_local_time(local_date: date, local_time: time = time.min) -> datetime:
    return datetime.combine(local_date, local_time, HONG_KONG_TIMEZONE)
