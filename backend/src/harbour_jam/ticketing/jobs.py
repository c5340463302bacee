from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from harbour_jam.core.batches import process_items
from harbour_jam.gateways.container import Gateways
from harbour_jam.ticketing import outbox
from harbour_jam.ticketing.holds import release_hold
from harbour_jam.ticketing.models import Event, Order, OrderStatus, OutboxEntry


def release_expired_orders(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    def release_order(order: Order) -> None:
        with session_factory.begin() as session:
            release_hold(session, order, now=now)

    with session_factory.begin() as session:
        expired_orders = session.scalars(
            select(Order).where(Order.status == OrderStatus.HELD, Order.expires_at <= now)
        ).all()
    process_items(expired_orders, release_order)


def send_event_notifications(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    """Queue the reminders that are due, then send everything in the outbox."""

    def send_entry(entry_id: int) -> None:
        with session_factory.begin() as session:
            outbox.send_entry(session, entry_id=entry_id, now=now)

    with session_factory.begin() as session:
        _queue_due_reminders(session, now=now)
        entry_ids = session.scalars(select(OutboxEntry.id).order_by(OutboxEntry.id)).all()
    process_items(entry_ids, send_entry)


def _queue_due_reminders(session: Session, *, now: datetime) -> None:
    due_events = session.scalars(
        select(Event)
        .where(Event.remind_at <= now)
        .with_for_update(key_share=True, skip_locked=True)
    )
    for event in due_events.all():
        event.remind_at = None
        if now < event.starts_at:
            outbox.queue_reminders(session, event)
