from datetime import datetime

from sqlalchemy.orm import Session

from harbour_jam.bookings import notification_kinds as kinds
from harbour_jam.bookings.charges import get_refund_hkd, get_total_hkd
from harbour_jam.bookings.models import Booking, BookingEvent, BookingStatus
from harbour_jam.notifications.kinds import NotificationKind
from harbour_jam.notifications.service import TemplateValue, notify_user

_CANCELLED = (kinds.CANCELLED_FOR_CLIENT, kinds.CANCELLED_FOR_PROVIDER)

# Each value is (the client's notification, the provider's notification).
_KINDS_BY_EVENT: dict[BookingEvent, tuple[NotificationKind, NotificationKind | None]] = {
    BookingEvent.ACCEPTED: (kinds.CONFIRMED, None),
    BookingEvent.DECLINED: (kinds.DECLINED, None),
    BookingEvent.EXPIRED: (kinds.DECLINED, kinds.EXPIRED),
    BookingEvent.CANCELLED_BY_CLIENT: _CANCELLED,
    BookingEvent.CANCELLED_BY_PROVIDER: _CANCELLED,
    BookingEvent.CANCELLED_BY_ADMIN: _CANCELLED,
    BookingEvent.CANCELLED_FOR_WEATHER: _CANCELLED,
    BookingEvent.CANCELLED_UNPAID: (kinds.CANCELLED_UNPAID, kinds.CANCELLED_FOR_PROVIDER),
    BookingEvent.COMPLETED: (kinds.COMPLETED, None),
    BookingEvent.PROBLEM_UPHELD: (kinds.PROBLEM_UPHELD, kinds.PROBLEM_UPHELD),
}


def notify_new_booking(session: Session, booking: Booking, *, now: datetime) -> None:
    if booking.status is BookingStatus.REQUESTED:
        notify_provider(session, booking, kinds.REQUESTED, now=now)
    else:
        notify_client(session, booking, kinds.CONFIRMED, now=now)
        notify_provider(session, booking, kinds.CONFIRMED, now=now)


def notify_event(session: Session, booking: Booking, event: BookingEvent, *, now: datetime) -> None:
    client_kind, provider_kind = _KINDS_BY_EVENT[event]
    # A later session of a series has no authorisation yet, so there is nothing to refund.
    moves_no_money = not booking.payment.was_authorized and get_total_hkd(booking) == 0
    if client_kind is kinds.CANCELLED_FOR_CLIENT and moves_no_money:
        client_kind = kinds.CANCELLED_WITHOUT_PAYMENT
    notify_client(session, booking, client_kind, now=now)
    if provider_kind:
        notify_provider(session, booking, provider_kind, now=now)


def notify_client(
    session: Session,
    booking: Booking,
    kind: NotificationKind,
    *,
    now: datetime,
    **extra_values: TemplateValue,
) -> None:
    notify_user(
        session,
        kind,
        user_id=booking.client_id,
        named_user_id=booking.provider.user_id,
        subject_id=booking.id,
        values=_build_values(booking, other_name=booking.provider.name) | extra_values,
        now=now,
    )


def notify_provider(
    session: Session,
    booking: Booking,
    kind: NotificationKind,
    *,
    now: datetime,
    **extra_values: TemplateValue,
) -> None:
    notify_user(
        session,
        kind,
        user_id=booking.provider.user_id,
        named_user_id=booking.client_id,
        subject_id=booking.id,
        values=_build_values(booking, other_name=booking.client.display_name) | extra_values,
        now=now,
    )


def _build_values(booking: Booking, *, other_name: str) -> dict[str, TemplateValue]:
    return {
        "name": other_name,
        "title": booking.title,
        "starts_at": booking.starts_at,
        "new_start": (booking.reschedule or booking).starts_at,
        "reply_by": booking.request_expires_at or "",
        "pay_by": booking.payment_due_at or "",
        "price_hkd": booking.price_hkd,
        "refund_hkd": get_refund_hkd(booking),
    }
