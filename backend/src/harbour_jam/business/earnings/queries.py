from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select, true, tuple_
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import Session, aliased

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

_LATER_ENTRY = aliased(LedgerEntry)
# The page is read from the end of the ledger's index, so its cost does not grow with the history.
_LAST_ENTRIES = (
    select(LedgerEntry.payment_id, LedgerEntry.created_at)
    .where(
        LedgerEntry.payee_id == bindparam("payee_id"),
        ~exists().where(
            _LATER_ENTRY.payment_id == LedgerEntry.payment_id,
            tuple_(_LATER_ENTRY.created_at, _LATER_ENTRY.id)
            > tuple_(LedgerEntry.created_at, LedgerEntry.id),
        ),
    )
    .order_by(LedgerEntry.created_at.desc(), LedgerEntry.payment_id)
    .offset(bindparam("offset"))
    .limit(bindparam("limit"))
    .subquery()
)
_SALE_AMOUNTS = (
    select(*_AMOUNT_COLUMNS).where(LedgerEntry.payment_id == _LAST_ENTRIES.c.payment_id).lateral()
)
_SALES_QUERY = (
    select(
        Payment.id,
        Payment.title,
        Payment.payable_at,
        User.display_name.label("payer_name"),
        Booking.id.label("booking_id"),
        _LAST_ENTRIES.c.created_at.label("at"),
        _SALE_AMOUNTS,
    )
    .join_from(_LAST_ENTRIES, Payment, Payment.id == _LAST_ENTRIES.c.payment_id)
    .join(_SALE_AMOUNTS, true())
    .join(User, User.id == Payment.payer_id)
    .outerjoin(Booking, Booking.payment_id == Payment.id)
    .order_by(_LAST_ENTRIES.c.created_at.desc(), Payment.id)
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
    """Return the sales by the time at which their money last moved, newest first."""
    parameters = {"payee_id": payee_id, "offset": page.offset, "limit": page.fetch_limit}
    return [
        Sale.model_validate(row) for row in session.execute(_SALES_QUERY, parameters).mappings()
    ]
