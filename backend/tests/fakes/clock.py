from dataclasses import dataclass
from datetime import datetime, timedelta


@dataclass
class FakeClock:
    now: datetime

    def get_current_time(self) -> datetime:
        return self.now

    def advance_time(self, **duration: float) -> None:
        """Move forward by a duration given as timedelta keywords."""
        self.now += timedelta(**duration)
