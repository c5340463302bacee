from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload

from harbour_jam.payments.models import Payment

# With the retry backoff, the fifth failure comes 15 minutes after the first.
STALLED_FAILURE_COUNT = 5


def list_stalled_refunds(session: Session) -> list[Payment]:
    """Return the payments whose refund keeps failing. Settlement goes on retrying them."""
    failing_payments = session.scalars(
        select(Payment)
        .where(Payment.settle_at.is_not(None), Payment.failure_count >= STALLED_FAILURE_COUNT)
        .options(selectinload(Payment.authorizations))
    )
    return [payment for payment in failing_payments if payment.shortfall_hkd < 0]
