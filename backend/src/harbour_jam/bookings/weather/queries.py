from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_, bindparam, func, select
from sqlalchemy.orm import Session

from harbour_jam.bookings.models import Booking, BookingStatus
from harbour_jam.bookings.queries import SUMMARY_QUERY
from harbour_jam.bookings.weather import policy
from harbour_jam.bookings.weather.models import WeatherClaimState, WeatherPeriod
from harbour_jam.core.pagination import PageRequest
from harbour_jam.providers.codes import LocationType
from harbour_jam.providers.schemas import MAX_SESSION_HOURS

OPEN_CLAIM_CONDITION = and_(
    Booking.weather_claim_state == WeatherClaimState.OPEN, Booking.status == BookingStatus.CONFIRMED
)
OPEN_ENDED_CONDITION = WeatherPeriod.ends_at.is_(None) & WeatherPeriod.withdrawn_at.is_(None)
_PERIODS_ENDING_AFTER_QUERY = (
    select(WeatherPeriod)
    .where(
        WeatherPeriod.withdrawn_at.is_(None),
        WeatherPeriod.ends_at.is_(None) | (WeatherPeriod.ends_at > bindparam("timestamp")),
    )
    .order_by(WeatherPeriod.ends_at.desc().nulls_first(), WeatherPeriod.id)
)


def list_periods(session: Session, *, page: PageRequest) -> Sequence[WeatherPeriod]:
    return session.scalars(
        select(WeatherPeriod)
        .order_by(WeatherPeriod.starts_at.desc(), WeatherPeriod.id)
        .offset(page.offset)
        .limit(page.fetch_limit)
    ).all()


def list_periods_ending_after(session: Session, timestamp: datetime) -> Sequence[WeatherPeriod]:
    """Return the latest end first. Withdrawn periods are left out."""
    return session.scalars(_PERIODS_ENDING_AFTER_QUERY, {"timestamp": timestamp}).all()


def list_active_periods(session: Session, *, now: datetime) -> Sequence[WeatherPeriod]:
    """Return the periods whose options deadline has not passed."""
    return list_periods_ending_after(session, now - policy.OPTIONS_WINDOW)


def build_affected_condition(period: WeatherPeriod, *, now: datetime) -> ColumnElement[bool]:
    affected_range = policy.calculate_affected_range(period, now=now)
    return and_(
        Booking.status.in_(policy.ELIGIBLE_STATUSES),
        Booking.location_type != LocationType.ONLINE,
        Booking.starts_at < affected_range.ends_at,
        Booking.ends_at > affected_range.starts_at,
        # Redundant, but it bounds the scan of the index on ends_at.
        Booking.ends_at < affected_range.ends_at + timedelta(hours=MAX_SESSION_HOURS),
    )


def count_bookings_by_status(session: Session, period: WeatherPeriod) -> dict[BookingStatus, int]:
    """Count the bookings to which period has been applied, except those that have moved."""
    rows = session.execute(
        select(Booking.status, func.count())
        .where(Booking.weather_period_id == period.id)
        .group_by(Booking.status)
    )
    return dict(rows.all())


def list_claimed_bookings(session: Session, *, page: PageRequest) -> Sequence[Booking]:
    """Return the bookings with an open claim. Those that only an admin can decide come first."""
    return session.scalars(
        SUMMARY_QUERY.where(OPEN_CLAIM_CONDITION)
        .order_by(Booking.request_expires_at.nulls_first(), Booking.starts_at, Booking.id)
        .offset(page.offset)
        .limit(page.fetch_limit)
    ).all()
