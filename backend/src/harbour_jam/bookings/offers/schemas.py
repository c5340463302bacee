from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from harbour_jam.bookings.offers.models import OfferState
from harbour_jam.core.schemas import ApiModel
from harbour_jam.core.types import PriceHkd, Timestamp

MIN_DURATION_MIN = 15
MAX_DURATION_MIN = 24 * 60
MAX_VALIDITY_HOURS = 14 * 24


class OfferTerms(ApiModel):
    """priceHKD is the total. The offer expires after validityHours, or at start if sooner."""

    offering_id: UUID
    starts_at: Timestamp
    duration_min: Annotated[int, Field(ge=MIN_DURATION_MIN, le=MAX_DURATION_MIN)]
    price_hkd: PriceHkd
    validity_hours: Annotated[int, Field(ge=1, le=MAX_VALIDITY_HOURS)]


class OfferSubject(ApiModel):
    """The service or room of an offer."""

    id: UUID
    name: str


class OfferResponse(ApiModel):
    id: UUID
    offering: OfferSubject
    starts_at: datetime
    ends_at: datetime
    price_hkd: int
    expires_at: datetime
    state: OfferState
    booking_id: UUID | None


class OfferChange(ApiModel):
    """peerId is the other party of the user who receives the event."""

    offer_id: UUID
    peer_id: UUID
    state: OfferState
