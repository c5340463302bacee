"""The texts for a change to several occurrences. starts_at is that of the first of them."""

from dataclasses import replace

from harbour_jam.bookings import notification_kinds as booking_kinds
from harbour_jam.core.locale import LocalizedText

REQUESTED = replace(
    booking_kinds.REQUESTED,
    body=LocalizedText(
        en="{name} asked for {count} weeks of {title} from {starts_at}. Reply by {reply_by}.",
        zh_hant=(
            "{name} 申請每星期預約「{title}」，由 {starts_at} 起共 {count} 節。"
            "請於 {reply_by} 前回覆。"
        ),
        zh_hans=(
            "{name} 申请每周预约“{title}”，从 {starts_at} 起共 {count} 次。请在 {reply_by} 前回复。"
        ),
    ),
)
CONFIRMED = replace(
    booking_kinds.CONFIRMED,
    body=LocalizedText(
        en="{title} with {name}: {count} weekly sessions from {starts_at}.",
        zh_hant="{name}「{title}」，由 {starts_at} 起每星期一節，共 {count} 節。",
        zh_hans="{name}“{title}”，从 {starts_at} 起每周一次，共 {count} 次。",
    ),
)
DECLINED = replace(
    booking_kinds.DECLINED,
    body=LocalizedText(
        en="{name} didn’t accept {count} weeks of {title} from {starts_at}. Nothing was charged.",
        zh_hant="{name} 未有接受由 {starts_at} 起的 {count} 節「{title}」，你未被扣款。",
        zh_hans="{name} 没有接受从 {starts_at} 起的 {count} 次“{title}”，未向你扣款。",
    ),
)
EXPIRED = replace(
    booking_kinds.EXPIRED,
    body=LocalizedText(
        en="{name}’s request for {count} weeks of {title} wasn’t answered in time.",
        zh_hant="{name} 申請的 {count} 節「{title}」逾時未回覆，已自動拒絕。",
        zh_hans="{name} 申请的 {count} 次“{title}”超时未回复，已自动拒绝。",
    ),
)
CANCELLED = replace(
    booking_kinds.CANCELLED_FOR_CLIENT,
    body=LocalizedText(
        en=(
            "{count} sessions of {title} with {name} are cancelled, from {starts_at}. "
            "Cancellation charge: {total_hkd}."
        ),
        zh_hant="{name}「{title}」由 {starts_at} 起的 {count} 節已取消，取消費用 {total_hkd}。",
        zh_hans="{name}“{title}”从 {starts_at} 起的 {count} 次已取消，取消费用 {total_hkd}。",
    ),
)
