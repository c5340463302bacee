from datetime import datetime

from sqlalchemy import exists, select
from sqlalchemy.orm import Session, sessionmaker

from harbour_jam.core.batches import process_items
from harbour_jam.gateways.container import Gateways
from harbour_jam.moderation.flags import open_flag
from harbour_jam.moderation.models import Flag, FlagReason, FlagTarget
from harbour_jam.payments.models import Payment
from harbour_jam.payments.stalled_refunds import list_stalled_refunds


def flag_stalled_refunds(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    """Open one flag for each payment whose refund keeps failing, and none after it is resolved."""

    def flag_payment(payment: Payment) -> None:
        with session_factory.begin() as session:
            if not session.scalar(select(exists().where(Flag.target_id == payment.id))):
                open_flag(
                    session,
                    target_type=FlagTarget.PAYMENT,
                    target_id=payment.id,
                    reason=FlagReason.REFUND_FAILED,
                    subject_user_id=payment.payer_id,
                    now=now,
                )

    with session_factory.begin() as session:
        payments = list_stalled_refunds(session)
    process_items(payments, flag_payment)
