from harbour_jam.core.locale import LocalizedText
from harbour_jam.notifications.kinds import (
    NotificationCategory,
    NotificationKind,
    NotificationTone,
    SubjectType,
)

VERIFICATION_APPROVED = NotificationKind(
    code="verification_approved",
    category=NotificationCategory.ACCOUNT,
    subject_type=SubjectType.VERIFICATION,
    tone=NotificationTone.SUCCESS,
    title=LocalizedText(en="You’re verified", zh_hant="你已通過驗證", zh_hans="你已通过认证"),
    body=LocalizedText(
        en="Your profile now shows the verified badge, and you can receive payouts.",
        zh_hant="你的專頁已顯示驗證標誌，並可以收取款項。",
        zh_hans="你的主页已显示认证标志，现在可以接收结算款项。",
    ),
)
VERIFICATION_REJECTED = NotificationKind(
    code="verification_rejected",
    category=NotificationCategory.ACCOUNT,
    subject_type=SubjectType.VERIFICATION,
    tone=NotificationTone.ERROR,
    title=LocalizedText(
        en="We couldn’t verify your document", zh_hant="證件未能通過驗證", zh_hans="证件未通过认证"
    ),
    body=LocalizedText(
        en="See the reason and send a new photo.",
        zh_hant="請查看原因，並重新提交相片。",
        zh_hans="请查看原因，并重新提交照片。",
    ),
)
