from datetime import datetime
from enum import StrEnum
from uuid import UUID

from harbour_jam.bookings.models import BookingStatus
from harbour_jam.core.schemas import ApiModel
from harbour_jam.core.types import LongText, ShortText, Timestamp
from harbour_jam.media.schemas import Photo
from harbour_jam.payments.schemas import PaymentMethod
from harbour_jam.providers.codes import LocationType, RoomType
from harbour_jam.providers.schemas import OfferingSelection, ProviderSummary
from harbour_jam.users.schemas import UserSummary


class BookingScope(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


class HoldRequest(OfferingSelection):
    starts_at: Timestamp


class ConfirmRequest(ApiModel):
    payment_method: PaymentMethod
    note: LongText = ""
    client_address: ShortText = ""


class RefundLevel(StrEnum):
    FULL = "full"
    HALF = "half"
    NONE = "none"


class RefundTier(ApiModel):
    """The refund for cancelling a confirmed booking up to deadline. The last tier has none."""

    level: RefundLevel
    refund_hkd: int
    deadline: datetime | None
    is_current: bool


class HoldResponse(ApiModel):
    """The quote for a held slot.

    chargeAt is null when the client is charged on confirmation. needsRenewal means that the
    payment method is stored and authorised again nearer the date.
    """

    id: UUID
    # A duration and not a timestamp, so that the countdown is right on a phone with a wrong clock.
    expires_in_sec: int
    hold_duration_sec: int
    title: str
    photo: Photo | None
    provider: ProviderSummary
    starts_at: datetime
    ends_at: datetime
    price_hkd: int
    location_type: LocationType
    instant_booking: bool
    refund_tiers: list[RefundTier]
    charge_at: datetime | None
    needs_renewal: bool


class BookingSummary(ApiModel):
    id: UUID
    status: BookingStatus
    title: str
    photo: Photo | None
    provider: ProviderSummary
    client: UserSummary
    service_id: UUID | None
    room_id: UUID | None
    room_type: RoomType | None
    location_type: LocationType
    starts_at: datetime
    ends_at: datetime
    price_hkd: int
    request_expires_at: datetime | None


class PaymentStepKind(StrEnum):
    AUTHORIZE = "authorize"
    RENEW = "renew"
    CAPTURE = "capture"


class PaymentStep(ApiModel):
    kind: PaymentStepKind
    amount_hkd: int
    at: datetime
    is_done: bool


class AccessInstructions(ApiModel):
    """text is null before visibleFrom."""

    text: str | None
    visible_from: datetime


class BookingResponse(BookingSummary):
    reference: str
    note: str
    address: str | None
    access_instructions: AccessInstructions | None
    card_brand: str | None
    card_last4: str | None
    payment_steps: list[PaymentStep]
    refund_tiers: list[RefundTier]
    created_at: datetime
