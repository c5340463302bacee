from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped

from harbour_jam.core.database import Entity


class WeatherWarning(StrEnum):
    # Tropical cyclone signal 8 or above.
    TYPHOON = "typhoon"
    BLACK_RAINSTORM = "black_rainstorm"


class WeatherClaimState(StrEnum):
    """A claim is a move or a refund that the client asks for after the booking's start."""

    OPEN = "open"
    REJECTED = "rejected"


class WeatherPeriod(Entity):
    __tablename__ = "weather_periods"

    warning: Mapped[WeatherWarning]
    starts_at: Mapped[datetime]
    # None until the end is known.
    ends_at: Mapped[datetime | None]
    # Set if the period was recorded in error, or its warning was never issued.
    withdrawn_at: Mapped[datetime | None]
