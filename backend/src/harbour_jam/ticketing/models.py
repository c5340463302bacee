from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from harbour_jam.availability.models import Reservation
from harbour_jam.core.database import Base, Entity
from harbour_jam.payments.models import Payment
from harbour_jam.providers.models import Offering, Provider
from harbour_jam.users.models import User


class EventStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    CANCELLED = "cancelled"


class OrderStatus(StrEnum):
    HELD = "held"
    # The hold ended without a purchase.
    RELEASED = "released"
    CONFIRMED = "confirmed"
    REFUNDED = "refunded"


# The orders whose tickets have been issued.
PURCHASED_STATUSES = (OrderStatus.CONFIRMED, OrderStatus.REFUNDED)


class TicketStatus(StrEnum):
    """Every status but VALID is final."""

    VALID = "valid"
    TRANSFERRED = "transferred"
    USED = "used"
    REFUNDED = "refunded"


# The tickets that count against a quota and the capacity.
SOLD_STATUSES = (TicketStatus.VALID, TicketStatus.USED)


class Event(Entity):
    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint("starts_at < ends_at", name="positive_duration"),
        Index(None, "venue_id", "starts_at"),
        Index(None, "status", "starts_at"),
        Index(None, "remind_at", postgresql_where=text("remind_at IS NOT NULL")),
    )

    venue_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id"))
    room_id: Mapped[UUID | None] = mapped_column(ForeignKey("offerings.id"), index=True)
    # Set while the event is published and has a room.
    reservation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("reservations.id", ondelete="SET NULL"), unique=True
    )
    image_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media_images.id", ondelete="SET NULL"), index=True
    )
    status: Mapped[EventStatus]
    title: Mapped[str]
    description: Mapped[str]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    capacity: Mapped[int]
    remind_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    venue: Mapped[Provider] = relationship()
    room: Mapped[Offering | None] = relationship()
    reservation: Mapped[Reservation | None] = relationship()
    entry_types: Mapped[list["EntryType"]] = relationship(
        order_by="EntryType.sort_index", cascade="all, delete-orphan"
    )

    @property
    def active_entry_types(self) -> list["EntryType"]:
        return [entry_type for entry_type in self.entry_types if not entry_type.is_archived]

    def is_open(self, now: datetime) -> bool:
        return self.status is EventStatus.PUBLISHED and now < self.ends_at


class EntryType(Entity):
    __tablename__ = "entry_types"

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"), index=True)
    name: Mapped[str]
    price_hkd: Mapped[int]
    quota: Mapped[int]
    sort_index: Mapped[int]
    # Removed by the venue, but kept for its released orders and refunded tickets.
    is_archived: Mapped[bool] = mapped_column(default=False)


class Order(Entity):
    __tablename__ = "orders"
    __table_args__ = (
        Index(None, "event_id", "status"),
        Index(None, "expires_at", postgresql_where=text("status = 'held'")),
    )

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"))
    buyer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # None for a free order, and before the first attempt to pay.
    payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"), unique=True)
    status: Mapped[OrderStatus]
    expires_at: Mapped[datetime]
    created_at: Mapped[datetime]

    event: Mapped[Event] = relationship()
    buyer: Mapped[User] = relationship()
    payment: Mapped[Payment | None] = relationship()
    items: Mapped[list["OrderItem"]] = relationship()

    @property
    def total_hkd(self) -> int:
        return sum(item.price_hkd * item.quantity for item in self.items)

    @property
    def quantities(self) -> dict[UUID, int]:
        return {item.entry_type_id: item.quantity for item in self.items}

    @property
    def ticket_count(self) -> int:
        return sum(item.quantity for item in self.items)


class OrderItem(Base):
    __tablename__ = "order_items"

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    entry_type_id: Mapped[UUID] = mapped_column(
        ForeignKey("entry_types.id"), primary_key=True, index=True
    )
    quantity: Mapped[int]
    # The unit price when the order was held, which later edits do not change.
    price_hkd: Mapped[int]

    entry_type: Mapped[EntryType] = relationship()


class Ticket(Entity):
    __tablename__ = "tickets"
    __table_args__ = (Index(None, "event_id", "status", "entry_type_id"),)

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"))
    # A transfer keeps the order, so a refund reaches the original payer.
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    entry_type_id: Mapped[UUID] = mapped_column(ForeignKey("entry_types.id"), index=True)
    holder_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    code: Mapped[str] = mapped_column(unique=True)
    status: Mapped[TicketStatus]
    # The user who received the replacement of a transferred ticket.
    recipient_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The scan that admitted the holder, and its time.
    scan_id: Mapped[UUID | None]
    used_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    event: Mapped[Event] = relationship()
    order: Mapped[Order] = relationship()
    entry_type: Mapped[EntryType] = relationship()
    holder: Mapped[User] = relationship(foreign_keys=[holder_id])
    recipient: Mapped[User | None] = relationship(foreign_keys=[recipient_id])


class OutboxEntry(Base):
    """A notification about an event that a job has yet to send."""

    __tablename__ = "event_outbox"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The code of a NotificationKind.
    kind: Mapped[str]
    refund_hkd: Mapped[int] = mapped_column(default=0)

    event: Mapped[Event] = relationship()
