"""Keeps a booking's weather_period and complete_at consistent with the recorded periods."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.orm import Session

from harbour_jam.bookings.charges import schedule_payout
from harbour_jam.bookings.models import Booking, BookingEvent, BookingStatus
from harbour_jam.bookings.notifications import notify_client, notify_provider
from harbour_jam.bookings.transitions import apply_event
from harbour_jam.bookings.weather import notification_kinds as kinds
from harbour_jam.bookings.weather import policy
from harbour_jam.bookings.weather.models import WeatherPeriod
from harbour_jam.bookings.weather.queries import list_active_periods


def is_weather_stale(
    booking: Booking, active_periods: Sequence[WeatherPeriod], *, now: datetime
) -> bool:
    if not policy.is_eligible(booking):
        return False
    period = policy.select_period(booking, active_periods, now=now)
    if booking.status is BookingStatus.COMPLETED:
        return period in active_periods and booking.problem_report is None
    if period is not booking.weather_period:
        return True
    return period is not None and booking.complete_at != policy.calculate_completion_time(booking)


def synchronize_weather(session: Session, booking: Booking, *, now: datetime) -> None:
    """Update a locked booking, and notify both parties if it gains or loses its options."""
    active_periods = list_active_periods(session, now=now)
    if not is_weather_stale(booking, active_periods, now=now):
        return
    was_affected = booking.is_weather_affected
    booking.weather_period = policy.select_period(booking, active_periods, now=now)
    # Sets weather_period_id, which is_weather_affected reads.
    session.flush()
    if booking.status is BookingStatus.COMPLETED:
        apply_event(booking, BookingEvent.REOPENED)
        schedule_payout(booking)
    booking.complete_at = policy.calculate_completion_time(booking)
    if booking.weather_period is None:
        notify_client(session, booking, kinds.NO_LONGER_AFFECTED, now=now)
        notify_provider(session, booking, kinds.NO_LONGER_AFFECTED, now=now)
    elif not was_affected:
        notify_client(session, booking, kinds.AFFECTED_FOR_CLIENT, now=now)
        notify_provider(session, booking, kinds.AFFECTED_FOR_PROVIDER, now=now)
