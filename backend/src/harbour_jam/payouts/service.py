from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session, joinedload

from harbour_jam.core.errors import NotFoundError
from harbour_jam.core.pagination import PageRequest
from harbour_jam.payouts.errors import PayoutAlreadyRecordedError, PayoutFrozenError
from harbour_jam.payouts.models import Payout, PayoutAccount, PayoutState
from harbour_jam.payouts.notifications import PAYOUT_FAILED, PAYOUT_PAID, notify_payee
from harbour_jam.providers.models import Provider

_PENDING_PAYOUTS_QUERY = (
    select(Payout)
    .where(Payout.state == PayoutState.PENDING)
    .options(joinedload(Payout.provider, innerjoin=True).joinedload(Provider.user, innerjoin=True))
    .order_by(Payout.payout_date, Payout.id)
)


def list_provider_payouts(
    session: Session, *, provider_id: UUID, page: PageRequest
) -> Sequence[Payout]:
    return session.scalars(
        select(Payout)
        .where(Payout.provider_id == provider_id)
        .order_by(Payout.payout_date.desc())
        .offset(page.offset)
        .limit(page.fetch_limit)
    ).all()


def list_pending_payouts(session: Session, *, page: PageRequest) -> Sequence[Payout]:
    """Return the pending payouts of all providers, oldest first, frozen ones included."""
    return session.scalars(_PENDING_PAYOUTS_QUERY.offset(page.offset).limit(page.fetch_limit)).all()


def list_transferable_payouts(session: Session) -> list[Payout]:
    """Return every payout that may be sent to the bank now."""
    return [payout for payout in session.scalars(_PENDING_PAYOUTS_QUERY) if not payout.is_frozen]


def record_payout_paid(session: Session, *, payout_id: UUID, now: datetime) -> Payout:
    payout = _lock_pending_payout(session, payout_id=payout_id)
    if payout.is_frozen:
        raise PayoutFrozenError(payout_id=payout_id)
    payout.state = PayoutState.PAID
    payout.recorded_at = now
    notify_payee(session, PAYOUT_PAID, payout=payout, now=now)
    return payout


def record_payout_failed(
    session: Session, *, payout_id: UUID, reason: str, now: datetime
) -> Payout:
    """Return the amount to the provider's balance, so that next week's payout includes it."""
    payout = _lock_pending_payout(session, payout_id=payout_id)
    payout.state = PayoutState.FAILED
    payout.failure_reason = reason
    payout.recorded_at = now
    notify_payee(session, PAYOUT_FAILED, payout=payout, now=now)
    return payout


def erase_bank_details(session: Session, *, provider_id: UUID) -> None:
    session.execute(delete(PayoutAccount).where(PayoutAccount.provider_id == provider_id))
    session.execute(
        update(Payout)
        .where(Payout.provider_id == provider_id)
        .values(holder_name="", bank_code="", account_number="", failure_reason="")
    )


def _lock_pending_payout(session: Session, *, payout_id: UUID) -> Payout:
    payout = session.get(Payout, payout_id, with_for_update=True, populate_existing=True)
    if payout is None:
        raise NotFoundError(entity_name="payout", entity_id=payout_id)
    if payout.state is not PayoutState.PENDING:
        raise PayoutAlreadyRecordedError(payout_id=payout_id, state=payout.state)
    return payout
