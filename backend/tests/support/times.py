from datetime import datetime

from harbour_jam.core.hong_kong_time import HONG_KONG_TIMEZONE


def parse_time(month_day_time):
    """Parse a Hong Kong time in 2027, such as "01-11 10:00"."""
    return datetime.fromisoformat(f"2027-{month_day_time}+08:00")


def format_time(iso_timestamp):
    """Return a timestamp from a response in the form that parse_time accepts."""
    return f"{datetime.fromisoformat(iso_timestamp).astimezone(HONG_KONG_TIMEZONE):%m-%d %H:%M}"
