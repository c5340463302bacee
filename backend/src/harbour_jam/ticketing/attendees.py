from collections.abc import Sequence
from functools import lru_cache
from uuid import UUID

from sqlalchemy import any_, bindparam, func, select
from sqlalchemy.orm import Session, joinedload

from harbour_jam.core.pagination import PageRequest
from harbour_jam.core.text_folding import fold_text
from harbour_jam.ticketing.models import Order, Ticket, TicketStatus
from harbour_jam.ticketing.policy import MAX_CAPACITY
from harbour_jam.users.models import User

ATTENDEES_QUERY = select(Ticket).options(
    joinedload(Ticket.holder),
    joinedload(Ticket.entry_type),
    joinedload(Ticket.order).options(joinedload(Order.buyer), joinedload(Order.items)),
)

_IS_LISTED = (Ticket.event_id == bindparam("event_id")) & (
    Ticket.status != TicketStatus.TRANSFERRED
)
_HOLDER_NAMES_QUERY = select(User.handle, User.display_name).where(
    User.id.in_(select(Ticket.holder_id).where(_IS_LISTED))
)
# The page is chosen first, so that only its tickets are joined to their orders.
_PAGE_IDS_QUERY = (
    select(Ticket.id)
    .join(Ticket.holder)
    .where(_IS_LISTED)
    .order_by(func.lower(User.display_name), User.id, Ticket.id)
    .offset(bindparam("offset"))
    .limit(bindparam("limit"))
)
_MATCHING_PAGE_IDS_QUERY = _PAGE_IDS_QUERY.where(User.handle == any_(bindparam("handles")))
_PAGE_QUERY = ATTENDEES_QUERY.where(Ticket.id == any_(bindparam("ticket_ids")))

# Each keystroke at the door searches the same names again.
_fold_name = lru_cache(maxsize=5 * MAX_CAPACITY)(fold_text)


def list_attendees(
    session: Session, *, event_id: UUID, search_text: str, page: PageRequest
) -> Sequence[Ticket]:
    """Return the event's tickets by holder name, without those that a transfer replaced."""
    query = _PAGE_IDS_QUERY
    parameters = {"event_id": event_id, "offset": page.offset, "limit": page.fetch_limit}
    if search_text:
        query = _MATCHING_PAGE_IDS_QUERY
        parameters["handles"] = _search_holders(session, event_id=event_id, search_text=search_text)
    ticket_ids = session.scalars(query, parameters).all()
    tickets = session.scalars(_PAGE_QUERY, {"ticket_ids": ticket_ids}).unique()
    return sorted(tickets, key=lambda ticket: ticket_ids.index(ticket.id))


def _search_holders(session: Session, *, event_id: UUID, search_text: str) -> list[str]:
    """Return the handles of the holders whose name or handle contains every word."""
    # PostgreSQL cannot fold Chinese scripts, and the capacity bounds the number of rows.
    terms = [word.removeprefix("@") for word in fold_text(search_text).split()]
    holders = session.execute(_HOLDER_NAMES_QUERY, {"event_id": event_id}).all()
    return [
        handle
        for handle, name in holders
        if all(term in handle or term in _fold_name(name) for term in terms)
    ]
