"""Turns a hold into a booking. Every step can be repeated without a second authorisation."""

from datetime import datetime
from typing import NoReturn
from uuid import UUID

from sqlalchemy.orm import Session, sessionmaker

from harbour_jam.availability.periods import Period
from harbour_jam.availability.reservations import convert_hold_to_booking, require_free_slot
from harbour_jam.bookings import holds
from harbour_jam.bookings.charges import estimate_charge_plan
from harbour_jam.bookings.errors import AddressRequiredError, HoldExpiredError
from harbour_jam.bookings.models import Booking, BookingStatus, HeldOccurrence, Hold
from harbour_jam.bookings.offers.models import Offer
from harbour_jam.bookings.offers.service import mark_offer_accepted, require_open_offer
from harbour_jam.bookings.policy import calculate_request_deadline
from harbour_jam.bookings.scheduling import schedule_booking
from harbour_jam.bookings.schemas import ConfirmRequest
from harbour_jam.bookings.series.errors import SeriesChangedError
from harbour_jam.bookings.series.holds import are_starts_held
from harbour_jam.bookings.series.notifications import notify_new_bookings
from harbour_jam.bookings.series.payments import create_later_payment
from harbour_jam.core.random_codes import generate_readable_code
from harbour_jam.gateways.payments import PaymentGateway
from harbour_jam.payments.models import Payment
from harbour_jam.payments.service import (
    create_payment,
    lock_payment,
    request_checkout_authorization,
)
from harbour_jam.payments.settlement import (
    finish_settlement,
    require_authorized,
    settle_payment,
    start_settlement,
)
from harbour_jam.payments.sources import resolve_source
from harbour_jam.providers.codes import LocationType
from harbour_jam.users.blocks import require_not_blocked
from harbour_jam.users.models import User


def confirm_hold(
    session_factory: sessionmaker[Session],
    gateway: PaymentGateway,
    *,
    hold_id: UUID,
    client_id: UUID,
    request: ConfirmRequest,
    now: datetime,
) -> None:
    """Return once a booking with id hold_id exists, whether this call or another saved it."""
    with session_factory.begin() as session:
        hold = holds.find_hold(session, hold_id=hold_id, client_id=client_id)
    if hold and hold.expires_at > now and _is_bookable(hold):
        is_authorized = _authorize_hold(session_factory, gateway, hold, request=request, now=now)
        if is_authorized and _book_hold(session_factory, gateway, hold, request=request, now=now):
            return
    with session_factory.begin() as session:
        if session.get(Booking, hold_id) is None:
            _raise_lost_hold_error(session, hold_id=hold_id, hold=hold, now=now)


def generate_reference() -> str:
    return f"HJ-{generate_readable_code(length=4)}-{generate_readable_code(length=4)}"


def _is_bookable(hold: Hold) -> bool:
    offering = hold.offering
    return hold.reservation is not None and offering.active and offering.provider.is_listed


def _authorize_hold(
    session_factory: sessionmaker[Session],
    gateway: PaymentGateway,
    hold: Hold,
    *,
    request: ConfirmRequest,
    now: datetime,
) -> bool:
    """Return False if another call has confirmed or released hold."""
    if hold.offering.location_type is LocationType.CLIENT and not request.client_address:
        raise AddressRequiredError(offering_id=hold.offering_id)
    later_starts = request.later_starts
    charge_plan = estimate_charge_plan(gateway, starts_at=hold.starts_at, now=now)
    source = resolve_source(
        session_factory,
        gateway,
        user_id=hold.client_id,
        method=request.payment_method,
        must_be_reusable=charge_plan.renew_authorization_at is not None or bool(later_starts),
    )
    with session_factory.begin() as session:
        locked_hold = holds.lock_hold(session, hold=hold)
        if locked_hold is None:
            return False
        require_not_blocked(
            session, user_id=hold.client_id, other_user_id=hold.offering.provider.user_id
        )
        if not are_starts_held(session, locked_hold, later_starts=later_starts, now=now):
            raise SeriesChangedError(hold_id=hold.id)
        payment = _lock_or_create_payment(session, hold=locked_hold, now=now)
        request_checkout_authorization(
            session, payment=payment, source=source, amount_hkd=hold.price_hkd, now=now
        )
        settlement = start_settlement(session, payment=payment, now=now)
    payment = finish_settlement(session_factory, gateway, settlement, now=now)
    require_authorized(payment.latest_authorization)
    return True


def _book_hold(
    session_factory: sessionmaker[Session],
    gateway: PaymentGateway,
    hold: Hold,
    *,
    request: ConfirmRequest,
    now: datetime,
) -> bool:
    """Return False if hold was confirmed, released or taken over during its authorisation."""
    with session_factory.begin() as session:
        locked_hold = holds.lock_hold(session, hold=hold)
        if locked_hold is None:
            return False
        assert locked_hold.payment_id is not None
        payment = lock_payment(session, payment_id=locked_hold.payment_id)
        is_held = _is_bookable(locked_hold) and are_starts_held(
            session, locked_hold, later_starts=request.later_starts, now=now
        )
        if is_held:
            _save_bookings(session, hold=locked_hold, payment=payment, request=request, now=now)
        else:
            holds.release_hold(session, hold=locked_hold, now=now)
    if payment.settle_at is not None:
        settle_payment(session_factory, gateway, payment_id=payment.id, now=now)
    return is_held


def _lock_or_create_payment(session: Session, *, hold: Hold, now: datetime) -> Payment:
    if hold.payment_id:
        return lock_payment(session, payment_id=hold.payment_id)
    hold.payment = create_payment(
        session,
        payer_id=hold.client_id,
        payee_id=hold.offering.provider.user_id,
        title=hold.offering.name,
        now=now,
    )
    return hold.payment


def _save_bookings(
    session: Session, *, hold: Hold, payment: Payment, request: ConfirmRequest, now: datetime
) -> None:
    occurrences = [
        slot for slot in hold.later_occurrences if slot.starts_at in request.later_starts
    ]
    bookings = [_add_booking(session, hold, slot=hold, payment=payment, request=request, now=now)]
    for occurrence in occurrences:
        later_payment = create_later_payment(session, first_payment=payment, now=now)
        bookings.append(
            _add_booking(
                session, hold, slot=occurrence, payment=later_payment, request=request, now=now
            )
        )
        # Deleting the hold deletes the reservations that its occurrences still have.
        occurrence.reservation = None
    if hold.offer:
        mark_offer_accepted(session, hold.offer, booking_id=hold.id)
    session.delete(hold)
    session.flush()
    notify_new_bookings(session, bookings, now=now)


def _add_booking(
    session: Session,
    hold: Hold,
    *,
    slot: Hold | HeldOccurrence,
    payment: Payment,
    request: ConfirmRequest,
    now: datetime,
) -> Booking:
    assert slot.reservation is not None
    offering = hold.offering
    is_at_client = offering.location_type is LocationType.CLIENT
    booking = Booking(
        id=slot.id,
        series_id=hold.id if request.later_starts else None,
        offer_id=hold.offer_id,
        reference=generate_reference(),
        client=session.get_one(User, hold.client_id),
        provider_id=offering.provider_id,
        offering_id=offering.id,
        reschedule=None,
        reservation=slot.reservation,
        payment=payment,
        status=BookingStatus.REQUESTED if hold.needs_approval else BookingStatus.CONFIRMED,
        starts_at=slot.starts_at,
        ends_at=slot.ends_at,
        title=offering.name,
        price_hkd=slot.price_hkd,
        location_type=offering.location_type,
        note=request.note,
        client_address=request.client_address if is_at_client else "",
        created_at=now,
    )
    if booking.status is BookingStatus.CONFIRMED:
        schedule_booking(booking, now=now)
    else:
        booking.request_expires_at = calculate_request_deadline(
            starts_at=hold.starts_at, requested_at=now
        )
    convert_hold_to_booking(slot.reservation, expires_at=booking.request_expires_at)
    session.add(booking)
    return booking


def _raise_lost_hold_error(
    session: Session, *, hold_id: UUID, hold: Hold | None, now: datetime
) -> NoReturn:
    """Raise HoldExpiredError, unless a closed offer or a taken slot explains the loss."""
    if hold and hold.offer_id:
        require_open_offer(session.get_one(Offer, hold.offer_id), now=now)
    elif hold:
        require_free_slot(
            session,
            offering=hold.offering,
            period=Period(hold.starts_at, hold.ends_at),
            viewer_id=hold.client_id,
            now=now,
        )
    raise HoldExpiredError(hold_id=hold_id)
