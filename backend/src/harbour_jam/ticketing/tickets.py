from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, case, select
from sqlalchemy.orm import Session, contains_eager, joinedload

from harbour_jam.core.errors import NotFoundError
from harbour_jam.core.pagination import PageRequest
from harbour_jam.ticketing.models import Event, Order, Ticket, TicketStatus
from harbour_jam.ticketing.policy import generate_ticket_code

_TICKETS_QUERY = (
    select(Ticket)
    .join(Ticket.event)
    .options(
        contains_eager(Ticket.event).options(joinedload(Event.venue), joinedload(Event.room)),
        joinedload(Ticket.entry_type),
        joinedload(Ticket.holder),
        joinedload(Ticket.recipient),
    )
)


def issue_ticket(
    session: Session, order: Order, *, entry_type_id: UUID, holder_id: UUID, now: datetime
) -> Ticket:
    ticket = Ticket(
        id=uuid4(),
        event_id=order.event_id,
        order_id=order.id,
        entry_type_id=entry_type_id,
        holder_id=holder_id,
        code=generate_ticket_code(),
        status=TicketStatus.VALID,
        created_at=now,
    )
    session.add(ticket)
    return ticket


def get_own_ticket(session: Session, *, ticket_id: UUID, holder_id: UUID) -> Ticket:
    ticket = session.scalar(
        _TICKETS_QUERY.where(Ticket.id == ticket_id, Ticket.holder_id == holder_id)
    )
    if ticket is None:
        raise NotFoundError(entity_name="ticket", entity_id=ticket_id)
    return ticket


def build_usable_condition(now: datetime) -> ColumnElement[bool]:
    """Return a condition on Ticket joined to Event."""
    return (Ticket.status == TicketStatus.VALID) & (Event.ends_at > now)


def list_own_tickets(
    session: Session, *, holder_id: UUID, page: PageRequest, now: datetime
) -> Sequence[Ticket]:
    """Return usable tickets, soonest first, then the others, latest first."""
    usable_start = case((build_usable_condition(now), Event.starts_at))
    return session.scalars(
        _TICKETS_QUERY.where(Ticket.holder_id == holder_id)
        .order_by(usable_start, Event.starts_at.desc(), Event.id, Ticket.id)
        .offset(page.offset)
        .limit(page.fetch_limit)
    ).all()


def list_order_tickets(session: Session, *, order_id: UUID, holder_id: UUID) -> Sequence[Ticket]:
    """Omits the tickets that other users received by transfer, whose codes are secret."""
    return session.scalars(
        _TICKETS_QUERY.where(Ticket.order_id == order_id, Ticket.holder_id == holder_id).order_by(
            Ticket.id
        )
    ).all()
