"""Finds and locks events."""

from collections.abc import Sequence
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, case, exists, select
from sqlalchemy.orm import Session, contains_eager, joinedload, selectinload

from harbour_jam.core.errors import NotFoundError
from harbour_jam.core.pagination import PageRequest
from harbour_jam.providers.models import Offering, Provider
from harbour_jam.ticketing.models import Event, EventStatus, Ticket
from harbour_jam.ticketing.policy import MAX_EVENT_DURATION

EVENTS_QUERY = (
    select(Event)
    .join(Event.venue)
    .options(contains_eager(Event.venue), joinedload(Event.room), selectinload(Event.entry_types))
)
LOCK_EVENT_QUERY = (
    select(Event)
    .options(joinedload(Event.venue, innerjoin=True))
    .with_for_update(key_share=True, of=Event)
    .execution_options(populate_existing=True)
)


def lock_event(session: Session, *, event_id: UUID) -> Event:
    """Take this lock after a room's, and before any ticket or payment row."""
    event = session.scalar(LOCK_EVENT_QUERY.where(Event.id == event_id))
    if event is None:
        raise NotFoundError(entity_name="event", entity_id=event_id)
    return event


def get_own_event(session: Session, *, event_id: UUID, venue_id: UUID) -> Event:
    return _get_event(session, Event.venue_id == venue_id, event_id=event_id)


def require_own_event(session: Session, *, event_id: UUID, venue_id: UUID) -> None:
    if session.scalar(select(Event.venue_id).where(Event.id == event_id)) != venue_id:
        raise NotFoundError(entity_name="event", entity_id=event_id)


def lock_own_event(session: Session, *, event_id: UUID, venue_id: UUID) -> Event:
    event = lock_event(session, event_id=event_id)
    if event.venue_id != venue_id:
        raise NotFoundError(entity_name="event", entity_id=event_id)
    return event


def get_visible_event(session: Session, *, event_id: UUID, viewer_id: UUID) -> Event:
    """The event of an unlisted venue stays visible to everyone who has held a ticket for it."""
    is_holder = exists().where(Ticket.event_id == event_id, Ticket.holder_id == viewer_id)
    is_visible = (Event.status != EventStatus.DRAFT) & (Provider.is_listed | is_holder)
    return _get_event(session, is_visible, event_id=event_id)


def build_open_condition(now: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    """Return the SQL form of Event.is_open."""
    # The bound on starts_at is implied by the one on ends_at, but lets the index skip the past.
    is_recent = Event.starts_at > now - MAX_EVENT_DURATION
    return (Event.status == EventStatus.PUBLISHED) & (Event.ends_at > now) & is_recent


def list_public_events(
    session: Session, *, venue_id: UUID | None, page: PageRequest, now: datetime
) -> Sequence[Event]:
    query = EVENTS_QUERY.where(build_open_condition(now), Provider.is_listed)
    if venue_id:
        query = query.where(Event.venue_id == venue_id)
    return session.scalars(
        query.order_by(Event.starts_at, Event.id).offset(page.offset).limit(page.fetch_limit)
    ).all()


def list_venue_events(
    session: Session, *, venue: Provider, page: PageRequest, now: datetime
) -> Sequence[Event]:
    """Return drafts and open events, soonest first, then the others, latest first.

    venue is in session, so the events need no join to it.
    """
    parameters = {
        "venue_id": venue.id,
        "now": now,
        "offset": page.offset,
        "limit": page.fetch_limit,
    }
    return session.scalars(_build_venue_events_query(), parameters).unique().all()


@cache
def _build_venue_events_query() -> Select[Event]:
    now = bindparam("now", type_=Event.starts_at.type)
    is_current = (Event.status == EventStatus.DRAFT) | build_open_condition(now)
    return (
        select(Event)
        .where(Event.venue_id == bindparam("venue_id"))
        .options(joinedload(Event.room).load_only(Offering.name), joinedload(Event.entry_types))
        .order_by(case((is_current, Event.starts_at)), Event.starts_at.desc(), Event.id)
        .offset(bindparam("offset"))
        .limit(bindparam("limit"))
    )


def _get_event(session: Session, condition: ColumnElement[bool], *, event_id: UUID) -> Event:
    event = session.scalar(EVENTS_QUERY.where(Event.id == event_id, condition))
    if event is None:
        raise NotFoundError(entity_name="event", entity_id=event_id)
    return event
