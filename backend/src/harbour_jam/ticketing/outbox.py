"""Notifies everyone at an event. That can be thousands of users, so a job does the sending.

Each queue function expects a locked event.
"""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, insert, literal, select
from sqlalchemy.orm import Session

from harbour_jam.notifications.kinds import NotificationKind
from harbour_jam.ticketing.models import Event, OutboxEntry, Ticket, TicketStatus
from harbour_jam.ticketing.notification_kinds import EVENT_CANCELLED, EVENT_MOVED, EVENT_REMINDER
from harbour_jam.ticketing.notifications import notify_about_event

_KINDS_BY_CODE = {kind.code: kind for kind in (EVENT_MOVED, EVENT_REMINDER, *EVENT_CANCELLED)}


def queue_reminders(session: Session, event: Event) -> None:
    _queue_holder_notifications(session, event, kind=EVENT_REMINDER)


def queue_move_notifications(session: Session, event: Event) -> None:
    _discard_outdated_entries(session, event)
    _queue_holder_notifications(session, event, kind=EVENT_MOVED)


def queue_cancellation_notifications(
    session: Session, event: Event, *, refunds_hkd: Mapping[UUID, int]
) -> None:
    """refunds_hkd has an entry for each user to notify."""
    _discard_outdated_entries(session, event)
    rows = [
        {
            "event_id": event.id,
            "user_id": user_id,
            "kind": EVENT_CANCELLED.select_kind(refund_hkd=refund_hkd).code,
            "refund_hkd": refund_hkd,
        }
        for user_id, refund_hkd in refunds_hkd.items()
    ]
    if rows:
        session.execute(insert(OutboxEntry), rows)


def send_entry(session: Session, *, entry_id: int, now: datetime) -> None:
    """Replace an entry with its notification, unless another run has done so or is doing so."""
    entry = session.get(OutboxEntry, entry_id, with_for_update={"skip_locked": True})
    if entry is None:
        return
    notify_about_event(
        session,
        _KINDS_BY_CODE[entry.kind],
        entry.event,
        user_id=entry.user_id,
        refund_hkd=entry.refund_hkd,
        now=now,
    )
    session.delete(entry)


def _queue_holder_notifications(session: Session, event: Event, *, kind: NotificationKind) -> None:
    holders = (
        select(Ticket.event_id, Ticket.holder_id, literal(kind.code))
        .where(Ticket.event_id == event.id, Ticket.status == TicketStatus.VALID)
        .distinct()
    )
    session.execute(insert(OutboxEntry).from_select(["event_id", "user_id", "kind"], holders))


def _discard_outdated_entries(session: Session, event: Event) -> None:
    session.execute(delete(OutboxEntry).where(OutboxEntry.event_id == event.id))
