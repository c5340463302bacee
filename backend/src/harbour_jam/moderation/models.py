from datetime import datetime
from enum import IntEnum, StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from harbour_jam.core.database import Entity
from harbour_jam.users.models import User


class FlagTarget(StrEnum):
    MESSAGE = "message"
    IMAGE = "image"
    # target_id is the user's id, because clients have no provider profile.
    PROFILE = "profile"
    REVIEW = "review"
    BOOKING = "booking"
    PAYMENT = "payment"


class FlagReason(StrEnum):
    """Includes every BlockReason, under the same value."""

    CONTACT_DETAILS = "contact_details"
    OFF_PLATFORM_PAYMENT = "off_platform_payment"
    HARASSMENT = "harassment"
    THREAT = "threat"
    SCAM = "scam"
    NUDITY = "nudity"
    QR_CODE = "qr_code"
    REPEATED_BLOCKS = "repeated_blocks"
    REVIEW_REQUESTED = "review_requested"
    SPAM = "spam"
    IMPERSONATION = "impersonation"
    OTHER = "other"
    CAPTURE_FAILED = "capture_failed"
    REFUND_FAILED = "refund_failed"


class FlagSeverity(IntEnum):
    LOW = 1
    MEDIUM = 2
    HIGH = 3


class FlagState(StrEnum):
    OPEN = "open"
    RESOLVED = "resolved"


class Flag(Entity):
    """Something that an admin must look at. The audit log records how it was resolved."""

    __tablename__ = "flags"
    __table_args__ = (
        Index(
            "ix_flags_queue",
            text("severity DESC"),
            "created_at",
            "id",
            postgresql_where=text("state = 'open'"),
        ),
    )

    target_type: Mapped[FlagTarget]
    target_id: Mapped[UUID] = mapped_column(index=True)
    reason: Mapped[FlagReason]
    # A FlagSeverity, stored as a number so that the queue can be sorted by it.
    severity: Mapped[int]
    # The user whose content, conduct or payment is in question.
    subject_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # None for a flag that the server opened.
    reporter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    note: Mapped[str] = mapped_column(default="")
    # The flagged text, copied when the subject deletes their account. It is erased at
    # retained_until, together with note.
    retained_text: Mapped[str] = mapped_column(server_default="")
    retained_until: Mapped[datetime | None] = mapped_column(index=True)
    state: Mapped[FlagState] = mapped_column(default=FlagState.OPEN)
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]

    subject_user: Mapped[User] = relationship(foreign_keys=subject_user_id)
    reporter: Mapped[User | None] = relationship(foreign_keys=reporter_id)
