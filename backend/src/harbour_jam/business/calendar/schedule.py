from collections import defaultdict
from datetime import date, datetime

from sqlalchemy.orm import Session

from harbour_jam.availability.calendars import load_calendars
from harbour_jam.availability.periods import Period, merge_periods
from harbour_jam.bookings.responses import build_booking_summary
from harbour_jam.business.bookings.queries import list_scheduled_bookings
from harbour_jam.business.calendar.policy import build_day_period, list_open_periods
from harbour_jam.business.calendar.schemas import ScheduleResource, ScheduleResponse
from harbour_jam.business.calendar.time_blocks import BLOCK_KINDS, list_reservations
from harbour_jam.providers.codes import ProviderKind
from harbour_jam.providers.models import Provider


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
    reservations = list_reservations(session, resource_ids=provider.resource_ids, period=day)
    names_by_resource_id = {provider.id: provider.name}
    if provider.kind is ProviderKind.VENUE:
        booked_room_ids = {booking.offering_id for booking in bookings}
        names_by_resource_id = {
            room.id: room.name
            for room in provider.offerings
            if not room.is_archived or room.id in booked_room_ids
        }
    return ScheduleResponse(
        resources=[
            ScheduleResource(
                id=resource_id, name=name, open_periods=merge_periods(open_periods[resource_id])
            )
            for resource_id, name in names_by_resource_id.items()
        ],
        bookings=[build_booking_summary(booking) for booking in bookings],
        blocks=[reservation for reservation in reservations if reservation.kind in BLOCK_KINDS],
    )
