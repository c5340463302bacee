"""When a booking is authorised, captured and paid out. Callers have locked its payment."""

from datetime import datetime

from harbour_jam.bookings.models import Booking, ProblemState
from harbour_jam.bookings.policy import PROBLEM_WINDOW, ChargePlan, plan_charge
from harbour_jam.gateways.payments import PaymentGateway
from harbour_jam.payments.models import Payment
from harbour_jam.payments.service import set_target


def estimate_charge_plan(
    gateway: PaymentGateway, *, starts_at: datetime, now: datetime
) -> ChargePlan:
    """Return the plan for an authorisation that has not been made yet."""
    return plan_charge(
        starts_at=starts_at, authorization_expires_at=now + gateway.authorization_lifetime, now=now
    )


def get_charge_plan(payment: Payment, *, starts_at: datetime, now: datetime) -> ChargePlan:
    """Return the plan for the authorisation that payment has at now, if it has any."""
    authorization = payment.find_live_authorization(now)
    expires_at = authorization.expires_at if authorization else None
    return plan_charge(starts_at=starts_at, authorization_expires_at=expires_at, now=now)


def schedule_charge(booking: Booking, *, now: datetime) -> None:
    """Set the payment deadlines of a booking that was confirmed or moved at now."""
    payment = booking.payment
    plan = get_charge_plan(payment, starts_at=booking.starts_at, now=now)
    is_charged = payment.target_hkd is not None
    if not is_charged:
        # The new plan replaces the deadline that a declined renewal set for the old time.
        payment.is_declined = False
        booking.payment_due_at = None
    if is_charged or plan.capture_at <= now:
        charge_booking(booking, amount_hkd=booking.price_hkd, now=now)
    else:
        booking.renew_authorization_at = plan.renew_authorization_at
        booking.capture_at = plan.capture_at


def charge_booking(booking: Booking, *, amount_hkd: int, now: datetime) -> None:
    """Have the client end up paying amount_hkd, whatever has been authorised or captured."""
    booking.renew_authorization_at = None
    booking.capture_at = None
    # A failure that has been reported is not reported again.
    if amount_hkd > booking.payment.retained_hkd and not booking.payment.has_failed:
        booking.check_payment_at = now
    set_target(booking.payment, target_hkd=amount_hkd, now=now)


def get_total_hkd(booking: Booking) -> int:
    """Return what the client pays in the end, unless the booking changes."""
    target_hkd = booking.payment.target_hkd
    return booking.price_hkd if target_hkd is None else target_hkd


def get_refund_hkd(booking: Booking) -> int:
    """Return what goes back to the client. A later session of a series may have held nothing."""
    return booking.price_hkd - get_total_hkd(booking) if booking.payment.was_authorized else 0


def get_unpaid_hkd(booking: Booking) -> int:
    return get_total_hkd(booking) - booking.payment.retained_hkd


def needs_payment_method(booking: Booking) -> bool:
    """Whether the client's payment method was declined, or was removed before a renewal."""
    is_removed = booking.payment.source_reference is None
    return booking.payment.has_failed or (is_removed and booking.renew_authorization_at is not None)


def schedule_payout(booking: Booking) -> None:
    """Make the earning payable once no problem can be reported, unless it may be refunded."""
    report = booking.problem_report
    is_frozen = report is not None and report.state is ProblemState.OPEN
    is_payable = get_total_hkd(booking) > 0 and not is_frozen and not booking.is_weather_affected
    booking.payment.payable_at = booking.ends_at + PROBLEM_WINDOW if is_payable else None
