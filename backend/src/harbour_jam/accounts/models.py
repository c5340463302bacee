from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from harbour_jam.core.database import Base
from harbour_jam.users.models import User, UserStatus


class DeletionRecord(Base):
    """Identifies the e-mail address of an account that was deleted while suspended or flagged."""

    __tablename__ = "deletion_records"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    # An HMAC, so the address cannot be recovered or guessed from the database alone.
    email_digest: Mapped[str] = mapped_column(index=True)
    is_suspended: Mapped[bool]
    # The latest account that registered with the same address.
    successor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    expires_at: Mapped[datetime]

    successor: Mapped[User | None] = relationship(foreign_keys=successor_id)

    @property
    def has_successor(self) -> bool:
        return self.successor is not None and self.successor.status is not UserStatus.DELETED
