"""Who may do what to a booking, and when. Responses list these actions and routes require them."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from harbour_jam.bookings import policy
from harbour_jam.bookings.charges import needs_payment_method
from harbour_jam.bookings.errors import ActionNotAllowedError
from harbour_jam.bookings.models import Booking, BookingEvent, BookingStatus
from harbour_jam.bookings.transitions import can_apply_event
from harbour_jam.bookings.weather import policy as weather_policy


class BookingAction(StrEnum):
    ACCEPT = "accept"
    DECLINE = "decline"
    CANCEL = "cancel"
    RESCHEDULE = "reschedule"
    WITHDRAW_RESCHEDULE = "withdraw_reschedule"
    REQUEST_REFUND = "request_refund"
    WITHDRAW_REFUND_REQUEST = "withdraw_refund_request"
    REPLACE_PAYMENT_METHOD = "replace_payment_method"
    REVIEW = "review"
    REPORT_PROBLEM = "report_problem"
    BOOK_AGAIN = "book_again"


class RescheduleRefusal(StrEnum):
    TOO_LATE = "too_late"
    LIMIT_REACHED = "limit_reached"
    ALREADY_PENDING = "already_pending"
    PAYMENT_FAILED = "payment_failed"
    NOT_OFFERED = "not_offered"


def list_allowed_actions(booking: Booking, *, user_id: UUID, now: datetime) -> list[BookingAction]:
    """user_id is the booking's client or its provider's user."""
    if user_id == booking.client_id:
        permissions = _get_client_permissions(booking, now=now)
    else:
        permissions = _get_provider_permissions(booking)
    return [action for action, is_allowed in permissions.items() if is_allowed]


def require_action(
    booking: Booking, action: BookingAction, *, user_id: UUID, now: datetime
) -> None:
    if action not in list_allowed_actions(booking, user_id=user_id, now=now):
        raise ActionNotAllowedError(booking_id=booking.id, action=action)


def find_reschedule_refusal(booking: Booking, *, now: datetime) -> RescheduleRefusal | None:
    """Return why the client cannot move a confirmed booking."""
    if booking.status is BookingStatus.CONFIRMED and booking.request_expires_at:
        return RescheduleRefusal.ALREADY_PENDING
    if not weather_policy.has_weather_options(booking, now=now):
        if booking.starts_at - now < policy.RESCHEDULE_THRESHOLD:
            return RescheduleRefusal.TOO_LATE
        if booking.reschedule_count >= policy.MAX_RESCHEDULE_COUNT:
            return RescheduleRefusal.LIMIT_REACHED
    if booking.payment.has_failed:
        return RescheduleRefusal.PAYMENT_FAILED
    if not _is_offered(booking):
        return RescheduleRefusal.NOT_OFFERED
    return None


def _get_client_permissions(booking: Booking, *, now: datetime) -> dict[BookingAction, bool]:
    is_open = can_apply_event(booking, BookingEvent.CANCELLED_BY_CLIENT)
    completion_time = weather_policy.calculate_completion_time(booking) or now
    return {
        BookingAction.CANCEL: is_open and now < booking.starts_at,
        BookingAction.RESCHEDULE: (
            booking.status is BookingStatus.CONFIRMED
            and find_reschedule_refusal(booking, now=now) is None
        ),
        BookingAction.WITHDRAW_RESCHEDULE: booking.pending_reschedule is not None,
        BookingAction.REQUEST_REFUND: (
            weather_policy.needs_consent(booking, now=now) and not booking.has_open_weather_claim
        ),
        BookingAction.WITHDRAW_REFUND_REQUEST: booking.is_refund_requested,
        BookingAction.REPLACE_PAYMENT_METHOD: needs_payment_method(booking),
        BookingAction.REVIEW: (
            booking.status in (BookingStatus.COMPLETED, BookingStatus.REFUNDED)
            and booking.reviewed_at is None
            and now <= completion_time + policy.REVIEW_WINDOW
        ),
        BookingAction.REPORT_PROBLEM: (
            can_apply_event(booking, BookingEvent.PROBLEM_UPHELD)
            and booking.problem_report is None
            and not booking.has_open_weather_claim
            and booking.ends_at <= now < booking.ends_at + policy.PROBLEM_WINDOW
        ),
        BookingAction.BOOK_AGAIN: not is_open and _is_offered(booking),
    }


def _get_provider_permissions(booking: Booking) -> dict[BookingAction, bool]:
    is_answer_awaited = booking.request_expires_at is not None
    return {
        BookingAction.ACCEPT: is_answer_awaited,
        BookingAction.DECLINE: is_answer_awaited,
        BookingAction.CANCEL: (
            can_apply_event(booking, BookingEvent.CANCELLED_BY_PROVIDER)
            and booking.problem_report is None
        ),
    }


def _is_offered(booking: Booking) -> bool:
    return booking.offering.active and booking.provider.is_listed
