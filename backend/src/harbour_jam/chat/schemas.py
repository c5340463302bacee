from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from harbour_jam.bookings.offers.schemas import OfferResponse, OfferTerms
from harbour_jam.bookings.schemas import BookingSummary
from harbour_jam.chat.models import MessageKind, MessageState
from harbour_jam.chat.policy import MAX_TEXT_LENGTH
from harbour_jam.core.schemas import ApiModel
from harbour_jam.core.types import constrain_text
from harbour_jam.gateways.moderator import BlockReason
from harbour_jam.media.schemas import Photo
from harbour_jam.providers.schemas import ProviderSummary

MessageText = Annotated[str, constrain_text(min_length=1, max_length=MAX_TEXT_LENGTH)]
SequenceNumber = Annotated[int, Field(ge=0, lt=2**31)]


class SendMessageRequest(ApiModel):
    """Exactly one of text and imageId. A repeated clientId returns the first message."""

    client_id: UUID
    recipient_id: UUID
    text: MessageText | None = None
    image_id: UUID | None = None

    @model_validator(mode="after")
    def require_one_content(self) -> Self:
        if (self.text is None) == (self.image_id is None):
            raise ValueError("exactly one of text and imageId is required")
        return self


class SendOfferRequest(OfferTerms):
    """clientId is an idempotency key: repeating it returns the first message."""

    client_id: UUID
    recipient_id: UUID
    text: MessageText | None = None


class MessageImage(Photo):
    width: int
    height: int


class MessageResponse(ApiModel):
    """Only the sender receives a message whose state is pending or blocked."""

    id: UUID
    client_id: UUID
    thread_id: UUID
    sender_id: UUID
    recipient_id: UUID
    kind: MessageKind
    text: str | None
    image: MessageImage | None
    offer: OfferResponse | None
    state: MessageState
    reason: BlockReason | None
    is_review_requested: bool
    sequence: int
    at: datetime


class MessagePage(ApiModel):
    """Newest first. A cursor is used because each new message would shift an offset."""

    items: list[MessageResponse]
    next_before_sequence: int | None


class MarkReadRequest(ApiModel):
    """Marks the messages of peerId as read, up to and including sequence."""

    peer_id: UUID
    sequence: SequenceNumber


class ReadReceipt(ApiModel):
    reader_id: UUID
    sender_id: UUID
    sequence: int


class Peer(ApiModel):
    """Another user. name is that of the provider profile, if there is one."""

    id: UUID
    name: str
    provider: ProviderSummary | None


class ThreadSummary(ApiModel):
    id: UUID
    peer: Peer
    last_message: MessageResponse
    unread_count: int


class ThreadResponse(ApiModel):
    peer: Peer
    booking: BookingSummary | None
    peer_read_sequence: int
    is_peer_blocked: bool
    can_send: bool


class UnreadMessageCount(ApiModel):
    count: int
