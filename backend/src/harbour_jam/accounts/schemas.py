from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from harbour_jam.core.locale import Locale
from harbour_jam.core.schemas import ApiModel
from harbour_jam.core.types import Name
from harbour_jam.payments.history import PaymentHistoryStatus
from harbour_jam.users.schemas import Handle


class CreateAccountRequest(ApiModel):
    display_name: Name
    handle: Handle
    locale: Locale = Locale.EN
    accepts_terms: Literal[True]


class UpdateAccountRequest(ApiModel):
    """An omitted field keeps its value."""

    display_name: Name | None = None
    handle: Handle | None = None
    locale: Locale | None = None


class CardBooking(ApiModel):
    id: UUID
    title: str
    starts_at: datetime


class CardUsage(ApiModel):
    """The bookings that are still to be charged to a card."""

    bookings: list[CardBooking]


class PaymentHistoryItem(ApiModel):
    """The card fields are null for a wallet, and bookingId is null for a ticket order."""

    id: UUID
    title: str
    status: PaymentHistoryStatus
    amount_hkd: int
    refunded_hkd: int
    card_brand: str | None
    card_last4: str | None
    booking_id: UUID | None
    created_at: datetime


class BlockerKind(StrEnum):
    CLIENT_BOOKINGS = "client_bookings"
    PROVIDER_BOOKINGS = "provider_bookings"
    TICKETS = "tickets"
    EVENTS = "events"
    EARNINGS = "earnings"


class DeletionBlocker(ApiModel):
    """quantity is an amount in HKD for earnings, and a count otherwise."""

    kind: BlockerKind
    quantity: int


class DeletionPreview(ApiModel):
    """handle is included for the confirmation, because GET /me refuses a suspended account."""

    handle: str
    blockers: list[DeletionBlocker]
