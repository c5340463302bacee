from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session, contains_eager, joinedload

from harbour_jam.core.pagination import PageRequest
from harbour_jam.core.text_folding import fold_text
from harbour_jam.ticketing.models import Order, Ticket, TicketStatus
from harbour_jam.ticketing.schemas import CheckInOutcome
from harbour_jam.users.models import User

_REFUSALS_BY_STATUS = {
    TicketStatus.USED: CheckInOutcome.ALREADY_USED,
    TicketStatus.TRANSFERRED: CheckInOutcome.TRANSFERRED,
    TicketStatus.REFUNDED: CheckInOutcome.REFUNDED,
}

_ATTENDEES_QUERY = (
    select(Ticket)
    .join(Ticket.holder)
    .options(
        contains_eager(Ticket.holder),
        joinedload(Ticket.entry_type),
        joinedload(Ticket.order).joinedload(Order.buyer),
    )
)


class CheckInResult(NamedTuple):
    outcome: CheckInOutcome
    ticket: Ticket | None = None


def check_in_ticket(
    session: Session, *, event_id: UUID, code: str, scan_id: UUID, now: datetime
) -> CheckInResult:
    """A repeat with the same scan_id has the same outcome, because the ticket's status is final."""
    session.execute(
        update(Ticket)
        .filter_by(code=code, event_id=event_id, status=TicketStatus.VALID)
        .values(status=TicketStatus.USED, scan_id=scan_id, used_at=now)
    )
    ticket = session.scalar(_ATTENDEES_QUERY.where(Ticket.code == code))
    if ticket is None:
        return CheckInResult(CheckInOutcome.UNKNOWN)
    if ticket.event_id != event_id:
        return CheckInResult(CheckInOutcome.WRONG_EVENT)
    if ticket.scan_id == scan_id:
        return CheckInResult(CheckInOutcome.ADMITTED, ticket)
    return CheckInResult(_REFUSALS_BY_STATUS[ticket.status], ticket)


def list_attendees(
    session: Session, *, event_id: UUID, search_text: str, page: PageRequest
) -> Sequence[Ticket]:
    """Return the event's tickets by holder name, without those that a transfer replaced."""
    query = _ATTENDEES_QUERY.where(
        Ticket.event_id == event_id, Ticket.status != TicketStatus.TRANSFERRED
    )
    if search_text:
        holder_ids = _search_holders(session, event_id=event_id, search_text=search_text)
        query = query.where(Ticket.holder_id.in_(holder_ids))
    return session.scalars(
        query.order_by(func.lower(User.display_name), User.id, Ticket.id)
        .offset(page.offset)
        .limit(page.fetch_limit)
    ).all()


def _search_holders(session: Session, *, event_id: UUID, search_text: str) -> list[UUID]:
    # PostgreSQL cannot fold Chinese scripts, and the capacity bounds the number of rows.
    terms = [term.removeprefix("@") for term in fold_text(search_text).split()]
    holders = session.execute(
        select(User.id, User.display_name + " " + User.handle).where(
            User.id.in_(select(Ticket.holder_id).where(Ticket.event_id == event_id))
        )
    )
    folded_names = {holder_id: fold_text(name) for holder_id, name in holders}
    return [
        holder_id for holder_id, name in folded_names.items() if all(term in name for term in terms)
    ]
