from datetime import datetime

from sqlalchemy import or_, select
from sqlalchemy.orm import Session, joinedload, sessionmaker

from harbour_jam.bookings.deadlines import update_bookings
from harbour_jam.bookings.models import Booking, BookingStatus
from harbour_jam.bookings.weather.queries import build_affected_condition, list_active_periods
from harbour_jam.bookings.weather.synchronization import is_weather_stale
from harbour_jam.gateways.container import Gateways


def apply_weather_periods(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    """Update the bookings that a new, ongoing, corrected or withdrawn period concerns."""
    with session_factory.begin() as session:
        periods = list_active_periods(session, now=now)
        is_candidate = or_(
            Booking.weather_period_id.is_not(None) & (Booking.status == BookingStatus.CONFIRMED),
            *(build_affected_condition(period, now=now) for period in periods),
        )
        bookings = session.scalars(
            select(Booking).where(is_candidate).options(joinedload(Booking.reschedule))
        )
        stale_ids = [
            booking.id for booking in bookings if is_weather_stale(booking, periods, now=now)
        ]
    update_bookings(session_factory, booking_ids=stale_ids, now=now)
