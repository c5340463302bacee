from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import Session

from harbour_jam.bookings.models import Booking
from harbour_jam.business.earnings.policy import list_period_starts
from harbour_jam.business.earnings.schemas import (
    EarningsInterval,
    EarningsPeriod,
    EarningsResponse,
    Sale,
)
from harbour_jam.core.hong_kong_time import combine_local_time
from harbour_jam.core.pagination import PageRequest
from harbour_jam.payments.models import LedgerEntry, Payment
from harbour_jam.users.models import User

_AMOUNT_COLUMNS = (
    func.sum(LedgerEntry.gross_hkd).label("gross_hkd"),
    func.sum(LedgerEntry.fee_hkd).label("fee_hkd"),
    func.sum(LedgerEntry.net_hkd).label("net_hkd"),
)


def summarize_earnings(
    session: Session, *, payee_id: UUID, interval: EarningsInterval, now: datetime
) -> EarningsResponse:
    """Sum the ledger by period. An entry counts in the period in which its money moved."""
    periods = [
        EarningsPeriod(first_date=first_date, gross_hkd=0, fee_hkd=0, net_hkd=0)
        for first_date in list_period_starts(interval, now=now)
    ]
    boundaries = [combine_local_time(period.first_date) for period in periods]
    number_column = func.width_bucket(LedgerEntry.created_at, array(boundaries)).label("number")
    for period_number, gross_hkd, fee_hkd, net_hkd in session.execute(
        select(number_column, *_AMOUNT_COLUMNS)
        .where(LedgerEntry.payee_id == payee_id, LedgerEntry.created_at >= boundaries[0])
        .group_by(number_column)
    ):
        period = periods[period_number - 1]
        period.gross_hkd, period.fee_hkd, period.net_hkd = gross_hkd, fee_hkd, net_hkd
    return EarningsResponse(
        interval=interval,
        periods=periods,
        gross_hkd=sum(period.gross_hkd for period in periods),
        fee_hkd=sum(period.fee_hkd for period in periods),
        net_hkd=sum(period.net_hkd for period in periods),
    )


def list_sales(session: Session, *, payee_id: UUID, page: PageRequest) -> list[Sale]:
    last_entry_time = func.max(LedgerEntry.created_at).label("at")
    totals = (
        select(LedgerEntry.payment_id.label("id"), last_entry_time, *_AMOUNT_COLUMNS)
        .where(LedgerEntry.payee_id == payee_id)
        .group_by(LedgerEntry.payment_id)
        .order_by(last_entry_time.desc(), LedgerEntry.payment_id)
        .offset(page.offset)
        .limit(page.fetch_limit)
        .subquery()
    )
    rows = session.execute(
        select(
            totals,
            Payment.title,
            Payment.payable_at,
            User.display_name.label("payer_name"),
            Booking.id.label("booking_id"),
        )
        .join_from(totals, Payment, Payment.id == totals.c.id)
        .join(User, User.id == Payment.payer_id)
        .outerjoin(Booking, Booking.payment_id == Payment.id)
        .order_by(totals.c.at.desc(), totals.c.id)
    )
    return [Sale.model_validate(row) for row in rows]
