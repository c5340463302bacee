from harbour_jam.bookings.notification_kinds import define_booking_kind
from harbour_jam.core.locale import LocalizedText
from harbour_jam.notifications.kinds import NotificationTone

REVIEW_RECEIVED = define_booking_kind(
    code="review_received",
    sends_email=False,
    tone=NotificationTone.INFO,
    title=LocalizedText(en="New review", zh_hant="新評價", zh_hans="新评价"),
    body=LocalizedText(
        en="{name} reviewed {title}. You can reply once.",
        zh_hant="{name} 評價了「{title}」，你可以回覆一次。",
        zh_hans="{name} 评价了“{title}”，你可以回复一次。",
    ),
)
REPLY_RECEIVED = define_booking_kind(
    code="review_reply_received",
    sends_email=False,
    tone=NotificationTone.INFO,
    title=LocalizedText(
        en="Reply to your review", zh_hant="你的評價有新回覆", zh_hans="你的评价有新回复"
    ),
    body=LocalizedText(
        en="{name} replied to your review of {title}.",
        zh_hant="{name} 回覆了你對「{title}」的評價。",
        zh_hans="{name} 回复了你对“{title}”的评价。",
    ),
)
