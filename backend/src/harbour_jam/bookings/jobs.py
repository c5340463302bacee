from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload, sessionmaker

from harbour_jam.bookings.deadlines import apply_due_deadlines
from harbour_jam.bookings.holds import release_hold
from harbour_jam.bookings.models import Hold
from harbour_jam.core.batches import process_items
from harbour_jam.gateways.container import Gateways
from harbour_jam.payments.jobs import settle_due_payments


def release_expired_holds(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    with session_factory.begin() as session:
        expired_holds = session.scalars(
            select(Hold).where(Hold.expires_at <= now).options(joinedload(Hold.offering))
        ).all()

    def release_expired_hold(hold: Hold) -> None:
        with session_factory.begin() as session:
            release_hold(session, hold=hold, now=now)

    process_items(expired_holds, release_expired_hold)


def apply_booking_deadlines(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    """Expire requests, renew authorisations, capture, remind and complete."""
    apply_due_deadlines(session_factory, now=now)
    settle_due_payments(session_factory, gateways, now)
    # Reports the renewals and captures that were just declined.
    apply_due_deadlines(session_factory, now=now)
