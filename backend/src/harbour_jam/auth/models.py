from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from harbour_jam.core.database import Entity


class SignInCode(Entity):
    """Rows outlive their codes by the rate limit window, which counts them."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(index=True)
    client_address: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    used_at: Mapped[datetime | None]


class AuthSession(Entity):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    # Not a foreign key: the session of a first sign-in exists before its user.
    auth_id: Mapped[UUID] = mapped_column(index=True)
    email: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
