from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from harbour_jam.notifications.kinds import NotificationKind, SubjectType
from harbour_jam.notifications.service import notify_user
from harbour_jam.ticketing.models import Event, Ticket
from harbour_jam.ticketing.notification_kinds import TICKET_RECEIVED, TICKET_SENT
from harbour_jam.users.models import User


def notify_about_event(
    session: Session,
    kind: NotificationKind,
    event: Event,
    *,
    user_id: UUID,
    now: datetime,
    refund_hkd: int = 0,
) -> None:
    notify_user(
        session,
        kind,
        user_id=user_id,
        named_user_id=event.venue.user_id,
        subject_id=event.id if kind.subject_type is SubjectType.EVENT else None,
        values={
            "title": event.title,
            "venue": event.venue.name,
            "starts_at": event.starts_at,
            "ends_at": event.ends_at,
            "refund_hkd": refund_hkd,
        },
        now=now,
    )


def notify_transfer(
    session: Session, old_ticket: Ticket, *, recipient: User, new_ticket_id: UUID, now: datetime
) -> None:
    event, sender = old_ticket.event, old_ticket.holder
    for kind, user, other_user, ticket_id in (
        (TICKET_SENT, sender, recipient, old_ticket.id),
        (TICKET_RECEIVED, recipient, sender, new_ticket_id),
    ):
        notify_user(
            session,
            kind,
            user_id=user.id,
            named_user_id=other_user.id,
            subject_id=ticket_id,
            values={
                "name": other_user.display_name,
                "title": event.title,
                "starts_at": event.starts_at,
            },
            now=now,
        )
