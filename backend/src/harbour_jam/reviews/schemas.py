from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from harbour_jam.core.schemas import ApiModel
from harbour_jam.core.types import LongText
from harbour_jam.users.schemas import UserSummary


class ReviewRequest(ApiModel):
    booking_id: UUID
    stars: Annotated[int, Field(ge=1, le=5)]
    text: LongText = ""


class ReviewReplyRequest(ApiModel):
    text: Annotated[LongText, Field(min_length=1)]


class ReviewResponse(ApiModel):
    id: UUID
    booking_id: UUID
    author: UserSummary
    stars: int
    text: str
    reply: str | None
    created_at: datetime


class BookingReviewResponse(ApiModel):
    """review is null if the booking has none, or if an admin removed it."""

    review: ReviewResponse | None
    can_reply: bool
