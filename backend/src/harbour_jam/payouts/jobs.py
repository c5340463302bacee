from datetime import datetime

from sqlalchemy import exists, select
from sqlalchemy.orm import Session, sessionmaker

from harbour_jam.core.hong_kong_time import combine_local_time
from harbour_jam.gateways.container import Gateways
from harbour_jam.payouts.balances import BALANCE_COLUMNS, Balance, lock_balances
from harbour_jam.payouts.models import Payout, PayoutAccount
from harbour_jam.payouts.policy import get_week_start
from harbour_jam.providers.models import Provider
from harbour_jam.users.models import User, UserStatus


def create_weekly_payouts(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    """Give each eligible provider one payout a week, of what was payable on Monday at 00:00."""
    payout_date = get_week_start(now)
    has_payout = exists().where(
        Payout.provider_id == Provider.id, Payout.payout_date >= payout_date
    )
    query = (
        select(PayoutAccount, *BALANCE_COLUMNS)
        .join(Provider, Provider.id == PayoutAccount.provider_id)
        .join(Provider.user)
        .where(Provider.verified, User.status == UserStatus.ACTIVE, ~has_payout)
    )
    with session_factory.begin() as session:
        lock_balances(session)
        rows = session.execute(query, {"cutoff": combine_local_time(payout_date)}).all()
        for account, total_hkd, withheld_hkd in rows:
            payable_hkd = Balance(total_hkd, withheld_hkd).payable_hkd
            if payable_hkd > 0:
                session.add(
                    Payout(
                        provider_id=account.provider_id,
                        payout_date=payout_date,
                        amount_hkd=payable_hkd,
                        holder_name=account.holder_name,
                        bank_code=account.bank_code,
                        account_number=account.account_number,
                        created_at=now,
                    )
                )
