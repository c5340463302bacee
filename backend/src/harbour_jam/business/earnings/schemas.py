from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from harbour_jam.core.schemas import ApiModel


class EarningsInterval(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"


class EarningAmounts(ApiModel):
    """Captured minus refunded money."""

    gross_hkd: int
    fee_hkd: int
    net_hkd: int


class EarningsPeriod(EarningAmounts):
    first_date: date


class EarningsResponse(EarningAmounts):
    """The amounts are the totals of periods, whose last element contains today."""

    interval: EarningsInterval
    periods: list[EarningsPeriod]


class Sale(EarningAmounts):
    """A booking or a ticket order. id is that of its payment, and `at` is when money last moved."""

    id: UUID
    booking_id: UUID | None
    title: str
    payer_name: str
    at: datetime
    payable_at: datetime | None
