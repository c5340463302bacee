"""Loads the calendars of any number of offerings with a fixed number of queries."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import all_, any_, bindparam, func, select
from sqlalchemy.orm import Session

from harbour_jam.availability.models import AvailabilityRule, Blackout, Reservation
from harbour_jam.availability.policy import (
    ONE_DAY,
    BusyPeriod,
    Calendar,
    WeeklyRule,
    get_weekday,
    list_dates,
)
from harbour_jam.core.hong_kong_time import HONG_KONG_TIMEZONE, combine_local_time
from harbour_jam.providers.models import Offering

# A session that starts late on the last date can last 24 hours, and a buffer follows it.
TRAILING_MARGIN = timedelta(days=3)

_RULES_QUERY = select(
    AvailabilityRule.offering_id,
    AvailabilityRule.weekday,
    AvailabilityRule.start_time,
    AvailabilityRule.end_time,
    AvailabilityRule.slot_min,
).where(
    AvailabilityRule.offering_id == any_(bindparam("offering_ids")),
    AvailabilityRule.weekday == any_(bindparam("weekdays")),
)

_BLACKOUTS_QUERY = select(Blackout.offering_id, Blackout.date).where(
    Blackout.offering_id == any_(bindparam("offering_ids")),
    Blackout.date.between(bindparam("first_date"), bindparam("last_date")),
)

_RESERVATIONS_QUERY = select(
    Reservation.resource_id, Reservation.starts_at, Reservation.ends_at, Reservation.buffer_min
).where(
    Reservation.resource_id == any_(bindparam("resource_ids")),
    Reservation.period.overlaps(func.tstzrange(bindparam("starts_at"), bindparam("ends_at"))),
    Reservation.id != all_(bindparam("ignored_ids")),
    Reservation.expires_at.is_(None)
    | (
        (Reservation.expires_at > bindparam("now"))
        & Reservation.holder_id.is_distinct_from(bindparam("viewer_id"))
    ),
)


def load_calendars(
    session: Session,
    *,
    offerings: Sequence[Offering],
    first_date: date,
    last_date: date,
    viewer_id: UUID,
    now: datetime,
    ignored_reservation_ids: Collection[UUID] = (),
) -> dict[UUID, Calendar]:
    """Return calendars by offering id. Expired holds and the viewer's own holds count as free."""
    offering_ids = [offering.id for offering in offerings]

    # Hours on the adjacent days can run into the range, or continue a session that starts in it.
    dates = list_dates(first_date - ONE_DAY, last_date + ONE_DAY)
    weekdays = list({get_weekday(local_date) for local_date in dates})
    rules = defaultdict(list)
    for offering_id, weekday, start_time, end_time, slot_min in session.execute(
        _RULES_QUERY, {"offering_ids": offering_ids, "weekdays": weekdays}
    ):
        rules[offering_id].append(WeeklyRule(weekday, start_time, end_time, slot_min))

    blackout_dates = defaultdict(list)
    for offering_id, blackout_date in session.execute(
        _BLACKOUTS_QUERY,
        {"offering_ids": offering_ids, "first_date": first_date, "last_date": last_date + ONE_DAY},
    ):
        blackout_dates[offering_id].append(blackout_date)

    busy_periods = defaultdict(list)
    for resource_id, starts_at, ends_at, buffer_min in session.execute(
        _RESERVATIONS_QUERY,
        {
            "resource_ids": list({offering.resource_id for offering in offerings}),
            "starts_at": combine_local_time(first_date - ONE_DAY),
            "ends_at": combine_local_time(last_date + TRAILING_MARGIN),
            "ignored_ids": list(ignored_reservation_ids),
            "viewer_id": viewer_id,
            "now": now,
        },
    ):
        # Datetimes that share a tzinfo object compare several times faster.
        busy_periods[resource_id].append(
            BusyPeriod(
                starts_at.astimezone(HONG_KONG_TIMEZONE),
                ends_at.astimezone(HONG_KONG_TIMEZONE),
                buffer_min,
            )
        )

    return {
        offering.id: Calendar(
            rules=rules[offering.id],
            blackout_dates=blackout_dates[offering.id],
            busy_periods=busy_periods[offering.resource_id],
            buffer_min=offering.buffer_min,
        )
        for offering in offerings
    }
