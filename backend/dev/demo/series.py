"""Weekly series: one that Carmen has booked, and one that awaits her answer."""

from datetime import datetime, timedelta

from sqlalchemy.orm import Session, sessionmaker

from dev.demo.bookings import book_offering
from harbour_jam.gateways.container import Gateways

# Each entry is (client handle, provider handle, offering name, days ahead, week count).
WEEKLY_SERIES = (
    ("carmenleung", "block9", "Booth D", 10, 6),
    ("wingsze", "carmenleung", "Studio session guitar", 15, 4),
)


def seed_weekly_series(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    for client_handle, provider_handle, offering_name, days_ahead, week_count in WEEKLY_SERIES:
        book_offering(
            session_factory,
            gateways,
            client_handle=client_handle,
            provider_handle=provider_handle,
            offering_name=offering_name,
            days_ahead=days_ahead,
            week_count=week_count,
            now=now - timedelta(hours=4),
        )
