from collections.abc import Sequence
from datetime import datetime, time
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from harbour_jam.availability.models import AvailabilityRule
from harbour_jam.availability.reservations import lock_resource
from harbour_jam.bookings.models import Booking
from harbour_jam.business.bookings.queries import build_upcoming_condition
from harbour_jam.business.calendar.blocked_dates import (
    add_blocked_dates,
    load_blocked_dates,
    remove_blocked_dates,
)
from harbour_jam.business.calendar.conflicts import resolve_conflicts
from harbour_jam.business.calendar.schemas import CalendarRequest, CalendarResponse, WeeklyHours
from harbour_jam.core.hong_kong_time import get_local_date
from harbour_jam.providers.models import Offering, Room


def build_calendar_response(
    session: Session, *, offering: Offering, now: datetime
) -> CalendarResponse:
    rules = session.scalars(
        select(AvailabilityRule)
        .where(AvailabilityRule.offering_id == offering.id)
        .order_by(AvailabilityRule.weekday, AvailabilityRule.start_time)
    )
    starts_query = select(Booking.starts_at).where(
        Booking.provider_id == offering.provider_id, build_upcoming_condition(now=now)
    )
    if isinstance(offering, Room):
        starts_query = starts_query.where(Booking.offering_id == offering.id)
    return CalendarResponse(
        rules=[
            WeeklyHours(
                weekday=rule.weekday,
                start_time=f"{rule.start_time:%H:%M}",
                end_time=f"{rule.end_time:%H:%M}",
                slot_min=rule.slot_min,
            )
            for rule in rules
        ],
        blocked_dates=sorted(load_blocked_dates(session, offering_ids=[offering.id], now=now)),
        booked_dates=sorted({get_local_date(start) for start in session.scalars(starts_query)}),
    )


def save_calendar(
    session: Session, *, offering: Offering, request: CalendarRequest, now: datetime
) -> Sequence[Booking]:
    """Replace the rules and future blocked dates, and return the bookings that no longer fit."""
    offerings = offering.provider.offerings if request.blocks_all_offerings else [offering]
    for resource_id in sorted({other.resource_id for other in offerings}):
        lock_resource(session, resource_id=resource_id)
    _replace_rules(session, offering_id=offering.id, rules=request.rules)

    old_dates = load_blocked_dates(session, offering_ids=[offering.id], now=now)
    new_dates = set(request.blocked_dates)
    offering_ids = [other.id for other in offerings]
    remove_blocked_dates(session, offering_ids=offering_ids, dates=old_dates - new_dates)
    add_blocked_dates(session, offering_ids=offering_ids, dates=new_dates - old_dates)
    return resolve_conflicts(session, offerings=offerings, now=now)


def _replace_rules(session: Session, *, offering_id: UUID, rules: Sequence[WeeklyHours]) -> None:
    session.execute(delete(AvailabilityRule).where(AvailabilityRule.offering_id == offering_id))
    session.add_all(
        AvailabilityRule(
            offering_id=offering_id,
            weekday=rule.weekday,
            start_time=time.fromisoformat(rule.start_time),
            end_time=time.fromisoformat(rule.end_time),
            slot_min=rule.slot_min,
        )
        for rule in rules
    )
