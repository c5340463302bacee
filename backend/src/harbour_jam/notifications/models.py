from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from harbour_jam.core.database import Base, Entity
from harbour_jam.notifications.kinds import NotificationCategory, NotificationTone, SubjectType
from harbour_jam.users.models import User


class Notification(Entity):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index(None, "user_id", postgresql_where=text("NOT is_read")),
        Index(None, "email_due_at", postgresql_where=text("email_due_at IS NOT NULL")),
    )

    # Orders notifications that have the same created_at.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The user whom the text names or quotes. Deleting that account deletes this row.
    named_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[str]
    category: Mapped[NotificationCategory]
    tone: Mapped[NotificationTone]
    subject_type: Mapped[SubjectType]
    subject_id: Mapped[UUID | None]
    # Both hold the finished text by locale, so the inbox follows a change of language.
    title: Mapped[dict[str, str]] = mapped_column(JSONB)
    body: Mapped[dict[str, str]] = mapped_column(JSONB)
    is_read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    # None when no e-mail is left to send.
    email_due_at: Mapped[datetime | None]
    email_attempt_count: Mapped[int] = mapped_column(default=0)

    user: Mapped[User] = relationship(foreign_keys=user_id)


class NotificationPreference(Base):
    """A category without a row is enabled on both channels."""

    __tablename__ = "notification_preferences"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    category: Mapped[NotificationCategory] = mapped_column(primary_key=True)
    is_email_enabled: Mapped[bool]
    is_push_enabled: Mapped[bool]
