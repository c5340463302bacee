from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import Session

from harbour_jam.core.errors import NotFoundError
from harbour_jam.payments.bulk_updates import reverse_payments
from harbour_jam.payments.models import Payment
from harbour_jam.ticketing.errors import EventNotOnSaleError, NotEnoughTicketsError, OwnEventError
from harbour_jam.ticketing.events import lock_event
from harbour_jam.ticketing.inventory import Inventory, load_inventory
from harbour_jam.ticketing.models import Event, EventStatus, Order, OrderItem, OrderStatus
from harbour_jam.ticketing.policy import HOLD_DURATION
from harbour_jam.users.blocks import require_not_blocked


def hold_tickets(
    session: Session,
    *,
    event_id: UUID,
    buyer_id: UUID,
    quantities: Mapping[UUID, int],
    now: datetime,
) -> Order:
    """Replace the buyer's hold on the event. Unchanged quantities keep the hold and its expiry."""
    event = lock_event(session, event_id=event_id)
    require_sale_allowed(session, event, buyer_id=buyer_id, now=now)
    # An expired order must lose its status before its tickets are sold again, because a
    # confirmation that began before the expiry may still be waiting for the gateway.
    is_replaceable = (Order.expires_at <= now) | (Order.buyer_id == buyer_id)
    held_orders = session.scalars(
        select(Order).filter_by(event_id=event_id, status=OrderStatus.HELD).where(is_replaceable)
    ).all()
    for held_order in held_orders:
        if held_order.expires_at > now and held_order.quantities == quantities:
            return held_order
    if held_orders:
        release_orders(session, event, is_replaceable, now=now)
    order = Order(
        event=event,
        buyer_id=buyer_id,
        status=OrderStatus.HELD,
        items=_build_items(load_inventory(session, event, now=now), quantities),
        expires_at=now + HOLD_DURATION,
        created_at=now,
    )
    session.add(order)
    session.flush()
    return order


def require_sale_allowed(session: Session, event: Event, *, buyer_id: UUID, now: datetime) -> None:
    if event.status is EventStatus.DRAFT:
        raise NotFoundError(entity_name="event", entity_id=event.id)
    if not event.is_open(now) or not event.venue.is_listed:
        raise EventNotOnSaleError(event_id=event.id)
    if event.venue.user_id == buyer_id:
        raise OwnEventError(event_id=event.id)
    require_not_blocked(session, user_id=buyer_id, other_user_id=event.venue.user_id)


def release_hold(session: Session, order: Order, *, now: datetime) -> None:
    """Lock the event of order, and release order if it is still held."""
    event = lock_event(session, event_id=order.event_id)
    release_orders(session, event, Order.id == order.id, now=now)


def release_orders(
    session: Session, event: Event, *conditions: ColumnElement[bool], now: datetime
) -> None:
    """Release the held orders of a locked event that match conditions."""
    payment_ids = session.scalars(
        update(Order)
        .where(Order.event_id == event.id, Order.status == OrderStatus.HELD, *conditions)
        .values(status=OrderStatus.RELEASED)
        .returning(Order.payment_id)
    ).all()
    if any(payment_ids):
        # Settlement returns whatever a confirmation attempt took.
        reverse_payments(session, Payment.id.in_(payment_ids), now=now)


def _build_items(inventory: Inventory, quantities: Mapping[UUID, int]) -> list[OrderItem]:
    entry_types = {entry_type.id: entry_type for entry_type in inventory.event.active_entry_types}
    items = []
    for entry_type_id, quantity in quantities.items():
        entry_type = entry_types.get(entry_type_id)
        if entry_type is None:
            raise NotEnoughTicketsError(quantity=quantity, remaining_count=0)
        _require_quantity(quantity, remaining_count=inventory.count_remaining_tickets(entry_type))
        items.append(
            OrderItem(entry_type=entry_type, quantity=quantity, price_hkd=entry_type.price_hkd)
        )
    _require_quantity(sum(quantities.values()), remaining_count=inventory.remaining_count)
    return items


def _require_quantity(quantity: int, *, remaining_count: int) -> None:
    if quantity > remaining_count:
        raise NotEnoughTicketsError(quantity=quantity, remaining_count=remaining_count)
