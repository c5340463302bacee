from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from harbour_jam.core.database import acquire_advisory_lock
from harbour_jam.core.locale import Locale
from harbour_jam.users.errors import HandleTakenError
from harbour_jam.users.models import User


def find_user_by_email(session: Session, *, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def find_user_by_handle(session: Session, *, handle: str) -> User | None:
    return session.scalar(select(User).where(User.handle == handle))


def reserve_handle(session: Session, *, handle: str) -> None:
    """Keep an unused handle from other transactions until this one ends."""
    acquire_advisory_lock(session, key=f"handle:{handle}")
    if find_user_by_handle(session, handle=handle):
        raise HandleTakenError(handle=handle)


def register_user(
    session: Session,
    *,
    auth_id: UUID,
    email: str,
    display_name: str,
    handle: str,
    locale: Locale,
    now: datetime,
) -> User:
    """Create the user for email. A repeated call returns the user that the first one created."""
    acquire_advisory_lock(session, key=f"email:{email}")
    if existing_user := find_user_by_email(session, email=email):
        return existing_user
    reserve_handle(session, handle=handle)
    user = User(
        auth_id=auth_id,
        email=email,
        display_name=display_name,
        handle=handle,
        locale=locale,
        created_at=now,
    )
    session.add(user)
    session.flush()
    return user
