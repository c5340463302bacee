"""Events, with tickets sold through the real checkout."""

import tomllib
from datetime import datetime, time, timedelta
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from dev.demo.photos import add_photo
from dev.demo.providers import get_demo_provider
from dev.demo.users import get_demo_user
from harbour_jam.core.hong_kong_time import combine_local_time, get_local_date
from harbour_jam.gateways.container import Gateways
from harbour_jam.payments.models import SavedCard
from harbour_jam.payments.schemas import CardMethod
from harbour_jam.ticketing.checkout import confirm_order
from harbour_jam.ticketing.door import check_in_ticket
from harbour_jam.ticketing.editing import save_event
from harbour_jam.ticketing.holds import hold_tickets
from harbour_jam.ticketing.models import Event, Ticket
from harbour_jam.ticketing.schemas import EventRequest

EVENT_DURATION = timedelta(hours=3)
SALE_LEAD_TIME = timedelta(days=3)


def seed_events(session_factory: sessionmaker[Session], gateways: Gateways, now: datetime) -> None:
    entries = tomllib.loads(Path(__file__).with_suffix(".toml").read_text("utf-8"))["events"]
    for entry in entries:
        start_date = get_local_date(now) + timedelta(days=entry["days_ahead"])
        starts_at = combine_local_time(start_date, time(entry["start_hour"]))
        sold_at = min(now, starts_at) - SALE_LEAD_TIME
        with session_factory.begin() as session:
            event = _add_event(session, gateways, entry, starts_at=starts_at, now=sold_at)
        for handle, entry_type_index, quantity in entry.get("orders", []):
            quantities = {event.entry_types[entry_type_index].id: quantity}
            _buy_tickets(session_factory, gateways, event, quantities, handle=handle, now=sold_at)
        if starts_at < now:
            with session_factory.begin() as session:
                _admit_all_holders(session, event)


def _add_event(
    session: Session,
    gateways: Gateways,
    entry: dict[str, Any],
    *,
    starts_at: datetime,
    now: datetime,
) -> Event:
    venue = get_demo_provider(session, entry["venue"])
    room_ids = {room.name: room.id for room in venue.offerings}
    request = EventRequest(
        title=entry["title"],
        description=entry.get("description", ""),
        image_id=add_photo(
            session, gateways.storage, owner_id=venue.user_id, artwork=entry["artwork"], now=now
        ),
        room_id=room_ids[entry["room"]] if "room" in entry else None,
        starts_at=starts_at,
        ends_at=starts_at + EVENT_DURATION,
        capacity=entry["capacity"],
        entry_types=entry["entry_types"],
        is_published=not entry.get("is_draft"),
    )
    return save_event(session, event_id=uuid4(), venue_id=venue.id, request=request, now=now)


def _buy_tickets(
    session_factory: sessionmaker[Session],
    gateways: Gateways,
    event: Event,
    quantities: dict[UUID, int],
    *,
    handle: str,
    now: datetime,
) -> None:
    with session_factory.begin() as session:
        buyer = get_demo_user(session, handle)
        card_id = session.scalar(select(SavedCard.id).filter_by(user_id=buyer.id, is_default=True))
        order = hold_tickets(
            session, event_id=event.id, buyer_id=buyer.id, quantities=quantities, now=now
        )
    confirm_order(
        session_factory,
        gateways.payments,
        order_id=order.id,
        buyer_id=buyer.id,
        method=CardMethod(type="card", card_id=card_id),
        now=now,
    )


def _admit_all_holders(session: Session, event: Event) -> None:
    for code in session.scalars(select(Ticket.code).filter_by(event_id=event.id)).all():
        check_in_ticket(session, event_id=event.id, code=code, scan_id=uuid4(), now=event.starts_at)
