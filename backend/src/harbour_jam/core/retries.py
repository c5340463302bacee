from datetime import timedelta

FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DOUBLINGS = 8


def calculate_retry_delay(*, failure_count: int) -> timedelta:
    """Return the exponential backoff after failure_count consecutive failures, from 1."""
    return FIRST_RETRY_DELAY * (1 << min(failure_count - 1, MAX_RETRY_DOUBLINGS))
