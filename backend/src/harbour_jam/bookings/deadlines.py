"""Does the work of each deadline column of a booking.

Jobs, reads and actions all apply the deadlines that are due, so a late job changes no outcome.
"""

from collections.abc import Callable, Iterable, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session, sessionmaker

from harbour_jam.availability.reservations import lock_resource
from harbour_jam.bookings import notification_kinds as kinds
from harbour_jam.bookings import queries
from harbour_jam.bookings.charges import charge_booking, schedule_payout
from harbour_jam.bookings.models import DEADLINE_COLUMNS, Booking, BookingEvent
from harbour_jam.bookings.notifications import notify_client, notify_event, notify_provider
from harbour_jam.bookings.policy import PAYMENT_DUE_LEAD_TIME
from harbour_jam.bookings.scheduling import close_booking, discard_reschedule
from harbour_jam.bookings.series.occurrences import close_request
from harbour_jam.bookings.transitions import apply_event
from harbour_jam.bookings.weather.claims import escalate_claim
from harbour_jam.bookings.weather.models import WeatherPeriod
from harbour_jam.bookings.weather.queries import list_active_periods
from harbour_jam.bookings.weather.synchronization import is_weather_stale, synchronize_weather
from harbour_jam.core.batches import process_items
from harbour_jam.moderation.flags import open_flag
from harbour_jam.moderation.models import FlagReason, FlagTarget
from harbour_jam.payments.service import lock_payment, renew_authorization


def lock_booking(
    session: Session, *, booking_id: UUID, viewer_id: UUID | None, now: datetime
) -> Booking:
    """Lock a booking and its payment, and apply the deadlines that are due.

    The lock on the booking's resource serialises every change to the booking.
    """
    booking = queries.get_booking(session, booking_id=booking_id, viewer_id=viewer_id)
    lock_resource(session, resource_id=booking.offering.resource_id)
    lock_payment(session, payment_id=booking.payment_id)
    booking = queries.get_booking(session, booking_id=booking_id, viewer_id=viewer_id)
    synchronize_weather(session, booking, now=now)
    for column_name in DEADLINE_COLUMNS:
        deadline = getattr(booking, column_name)
        if deadline is not None and deadline <= now:
            setattr(booking, column_name, None)
            _HANDLERS[column_name](session, booking, now)
    return booking


def get_current_booking(
    session: Session, *, booking_id: UUID, viewer_id: UUID, now: datetime
) -> Booking:
    """Return a booking as it stands at now. It is locked only if it needs an update."""
    booking = queries.get_booking(session, booking_id=booking_id, viewer_id=viewer_id)
    if needs_update(booking, list_active_periods(session, now=now), now=now):
        return lock_booking(session, booking_id=booking_id, viewer_id=viewer_id, now=now)
    return booking


def needs_update(
    booking: Booking, active_periods: Sequence[WeatherPeriod], *, now: datetime
) -> bool:
    """Whether lock_booking would change booking."""
    is_due = booking.next_deadline_at is not None and booking.next_deadline_at <= now
    return is_due or is_weather_stale(booking, active_periods, now=now)


def apply_due_deadlines(
    session_factory: sessionmaker[Session], *conditions: ColumnElement[bool], now: datetime
) -> None:
    """Update the bookings that match conditions and have a deadline that is due."""
    with session_factory.begin() as session:
        booking_ids = session.scalars(
            select(Booking.id)
            .where(Booking.next_deadline_at <= now, *conditions)
            .order_by(Booking.next_deadline_at)
        ).all()
    update_bookings(session_factory, booking_ids=booking_ids, now=now)


def update_bookings(
    session_factory: sessionmaker[Session], *, booking_ids: Iterable[UUID], now: datetime
) -> None:
    """Apply the weather and the due deadlines of each booking, in a transaction of its own."""

    def update_booking(booking_id: UUID) -> None:
        with session_factory.begin() as session:
            lock_booking(session, booking_id=booking_id, viewer_id=None, now=now)

    process_items(booking_ids, update_booking)


def _expire_request(session: Session, booking: Booking, now: datetime) -> None:
    if booking.has_open_weather_claim:
        escalate_claim(session, booking, now=now)
    elif booking.reschedule:
        discard_reschedule(booking, now=now)
        notify_client(session, booking, kinds.RESCHEDULE_REFUSED, now=now)
    else:
        close_request(session, booking, BookingEvent.EXPIRED, now=now)


def _expire_reschedule_hold(session: Session, booking: Booking, now: datetime) -> None:
    discard_reschedule(booking, now=now)


def _renew_authorization(session: Session, booking: Booking, now: datetime) -> None:
    renew_authorization(session, payment=booking.payment, amount_hkd=booking.price_hkd, now=now)
    booking.check_payment_at = now


def _check_payment(session: Session, booking: Booking, now: datetime) -> None:
    payment = booking.payment
    if not payment.has_failed:
        # None once the payment is settled.
        booking.check_payment_at = payment.settle_at
    elif payment.target_hkd is None:
        booking.payment_due_at = booking.starts_at - PAYMENT_DUE_LEAD_TIME
        if now < booking.payment_due_at:
            notify_client(session, booking, kinds.RENEWAL_DECLINED, now=now)
    else:
        notify_client(session, booking, kinds.CAPTURE_FAILED_FOR_CLIENT, now=now)
        notify_provider(session, booking, kinds.CAPTURE_FAILED_FOR_PROVIDER, now=now)
        open_flag(
            session,
            target_type=FlagTarget.BOOKING,
            target_id=booking.id,
            reason=FlagReason.CAPTURE_FAILED,
            subject_user_id=booking.client_id,
            now=now,
        )


def _cancel_if_unpaid(session: Session, booking: Booking, now: datetime) -> None:
    if booking.payment.has_failed:
        close_booking(
            session, booking, BookingEvent.CANCELLED_UNPAID, refund_hkd=booking.price_hkd, now=now
        )


def _capture_payment(session: Session, booking: Booking, now: datetime) -> None:
    charge_booking(booking, amount_hkd=booking.price_hkd, now=now)


def _send_reminders(session: Session, booking: Booking, now: datetime) -> None:
    if now < booking.starts_at:
        notify_client(session, booking, kinds.REMINDER, now=now)
        notify_provider(session, booking, kinds.REMINDER, now=now)


def _complete_booking(session: Session, booking: Booking, now: datetime) -> None:
    apply_event(booking, BookingEvent.COMPLETED)
    discard_reschedule(booking, now=now)
    schedule_payout(booking)
    notify_event(session, booking, BookingEvent.COMPLETED, now=now)


_HANDLERS: dict[str, Callable[[Session, Booking, datetime], None]] = {
    "request_expires_at": _expire_request,
    "reschedule_hold_expires_at": _expire_reschedule_hold,
    "renew_authorization_at": _renew_authorization,
    "check_payment_at": _check_payment,
    "payment_due_at": _cancel_if_unpaid,
    "capture_at": _capture_payment,
    "remind_at": _send_reminders,
    "complete_at": _complete_booking,
}
