from datetime import date, datetime
from uuid import UUID

from sqlalchemy.orm import Session

from harbour_jam.availability.calendars import load_calendars
from harbour_jam.availability.next_slots import find_next_starts
from harbour_jam.availability.policy import MAX_LEAD_TIME, ONE_DAY, list_dates, list_slot_starts
from harbour_jam.availability.schemas import Slot, SlotDay, SlotsQuery, SlotsResponse
from harbour_jam.core.hong_kong_time import get_local_date
from harbour_jam.providers.models import Offering
from harbour_jam.providers.policy import calculate_price_hkd, resolve_duration


def list_slots(
    session: Session, *, offering: Offering, query: SlotsQuery, viewer_id: UUID, now: datetime
) -> SlotsResponse:
    duration = resolve_duration(offering, hours=query.hours)
    price_hkd = calculate_price_hkd(offering, duration=duration)
    last_date = query.date + ONE_DAY * (query.days - 1)
    calendar = load_calendars(
        session,
        offerings=[offering],
        first_date=query.date,
        last_date=last_date,
        viewer_id=viewer_id,
        now=now,
    )[offering.id]
    starts = list_slot_starts(
        calendar, duration=duration, first_date=query.date, last_date=last_date, now=now
    )
    days = {day: SlotDay(date=day, slots=[]) for day in list_dates(query.date, last_date)}
    for start in starts:
        slot = Slot(starts_at=start, ends_at=start + duration, price_hkd=price_hkd)
        days[start.date()].slots.append(slot)

    next_free_date = None
    if not starts:
        next_free_date = _find_next_free_date(
            session,
            offering=offering,
            hours=query.hours,
            after_date=last_date,
            viewer_id=viewer_id,
            now=now,
        )
    return SlotsResponse(days=list(days.values()), next_free_date=next_free_date)


def _find_next_free_date(
    session: Session,
    *,
    offering: Offering,
    hours: int | None,
    after_date: date,
    viewer_id: UUID,
    now: datetime,
) -> date | None:
    starts = find_next_starts(
        session,
        offerings=[offering],
        first_date=max(after_date + ONE_DAY, get_local_date(now)),
        last_date=get_local_date(now + MAX_LEAD_TIME),
        viewer_id=viewer_id,
        now=now,
        hours=hours,
    ).get(offering.id)
    return starts[0].date() if starts else None
