"""What a cancellation refunds."""

from datetime import datetime, timedelta
from uuid import UUID

from harbour_jam.bookings import policy
from harbour_jam.bookings.models import Booking, BookingStatus
from harbour_jam.bookings.schemas import RefundLevel, RefundTier
from harbour_jam.bookings.weather.policy import has_weather_options


def is_exempt_from_tiers(booking: Booking, *, user_id: UUID, now: datetime) -> bool:
    """Whether a cancellation by user_id is refunded in full, however near the start is."""
    return (
        user_id != booking.client_id
        or booking.status is BookingStatus.REQUESTED
        or has_weather_options(booking, now=now)
    )


def quote_refund_hkd(booking: Booking, *, user_id: UUID, now: datetime) -> int:
    """Return the client's refund if user_id cancels at now."""
    if is_exempt_from_tiers(booking, user_id=user_id, now=now):
        return booking.price_hkd
    return policy.calculate_refund_hkd(
        price_hkd=booking.price_hkd, time_until_start=booking.starts_at - now
    )


def build_refund_tiers(*, price_hkd: int, starts_at: datetime, now: datetime) -> list[RefundTier]:
    thresholds = {
        RefundLevel.FULL: policy.FULL_REFUND_THRESHOLD,
        RefundLevel.HALF: policy.HALF_REFUND_THRESHOLD,
        RefundLevel.NONE: timedelta.min,
    }
    current_level = next(
        level for level, threshold in thresholds.items() if starts_at - now >= threshold
    )
    return [
        RefundTier(
            level=level,
            refund_hkd=policy.calculate_refund_hkd(price_hkd=price_hkd, time_until_start=threshold),
            deadline=None if level is RefundLevel.NONE else starts_at - threshold,
            is_current=level is current_level,
        )
        for level, threshold in thresholds.items()
    ]
