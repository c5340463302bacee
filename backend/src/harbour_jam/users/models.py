from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from harbour_jam.core.database import Base, Entity
from harbour_jam.core.locale import Locale

_SEARCH_COLUMN_NAMES = ("handle", "email", "display_name")


class UserRole(StrEnum):
    CLIENT = "client"
    MUSICIAN = "musician"
    VENUE = "venue"
    ADMIN = "admin"


class UserStatus(StrEnum):
    ACTIVE = "active"
    SUSPENDED = "suspended"
    # The row remains, with nothing personal in it, because financial rows refer to it.
    DELETED = "deleted"


class User(Entity):
    __tablename__ = "users"
    __table_args__ = (
        Index(
            "ix_users_search",
            *_SEARCH_COLUMN_NAMES,
            postgresql_using="gin",
            postgresql_ops=dict.fromkeys(_SEARCH_COLUMN_NAMES, "gin_trgm_ops"),
        ),
    )

    auth_id: Mapped[UUID] = mapped_column(unique=True, default=uuid4)
    # email and handle are stored in lower case.
    email: Mapped[str] = mapped_column(unique=True)
    handle: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    role: Mapped[UserRole] = mapped_column(default=UserRole.CLIENT)
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.ACTIVE, index=True)
    # Written by an admin for the user to read. Empty unless status is SUSPENDED.
    suspension_reason: Mapped[str] = mapped_column(default="")
    locale: Mapped[Locale] = mapped_column(default=Locale.EN)
    # Also the time at which the user accepted the terms, which registration requires.
    created_at: Mapped[datetime]


class UserBlock(Base):
    __tablename__ = "user_blocks"

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    created_at: Mapped[datetime]
