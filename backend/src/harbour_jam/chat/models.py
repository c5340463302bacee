from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, column
from sqlalchemy.orm import Mapped, attribute_keyed_dict, mapped_column, relationship

from harbour_jam.bookings.offers.models import Offer
from harbour_jam.core.database import Base, Entity
from harbour_jam.gateways.moderator import BlockReason
from harbour_jam.media.models import MediaImage


class Thread(Entity):
    """Change a thread, its members or its messages only after threads.lock_thread."""

    __tablename__ = "threads"
    __table_args__ = (Index(None, "creator_id", "created_at"),)

    creator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    last_sequence: Mapped[int] = mapped_column(default=0)
    # Zero only while no message is pending.
    screening_failure_count: Mapped[int] = mapped_column(default=0)
    # Set while the oldest pending message waits for the moderator.
    retry_at: Mapped[datetime | None] = mapped_column(index=True)
    created_at: Mapped[datetime]

    members: Mapped[dict[UUID, "ThreadMember"]] = relationship(
        collection_class=attribute_keyed_dict("user_id")
    )


class ThreadMember(Base):
    """One user's side of a thread. The primary key allows one thread per pair."""

    __tablename__ = "thread_members"
    __table_args__ = (
        Index(None, "user_id", "last_at"),
        Index(None, "notify_at", postgresql_where=column("notify_at").is_not(None)),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    peer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id"), index=True)
    # The time of the newest message that the user can see. None hides the thread.
    last_at: Mapped[datetime | None]
    read_sequence: Mapped[int] = mapped_column(default=0)
    unread_count: Mapped[int] = mapped_column(default=0)
    # Set by the first unread message. Reading the thread or sending the notification clears it.
    notify_at: Mapped[datetime | None]


class MessageKind(StrEnum):
    TEXT = "text"
    IMAGE = "image"
    OFFER = "offer"
    # The content was erased, by an admin or with the sender's account.
    REMOVED = "removed"


class MessageState(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    BLOCKED = "blocked"


class Message(Entity):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("thread_id", "sequence"),
        UniqueConstraint("sender_id", "client_id"),
        Index(None, "sender_id", "posted_at"),
        Index(None, "offer_id", postgresql_where=column("offer_id").is_not(None)),
        Index(None, "thread_id", postgresql_where=column("state") == MessageState.PENDING.value),
    )

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id"))
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The idempotency key that the sender's app generated.
    client_id: Mapped[UUID]
    kind: Mapped[MessageKind]
    text: Mapped[str | None]
    image_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media_images.id", ondelete="SET NULL"), index=True
    )
    offer_id: Mapped[UUID | None] = mapped_column(ForeignKey("offers.id"))
    state: Mapped[MessageState] = mapped_column(default=MessageState.PENDING)
    reason: Mapped[BlockReason | None]
    is_review_requested: Mapped[bool] = mapped_column(default=False)
    # Hidden from its sender and never delivered. A discarded block still counts towards a flag.
    is_discarded: Mapped[bool] = mapped_column(default=False)
    # Both are assigned again by a late verdict, so that a delivered message is always the newest.
    sequence: Mapped[int]
    posted_at: Mapped[datetime]

    image: Mapped[MediaImage | None] = relationship()
    offer: Mapped[Offer | None] = relationship()
