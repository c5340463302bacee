from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload

from harbour_jam.core.pagination import PageRequest
from harbour_jam.payments.models import Authorization, AuthorizationState, Payment

# The states of an authorisation that the card processor accepted.
ACCEPTED_STATES = (
    AuthorizationState.AUTHORIZED,
    AuthorizationState.CAPTURED,
    AuthorizationState.VOIDED,
)


class PaymentHistoryStatus(StrEnum):
    AUTHORIZED = "authorized"
    PAID = "paid"
    REFUNDED = "refunded"
    RELEASED = "released"


@dataclass(frozen=True, kw_only=True)
class PaymentTotals:
    status: PaymentHistoryStatus
    # What was charged, or what was authorised if nothing was charged.
    amount_hkd: int
    refunded_hkd: int = 0


def list_payments(session: Session, *, payer_id: UUID, page: PageRequest) -> Sequence[Payment]:
    """Return the payments that reached the payer's card, newest first."""
    return session.scalars(
        select(Payment)
        .where(
            Payment.payer_id == payer_id,
            Payment.authorizations.any(Authorization.state.in_(ACCEPTED_STATES)),
        )
        .options(selectinload(Payment.authorizations))
        .order_by(Payment.created_at.desc(), Payment.id)
        .offset(page.offset)
        .limit(page.fetch_limit)
    ).all()


def calculate_totals(payment: Payment) -> PaymentTotals:
    """payment must have an accepted authorisation."""
    if captured_hkd := sum(row.captured_hkd for row in payment.authorizations):
        is_refunded = payment.retained_hkd == 0
        return PaymentTotals(
            status=PaymentHistoryStatus.REFUNDED if is_refunded else PaymentHistoryStatus.PAID,
            amount_hkd=captured_hkd,
            refunded_hkd=captured_hkd - payment.retained_hkd,
        )
    if authorization := payment.find_active_authorization(AuthorizationState.AUTHORIZED):
        return PaymentTotals(
            status=PaymentHistoryStatus.AUTHORIZED, amount_hkd=authorization.amount_hkd
        )
    amounts_hkd = [row.amount_hkd for row in payment.authorizations if row.state in ACCEPTED_STATES]
    return PaymentTotals(status=PaymentHistoryStatus.RELEASED, amount_hkd=amounts_hkd[-1])
