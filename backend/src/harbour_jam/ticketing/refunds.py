"""Records refunds in the caller's transaction. Settlement then returns the money."""

from collections import Counter
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from harbour_jam.core.errors import NotFoundError
from harbour_jam.payments.service import lock_payment, set_target
from harbour_jam.ticketing import notifications
from harbour_jam.ticketing.errors import EventNotEditableError
from harbour_jam.ticketing.holds import release_orders
from harbour_jam.ticketing.models import (
    Event,
    EventStatus,
    Order,
    OrderStatus,
    Ticket,
    TicketStatus,
)
from harbour_jam.ticketing.rooms import release_room


def refund_order(session: Session, event: Event, *, order_id: UUID, now: datetime) -> Order:
    """Refund one order of a locked event. A repeat changes nothing."""
    order = session.scalar(
        select(Order).where(
            Order.id == order_id,
            Order.event_id == event.id,
            Order.status.in_([OrderStatus.CONFIRMED, OrderStatus.REFUNDED]),
        )
    )
    if order is None:
        raise NotFoundError(entity_name="order", entity_id=order_id)
    if order.status is OrderStatus.CONFIRMED:
        _refund_orders(session, event, [order], kinds=notifications.ORDER_REFUNDED, now=now)
    return order


def cancel_event(session: Session, event: Event, *, now: datetime) -> None:
    """Cancel a locked event and refund all of its orders. A repeat changes nothing."""
    if event.status is EventStatus.CANCELLED:
        return
    if not event.is_open(now):
        raise EventNotEditableError(event_id=event.id)
    event.status = EventStatus.CANCELLED
    event.remind_at = None
    release_room(session, event)
    release_orders(session, event, now=now)
    orders = session.scalars(
        select(Order).filter_by(event_id=event.id, status=OrderStatus.CONFIRMED)
    )
    _refund_orders(session, event, list(orders), kinds=notifications.EVENT_CANCELLED, now=now)


def _refund_orders(
    session: Session,
    event: Event,
    orders: list[Order],
    *,
    kinds: notifications.RefundKinds,
    now: datetime,
) -> None:
    """Each payer and holder is notified once, however many orders and tickets they have."""
    # A used ticket stays used: its holder is inside, so it must not return to sale.
    holder_ids = session.scalars(
        update(Ticket)
        .where(
            Ticket.order_id.in_([order.id for order in orders]), Ticket.status == TicketStatus.VALID
        )
        .values(status=TicketStatus.REFUNDED)
        .returning(Ticket.holder_id)
    ).all()
    refunds_hkd: Counter[UUID] = Counter()
    for order in orders:
        order.status = OrderStatus.REFUNDED
        if order.payment_id:
            set_target(lock_payment(session, payment_id=order.payment_id), target_hkd=0, now=now)
            refunds_hkd[order.buyer_id] += order.total_hkd
    for user_id in {*holder_ids, *refunds_hkd}:
        kind = kinds.for_payer if user_id in refunds_hkd else kinds.for_holder
        notifications.notify_about_event(
            session, kind, event, user_id=user_id, refund_hkd=refunds_hkd[user_id], now=now
        )
