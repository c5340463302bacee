from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from harbour_jam.bookings.holds import release_hold
from harbour_jam.bookings.models import Booking, Hold, ProblemReport


def erase_user_bookings(session: Session, *, user_id: UUID, now: datetime) -> None:
    """Release a client's holds and erase what they wrote. The financial records stay."""
    for hold in session.scalars(select(Hold).where(Hold.client_id == user_id)).all():
        release_hold(session, hold=hold, now=now)
    is_clients = Booking.client_id == user_id
    session.execute(update(Booking).where(is_clients).values(note="", client_address=""))
    session.execute(
        update(ProblemReport).where(ProblemReport.booking.has(is_clients)).values(text="")
    )
