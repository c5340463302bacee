from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from harbour_jam.core.database import Entity
from harbour_jam.core.locale import Locale


class UserRole(StrEnum):
    CLIENT = "client"
    MUSICIAN = "musician"
    VENUE = "venue"
    ADMIN = "admin"


class UserStatus(StrEnum):
    ACTIVE = "active"
    SUSPENDED = "suspended"


class User(Entity):
    __tablename__ = "users"

    auth_id: Mapped[UUID] = mapped_column(unique=True, default=uuid4)
    # email and handle are stored in lower case.
    email: Mapped[str] = mapped_column(unique=True)
    handle: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    role: Mapped[UserRole] = mapped_column(default=UserRole.CLIENT)
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.ACTIVE)
    locale: Mapped[Locale] = mapped_column(default=Locale.EN)
    # Also the time at which the user accepted the terms, which registration requires.
    created_at: Mapped[datetime]
