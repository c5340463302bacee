from collections.abc import Callable, Collection, Iterator
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from harbour_jam.availability.calendars import load_calendars
from harbour_jam.availability.periods import Period
from harbour_jam.availability.policy import MAX_LEAD_TIME, ONE_DAY, generate_slot_starts, list_dates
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
    def generate_starts(first_date: date, last_date: date) -> Iterator[datetime]:
        calendar = load_calendars(
            session,
            offerings=[offering],
            first_date=first_date,
            last_date=last_date,
            viewer_id=viewer_id,
            now=now,
            ignored_reservation_ids=ignored_reservation_ids,
        )[offering.id]
        return generate_slot_starts(
            calendar, duration=duration, first_date=first_date, last_date=last_date, now=now
        )

    last_date = query.date + ONE_DAY * (query.days - 1)
    starts = list(generate_starts(query.date, last_date))
    days = {day: SlotDay(date=day, slots=[]) for day in list_dates(query.date, last_date)}
    periods = [Period(start, start + duration) for start in starts]
    prices_hkd = calculate_prices_hkd(offering, periods=periods)
    for (start, end), price_hkd in zip(periods, prices_hkd, strict=True):
        days[start.date()].slots.append(Slot(starts_at=start, ends_at=end, price_hkd=price_hkd))

    next_free_date = None
    if not starts:
        next_free_date = _find_free_date(generate_starts, first_date=last_date + ONE_DAY, now=now)
    return SlotsResponse(days=list(days.values()), next_free_date=next_free_date)


def _find_free_date(
    generate_starts: Callable[[date, date], Iterator[datetime]], *, first_date: date, now: datetime
) -> date | None:
    first_date = max(first_date, get_local_date(now))
    # The first week usually has a slot, and takes far less time to check than every later date.
    for last_date in (first_date + timedelta(weeks=1), get_local_date(now + MAX_LEAD_TIME)):
        if start := next(generate_starts(first_date, last_date), None):
            return start.date()
    return None
