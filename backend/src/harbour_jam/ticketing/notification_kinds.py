from functools import partial
from typing import NamedTuple

from harbour_jam.core.locale import LocalizedText
from harbour_jam.notifications.kinds import (
    NotificationCategory,
    NotificationKind,
    NotificationTone,
    SubjectType,
)


class RefundKinds(NamedTuple):
    for_payer: NotificationKind
    # For a holder who paid nothing: the ticket was free or came by transfer.
    for_holder: NotificationKind

    def select_kind(self, *, refund_hkd: int) -> NotificationKind:
        return self.for_payer if refund_hkd else self.for_holder


_define_kind = partial(NotificationKind, category=NotificationCategory.TICKETS)
_define_cancellation_kind = partial(
    _define_kind,
    subject_type=SubjectType.EVENT,
    tone=NotificationTone.ERROR,
    title=LocalizedText(en="Event cancelled", zh_hant="活動已取消", zh_hans="活动已取消"),
)

ORDER_CONFIRMED = _define_kind(
    code="order_confirmed",
    subject_type=SubjectType.TICKETS,
    tone=NotificationTone.SUCCESS,
    title=LocalizedText(en="You’re going", zh_hant="門票已確認", zh_hans="出票成功"),
    body=LocalizedText(
        en="{title} at {venue}, {starts_at}. Show the QR code in the app at the door.",
        zh_hant="{venue}「{title}」，{starts_at}。入場時請出示應用程式內的二維碼。",
        zh_hans="{venue}“{title}”，{starts_at}。入场时请出示应用内的二维码。",
    ),
)
EVENT_MOVED = _define_kind(
    code="event_moved",
    subject_type=SubjectType.EVENT,
    tone=NotificationTone.WARNING,
    title=LocalizedText(
        en="Event time changed", zh_hant="活動時間已更改", zh_hans="活动时间已变更"
    ),
    body=LocalizedText(
        en="{title} now runs from {starts_at} to {ends_at}. Your ticket is still valid.",
        zh_hant="「{title}」改於 {starts_at} 至 {ends_at} 舉行，你的門票仍然有效。",
        zh_hans="“{title}”改为 {starts_at} 至 {ends_at} 举行，你的门票仍然有效。",
    ),
)
EVENT_REMINDER = _define_kind(
    code="event_reminder",
    category=NotificationCategory.REMINDERS,
    subject_type=SubjectType.TICKETS,
    tone=NotificationTone.INFO,
    title=LocalizedText(en="Event coming up", zh_hant="活動即將舉行", zh_hans="活动即将开始"),
    body=LocalizedText(
        en="{title} at {venue}, {starts_at}. Can’t make it? Transfer your ticket to a friend.",
        zh_hant="{venue}「{title}」，{starts_at}。未能出席？可以把門票轉讓給朋友。",
        zh_hans="{venue}“{title}”，{starts_at}。去不了？可以把门票转赠给朋友。",
    ),
)
EVENT_CANCELLED = RefundKinds(
    for_payer=_define_cancellation_kind(
        code="event_cancelled_with_refund",
        body=LocalizedText(
            en="{title}, {starts_at}, is cancelled. We’re refunding you {refund_hkd}.",
            zh_hant="{starts_at} 的「{title}」已取消，{refund_hkd} 將退回你的付款方式。",
            zh_hans="{starts_at} 的“{title}”已取消，{refund_hkd} 将原路退回。",
        ),
    ),
    for_holder=_define_cancellation_kind(
        code="event_cancelled",
        body=LocalizedText(
            en="{title}, {starts_at}, is cancelled. Your ticket is no longer valid.",
            zh_hant="{starts_at} 的「{title}」已取消，你的門票已失效。",
            zh_hans="{starts_at} 的“{title}”已取消，你的门票已失效。",
        ),
    ),
)
ORDER_REFUNDED = RefundKinds(
    for_payer=_define_kind(
        code="order_refunded",
        subject_type=SubjectType.TICKETS,
        tone=NotificationTone.INFO,
        title=LocalizedText(en="Order refunded", zh_hant="門票已退款", zh_hans="订单已退款"),
        body=LocalizedText(
            en="{venue} cancelled your order for {title}. We’re refunding you {refund_hkd}.",
            zh_hant="{venue} 已取消你的「{title}」訂單，{refund_hkd} 將退回你的付款方式。",
            zh_hans="{venue} 已取消你的“{title}”订单，{refund_hkd} 将原路退回。",
        ),
    ),
    for_holder=_define_kind(
        code="ticket_cancelled",
        subject_type=SubjectType.TICKETS,
        tone=NotificationTone.WARNING,
        title=LocalizedText(en="Ticket cancelled", zh_hant="門票已取消", zh_hans="门票已取消"),
        body=LocalizedText(
            en="{venue} cancelled your ticket for {title}, {starts_at}.",
            zh_hant="{venue} 已取消你的「{title}」門票（{starts_at}）。",
            zh_hans="{venue} 已取消你的“{title}”门票（{starts_at}）。",
        ),
    ),
)
TICKET_RECEIVED = _define_kind(
    code="ticket_received",
    subject_type=SubjectType.TICKET,
    tone=NotificationTone.SUCCESS,
    title=LocalizedText(en="You got a ticket", zh_hant="你收到一張門票", zh_hans="你收到一张门票"),
    body=LocalizedText(
        en="{name} sent you a ticket for {title}, {starts_at}.",
        zh_hant="{name} 把「{title}」（{starts_at}）的門票轉讓給你。",
        zh_hans="{name} 把“{title}”（{starts_at}）的门票转赠给了你。",
    ),
)
TICKET_SENT = _define_kind(
    code="ticket_sent",
    subject_type=SubjectType.TICKET,
    tone=NotificationTone.INFO,
    title=LocalizedText(en="Ticket transferred", zh_hant="門票已轉讓", zh_hans="门票已转赠"),
    body=LocalizedText(
        en="{name} now has your ticket for {title}. Your QR code no longer works.",
        zh_hant="你的「{title}」門票已轉讓給 {name}，原有二維碼已失效。",
        zh_hans="你的“{title}”门票已转赠给 {name}，原二维码已失效。",
    ),
)
