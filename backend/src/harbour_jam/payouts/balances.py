from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, bindparam, func, select, union_all
from sqlalchemy.orm import Session

from harbour_jam.core.database import acquire_advisory_lock
from harbour_jam.payments.models import LedgerEntry, Payment
from harbour_jam.payouts.models import Payout, PayoutState
from harbour_jam.providers.models import Provider

_NET_QUERY = select(func.coalesce(func.sum(LedgerEntry.net_hkd), 0))

# These are correlated with the Provider of the enclosing query.
_EARNED_HKD = _NET_QUERY.where(LedgerEntry.payee_id == Provider.user_id).scalar_subquery()
_PAID_OUT_QUERY = select(func.coalesce(func.sum(Payout.amount_hkd), 0)).where(
    Payout.provider_id == Provider.id, Payout.state != PayoutState.FAILED
)
_PAYMENT_IDS = select(Payment.id).where(Payment.payee_id == Provider.user_id).correlate(Provider)

# The payments that are not payable at the cutoff. Unlike the others, they do not accumulate.
_WITHHELD_PAYMENT_IDS = union_all(
    _PAYMENT_IDS.where(Payment.payable_at > bindparam("cutoff")),
    _PAYMENT_IDS.where(Payment.payable_at.is_(None), Payment.target_hkd > 0),
    # An unsettled payment may still owe its payer a refund.
    _PAYMENT_IDS.where(Payment.settle_at.is_not(None)),
).scalar_subquery()

# The fields of Balance. They need the parameter `cutoff`.
BALANCE_COLUMNS = (
    _EARNED_HKD - _PAID_OUT_QUERY.scalar_subquery(),
    _NET_QUERY.where(
        LedgerEntry.payment_id == any_(func.array(_WITHHELD_PAYMENT_IDS))
    ).scalar_subquery(),
)
_BALANCE_QUERY = (
    select(*BALANCE_COLUMNS).select_from(Provider).where(Provider.id == bindparam("provider_id"))
)


class Balance(NamedTuple):
    # The net earnings that no pending or paid payout covers.
    total_hkd: int
    # The net earnings that are not payable at the cutoff.
    withheld_hkd: int

    @property
    def payable_hkd(self) -> int:
        """Negative while refunds of sales that were already paid out exceed the newer earnings."""
        return self.total_hkd - self.withheld_hkd


def lock_balances(session: Session) -> None:
    """Serialise the transactions that spend a payable balance."""
    acquire_advisory_lock(session, key="balances")


def calculate_balance(session: Session, *, provider_id: UUID, cutoff: datetime) -> Balance:
    parameters = {"provider_id": provider_id, "cutoff": cutoff}
    return Balance(*session.execute(_BALANCE_QUERY, parameters).one())


def calculate_unpaid_earnings_hkd(session: Session, *, user_id: UUID) -> int:
    """Return what user_id has earned and not yet received, pending payouts included."""
    received_hkd = _PAID_OUT_QUERY.where(Payout.state == PayoutState.PAID).scalar_subquery()
    unpaid_hkd = session.scalar(
        select(_EARNED_HKD - received_hkd).select_from(Provider).where(Provider.user_id == user_id)
    )
    return max(unpaid_hkd or 0, 0)
