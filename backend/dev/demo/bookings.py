"""Upcoming bookings, made through the real checkout."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from dev.demo.providers import get_demo_offering
from dev.demo.users import get_demo_user
from harbour_jam.availability.next_slots import find_next_starts
from harbour_jam.bookings.checkout import confirm_hold
from harbour_jam.bookings.holds import create_hold
from harbour_jam.bookings.schemas import ConfirmRequest
from harbour_jam.bookings.series.holds import hold_series
from harbour_jam.core.hong_kong_time import get_local_date
from harbour_jam.gateways.container import Gateways
from harbour_jam.payments.models import SavedCard
from harbour_jam.payments.schemas import CardMethod

# Each entry is (client handle, provider handle, offering name, days ahead).
UPCOMING_BOOKINGS = (
    ("jasonwong", "block9", "Room A", 1),
    ("jasonwong", "carmenleung", "Private guitar lesson", 4),
    ("jasonwong", "marcusho", "Single mix session", 9),
    ("jasonwong", "offbeat", "Drum room 2", 12),
    ("tiffanychan", "carmenleung", "Studio session guitar", 8),
    ("samuel_lo", "carmenleung", "Studio session guitar", 11),
    ("natalie_ng", "carmenleung", "Private guitar lesson", 0),
    ("kayiu", "block9", "Room A", 0),
    ("homing", "block9", "The Loft", 0),
    ("oliver_b", "block9", "Booth D", 2),
)


def seed_upcoming_bookings(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    for client_handle, provider_handle, offering_name, days_ahead in UPCOMING_BOOKINGS:
        book_offering(
            session_factory,
            gateways,
            client_handle=client_handle,
            provider_handle=provider_handle,
            offering_name=offering_name,
            days_ahead=days_ahead,
            now=now - timedelta(hours=3),
        )


def book_offering(
    session_factory: sessionmaker[Session],
    gateways: Gateways,
    *,
    client_handle: str,
    provider_handle: str,
    offering_name: str,
    days_ahead: int,
    now: datetime,
    week_count: int | None = None,
) -> UUID:
    """Book the middle slot of the first free date that is at least days_ahead from now."""
    assert gateways.payments is not None
    first_date = get_local_date(now) + timedelta(days=days_ahead)
    with session_factory.begin() as session:
        client = get_demo_user(session, client_handle)
        card_id = session.scalars(select(SavedCard.id).where(SavedCard.user_id == client.id)).one()
        offering = get_demo_offering(session, provider_handle=provider_handle, name=offering_name)
        starts = find_next_starts(
            session,
            offerings=[offering],
            first_date=first_date,
            last_date=first_date + timedelta(days=7),
            viewer_id=client.id,
            now=now,
        )[offering.id]
        hold = create_hold(
            session,
            client_id=client.id,
            offering_id=offering.id,
            starts_at=starts[len(starts) // 2],
            hours=None,
            now=now,
        )
        if week_count:
            hold_series(session, hold, week_count=week_count, now=now)
        later_starts = [occurrence.starts_at for occurrence in hold.later_occurrences]
    confirm_hold(
        session_factory,
        gateways.payments,
        hold_id=hold.id,
        client_id=client.id,
        request=ConfirmRequest(
            payment_method=CardMethod(type="card", card_id=card_id), later_starts=later_starts
        ),
        now=now,
    )
    return hold.id
