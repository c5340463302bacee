import datetime as dt
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from harbour_jam.availability.models import ReservationKind
from harbour_jam.bookings.schemas import BookingSummary
from harbour_jam.core.schemas import ApiModel
from harbour_jam.core.types import CalendarDate, ClockTime, ShortText, Timestamp

MAX_RULE_COUNT = 7 * 8
MAX_BLOCKED_DATE_COUNT = 1000
MAX_TIME_BLOCK_DURATION = dt.timedelta(hours=24)


class WeeklyHours(ApiModel):
    """Weekday 0 is Sunday. An endTime that is not after startTime is on the next day."""

    weekday: Annotated[int, Field(ge=0, le=6)]
    start_time: ClockTime
    end_time: ClockTime
    slot_min: Annotated[int, Field(ge=15, le=24 * 60)]


class CalendarRequest(ApiModel):
    """With blocksAllOfferings, each date added to or removed from blockedDates changes in all."""

    rules: Annotated[list[WeeklyHours], Field(max_length=MAX_RULE_COUNT)]
    blocked_dates: Annotated[list[CalendarDate], Field(max_length=MAX_BLOCKED_DATE_COUNT)]
    blocks_all_offerings: bool = False


class CalendarResponse(ApiModel):
    """The dates run from today. bookedDates covers all services of a musician."""

    rules: list[WeeklyHours]
    blocked_dates: list[dt.date]
    booked_dates: list[dt.date]


class ConflictsResponse(ApiModel):
    """Open bookings at times that are now closed. They have not been cancelled."""

    conflicts: list[BookingSummary]


class TimeBlockRequest(ApiModel):
    """resourceId is the id of a room, or a musician's provider id."""

    resource_id: UUID
    starts_at: Timestamp
    ends_at: Timestamp
    note: ShortText = ""

    @model_validator(mode="after")
    def require_valid_duration(self) -> Self:
        if not self.starts_at < self.ends_at <= self.starts_at + MAX_TIME_BLOCK_DURATION:
            raise ValueError("end must be after start, by at most 24 hours")
        return self


class OpenPeriod(ApiModel):
    starts_at: dt.datetime
    ends_at: dt.datetime


class ScheduleResource(ApiModel):
    """A room, or the musician."""

    id: UUID
    name: str
    open_periods: list[OpenPeriod]


class ScheduleBlock(ApiModel):
    """A time block or an event."""

    id: UUID
    resource_id: UUID
    kind: ReservationKind
    event_id: UUID | None
    starts_at: dt.datetime
    ends_at: dt.datetime
    note: str


class ScheduleResponse(ApiModel):
    resources: list[ScheduleResource]
    bookings: list[BookingSummary]
    blocks: list[ScheduleBlock]
