from enum import StrEnum
from typing import Annotated

from pydantic import Field

from harbour_jam.availability.schemas import Slot
from harbour_jam.bookings.policy import MAX_WEEK_COUNT, MIN_WEEK_COUNT
from harbour_jam.core.schemas import ApiModel


class SeriesRequest(ApiModel):
    """weekCount includes the week of the held slot."""

    week_count: Annotated[int, Field(ge=MIN_WEEK_COUNT, le=MAX_WEEK_COUNT)]


class SeriesConflict(StrEnum):
    # Another booking, request or hold.
    TAKEN = "taken"
    # A blackout, a time block, an event or the opening hours.
    BLOCKED = "blocked"
    TOO_FAR_AHEAD = "too_far_ahead"


class SeriesWeek(Slot):
    conflict: SeriesConflict | None


class SeriesPreview(ApiModel):
    """The count and the total cover the weeks that have no conflict."""

    weeks: list[SeriesWeek]
    booking_count: int
    total_hkd: int
    # What is authorised when the client confirms.
    authorization_hkd: int


class SeriesRefundQuote(ApiModel):
    """The sums for cancelling an occurrence and the following ones now."""

    booking_count: int
    refund_hkd: int
    retained_hkd: int
