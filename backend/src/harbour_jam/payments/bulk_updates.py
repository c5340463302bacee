"""Changes any number of payments in one statement, which also locks them."""

from datetime import datetime

from sqlalchemy import ColumnElement, update
from sqlalchemy.orm import Session

from harbour_jam.payments.models import Payment


def reverse_payments(session: Session, condition: ColumnElement[bool], *, now: datetime) -> None:
    """Set the target of each matching payment to 0, so that settlement voids or refunds it."""
    session.execute(update(Payment).where(condition).values(target_hkd=0, settle_at=now))


def set_payable_time(
    session: Session, condition: ColumnElement[bool], *, payable_at: datetime
) -> None:
    session.execute(update(Payment).where(condition).values(payable_at=payable_at))
