from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPTS = 5
SESSION_LIFETIME = timedelta(days=180)


@dataclass(frozen=True, kw_only=True)
class SendLimit:
    max_count: int
    window: timedelta

    def calculate_delay(self, *, send_times: Sequence[datetime], now: datetime) -> timedelta:
        """Return the time until the next send is allowed. send_times is newest first."""
        if len(send_times) < self.max_count:
            return timedelta()
        return max(send_times[self.max_count - 1] + self.window - now, timedelta())


RESEND_INTERVAL = timedelta(seconds=60)
LONGEST_LIMIT_WINDOW = timedelta(days=1)
EMAIL_SEND_LIMITS = (
    SendLimit(max_count=1, window=RESEND_INTERVAL),
    SendLimit(max_count=5, window=timedelta(hours=1)),
    SendLimit(max_count=15, window=LONGEST_LIMIT_WINDOW),
)
# Mobile carriers put many phones behind one address, so this limit is higher.
CLIENT_SEND_LIMIT = SendLimit(max_count=30, window=timedelta(hours=1))
