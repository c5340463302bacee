from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from harbour_jam.core.batches import process_items
from harbour_jam.gateways.container import Gateways
from harbour_jam.payments.models import Payment
from harbour_jam.payments.settlement import settle_payment


def settle_due_payments(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    """Finish the operations that a timeout, a decline or a crash interrupted."""
    gateway = gateways.payments
    if gateway is None:
        return
    with session_factory.begin() as session:
        payment_ids = session.scalars(
            select(Payment.id).where(Payment.settle_at <= now).order_by(Payment.settle_at)
        ).all()
    process_items(
        payment_ids,
        lambda payment_id: settle_payment(session_factory, gateway, payment_id=payment_id, now=now),
    )
