from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from harbour_jam.availability.models import Reservation
from harbour_jam.core.database import Entity
from harbour_jam.payments.models import Payment
from harbour_jam.providers.codes import LocationType
from harbour_jam.providers.models import Offering, Provider
from harbour_jam.users.models import User


class Hold(Entity):
    """An open checkout. Confirming it replaces it with a Booking that has the same id."""

    __tablename__ = "holds"

    client_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    offering_id: Mapped[UUID] = mapped_column(ForeignKey("offerings.id"))
    # None once another checkout has deleted the reservation.
    reservation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("reservations.id", ondelete="SET NULL"), unique=True
    )
    # None until the first confirmation attempt.
    payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"))
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    price_hkd: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    offering: Mapped[Offering] = relationship()
    reservation: Mapped[Reservation | None] = relationship()
    payment: Mapped[Payment | None] = relationship()


class BookingStatus(StrEnum):
    REQUESTED = "requested"
    CONFIRMED = "confirmed"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    COMPLETED = "completed"
    REFUNDED = "refunded"


OPEN_STATUSES = (BookingStatus.REQUESTED, BookingStatus.CONFIRMED)


class Booking(Entity):
    __tablename__ = "bookings"
    __table_args__ = (
        Index(None, "client_id", "starts_at"),
        Index(None, "provider_id", "starts_at"),
    )

    # A short code that people quote to each other and to support.
    reference: Mapped[str]
    client_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    provider_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id"))
    offering_id: Mapped[UUID] = mapped_column(ForeignKey("offerings.id"), index=True)
    # None once the booking has released its slot.
    reservation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("reservations.id", ondelete="SET NULL"), unique=True
    )
    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), unique=True)
    status: Mapped[BookingStatus]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    # title, price_hkd and location_type are copies, so that editing the offering changes nothing.
    title: Mapped[str]
    price_hkd: Mapped[int]
    location_type: Mapped[LocationType]
    note: Mapped[str] = mapped_column(default="")
    client_address: Mapped[str] = mapped_column(default="")
    request_expires_at: Mapped[datetime | None]
    renew_authorization_at: Mapped[datetime | None]
    capture_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    client: Mapped[User] = relationship()
    provider: Mapped[Provider] = relationship()
    offering: Mapped[Offering] = relationship()
    reservation: Mapped[Reservation | None] = relationship()
    payment: Mapped[Payment] = relationship()
