from dataclasses import dataclass
from enum import StrEnum

from harbour_jam.core.locale import LocalizedText


class NotificationCategory(StrEnum):
    """The unit by which users mute notifications. ACCOUNT cannot be muted."""

    BOOKINGS = "bookings"
    REMINDERS = "reminders"
    MESSAGES = "messages"
    TICKETS = "tickets"
    PAYMENTS = "payments"
    ACCOUNT = "account"


class NotificationTone(StrEnum):
    INFO = "info"
    SUCCESS = "success"
    WARNING = "warning"
    ERROR = "error"


class SubjectType(StrEnum):
    """The screen that a notification opens."""

    BOOKING = "booking"
    TICKET = "ticket"
    EVENT = "event"
    # subject_id is the other member's user id.
    THREAD = "thread"
    # These take no subject_id.
    TICKETS = "tickets"
    EARNINGS = "earnings"
    VERIFICATION = "verification"
    ACCOUNT = "account"


@dataclass(frozen=True, kw_only=True)
class NotificationKind:
    """title is also the subject of the e-mail."""

    code: str
    category: NotificationCategory
    subject_type: SubjectType
    tone: NotificationTone
    title: LocalizedText
    body: LocalizedText
    sends_email: bool = True
