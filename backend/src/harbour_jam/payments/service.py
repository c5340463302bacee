"""Records the intended state of a payment. settlement.py makes the gateway calls."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session, joinedload

from harbour_jam.payments.models import (
    Authorization,
    AuthorizationRole,
    AuthorizationState,
    OperationKind,
    Payment,
)
from harbour_jam.payments.operations import add_operation
from harbour_jam.payments.sources import PaymentSource

_IS_REQUESTED_PAYMENT = Payment.id.in_(bindparam("payment_ids"))
_LOCK_QUERY = (
    select(Payment.id)
    .where(_IS_REQUESTED_PAYMENT)
    .order_by(Payment.id)
    .with_for_update(key_share=True)
)
_PAYMENTS_QUERY = (
    select(Payment)
    .where(_IS_REQUESTED_PAYMENT)
    .options(joinedload(Payment.authorizations))
    .execution_options(populate_existing=True)
)


def create_payment(
    session: Session, *, payer_id: UUID, payee_id: UUID, title: str, now: datetime
) -> Payment:
    payment = Payment(
        id=uuid4(),
        payer_id=payer_id,
        payee_id=payee_id,
        title=title,
        created_at=now,
        authorizations=[],
    )
    session.add(payment)
    return payment


def lock_payment(session: Session, *, payment_id: UUID) -> Payment:
    [payment] = lock_payments(session, payment_ids=[payment_id])
    return payment


def lock_payments(session: Session, *, payment_ids: list[UUID]) -> Sequence[Payment]:
    parameters = {"payment_ids": payment_ids}
    # A statement that waits for a lock would join the authorisations from before the wait.
    session.execute(_LOCK_QUERY, parameters)
    return session.scalars(_PAYMENTS_QUERY, parameters).unique().all()


def request_authorization(
    session: Session,
    *,
    payment: Payment,
    source: PaymentSource,
    amount_hkd: int,
    now: datetime,
    role: AuthorizationRole = AuthorizationRole.ACTIVE,
) -> Authorization:
    authorization = Authorization(
        id=uuid4(),
        state=AuthorizationState.PENDING,
        role=role,
        amount_hkd=amount_hkd,
        captured_hkd=0,
        refunded_hkd=0,
        source_reference=source.reference,
        is_source_reusable=source.is_reusable,
        card_brand=source.card_brand,
        card_last4=source.card_last4,
        created_at=now,
    )
    payment.authorizations.append(authorization)
    add_operation(
        session,
        authorization=authorization,
        kind=OperationKind.AUTHORIZE,
        amount_hkd=amount_hkd,
        now=now,
    )
    return authorization


def request_checkout_authorization(
    session: Session, *, payment: Payment, source: PaymentSource, amount_hkd: int, now: datetime
) -> None:
    """Request an authorisation, unless an earlier attempt is unresolved or has succeeded."""
    if all(attempt.state is AuthorizationState.DECLINED for attempt in payment.authorizations):
        request_authorization(
            session, payment=payment, source=source, amount_hkd=amount_hkd, now=now
        )


def get_reusable_source(payment: Payment) -> PaymentSource | None:
    if payment.source_reference is None:
        return None
    return PaymentSource(
        reference=payment.source_reference,
        is_reusable=True,
        card_brand=payment.card_brand,
        card_last4=payment.card_last4,
    )


def renew_authorization(
    session: Session, *, payment: Payment, amount_hkd: int, now: datetime
) -> None:
    """Authorise the method in force again. Without a reusable one, the payment is declined."""
    if source := get_reusable_source(payment):
        request_authorization(
            session, payment=payment, source=source, amount_hkd=amount_hkd, now=now
        )
    else:
        payment.is_declined = True


def discard_authorization(authorization: Authorization, *, now: datetime) -> None:
    authorization.role = AuthorizationRole.SUPERSEDED
    authorization.payment.settle_at = now


def forget_source(session: Session, *, payer_id: UUID, source_reference: str) -> None:
    """Stop authorising source_reference. What is already authorised can still be captured."""
    is_payers = Payment.payer_id == payer_id
    session.execute(
        update(Payment)
        .where(is_payers, Payment.source_reference == source_reference)
        .values(source_reference=None)
    )
    session.execute(
        update(Authorization)
        .where(
            Authorization.payment.has(is_payers), Authorization.source_reference == source_reference
        )
        .values(is_source_reusable=False)
    )


def erase_payment_methods(session: Session, *, payer_id: UUID) -> None:
    is_payers = Payment.payer_id == payer_id
    session.execute(
        update(Payment)
        .where(is_payers)
        .values(source_reference=None, card_brand=None, card_last4=None)
    )
    session.execute(
        update(Authorization)
        .where(Authorization.payment.has(is_payers))
        .values(source_reference="", is_source_reusable=False, card_brand=None, card_last4=None)
    )


def set_target(payment: Payment, *, target_hkd: int, now: datetime) -> None:
    """Have settlement capture, void or refund until the payer has paid exactly target_hkd."""
    payment.target_hkd = target_hkd
    payment.settle_at = now
