from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from harbour_jam.availability.periods import Period
from harbour_jam.bookings.models import OPEN_STATUSES, Booking, BookingStatus
from harbour_jam.bookings.queries import SUMMARY_QUERY
from harbour_jam.bookings.schemas import BookingScope
from harbour_jam.core.pagination import PageRequest
from harbour_jam.providers.schemas import MAX_SESSION_HOURS


def build_upcoming_condition(*, now: datetime) -> ColumnElement[bool]:
    return Booking.status.in_(OPEN_STATUSES) & _build_ends_after_condition(now)


def list_bookings(session: Session, *conditions: ColumnElement[bool]) -> Sequence[Booking]:
    return session.scalars(
        SUMMARY_QUERY.where(*conditions).order_by(Booking.starts_at, Booking.id)
    ).all()


def list_scheduled_bookings(
    session: Session, *, provider_id: UUID, period: Period
) -> Sequence[Booking]:
    return list_bookings(
        session,
        Booking.provider_id == provider_id,
        Booking.status.not_in([BookingStatus.DECLINED, BookingStatus.CANCELLED]),
        Booking.starts_at < period.ends_at,
        _build_ends_after_condition(period.starts_at),
    )


def list_provider_bookings(
    session: Session, *, provider_id: UUID, scope: BookingScope, page: PageRequest, now: datetime
) -> Sequence[Booking]:
    is_upcoming = build_upcoming_condition(now=now)
    is_past_scope = scope is BookingScope.PAST
    ordering = (Booking.starts_at.desc() if is_past_scope else Booking.starts_at.asc(), Booking.id)
    # The page is chosen before any join, so that its cost does not grow with the history.
    page_ids = (
        select(Booking.id)
        .where(Booking.provider_id == provider_id, ~is_upcoming if is_past_scope else is_upcoming)
        .order_by(*ordering)
        .offset(page.offset)
        .limit(page.fetch_limit)
    )
    return session.scalars(SUMMARY_QUERY.where(Booking.id.in_(page_ids)).order_by(*ordering)).all()


def _build_ends_after_condition(timestamp: datetime) -> ColumnElement[bool]:
    # The redundant bound on starts_at lets the index skip the provider's history.
    earliest_start = timestamp - timedelta(hours=MAX_SESSION_HOURS)
    return (Booking.ends_at > timestamp) & (Booking.starts_at > earliest_start)
