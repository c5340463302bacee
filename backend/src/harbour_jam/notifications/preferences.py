from typing import get_args
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from harbour_jam.notifications.kinds import NotificationCategory
from harbour_jam.notifications.models import NotificationPreference
from harbour_jam.notifications.schemas import CategoryPreference, MutableCategory


def is_email_enabled(session: Session, *, user_id: UUID, category: NotificationCategory) -> bool:
    preference = session.get(NotificationPreference, (user_id, category))
    return preference is None or preference.is_email_enabled


def list_preferences(session: Session, *, user_id: UUID) -> list[CategoryPreference]:
    preferences = {
        category: CategoryPreference(category=category, is_email_enabled=True, is_push_enabled=True)
        for category in get_args(MutableCategory)
    }
    for row in session.scalars(select(NotificationPreference).filter_by(user_id=user_id)):
        preferences[row.category] = CategoryPreference.model_validate(row)
    return list(preferences.values())


def save_preference(session: Session, *, user_id: UUID, preference: CategoryPreference) -> None:
    columns = preference.model_dump(by_alias=False)
    session.execute(
        insert(NotificationPreference)
        .values(user_id=user_id, **columns)
        .on_conflict_do_update(index_elements=["user_id", "category"], set_=columns)
    )
