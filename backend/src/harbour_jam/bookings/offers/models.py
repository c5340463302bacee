from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from harbour_jam.core.database import Entity
from harbour_jam.providers.models import Offering


class OfferState(StrEnum):
    """Expiry is not a stored state: an open offer is expired from its expiresAt onwards."""

    OPEN = "open"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"


class Offer(Entity):
    """The terms never change. Change state only while the offering's resource is locked."""

    __tablename__ = "offers"

    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    offering_id: Mapped[UUID] = mapped_column(ForeignKey("offerings.id"), index=True)
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    price_hkd: Mapped[int]
    expires_at: Mapped[datetime]
    state: Mapped[OfferState] = mapped_column(default=OfferState.OPEN)
    # The reverse of Booking.offer_id. A foreign key would make the two tables a cycle.
    booking_id: Mapped[UUID | None]

    offering: Mapped[Offering] = relationship(lazy="joined", innerjoin=True)
