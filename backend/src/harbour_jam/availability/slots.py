from collections.abc import Collection
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from harbour_jam.availability.calendars import load_calendars
from harbour_jam.availability.periods import Period
from harbour_jam.availability.policy import MAX_LEAD_TIME, ONE_DAY, list_dates, list_slot_starts
from harbour_jam.availability.pricing import calculate_prices_hkd
from harbour_jam.availability.schemas import DateRangeQuery, Slot, SlotDay, SlotsResponse
from harbour_jam.core.hong_kong_time import get_local_date
from harbour_jam.providers.models import Offering


def list_slots(
    session: Session,
    *,
    offering: Offering,
    duration: timedelta,
    query: DateRangeQuery,
    viewer_id: UUID,
    now: datetime,
    ignored_reservation_ids: Collection[UUID] = (),
) -> SlotsResponse:
    def list_starts(first_date: date, last_date: date) -> list[datetime]:
        calendar = load_calendars(
            session,
            offerings=[offering],
            first_date=first_date,
            last_date=last_date,
            viewer_id=viewer_id,
            now=now,
            ignored_reservation_ids=ignored_reservation_ids,
        )[offering.id]
        return list_slot_starts(
            calendar, duration=duration, first_date=first_date, last_date=last_date, now=now
        )

    last_date = query.date + ONE_DAY * (query.days - 1)
    starts = list_starts(query.date, last_date)
    days = {day: SlotDay(date=day, slots=[]) for day in list_dates(query.date, last_date)}
    periods = [Period(start, start + duration) for start in starts]
    prices_hkd = calculate_prices_hkd(offering, periods=periods)
    for (start, end), price_hkd in zip(periods, prices_hkd, strict=True):
        days[start.date()].slots.append(Slot(starts_at=start, ends_at=end, price_hkd=price_hkd))

    next_free_date = None
    if not starts:
        later_starts = list_starts(
            max(last_date + ONE_DAY, get_local_date(now)), get_local_date(now + MAX_LEAD_TIME)
        )
        next_free_date = later_starts[0].date() if later_starts else None
    return SlotsResponse(days=list(days.values()), next_free_date=next_free_date)
