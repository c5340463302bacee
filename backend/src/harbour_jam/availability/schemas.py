import datetime as dt
from typing import Annotated

from pydantic import Field

from harbour_jam.core.schemas import ApiModel
from harbour_jam.core.types import CalendarDate
from harbour_jam.providers.schemas import OfferingSelection

MAX_LISTED_DAYS = 62


class DateRangeQuery(ApiModel):
    date: CalendarDate
    days: Annotated[int, Field(ge=1, le=MAX_LISTED_DAYS)] = 1


class SlotsQuery(OfferingSelection, DateRangeQuery):
    pass


class Slot(ApiModel):
    starts_at: dt.datetime
    ends_at: dt.datetime
    price_hkd: int


class SlotDay(ApiModel):
    date: dt.date
    slots: list[Slot]


class SlotsResponse(ApiModel):
    """nextFreeDate is looked up only when none of the requested days has a slot."""

    days: list[SlotDay]
    next_free_date: dt.date | None
