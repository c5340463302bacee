from datetime import timedelta

FEE_PERCENT = 10
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DOUBLINGS = 8


def calculate_fee_hkd(*, retained_hkd: int) -> int:
    """Return the platform fee, rounded half up. The built-in round() would round half to even."""
    return (retained_hkd * FEE_PERCENT + 50) // 100


def calculate_retry_delay(*, failure_count: int) -> timedelta:
    return FIRST_RETRY_DELAY * (1 << min(failure_count - 1, MAX_RETRY_DOUBLINGS))
