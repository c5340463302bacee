"""A black rainstorm whose options deadline has passed, with one claim left for an admin."""

from datetime import datetime, timedelta

from sqlalchemy.orm import Session, sessionmaker

from dev.demo.booking_outcomes import OutcomeSeeder
from harbour_jam.bookings.approvals import decline_request
from harbour_jam.bookings.weather.models import WeatherPeriod, WeatherWarning
from harbour_jam.bookings.weather.service import request_refund
from harbour_jam.gateways.container import Gateways


def seed_weather(session_factory: sessionmaker[Session], gateways: Gateways, now: datetime) -> None:
    seeder = OutcomeSeeder(session_factory, gateways, now)
    booking = seeder.add_booking("samuel_lo", "offbeat", "Drum room 2", day_offset=-4)
    seeder.run_jobs(booking.starts_at - timedelta(hours=24))
    period_end = booking.ends_at + timedelta(minutes=40)
    with session_factory.begin() as session:
        session.add(
            WeatherPeriod(
                warning=WeatherWarning.BLACK_RAINSTORM,
                starts_at=booking.starts_at - timedelta(minutes=55),
                ends_at=period_end,
            )
        )
        request_refund(session, booking_id=booking.id, user_id=booking.client_id, now=period_end)
        decline_request(
            session,
            booking_id=booking.id,
            user_id=booking.provider.user_id,
            starts_at=booking.starts_at,
            now=period_end + timedelta(hours=20),
        )
