import math
from collections.abc import Sequence
from datetime import datetime

from harbour_jam.auth.errors import RateLimitedError
from harbour_jam.auth.policy import SendLimit


def enforce_send_limit(limit: SendLimit, *, send_times: Sequence[datetime], now: datetime) -> None:
    """Raise unless limit allows another send. send_times is newest first."""
    if delay := limit.calculate_delay(send_times=send_times, now=now):
        raise RateLimitedError(retry_after_sec=math.ceil(delay.total_seconds()))
