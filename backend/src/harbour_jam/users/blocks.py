from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from harbour_jam.core.errors import InvalidInputError, NotFoundError
from harbour_jam.users.errors import UserBlockedError
from harbour_jam.users.models import User, UserBlock

BLOCKER_IDS_QUERY = select(UserBlock.blocker_id).where(
    UserBlock.blocker_id.in_([bindparam("user_id"), bindparam("other_user_id")]),
    UserBlock.blocked_id.in_([bindparam("user_id"), bindparam("other_user_id")]),
)


def list_blocker_ids(session: Session, *, user_id: UUID, other_user_id: UUID) -> list[UUID]:
    """Return the id of each of the two users who has blocked the other."""
    parameters = {"user_id": user_id, "other_user_id": other_user_id}
    return list(session.scalars(BLOCKER_IDS_QUERY, parameters))


def require_not_blocked(session: Session, *, user_id: UUID, other_user_id: UUID) -> None:
    """Raise if either user has blocked the other."""
    if list_blocker_ids(session, user_id=user_id, other_user_id=other_user_id):
        raise UserBlockedError(other_user_id=other_user_id)


def add_block(session: Session, *, blocker_id: UUID, blocked_id: UUID, now: datetime) -> None:
    if blocked_id == blocker_id:
        raise InvalidInputError(field="userId", problem="must not be the caller's own id")
    if session.get(User, blocked_id) is None:
        raise NotFoundError(entity_name="user", entity_id=blocked_id)
    session.execute(
        insert(UserBlock)
        .values(blocker_id=blocker_id, blocked_id=blocked_id, created_at=now)
        .on_conflict_do_nothing()
    )


def remove_block(session: Session, *, blocker_id: UUID, blocked_id: UUID) -> None:
    session.execute(delete(UserBlock).filter_by(blocker_id=blocker_id, blocked_id=blocked_id))


def erase_user_blocks(session: Session, *, user_id: UUID) -> None:
    session.execute(
        delete(UserBlock).where(
            (UserBlock.blocker_id == user_id) | (UserBlock.blocked_id == user_id)
        )
    )
