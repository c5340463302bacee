import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import TSTZRANGE, ExcludeConstraint, Range
from sqlalchemy.orm import Mapped, mapped_column

from harbour_jam.core.database import Base, Entity


class AvailabilityRule(Entity):
    """Weekly opening hours in Hong Kong time. Weekday 0 is Sunday.

    An end_time that is not after start_time is on the next day.
    """

    __tablename__ = "availability_rules"
    __table_args__ = (
        CheckConstraint("weekday BETWEEN 0 AND 6", name="weekday"),
        CheckConstraint("slot_min > 0", name="slot_min"),
        Index(
            None,
            "offering_id",
            "weekday",
            postgresql_include=["start_time", "end_time", "slot_min"],
        ),
    )

    offering_id: Mapped[UUID] = mapped_column(ForeignKey("offerings.id", ondelete="CASCADE"))
    weekday: Mapped[int]
    start_time: Mapped[dt.time]
    end_time: Mapped[dt.time]
    slot_min: Mapped[int]


class Blackout(Base):
    __tablename__ = "blackouts"

    offering_id: Mapped[UUID] = mapped_column(
        ForeignKey("offerings.id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[dt.date] = mapped_column(primary_key=True)


class ReservationKind(StrEnum):
    HOLD = "hold"
    BOOKING = "booking"
    TIME_BLOCK = "time_block"
    EVENT = "event"


class Reservation(Entity):
    """A half-open period in which a musician or a room is occupied."""

    __tablename__ = "reservations"
    __table_args__ = (
        ExcludeConstraint(
            ("resource_id", "="), ("period", "&&"), ("layer", "="), name="ex_reservations_overlap"
        ),
        CheckConstraint("starts_at < ends_at", name="positive_duration"),
        Index(None, "resource_id", "expires_at", postgresql_where=text("expires_at IS NOT NULL")),
    )

    # See Offering.resource_id.
    resource_id: Mapped[UUID]
    kind: Mapped[ReservationKind]
    starts_at: Mapped[dt.datetime]
    ends_at: Mapped[dt.datetime]
    period: Mapped[Range[dt.datetime]] = mapped_column(
        TSTZRANGE, Computed("tstzrange(starts_at, ends_at)", persisted=True), deferred=True
    )
    # 1 for a time block that covers existing bookings, so that it outlasts their cancellation.
    layer: Mapped[int] = mapped_column(server_default="0")
    # The label of a time block or an event in the provider's own schedule.
    note: Mapped[str] = mapped_column(server_default="")
    # None for a time block or an event, which a booking may touch whatever its own buffer.
    buffer_min: Mapped[int | None]
    # The user in checkout, who still sees the slot as free.
    holder_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # Set on a hold and on an unanswered request. From then on the period counts as free.
    expires_at: Mapped[dt.datetime | None]
