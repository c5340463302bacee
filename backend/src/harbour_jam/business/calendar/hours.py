from collections.abc import Collection, Sequence
from datetime import date, datetime, time
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from harbour_jam.availability.calendars import load_calendars
from harbour_jam.availability.models import AvailabilityRule, Blackout
from harbour_jam.availability.periods import Period
from harbour_jam.availability.policy import MAX_LEAD_TIME, ONE_DAY
from harbour_jam.availability.reservations import lock_resource
from harbour_jam.bookings.models import Booking, Hold
from harbour_jam.business.bookings.queries import build_upcoming_condition, list_bookings
from harbour_jam.business.calendar.policy import is_open_throughout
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
        blocked_dates=sorted(_load_blocked_dates(session, offering_id=offering.id, now=now)),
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

    old_dates = _load_blocked_dates(session, offering_id=offering.id, now=now)
    new_dates = set(request.blocked_dates)
    _change_blocked_dates(
        session,
        offering_ids=[other.id for other in offerings],
        added_dates=new_dates - old_dates,
        removed_dates=old_dates - new_dates,
    )
    return _resolve_conflicts(session, offerings=offerings, now=now)


def _load_blocked_dates(session: Session, *, offering_id: UUID, now: datetime) -> set[date]:
    return set(
        session.scalars(
            select(Blackout.date).where(
                Blackout.offering_id == offering_id, Blackout.date >= get_local_date(now)
            )
        )
    )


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


def _change_blocked_dates(
    session: Session,
    *,
    offering_ids: Collection[UUID],
    added_dates: Collection[date],
    removed_dates: Collection[date],
) -> None:
    session.execute(
        delete(Blackout).where(
            Blackout.offering_id.in_(offering_ids), Blackout.date.in_(removed_dates)
        )
    )
    rows = [
        {"offering_id": offering_id, "date": added_date}
        for offering_id in offering_ids
        for added_date in added_dates
    ]
    if rows:
        session.execute(insert(Blackout).on_conflict_do_nothing(), rows)


def _resolve_conflicts(
    session: Session, *, offerings: Sequence[Offering], now: datetime
) -> Sequence[Booking]:
    """End the checkouts at times that are now closed, and return the bookings at such times."""
    provider = offerings[0].provider
    calendars = load_calendars(
        session,
        offerings=offerings,
        first_date=get_local_date(now) - ONE_DAY,
        last_date=get_local_date(now + MAX_LEAD_TIME),
        viewer_id=provider.user_id,
        now=now,
    )
    for hold in session.scalars(select(Hold).where(Hold.offering_id.in_(calendars))):
        period = Period(hold.starts_at, hold.ends_at)
        if hold.reservation and not is_open_throughout(calendars[hold.offering_id], period):
            session.delete(hold.reservation)

    upcoming_bookings = session.execute(
        select(Booking.id, Booking.offering_id, Booking.starts_at, Booking.ends_at).where(
            Booking.provider_id == provider.id,
            Booking.offering_id.in_(calendars),
            build_upcoming_condition(now=now),
        )
    )
    conflict_ids = [
        booking_id
        for booking_id, offering_id, starts_at, ends_at in upcoming_bookings
        if not is_open_throughout(calendars[offering_id], Period(starts_at, ends_at))
    ]
    return list_bookings(session, Booking.id.in_(conflict_ids))
