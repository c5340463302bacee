from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from harbour_jam.core.schemas import ApiModel
from harbour_jam.notifications.kinds import NotificationCategory, NotificationTone, SubjectType

MutableCategory = Literal[
    NotificationCategory.BOOKINGS,
    NotificationCategory.REMINDERS,
    NotificationCategory.MESSAGES,
    NotificationCategory.TICKETS,
    NotificationCategory.PAYMENTS,
]


class TextByLocale(ApiModel):
    en: str
    zh_hant: Annotated[str, Field(alias="zh-Hant")]
    zh_hans: Annotated[str, Field(alias="zh-Hans")]


class NotificationResponse(ApiModel):
    id: UUID
    kind: str
    category: NotificationCategory
    tone: NotificationTone
    subject_type: SubjectType
    subject_id: UUID | None
    title: TextByLocale
    body: TextByLocale
    is_read: bool
    created_at: datetime


class InboxSummary(ApiModel):
    unread_count: int


class CategoryPreference(ApiModel):
    category: MutableCategory
    is_email_enabled: bool
    is_push_enabled: bool


class NotificationSettings(ApiModel):
    preferences: list[CategoryPreference]
