import re
import unicodedata
from datetime import datetime, timedelta

from harbour_jam.core.random_codes import generate_readable_code

MAX_CAPACITY = 2000
MAX_ENTRY_TYPE_COUNT = 8
MAX_EVENT_DURATION = timedelta(hours=24)

MAX_TICKETS_PER_ORDER = 10
HOLD_DURATION = timedelta(minutes=10)

TRANSFER_CUTOFF_BEFORE_START = timedelta(hours=1)
REMINDER_LEAD_TIME = timedelta(hours=24)

# 59 random bits, and still short enough to type at the door.
CODE_LENGTH = 12


def calculate_transfer_deadline(*, starts_at: datetime) -> datetime:
    """Return the last instant at which a transfer is accepted."""
    return starts_at - TRANSFER_CUTOFF_BEFORE_START


def calculate_reminder_time(*, starts_at: datetime, now: datetime) -> datetime | None:
    remind_at = starts_at - REMINDER_LEAD_TIME
    return remind_at if remind_at > now else None


def generate_ticket_code() -> str:
    return generate_readable_code(length=CODE_LENGTH)


def normalize_ticket_code(text: str) -> str:
    """Return a typed or scanned code in upper-case ASCII, without separators."""
    return re.sub(r"[^0-9A-Z]", "", unicodedata.normalize("NFKC", text).upper())
