from collections.abc import Sequence
from datetime import datetime, timedelta

from harbour_jam.availability.periods import Period
from harbour_jam.bookings.models import Booking, BookingStatus
from harbour_jam.bookings.policy import COMPLETION_DELAY
from harbour_jam.bookings.weather.models import WeatherClaimState, WeatherPeriod
from harbour_jam.providers.codes import LocationType

TRAVEL_MARGIN = timedelta(hours=2)
OPTIONS_WINDOW = timedelta(hours=48)

# A booking can complete before an admin records the period that affects it.
ELIGIBLE_STATUSES = (BookingStatus.CONFIRMED, BookingStatus.COMPLETED)


def is_eligible(booking: Booking) -> bool:
    return booking.status in ELIGIBLE_STATUSES and booking.location_type is not LocationType.ONLINE


def calculate_affected_range(period: WeatherPeriod, *, now: datetime) -> Period:
    """A period without ends_at counts as lasting until now."""
    ends_at = period.ends_at or max(now, period.starts_at)
    return Period(period.starts_at - TRAVEL_MARGIN, ends_at + TRAVEL_MARGIN)


def calculate_options_deadline(period: WeatherPeriod) -> datetime | None:
    """Return when the free move and the full refund end, or None while that is unknown."""
    ends_at = period.withdrawn_at or period.ends_at
    return ends_at + OPTIONS_WINDOW if ends_at else None


def select_period(
    booking: Booking, active_periods: Sequence[WeatherPeriod], *, now: datetime
) -> WeatherPeriod | None:
    """Return the period that applies to booking. active_periods has the latest end first."""
    booked_range = Period(booking.starts_at, booking.ends_at)
    for period in active_periods:
        if calculate_affected_range(period, now=now).overlaps_period(booked_range):
            return period
    # A correction does not revoke options on which the client may already have relied.
    is_irrevocable = booking.starts_at <= now or booking.reschedule is not None
    return booking.weather_period if is_irrevocable else None


def has_weather_options(booking: Booking, *, now: datetime) -> bool:
    """Whether the client can choose a free move or a full refund at now."""
    if booking.status is not BookingStatus.CONFIRMED or booking.weather_period is None:
        return False
    if booking.weather_claim_state is WeatherClaimState.REJECTED or booking.problem_report:
        return False
    deadline = calculate_options_deadline(booking.weather_period)
    return deadline is None or now < deadline


def needs_consent(booking: Booking, *, now: datetime) -> bool:
    """Whether the client's choice is a claim, because the session may have taken place."""
    return has_weather_options(booking, now=now) and booking.starts_at <= now


def calculate_completion_time(booking: Booking) -> datetime | None:
    """Return None while completion waits for the end of a period or the outcome of a claim."""
    default_time = booking.ends_at + COMPLETION_DELAY
    if booking.weather_period is None:
        return default_time
    deadline = calculate_options_deadline(booking.weather_period)
    if deadline is None or booking.has_open_weather_claim:
        return None
    return max(default_time, deadline)
