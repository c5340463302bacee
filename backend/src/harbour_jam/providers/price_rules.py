from typing import Annotated, Self

from pydantic import Field, model_validator

from harbour_jam.core.schemas import ApiModel
from harbour_jam.core.types import AmountHkd, ClockTime

MAX_PRICE_RULE_COUNT = 12


class PriceRule(ApiModel):
    """An hourly price that replaces a room's standard one from startTime on the matching days.

    Weekday 0 is Sunday. An endTime that is not after startTime is on the next day.
    """

    weekdays: Annotated[list[Annotated[int, Field(ge=0, le=6)]], Field(max_length=7)]
    on_public_holidays: bool
    start_time: ClockTime
    end_time: ClockTime
    hourly_hkd: Annotated[AmountHkd, Field(ge=1)]

    @model_validator(mode="after")
    def require_one_day(self) -> Self:
        if not (self.weekdays or self.on_public_holidays):
            raise ValueError("weekdays or onPublicHolidays must select at least one day")
        return self


class PriceRuleList(ApiModel):
    """Where rules overlap, a public holiday wins over a weekday, and then the later rule wins."""

    rules: Annotated[list[PriceRule], Field(max_length=MAX_PRICE_RULE_COUNT)]
