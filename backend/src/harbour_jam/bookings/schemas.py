from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from harbour_jam.availability.schemas import Slot
from harbour_jam.bookings.actions import BookingAction, RescheduleRefusal
from harbour_jam.bookings.models import BookingEvent, BookingStatus, ProblemReason, ProblemState
from harbour_jam.bookings.policy import MAX_WEEK_COUNT
from harbour_jam.bookings.weather.schemas import BookingWeather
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
    """laterStarts lists the later weeks of a series that the client saw as free."""

    payment_method: PaymentMethod
    note: LongText = ""
    client_address: ShortText = ""
    later_starts: Annotated[list[Timestamp], Field(max_length=MAX_WEEK_COUNT - 1)] = []


class AnswerRequest(ApiModel):
    """start is the requested time that the provider saw."""

    starts_at: Timestamp


class CancelRequest(ApiModel):
    """refundHKD is the refund that the user saw."""

    refund_hkd: int


class RescheduleRequest(ApiModel):
    """priceHKD is the price that the client saw. paymentMethod defaults to the booking's."""

    starts_at: Timestamp
    price_hkd: int
    payment_method: PaymentMethod | None = None


class PaymentMethodRequest(ApiModel):
    payment_method: PaymentMethod


class ProblemRequest(ApiModel):
    reason: ProblemReason
    text: LongText = ""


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


class RefundQuote(ApiModel):
    """The result of cancelling now. Unless isCharged, the refund releases an authorisation."""

    refund_hkd: int
    retained_hkd: int
    is_charged: bool
    # Empty when the time of the cancellation does not affect its refund.
    refund_tiers: list[RefundTier]


class RescheduleQuote(ApiModel):
    starts_at: datetime
    ends_at: datetime
    price_hkd: int
    difference_hkd: int
    # What is authorised when the client confirms.
    authorization_hkd: int
    is_charged: bool
    needs_payment_method: bool
    needs_renewal: bool
    needs_approval: bool
    refund_tiers: list[RefundTier]


class PriceSegmentResponse(ApiModel):
    starts_at: datetime
    ends_at: datetime
    hourly_hkd: int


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
    price_segments: list[PriceSegmentResponse]
    location_type: LocationType
    instant_booking: bool
    offer_id: UUID | None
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
    pending_reschedule: Slot | None
    is_weather_affected: bool
    has_open_weather_claim: bool
    is_refund_requested: bool
    has_payment_failed: bool
    series_id: UUID | None


class PaymentStepKind(StrEnum):
    AUTHORIZE = "authorize"
    CAPTURE = "capture"
    RELEASE = "release"
    REFUND = "refund"


class BookingPaymentState(StrEnum):
    # A later occurrence of a series, before its first successful authorisation.
    SCHEDULED = "scheduled"
    AUTHORIZED = "authorized"
    CAPTURED = "captured"
    VOIDED = "voided"
    REFUNDED = "refunded"


class PaymentStep(ApiModel):
    kind: PaymentStepKind
    amount_hkd: int
    # None for a step that waits for the provider or the card processor.
    at: datetime | None
    is_done: bool


class AccessInstructions(ApiModel):
    """text is null before visibleFrom."""

    text: str | None
    visible_from: datetime


class BookingEarning(ApiModel):
    gross_hkd: int
    fee_hkd: int
    net_hkd: int
    payable_at: datetime | None


class BookingProblem(ApiModel):
    reason: ProblemReason
    state: ProblemState


class SeriesOccurrence(Slot):
    id: UUID
    status: BookingStatus


class BookingResponse(BookingSummary):
    is_provider_view: bool
    allowed_actions: list[BookingAction]
    last_event: BookingEvent | None
    reference: str
    note: str
    address: str | None
    access_instructions: AccessInstructions | None
    # The card fields are null for a wallet, and in the provider's view.
    card_brand: str | None
    card_last4: str | None
    # The price less any refund.
    total_hkd: int
    # What is refunded or released. 0 if the client's money was never held.
    refund_hkd: int
    auth_state: BookingPaymentState
    payment_due_at: datetime | None
    payment_steps: list[PaymentStep]
    # Only in the provider's view.
    earning: BookingEarning | None
    refund_tiers: list[RefundTier]
    reschedule_count: int
    remaining_reschedule_count: int
    reschedule_refusal: RescheduleRefusal | None
    complete_at: datetime | None
    reviewed_at: datetime | None
    problem: BookingProblem | None
    weather: BookingWeather | None
    # Every booking of the series, this one included. Empty for a single booking.
    occurrences: list[SeriesOccurrence]
    created_at: datetime
