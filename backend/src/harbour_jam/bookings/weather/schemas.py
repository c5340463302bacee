from datetime import datetime
from enum import StrEnum

from harbour_jam.bookings.models import Booking
from harbour_jam.bookings.weather import policy
from harbour_jam.bookings.weather.models import WeatherClaimState, WeatherWarning
from harbour_jam.core.schemas import ApiModel


class WeatherStage(StrEnum):
    FREE_CHOICE = "free_choice"
    CONSENT_REQUIRED = "consent_required"
    AWAITING_PROVIDER = "awaiting_provider"
    AWAITING_ADMIN = "awaiting_admin"
    REJECTED = "rejected"


class BookingWeather(ApiModel):
    """The warning that affects a booking. end and optionsEndAt are null until its end is known."""

    warning: WeatherWarning
    starts_at: datetime
    ends_at: datetime | None
    options_end_at: datetime | None
    stage: WeatherStage


def build_booking_weather(booking: Booking, *, now: datetime) -> BookingWeather | None:
    period = booking.weather_period
    stage = _find_stage(booking, now=now)
    if period is None or stage is None:
        return None
    return BookingWeather(
        warning=period.warning,
        starts_at=period.starts_at,
        ends_at=period.ends_at,
        options_end_at=policy.calculate_options_deadline(period),
        stage=stage,
    )


def _find_stage(booking: Booking, *, now: datetime) -> WeatherStage | None:
    if booking.has_open_weather_claim:
        is_escalated = booking.request_expires_at is None
        return WeatherStage.AWAITING_ADMIN if is_escalated else WeatherStage.AWAITING_PROVIDER
    if booking.weather_claim_state is WeatherClaimState.REJECTED and policy.is_eligible(booking):
        return WeatherStage.REJECTED
    if policy.needs_consent(booking, now=now):
        return WeatherStage.CONSENT_REQUIRED
    return WeatherStage.FREE_CHOICE if policy.has_weather_options(booking, now=now) else None
