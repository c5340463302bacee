"""The texts of booking notifications. notifications.py supplies their values."""

from functools import partial

from harbour_jam.core.locale import LocalizedText
from harbour_jam.notifications.kinds import (
    NotificationCategory,
    NotificationKind,
    NotificationTone,
    SubjectType,
)

define_booking_kind = partial(
    NotificationKind, category=NotificationCategory.BOOKINGS, subject_type=SubjectType.BOOKING
)

_SUMMARY = LocalizedText(
    en="{title} with {name}, {starts_at}.",
    zh_hant="{name}「{title}」，{starts_at}。",
    zh_hans="{name}“{title}”，{starts_at}。",
)
_CANCELLED = LocalizedText(en="Booking cancelled", zh_hant="預約已取消", zh_hans="预约已取消")

REQUESTED = define_booking_kind(
    code="booking_requested",
    tone=NotificationTone.WARNING,
    title=LocalizedText(en="New booking request", zh_hant="新的預約申請", zh_hans="新的预约申请"),
    body=LocalizedText(
        en="{name} asked for {title}, {starts_at}. Reply by {reply_by}.",
        zh_hant="{name} 申請預約「{title}」，{starts_at}。請於 {reply_by} 前回覆。",
        zh_hans="{name} 申请预约“{title}”，{starts_at}。请在 {reply_by} 前回复。",
    ),
)
CONFIRMED = define_booking_kind(
    code="booking_confirmed",
    tone=NotificationTone.SUCCESS,
    title=LocalizedText(en="Booking confirmed", zh_hant="預約已確認", zh_hans="预约已确认"),
    body=_SUMMARY,
)
DECLINED = define_booking_kind(
    code="booking_declined",
    tone=NotificationTone.ERROR,
    title=LocalizedText(
        en="Request declined", zh_hant="預約申請未獲接受", zh_hans="预约申请未被接受"
    ),
    body=LocalizedText(
        en="{name} didn’t accept {title}, {starts_at}. You haven’t been charged.",
        zh_hant="{name} 未有接受 {starts_at} 的「{title}」，你未被扣款。",
        zh_hans="{name} 没有接受 {starts_at} 的“{title}”，未向你扣款。",
    ),
)
EXPIRED = define_booking_kind(
    code="booking_request_expired",
    tone=NotificationTone.WARNING,
    title=LocalizedText(en="Request expired", zh_hant="預約申請已過期", zh_hans="预约申请已过期"),
    body=LocalizedText(
        en="{name}’s request for {title}, {starts_at}, wasn’t answered in time.",
        zh_hant="{name} 申請的「{title}」（{starts_at}）逾時未回覆，已自動拒絕。",
        zh_hans="{name} 申请的“{title}”（{starts_at}）超时未回复，已自动拒绝。",
    ),
)
CANCELLED_FOR_CLIENT = define_booking_kind(
    code="booking_cancelled",
    tone=NotificationTone.INFO,
    title=_CANCELLED,
    body=LocalizedText(
        en="{title} with {name}, {starts_at}, is cancelled. Refund: {refund_hkd}.",
        zh_hant="{name}「{title}」（{starts_at}）已取消，退款 {refund_hkd}。",
        zh_hans="{name}“{title}”（{starts_at}）已取消，退款 {refund_hkd}。",
    ),
)
CANCELLED_WITHOUT_PAYMENT = define_booking_kind(
    code="booking_cancelled",
    tone=NotificationTone.INFO,
    title=_CANCELLED,
    body=LocalizedText(
        en="{title} with {name}, {starts_at}, is cancelled. You haven’t been charged.",
        zh_hant="{name}「{title}」（{starts_at}）已取消，沒有扣除任何款項。",
        zh_hans="{name}“{title}”（{starts_at}）已取消，未扣除任何款项。",
    ),
)
CANCELLED_FOR_PROVIDER = define_booking_kind(
    code="booking_cancelled",
    tone=NotificationTone.INFO,
    title=_CANCELLED,
    body=LocalizedText(
        en="{title} with {name}, {starts_at}, is cancelled. The slot is open again.",
        zh_hant="{name} 的「{title}」（{starts_at}）已取消，時段已重新開放。",
        zh_hans="{name} 的“{title}”（{starts_at}）已取消，时段已重新开放。",
    ),
)
CANCELLED_UNPAID = define_booking_kind(
    code="booking_cancelled_unpaid",
    tone=NotificationTone.ERROR,
    title=_CANCELLED,
    body=LocalizedText(
        en="{title}, {starts_at}, was cancelled without charge, as payment didn’t go through.",
        zh_hant="由於未能完成付款，{starts_at} 的「{title}」已取消，不會收費。",
        zh_hans="因未能完成支付，{starts_at} 的“{title}”已取消，不收取费用。",
    ),
)
RESCHEDULED = define_booking_kind(
    code="booking_rescheduled",
    tone=NotificationTone.SUCCESS,
    title=LocalizedText(en="Booking moved", zh_hant="預約已改期", zh_hans="预约已改期"),
    body=LocalizedText(
        en="{title} with {name} is now on {starts_at}.",
        zh_hant="{name}「{title}」已改至 {starts_at}。",
        zh_hans="{name}“{title}”已改到 {starts_at}。",
    ),
)
RESCHEDULE_REQUESTED = define_booking_kind(
    code="reschedule_requested",
    tone=NotificationTone.WARNING,
    title=LocalizedText(
        en="Request to move a booking", zh_hant="新的改期申請", zh_hans="新的改期申请"
    ),
    body=LocalizedText(
        en="{name} asked to move {title} from {starts_at} to {new_start}. Reply by {reply_by}.",
        zh_hant="{name} 申請將「{title}」由 {starts_at} 改至 {new_start}。請於 {reply_by} 前回覆。",
        zh_hans="{name} 申请把“{title}”从 {starts_at} 改到 {new_start}。请在 {reply_by} 前回复。",
    ),
)
RESCHEDULE_REFUSED = define_booking_kind(
    code="reschedule_refused",
    tone=NotificationTone.WARNING,
    title=LocalizedText(
        en="New time not accepted", zh_hant="改期申請未獲接受", zh_hans="改期申请未被接受"
    ),
    body=LocalizedText(
        en="{title} with {name} stays on {starts_at}.",
        zh_hant="{name}「{title}」維持在 {starts_at}。",
        zh_hans="{name}“{title}”仍为 {starts_at}。",
    ),
)
RESCHEDULE_WITHDRAWN = define_booking_kind(
    code="reschedule_withdrawn",
    tone=NotificationTone.INFO,
    title=LocalizedText(
        en="Request to move withdrawn", zh_hant="改期申請已撤回", zh_hans="改期申请已撤回"
    ),
    body=RESCHEDULE_REFUSED.body,
)
REMINDER = define_booking_kind(
    code="booking_reminder",
    category=NotificationCategory.REMINDERS,
    tone=NotificationTone.INFO,
    title=LocalizedText(
        en="Your booking is coming up", zh_hant="預約即將開始", zh_hans="预约即将开始"
    ),
    body=_SUMMARY,
)
COMPLETED = define_booking_kind(
    code="booking_completed",
    sends_email=False,
    tone=NotificationTone.INFO,
    title=LocalizedText(en="How did it go?", zh_hant="這次體驗如何？", zh_hans="这次体验怎么样？"),
    body=LocalizedText(
        en="Review {title} with {name} within 14 days.",
        zh_hant="請於 14 日內評價 {name} 的「{title}」。",
        zh_hans="请在 14 天内评价 {name} 的“{title}”。",
    ),
)
RENEWAL_DECLINED = define_booking_kind(
    code="payment_renewal_declined",
    category=NotificationCategory.PAYMENTS,
    tone=NotificationTone.ERROR,
    title=LocalizedText(
        en="Your booking needs another card", zh_hant="請更換付款方式", zh_hans="请更换支付方式"
    ),
    body=LocalizedText(
        en="We couldn’t hold {price_hkd} for {title}. Use another card by {pay_by} to keep it.",
        zh_hant="未能為「{title}」預先授權 {price_hkd}。請於 {pay_by} 前換卡，以保留預約。",
        zh_hans="“{title}”的 {price_hkd} 预授权失败。请在 {pay_by} 前换卡，以保留预约。",
    ),
)
CAPTURE_FAILED_FOR_CLIENT = define_booking_kind(
    code="payment_capture_failed",
    category=NotificationCategory.PAYMENTS,
    tone=NotificationTone.ERROR,
    title=LocalizedText(
        en="Your payment didn’t go through", zh_hant="未能扣款", zh_hans="扣款失败"
    ),
    body=LocalizedText(
        en="We couldn’t charge you for {title}, {starts_at}. Please use another card.",
        zh_hant="未能就 {starts_at} 的「{title}」扣款，請更換付款方式。",
        zh_hans="{starts_at} 的“{title}”扣款失败，请更换支付方式。",
    ),
)
CAPTURE_FAILED_FOR_PROVIDER = define_booking_kind(
    code="payment_capture_failed",
    category=NotificationCategory.PAYMENTS,
    tone=NotificationTone.WARNING,
    title=LocalizedText(
        en="A client’s payment didn’t go through", zh_hant="未能向客人扣款", zh_hans="客户扣款失败"
    ),
    body=LocalizedText(
        en="{name} hasn’t paid for {title}, {starts_at}. We’re following up.",
        zh_hant="{name} 尚未就 {starts_at} 的「{title}」付款，我們正在跟進。",
        zh_hans="{name} 尚未支付 {starts_at} 的“{title}”，我们正在跟进。",
    ),
)
PROBLEM_REPORTED = define_booking_kind(
    code="problem_reported",
    tone=NotificationTone.WARNING,
    title=LocalizedText(
        en="A client reported a problem", zh_hant="客人報告了問題", zh_hans="客户反馈了问题"
    ),
    body=LocalizedText(
        en="Earnings from {title}, {starts_at}, are on hold while we look into it.",
        zh_hant="在我們處理期間，{starts_at}「{title}」的收入會暫緩發放。",
        zh_hans="处理期间，{starts_at}“{title}”的收入将暂缓结算。",
    ),
)
PROBLEM_UPHELD = define_booking_kind(
    code="problem_upheld",
    tone=NotificationTone.INFO,
    title=LocalizedText(en="Problem report upheld", zh_hant="問題報告成立", zh_hans="问题反馈成立"),
    body=LocalizedText(
        en="We’re refunding {refund_hkd} for {title}, {starts_at}.",
        zh_hant="我們會就 {starts_at} 的「{title}」退款 {refund_hkd}。",
        zh_hans="{starts_at} 的“{title}”将退款 {refund_hkd}。",
    ),
)
PROBLEM_DISMISSED = define_booking_kind(
    code="problem_dismissed",
    tone=NotificationTone.INFO,
    title=LocalizedText(
        en="Problem report closed", zh_hant="問題報告已結案", zh_hans="问题反馈已处理"
    ),
    body=LocalizedText(
        en="We looked into {title}, {starts_at}, and closed the report without a refund.",
        zh_hant="我們已查核 {starts_at} 的「{title}」，決定不作退款。",
        zh_hans="我们已核查 {starts_at} 的“{title}”，决定不予退款。",
    ),
)
