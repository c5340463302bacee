"""The times to which a booking can move, and what a move costs."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from harbour_jam.availability import slots
from harbour_jam.availability.periods import Period
from harbour_jam.availability.pricing import calculate_price_hkd
from harbour_jam.availability.reservations import require_free_slot
from harbour_jam.availability.schemas import DateRangeQuery, SlotsResponse
from harbour_jam.bookings.charges import estimate_charge_plan, get_charge_plan
from harbour_jam.bookings.models import Booking
from harbour_jam.bookings.refunds import build_refund_tiers
from harbour_jam.bookings.schemas import RescheduleQuote
from harbour_jam.bookings.weather.policy import needs_consent
from harbour_jam.gateways.payments import PaymentGateway


def list_reschedule_slots(
    session: Session, booking: Booking, *, query: DateRangeQuery, now: datetime
) -> SlotsResponse:
    """List slots of the booking's length. They may overlap its time, but not equal it."""
    listing = slots.list_slots(
        session,
        offering=booking.offering,
        duration=booking.ends_at - booking.starts_at,
        query=query,
        viewer_id=booking.client_id,
        now=now,
        ignored_reservation_ids=_list_reservation_ids(booking),
    )
    for day in listing.days:
        day.slots = [slot for slot in day.slots if slot.starts_at != booking.starts_at]
        if booking.offer_id:
            for slot in day.slots:
                slot.price_hkd = booking.price_hkd
    return listing


def quote_reschedule(
    session: Session,
    gateway: PaymentGateway,
    booking: Booking,
    *,
    starts_at: datetime,
    now: datetime,
) -> RescheduleQuote:
    period = Period(starts_at, starts_at + (booking.ends_at - booking.starts_at))
    require_free_slot(
        session,
        offering=booking.offering,
        period=period,
        viewer_id=booking.client_id,
        now=now,
        ignored_reservation_ids=_list_reservation_ids(booking),
    )
    listed_price_hkd = calculate_price_hkd(booking.offering, period=period)
    price_hkd = booking.price_hkd if booking.offer_id else listed_price_hkd
    authorization_hkd = _calculate_authorization_hkd(
        booking, starts_at=starts_at, price_hkd=price_hkd, now=now
    )
    is_charged = booking.payment.target_hkd is not None
    new_plan = estimate_charge_plan(gateway, starts_at=starts_at, now=now)
    return RescheduleQuote(
        starts_at=period.starts_at,
        ends_at=period.ends_at,
        price_hkd=price_hkd,
        difference_hkd=price_hkd - booking.price_hkd,
        authorization_hkd=authorization_hkd,
        is_charged=is_charged,
        needs_payment_method=authorization_hkd > 0 and booking.payment.source_reference is None,
        needs_renewal=not is_charged and new_plan.renew_authorization_at is not None,
        needs_approval=needs_approval(booking, now=now),
        refund_tiers=build_refund_tiers(price_hkd=price_hkd, starts_at=starts_at, now=now),
    )


def needs_approval(booking: Booking, *, now: datetime) -> bool:
    # An offer's price was agreed for one time, so its provider must agree to any other.
    if booking.offer_id:
        return True
    return not booking.offering.instant_booking or needs_consent(booking, now=now)


def _calculate_authorization_hkd(
    booking: Booking, *, starts_at: datetime, price_hkd: int, now: datetime
) -> int:
    """Return what to authorise before moving, so that a decline leaves the booking as it is."""
    payment = booking.payment
    # retained_hkd exceeds price_hkd while the refund for an earlier reschedule is unfinished.
    unpaid_hkd = max(0, price_hkd - min(payment.retained_hkd, booking.price_hkd))
    renew_at = get_charge_plan(payment, starts_at=starts_at, now=now).renew_authorization_at
    must_renew_now = renew_at is not None and (renew_at <= now or payment.source_reference is None)
    return unpaid_hkd if price_hkd > booking.price_hkd or must_renew_now else 0


def _list_reservation_ids(booking: Booking) -> list[UUID]:
    owners = (booking, booking.reschedule)
    return [owner.reservation_id for owner in owners if owner and owner.reservation_id]
