"""What suspension and account deletion need of ticketing."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from harbour_jam.providers.models import Provider
from harbour_jam.ticketing.events import EVENTS_QUERY, build_open_condition, lock_event
from harbour_jam.ticketing.holds import release_hold
from harbour_jam.ticketing.inventory import IS_SOLD, load_inventories
from harbour_jam.ticketing.models import Event, Order, OrderStatus, Ticket
from harbour_jam.ticketing.refunds import cancel_event
from harbour_jam.ticketing.rooms import release_room
from harbour_jam.ticketing.tickets import build_usable_condition


class OpenEvent(NamedTuple):
    id: UUID
    title: str
    starts_at: datetime
    sold_count: int


def list_open_events(session: Session, *, user_id: UUID, now: datetime) -> list[OpenEvent]:
    """Return the published events of user_id's venue that have not ended."""
    query = EVENTS_QUERY.where(Provider.user_id == user_id, build_open_condition(now))
    events = session.scalars(query.order_by(Event.starts_at, Event.id)).all()
    return [
        OpenEvent(event.id, event.title, event.starts_at, inventory.sold_counts.total())
        for event, inventory in zip(events, load_inventories(session, events, now=now), strict=True)
    ]


def count_events_with_sales(session: Session, *, user_id: UUID, now: datetime) -> int:
    """Count the events of list_open_events that have a sold ticket."""
    has_sales = exists().where(Ticket.event_id == Event.id, IS_SOLD)
    return session.scalars(
        select(func.count(Event.id))
        .join(Event.venue)
        .where(Provider.user_id == user_id, build_open_condition(now), has_sales)
    ).one()


def cancel_event_by_admin(session: Session, *, event_id: UUID, now: datetime) -> None:
    cancel_event(session, lock_event(session, event_id=event_id), now=now)


def count_valid_tickets(session: Session, *, user_id: UUID, now: datetime) -> int:
    """Count the valid tickets that user_id holds for events that have not ended."""
    return session.scalars(
        select(func.count(Ticket.id))
        .join(Ticket.event)
        .where(Ticket.holder_id == user_id, build_usable_condition(now))
    ).one()


def erase_ticketing_data(
    session: Session, *, user_id: UUID, erased_title: str, now: datetime
) -> None:
    """Release user_id's holds, cancel their open events and erase the text of all their events."""
    held_orders = select(Order).filter_by(buyer_id=user_id, status=OrderStatus.HELD)
    for order in session.scalars(held_orders.order_by(Order.event_id)).all():
        release_hold(session, order, now=now)
    event_ids = select(Event.id).join(Event.venue).where(Provider.user_id == user_id)
    for event_id in session.scalars(event_ids.order_by(Event.id)).all():
        event = lock_event(session, event_id=event_id)
        if event.is_open(now):
            cancel_event(session, event, now=now)
        release_room(session, event)
        event.title = erased_title
        event.description = ""
        for entry_type in event.entry_types:
            entry_type.name = erased_title
