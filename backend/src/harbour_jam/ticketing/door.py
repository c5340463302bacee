from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session

from harbour_jam.ticketing.attendees import ATTENDEES_QUERY
from harbour_jam.ticketing.inventory import IS_SOLD, SOLD_AND_USED_COUNTS
from harbour_jam.ticketing.models import Ticket, TicketStatus
from harbour_jam.ticketing.schemas import CheckInOutcome

_REFUSALS_BY_STATUS = {
    TicketStatus.USED: CheckInOutcome.ALREADY_USED,
    TicketStatus.TRANSFERRED: CheckInOutcome.TRANSFERRED,
    TicketStatus.REFUNDED: CheckInOutcome.REFUNDED,
}

_TICKET_QUERY = ATTENDEES_QUERY.where(Ticket.code == bindparam("code"))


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
    ticket = session.scalars(_TICKET_QUERY, {"code": code}).unique().one_or_none()
    if ticket is None:
        return CheckInResult(CheckInOutcome.UNKNOWN)
    if ticket.event_id != event_id:
        return CheckInResult(CheckInOutcome.WRONG_EVENT)
    if ticket.scan_id == scan_id:
        return CheckInResult(CheckInOutcome.ADMITTED, ticket)
    return CheckInResult(_REFUSALS_BY_STATUS[ticket.status], ticket)


def count_admissions(session: Session, *, event_id: UUID) -> tuple[int, int]:
    """Return the number of sold tickets, and the number of those that have been used."""
    query = select(*SOLD_AND_USED_COUNTS).where(Ticket.event_id == event_id, IS_SOLD)
    sold_count, admitted_count = session.execute(query).one()
    return sold_count, admitted_count
