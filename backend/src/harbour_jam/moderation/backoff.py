from datetime import timedelta

RETRY_DELAYS_SEC = (5, 10, 20, 40, 60)


def get_retry_delay(*, failure_count: int) -> timedelta:
    """Return the delay before content is screened again, after failure_count failed attempts."""
    return timedelta(seconds=RETRY_DELAYS_SEC[min(failure_count, len(RETRY_DELAYS_SEC)) - 1])
