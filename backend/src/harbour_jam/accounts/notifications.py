from functools import partial

from harbour_jam.core.locale import LocalizedText
from harbour_jam.notifications.kinds import (
    NotificationCategory,
    NotificationKind,
    NotificationTone,
    SubjectType,
)

_create_account_kind = partial(
    NotificationKind, category=NotificationCategory.ACCOUNT, subject_type=SubjectType.ACCOUNT
)

ACCOUNT_SUSPENDED = _create_account_kind(
    code="account_suspended",
    tone=NotificationTone.ERROR,
    title=LocalizedText(
        en="Your account was suspended", zh_hant="你的帳戶已停用", zh_hans="你的账号已被封禁"
    ),
    body=LocalizedText(
        en="To appeal, contact support from the Me tab. Reason: {reason}",
        zh_hant="如要上訴，請在「我的」聯絡客戶支援。原因：{reason}",
        zh_hans="如需申诉，请在“我的”中联系客服。原因：{reason}",
    ),
)
ACCOUNT_REINSTATED = _create_account_kind(
    code="account_reinstated",
    tone=NotificationTone.SUCCESS,
    title=LocalizedText(
        en="Your account is active again", zh_hant="你的帳戶已恢復", zh_hans="你的账号已解封"
    ),
    body=LocalizedText(
        en="You can book and chat again. Cancelled bookings and events stay cancelled.",
        zh_hant="你可以再次預約及傳送訊息。已取消的預約及活動不會恢復。",
        zh_hans="你可以继续预约和聊天了。已取消的预约和活动不会恢复。",
    ),
)
CONTENT_REMOVED = _create_account_kind(
    code="content_removed",
    tone=NotificationTone.WARNING,
    title=LocalizedText(
        en="We removed something you posted",
        zh_hant="你發佈的內容已被移除",
        zh_hans="你发布的内容已被删除",
    ),
    body=LocalizedText(
        en="It broke our rules on safe conduct. Repeating this can get your account suspended.",
        zh_hant="該內容違反安全守則。如再違規，帳戶可能會被停用。",
        zh_hans="该内容违反了安全规则。再次违规可能导致账号被封禁。",
    ),
)
REPORT_REVIEWED = _create_account_kind(
    code="report_reviewed",
    tone=NotificationTone.INFO,
    title=LocalizedText(
        en="We reviewed your report", zh_hant="我們已處理你的舉報", zh_hans="我们已处理你的举报"
    ),
    body=LocalizedText(
        en="A moderator checked it against our rules. Thank you for telling us.",
        zh_hant="審核員已按守則完成審核。多謝你通知我們。",
        zh_hans="审核员已按规则完成审核。感谢你的反馈。",
    ),
    sends_email=False,
)
