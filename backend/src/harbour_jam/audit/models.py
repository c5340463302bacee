from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from harbour_jam.core.database import Entity
from harbour_jam.users.models import User


class AuditAction(StrEnum):
    DOCUMENT_VIEWED = "document_viewed"
    VERIFICATION_APPROVED = "verification_approved"
    VERIFICATION_REJECTED = "verification_rejected"
    FLAG_DISMISSED = "flag_dismissed"
    MESSAGE_RELEASED = "message_released"
    CONTENT_REMOVED = "content_removed"
    USER_SUSPENDED = "user_suspended"
    USER_REINSTATED = "user_reinstated"
    # Recorded only for an account that was suspended or had an open flag.
    ACCOUNT_DELETED = "account_deleted"
    SUSPENSION_RESTORED = "suspension_restored"
    REPORT_UPHELD = "report_upheld"
    REPORT_DISMISSED = "report_dismissed"
    WEATHER_RECORDED = "weather_recorded"
    WEATHER_CORRECTED = "weather_corrected"
    WEATHER_WITHDRAWN = "weather_withdrawn"
    CLAIM_APPROVED = "claim_approved"
    CLAIM_REJECTED = "claim_rejected"
    PAYOUTS_EXPORTED = "payouts_exported"
    PAYOUT_PAID = "payout_paid"
    PAYOUT_FAILED = "payout_failed"
    ADMIN_GRANTED = "admin_granted"
    ADMIN_REVOKED = "admin_revoked"


class AuditEntry(Entity):
    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "action", "created_at"),
        Index(None, "subject_user_id", "created_at"),
    )

    # Orders entries that have the same created_at.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    # None for a server command, and for an entry that the server writes by itself.
    admin_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    action: Mapped[AuditAction]
    subject_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The submission, flag, problem report, weather period, booking or payout.
    target_id: Mapped[UUID | None]
    amount_hkd: Mapped[int | None]
    # Free text that can name the subject, so account deletion clears it.
    note: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(index=True)

    admin: Mapped[User | None] = relationship(foreign_keys=admin_id)
    subject_user: Mapped[User | None] = relationship(foreign_keys=subject_user_id)
