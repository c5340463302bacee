"""A later occurrence has a payment method, but no authorisation until its renewal deadline."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from harbour_jam.bookings.deadlines import lock_booking
from harbour_jam.bookings.models import OPEN_STATUSES, Booking
from harbour_jam.bookings.series.occurrences import lock_other_occurrences
from harbour_jam.payments.models import Payment
from harbour_jam.payments.service import create_payment


def create_later_payment(session: Session, *, first_payment: Payment, now: datetime) -> Payment:
    payment = create_payment(
        session,
        payer_id=first_payment.payer_id,
        payee_id=first_payment.payee_id,
        title=first_payment.title,
        now=now,
    )
    _copy_payment_method(source=first_payment, target=payment)
    return payment


def share_payment_method(session: Session, *, booking_id: UUID, now: datetime) -> None:
    """Use the method of booking_id for the occurrences whose authorisation is still to come."""
    booking = lock_booking(session, booking_id=booking_id, viewer_id=None, now=now)
    if booking.payment.source_reference is None:
        return
    is_unauthorized = Booking.status.in_(OPEN_STATUSES) & (Booking.renew_authorization_at > now)
    for other in lock_other_occurrences(session, booking, is_unauthorized):
        _copy_payment_method(source=booking.payment, target=other.payment)


def _copy_payment_method(*, source: Payment, target: Payment) -> None:
    target.source_reference = source.source_reference
    target.card_brand = source.card_brand
    target.card_last4 = source.card_last4
    target.is_declined = False
