from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field, model_validator

from harbour_jam.core.schemas import ApiModel
from harbour_jam.core.types import (
    AmountHkd,
    LongText,
    Name,
    ShortText,
    Timestamp,
    normalize_width,
)
from harbour_jam.media.schemas import Photo
from harbour_jam.payments.schemas import PaymentMethod
from harbour_jam.providers.schemas import ProviderSummary
from harbour_jam.ticketing import policy
from harbour_jam.ticketing.models import EventStatus, OrderStatus, TicketStatus
from harbour_jam.users.schemas import UserSummary, normalize_handle

TicketCount = Annotated[int, Field(ge=1, le=policy.MAX_CAPACITY), BeforeValidator(normalize_width)]
# Accepts any text, so that a mistyped handle is reported as unknown and not as malformed.
TypedHandle = Annotated[ShortText, BeforeValidator(normalize_handle)]


class EntryTypeRequest(ApiModel):
    """id is null for a new entry type."""

    id: UUID | None = None
    name: Name
    price_hkd: AmountHkd
    quota: TicketCount


class EventRequest(ApiModel):
    """isPublished puts a draft on sale. A published event cannot become a draft again."""

    title: Name
    description: LongText = ""
    image_id: UUID | None = None
    room_id: UUID | None = None
    starts_at: Timestamp
    ends_at: Timestamp
    capacity: TicketCount
    entry_types: Annotated[
        list[EntryTypeRequest], Field(min_length=1, max_length=policy.MAX_ENTRY_TYPE_COUNT)
    ]
    is_published: bool

    @model_validator(mode="after")
    def require_valid_duration(self) -> Self:
        if not self.starts_at < self.ends_at <= self.starts_at + policy.MAX_EVENT_DURATION:
            raise ValueError(f"end must follow start by at most {policy.MAX_EVENT_DURATION}")
        return self


class OrderRequest(ApiModel):
    """quantities maps an entry type's id to its number of tickets."""

    quantities: dict[UUID, Annotated[int, Field(ge=1)]]

    @model_validator(mode="after")
    def require_valid_ticket_count(self) -> Self:
        if not 1 <= sum(self.quantities.values()) <= policy.MAX_TICKETS_PER_ORDER:
            raise ValueError(f"quantities must total 1 to {policy.MAX_TICKETS_PER_ORDER}")
        return self


class ConfirmOrderRequest(ApiModel):
    """A free order needs no paymentMethod."""

    payment_method: PaymentMethod | None = None


class TransferRequest(ApiModel):
    handle: TypedHandle


class CheckInRequest(ApiModel):
    """The scanner generates scanId, and repeats it when it retries."""

    scan_id: UUID
    code: Annotated[str, AfterValidator(policy.normalize_ticket_code)]


class SaleState(StrEnum):
    DRAFT = "draft"
    ON_SALE = "on_sale"
    SOLD_OUT = "sold_out"
    ENDED = "ended"
    CANCELLED = "cancelled"


class EventSummary(ApiModel):
    """photo is the venue's if the event has no image."""

    id: UUID
    status: EventStatus
    title: str
    photo: Photo | None
    starts_at: datetime
    ends_at: datetime
    venue: ProviderSummary
    address: str
    room_name: str | None


class EntryTypeResponse(ApiModel):
    id: UUID
    name: str
    price_hkd: int
    remaining_count: int


class EventResponse(EventSummary):
    """priceHKD is the lowest price still on sale, or the lowest of all if none is."""

    description: str
    sale_state: SaleState
    price_hkd: int
    capacity: int
    remaining_count: int
    max_tickets_per_order: int
    entry_types: list[EntryTypeResponse]


class EntryTypeSales(ApiModel):
    id: UUID
    name: str
    price_hkd: int
    quota: int
    sold_count: int


class VenueEventResponse(EventSummary):
    """An event as its venue sees it. grossHKD is the total of its confirmed orders."""

    description: str
    image_id: UUID | None
    room_id: UUID | None
    sale_state: SaleState
    capacity: int
    sold_count: int
    admitted_count: int
    gross_hkd: int
    entry_types: list[EntryTypeSales]


class TicketResponse(ApiModel):
    """recipient is set on a transferred ticket, and usedAt on a used one."""

    id: UUID
    code: str
    status: TicketStatus
    event: EventSummary
    entry_type_name: str
    holder: UserSummary
    recipient: UserSummary | None
    used_at: datetime | None
    transfer_deadline: datetime


class OrderItemResponse(ApiModel):
    entry_type_id: UUID
    name: str
    quantity: int
    subtotal_hkd: int


class OrderResponse(ApiModel):
    """The quote for held tickets."""

    id: UUID
    event: EventSummary
    items: list[OrderItemResponse]
    total_hkd: int
    expires_in_sec: int
    hold_duration_sec: int
    transfer_deadline: datetime


class ConfirmedOrderResponse(ApiModel):
    tickets: list[TicketResponse]


class AttendeeOrder(ApiModel):
    id: UUID
    status: OrderStatus
    buyer: UserSummary
    ticket_count: int
    total_hkd: int


class Attendee(ApiModel):
    """One ticket and its holder. id is that of the ticket."""

    id: UUID
    code: str
    status: TicketStatus
    holder: UserSummary
    entry_type_name: str
    used_at: datetime | None
    order: AttendeeOrder


class CheckInOutcome(StrEnum):
    ADMITTED = "admitted"
    ALREADY_USED = "already_used"
    TRANSFERRED = "transferred"
    REFUNDED = "refunded"
    WRONG_EVENT = "wrong_event"
    UNKNOWN = "unknown"


class CheckInResponse(ApiModel):
    """attendee is null unless the code belongs to this event."""

    outcome: CheckInOutcome
    attendee: Attendee | None
    admitted_count: int
    sold_count: int
