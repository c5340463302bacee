"""Turns a held order into tickets. Every step can be repeated without a second charge."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session, sessionmaker

from harbour_jam.core.errors import InvalidInputError
from harbour_jam.gateways.payments import PaymentGateway
from harbour_jam.payments.errors import (
    PaymentDeclinedError,
    PaymentPendingError,
    PaymentsUnavailableError,
)
from harbour_jam.payments.models import AuthorizationState, Payment
from harbour_jam.payments.schemas import PaymentMethod
from harbour_jam.payments.service import (
    create_payment,
    lock_payment,
    request_authorization,
    set_target,
)
from harbour_jam.payments.settlement import require_authorized, settle_payment
from harbour_jam.payments.sources import PaymentSource, resolve_source
from harbour_jam.ticketing import holds, notifications
from harbour_jam.ticketing.errors import OrderExpiredError
from harbour_jam.ticketing.events import lock_event
from harbour_jam.ticketing.models import Order, OrderStatus
from harbour_jam.ticketing.tickets import issue_ticket


def confirm_order(
    session_factory: sessionmaker[Session],
    gateway: PaymentGateway | None,
    *,
    order_id: UUID,
    buyer_id: UUID,
    method: PaymentMethod | None,
    now: datetime,
) -> None:
    """Return once the order has its tickets, whether this call or another issued them."""
    with session_factory.begin() as session:
        order = holds.get_own_order(session, order_id=order_id, buyer_id=buyer_id)
        if _has_tickets(order):
            return
        holds.require_sale_allowed(session, order.event, buyer_id=buyer_id, now=now)
    if order.expires_at <= now:
        raise OrderExpiredError(order_id=order_id)
    if order.total_hkd > 0:
        _capture_total(session_factory, gateway, order=order, method=method, now=now)
    with session_factory.begin() as session:
        # The order may have been confirmed or released during the gateway calls.
        order = _lock_order(session, order)
        if order.status is OrderStatus.HELD:
            _issue_tickets(session, order, now=now)
    if not _has_tickets(order):
        raise OrderExpiredError(order_id=order_id)


def _has_tickets(order: Order) -> bool:
    return order.status in (OrderStatus.CONFIRMED, OrderStatus.REFUNDED)


def _lock_order(session: Session, order: Order) -> Order:
    """Lock the event of order, and read order again."""
    event = lock_event(session, event_id=order.event_id)
    locked_order = session.get_one(Order, order.id)
    locked_order.event = event
    return locked_order


def _capture_total(
    session_factory: sessionmaker[Session],
    gateway: PaymentGateway | None,
    *,
    order: Order,
    method: PaymentMethod | None,
    now: datetime,
) -> None:
    """Return if the total is captured or the order is no longer held. Otherwise raise."""
    if gateway is None:
        raise PaymentsUnavailableError
    if method is None:
        raise InvalidInputError(field="paymentMethod", problem="is required for a paid order")
    source = resolve_source(
        session_factory, gateway, user_id=order.buyer_id, method=method, must_be_reusable=False
    )
    with session_factory.begin() as session:
        order = _lock_order(session, order)
        if order.status is not OrderStatus.HELD:
            return
        payment = _start_payment(session, order, source=source, now=now)

    payment = settle_payment(session_factory, gateway, payment_id=payment.id, now=now)
    require_authorized(payment.latest_authorization)
    if payment.has_failed:
        # Settlement would keep retrying the declined capture while the buyer tries another card.
        with session_factory.begin() as session:
            holds.release_hold(session, order, now=now)
        raise PaymentDeclinedError
    if payment.shortfall_hkd > 0:
        raise PaymentPendingError


def _start_payment(
    session: Session, order: Order, *, source: PaymentSource, now: datetime
) -> Payment:
    """Request the charge, unless an earlier attempt is unresolved or has succeeded."""
    if order.payment_id:
        payment = lock_payment(session, payment_id=order.payment_id)
        if payment.latest_authorization.state is not AuthorizationState.DECLINED:
            return payment
    else:
        event = order.event
        payment = order.payment = create_payment(
            session,
            payer_id=order.buyer_id,
            payee_id=event.venue.user_id,
            title=event.title,
            now=now,
        )
        set_target(payment, target_hkd=order.total_hkd, now=now)
    request_authorization(
        session, payment=payment, source=source, amount_hkd=order.total_hkd, now=now
    )
    return payment


def _issue_tickets(session: Session, order: Order, *, now: datetime) -> None:
    order.status = OrderStatus.CONFIRMED
    if order.payment_id:
        lock_payment(session, payment_id=order.payment_id).payable_at = order.event.ends_at
    for item in order.items:
        for _ in range(item.quantity):
            issue_ticket(
                session, order, entry_type_id=item.entry_type_id, holder_id=order.buyer_id, now=now
            )
    notifications.notify_about_event(
        session, notifications.ORDER_CONFIRMED, order.event, user_id=order.buyer_id, now=now
    )
