"""The state changes of a locked booking's claim.

A claim asks for the booking's pending reschedule if it has one, and otherwise for a full refund.
It awaits the provider while request_expires_at is set, and an admin after that.
"""

from datetime import datetime

from sqlalchemy.orm import Session

from harbour_jam.bookings.models import Booking, BookingEvent
from harbour_jam.bookings.notifications import notify_client, notify_provider
from harbour_jam.bookings.scheduling import close_booking, discard_reschedule
from harbour_jam.bookings.weather import notification_kinds as kinds
from harbour_jam.bookings.weather.models import WeatherClaimState
from harbour_jam.bookings.weather.policy import calculate_completion_time


def open_claim(booking: Booking) -> None:
    _set_claim_state(booking, WeatherClaimState.OPEN)


def withdraw_claim(booking: Booking, *, now: datetime) -> None:
    _clear_request(booking, now=now)
    _set_claim_state(booking, None)


def escalate_claim(session: Session, booking: Booking, *, now: datetime) -> None:
    """Leave a declined or unanswered claim to an admin. A requested time is released."""
    _clear_request(booking, now=now)
    notify_client(session, booking, kinds.CLAIM_ESCALATED, now=now)
    notify_provider(session, booking, kinds.CLAIM_ESCALATED, now=now)


def refund_claim(session: Session, booking: Booking, *, now: datetime) -> None:
    booking.weather_claim_state = None
    close_booking(
        session, booking, BookingEvent.CANCELLED_FOR_WEATHER, refund_hkd=booking.price_hkd, now=now
    )


def reject_claim(session: Session, booking: Booking, *, now: datetime) -> None:
    _clear_request(booking, now=now)
    _set_claim_state(booking, WeatherClaimState.REJECTED)
    notify_client(session, booking, kinds.CLAIM_REJECTED, now=now)
    notify_provider(session, booking, kinds.CLAIM_REJECTED, now=now)


def _clear_request(booking: Booking, *, now: datetime) -> None:
    discard_reschedule(booking, now=now)
    booking.request_expires_at = None


def _set_claim_state(booking: Booking, state: WeatherClaimState | None) -> None:
    booking.weather_claim_state = state
    booking.complete_at = calculate_completion_time(booking)
