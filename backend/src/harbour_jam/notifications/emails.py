from harbour_jam.core.locale import LocalizedText
from harbour_jam.gateways.mailer import Email
from harbour_jam.notifications.kinds import NotificationCategory
from harbour_jam.notifications.models import Notification

FOOTER = LocalizedText(
    en="Open Harbour Jam for details. Choose your emails in Me > Notification settings.",
    zh_hant="詳情請開啟 Harbour Jam 查看。你可在「我的」>「通知設定」選擇接收哪些電郵。",
    zh_hans="详情请打开 Harbour Jam 查看。你可以在“我的”>“通知设置”中选择接收哪些邮件。",
)
ACCOUNT_FOOTER = LocalizedText(
    en="Open Harbour Jam for details. Emails about your account can’t be turned off.",
    zh_hant="詳情請開啟 Harbour Jam 查看。有關帳戶的電郵不能關閉。",
    zh_hans="详情请打开 Harbour Jam 查看。账号相关邮件无法关闭。",
)


def build_notification_email(notification: Notification) -> Email:
    locale = notification.user.locale
    footer = ACCOUNT_FOOTER if notification.category is NotificationCategory.ACCOUNT else FOOTER
    return Email(
        recipient=notification.user.email,
        # A title can quote a user's text, and a header cannot contain a line break.
        subject=" ".join(notification.title[locale].split()),
        body=notification.body[locale],
        footer=footer.format_text(locale),
        locale=locale,
    )
