"""Extends a hold to the same time in later weeks. They expire with it and count as that hold."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from harbour_jam.availability.periods import Period
from harbour_jam.availability.pricing import calculate_price_hkd
from harbour_jam.availability.reservations import hold_periods
from harbour_jam.bookings.errors import HoldExpiredError
from harbour_jam.bookings.holds import find_hold, lock_hold
from harbour_jam.bookings.models import HeldOccurrence, Hold
from harbour_jam.bookings.series.conflicts import find_conflicts
from harbour_jam.bookings.series.schemas import SeriesPreview, SeriesWeek
from harbour_jam.core.errors import InvalidInputError


def lock_live_hold(session: Session, *, hold_id: UUID, client_id: UUID, now: datetime) -> Hold:
    hold = find_hold(session, hold_id=hold_id, client_id=client_id)
    locked_hold = lock_hold(session, hold=hold) if hold else None
    if locked_hold is None or locked_hold.reservation is None or locked_hold.expires_at <= now:
        raise HoldExpiredError(hold_id=hold_id)
    return locked_hold


def hold_series(session: Session, hold: Hold, *, week_count: int, now: datetime) -> SeriesPreview:
    """Hold each free week up to week_count, and release any other week of the locked hold."""
    if hold.offer_id and week_count > 1:
        raise InvalidInputError(field="weekCount", problem="the hold of an offer cannot repeat")
    periods = [
        Period(hold.starts_at + timedelta(weeks=index), hold.ends_at + timedelta(weeks=index))
        for index in range(week_count)
    ]
    conflicts = find_conflicts(session, hold, periods=periods[1:], now=now)
    free_periods = [period for period in periods[1:] if period.starts_at not in conflicts]
    held_by_period = _get_held_occurrences(hold)
    new_periods = [period for period in free_periods if period not in held_by_period]
    held_by_period |= _hold_occurrences(session, hold, periods=new_periods, now=now)
    hold.later_occurrences = [held_by_period[period] for period in free_periods]

    prices_hkd = {hold.starts_at: hold.price_hkd} | {
        occurrence.starts_at: occurrence.price_hkd for occurrence in hold.later_occurrences
    }
    return SeriesPreview(
        weeks=[
            SeriesWeek(
                starts_at=starts_at,
                ends_at=ends_at,
                price_hkd=prices_hkd.get(starts_at, 0),
                conflict=conflicts.get(starts_at),
            )
            for starts_at, ends_at in periods
        ],
        booking_count=len(prices_hkd),
        total_hkd=sum(prices_hkd.values()),
        authorization_hkd=hold.price_hkd,
    )


def are_starts_held(
    session: Session, hold: Hold, *, later_starts: Collection[datetime], now: datetime
) -> bool:
    if not later_starts:
        return True
    periods = [period for period in _get_held_occurrences(hold) if period.starts_at in later_starts]
    if len(periods) != len(later_starts):
        return False
    # The provider may have closed a date since it was held.
    return not find_conflicts(session, hold, periods=periods, now=now)


def _get_held_occurrences(hold: Hold) -> dict[Period, HeldOccurrence]:
    return {
        Period(occurrence.starts_at, occurrence.ends_at): occurrence
        for occurrence in hold.later_occurrences
        if occurrence.reservation is not None
    }


def _hold_occurrences(
    session: Session, hold: Hold, *, periods: Sequence[Period], now: datetime
) -> dict[Period, HeldOccurrence]:
    reservations = hold_periods(
        session,
        offering=hold.offering,
        periods=periods,
        holder_id=hold.client_id,
        expires_at=hold.expires_at,
        now=now,
    )
    return {
        period: HeldOccurrence(
            starts_at=period.starts_at,
            ends_at=period.ends_at,
            price_hkd=calculate_price_hkd(hold.offering, period=period),
            reservation=reservation,
        )
        for period, reservation in zip(periods, reservations, strict=True)
    }
