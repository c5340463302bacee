"""Ticket counts, derived from tickets and live holds so that no counter can drift."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from functools import cached_property
from uuid import UUID

from sqlalchemy import any_, bindparam, func, select
from sqlalchemy.orm import Session

from harbour_jam.ticketing.models import (
    SOLD_STATUSES,
    EntryType,
    Event,
    Order,
    OrderItem,
    OrderStatus,
    Ticket,
    TicketStatus,
)

IS_SOLD = Ticket.status.in_(SOLD_STATUSES)
SOLD_AND_USED_COUNTS = (func.count(), func.count().filter(Ticket.status == TicketStatus.USED))

_SOLD_COUNTS_QUERY = (
    select(Ticket.event_id, Ticket.entry_type_id, *SOLD_AND_USED_COUNTS)
    .where(Ticket.event_id == any_(bindparam("event_ids")), IS_SOLD)
    .group_by(Ticket.event_id, Ticket.entry_type_id)
)
_HELD_COUNTS_QUERY = (
    select(Order.event_id, OrderItem.entry_type_id, func.sum(OrderItem.quantity))
    .join(Order.items)
    .where(
        Order.event_id == any_(bindparam("event_ids")),
        Order.status == OrderStatus.HELD,
        Order.expires_at > bindparam("now"),
        Order.buyer_id.is_distinct_from(bindparam("viewer_id")),
    )
    .group_by(Order.event_id, OrderItem.entry_type_id)
)


@dataclass
class Inventory:
    """The counters are keyed by entry type id. A ticket is taken while it is sold or held."""

    event: Event
    sold_counts: Counter[UUID] = field(default_factory=Counter)
    held_counts: Counter[UUID] = field(default_factory=Counter)
    admitted_count: int = 0

    @cached_property
    def taken_counts(self) -> Counter[UUID]:
        return self.sold_counts + self.held_counts

    @property
    def remaining_count(self) -> int:
        quota_count = sum(map(self.count_remaining_tickets, self.event.active_entry_types))
        return min(quota_count, self._free_capacity)

    def count_remaining_tickets(self, entry_type: EntryType) -> int:
        free_quota = max(entry_type.quota - self.taken_counts[entry_type.id], 0)
        return min(free_quota, self._free_capacity)

    @property
    def _free_capacity(self) -> int:
        return max(self.event.capacity - self.taken_counts.total(), 0)


def load_inventories(
    session: Session, events: Sequence[Event], *, now: datetime, viewer_id: UUID | None = None
) -> list[Inventory]:
    """Return one inventory per event, in order. Tickets that viewer_id holds count as free."""
    inventories = {event.id: Inventory(event) for event in events}
    parameters = {"event_ids": list(inventories), "now": now, "viewer_id": viewer_id}
    for event_id, entry_type_id, sold_count, admitted_count in session.execute(
        _SOLD_COUNTS_QUERY, parameters
    ):
        inventories[event_id].sold_counts[entry_type_id] = sold_count
        inventories[event_id].admitted_count += admitted_count
    for event_id, entry_type_id, held_count in session.execute(_HELD_COUNTS_QUERY, parameters):
        inventories[event_id].held_counts[entry_type_id] = held_count
    return list(inventories.values())


def load_inventory(
    session: Session, event: Event, *, now: datetime, viewer_id: UUID | None = None
) -> Inventory:
    return load_inventories(session, [event], now=now, viewer_id=viewer_id)[0]
