from collections.abc import Collection
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from harbour_jam.availability.models import Blackout
from harbour_jam.core.hong_kong_time import get_local_date
from harbour_jam.providers.models import Service


def load_blocked_dates(
    session: Session, *, offering_ids: Collection[UUID], now: datetime
) -> set[date]:
    """Return the dates from today that are blocked on every one of offering_ids."""
    return set(
        session.scalars(
            select(Blackout.date)
            .where(Blackout.offering_id.in_(offering_ids), Blackout.date >= get_local_date(now))
            .group_by(Blackout.date)
            .having(func.count() == len(offering_ids))
        )
    )


def add_blocked_dates(
    session: Session, *, offering_ids: Collection[UUID], dates: Collection[date]
) -> None:
    rows = [
        {"offering_id": offering_id, "date": blocked_date}
        for offering_id in offering_ids
        for blocked_date in dates
    ]
    if rows:
        session.execute(insert(Blackout).on_conflict_do_nothing(), rows)


def remove_blocked_dates(
    session: Session, *, offering_ids: Collection[UUID], dates: Collection[date]
) -> None:
    session.execute(
        delete(Blackout).where(Blackout.offering_id.in_(offering_ids), Blackout.date.in_(dates))
    )


def inherit_blocked_dates(session: Session, service: Service, *, now: datetime) -> None:
    """Block a new service on the dates on which all of the musician's other services are."""
    other_ids = [
        other.id
        for other in service.provider.offerings
        if other is not service and not other.is_archived
    ]
    dates = load_blocked_dates(session, offering_ids=other_ids, now=now)
    add_blocked_dates(session, offering_ids=[service.id], dates=dates)
