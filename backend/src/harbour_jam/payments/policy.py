FEE_PERCENT = 10


def calculate_fee_hkd(*, retained_hkd: int) -> int:
    """Return the platform fee, rounded half up. The built-in round() would round half to even."""
    return (retained_hkd * FEE_PERCENT + 50) // 100
