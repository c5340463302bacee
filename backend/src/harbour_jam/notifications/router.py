from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from harbour_jam.auth.dependencies import AuthenticatedUser
from harbour_jam.core.dependencies import SessionFactory
from harbour_jam.core.pagination import Page, Pagination
from harbour_jam.notifications import inbox
from harbour_jam.notifications.preferences import list_preferences, save_preference
from harbour_jam.notifications.schemas import (
    CategoryPreference,
    InboxSummary,
    NotificationResponse,
    NotificationSettings,
)

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
def list_notifications(
    user: AuthenticatedUser, page: Pagination, session_factory: SessionFactory
) -> Page[NotificationResponse]:
    with session_factory.begin() as session:
        notifications = inbox.list_notifications(session, user_id=user.id, page=page)
        return page.build_page([NotificationResponse.model_validate(row) for row in notifications])


@router.get("/notifications/summary")
def get_inbox_summary(user: AuthenticatedUser, session_factory: SessionFactory) -> InboxSummary:
    with session_factory.begin() as session:
        return InboxSummary(unread_count=inbox.count_unread(session, user_id=user.id))


@router.post("/notifications/read", status_code=HTTPStatus.NO_CONTENT)
def mark_inbox_read(user: AuthenticatedUser, session_factory: SessionFactory) -> None:
    with session_factory.begin() as session:
        inbox.mark_all_as_read(session, user_id=user.id)


@router.post("/notifications/{notification_id}/read", status_code=HTTPStatus.NO_CONTENT)
def mark_notification_read(
    notification_id: UUID, user: AuthenticatedUser, session_factory: SessionFactory
) -> None:
    with session_factory.begin() as session:
        inbox.mark_as_read(session, user_id=user.id, notification_id=notification_id)


@router.get("/notifications/settings")
def get_notification_settings(
    user: AuthenticatedUser, session_factory: SessionFactory
) -> NotificationSettings:
    with session_factory.begin() as session:
        return NotificationSettings(preferences=list_preferences(session, user_id=user.id))


@router.patch("/notifications/settings")
def update_notification_settings(
    body: CategoryPreference, user: AuthenticatedUser, session_factory: SessionFactory
) -> NotificationSettings:
    with session_factory.begin() as session:
        save_preference(session, user_id=user.id, preference=body)
        return NotificationSettings(preferences=list_preferences(session, user_id=user.id))
