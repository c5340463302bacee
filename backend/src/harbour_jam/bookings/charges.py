from datetime import datetime

from harbour_jam.bookings.models import Booking
from harbour_jam.bookings.policy import ChargePlan, plan_charge
from harbour_jam.gateways.payments import PaymentGateway
from harbour_jam.payments.service import set_target


def estimate_charge_plan(
    gateway: PaymentGateway, *, starts_at: datetime, now: datetime
) -> ChargePlan:
    """Return the plan for an authorisation that has not been made yet."""
    return plan_charge(
        starts_at=starts_at, authorization_expires_at=now + gateway.authorization_lifetime, now=now
    )


def schedule_charge(booking: Booking, *, now: datetime) -> None:
    """Set the payment deadlines of a confirmed booking whose payment is locked."""
    expires_at = booking.payment.latest_authorization.expires_at
    assert expires_at is not None
    plan = plan_charge(starts_at=booking.starts_at, authorization_expires_at=expires_at, now=now)
    booking.capture_at = plan.capture_at
    booking.renew_authorization_at = plan.renew_authorization_at
    if plan.capture_at <= now:
        set_target(booking.payment, target_hkd=booking.price_hkd, now=now)
