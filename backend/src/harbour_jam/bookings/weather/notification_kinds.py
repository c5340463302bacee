from harbour_jam.bookings.notification_kinds import define_booking_kind
from harbour_jam.core.locale import LocalizedText
from harbour_jam.notifications.kinds import NotificationTone

_AFFECTED = LocalizedText(
    en="Severe weather affects your booking",
    zh_hant="你的預約受惡劣天氣影響",
    zh_hans="你的预约受恶劣天气影响",
)

AFFECTED_FOR_CLIENT = define_booking_kind(
    code="weather_affected",
    tone=NotificationTone.WARNING,
    title=_AFFECTED,
    body=LocalizedText(
        en="{title}, {starts_at}, isn’t cancelled. Open it for a free move or a full refund.",
        zh_hant="{starts_at} 的「{title}」不會自動取消。你可開啟預約，選擇免費改期或全額退款。",
        zh_hans="{starts_at} 的“{title}”不会自动取消。你可以打开预约，选择免费改期或全额退款。",
    ),
)
AFFECTED_FOR_PROVIDER = define_booking_kind(
    code="weather_affected",
    tone=NotificationTone.WARNING,
    title=_AFFECTED,
    body=LocalizedText(
        en="{name} may move {title}, {starts_at}, or either of you may cancel with a full refund.",
        zh_hant="{name} 可為 {starts_at} 的「{title}」改期，雙方亦可取消並全額退款。",
        zh_hans="{name} 可以为 {starts_at} 的“{title}”改期，双方也可以取消并全额退款。",
    ),
)
NO_LONGER_AFFECTED = define_booking_kind(
    code="weather_no_longer_affected",
    tone=NotificationTone.INFO,
    title=LocalizedText(
        en="Your booking goes ahead", zh_hant="預約如常進行", zh_hans="预约照常进行"
    ),
    body=LocalizedText(
        en="Severe weather no longer affects {title}, {starts_at}. The usual policy applies.",
        zh_hant="{starts_at} 的「{title}」不再受惡劣天氣影響，按一般取消政策處理。",
        zh_hans="{starts_at} 的“{title}”不再受恶劣天气影响，按常规取消规则处理。",
    ),
)
REFUND_REQUESTED = define_booking_kind(
    code="weather_refund_requested",
    tone=NotificationTone.WARNING,
    title=LocalizedText(
        en="Severe weather refund request", zh_hant="惡劣天氣退款申請", zh_hans="恶劣天气退款申请"
    ),
    body=LocalizedText(
        en="{name} asked for a full refund of {title}, {starts_at}. Reply by {reply_by}.",
        zh_hant="{name} 就 {starts_at} 的「{title}」申請全額退款。請於 {reply_by} 前回覆。",
        zh_hans="{name} 为 {starts_at} 的“{title}”申请全额退款。请在 {reply_by} 前回复。",
    ),
)
REFUND_REQUEST_WITHDRAWN = define_booking_kind(
    code="weather_refund_request_withdrawn",
    tone=NotificationTone.INFO,
    title=LocalizedText(
        en="Refund request withdrawn", zh_hant="退款申請已撤回", zh_hans="退款申请已撤回"
    ),
    body=LocalizedText(
        en="{name} no longer asks for a refund of {title}, {starts_at}.",
        zh_hant="{name} 已撤回 {starts_at}「{title}」的退款申請。",
        zh_hans="{name} 已撤回 {starts_at}“{title}”的退款申请。",
    ),
)
CLAIM_ESCALATED = define_booking_kind(
    code="weather_claim_escalated",
    tone=NotificationTone.INFO,
    title=LocalizedText(
        en="We’re reviewing a severe weather request",
        zh_hant="我們正在審核惡劣天氣申請",
        zh_hans="我们正在审核恶劣天气申请",
    ),
    body=LocalizedText(
        en="The request about {title}, {starts_at}, wasn’t accepted, so we’ll decide on a refund.",
        zh_hant="{starts_at}「{title}」的申請未獲接受，將由我們決定是否退款。",
        zh_hans="{starts_at}“{title}”的申请未被接受，将由我们决定是否退款。",
    ),
)
CLAIM_REJECTED = define_booking_kind(
    code="weather_claim_rejected",
    tone=NotificationTone.INFO,
    title=LocalizedText(
        en="Severe weather request closed",
        zh_hant="惡劣天氣申請已結案",
        zh_hans="恶劣天气申请已处理",
    ),
    body=LocalizedText(
        en="We looked into {title}, {starts_at}. It stands as booked, without a refund.",
        zh_hant="我們已查核 {starts_at} 的「{title}」，決定維持原有預約，不作退款。",
        zh_hans="我们已核查 {starts_at} 的“{title}”，决定维持原预约，不予退款。",
    ),
)
