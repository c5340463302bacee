"""Payouts, blocked dates and time blocks of the providers that have a test login."""

from datetime import datetime, time, timedelta
from uuid import uuid4

from sqlalchemy import update
from sqlalchemy.orm import Session, sessionmaker

from dev.demo.providers import get_demo_provider
from harbour_jam.availability.models import Blackout
from harbour_jam.business.calendar.schemas import TimeBlockRequest
from harbour_jam.business.calendar.time_blocks import save_time_block
from harbour_jam.core.hong_kong_time import combine_local_time, get_local_date
from harbour_jam.gateways.container import Gateways
from harbour_jam.notifications.kinds import SubjectType
from harbour_jam.notifications.models import Notification
from harbour_jam.payouts import service as payouts
from harbour_jam.payouts.jobs import create_weekly_payouts
from harbour_jam.payouts.models import PayoutAccount

# Each entry is (handle, holder name, bank code, account number).
PAYOUT_ACCOUNTS = (
    ("carmenleung", "Leung Ka Man", "004", "000123454821"),
    ("block9", "Block 9 Studios Limited", "024", "000987657730"),
    ("marcusho", "Ho Chun Hin", "012", "00055511903"),
)
# Each entry is (handle, index in Provider.resource_ids, start hour today, end hour, note).
TIME_BLOCKS = (
    ("carmenleung", 0, 21, 22, "Sound check"),
    ("block9", 2, 15, 17, "Walk-in: Ken"),
    ("block9", 3, 14, 16, "Amp repair"),
)
BLOCKED_DAYS_AHEAD = range(29, 33)
PAYOUT_WEEK_COUNT = 8
FAILED_PAYOUT_WEEKS_AGO = 3


def seed_calendars(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    today = get_local_date(now)
    with session_factory.begin() as session:
        session.add_all(
            Blackout(offering_id=offering.id, date=today + timedelta(days=days_ahead))
            for offering in get_demo_provider(session, "carmenleung").offerings
            for days_ahead in BLOCKED_DAYS_AHEAD
        )
        for handle, resource_index, start_hour, end_hour, note in TIME_BLOCKS:
            provider = get_demo_provider(session, handle)
            request = TimeBlockRequest(
                resource_id=provider.resource_ids[resource_index],
                starts_at=combine_local_time(today, time(start_hour)),
                ends_at=combine_local_time(today, time(end_hour)),
                note=note,
            )
            save_time_block(session, provider=provider, block_id=uuid4(), request=request)


def seed_payouts(session_factory: sessionmaker[Session], gateways: Gateways, now: datetime) -> None:
    """Run the real job for each past week. This week's payouts stay pending."""
    with session_factory.begin() as session:
        for handle, holder_name, bank_code, account_number in PAYOUT_ACCOUNTS:
            account = PayoutAccount(
                provider_id=get_demo_provider(session, handle).id,
                holder_name=holder_name,
                bank_code=bank_code,
                account_number=account_number,
            )
            session.add(account)
    for weeks_ago in range(PAYOUT_WEEK_COUNT, 0, -1):
        run_time = now - timedelta(weeks=weeks_ago)
        create_weekly_payouts(session_factory, gateways, run_time)
        with session_factory.begin() as session:
            for payout in payouts.list_transferable_payouts(session):
                if weeks_ago == FAILED_PAYOUT_WEEKS_AGO:
                    reason = "The bank returned the transfer."
                    payouts.record_payout_failed(
                        session, payout_id=payout.id, reason=reason, now=run_time
                    )
                else:
                    payouts.record_payout_paid(session, payout_id=payout.id, now=run_time)
    create_weekly_payouts(session_factory, gateways, now)
    with session_factory.begin() as session:
        session.execute(
            update(Notification)
            .where(Notification.subject_type == SubjectType.EARNINGS)
            .values(is_read=True, email_due_at=None)
        )
