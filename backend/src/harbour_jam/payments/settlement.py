"""Moves a payment to its target, one stored gateway operation at a time."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, joinedload, sessionmaker

from harbour_jam.core.retries import calculate_retry_delay
from harbour_jam.gateways.payments import PaymentGateway
from harbour_jam.payments.errors import PaymentDeclinedError, PaymentPendingError
from harbour_jam.payments.models import (
    Authorization,
    AuthorizationRole,
    AuthorizationState,
    GatewayOperation,
    OperationKind,
    OperationState,
    Payment,
)
from harbour_jam.payments.operations import add_operation, record_result, send_operation
from harbour_jam.payments.service import lock_payment, renew_authorization

_PENDING_OPERATIONS_QUERY = (
    select(GatewayOperation)
    .where(
        GatewayOperation.payment_id == bindparam("payment_id"),
        GatewayOperation.state == OperationState.PENDING,
    )
    .options(joinedload(GatewayOperation.authorization))
    .order_by(GatewayOperation.sequence_number)
)


class PlannedOperation(NamedTuple):
    kind: OperationKind
    authorization: Authorization
    amount_hkd: int


class Settlement(NamedTuple):
    payment: Payment
    # The operation to send next. None if the payment is settled.
    operation: GatewayOperation | None


def settle_payment(
    session_factory: sessionmaker[Session],
    gateway: PaymentGateway,
    *,
    payment_id: UUID,
    now: datetime,
) -> Payment:
    with session_factory.begin() as session:
        payment = lock_payment(session, payment_id=payment_id)
        settlement = start_settlement(session, payment=payment, now=now)
    return finish_settlement(session_factory, gateway, settlement, now=now)


def start_settlement(session: Session, *, payment: Payment, now: datetime) -> Settlement:
    """Store the next operation of a locked payment. Call finish_settlement after the commit."""
    operations = _list_pending_operations(session, payment=payment)
    return Settlement(payment, _prepare_next_operation(session, payment, operations, now=now))


def finish_settlement(
    session_factory: sessionmaker[Session],
    gateway: PaymentGateway,
    settlement: Settlement,
    *,
    now: datetime,
) -> Payment:
    """Run operations until the payment is settled or one fails, and return the payment.

    Concurrent calls are safe: they send the same pending operation under the same idempotency
    key, and only the first records its result.
    """
    payment, operation = settlement
    while operation is not None:
        result = send_operation(gateway, operation)
        with session_factory.begin() as session:
            payment = lock_payment(session, payment_id=payment.id)
            operations = _list_pending_operations(session, payment=payment)
            operation = session.get_one(GatewayOperation, operation.id)
            if operation in operations and result.state is not OperationState.PENDING:
                record_result(session, operation=operation, result=result, now=now)
                operations.remove(operation)
            if _needs_retry(operation):
                payment.failure_count += 1
                payment.settle_at = now + calculate_retry_delay(failure_count=payment.failure_count)
                break
            payment.failure_count = 0
            operation = _prepare_next_operation(session, payment, operations, now=now)
    return payment


def require_authorized(authorization: Authorization) -> None:
    if authorization.state is AuthorizationState.PENDING:
        raise PaymentPendingError
    if authorization.state is AuthorizationState.DECLINED:
        raise PaymentDeclinedError


def _needs_retry(operation: GatewayOperation) -> bool:
    if operation.state is OperationState.DECLINED:
        # A declined authorisation is final: the payer must choose another payment method.
        return operation.kind is not OperationKind.AUTHORIZE
    return operation.state is OperationState.PENDING


def _list_pending_operations(session: Session, *, payment: Payment) -> list[GatewayOperation]:
    if not payment.authorizations:
        return []
    return list(session.scalars(_PENDING_OPERATIONS_QUERY, {"payment_id": payment.id}))


def _prepare_next_operation(
    session: Session,
    payment: Payment,
    pending_operations: Sequence[GatewayOperation],
    *,
    now: datetime,
) -> GatewayOperation | None:
    if pending_operations:
        return pending_operations[0]
    if plan := _plan_operation(payment, now=now):
        return add_operation(
            session,
            authorization=plan.authorization,
            kind=plan.kind,
            amount_hkd=plan.amount_hkd,
            now=now,
        )
    if payment.shortfall_hkd > 0:
        renew_authorization(session, payment=payment, amount_hkd=payment.shortfall_hkd, now=now)
        if renewal_operations := _list_pending_operations(session, payment=payment):
            return renewal_operations[0]
    payment.settle_at = None
    return None


def _plan_operation(payment: Payment, *, now: datetime) -> PlannedOperation | None:
    shortfall_hkd = payment.shortfall_hkd
    live_authorization = payment.find_live_authorization(now)
    for authorization in reversed(payment.authorizations):
        if shortfall_hkd > 0 and authorization is live_authorization:
            capture_hkd = min(shortfall_hkd, authorization.amount_hkd)
            return PlannedOperation(OperationKind.CAPTURE, authorization, capture_hkd)
        if shortfall_hkd < 0 and authorization.retained_hkd > 0:
            refund_hkd = min(-shortfall_hkd, authorization.retained_hkd)
            return PlannedOperation(OperationKind.REFUND, authorization, refund_hkd)
        if authorization.state is AuthorizationState.AUTHORIZED and not _is_kept(authorization):
            return PlannedOperation(OperationKind.VOID, authorization, authorization.amount_hkd)
    return None


def _is_kept(authorization: Authorization) -> bool:
    """Whether an authorisation that is not captured now may be captured later."""
    if authorization.role is AuthorizationRole.ACTIVE:
        return authorization.payment.target_hkd is None
    return authorization.role is AuthorizationRole.STANDBY
