from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from harbour_jam.gateways.container import Gateways
from harbour_jam.ticketing.holds import release_hold
from harbour_jam.ticketing.models import Event, Order, OrderStatus
from harbour_jam.ticketing.notifications import EVENT_REMINDER, notify_holders


def release_expired_orders(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    with session_factory.begin() as session:
        expired_orders = session.scalars(
            select(Order).where(Order.status == OrderStatus.HELD, Order.expires_at <= now)
        ).all()
    for order in expired_orders:
        with session_factory.begin() as session:
            release_hold(session, order, now=now)


def send_event_reminders(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    with session_factory.begin() as session:
        due_events = session.scalars(
            select(Event)
            .where(Event.remind_at <= now)
            .with_for_update(key_share=True, skip_locked=True)
        )
        for event in due_events.all():
            event.remind_at = None
            if now < event.starts_at:
                notify_holders(session, EVENT_REMINDER, event, now=now)
