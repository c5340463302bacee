"""Turns a held order into tickets. Every step can be repeated without a second charge."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session, sessionmaker

from harbour_jam.core.errors import InvalidInputError
from harbour_jam.gateways.payments import PaymentGateway
from harbour_jam.payments.bulk_updates import set_payable_time
from harbour_jam.payments.errors import (
    PaymentDeclinedError,
    PaymentPendingError,
    PaymentsUnavailableError,
)
from harbour_jam.payments.models import Payment
from harbour_jam.payments.schemas import PaymentMethod
from harbour_jam.payments.service import (
    create_payment,
    lock_payment,
    request_checkout_authorization,
    set_target,
)
from harbour_jam.payments.settlement import (
    Settlement,
    finish_settlement,
    require_authorized,
    start_settlement,
)
from harbour_jam.payments.sources import PaymentSource, resolve_source
from harbour_jam.ticketing import holds
from harbour_jam.ticketing.errors import OrderExpiredError
from harbour_jam.ticketing.models import PURCHASED_STATUSES, Order, OrderStatus
from harbour_jam.ticketing.notification_kinds import ORDER_CONFIRMED
from harbour_jam.ticketing.notifications import notify_about_event
from harbour_jam.ticketing.orders import lock_own_order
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
    source = None
    if gateway and method:
        source = resolve_source(
            session_factory, gateway, user_id=buyer_id, method=method, must_be_reusable=False
        )
    with session_factory.begin() as session:
        order = lock_own_order(session, order_id=order_id, buyer_id=buyer_id)
        if order.status in PURCHASED_STATUSES:
            return
        holds.require_sale_allowed(session, order.event, buyer_id=buyer_id, now=now)
        if order.status is OrderStatus.RELEASED or order.expires_at <= now:
            raise OrderExpiredError(order_id=order_id)
        if order.total_hkd == 0:
            _issue_tickets(session, order, now=now)
            return
        if gateway is None:
            raise PaymentsUnavailableError
        if source is None:
            raise InvalidInputError(field="paymentMethod", problem="is required for a paid order")
        payment = _start_payment(session, order, source=source, now=now)
        settlement = start_settlement(session, payment=payment, now=now)

    _capture_total(session_factory, gateway, settlement, order=order, now=now)

    with session_factory.begin() as session:
        # The order may have been confirmed or released during the gateway calls.
        order = lock_own_order(session, order_id=order_id, buyer_id=buyer_id)
        if order.status is OrderStatus.RELEASED:
            raise OrderExpiredError(order_id=order_id)
        if order.status is OrderStatus.HELD:
            set_payable_time(session, Payment.id == payment.id, payable_at=order.event.ends_at)
            _issue_tickets(session, order, now=now)


def _start_payment(
    session: Session, order: Order, *, source: PaymentSource, now: datetime
) -> Payment:
    if order.payment_id:
        payment = lock_payment(session, payment_id=order.payment_id)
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
    request_checkout_authorization(
        session, payment=payment, source=source, amount_hkd=order.total_hkd, now=now
    )
    return payment


def _capture_total(
    session_factory: sessionmaker[Session],
    gateway: PaymentGateway,
    settlement: Settlement,
    *,
    order: Order,
    now: datetime,
) -> None:
    """Return if the total is captured or the order is no longer held. Otherwise raise."""
    payment = finish_settlement(session_factory, gateway, settlement, now=now)
    require_authorized(payment.latest_authorization)
    if payment.has_failed:
        # Settlement would keep retrying the declined capture while the buyer tries another card.
        with session_factory.begin() as session:
            holds.release_hold(session, order, now=now)
        raise PaymentDeclinedError
    if payment.shortfall_hkd > 0:
        raise PaymentPendingError


def _issue_tickets(session: Session, order: Order, *, now: datetime) -> None:
    order.status = OrderStatus.CONFIRMED
    for item in order.items:
        for _ in range(item.quantity):
            issue_ticket(
                session, order, entry_type_id=item.entry_type_id, holder_id=order.buyer_id, now=now
            )
    notify_about_event(session, ORDER_CONFIRMED, order.event, user_id=order.buyer_id, now=now)
