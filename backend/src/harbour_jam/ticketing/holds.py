from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from harbour_jam.core.errors import NotFoundError
from harbour_jam.payments.service import lock_payment, set_target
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
    for held_order in _list_held_orders(session, event, is_replaceable):
        held_quantities = {item.entry_type_id: item.quantity for item in held_order.items}
        if held_order.expires_at > now and held_quantities == quantities:
            return held_order
        _release_order(session, held_order, now=now)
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


def get_own_order(session: Session, *, order_id: UUID, buyer_id: UUID) -> Order:
    order = session.get(Order, order_id)
    if order is None or order.buyer_id != buyer_id:
        raise NotFoundError(entity_name="order", entity_id=order_id)
    return order


def release_hold(session: Session, order: Order, *, now: datetime) -> None:
    """Lock the event of order, and release order if it is still held."""
    event = lock_event(session, event_id=order.event_id)
    release_orders(session, event, Order.id == order.id, now=now)


def release_orders(
    session: Session, event: Event, *conditions: ColumnElement[bool], now: datetime
) -> None:
    """Release the held orders of a locked event that match conditions."""
    for order in _list_held_orders(session, event, *conditions):
        _release_order(session, order, now=now)


def _list_held_orders(
    session: Session, event: Event, *conditions: ColumnElement[bool]
) -> Sequence[Order]:
    return session.scalars(
        select(Order)
        .where(Order.event_id == event.id, Order.status == OrderStatus.HELD, *conditions)
        .execution_options(populate_existing=True)
    ).all()


def _release_order(session: Session, order: Order, *, now: datetime) -> None:
    """Free the tickets, and have settlement return whatever a confirmation attempt took."""
    order.status = OrderStatus.RELEASED
    if order.payment_id:
        set_target(lock_payment(session, payment_id=order.payment_id), target_hkd=0, now=now)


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
