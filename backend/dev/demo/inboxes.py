from datetime import datetime, timedelta

from sqlalchemy import update
from sqlalchemy.orm import Session, sessionmaker

from harbour_jam.gateways.container import Gateways
from harbour_jam.notifications.models import Notification


def seed_inbox_states(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    """Treat the notifications of earlier steps as e-mailed, and those over a day old as read."""
    with session_factory.begin() as session:
        is_old = Notification.created_at < now - timedelta(days=1)
        session.execute(update(Notification).values(email_due_at=None, is_read=is_old))
