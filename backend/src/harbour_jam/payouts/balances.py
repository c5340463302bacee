from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from harbour_jam.payments.models import LedgerEntry, Payment
from harbour_jam.payouts.models import Payout, PayoutState
from harbour_jam.providers.models import Provider

# Both are correlated with the Provider of the enclosing query.
_EARNED_QUERY = select(func.coalesce(func.sum(LedgerEntry.net_hkd), 0)).where(
    LedgerEntry.payee_id == Provider.user_id
)
_PAID_OUT_QUERY = select(func.coalesce(func.sum(Payout.amount_hkd), 0)).where(
    Payout.provider_id == Provider.id, Payout.state != PayoutState.FAILED
)


def build_balance_column() -> ColumnElement[int]:
    """Return a Provider's net earnings that no pending or paid payout covers."""
    return _EARNED_QUERY.scalar_subquery() - _PAID_OUT_QUERY.scalar_subquery()


def build_payable_column(*, cutoff: datetime) -> ColumnElement[int]:
    """Return the part of a Provider's balance that is payable at cutoff.

    It is negative while refunds of sales that were already paid out exceed the newer earnings.
    """
    payable_query = _EARNED_QUERY.join(Payment, Payment.id == LedgerEntry.payment_id).where(
        Payment.payable_at <= cutoff,
        # An unsettled payment may still owe its payer a refund.
        Payment.settle_at.is_(None),
    )
    return payable_query.scalar_subquery() - _PAID_OUT_QUERY.scalar_subquery()


def calculate_unpaid_earnings_hkd(session: Session, *, user_id: UUID) -> int:
    """Return what user_id has earned and not yet received, pending payouts included."""
    received_query = _PAID_OUT_QUERY.where(Payout.state == PayoutState.PAID)
    unpaid_hkd = session.scalar(
        select(_EARNED_QUERY.scalar_subquery() - received_query.scalar_subquery())
        .select_from(Provider)
        .where(Provider.user_id == user_id)
    )
    return max(unpaid_hkd or 0, 0)
