from datetime import datetime

from sqlalchemy.orm import Session

from harbour_jam.core.locale import LocalizedText
from harbour_jam.notifications.kinds import (
    NotificationCategory,
    NotificationKind,
    NotificationTone,
    SubjectType,
)
from harbour_jam.notifications.service import notify_user
from harbour_jam.payouts.models import Payout

PAYOUT_PAID = NotificationKind(
    code="payout_paid",
    category=NotificationCategory.PAYMENTS,
    subject_type=SubjectType.EARNINGS,
    tone=NotificationTone.SUCCESS,
    title=LocalizedText(en="Payout sent", zh_hant="款項已發放", zh_hans="结算款已转出"),
    body=LocalizedText(
        en="We sent {amount_hkd} to your account ending in {last4}.",
        zh_hant="{amount_hkd} 已轉帳至你尾號 {last4} 的戶口。",
        zh_hans="{amount_hkd} 已转入你尾号 {last4} 的账户。",
    ),
)
PAYOUT_FAILED = NotificationKind(
    code="payout_failed",
    category=NotificationCategory.PAYMENTS,
    subject_type=SubjectType.EARNINGS,
    tone=NotificationTone.ERROR,
    title=LocalizedText(en="Payout failed", zh_hant="未能發放款項", zh_hans="结算失败"),
    body=LocalizedText(
        en="{amount_hkd} is back in your balance. Check your account ending in {last4}.",
        zh_hant="{amount_hkd} 已退回你的結餘，請檢查尾號 {last4} 的戶口資料。",
        zh_hans="{amount_hkd} 已退回你的余额，请核对尾号 {last4} 的账户信息。",
    ),
)
# In the category that cannot be muted, because it may reveal a stolen session.
PAYOUT_ACCOUNT_SAVED = NotificationKind(
    code="payout_account_saved",
    category=NotificationCategory.ACCOUNT,
    subject_type=SubjectType.EARNINGS,
    tone=NotificationTone.INFO,
    title=LocalizedText(
        en="Payout account updated", zh_hant="收款戶口已更新", zh_hans="收款账户已更新"
    ),
    body=LocalizedText(
        en="Payouts now go to the account ending in {last4}. If this wasn’t you, change it now.",
        zh_hant="款項將發放至尾號 {last4} 的戶口。如非本人操作，請立即更改。",
        zh_hans="结算款将转入尾号 {last4} 的账户。如非本人操作，请立即修改。",
    ),
)


def notify_payee(
    session: Session, kind: NotificationKind, *, payout: Payout, now: datetime
) -> None:
    notify_user(
        session,
        kind,
        user_id=payout.provider.user_id,
        named_user_id=None,
        values={"amount_hkd": payout.amount_hkd, "last4": payout.account_last4},
        now=now,
    )
