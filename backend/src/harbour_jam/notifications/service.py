from collections.abc import Mapping
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from harbour_jam.core.formatting import format_date_time, format_price
from harbour_jam.core.locale import Locale, LocalizedText
from harbour_jam.gateways.commit_events import emit_after_commit
from harbour_jam.gateways.realtime import ServerEvent
from harbour_jam.notifications.kinds import NotificationKind
from harbour_jam.notifications.models import Notification
from harbour_jam.notifications.schemas import NotificationResponse
from harbour_jam.users.models import User, UserStatus

NOTIFICATION_EVENT = ServerEvent(name="notification:new", payload_model=NotificationResponse)

TemplateValue = str | int | datetime | LocalizedText


def notify_user(
    session: Session,
    kind: NotificationKind,
    *,
    user_id: UUID,
    named_user_id: UUID | None,
    now: datetime,
    subject_id: UUID | None = None,
    values: Mapping[str, TemplateValue] | None = None,
) -> None:
    """Write the inbox row. The socket event follows the commit, and a job sends the e-mail.

    values fills the templates of kind. A datetime is written as a Hong Kong date and time, and an
    int whose name ends in `_hkd` as a price. named_user_id is the other user whose name or words
    values contains, if any.
    """
    # Nothing here flushes, so the notifications of one transaction become one INSERT.
    with session.no_autoflush:
        if session.get_one(User, user_id).status is UserStatus.DELETED:
            return
    title, body = {}, {}
    for locale in Locale:
        texts = {name: _format_value(name, value, locale) for name, value in (values or {}).items()}
        title[locale.value] = kind.title.format_text(locale, **texts)
        body[locale.value] = kind.body.format_text(locale, **texts)
    notification = Notification(
        id=uuid4(),
        user_id=user_id,
        named_user_id=named_user_id,
        kind=kind.code,
        category=kind.category,
        tone=kind.tone,
        subject_type=kind.subject_type,
        subject_id=subject_id,
        title=title,
        body=body,
        is_read=False,
        created_at=now,
        email_due_at=now if kind.sends_email else None,
    )
    session.add(notification)
    payload = NotificationResponse.model_validate(notification)
    emit_after_commit(session, NOTIFICATION_EVENT, payload, user_id=user_id)


def _format_value(name: str, value: TemplateValue, locale: Locale) -> str | int:
    match value:
        case datetime():
            return format_date_time(value, locale)
        case LocalizedText():
            return value.format_text(locale)
        case int() if name.endswith("_hkd"):
            return format_price(value)
        case _:
            return value
