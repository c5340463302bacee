from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from harbour_jam.bookings.models import Booking
from harbour_jam.core.database import Entity
from harbour_jam.users.models import User


class Review(Entity):
    __tablename__ = "reviews"
    __table_args__ = (
        CheckConstraint("stars BETWEEN 1 AND 5", name="stars"),
        Index(None, "provider_id", "created_at"),
    )

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), unique=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    provider_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id"))
    stars: Mapped[int]
    text: Mapped[str]
    reply: Mapped[str | None]
    created_at: Mapped[datetime]

    booking: Mapped[Booking] = relationship()
    author: Mapped[User] = relationship()
