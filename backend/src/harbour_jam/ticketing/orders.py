"""Finds, locks and sums orders."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, any_, bindparam, func, select
from sqlalchemy.orm import Session, joinedload

from harbour_jam.core.errors import NotFoundError
from harbour_jam.payments.models import Payment
from harbour_jam.ticketing.events import LOCK_EVENT_QUERY
from harbour_jam.ticketing.models import Event, Order, OrderItem, OrderStatus

ITEMS_TOTAL_HKD = func.sum(OrderItem.price_hkd * OrderItem.quantity)

_IS_OWN_ORDER = (Order.id == bindparam("order_id")) & (Order.buyer_id == bindparam("buyer_id"))
_OWN_ORDER_QUERY = select(Order).where(_IS_OWN_ORDER).options(joinedload(Order.items))
_LOCK_ORDER_EVENT_QUERY = LOCK_EVENT_QUERY.where(
    Event.id == select(Order.event_id).where(_IS_OWN_ORDER).scalar_subquery()
)
_SALES_QUERY = (
    select(Order.event_id, ITEMS_TOTAL_HKD)
    .join(Order.items)
    .where(
        Order.event_id == any_(bindparam("event_ids")),
        Order.status == OrderStatus.CONFIRMED,
        # Implied by the join, but lets PostgreSQL read all items in one index scan.
        OrderItem.entry_type_id == any_(bindparam("entry_type_ids")),
    )
    .group_by(Order.event_id)
)


def get_own_order(session: Session, *, order_id: UUID, buyer_id: UUID) -> Order:
    parameters = {"order_id": order_id, "buyer_id": buyer_id}
    order = session.scalars(_OWN_ORDER_QUERY, parameters).unique().one_or_none()
    if order is None:
        raise NotFoundError(entity_name="order", entity_id=order_id)
    return order


def lock_own_order(session: Session, *, order_id: UUID, buyer_id: UUID) -> Order:
    """Lock the event of the order, and then read the order."""
    events = session.scalars(_LOCK_ORDER_EVENT_QUERY, {"order_id": order_id, "buyer_id": buyer_id})
    order = get_own_order(session, order_id=order_id, buyer_id=buyer_id)
    order.event = events.one()
    return order


def build_confirmed_condition(event: Event) -> ColumnElement[bool]:
    return (Order.event_id == event.id) & (Order.status == OrderStatus.CONFIRMED)


def build_payment_condition(order_condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """Return a condition that matches the payments of the matching orders."""
    return Payment.id.in_(select(Order.payment_id).where(order_condition))


def sum_sales_by_event(session: Session, events: Sequence[Event]) -> Counter[UUID]:
    """Return the total in HKD of each event's confirmed orders."""
    parameters = {
        "event_ids": [event.id for event in events],
        "entry_type_ids": [entry_type.id for event in events for entry_type in event.entry_types],
    }
    return Counter(dict(session.execute(_SALES_QUERY, parameters).all()))
