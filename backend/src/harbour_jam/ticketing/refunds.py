"""Records refunds in the caller's transaction. Settlement then returns the money."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import Session

from harbour_jam.core.errors import NotFoundError
from harbour_jam.payments.bulk_updates import reverse_payments
from harbour_jam.payouts.balances import calculate_balance, lock_balances
from harbour_jam.ticketing import outbox
from harbour_jam.ticketing.errors import EventNotEditableError, RefundExceedsEarningsError
from harbour_jam.ticketing.holds import release_orders
from harbour_jam.ticketing.models import (
    PURCHASED_STATUSES,
    Event,
    EventStatus,
    Order,
    OrderStatus,
    Ticket,
    TicketStatus,
)
from harbour_jam.ticketing.notification_kinds import ORDER_REFUNDED
from harbour_jam.ticketing.notifications import notify_about_event
from harbour_jam.ticketing.orders import (
    ITEMS_TOTAL_HKD,
    build_confirmed_condition,
    build_payment_condition,
)
from harbour_jam.ticketing.rooms import release_room


def refund_order(session: Session, event: Event, *, order_id: UUID, now: datetime) -> Order:
    """Refund one order of a locked event. A repeat changes nothing."""
    order = session.get(Order, order_id)
    if order is None or order.event_id != event.id or order.status not in PURCHASED_STATUSES:
        raise NotFoundError(entity_name="order", entity_id=order_id)
    if order.status is OrderStatus.REFUNDED:
        return order
    refunds_hkd = _refund_orders(session, Order.id == order_id, now=now)
    if order.payment_id and event.ends_at <= now:
        _require_earnings_cover_payouts(session, event, now=now)
    for user_id, refund_hkd in refunds_hkd.items():
        kind = ORDER_REFUNDED.select_kind(refund_hkd=refund_hkd)
        notify_about_event(session, kind, event, user_id=user_id, refund_hkd=refund_hkd, now=now)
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
    refunds_hkd = _refund_orders(session, build_confirmed_condition(event), now=now)
    outbox.queue_cancellation_notifications(session, event, refunds_hkd=refunds_hkd)


def _refund_orders(
    session: Session, condition: ColumnElement[bool], *, now: datetime
) -> dict[UUID, int]:
    """Return the refund in HKD by user id. It is 0 for a holder who paid nothing."""
    # A used ticket stays used: its holder is inside, so it must not return to sale.
    holder_ids = session.scalars(
        update(Ticket)
        .where(Ticket.order_id == Order.id, condition, Ticket.status == TicketStatus.VALID)
        .values(status=TicketStatus.REFUNDED)
        .returning(Ticket.holder_id)
    ).all()
    payer_totals = session.execute(
        select(Order.buyer_id, ITEMS_TOTAL_HKD)
        .join(Order.items)
        .where(condition, Order.payment_id.is_not(None))
        .group_by(Order.buyer_id)
    ).all()
    reverse_payments(session, build_payment_condition(condition), now=now)
    session.execute(update(Order).where(condition).values(status=OrderStatus.REFUNDED))
    return dict.fromkeys(holder_ids, 0) | dict(payer_totals)


def _require_earnings_cover_payouts(session: Session, event: Event, *, now: datetime) -> None:
    """Otherwise a venue could keep its payout and have the platform repay the buyer."""
    lock_balances(session)
    payable_hkd = calculate_balance(session, provider_id=event.venue_id, cutoff=now).payable_hkd
    if payable_hkd < 0:
        raise RefundExceedsEarningsError(shortfall_hkd=-payable_hkd)
