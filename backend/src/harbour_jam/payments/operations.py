"""The life of one gateway operation: stored, sent to the gateway, then recorded."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.orm import Session

from harbour_jam.gateways.payments import (
    GatewayDeclinedError,
    GatewayTimeoutError,
    PaymentGateway,
    ProcessorAuthorization,
)
from harbour_jam.payments.models import (
    Authorization,
    AuthorizationRole,
    AuthorizationState,
    GatewayOperation,
    LedgerEntry,
    OperationKind,
    OperationState,
)
from harbour_jam.payments.policy import calculate_fee_hkd


@dataclass(frozen=True)
class OperationResult:
    """state is PENDING after a timeout."""

    state: OperationState
    processor_authorization: ProcessorAuthorization | None = None


def add_operation(
    session: Session,
    *,
    authorization: Authorization,
    kind: OperationKind,
    amount_hkd: int,
    now: datetime,
) -> GatewayOperation:
    operation = GatewayOperation(
        payment_id=authorization.payment.id,
        authorization=authorization,
        kind=kind,
        amount_hkd=amount_hkd,
        created_at=now,
    )
    session.add(operation)
    authorization.payment.settle_at = now
    return operation


def send_operation(gateway: PaymentGateway, operation: GatewayOperation) -> OperationResult:
    """Call the gateway. The caller must not be inside a transaction."""
    try:
        return OperationResult(OperationState.SUCCEEDED, _call_gateway(gateway, operation))
    except GatewayDeclinedError:
        return OperationResult(OperationState.DECLINED)
    except GatewayTimeoutError:
        return OperationResult(OperationState.PENDING)


def record_result(
    session: Session, *, operation: GatewayOperation, result: OperationResult, now: datetime
) -> None:
    """Apply a final result to a pending operation whose payment is locked."""
    operation.state = result.state
    operation.finished_at = now
    authorization = operation.authorization
    if result.state is OperationState.DECLINED:
        _record_decline(operation)
        return
    match operation.kind:
        case OperationKind.AUTHORIZE:
            assert result.processor_authorization is not None
            authorization.state = AuthorizationState.AUTHORIZED
            authorization.processor_id = result.processor_authorization.id
            authorization.expires_at = result.processor_authorization.expires_at
            if authorization.role is AuthorizationRole.ACTIVE:
                activate_authorization(authorization, now=now)
        case OperationKind.VOID:
            authorization.state = AuthorizationState.VOIDED
        case OperationKind.CAPTURE:
            authorization.state = AuthorizationState.CAPTURED
            authorization.captured_hkd = operation.amount_hkd
            authorization.payment.is_declined = False
            _add_ledger_entry(session, operation, gross_hkd=operation.amount_hkd, now=now)
        case OperationKind.REFUND:
            authorization.refunded_hkd += operation.amount_hkd
            _add_ledger_entry(session, operation, gross_hkd=-operation.amount_hkd, now=now)


def activate_authorization(authorization: Authorization, *, now: datetime) -> None:
    """Make a successful authorisation the one to capture, and have its predecessors voided."""
    payment = authorization.payment
    for other in payment.authorizations:
        if other.role is AuthorizationRole.ACTIVE:
            other.role = AuthorizationRole.SUPERSEDED
    authorization.role = AuthorizationRole.ACTIVE
    payment.source_reference = (
        authorization.source_reference if authorization.is_source_reusable else None
    )
    payment.card_brand = authorization.card_brand
    payment.card_last4 = authorization.card_last4
    payment.is_declined = False
    payment.settle_at = now


def _record_decline(operation: GatewayOperation) -> None:
    authorization = operation.authorization
    payment = authorization.payment
    if operation.kind is OperationKind.CAPTURE:
        payment.is_declined = True
    elif operation.kind is OperationKind.AUTHORIZE:
        authorization.state = AuthorizationState.DECLINED
        if authorization.role is AuthorizationRole.ACTIVE:
            payment.is_declined = True
            # A declined method is not tried again unless the payer chooses it.
            payment.source_reference = None


def _call_gateway(
    gateway: PaymentGateway, operation: GatewayOperation
) -> ProcessorAuthorization | None:
    key = str(operation.id)
    amount_hkd = operation.amount_hkd
    if operation.kind is OperationKind.AUTHORIZE:
        source = operation.authorization.source_reference
        return gateway.authorize(source=source, amount_hkd=amount_hkd, idempotency_key=key)
    processor_id = operation.authorization.processor_id
    assert processor_id is not None
    match operation.kind:
        case OperationKind.VOID:
            gateway.void(authorization_id=processor_id, idempotency_key=key)
        case OperationKind.CAPTURE:
            gateway.capture(
                authorization_id=processor_id, amount_hkd=amount_hkd, idempotency_key=key
            )
        case OperationKind.REFUND:
            gateway.refund(
                authorization_id=processor_id, amount_hkd=amount_hkd, idempotency_key=key
            )
    return None


def _add_ledger_entry(
    session: Session, operation: GatewayOperation, *, gross_hkd: int, now: datetime
) -> None:
    payment = operation.authorization.payment
    # The fee is rounded once per sale, so an entry records the change in the sale's fee.
    previous_fee_hkd = calculate_fee_hkd(retained_hkd=payment.retained_hkd - gross_hkd)
    fee_hkd = calculate_fee_hkd(retained_hkd=payment.retained_hkd) - previous_fee_hkd
    session.add(
        LedgerEntry(
            payment_id=payment.id,
            operation=operation,
            payee_id=payment.payee_id,
            gross_hkd=gross_hkd,
            fee_hkd=fee_hkd,
            net_hkd=gross_hkd - fee_hkd,
            created_at=now,
        )
    )
