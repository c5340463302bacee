from datetime import datetime, timedelta

from sqlalchemy import select, update
from sqlalchemy.orm import Session, joinedload, sessionmaker

from harbour_jam.core.retries import calculate_retry_delay
from harbour_jam.gateways.container import Gateways
from harbour_jam.gateways.mailer import MailerError
from harbour_jam.notifications.emails import build_notification_email
from harbour_jam.notifications.models import Notification
from harbour_jam.notifications.preferences import is_email_enabled

# The last attempt is about 17 hours after the first.
MAX_EMAIL_ATTEMPTS = 12
# A run ends when the next one starts. Otherwise a backlog or a slow mail server would occupy one
# more worker process with each interval, until no other job could run.
EMAIL_JOB_INTERVAL = timedelta(seconds=15)


def send_notification_emails(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    while gateways.get_current_time() < now + EMAIL_JOB_INTERVAL:
        with session_factory.begin() as session:
            notification = _claim_due_notification(session, now=now)
            if notification is None:
                return
            if not is_email_enabled(
                session, user_id=notification.user_id, category=notification.category
            ):
                notification.email_due_at = None
                continue
        try:
            gateways.mailer.send_email(build_notification_email(notification))
        except MailerError:
            continue
        with session_factory.begin() as session:
            session.execute(
                update(Notification).filter_by(id=notification.id).values(email_due_at=None)
            )


def _claim_due_notification(session: Session, *, now: datetime) -> Notification | None:
    """Schedule the retry before the attempt, which hides the row from other workers meanwhile."""
    notification = session.scalar(
        select(Notification)
        .options(joinedload(Notification.user, innerjoin=True))
        .where(Notification.email_due_at <= now)
        .order_by(Notification.email_due_at, Notification.sequence_number)
        .limit(1)
        .with_for_update(of=Notification, skip_locked=True)
    )
    if notification is None:
        return None
    notification.email_attempt_count += 1
    retry_at = now + calculate_retry_delay(failure_count=notification.email_attempt_count)
    has_attempts_left = notification.email_attempt_count < MAX_EMAIL_ATTEMPTS
    notification.email_due_at = retry_at if has_attempts_left else None
    return notification
