from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, or_, select, update
from sqlalchemy.orm import Session

from harbour_jam.core.errors import NotFoundError
from harbour_jam.core.pagination import PageRequest
from harbour_jam.notifications.models import Notification, NotificationPreference


def list_notifications(
    session: Session, *, user_id: UUID, page: PageRequest
) -> Sequence[Notification]:
    return session.scalars(
        select(Notification)
        .where(Notification.user_id == user_id)
        .order_by(Notification.created_at.desc(), Notification.sequence_number.desc())
        .offset(page.offset)
        .limit(page.fetch_limit)
    ).all()


def count_unread(session: Session, *, user_id: UUID) -> int:
    return session.scalars(
        select(func.count()).where(Notification.user_id == user_id, ~Notification.is_read)
    ).one()


def mark_as_read(session: Session, *, user_id: UUID, notification_id: UUID) -> None:
    notification = session.get(Notification, notification_id)
    if notification is None or notification.user_id != user_id:
        raise NotFoundError(entity_name="notification", entity_id=notification_id)
    notification.is_read = True


def mark_all_as_read(session: Session, *, user_id: UUID) -> None:
    session.execute(
        update(Notification)
        .where(Notification.user_id == user_id, ~Notification.is_read)
        .values(is_read=True)
    )


def erase_user_notifications(session: Session, *, user_id: UUID) -> None:
    """Delete the user's inbox and preferences, and other users' notifications that name them."""
    session.execute(
        delete(Notification).where(
            or_(Notification.user_id == user_id, Notification.named_user_id == user_id)
        )
    )
    session.execute(delete(NotificationPreference).filter_by(user_id=user_id))
