from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from harbour_jam.calendar_feed.models import CalendarFeed
from harbour_jam.core.errors import NotFoundError
from harbour_jam.users.models import User, UserStatus


def find_feed_token(session: Session, *, user_id: UUID) -> UUID | None:
    return session.scalar(select(CalendarFeed.token).filter_by(user_id=user_id))


def create_feed_token(session: Session, *, user_id: UUID) -> None:
    """Give the user a random token, unless they have one."""
    session.execute(
        insert(CalendarFeed).values(user_id=user_id, token=uuid4()).on_conflict_do_nothing()
    )


def delete_feed_token(session: Session, *, user_id: UUID) -> None:
    session.execute(delete(CalendarFeed).filter_by(user_id=user_id))


def get_feed_owner(session: Session, *, token: UUID) -> User:
    user = session.scalar(
        select(User)
        .join(CalendarFeed)
        .where(CalendarFeed.token == token, User.status == UserStatus.ACTIVE)
    )
    if user is None:
        raise NotFoundError(entity_name="calendar feed", entity_id=token)
    return user
