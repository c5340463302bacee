import logging
from datetime import datetime, timedelta

from sqlalchemy import select, update
from sqlalchemy.orm import Session, joinedload, sessionmaker

from harbour_jam.gateways.container import Gateways
from harbour_jam.gateways.mailer import MailerError
from harbour_jam.notifications.emails import build_notification_email
from harbour_jam.notifications.models import Notification

FIRST_RETRY_DELAY = timedelta(minutes=1)
# The delay doubles, so the last attempt is about 17 hours after the first.
MAX_EMAIL_ATTEMPTS = 11

logger = logging.getLogger(__name__)


def send_notification_emails(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    while notification := _claim_due_notification(session_factory, gateways, now=now):
        try:
            gateways.mailer.send_email(build_notification_email(notification))
        except MailerError:
            logger.warning("e-mail for notification_id=%s was not sent", notification.id)
            continue
        with session_factory.begin() as session:
            session.execute(
                update(Notification).filter_by(id=notification.id).values(email_due_at=None)
            )


def _claim_due_notification(
    session_factory: sessionmaker[Session], gateways: Gateways, *, now: datetime
) -> Notification | None:
    """Schedule the retry before the attempt, which hides the row from other workers meanwhile."""
    with session_factory.begin() as session:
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
        # A long run can outlast the delay, so the delay starts at the current time and not at now.
        retry_delay = FIRST_RETRY_DELAY * 2**notification.email_attempt_count
        retry_at = max(now, gateways.get_current_time()) + retry_delay
        notification.email_attempt_count += 1
        has_attempts_left = notification.email_attempt_count < MAX_EMAIL_ATTEMPTS
        notification.email_due_at = retry_at if has_attempts_left else None
        return notification
