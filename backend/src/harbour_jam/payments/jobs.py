from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from harbour_jam.gateways.container import Gateways
from harbour_jam.payments.models import Payment
from harbour_jam.payments.settlement import settle_payment


def settle_due_payments(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    """Finish the operations that a timeout, a decline or a crash interrupted."""
    if gateways.payments is None:
        return
    with session_factory.begin() as session:
        payment_ids = session.scalars(
            select(Payment.id).where(Payment.settle_at <= now).order_by(Payment.settle_at)
        ).all()
    for payment_id in payment_ids:
        settle_payment(session_factory, gateways.payments, payment_id=payment_id, now=now)
