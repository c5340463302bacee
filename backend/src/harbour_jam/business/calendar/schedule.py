from collections import defaultdict
from collections.abc import Collection
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from harbour_jam.availability.calendars import load_calendars
from harbour_jam.availability.models import Reservation
from harbour_jam.availability.periods import Period, merge_periods
from harbour_jam.bookings.responses import build_booking_summary
from harbour_jam.business.bookings.queries import list_scheduled_bookings
from harbour_jam.business.calendar.policy import build_day_period, list_open_periods
from harbour_jam.business.calendar.schemas import ScheduleBlock, ScheduleResource, ScheduleResponse
from harbour_jam.business.calendar.time_blocks import BLOCK_KINDS, build_overlap_condition
from harbour_jam.providers.codes import ProviderKind
from harbour_jam.providers.models import Provider
from harbour_jam.ticketing.models import Event


def build_schedule(
    session: Session, *, provider: Provider, local_date: date, now: datetime
) -> ScheduleResponse:
    """Return the schedule from 00:00 until midnight, or until the day's overnight hours end."""
    active_offerings = [offering for offering in provider.offerings if offering.active]
    calendars = load_calendars(
        session,
        offerings=active_offerings,
        first_date=local_date,
        last_date=local_date,
        viewer_id=provider.user_id,
        now=now,
    )
    starts_at, ends_at = build_day_period(local_date)
    open_periods = defaultdict(list)
    for offering in active_offerings:
        for period in list_open_periods(calendars[offering.id], local_date, local_date):
            open_periods[offering.resource_id].append(period)
            ends_at = max(ends_at, period.ends_at)

    day = Period(starts_at, ends_at)
    bookings = list_scheduled_bookings(session, provider_id=provider.id, period=day)
    blocks = _list_blocks(session, resource_ids=provider.resource_ids, period=day)
    names_by_resource_id = {provider.id: provider.name}
    if provider.kind is ProviderKind.VENUE:
        occupied_room_ids = {booking.offering_id for booking in bookings}
        occupied_room_ids |= {block.resource_id for block in blocks}
        names_by_resource_id = {
            room.id: room.name
            for room in provider.offerings
            if not room.is_archived or room.id in occupied_room_ids
        }
    return ScheduleResponse(
        resources=[
            ScheduleResource(
                id=resource_id, name=name, open_periods=merge_periods(open_periods[resource_id])
            )
            for resource_id, name in names_by_resource_id.items()
        ],
        bookings=[build_booking_summary(booking) for booking in bookings],
        blocks=blocks,
    )


def _list_blocks(
    session: Session, *, resource_ids: Collection[UUID], period: Period
) -> list[ScheduleBlock]:
    rows = session.execute(
        select(Reservation, Event.id)
        .outerjoin(Event, Event.reservation_id == Reservation.id)
        .where(
            build_overlap_condition(resource_ids=resource_ids, period=period),
            Reservation.kind.in_(BLOCK_KINDS),
        )
        .order_by(Reservation.starts_at)
    )
    return [
        ScheduleBlock(
            id=reservation.id,
            resource_id=reservation.resource_id,
            kind=reservation.kind,
            event_id=event_id,
            starts_at=reservation.starts_at,
            ends_at=reservation.ends_at,
            note=reservation.note,
        )
        for reservation, event_id in rows
    ]
